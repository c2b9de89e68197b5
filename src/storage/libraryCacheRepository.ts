import type { Database } from './database';

export interface LibraryCacheRepository {}

export function createLibraryCacheRepository(database: Database): LibraryCacheRepository {
  return {};
}
