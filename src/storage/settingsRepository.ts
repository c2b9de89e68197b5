import type { Database } from './database';

/** Stores preferences as JSON values. */
export interface SettingsRepository {
  /** Returns undefined for a missing or malformed value. The caller validates the shape. */
  getSetting(key: string): Promise<unknown>;
  saveSetting(key: string, value: unknown): Promise<void>;
}

export function createSettingsRepository(database: Database): SettingsRepository {
  return {
    async getSetting(key) {
      const rows = await database.execute(
        'SELECT json(value) AS value FROM settings WHERE key = ? AND json_valid(value)',
        [key],
      );
      return rows.length > 0 ? JSON.parse(String(rows[0].value)) : undefined;
    },

    async saveSetting(key, value) {
      await database.execute('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    },
  };
}
