import { StorageError } from '../StorageError';

const LOCK_NAME = 'database';
const LOCK_TIMEOUT_MS = 2000;
const RELOAD_COUNT_KEY = 'databaseReloadCount';
const MAX_RELOAD_COUNT = 8;
const RELOAD_DELAY_MS = 400;

/** Holds the lock until the page closes. Waiting for it covers a tab that is still closing. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch((cause: unknown) =>
        reject(new StorageError('DATABASE_IN_USE', 'another tab holds the lock', { cause })),
      );
  });
}

/** Runs `openDatabase` unless another tab has the database. Rejects with `DATABASE_IN_USE`. */
export async function openInSingleTab<Result>(
  openDatabase: () => Promise<Result>,
): Promise<Result> {
  await acquireTabLock();
  const reloadCount = Number(sessionStorage.getItem(RELOAD_COUNT_KEY));
  sessionStorage.removeItem(RELOAD_COUNT_KEY);
  try {
    return await openDatabase();
  } catch (cause) {
    if (!String(cause).includes('NoModificationAllowedError')) throw cause;
    if (reloadCount >= MAX_RELOAD_COUNT) {
      throw new StorageError('DATABASE_IN_USE', 'another worker holds the files', { cause });
    }
    // A busy worker outlives its page by up to two seconds and keeps the files open. expo-sqlite
    // cannot retry after a failed start, so only a reload can.
    sessionStorage.setItem(RELOAD_COUNT_KEY, String(reloadCount + 1));
    return new Promise(() => setTimeout(() => location.reload(), RELOAD_DELAY_MS));
  }
}
