import type { Database } from './database';

export interface PackRepository {}

export function createPackRepository(database: Database, createUuid: () => string): PackRepository {
  return {};
}
