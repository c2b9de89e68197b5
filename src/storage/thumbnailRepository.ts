import type { Database } from './database';
import { selectSkin } from './skinRows';

export interface StoredThumbnail {
  /** The id of a local skin or of a pack entry. */
  recordId: string;
  /** The record's checksum when the image was made. */
  checksum: number;
  png: Uint8Array;
}

/** Stores at most one image per record, and deletes it with the record. */
export interface ThumbnailRepository {
  /** Returns null unless the stored image was made at `checksum`. */
  getThumbnail(recordId: string, checksum: number): Promise<StoredThumbnail | null>;
  /** Skips each record that was changed or deleted, or already has a current image. */
  saveRenderings(renderings: StoredThumbnail[]): Promise<void>;
  /**
   * Makes `png` the skin's thumbnail until its checksum changes. Rejects with `RECORD_NOT_FOUND`
   * or `STORAGE_FULL`.
   */
  savePicture(skinId: string, checksum: number, png: Uint8Array): Promise<void>;
  subscribeToPictures(listener: (picture: StoredThumbnail) => void): () => void;
}

export function createThumbnailRepository(database: Database): ThumbnailRepository {
  const pictureListeners = new Set<(picture: StoredThumbnail) => void>();
  return {
    async getThumbnail(recordId, checksum) {
      const [row] = await database.execute(
        'SELECT png FROM thumbnails WHERE record_id = ? AND checksum = ?',
        [recordId, checksum],
      );
      if (!row || !ArrayBuffer.isView(row.png)) return null;
      return { recordId, checksum, png: row.png };
    },

    saveRenderings: (renderings) =>
      database.runTransaction([], async (transaction) => {
        for (const { recordId, checksum, png } of renderings) {
          await transaction.execute(
            `INSERT INTO thumbnails (record_id, checksum, png) SELECT ?1, ?2, ?3
            WHERE EXISTS (SELECT 1 FROM skins WHERE id = ?1 AND checksum = ?2)
              OR EXISTS (SELECT 1 FROM pack_entries WHERE id = ?1 AND checksum = ?2)
            ON CONFLICT (record_id) DO UPDATE SET checksum = ?2, png = ?3 WHERE checksum <> ?2`,
            [recordId, checksum, png],
          );
        }
      }),

    async savePicture(skinId, checksum, png) {
      await database.runTransaction([], async (transaction) => {
        await selectSkin(transaction, skinId);
        await transaction.execute(
          'INSERT OR REPLACE INTO thumbnails (record_id, checksum, png) VALUES (?, ?, ?)',
          [skinId, checksum, png],
        );
      });
      const picture = { recordId: skinId, checksum, png };
      pictureListeners.forEach((listener) => listener(picture));
    },

    subscribeToPictures(listener) {
      pictureListeners.add(listener);
      return () => void pictureListeners.delete(listener);
    },
  };
}
