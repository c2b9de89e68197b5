import type { SqlRow } from './database';
import { StorageError } from './StorageError';
import { hasErrorCode } from '../core/CodedError';
import { TEXTURE_BYTE_LENGTH } from '../core/skin/pixels';

export function createDamagedRecordError(column: string, expected: string): StorageError {
  return new StorageError('DAMAGED_RECORD', `column ${column} must be ${expected}`);
}

export function readText(row: SqlRow, column: string): string {
  const value = row[column];
  if (typeof value !== 'string') throw createDamagedRecordError(column, 'text');
  return value;
}

export function readNullableText(row: SqlRow, column: string): string | null {
  return row[column] === null ? null : readText(row, column);
}

export function readNumber(row: SqlRow, column: string): number {
  const value = row[column];
  if (typeof value !== 'number') throw createDamagedRecordError(column, 'a number');
  return value;
}

export function readTimestamp(row: SqlRow, column: string): string {
  const value = readText(row, column);
  if (Number.isNaN(Date.parse(value))) throw createDamagedRecordError(column, 'an ISO timestamp');
  return value;
}

export function readEnum<Value extends string>(
  row: SqlRow,
  column: string,
  values: readonly Value[],
): Value {
  const value = values.find((candidate) => candidate === row[column]);
  if (value === undefined) throw createDamagedRecordError(column, `one of ${values.join(', ')}`);
  return value;
}

export function readPixels(row: SqlRow, column: string): Uint8Array {
  const value = row[column];
  if (!ArrayBuffer.isView(value) || value.length !== TEXTURE_BYTE_LENGTH) {
    throw createDamagedRecordError(column, `a BLOB of ${TEXTURE_BYTE_LENGTH} bytes`);
  }
  return value;
}

export interface ParsedRows<Item> {
  items: Item[];
  damagedCount: number;
}

/** Parses rows one by one, so that a damaged row does not hide the others. */
export function parseRows<Item>(rows: SqlRow[], parseRow: (row: SqlRow) => Item): ParsedRows<Item> {
  const items: Item[] = [];
  for (const row of rows) {
    try {
      items.push(parseRow(row));
    } catch (error) {
      if (!hasErrorCode(error, 'DAMAGED_RECORD')) throw error;
    }
  }
  return { items, damagedCount: rows.length - items.length };
}
