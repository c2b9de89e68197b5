import type { SqlExecutor, SqlRow } from './database';
import {
  createDamagedRecordError,
  readEnum,
  readNullableText,
  readNumber,
  readPixels,
  readText,
  readTimestamp,
} from './rowFields';
import { StorageError } from './StorageError';
import { type LocalSkin, SKIN_SOURCES, type SkinSummary } from '../core/skin/localSkin';
import { computeTextureChecksum, TEXTURE_BYTE_LENGTH } from '../core/skin/pixels';
import { SKIN_MODELS, type SkinTexture } from '../core/skin/types';
import { normalizeSearchText } from '../core/text/normalization';

export const SKIN_SUMMARY_COLUMNS = `id, name, model, checksum, source, source_ref, created_at,
  updated_at, length(pixels) AS pixels_length`;

export function parseSkinSummary(row: SqlRow): SkinSummary {
  if (row.pixels_length !== TEXTURE_BYTE_LENGTH) {
    throw createDamagedRecordError('pixels', `${TEXTURE_BYTE_LENGTH} bytes long`);
  }
  return {
    id: readText(row, 'id'),
    name: readText(row, 'name'),
    model: readEnum(row, 'model', SKIN_MODELS),
    checksum: readNumber(row, 'checksum'),
    source: readEnum(row, 'source', SKIN_SOURCES),
    sourceRef: readNullableText(row, 'source_ref'),
    createdAt: readTimestamp(row, 'created_at'),
    updatedAt: readTimestamp(row, 'updated_at'),
  };
}

/** Throws `RECORD_NOT_FOUND` or `DAMAGED_RECORD`. */
export async function selectSkin(executor: SqlExecutor, skinId: string): Promise<LocalSkin> {
  const [row] = await executor.execute(
    `SELECT ${SKIN_SUMMARY_COLUMNS}, pixels FROM skins WHERE id = ?`,
    [skinId],
  );
  if (!row) throw new StorageError('RECORD_NOT_FOUND', `no skin has id ${skinId}`);
  return { ...parseSkinSummary(row), pixels: readPixels(row, 'pixels') };
}

/** Returns `name`, `search_name` and `sort_name`. Padding sorts "Skin 2" before "Skin 10". */
export function createNameColumnValues(name: string): string[] {
  const searchName = normalizeSearchText(name);
  return [name, searchName, searchName.replace(/\d+/g, (digits) => digits.padStart(8, '0'))];
}

export async function insertSkin(transaction: SqlExecutor, skin: LocalSkin): Promise<void> {
  await transaction.execute(
    `INSERT INTO skins (id, name, search_name, sort_name, model, checksum, source, source_ref,
      created_at, updated_at, pixels)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      skin.id,
      ...createNameColumnValues(skin.name),
      skin.model,
      skin.checksum,
      skin.source,
      skin.sourceRef,
      skin.createdAt,
      skin.updatedAt,
      skin.pixels,
    ],
  );
}

/**
 * `texture.pixels` must not change until the promise settles. Throws `RECORD_NOT_FOUND`, or
 * `DAMAGED_RECORD` instead of overwriting a damaged texture.
 */
export async function updateSkinTexture(
  transaction: SqlExecutor,
  skinId: string,
  texture: SkinTexture,
): Promise<void> {
  const rows = await transaction.execute(
    `UPDATE skins SET pixels = ?, model = ?, checksum = ?, updated_at = ?
    WHERE id = ? AND typeof(pixels) = 'blob' AND length(pixels) = ? AND model IN (?, ?)
    RETURNING id`,
    [
      texture.pixels,
      texture.model,
      computeTextureChecksum(texture),
      new Date().toISOString(),
      skinId,
      TEXTURE_BYTE_LENGTH,
      ...SKIN_MODELS,
    ],
  );
  // A save takes one statement. The row is read only to throw the reason for a failure.
  if (rows.length === 0) await selectSkin(transaction, skinId);
}
