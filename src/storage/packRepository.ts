import type { Database, SqlExecutor } from './database';
import {
  appendEntries,
  createPackEntryRepository,
  type PackEntryRepository,
} from './packEntryRepository';
import {
  deletePack,
  insertPack,
  raiseExportedVersion,
  recordPackChange,
  selectPack,
  selectPackOutline,
  selectPackSummaries,
} from './packRows';
import type { ParsedRows } from './rowFields';
import { copyDetachedTexture } from '../core/pack/entryEdits';
import { createPackIdentity } from '../core/pack/packIdentity';
import { createName } from '../core/pack/packText';
import type {
  EntryInput,
  Mcpack,
  PackIdentity,
  PackOutline,
  PackSummary,
  PackTextChanges,
  PackVersion,
  SkinPack,
} from '../core/pack/types';
import type { ProgressListener } from '../core/progress';

/** Methods that create a pack return its id. */
export interface PackRepository extends PackEntryRepository {
  listPacks(): Promise<ParsedRows<PackSummary>>;
  getPackOutline(packId: string): Promise<PackOutline>;
  /** Rejects with `DAMAGED_RECORD` if any entry is damaged, so that an export never lacks one. */
  getPack(packId: string): Promise<SkinPack>;
  hasPackUuid(packUuid: string): Promise<boolean>;
  /**
   * Creates an empty pack, which is listed only after its first edit. It deletes the unedited
   * drafts of earlier launches. One from this launch may have text that is waiting to be saved.
   */
  createDraft(): Promise<string>;
  /** Creates an unnamed pack with entries. */
  createPack(inputs: EntryInput[], onProgress?: ProgressListener): Promise<string>;
  /** Stores the content of `mcpack` under `identity`. */
  importPack(
    mcpack: Mcpack,
    identity: PackIdentity,
    onProgress?: ProgressListener,
  ): Promise<string>;
  /** The copy has new UUIDs, so the game installs it beside the original. */
  duplicatePack(packId: string, onProgress?: ProgressListener): Promise<string>;
  deletePack(packId: string): Promise<void>;
  saveText(packId: string, changes: PackTextChanges): Promise<void>;
  /** Never lowers the stored version. */
  saveExportedVersion(packId: string, version: PackVersion): Promise<void>;
}

export function createPackRepository(database: Database, createUuid: () => string): PackRepository {
  const launchedAt = new Date().toISOString();

  async function insertWithNewIds(
    transaction: SqlExecutor,
    pack: Omit<SkinPack, 'id' | 'updatedAt'>,
    onProgress?: ProgressListener,
  ): Promise<string> {
    const id = createUuid();
    const entries = pack.entries.map((entry) => ({ ...entry, id: createUuid() }));
    await insertPack(
      transaction,
      { ...pack, id, entries, updatedAt: new Date().toISOString() },
      onProgress,
    );
    return id;
  }

  function insertEmptyPack(transaction: SqlExecutor): Promise<string> {
    const content = { name: '', creator: '', description: '', entries: [] };
    return insertWithNewIds(transaction, { ...content, ...createPackIdentity(createUuid) });
  }

  return {
    ...createPackEntryRepository(database, createUuid),

    listPacks: () => selectPackSummaries(database),

    getPackOutline: (packId) =>
      database.runTransaction([], (transaction) => selectPackOutline(transaction, packId)),

    getPack: (packId) =>
      database.runTransaction([], (transaction) => selectPack(transaction, packId)),

    async hasPackUuid(packUuid) {
      const rows = await database.execute('SELECT 1 FROM packs WHERE pack_uuid = ?', [packUuid]);
      return rows.length > 0;
    },

    createDraft: () =>
      database.runTransaction([], async (transaction) => {
        await transaction.execute(
          `DELETE FROM packs WHERE revision = 0 AND updated_at < ?
          AND NOT EXISTS (SELECT 1 FROM pack_entries WHERE pack_id = packs.id)`,
          [launchedAt],
        );
        const packId = await insertEmptyPack(transaction);
        await transaction.execute('UPDATE packs SET revision = 0 WHERE id = ?', [packId]);
        return packId;
      }),

    createPack: (inputs, onProgress) =>
      database.runTransaction(['packs'], async (transaction) => {
        const packId = await insertEmptyPack(transaction);
        await appendEntries(transaction, packId, inputs, createUuid, onProgress);
        return packId;
      }),

    importPack: ({ name, creator, description, entries }, identity, onProgress) =>
      database.runTransaction(['packs'], (transaction) =>
        insertWithNewIds(
          transaction,
          {
            name,
            creator,
            description,
            ...identity,
            entries: entries.map((entry) => ({ ...entry, ...copyDetachedTexture(entry) })),
          },
          onProgress,
        ),
      ),

    duplicatePack: (packId, onProgress) =>
      database.runTransaction(['packs'], async (transaction) => {
        const pack = await selectPack(transaction, packId);
        const name = createName(pack.name) && createName(pack.name, ' copy');
        return insertWithNewIds(
          transaction,
          { ...pack, ...createPackIdentity(createUuid), name },
          onProgress,
        );
      }),

    deletePack: (packId) =>
      database.runTransaction(['packs'], (transaction) => deletePack(transaction, packId)),

    saveText: (packId, { fields = {}, entryNames = {} }) =>
      database.runTransaction(['packs'], async (transaction) => {
        await recordPackChange(transaction, packId);
        await transaction.execute(
          `UPDATE packs SET name = coalesce(?, name), creator = coalesce(?, creator),
            description = coalesce(?, description) WHERE id = ?`,
          [fields.name ?? null, fields.creator ?? null, fields.description ?? null, packId],
        );
        for (const [entryId, localName] of Object.entries(entryNames)) {
          await transaction.execute(
            'UPDATE pack_entries SET local_name = ? WHERE id = ? AND pack_id = ?',
            [localName, entryId, packId],
          );
        }
      }),

    saveExportedVersion: (packId, version) =>
      database.runTransaction(['packs'], (transaction) =>
        raiseExportedVersion(transaction, packId, version),
      ),
  };
}
