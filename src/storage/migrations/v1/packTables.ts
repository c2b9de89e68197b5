export const PACK_TABLES: string[] = [];
