export const HISTORY_TABLES: string[] = [];
