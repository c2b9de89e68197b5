export const LIBRARY_CACHE_TABLES: string[] = [];
