import type { Database, SqlExecutor } from './database';
import { insertEntry, selectEntry, selectEntryOutlines, updateEntryTexture } from './packEntryRows';
import { recordPackChange } from './packRows';
import { insertSkin, selectSkin } from './skinRows';
import { assertWithinLimit } from '../core/limits';
import { copyDetachedTexture, copySourceTexture } from '../core/pack/entryEdits';
import { createEntryNameAllocator } from '../core/pack/packText';
import type { EntryInput, PackEntry } from '../core/pack/types';
import type { ProgressListener } from '../core/progress';
import { createSkinName, type LocalSkin } from '../core/skin/localSkin';
import { computeTextureChecksum } from '../core/skin/pixels';
import type { SkinTexture } from '../core/skin/types';

interface RemovedEntry {
  entry: PackEntry;
  position: number;
}

/** Methods reject with `RECORD_NOT_FOUND`, `DAMAGED_RECORD` or `STORAGE_FULL`, and then change nothing. */
export interface PackEntryRepository {
  getEntry(packId: string, entryId: string): Promise<PackEntry>;
  /** Appends entries with valid, unique names. Rejects with `LIMIT_EXCEEDED`. */
  addEntries(packId: string, inputs: EntryInput[], onProgress?: ProgressListener): Promise<void>;
  /** Returns the argument with which `restoreEntry` undoes the removal. */
  removeEntry(packId: string, entryId: string): Promise<RemovedEntry>;
  restoreEntry(packId: string, removedEntry: RemovedEntry): Promise<void>;
  removeDamagedEntries(packId: string): Promise<void>;
  saveEntryOrder(packId: string, entryIds: string[]): Promise<void>;
  /** Stores the texture that `editTexture` returns. */
  editEntryTexture(
    packId: string,
    entryId: string,
    editTexture: (entry: PackEntry) => PackEntry,
  ): Promise<{ before: PackEntry; after: PackEntry }>;
  /** Copies each entry's source skin again. Returns the entries as they were. */
  updateEntriesFromSources(
    packId: string,
    entryIds: string[],
    onProgress?: ProgressListener,
  ): Promise<PackEntry[]>;
  /** Undoes a texture change. Names and positions stay as they are. */
  restoreEntryTextures(
    packId: string,
    entries: PackEntry[],
    onProgress?: ProgressListener,
  ): Promise<void>;
  /**
   * Creates a local skin from the entry and makes it the entry's source. If `texture` differs from
   * the entry's own, the skin takes it and the entry reports a changed source.
   */
  copyEntryToMySkins(packId: string, entryId: string, texture?: SkinTexture): Promise<LocalSkin>;
}

/** Throws `LIMIT_EXCEEDED` unless the pack has room for `addedCount` more entries. */
async function assertEntryCapacity(
  executor: SqlExecutor,
  packId: string,
  addedCount: number,
): Promise<void> {
  const [row] = await executor.execute(
    'SELECT count(*) AS entry_count FROM pack_entries WHERE pack_id = ?',
    [packId],
  );
  assertWithinLimit('packEntryCount', Number(row.entry_count) + addedCount);
}

async function resolveEntryInput(
  executor: SqlExecutor,
  input: EntryInput,
): Promise<Omit<PackEntry, 'id'>> {
  if ('skinId' in input) {
    const skin = await selectSkin(executor, input.skinId);
    return { localName: skin.name, ...copySourceTexture(skin) };
  }
  return { localName: input.name, ...copyDetachedTexture(input.texture) };
}

export async function appendEntries(
  transaction: SqlExecutor,
  packId: string,
  inputs: EntryInput[],
  createUuid: () => string,
  onProgress?: ProgressListener,
): Promise<void> {
  await assertEntryCapacity(transaction, packId, inputs.length);
  const rows = await transaction.execute(
    'SELECT local_name, CAST(position AS INTEGER) AS position FROM pack_entries WHERE pack_id = ?',
    [packId],
  );
  const allocateName = createEntryNameAllocator(rows.map((row) => String(row.local_name)));
  const firstPosition = Math.max(-1, ...rows.map((row) => Number(row.position))) + 1;
  for (const [index, input] of inputs.entries()) {
    const content = await resolveEntryInput(transaction, input);
    const entry = { ...content, id: createUuid(), localName: allocateName(content.localName) };
    await insertEntry(transaction, packId, entry, firstPosition + index);
    await onProgress?.({ completedCount: index + 1, totalCount: inputs.length });
  }
}

