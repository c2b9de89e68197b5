export const SKIN_TABLES = [
  // `pixels` is the last column, so listing skins reads none of its overflow pages.
  `CREATE TABLE skins (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    search_name TEXT NOT NULL,
    model TEXT NOT NULL,
    checksum INTEGER NOT NULL,
    source TEXT NOT NULL,
    source_ref TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    pixels BLOB NOT NULL
  )`,
  'CREATE INDEX skins_by_updated_at ON skins (updated_at)',
];
