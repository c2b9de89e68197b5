import { openDatabaseAsync, type SQLiteOpenOptions, type SQLiteStatement } from 'expo-sqlite';
import { Platform } from 'react-native';

import { openInSingleTab } from './browser/openInSingleTab';
import { prepareOriginStorage } from './browser/prepareOriginStorage';
import { isQuotaException, openWithQuotaRecovery } from './browser/quotaRecovery';
import { type DescribingExecutor, transferBlobsAsHex } from './browser/transferBlobsAsHex';
import type { SqlExecutor, SqlRow } from './database';

const DATABASE_NAME = 'skins.db';

async function openConnection(options?: SQLiteOpenOptions): Promise<DescribingExecutor> {
  const database = await openDatabaseAsync(DATABASE_NAME, options);

  // The database's own helpers replace a statement's error with the error from finalizing it.
  async function runWithStatement<Result>(
    sql: string,
    operation: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = await database.prepareAsync(sql);
    const result = operation(statement);
    const wasInterrupted = await result.then(() => false, isQuotaException);
    if (!wasInterrupted) await statement.finalizeAsync().catch(() => undefined);
    return result;
  }

  return {
    execute: (sql, parameters = []) =>
      runWithStatement(sql, async (statement) => {
        const result = await statement.executeAsync<SqlRow>(parameters);
        return result.getAllAsync();
      }),
    listColumnNames: (sql) => runWithStatement(sql, (statement) => statement.getColumnNamesAsync()),
  };
}

async function openBrowserConnection(): Promise<SqlExecutor> {
  return transferBlobsAsHex(await openConnection({ useNewConnection: true }));
}

export async function openExpoConnection(): Promise<SqlExecutor> {
  if (Platform.OS !== 'web') return openConnection();
  await prepareOriginStorage();
  return openInSingleTab(() => openWithQuotaRecovery(openBrowserConnection));
}