export function createPackEntryRepository(
  database: Database,
  createUuid: () => string,
): PackEntryRepository {
  function editPack<Result>(
    packId: string,
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return database.runTransaction(['packs'], async (transaction) => {
      await recordPackChange(transaction, packId);
      return operation(transaction);
    });
  }

  return {
    getEntry: (packId, entryId) => selectEntry(database, packId, entryId),

    addEntries: (packId, inputs, onProgress) =>
      editPack(packId, (transaction) =>
        appendEntries(transaction, packId, inputs, createUuid, onProgress),
      ),

    removeEntry: (packId, entryId) =>
      editPack(packId, async (transaction) => {
        const entry = await selectEntry(transaction, packId, entryId);
        const [row] = await transaction.execute('SELECT position FROM pack_entries WHERE id = ?', [
          entryId,
        ]);
        await transaction.execute('DELETE FROM pack_entries WHERE id = ?', [entryId]);
        return { entry, position: Number(row.position) };
      }),

    restoreEntry: (packId, { entry, position }) =>
      editPack(packId, async (transaction) => {
        await assertEntryCapacity(transaction, packId, 1);
        await transaction.execute(
          'UPDATE pack_entries SET position = position + 1 WHERE pack_id = ? AND position >= ?',
          [packId, position],
        );
        await insertEntry(transaction, packId, entry, position);
      }),

    removeDamagedEntries: (packId) =>
      editPack(packId, async (transaction) => {
        const { items } = await selectEntryOutlines(transaction, packId);
        await transaction.execute(
          'DELETE FROM pack_entries WHERE pack_id = ? AND id NOT IN (SELECT value FROM json_each(?))',
          [packId, JSON.stringify(items.map((entry) => entry.id))],
        );
      }),

    saveEntryOrder: (packId, entryIds) =>
      editPack(packId, async (transaction) => {
        // The unary plus keeps SQLite from scanning the list once for each entry of the pack.
        await transaction.execute(
          `UPDATE pack_entries SET position = list.key FROM json_each(?) AS list
          WHERE pack_entries.id = list.value AND +pack_id = ?`,
          [JSON.stringify(entryIds), packId],
        );
      }),

    editEntryTexture: (packId, entryId, editTexture) =>
      editPack(packId, async (transaction) => {
        const before = await selectEntry(transaction, packId, entryId);
        const after = editTexture(before);
        await updateEntryTexture(transaction, after);
        return { before, after };
      }),

    updateEntriesFromSources: (packId, entryIds, onProgress) =>
      editPack(packId, async (transaction) => {
        const previousEntries: PackEntry[] = [];
        for (const entryId of entryIds) {
          const entry = await selectEntry(transaction, packId, entryId);
          if (entry.sourceSkinId === null) continue;
          const skin = await selectSkin(transaction, entry.sourceSkinId);
          await updateEntryTexture(transaction, { ...entry, ...copySourceTexture(skin) });
          previousEntries.push(entry);
          await onProgress?.({
            completedCount: previousEntries.length,
            totalCount: entryIds.length,
          });
        }
        return previousEntries;
      }),

    restoreEntryTextures: (packId, entries, onProgress) =>
      editPack(packId, async (transaction) => {
        for (const [index, entry] of entries.entries()) {
          await updateEntryTexture(transaction, entry);
          await onProgress?.({ completedCount: index + 1, totalCount: entries.length });
        }
      }),

    copyEntryToMySkins: (packId, entryId, texture) =>
      database.runTransaction(['skins', 'packs'], async (transaction) => {
        const entry = await selectEntry(transaction, packId, entryId);
        const { pixels, model } = texture ?? entry;
        const timestamp = new Date().toISOString();
        const skin: LocalSkin = {
          id: createUuid(),
          name: createSkinName(entry.localName),
          model,
          pixels,
          checksum: computeTextureChecksum({ pixels, model }),
          source: 'import',
          sourceRef: null,
          createdAt: timestamp,
          updatedAt: timestamp,
        };
        await insertSkin(transaction, skin);
        await updateEntryTexture(transaction, {
          ...entry,
          sourceSkinId: skin.id,
          sourceChecksum: computeTextureChecksum(entry),
        });
        return skin;
      }),
  };
}
