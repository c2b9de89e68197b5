import type { BackupErrorCode } from '../../core/backup/BackupError';
import type { RecordCounts } from '../../core/backup/types';
import type { Backup, RestoreSummary } from '../../storage/backupRepository';
import { formatCount } from '../../ui/formatting';

export interface BackupMessage {
  title: string;
  detail: string;
  isWarning: boolean;
}

export const EMPTY_BACKUP_MESSAGE: BackupMessage = {
  title: 'Nothing to back up yet',
  detail: 'Make a skin or a pack first.',
  isWarning: true,
};

const ERROR_TEXTS: Record<BackupErrorCode, Omit<BackupMessage, 'isWarning'>> = {
  NOT_A_BACKUP: {
    title: 'Not a backup',
    detail: 'Choose a file made with Back up everything. To open a .mcpack, go to Packs.',
  },
  DAMAGED_BACKUP: {
    title: 'This backup is damaged',
    detail: 'Nothing was changed. Copy the file again, or try another backup.',
  },
  NEWER_BACKUP: {
    title: 'Update the app first',
    detail: 'A newer version made this backup. Nothing was changed.',
  },
};

export function describeBackupError(code: BackupErrorCode): BackupMessage {
  return { ...ERROR_TEXTS[code], isWarning: true };
}

function formatRecordCounts({ skinCount, packCount }: RecordCounts): string {
  if (packCount === 0) return formatCount(skinCount, 'skin');
  if (skinCount === 0) return formatCount(packCount, 'pack');
  return `${formatCount(skinCount, 'skin')} and ${formatCount(packCount, 'pack')}`;
}

export function describeBackup(backup: Backup): BackupMessage {
  const isWarning = backup.damagedCount > 0;
  const warning = `${formatCount(backup.damagedCount, 'damaged item')} could not be included. `;
  return {
    title: `Backup of ${formatRecordCounts(backup)}`,
    detail: `${isWarning ? warning : ''}Keep the file somewhere other than this device.`,
    isWarning,
  };
}

export function describeRestore(summary: RestoreSummary): BackupMessage {
  const { skinCount, packCount, copyCount, unchangedCount } = summary;
  if (skinCount + packCount === 0) {
    return {
      title: 'Nothing to add',
      detail: 'You already have everything in this backup.',
      isWarning: false,
    };
  }
  const sentences = [
    unchangedCount > 0 && `You already had ${formatCount(unchangedCount, 'other item')}.`,
    copyCount > 0 &&
      `${formatCount(copyCount, 'item')} had changed, so you now have both versions.`,
  ];
  return {
    title: `Restored ${formatRecordCounts(summary)}`,
    detail: sentences.filter(Boolean).join(' ') || 'Everything in the backup is on this device.',
    isWarning: false,
  };
}
