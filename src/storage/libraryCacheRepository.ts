import type { Database, SqlExecutor, SqlRow, SqlValue } from './database';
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

async function insertImages(
  executor: SqlExecutor,
  images: Map<string, CachedImage>,
): Promise<void> {
  for (const [cacheKey, { png, fetchedAtMs }] of images) {
    await executor.execute(
      `INSERT OR REPLACE INTO library_images (cache_key, fetched_at_ms, byte_length, png)
      VALUES (?, ?, ?, ?)`,
      [cacheKey, fetchedAtMs, png.length, png],
    );
  }
  await executor.execute(
    `DELETE FROM library_images WHERE rowid IN (
      SELECT image_id FROM (
        SELECT rowid AS image_id,
          sum(byte_length) OVER (ORDER BY fetched_at_ms DESC ROWS UNBOUNDED PRECEDING) AS total_bytes
        FROM library_images
      ) WHERE total_bytes > ?
    )`,
    [IMAGE_CACHE_CAPACITY_BYTES],
  );
}

export function createLibraryCacheRepository(database: Database): LibraryCacheRepository {
  // Images that wait for the database share one commit, so that they delay other queries less.
  let queuedBatch: { images: Map<string, CachedImage>; completion: Promise<void> } | null = null;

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

    saveImage(cacheKey, image) {
      if (!queuedBatch) {
        const images = new Map<string, CachedImage>();
        const closeBatch = (): void => {
          if (queuedBatch?.images === images) queuedBatch = null;
        };
        const completion = database
          .runTransaction([], (transaction) => {
            closeBatch();
            return insertImages(transaction, images);
          })
          .catch(closeBatch);
        queuedBatch = { images, completion };
      }
      queuedBatch.images.set(cacheKey, image);
      return queuedBatch.completion;
    },
  };
}
