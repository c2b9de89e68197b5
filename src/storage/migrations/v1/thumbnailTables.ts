export const THUMBNAIL_TABLES: string[] = [];
