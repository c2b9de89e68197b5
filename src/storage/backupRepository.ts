import { createSkinRestorer } from './backup/createSkinRestorer';
import { ignoreUnreadableRecord } from './backup/ignoreUnreadableRecord';
import { restorePack } from './backup/restorePack';
import type { RestoreOutcome } from './backup/types';
import type { Database, SqlExecutor } from './database';
import { selectEntries } from './packEntryRows';
import { selectPackHeader, selectPackSummaries } from './packRows';
import { selectSkin } from './skinRows';
import { createBackupWriter } from '../core/backup/createBackupWriter';
import { openBackup } from '../core/backup/openBackup';
import type { BackupWriter, RecordCounts } from '../core/backup/types';
import type { ProgressListener } from '../core/progress';

export interface Backup extends RecordCounts {
  bytes: Uint8Array;
  /** Skins, packs and entries that could not be read and are not in the backup. */
  damagedCount: number;
}

/** `skinCount` and `packCount` count the added records, copies included. */
export interface RestoreSummary extends RecordCounts {
  /** Records that were added with new ids because the local record differs. */
  copyCount: number;
  /** Records that the database already had. */
  unchangedCount: number;
}

export interface BackupRepository {
  /** Archives a consistent snapshot of every skin and pack. */
  createBackup(onProgress?: ProgressListener): Promise<Backup>;
  /**
   * Adds all of the backup's missing records or none. Its only change to an existing record is to
   * raise a pack's version. Rejects with a `BackupError` or `STORAGE_FULL`.
   */
  restoreBackup(bytes: Uint8Array, onProgress?: ProgressListener): Promise<RestoreSummary>;
}

function createStepReporter(
  totalCount: number,
  onProgress?: ProgressListener,
): () => Promise<void> {
  let completedCount = 0;
  return async () => onProgress?.({ completedCount: ++completedCount, totalCount });
}

/** Returns the number of damaged records. */
async function writeRecords(
  transaction: SqlExecutor,
  writer: BackupWriter,
  onProgress?: ProgressListener,
): Promise<number> {
  const skinRows = await transaction.execute('SELECT id FROM skins ORDER BY rowid');
  const packs = await selectPackSummaries(transaction);
  const entryCount = packs.items.reduce((sum, pack) => sum + pack.entryCount, 0);
  const reportStep = createStepReporter(skinRows.length + entryCount, onProgress);
  let { damagedCount } = packs;

  for (const { id } of skinRows) {
    const skin = await selectSkin(transaction, String(id)).catch(ignoreUnreadableRecord);
    if (skin) writer.addSkin(skin);
    else damagedCount++;
    await reportStep();
  }
  // Oldest first, so that packs with equal timestamps are restored in the same order.
  for (const { id } of packs.items.reverse()) {
    const header = await selectPackHeader(transaction, id);
    const entries = await selectEntries(transaction, id);
    damagedCount += entries.damagedCount;
    await writer.addPack({ ...header, entries: entries.items }, reportStep);
  }
  return damagedCount;
}

function summarizeOutcomes(skins: RestoreOutcome[], packs: RestoreOutcome[]): RestoreSummary {
  const outcomes = [...skins, ...packs];
  return {
    skinCount: skins.filter((outcome) => outcome !== 'unchanged').length,
    packCount: packs.filter((outcome) => outcome !== 'unchanged').length,
    copyCount: outcomes.filter((outcome) => outcome === 'copied').length,
    unchangedCount: outcomes.filter((outcome) => outcome === 'unchanged').length,
  };
}

export function createBackupRepository(
  database: Database,
  createUuid: () => string,
): BackupRepository {
  return {
    async createBackup(onProgress) {
      const writer = createBackupWriter();
      const damagedCount = await database.runTransaction([], (transaction) =>
        writeRecords(transaction, writer, onProgress),
      );
      return { ...(await writer.buildArchive()), damagedCount };
    },

    async restoreBackup(bytes, onProgress) {
      const reader = await openBackup(bytes);
      // An entry takes two steps: decoding and insertion.
      const reportStep = createStepReporter(reader.skinCount + 2 * reader.entryCount, onProgress);

      return database.runTransaction(['skins', 'packs'], async (transaction) => {
        const { restoreSkin, getLocalSkinId } = await createSkinRestorer(transaction, createUuid);
        const skinOutcomes: RestoreOutcome[] = [];
        for (let index = 0; index < reader.skinCount; index++) {
          skinOutcomes.push(await restoreSkin(await reader.readSkin(index)));
          await reportStep();
        }
        const packOutcomes: RestoreOutcome[] = [];
        const context = { transaction, createUuid, getLocalSkinId, onEntry: reportStep };
        for (let index = 0; index < reader.packCount; index++) {
          packOutcomes.push(await restorePack(await reader.readPack(index, reportStep), context));
        }
        return summarizeOutcomes(skinOutcomes, packOutcomes);
      });
    },
  };
}
