import { CodedError } from '../CodedError';

export type BackupErrorCode = 'NOT_A_BACKUP' | 'DAMAGED_BACKUP' | 'NEWER_BACKUP';

export class BackupError extends CodedError<BackupErrorCode> {}
