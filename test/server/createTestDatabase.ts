import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, type QueryResultRow } from 'pg';

/** On Debian, only this socket accepts the current user without a password. */
const SOCKET_DIRECTORY = '/var/run/postgresql';

export interface TestDatabase {
  url: string;
  query(sql: string, parameters?: unknown[]): Promise<QueryResultRow[]>;
  /** Terminates this database's connections, or only those that wait for a lock. */
  terminateConnections(waitEventType?: 'Lock'): Promise<void>;
  setConnectionsAllowed(isAllowed: boolean): Promise<void>;
  drop(): Promise<void>;
}

function getAdminUrl(): string {
  const host = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`) ? SOCKET_DIRECTORY : 'localhost';
  const authority = [userInfo().username, host].map(encodeURIComponent).join('@');
  return process.env.DATABASE_URL || `postgresql://${authority}/postgres`;
}

async function runQuery(url: string, sql: string, parameters?: unknown[]) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on `DATABASE_URL`'s server, or on the local one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const adminUrl = getAdminUrl();
  const name = `skin_editor_test_${randomUUID().replaceAll('-', '')}`;
  const runAdminQuery = async (sql: string) => void (await runQuery(adminUrl, sql));

  await runAdminQuery(`CREATE DATABASE ${name}`).catch((cause) => {
    throw new Error(
      `Server tests need PostgreSQL, but creating a database failed: ${cause.message || cause.code}. ` +
        'Start a local server, or set DATABASE_URL to one where the role may create databases.',
    );
  });
  const url = new URL(adminUrl);
  url.pathname = `/${name}`;

  return {
    url: url.href,
    query: (sql, parameters) => runQuery(url.href, sql, parameters),
    terminateConnections: (waitEventType) =>
      runAdminQuery(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = '${name}' AND backend_type = 'client backend'
         ${waitEventType ? `AND wait_event_type = '${waitEventType}'` : ''}`,
      ),
    setConnectionsAllowed: (isAllowed) =>
      runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`),
    drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
