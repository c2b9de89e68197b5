export const SKIN_TABLES = [
  // `pixels` is the last column, so listing skins reads none of its overflow pages.
  `CREATE TABLE skins (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    search_name TEXT NOT NULL,
    sort_name TEXT NOT NULL,
    model TEXT NOT NULL,
    checksum INTEGER NOT NULL,
    source TEXT NOT NULL,
    source_ref TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    pixels BLOB NOT NULL
  )`,
  // One index per sort order. Each includes `search_name`, so a search reads only matching rows.
  'CREATE INDEX skins_by_updated_at ON skins (updated_at DESC, sort_name, search_name)',
  'CREATE INDEX skins_by_created_at ON skins (created_at DESC, sort_name, search_name)',
  'CREATE INDEX skins_by_name ON skins (sort_name, search_name)',
];
