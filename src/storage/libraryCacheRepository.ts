import type { Database, SqlRow, SqlValue } from './database';
import { type LibrarySkin, parseLibraryIndex } from '../core/contracts/librarySkin';
import { BYTES_PER_MEGABYTE } from '../core/limits';

export const IMAGE_CACHE_CAPACITY_BYTES = 16 * BYTES_PER_MEGABYTE;

export interface CachedImage {
  png: Uint8Array;
  fetchedAtMs: number;
}

/**
 * Keeps the library for offline use. Everything in it can be downloaded again, so no method
 * rejects: an unreadable record is a miss, and a failed write leaves the previous content.
 */
export interface LibraryCacheRepository {
  getIndex(): Promise<LibrarySkin[] | null>;
  saveIndex(skins: LibrarySkin[]): Promise<void>;
  getImage(cacheKey: string): Promise<CachedImage | null>;
  /** Evicts the least recently fetched images beyond `IMAGE_CACHE_CAPACITY_BYTES`. */
  saveImage(cacheKey: string, image: CachedImage): Promise<void>;
}

export function createLibraryCacheRepository(database: Database): LibraryCacheRepository {
  const readRecord = <Value>(
    sql: string,
    parameters: SqlValue[],
    parseRow: (row: SqlRow) => Value | null,
  ): Promise<Value | null> =>
    database
      .execute(sql, parameters)
      .then(([row]) => (row ? parseRow(row) : null))
      .catch(() => null);

  return {
    getIndex: () =>
      readRecord('SELECT json FROM library_index', [], ({ json }) =>
        parseLibraryIndex(JSON.parse(String(json))),
      ),

    async saveIndex(skins) {
      await database
        .execute(
          `INSERT INTO library_index (id, json) VALUES (1, ?)
          ON CONFLICT (id) DO UPDATE SET json = excluded.json WHERE json <> excluded.json`,
          [JSON.stringify(skins)],
        )
        .catch(() => undefined);
    },

    getImage: (cacheKey) =>
      readRecord(
        'SELECT fetched_at_ms, png FROM library_images WHERE cache_key = ?',
        [cacheKey],
        (row) =>
          ArrayBuffer.isView(row.png) && typeof row.fetched_at_ms === 'number'
            ? { png: row.png, fetchedAtMs: row.fetched_at_ms }
            : null,
      ),

    saveImage: (cacheKey, { png, fetchedAtMs }) =>
      database
        .runTransaction([], async (transaction) => {
          await transaction.execute(
            `INSERT OR REPLACE INTO library_images (cache_key, fetched_at_ms, byte_length, png)
            VALUES (?, ?, ?, ?)`,
            [cacheKey, fetchedAtMs, png.length, png],
          );
          await transaction.execute(
            `DELETE FROM library_images WHERE rowid IN (
              SELECT image_id FROM (
                SELECT rowid AS image_id,
                  sum(byte_length) OVER (ORDER BY fetched_at_ms DESC ROWS UNBOUNDED PRECEDING) AS total
                FROM library_images
              ) WHERE total > ?
            )`,
            [IMAGE_CACHE_CAPACITY_BYTES],
          );
        })
        .catch(() => undefined),
  };
}
