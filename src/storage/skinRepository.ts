import type { Database, SqlExecutor } from './database';
import { type ParsedRows, parseRows } from './rowFields';
import {
  createNameColumnValues,
  insertSkin,
  parseSkinSummary,
  selectSkin,
  SKIN_SUMMARY_COLUMNS,
} from './skinRows';
import type { ProgressListener } from '../core/progress';
import { createSkinName, type LocalSkin, type SkinSummary } from '../core/skin/localSkin';
import { computeTextureChecksum, createBlankPixels } from '../core/skin/pixels';
import { createUniqueSkinName } from '../core/skin/skinNames';
import type { SkinTexture } from '../core/skin/types';
import { normalizeSearchText } from '../core/text/normalization';

export type NewSkin = Pick<LocalSkin, 'name' | 'model' | 'pixels' | 'source' | 'sourceRef'>;

/** Each clause matches an index, so a limited query costs the same for any number of skins. */
const ORDER_CLAUSES = {
  modified: 'updated_at DESC, sort_name',
  created: 'created_at DESC, sort_name',
  name: 'sort_name',
} as const;

export type SkinSortOrder = keyof typeof ORDER_CLAUSES;

export interface SkinQuery {
  /** A name matches if it contains every word, ignoring case and accents. */
  searchText?: string;
  sortOrder?: SkinSortOrder;
  /** Maximum number of rows to read. The default is no limit. */
  limit?: number;
}

/** Methods that take one `skinId` reject with `RECORD_NOT_FOUND` or `DAMAGED_RECORD`. */
export interface SkinRepository {
  listSkins(query?: SkinQuery): Promise<ParsedRows<SkinSummary>>;
  getSkin(skinId: string): Promise<LocalSkin>;
  /** Stores all of the skins or none. Names are normalized with `createSkinName`. */
  createSkins(newSkins: NewSkin[], onProgress?: ProgressListener): Promise<LocalSkin[]>;
  createBlankSkin(): Promise<LocalSkin>;
  /** The copy has `texture` instead of the stored one, if it is given. */
  duplicateSkin(skinId: string, texture?: SkinTexture): Promise<LocalSkin>;
  renameSkin(skinId: string, name: string): Promise<void>;
  deleteSkins(skinIds: string[]): Promise<void>;
}

async function selectSearchNames(executor: SqlExecutor): Promise<Set<string>> {
  const rows = await executor.execute('SELECT search_name FROM skins');
  return new Set(rows.map((row) => String(row.search_name)));
}

export function createSkinRepository(database: Database, createUuid: () => string): SkinRepository {
  async function insertNewSkin(
    transaction: SqlExecutor,
    { name, model, pixels, source, sourceRef }: NewSkin,
    timestamp = new Date().toISOString(),
  ): Promise<LocalSkin> {
    const skin: LocalSkin = {
      id: createUuid(),
      name: createSkinName(name),
      model,
      pixels,
      checksum: computeTextureChecksum({ pixels, model }),
      source,
      sourceRef,
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    await insertSkin(transaction, skin);
    return skin;
  }

  return {
    async listSkins({ searchText = '', sortOrder = 'modified', limit = -1 } = {}) {
      const rows = await database.execute(
        `SELECT ${SKIN_SUMMARY_COLUMNS} FROM skins
        WHERE NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_name, value) = 0)
        ORDER BY ${ORDER_CLAUSES[sortOrder]} LIMIT ?`,
        [JSON.stringify(normalizeSearchText(searchText).split(' ')), limit],
      );
      return parseRows(rows, parseSkinSummary);
    },

    getSkin: (skinId) => selectSkin(database, skinId),

    createSkins: (newSkins, onProgress) =>
      database.runTransaction(['skins'], async (transaction) => {
        const timestamp = new Date().toISOString();
        const skins: LocalSkin[] = [];
        for (const newSkin of newSkins) {
          skins.push(await insertNewSkin(transaction, newSkin, timestamp));
          await onProgress?.({ completedCount: skins.length, totalCount: newSkins.length });
        }
        return skins;
      }),

    createBlankSkin: () =>
      database.runTransaction(['skins'], async (transaction) =>
        insertNewSkin(transaction, {
          name: createUniqueSkinName('New skin', '', await selectSearchNames(transaction)),
          model: 'classic',
          pixels: createBlankPixels(),
          source: 'blank',
          sourceRef: null,
        }),
      ),

    duplicateSkin: (skinId, texture) =>
      database.runTransaction(['skins'], async (transaction) => {
        const skin = await selectSkin(transaction, skinId);
        const name = createUniqueSkinName(skin.name, ' copy', await selectSearchNames(transaction));
        const { pixels, model } = texture ?? skin;
        return insertNewSkin(transaction, { ...skin, name, pixels, model });
      }),

    renameSkin: (skinId, text) =>
      database.runTransaction(['skins'], async (transaction) => {
        const skin = await selectSkin(transaction, skinId);
        const name = createSkinName(text);
        if (name === skin.name) return;
        await transaction.execute(
          'UPDATE skins SET name = ?, search_name = ?, sort_name = ?, updated_at = ? WHERE id = ?',
          [...createNameColumnValues(name), new Date().toISOString(), skinId],
        );
      }),

    deleteSkins: (skinIds) =>
      database.runTransaction(['skins'], async (transaction) => {
        await transaction.execute(
          'DELETE FROM skins WHERE id IN (SELECT value FROM json_each(?))',
          [JSON.stringify(skinIds)],
        );
      }),
  };
}
