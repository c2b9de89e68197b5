export const HISTORY_TABLES = [
  // `patch_ids` is JSON: [undo stack ids, redo stack ids]. `save_order` increases with each save.
  `CREATE TABLE edit_histories (
    skin_id TEXT PRIMARY KEY NOT NULL REFERENCES skins (id) ON DELETE CASCADE,
    save_order INTEGER NOT NULL,
    byte_length INTEGER NOT NULL,
    checksum INTEGER NOT NULL,
    patch_ids TEXT NOT NULL
  )`,
  'CREATE INDEX edit_histories_by_save_order ON edit_histories (save_order, byte_length)',
  `CREATE TABLE edit_patches (
    skin_id TEXT NOT NULL REFERENCES edit_histories (skin_id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    checksum INTEGER NOT NULL,
    data BLOB NOT NULL,
    PRIMARY KEY (skin_id, id)
  )`,
];
