import type { Database } from './database';
import { selectSkin } from './skinRows';

export interface StoredThumbnail {
  /** The id of a local skin or of a pack entry. */
  recordId: string;
  /** The record's checksum when the image was made. */
  checksum: number;
  /** True for a picture from Skin Preview, false for a rendered figure. */
  isPicture: boolean;
  png: Uint8Array;
}

/** Stores at most one image per record, and deletes it with the record. */
export interface ThumbnailRepository {
  /** Returns null unless the stored image was made at `checksum`. */
  getThumbnail(recordId: string, checksum: number): Promise<StoredThumbnail | null>;
  /** Does nothing if the record was changed or deleted, or has a current picture. */
  saveRendering(recordId: string, checksum: number, png: Uint8Array): Promise<void>;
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
        'SELECT is_picture, png FROM thumbnails WHERE record_id = ? AND checksum = ?',
        [recordId, checksum],
      );
      if (!row || !ArrayBuffer.isView(row.png)) return null;
      return { recordId, checksum, isPicture: row.is_picture === 1, png: row.png };
    },

    async saveRendering(recordId, checksum, png) {
      await database.execute(
        `INSERT INTO thumbnails (record_id, checksum, is_picture, png)
        SELECT ?1, ?2, 0, ?3
        WHERE EXISTS (SELECT 1 FROM skins WHERE id = ?1 AND checksum = ?2)
          OR EXISTS (SELECT 1 FROM pack_entries WHERE id = ?1 AND checksum = ?2)
        ON CONFLICT (record_id) DO UPDATE SET checksum = ?2, is_picture = 0, png = ?3
        WHERE checksum <> ?2 OR NOT is_picture`,
        [recordId, checksum, png],
      );
    },

    async savePicture(skinId, checksum, png) {
      await database.runTransaction([], async (transaction) => {
        await selectSkin(transaction, skinId);
        await transaction.execute(
          'INSERT OR REPLACE INTO thumbnails (record_id, checksum, is_picture, png) VALUES (?, ?, 1, ?)',
          [skinId, checksum, png],
        );
      });
      const picture = { recordId: skinId, checksum, isPicture: true, png };
      pictureListeners.forEach((listener) => listener(picture));
    },

    subscribeToPictures(listener) {
      pictureListeners.add(listener);
      return () => void pictureListeners.delete(listener);
    },
  };
}
