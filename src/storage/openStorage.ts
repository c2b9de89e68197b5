import { createBackupRepository, type BackupRepository } from './backupRepository';
import { createDatabase, type Database, type SqlExecutor } from './database';
import { createEditHistoryRepository, type EditHistoryRepository } from './editHistoryRepository';
import {
  createLibraryCacheRepository,
  type LibraryCacheRepository,
} from './libraryCacheRepository';
import { migrateDatabase } from './migrations/migrateDatabase';
import { createPackRepository, type PackRepository } from './packRepository';
import { createSettingsRepository, type SettingsRepository } from './settingsRepository';
import { createSkinRepository, type SkinRepository } from './skinRepository';
import { createThumbnailRepository, type ThumbnailRepository } from './thumbnailRepository';

export interface Storage {
  skinRepository: SkinRepository;
  editHistoryRepository: EditHistoryRepository;
  packRepository: PackRepository;
  thumbnailRepository: ThumbnailRepository;
  libraryCacheRepository: LibraryCacheRepository;
  backupRepository: BackupRepository;
  settingsRepository: SettingsRepository;
  subscribeToChanges: Database['subscribe'];
}

/** Migrates the database behind `connection` and returns its repositories. */
export async function openStorage(
  connection: SqlExecutor,
  createUuid: () => string,
): Promise<Storage> {
  const database = createDatabase(connection);
  await migrateDatabase(database);
  return {
    skinRepository: createSkinRepository(database, createUuid),
    editHistoryRepository: createEditHistoryRepository(database),
    packRepository: createPackRepository(database, createUuid),
    thumbnailRepository: createThumbnailRepository(database),
    libraryCacheRepository: createLibraryCacheRepository(database),
    backupRepository: createBackupRepository(database, createUuid),
    settingsRepository: createSettingsRepository(database),
    subscribeToChanges: database.subscribe,
  };
}
