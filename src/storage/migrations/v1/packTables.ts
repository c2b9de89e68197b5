export const PACK_TABLES = [
  // `revision` counts changes to the content. It is 0 for a draft that was never edited.
  `CREATE TABLE packs (
    id TEXT PRIMARY KEY NOT NULL,
    pack_uuid TEXT NOT NULL UNIQUE,
    skins_uuid TEXT NOT NULL,
    last_exported_version TEXT,
    name TEXT NOT NULL,
    creator TEXT NOT NULL,
    description TEXT NOT NULL,
    revision INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  )`,
  // The game still has a deleted pack, so its version must survive for a later import or restore.
  `CREATE TABLE deleted_pack_versions (
    pack_uuid TEXT PRIMARY KEY NOT NULL,
    version TEXT NOT NULL
  )`,
  // `source_skin_id` is not a foreign key: restoring a deleted skin makes it the source again.
  `CREATE TABLE pack_entries (
    id TEXT PRIMARY KEY NOT NULL,
    pack_id TEXT NOT NULL REFERENCES packs (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    local_name TEXT NOT NULL,
    model TEXT NOT NULL,
    checksum INTEGER NOT NULL,
    unpainted_count INTEGER NOT NULL,
    source_skin_id TEXT,
    source_checksum INTEGER
  )`,
  'CREATE INDEX pack_entries_by_position ON pack_entries (pack_id, position)',
  // A table of its own, so that renaming and reordering entries rewrite no BLOB.
  `CREATE TABLE pack_entry_pixels (
    entry_id TEXT PRIMARY KEY NOT NULL REFERENCES pack_entries (id) ON DELETE CASCADE,
    pixels BLOB NOT NULL,
    original_pixels BLOB
  )`,
];
