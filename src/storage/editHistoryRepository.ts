import { str as computeTextCrc32 } from 'crc-32';

import type { Database, SqlExecutor } from './database';
import { selectPatches, synchronizePatches } from './patchRows';
import { selectSkin, updateSkinTexture } from './skinRows';
import type { EditHistory, RecordedPatch } from '../core/editor/editSessionSlice';
import { BYTES_PER_MEGABYTE } from '../core/limits';
import type { LocalSkin } from '../core/skin/localSkin';
import { computeTextureChecksum } from '../core/skin/pixels';
import type { SkinTexture } from '../core/skin/types';

/** The total for all skins. One skin's 100 patches take at most 5 MB. */
const MAX_HISTORY_BYTES = 16 * BYTES_PER_MEGABYTE;
/** The approximate size of a patch's keys, index entry and header. */
const PATCH_OVERHEAD_BYTES = 200;

export interface EditHistoryRepository {
  /**
   * Rejects with `RECORD_NOT_FOUND` or `DAMAGED_RECORD` for the skin only. A damaged patch ends
   * its stack, and a history that does not belong to the stored pixels is empty.
   */
  getSkinWithHistory(skinId: string): Promise<{ skin: LocalSkin; history: EditHistory }>;
  /**
   * Stores the texture and its history in one transaction, and evicts the least recently saved
   * histories beyond the size limit. `texture.pixels` must not change until the promise settles.
   */
  saveEdits(skinId: string, texture: SkinTexture, history: EditHistory): Promise<void>;
}

/** Binds the order of the patches to the texture to which they apply. */
function computeHistoryChecksum(patchIdsJson: string, texture: SkinTexture): number {
  return computeTextCrc32(patchIdsJson, computeTextureChecksum(texture));
}

/** Patches apply from the end of a stack, so those before a missing one are unusable. */
function restoreStack(patchIds: string[], patches: Map<string, RecordedPatch>): RecordedPatch[] {
  let stack: RecordedPatch[] = [];
  for (const patchId of patchIds) {
    const patch = patches.get(patchId);
    if (patch) stack.push(patch);
    else stack = [];
  }
  return stack;
}

async function selectHistory(executor: SqlExecutor, skin: LocalSkin): Promise<EditHistory> {
  const [row] = await executor.execute(
    'SELECT checksum, patch_ids FROM edit_histories WHERE skin_id = ?',
    [skin.id],
  );
  if (!row || row.checksum !== computeHistoryChecksum(String(row.patch_ids), skin)) {
    return { undoStack: [], redoStack: [] };
  }
  const [undoIds, redoIds]: string[][] = JSON.parse(String(row.patch_ids));
  const patches = await selectPatches(executor, skin.id);
  return { undoStack: restoreStack(undoIds, patches), redoStack: restoreStack(redoIds, patches) };
}

async function upsertHistory(
  transaction: SqlExecutor,
  skinId: string,
  texture: SkinTexture,
  { undoStack, redoStack }: EditHistory,
): Promise<void> {
  const stacks = [undoStack, redoStack];
  const patchIdsJson = JSON.stringify(stacks.map((stack) => stack.map(({ id }) => id)));
  const patches = stacks.flat();
  const byteLength = patches.reduce(
    (total, { entries }) => total + entries.byteLength + PATCH_OVERHEAD_BYTES,
    0,
  );
  await transaction.execute(
    `INSERT INTO edit_histories (skin_id, save_order, byte_length, checksum, patch_ids)
    VALUES (?, (SELECT coalesce(max(save_order), 0) + 1 FROM edit_histories), ?, ?, ?)
    ON CONFLICT (skin_id) DO UPDATE SET
      save_order = excluded.save_order, byte_length = excluded.byte_length,
      checksum = excluded.checksum, patch_ids = excluded.patch_ids`,
    [skinId, byteLength, computeHistoryChecksum(patchIdsJson, texture), patchIdsJson],
  );
  await synchronizePatches(transaction, skinId, patches);
}

async function evictHistories(transaction: SqlExecutor): Promise<void> {
  await transaction.execute(
    `DELETE FROM edit_histories WHERE save_order IN (
      SELECT save_order FROM (
        SELECT save_order, total(byte_length) OVER (ORDER BY save_order DESC) AS running_total
        FROM edit_histories
      ) WHERE running_total > ?
    )`,
    [MAX_HISTORY_BYTES],
  );
}

export function createEditHistoryRepository(database: Database): EditHistoryRepository {
  return {
    async getSkinWithHistory(skinId) {
      const skin = await selectSkin(database, skinId);
      return { skin, history: await selectHistory(database, skin) };
    },

    saveEdits: (skinId, texture, history) =>
      database.runTransaction(['skins'], async (transaction) => {
        await updateSkinTexture(transaction, skinId, texture);
        await upsertHistory(transaction, skinId, texture, history);
        await evictHistories(transaction);
      }),
  };
}
