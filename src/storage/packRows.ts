import type { SqlExecutor, SqlRow } from './database';
import { insertEntry, selectEntries, selectEntryOutlines } from './packEntryRows';
import {
  createDamagedRecordError,
  type ParsedRows,
  parseRows,
  readNumber,
  readText,
  readTimestamp,
} from './rowFields';
import { StorageError } from './StorageError';
import { compareVersions, formatVersion, parseVersion } from '../core/pack/packVersion';
import {
  COVER_ENTRY_COUNT,
  type PackOutline,
  type PackSummary,
  type PackVersion,
  type SkinPack,
} from '../core/pack/types';
import type { ProgressListener } from '../core/progress';

export type PackHeader = Omit<SkinPack, 'entries'>;

function readNullableVersion(row: SqlRow, column: string): PackVersion | null {
  if (row[column] === null) return null;
  const version = parseVersion(readText(row, column));
  if (!version) throw createDamagedRecordError(column, 'a version such as 1.0.0');
  return version;
}

function parsePackHeader(row: SqlRow): PackHeader {
  return {
    id: readText(row, 'id'),
    packUuid: readText(row, 'pack_uuid'),
    skinsUuid: readText(row, 'skins_uuid'),
    lastExportedVersion: readNullableVersion(row, 'last_exported_version'),
    name: readText(row, 'name'),
    creator: readText(row, 'creator'),
    description: readText(row, 'description'),
    updatedAt: readTimestamp(row, 'updated_at'),
  };
}

function parsePackSummary(row: SqlRow): PackSummary {
  const { id, name, updatedAt } = parsePackHeader(row);
  return {
    id,
    name,
    updatedAt,
    entryCount: readNumber(row, 'entry_count'),
    coverEntries: JSON.parse(readText(row, 'cover_entries')),
  };
}

async function selectPackRow(executor: SqlExecutor, packId: string): Promise<SqlRow> {
  const rows = await executor.execute('SELECT * FROM packs WHERE id = ?', [packId]);
  if (rows.length === 0) throw new StorageError('RECORD_NOT_FOUND', `no pack has id ${packId}`);
  return rows[0];
}

/** Lists the packs, most recently modified first. A draft that was never edited is left out. */
export async function selectPackSummaries(executor: SqlExecutor): Promise<ParsedRows<PackSummary>> {
  const rows = await executor.execute(
    `SELECT *,
      (SELECT count(*) FROM pack_entries WHERE pack_id = packs.id) AS entry_count,
      (SELECT json_group_array(json_object('id', id, 'checksum', checksum)) FROM (
        SELECT id, checksum FROM pack_entries
        WHERE pack_id = packs.id AND typeof(id) = 'text' AND typeof(checksum) = 'integer'
        ORDER BY position LIMIT ${COVER_ENTRY_COUNT}
      )) AS cover_entries
    FROM packs WHERE revision <> 0 ORDER BY updated_at DESC, rowid DESC`,
  );
  return parseRows(rows, parsePackSummary);
}

/** Throws `RECORD_NOT_FOUND` or `DAMAGED_RECORD`. */
export async function selectPackHeader(executor: SqlExecutor, packId: string): Promise<PackHeader> {
  return parsePackHeader(await selectPackRow(executor, packId));
}

/** Damaged entries are counted. Throws `RECORD_NOT_FOUND` or `DAMAGED_RECORD`. */
export async function selectPackOutline(
  executor: SqlExecutor,
  packId: string,
): Promise<PackOutline> {
  const row = await selectPackRow(executor, packId);
  const { items, damagedCount } = await selectEntryOutlines(executor, packId);
  return {
    ...parsePackHeader(row),
    revision: readNumber(row, 'revision'),
    entries: items,
    damagedEntryCount: damagedCount,
  };
}

/** Throws `RECORD_NOT_FOUND`, or `DAMAGED_RECORD` if the pack or any of its entries is damaged. */
export async function selectPack(executor: SqlExecutor, packId: string): Promise<SkinPack> {
  const header = await selectPackHeader(executor, packId);
  const { items, damagedCount } = await selectEntries(executor, packId);
  if (damagedCount > 0) {
    throw new StorageError('DAMAGED_RECORD', `pack ${packId} has ${damagedCount} damaged entries`);
  }
  return { ...header, entries: items };
}

/** Keeps only the pack's UUID and exported version. */
export async function deletePack(transaction: SqlExecutor, packId: string): Promise<void> {
  const rows = await transaction.execute(
    'SELECT pack_uuid, last_exported_version FROM packs WHERE id = ? AND last_exported_version IS NOT NULL',
    [packId],
  );
  // The deletion comes first, so that it makes room in a full database.
  await transaction.execute('DELETE FROM packs WHERE id = ?', [packId]);
  for (const row of rows) {
    await transaction.execute(
      'REPLACE INTO deleted_pack_versions (pack_uuid, version) VALUES (?, ?)',
      [row.pack_uuid, row.last_exported_version],
    );
  }
}

async function inheritDeletedVersion(transaction: SqlExecutor, pack: PackHeader): Promise<void> {
  const rows = await transaction.execute(
    'SELECT version FROM deleted_pack_versions WHERE pack_uuid = ?',
    [pack.packUuid],
  );
  const version = rows.length > 0 && parseVersion(String(rows[0].version));
  if (version) await raiseExportedVersion(transaction, pack.id, version);
}

/**
 * `id`, `packUuid` and every entry id must be unused. If a deleted pack had `packUuid` and a higher
 * version, that version is stored.
 */
export async function insertPack(
  transaction: SqlExecutor,
  pack: SkinPack,
  onProgress?: ProgressListener,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO packs (id, pack_uuid, skins_uuid, last_exported_version, name, creator,
      description, updated_at, revision)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, 1)`,
    [
      pack.id,
      pack.packUuid,
      pack.skinsUuid,
      pack.lastExportedVersion && formatVersion(pack.lastExportedVersion),
      pack.name,
      pack.creator,
      pack.description,
      pack.updatedAt,
    ],
  );
  await inheritDeletedVersion(transaction, pack);
  for (const [index, entry] of pack.entries.entries()) {
    await insertEntry(transaction, pack.id, entry, index);
    await onProgress?.({ completedCount: index + 1, totalCount: pack.entries.length });
  }
}

/** Every transaction that edits a pack calls this. Throws `RECORD_NOT_FOUND` or `DAMAGED_RECORD`. */
export async function recordPackChange(transaction: SqlExecutor, packId: string): Promise<void> {
  await selectPackHeader(transaction, packId);
  await transaction.execute(
    'UPDATE packs SET revision = revision + 1, updated_at = ? WHERE id = ?',
    [new Date().toISOString(), packId],
  );
}

/** Stores `version` unless the pack's `lastExportedVersion` is already at least as high. */
export async function raiseExportedVersion(
  transaction: SqlExecutor,
  packId: string,
  version: PackVersion,
): Promise<void> {
  const { lastExportedVersion } = await selectPackHeader(transaction, packId);
  if (lastExportedVersion && compareVersions(lastExportedVersion, version) >= 0) return;
  await transaction.execute('UPDATE packs SET last_exported_version = ? WHERE id = ?', [
    formatVersion(version),
    packId,
  ]);
}
