import type { Database } from '../database/openDatabase';

/**
 * Exclusive claims that all replicas share. Unlike an advisory lock, a lease occupies no connection
 * while it is held, so a slow upstream cannot exhaust the pool.
 */
interface LeaseRepository {
  /** Returns false if `key` has an unexpired lease. */
  acquireLease(key: string, durationMs: number): Promise<boolean>;
  isLeased(key: string): Promise<boolean>;
  releaseLease(key: string): Promise<void>;
}

export function createLeaseRepository({ query }: Database): LeaseRepository {
  return {
    async acquireLease(key, durationMs) {
      const rows = await query(
        `INSERT INTO lookup_leases (key, expires_at) VALUES ($1, now() + $2 * interval '1 ms')
         ON CONFLICT (key) DO UPDATE SET expires_at = excluded.expires_at
         WHERE lookup_leases.expires_at <= now() RETURNING 1`,
        [key, durationMs],
      );
      return rows.length > 0;
    },

    async isLeased(key) {
      const sql = 'SELECT 1 FROM lookup_leases WHERE key = $1 AND expires_at > now()';
      return (await query(sql, [key])).length > 0;
    },

    async releaseLease(key) {
      // Also deletes the leases that a crashed replica left.
      await query('DELETE FROM lookup_leases WHERE key = $1 OR expires_at <= now()', [key]);
    },
  };
}
