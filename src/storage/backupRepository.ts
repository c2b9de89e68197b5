import type { Database } from './database';

export interface BackupRepository {}

export function createBackupRepository(
  database: Database,
  createUuid: () => string,
): BackupRepository {
  return {};
}
