import type { Database } from '../database/openDatabase';

/** How long an expired entry remains a fallback for upstream failures. */
const RETENTION_INTERVAL = '7 days';

export interface LookupCacheEntry {
  /** Null if upstream answered "not found". */
  body: Buffer | null;
  isFresh: boolean;
}

interface LookupCacheRepository {
  getEntry(key: string): Promise<LookupCacheEntry | undefined>;
  /** Stores `body`, then evicts the oldest entries beyond the retention time and the row limit. */
  putEntry(key: string, body: Buffer | null, ttlSeconds: number): Promise<void>;
}

export function createLookupCacheRepository(
  { query }: Database,
  maxRowCount: number,
): LookupCacheRepository {
  return {
    async getEntry(key) {
      const rows = await query<LookupCacheEntry>(
        `SELECT body, expires_at > now() AS "isFresh" FROM lookup_cache
         WHERE key = $1 AND fetched_at > now() - $2::interval`,
        [key, RETENTION_INTERVAL],
      );
      return rows.at(0);
    },

    async putEntry(key, body, ttlSeconds) {
      await query(
        `INSERT INTO lookup_cache (key, body, fetched_at, expires_at)
         VALUES ($1, $2, now(), now() + make_interval(secs => $3))
         ON CONFLICT (key) DO UPDATE
         SET body = excluded.body, fetched_at = now(), expires_at = excluded.expires_at`,
        [key, body, ttlSeconds],
      );
      // The upstream rate limit keeps writes rare enough to evict on each one.
      await query(
        `DELETE FROM lookup_cache WHERE fetched_at <= greatest(
           now() - $1::interval,
           (SELECT fetched_at FROM lookup_cache ORDER BY fetched_at DESC OFFSET $2 LIMIT 1))`,
        [RETENTION_INTERVAL, maxRowCount],
      );
    },
  };
}
