import { randomUUID } from 'node:crypto';

import initSqlJs from 'sql.js';

import type { SqlExecutor } from '../src/storage/database';
import { openStorage } from '../src/storage/openStorage';

/** Opens a real, in-memory SQLite database. */
export async function openTestConnection(fileBytes?: Uint8Array): Promise<SqlExecutor> {
  const database = new (await initSqlJs()).Database(fileBytes);
  return {
    async execute(sql, parameters = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

export async function openTestStorage() {
  const connection = await openTestConnection();
  return { connection, ...(await openStorage(connection, randomUUID)) };
}
