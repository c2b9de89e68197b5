export { BackupSection } from './BackupSection';
export { useBackupActions } from './useBackupActions';
