import { StorageError } from './StorageError';
import { createSerialQueue } from '../core/createSerialQueue';

export type SqlValue = string | number | Uint8Array | null;
export type SqlRow = Record<string, SqlValue>;

/** Runs one SQL statement and returns its rows. */
export interface SqlExecutor {
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}

/** A group of records whose changes screens can observe. */
export type ChangeTopic = 'skins' | 'packs';

/**
 * Serializes all access to one connection. Inside `runTransaction`, use only the executor that it
 * provides: a call on the database would wait for the transaction and deadlock.
 */
export interface Database extends SqlExecutor {
  /** Commits or rolls back `operation`. After a commit, subscribers learn of `changedTopics`. */
  runTransaction<Result>(
    changedTopics: ChangeTopic[],
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
  subscribe(listener: (changedTopics: ChangeTopic[]) => void): () => void;
}

/** Android does not report SQLite's numeric result code, so the message identifies a full disk. */
function translateError(error: unknown): unknown {
  return String(error).includes('database or disk is full')
    ? new StorageError('STORAGE_FULL', 'SQLite returned SQLITE_FULL', { cause: error })
    : error;
}

/** Applies the settings that SQLite keeps per connection. */
export async function configureConnection(connection: SqlExecutor): Promise<void> {
  await connection.execute('PRAGMA foreign_keys = ON');
}

export function createDatabase(connection: SqlExecutor): Database {
  const listeners = new Set<(changedTopics: ChangeTopic[]) => void>();
  const runSerially = createSerialQueue();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return runSerially(operation).catch((error: unknown) => {
      throw translateError(error);
    });
  }

  return {
    execute: (sql, parameters) => enqueueOperation(() => connection.execute(sql, parameters)),

    async runTransaction(changedTopics, operation) {
      const result = await enqueueOperation(async () => {
        await connection.execute('BEGIN');
        try {
          const operationResult = await operation(connection);
          await connection.execute('COMMIT');
          return operationResult;
        } catch (error) {
          // On a full disk SQLite has already rolled back, and a second ROLLBACK fails.
          await connection.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      });
      if (changedTopics.length > 0) listeners.forEach((listener) => listener(changedTopics));
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
