import { configureConnection, type SqlExecutor } from '../database';
import { StorageError } from '../StorageError';

/**
 * In the browser, a full origin quota is a JavaScript exception that unwinds SQLite's stack. The
 * connection is then in an undefined state: even finalizing the statement could commit half of it.
 */
export function isQuotaException(error: unknown): boolean {
  return String(error).includes('QuotaExceededError');
}

function throwTranslatedError(cause: unknown): never {
  // Private browsing gives a short write instead, which is the only I/O error of the browser's VFS.
  if (isQuotaException(cause) || String(cause).includes('disk I/O error')) {
    throw new StorageError('STORAGE_FULL', 'the origin quota is exhausted', { cause });
  }
  throw cause;
}

/**
 * Reports a full quota as `STORAGE_FULL`, and abandons the interrupted connection. Its replacement
 * rolls back from the journal, as after a crash.
 */
export async function openWithQuotaRecovery(
  openConnection: () => Promise<SqlExecutor>,
): Promise<SqlExecutor> {
  let connection = await openConnection().catch(throwTranslatedError);
  return {
    execute: (sql, parameters) =>
      connection.execute(sql, parameters).catch(async (error: unknown) => {
        if (isQuotaException(error)) {
          connection = await openConnection();
          await configureConnection(connection);
        }
        return throwTranslatedError(error);
      }),
  };
}
