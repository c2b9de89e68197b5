import path from 'node:path';

import { runner } from 'node-pg-migrate';
import { type ClientConfig, Pool, type QueryResultRow } from 'pg';

import { CodedError } from '../../src/core/CodedError';

const CONNECTION_TIMEOUT_MS = 4000;
/** Measured by the client, so that it also ends a query whose connection went silent. */
const QUERY_TIMEOUT_MS = 8000;

export interface Database {
  /** Runs one statement and returns its rows. Rejects with `DATABASE_FAILED`. */
  query<Row extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]>;
  close(): Promise<void>;
}

function throwDatabaseError(cause: NodeJS.ErrnoException): never {
  // A connection refused on several addresses is an AggregateError with a code and no message.
  const message = `PostgreSQL at DATABASE_URL failed: ${cause.message || cause.code}`;
  throw new CodedError('DATABASE_FAILED', message, { cause });
}

/** Processes that start together take turns on an advisory lock. */
async function applyMigrations(config: ClientConfig): Promise<void> {
  await runner({
    databaseUrl: config,
    dir: path.join(__dirname, 'migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => undefined,
  }).catch(throwDatabaseError);
}

/** Applies pending migrations, and returns a pool that reconnects on demand. */
export async function openDatabase(connectionString: string): Promise<Database> {
  const config = { connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS };
  await applyMigrations(config);

  const pool = new Pool({ ...config, query_timeout: QUERY_TIMEOUT_MS, keepAlive: true });
  // The pool discards an idle connection that drops. Unhandled, the event would end the process.
  pool.on('error', () => undefined);
  return {
    query: (sql, parameters) =>
      pool.query(sql, parameters).then(({ rows }) => rows, throwDatabaseError),
    close: () => pool.end(),
  };
}
