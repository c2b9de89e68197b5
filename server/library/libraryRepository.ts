import type { SkinModel } from '../../src/core/skin/types';
import type { Database } from '../database/openDatabase';

export interface SkinRecord {
  id: string;
  title: string;
  tags: string[];
  model: SkinModel;
  /** An ISO 8601 time, or null while the skin is pending. */
  approvedAt: string | null;
}

/** The served files, which depend on the model. */
export interface SkinImages {
  skinPng: Uint8Array;
  thumbnailPng: Uint8Array;
}

export interface NewSkinRecord extends SkinRecord, SkinImages {
  contentHash: string;
  sourcePng: Uint8Array;
}

type SkinChanges = Partial<Pick<SkinRecord, 'title' | 'tags' | 'model'>>;

export interface LibraryRepository {
  /** Returns a value that changes with every write to the library. */
  getRevision(): Promise<string>;
  /** Returns pending skins first, then the most recently approved. */
  listSkins(filter?: { isApproved?: boolean; maxCount?: number }): Promise<SkinRecord[]>;
  countApprovedSkins(): Promise<number>;
  findSkinsById(ids: string[]): Promise<SkinRecord[]>;
  findSkinsByContentHash(contentHashes: string[]): Promise<Map<string, SkinRecord>>;
  getApprovedImage(id: string, imageName: keyof SkinImages): Promise<Buffer | undefined>;
  getSourcePng(id: string): Promise<Buffer | undefined>;
  /** Returns the inserted ids. A skin whose id or content hash is already stored is skipped. */
  insertSkins(skins: NewSkinRecord[]): Promise<Set<string>>;
  updateSkin(id: string, changes: SkinChanges & Partial<SkinImages>): Promise<void>;
  approveSkins(ids: string[]): Promise<void>;
  deleteSkins(ids: string[]): Promise<void>;
}

const RECORD_COLUMNS = `id, title, tags, model,
  to_char(approved_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "approvedAt"`;

const COLUMN_NAMES: Record<keyof NewSkinRecord, string> = {
  id: 'id',
  title: 'title',
  tags: 'tags',
  model: 'model',
  approvedAt: 'approved_at',
  contentHash: 'content_hash',
  sourcePng: 'source_png',
  skinPng: 'skin_png',
  thumbnailPng: 'thumbnail_png',
};
const FIELD_NAMES = Object.keys(COLUMN_NAMES) as (keyof NewSkinRecord)[];

function formatRowPlaceholders(rowIndex: number): string {
  const offset = rowIndex * FIELD_NAMES.length + 1;
  return `(${FIELD_NAMES.map((_, fieldIndex) => `$${offset + fieldIndex}`).join()})`;
}

export function createLibraryRepository({ query }: Database): LibraryRepository {
  return {
    async getRevision() {
      const [row] = await query<{ revision: string }>('SELECT revision FROM library_revision');
      return row.revision;
    },

    listSkins: ({ isApproved, maxCount } = {}) =>
      query<SkinRecord>(
        `SELECT ${RECORD_COLUMNS} FROM library_skins
         WHERE $1::boolean IS NULL OR $1 = (approved_at IS NOT NULL)
         ORDER BY approved_at DESC, insertion_order LIMIT $2`,
        [isApproved, maxCount],
      ),

    async countApprovedSkins() {
      const [row] = await query<{ count: number }>(
        'SELECT count(approved_at)::integer FROM library_skins',
      );
      return row.count;
    },

    findSkinsById: (ids) =>
      query<SkinRecord>(`SELECT ${RECORD_COLUMNS} FROM library_skins WHERE id = ANY($1)`, [ids]),

    async findSkinsByContentHash(contentHashes) {
      const rows = await query<SkinRecord & { contentHash: string }>(
        `SELECT ${RECORD_COLUMNS}, content_hash AS "contentHash" FROM library_skins
         WHERE content_hash = ANY($1)`,
        [contentHashes],
      );
      return new Map(rows.map(({ contentHash, ...skin }) => [contentHash, skin]));
    },

    async getApprovedImage(id, imageName) {
      const rows = await query<{ png: Buffer }>(
        `SELECT ${COLUMN_NAMES[imageName]} AS png FROM library_skins
         WHERE id = $1 AND approved_at IS NOT NULL`,
        [id],
      );
      return rows.at(0)?.png;
    },

    async getSourcePng(id) {
      const rows = await query<{ png: Buffer }>(
        'SELECT source_png AS png FROM library_skins WHERE id = $1',
        [id],
      );
      return rows.at(0)?.png;
    },

    async insertSkins(skins) {
      if (skins.length === 0) return new Set();
      const rows = await query<{ id: string }>(
        `INSERT INTO library_skins (${Object.values(COLUMN_NAMES).join()})
         VALUES ${skins.map((_, rowIndex) => formatRowPlaceholders(rowIndex)).join()}
         ON CONFLICT DO NOTHING RETURNING id`,
        skins.flatMap((skin) => FIELD_NAMES.map((fieldName) => skin[fieldName])),
      );
      return new Set(rows.map(({ id }) => id));
    },

    async updateSkin(id, { title, tags, model, skinPng, thumbnailPng }) {
      await query(
        `UPDATE library_skins
         SET title = coalesce($2, title), tags = coalesce($3, tags), model = coalesce($4, model),
           skin_png = coalesce($5, skin_png), thumbnail_png = coalesce($6, thumbnail_png)
         WHERE id = $1`,
        [id, title, tags, model, skinPng, thumbnailPng],
      );
    },

    async approveSkins(ids) {
      await query(
        'UPDATE library_skins SET approved_at = now() WHERE id = ANY($1) AND approved_at IS NULL',
        [ids],
      );
    },

    async deleteSkins(ids) {
      await query('DELETE FROM library_skins WHERE id = ANY($1)', [ids]);
    },
  };
}
