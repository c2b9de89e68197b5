import { configureConnection, type Database } from '../database';
import { StorageError } from '../StorageError';
import { HISTORY_TABLES } from './v1/historyTables';
import { LIBRARY_CACHE_TABLES } from './v1/libraryCacheTables';
import { PACK_TABLES } from './v1/packTables';
import { SETTINGS_TABLES } from './v1/settingsTables';
import { SKIN_TABLES } from './v1/skinTables';
import { THUMBNAIL_TABLES } from './v1/thumbnailTables';

/** The statements at index n upgrade `user_version` n to n + 1. Released entries never change. */
const MIGRATIONS: string[][] = [
  [
    ...SKIN_TABLES,
    ...HISTORY_TABLES,
    ...PACK_TABLES,
    ...THUMBNAIL_TABLES,
    ...LIBRARY_CACHE_TABLES,
    ...SETTINGS_TABLES,
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Upgrades the schema in one transaction. Throws `NEWER_SCHEMA` without writing anything. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.execute('PRAGMA user_version');
  const version = Number(row.user_version);
  if (version > SCHEMA_VERSION) {
    throw new StorageError(
      'NEWER_SCHEMA',
      `user_version must be at most ${SCHEMA_VERSION}, received ${version}`,
    );
  }
  if (version < SCHEMA_VERSION) {
    await database.runTransaction([], async (transaction) => {
      for (const sql of MIGRATIONS.slice(version).flat()) await transaction.execute(sql);
      await transaction.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
    });
  }
  await configureConnection(database);
}
