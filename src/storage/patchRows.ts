import { buf as computeCrc32 } from 'crc-32';

import type { SqlExecutor, SqlRow } from './database';
import { createDamagedRecordError, parseRows, readText } from './rowFields';
import type { RecordedPatch } from '../core/editor/editSessionSlice';
import { SKIN_MODELS } from '../core/skin/types';

/**
 * The `data` column holds 32-bit words in the device's byte order: the indices of the two models,
 * then the entries.
 */
const HEADER_WORD_COUNT = 2;

function parsePatch(row: SqlRow): RecordedPatch {
  const { data, checksum } = row;
  if (!ArrayBuffer.isView(data) || data.length === 0 || computeCrc32(data) !== checksum) {
    throw createDamagedRecordError('data', 'a BLOB that matches its checksum');
  }
  // The copy aligns the bytes for a 32-bit view.
  const words = new Uint32Array(new Uint8Array(data).buffer);
  return {
    id: readText(row, 'id'),
    modelBefore: SKIN_MODELS[words[0]],
    modelAfter: SKIN_MODELS[words[1]],
    entries: words.subarray(HEADER_WORD_COUNT),
  };
}

/** Returns the skin's undamaged patches by id. */
export async function selectPatches(
  executor: SqlExecutor,
  skinId: string,
): Promise<Map<string, RecordedPatch>> {
  const rows = await executor.execute(
    'SELECT id, checksum, data FROM edit_patches WHERE skin_id = ?',
    [skinId],
  );
  return new Map(parseRows(rows, parsePatch).items.map((patch) => [patch.id, patch]));
}

async function insertPatch(
  transaction: SqlExecutor,
  skinId: string,
  { id, entries, modelBefore, modelAfter }: RecordedPatch,
): Promise<void> {
  const words = new Uint32Array(HEADER_WORD_COUNT + entries.length);
  words.set([SKIN_MODELS.indexOf(modelBefore), SKIN_MODELS.indexOf(modelAfter)]);
  words.set(entries, HEADER_WORD_COUNT);
  const data = new Uint8Array(words.buffer);
  await transaction.execute(
    'INSERT INTO edit_patches (skin_id, id, checksum, data) VALUES (?, ?, ?, ?)',
    [skinId, id, computeCrc32(data), data],
  );
}

/** Makes `patches` the skin's stored patches, writing only those that are not stored yet. */
export async function synchronizePatches(
  transaction: SqlExecutor,
  skinId: string,
  patches: RecordedPatch[],
): Promise<void> {
  const patchIds = JSON.stringify(patches.map(({ id }) => id));
  await transaction.execute(
    'DELETE FROM edit_patches WHERE skin_id = ? AND id NOT IN (SELECT value FROM json_each(?))',
    [skinId, patchIds],
  );
  const missingRows = await transaction.execute(
    `SELECT key AS patch_index FROM json_each(?)
    WHERE value NOT IN (SELECT edit_patches.id FROM edit_patches WHERE skin_id = ?)`,
    [patchIds, skinId],
  );
  for (const row of missingRows) {
    await insertPatch(transaction, skinId, patches[Number(row.patch_index)]);
  }
}
