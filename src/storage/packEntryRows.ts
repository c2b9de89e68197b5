import type { SqlExecutor, SqlRow, SqlValue } from './database';
import {
  createDamagedRecordError,
  type ParsedRows,
  parseRows,
  readEnum,
  readNullableText,
  readNumber,
  readPixels,
  readText,
} from './rowFields';
import { StorageError } from './StorageError';
import type { EntryOutline, PackEntry } from '../core/pack/types';
import { listUnpaintedPixelIndices } from '../core/skin/exportedPixels';
import { computeTextureChecksum, TEXTURE_BYTE_LENGTH } from '../core/skin/pixels';
import { SKIN_MODELS } from '../core/skin/types';

const ENTRY_TABLES =
  'pack_entries AS entry LEFT JOIN pack_entry_pixels AS texture ON entry_id = entry.id';
const ENTRY_ORDER = 'ORDER BY position, entry.rowid';
const ENTRY_QUERY = `SELECT entry.*, pixels, original_pixels FROM ${ENTRY_TABLES} WHERE pack_id = ?`;

/** SQLite answers this from the record header, without reading the BLOB. */
function createPixelsCondition(column: string): string {
  return `(typeof(${column}) = 'blob' AND length(${column}) = ${TEXTURE_BYTE_LENGTH})`;
}

function parseEntryMetadata(row: SqlRow): Omit<PackEntry, 'pixels' | 'originalPixels'> {
  return {
    id: readText(row, 'id'),
    localName: readText(row, 'local_name'),
    model: readEnum(row, 'model', SKIN_MODELS),
    sourceSkinId: readNullableText(row, 'source_skin_id'),
    sourceChecksum: row.source_checksum === null ? null : readNumber(row, 'source_checksum'),
  };
}

function parseEntry(row: SqlRow): PackEntry {
  return {
    ...parseEntryMetadata(row),
    pixels: readPixels(row, 'pixels'),
    originalPixels: row.original_pixels === null ? null : readPixels(row, 'original_pixels'),
  };
}

function parseEntryOutline(row: SqlRow): EntryOutline {
  if (!row.has_valid_pixels) {
    throw createDamagedRecordError('pixels', `a BLOB of ${TEXTURE_BYTE_LENGTH} bytes`);
  }
  const { id, localName, model } = parseEntryMetadata(row);
  return {
    id,
    localName,
    model,
    // These two derive from the pixels, so an invalid value does not make the entry unusable.
    checksum: Number(row.checksum) || 0,
    unpaintedCount: Number(row.unpainted_count) || 0,
    hasSourceChanged: Boolean(row.has_source_changed),
  };
}

export async function selectEntryOutlines(
  executor: SqlExecutor,
  packId: string,
): Promise<ParsedRows<EntryOutline>> {
  const rows = await executor.execute(
    `SELECT entry.*,
      ${createPixelsCondition('texture.pixels')}
        AND (typeof(original_pixels) = 'null' OR ${createPixelsCondition('original_pixels')})
        AS has_valid_pixels,
      skins.checksum <> source_checksum AND ${createPixelsCondition('skins.pixels')}
        AS has_source_changed
    FROM ${ENTRY_TABLES} LEFT JOIN skins ON skins.id = source_skin_id
    WHERE pack_id = ? ${ENTRY_ORDER}`,
    [packId],
  );
  return parseRows(rows, parseEntryOutline);
}

export async function selectEntries(
  executor: SqlExecutor,
  packId: string,
): Promise<ParsedRows<PackEntry>> {
  return parseRows(await executor.execute(`${ENTRY_QUERY} ${ENTRY_ORDER}`, [packId]), parseEntry);
}

/** Throws `RECORD_NOT_FOUND` or `DAMAGED_RECORD`. */
export async function selectEntry(
  executor: SqlExecutor,
  packId: string,
  entryId: string,
): Promise<PackEntry> {
  const rows = await executor.execute(`${ENTRY_QUERY} AND entry.id = ?`, [packId, entryId]);
  if (rows.length === 0) {
    throw new StorageError('RECORD_NOT_FOUND', `pack ${packId} has no entry with id ${entryId}`);
  }
  return parseEntry(rows[0]);
}

const TEXTURE_METADATA_COLUMNS =
  'model, checksum, unpainted_count, source_skin_id, source_checksum';

function listTextureMetadata(entry: PackEntry): SqlValue[] {
  return [
    entry.model,
    computeTextureChecksum(entry),
    listUnpaintedPixelIndices(entry).length,
    entry.sourceSkinId,
    entry.sourceChecksum,
  ];
}

export async function insertEntry(
  transaction: SqlExecutor,
  packId: string,
  entry: PackEntry,
  position: number,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO pack_entries (id, pack_id, position, local_name, ${TEXTURE_METADATA_COLUMNS})
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [entry.id, packId, position, entry.localName, ...listTextureMetadata(entry)],
  );
  await transaction.execute(
    'INSERT INTO pack_entry_pixels (entry_id, pixels, original_pixels) VALUES (?, ?, ?)',
    [entry.id, entry.pixels, entry.originalPixels],
  );
}

/** Stores the texture and the source of `entry`. Its name and position stay as they are. */
export async function updateEntryTexture(
  transaction: SqlExecutor,
  entry: PackEntry,
): Promise<void> {
  await transaction.execute(
    `UPDATE pack_entries SET (${TEXTURE_METADATA_COLUMNS}) = (?, ?, ?, ?, ?) WHERE id = ?`,
    [...listTextureMetadata(entry), entry.id],
  );
  await transaction.execute(
    'UPDATE pack_entry_pixels SET pixels = ?, original_pixels = ? WHERE entry_id = ?',
    [entry.pixels, entry.originalPixels, entry.id],
  );
}
