import { ignoreUnreadableRecord } from './ignoreUnreadableRecord';
import type { RestoreOutcome } from './types';
import { areTexturesEqual } from '../../core/skin/areTexturesEqual';
import type { LocalSkin, SkinSummary } from '../../core/skin/localSkin';
import type { SqlExecutor } from '../database';
import { parseRows } from '../rowFields';
import { insertSkin, parseSkinSummary, selectSkin, SKIN_SUMMARY_COLUMNS } from '../skinRows';

interface SkinRestorer {
  restoreSkin(skin: LocalSkin): Promise<RestoreOutcome>;
  /** Maps a skin's id in the backup to its id in the database. */
  getLocalSkinId(backupSkinId: string): string;
}

function createContentKey({ checksum, createdAt, name }: SkinSummary): string {
  return `${checksum} ${createdAt} ${name}`;
}

/**
 * Matches skins by content, not by id, so that a copy made by an earlier restore is recognized.
 * A local skin matches at most one skin of the backup, so identical skins are all kept.
 */
export async function createSkinRestorer(
  transaction: SqlExecutor,
  createUuid: () => string,
): Promise<SkinRestorer> {
  const rows = await transaction.execute(`SELECT ${SKIN_SUMMARY_COLUMNS} FROM skins`);
  const usedIds = new Set(rows.map(({ id }) => id));
  const localIds = new Map<string, string>();
  const unmatchedIdsByKey = new Map<string, Set<string>>();
  for (const summary of parseRows(rows, parseSkinSummary).items) {
    const key = createContentKey(summary);
    unmatchedIdsByKey.set(key, (unmatchedIdsByKey.get(key) ?? new Set<string>()).add(summary.id));
  }

  async function matchLocalSkin(skin: LocalSkin): Promise<string | null> {
    const unmatchedIds = unmatchedIdsByKey.get(createContentKey(skin)) ?? new Set();
    while (unmatchedIds.size > 0) {
      const [candidateId] = unmatchedIds.has(skin.id) ? [skin.id] : unmatchedIds;
      unmatchedIds.delete(candidateId);
      const candidate = await selectSkin(transaction, candidateId).catch(ignoreUnreadableRecord);
      if (candidate && areTexturesEqual(candidate, skin)) return candidateId;
    }
    return null;
  }

  return {
    async restoreSkin(skin) {
      const matchedId = await matchLocalSkin(skin);
      const id = matchedId ?? (usedIds.has(skin.id) ? createUuid() : skin.id);
      localIds.set(skin.id, id);
      if (matchedId !== null) return 'unchanged';
      usedIds.add(id);
      await insertSkin(transaction, { ...skin, id });
      return id === skin.id ? 'added' : 'copied';
    },

    getLocalSkinId: (backupSkinId) => localIds.get(backupSkinId) ?? backupSkinId,
  };
}
