export const LIBRARY_CACHE_TABLES: string[] = [
  `CREATE TABLE library_index (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    json TEXT NOT NULL
  )`,
  `CREATE TABLE library_images (
    cache_key TEXT PRIMARY KEY NOT NULL,
    fetched_at_ms INTEGER NOT NULL,
    byte_length INTEGER NOT NULL,
    png BLOB NOT NULL
  )`,
  // Eviction reads only this index.
  'CREATE INDEX library_images_by_age ON library_images (fetched_at_ms, byte_length)',
];
