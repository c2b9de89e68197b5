import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import {
  type BackupMessage,
  describeBackup,
  describeBackupError,
  describeRestore,
  EMPTY_BACKUP_MESSAGE,
} from './backupMessages';
import { BackupError } from '../../core/backup/BackupError';
import type { OutputFile } from '../../platform/types';
import { useServices } from '../../services/useServices';
import { useSnackbar } from '../../ui/Snackbar';
import { type TaskStatus, useTask } from '../../ui/useTask';
import { describeSaveOutcome } from '../file-export';

export const TASK_LABELS = { backup: 'Backing up', restore: 'Restoring' };

export interface BackupResult extends BackupMessage {
  /** The backup that was just made. It is kept, because a share sheet does not report a save. */
  file?: OutputFile;
}

export interface BackupActions {
  status: TaskStatus | null;
  result: BackupResult | null;
  createBackup(): void;
  restoreBackup(): void;
}

function createBackupFileName(date: Date): string {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `skins-backup-${dateParts.map((part) => String(part).padStart(2, '0')).join('-')}.zip`;
}

export function useBackupActions(): BackupActions {
  const { backupRepository, fileExporter, filePicker } = useServices();
  const { status, runTask } = useTask();
  const showSnackbar = useSnackbar();
  const [result, setResult] = useState<BackupResult | null>(null);

  function showResult(newResult: BackupResult): void {
    setResult(newResult);
    AccessibilityInfo.announceForAccessibility(`${newResult.title}. ${newResult.detail}`);
  }

  return {
    status,
    result,

    createBackup: () =>
      void runTask(TASK_LABELS.backup, async (onProgress) => {
        setResult(null);
        const backup = await backupRepository.createBackup(onProgress);
        if (backup.skinCount + backup.packCount + backup.damagedCount === 0) {
          return showResult(EMPTY_BACKUP_MESSAGE);
        }
        const file = { name: createBackupFileName(new Date()), bytes: backup.bytes };
        showResult({ ...describeBackup(backup), file });
        showSnackbar(describeSaveOutcome(await fileExporter.shareFile(file)));
      }),

    restoreBackup: () =>
      void runTask(TASK_LABELS.restore, async (onProgress) => {
        const file = await filePicker.pickArchive();
        if (!file) return;
        setResult(null);
        showSnackbar(null);
        const bytes = await file.readBytes('backupArchiveBytes');
        try {
          showResult(describeRestore(await backupRepository.restoreBackup(bytes, onProgress)));
        } catch (error) {
          if (!(error instanceof BackupError)) throw error;
          showResult(describeBackupError(error.code));
        }
      }),
  };
}
