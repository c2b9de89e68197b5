import type { Database } from './database';

export interface EditHistoryRepository {}

export function createEditHistoryRepository(database: Database): EditHistoryRepository {
  return {};
}
