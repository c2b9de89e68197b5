/** The tables whose records have thumbnails. A foreign key could reference only one of them. */
const RECORD_TABLES = ['skins', 'pack_entries'];

export const THUMBNAIL_TABLES = [
  `CREATE TABLE thumbnails (
    record_id TEXT PRIMARY KEY NOT NULL,
    checksum INTEGER NOT NULL,
    png BLOB NOT NULL
  )`,
  ...RECORD_TABLES.map(
    (table) => `CREATE TRIGGER ${table}_delete_thumbnail AFTER DELETE ON ${table} BEGIN
      DELETE FROM thumbnails WHERE record_id = OLD.id;
    END`,
  ),
];
