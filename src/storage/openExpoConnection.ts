import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { Platform } from 'react-native';

import { openInSingleTab } from './browser/openInSingleTab';
import { type DescribingExecutor, transferBlobsAsHex } from './browser/transferBlobsAsHex';
import type { SqlExecutor, SqlRow } from './database';

const DATABASE_NAME = 'skins.db';

async function openConnection(): Promise<DescribingExecutor> {
  const database = await openDatabaseAsync(DATABASE_NAME);

  // The database's own helpers replace a statement's error with the error from finalizing it.
  async function runWithStatement<Result>(
    sql: string,
    operation: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = await database.prepareAsync(sql);
    return operation(statement).finally(() => statement.finalizeAsync().catch(() => undefined));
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

export async function openExpoConnection(): Promise<SqlExecutor> {
  if (Platform.OS !== 'web') return openConnection();
  return transferBlobsAsHex(await openInSingleTab(openConnection));
}
