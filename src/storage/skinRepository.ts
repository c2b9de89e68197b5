import type { Database } from './database';
import { type ParsedRows, parseRows } from './rowFields';
import { insertSkin, parseSkinSummary, selectSkin, SKIN_SUMMARY_COLUMNS } from './skinRows';
import type { ProgressListener } from '../core/progress';
import { createSkinName, type LocalSkin, type SkinSummary } from '../core/skin/localSkin';
import { computeTextureChecksum } from '../core/skin/pixels';
import { normalizeSearchText } from '../core/text/normalization';

export type NewSkin = Pick<LocalSkin, 'name' | 'model' | 'pixels' | 'source' | 'sourceRef'>;

const ORDER_CLAUSES = {
  modified: 'updated_at DESC, rowid DESC',
  created: 'created_at DESC, rowid DESC',
  name: 'search_name, rowid',
} as const;

export type SkinSortOrder = keyof typeof ORDER_CLAUSES;

export interface SkinQuery {
  searchText?: string;
  sortOrder?: SkinSortOrder;
  /** Maximum number of rows to read. The default is no limit. */
  limit?: number;
}

export interface SkinRepository {
  listSkins(query?: SkinQuery): Promise<ParsedRows<SkinSummary>>;
  /** Rejects with `RECORD_NOT_FOUND` or `DAMAGED_RECORD`. */
  getSkin(skinId: string): Promise<LocalSkin>;
  /** Stores all of the skins or none. Names are normalized with `createSkinName`. */
  createSkins(newSkins: NewSkin[], onProgress?: ProgressListener): Promise<LocalSkin[]>;
  renameSkin(skinId: string, name: string): Promise<void>;
  deleteSkins(skinIds: string[]): Promise<void>;
}

export function createSkinRepository(database: Database, createUuid: () => string): SkinRepository {
  return {
    async listSkins({ searchText = '', sortOrder = 'modified', limit = -1 } = {}) {
      const rows = await database.execute(
        `SELECT ${SKIN_SUMMARY_COLUMNS} FROM skins WHERE instr(search_name, ?) > 0
        ORDER BY ${ORDER_CLAUSES[sortOrder]} LIMIT ?`,
        [normalizeSearchText(searchText), limit],
      );
      return parseRows(rows, parseSkinSummary);
    },

    getSkin: (skinId) => selectSkin(database, skinId),

    createSkins: (newSkins, onProgress) =>
      database.runTransaction(['skins'], async (transaction) => {
        const timestamp = new Date().toISOString();
        const skins: LocalSkin[] = [];
        for (const { name, model, pixels, source, sourceRef } of newSkins) {
          const skin: LocalSkin = {
            id: createUuid(),
            name: createSkinName(name),
            model,
            pixels,
            checksum: computeTextureChecksum({ pixels, model }),
            source,
            sourceRef,
            createdAt: timestamp,
            updatedAt: timestamp,
          };
          await insertSkin(transaction, skin);
          skins.push(skin);
          await onProgress?.({ completedCount: skins.length, totalCount: newSkins.length });
        }
        return skins;
      }),

    renameSkin: (skinId, text) =>
      database.runTransaction(['skins'], async (transaction) => {
        const name = createSkinName(text);
        await transaction.execute(
          'UPDATE skins SET name = ?, search_name = ?, updated_at = ? WHERE id = ?',
          [name, normalizeSearchText(name), new Date().toISOString(), skinId],
        );
      }),

    deleteSkins: (skinIds) =>
      database.runTransaction(['skins'], async (transaction) => {
        await transaction.execute(
          'DELETE FROM skins WHERE id IN (SELECT value FROM json_each(?))',
          [JSON.stringify(skinIds)],
        );
      }),
  };
}
