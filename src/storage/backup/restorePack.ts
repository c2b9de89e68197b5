import { ignoreUnreadableRecord } from './ignoreUnreadableRecord';
import type { RestoreOutcome } from './types';
import type { EntryListener } from '../../core/backup/types';
import { createPackIdentity } from '../../core/pack/packIdentity';
import type { PackEntry, SkinPack } from '../../core/pack/types';
import { areTexturesEqual } from '../../core/skin/areTexturesEqual';
import type { SqlExecutor } from '../database';
import { insertPack, raiseExportedVersion, selectPack } from '../packRows';

interface RestoreContext {
  transaction: SqlExecutor;
  createUuid(): string;
  getLocalSkinId(backupSkinId: string): string;
  onEntry: EntryListener;
}

function areEntriesEqual(left: PackEntry[], right: PackEntry[]): boolean {
  return (
    left.length === right.length &&
    left.every(
      (entry, index) =>
        entry.localName === right[index].localName && areTexturesEqual(entry, right[index]),
    )
  );
}

/** Matches by content, not by id, so that a copy made by an earlier restore is recognized. */
async function hasEqualPack(transaction: SqlExecutor, pack: SkinPack): Promise<boolean> {
  const rows = await transaction.execute(
    'SELECT id FROM packs WHERE name = ? AND creator = ? AND description = ? AND revision <> 0',
    [pack.name, pack.creator, pack.description],
  );
  for (const { id } of rows) {
    const candidate = await selectPack(transaction, String(id)).catch(ignoreUnreadableRecord);
    if (candidate && areEntriesEqual(candidate.entries, pack.entries)) return true;
  }
  return false;
}

async function areEntryIdsUnused(transaction: SqlExecutor, entries: PackEntry[]): Promise<boolean> {
  const ids = entries.map(({ id }) => id);
  const rows = await transaction.execute(
    'SELECT id FROM pack_entries WHERE id IN (SELECT value FROM json_each(?)) LIMIT 1',
    [JSON.stringify(ids)],
  );
  return rows.length === 0 && new Set(ids).size === ids.length;
}

export async function restorePack(
  pack: SkinPack,
  { transaction, createUuid, getLocalSkinId, onEntry }: RestoreContext,
): Promise<RestoreOutcome> {
  const conflictingRows = await transaction.execute(
    'SELECT id, pack_uuid FROM packs WHERE id = ? OR pack_uuid = ?',
    [pack.id, pack.packUuid],
  );
  const sameUuidRow = conflictingRows.find((row) => row.pack_uuid === pack.packUuid);
  if (sameUuidRow && pack.lastExportedVersion) {
    // The game may have the backup's version, so the local pack's next export must exceed it even
    // if its content differs.
    await raiseExportedVersion(transaction, String(sameUuidRow.id), pack.lastExportedVersion).catch(
      ignoreUnreadableRecord,
    );
  }

  const hasConflict = conflictingRows.length > 0;
  if (hasConflict && (await hasEqualPack(transaction, pack))) return 'unchanged';

  const canKeepEntryIds = !hasConflict && (await areEntryIdsUnused(transaction, pack.entries));
  const entries = pack.entries.map((entry) => ({
    ...entry,
    id: canKeepEntryIds ? entry.id : createUuid(),
    sourceSkinId: entry.sourceSkinId && getLocalSkinId(entry.sourceSkinId),
  }));
  const newIdentity = hasConflict && { id: createUuid(), ...createPackIdentity(createUuid) };
  await insertPack(transaction, { ...pack, ...newIdentity, entries }, onEntry);
  return hasConflict ? 'copied' : 'added';
}
