import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlExecutor, SqlRow } from './database';
import { StorageError } from './StorageError';

const DATABASE_NAME = 'skins.db';

export async function openExpoConnection(): Promise<SqlExecutor> {
  const database = await openDatabaseAsync(DATABASE_NAME).catch((cause: unknown) => {
    if (!String(cause).includes('NoModificationAllowedError')) throw cause;
    throw new StorageError('DATABASE_IN_USE', `${DATABASE_NAME} is locked by another tab`, {
      cause,
    });
  });

  return {
    // runAsync and getAllAsync replace a statement's error with the error from finalizing it.
    async execute(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeAsync<SqlRow>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
