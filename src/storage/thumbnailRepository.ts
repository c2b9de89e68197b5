import type { Database } from './database';

export interface ThumbnailRepository {}

export function createThumbnailRepository(database: Database): ThumbnailRepository {
  return {};
}
