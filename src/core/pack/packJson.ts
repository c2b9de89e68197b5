// Metro resolves the package root to a UMD build and does not bundle the files which that build
// requires, so importing the root throws on a phone.
import { parse, visit } from 'jsonc-parser/lib/esm/main.js';

import { InvalidPackError } from './InvalidPackError';

export type JsonObject = Partial<Record<string, unknown>>;

const PARSE_OPTIONS = { allowTrailingComma: true };
/** The parser is recursive, so nesting must be bounded. */
const MAX_NESTING_DEPTH = 64;

/** Returns an empty object for any other type of value. */
export function coerceObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? value : {};
}

export function coerceArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function coerceText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

/** Parses JSON with comments and trailing commas. Throws `INVALID_PACK` at the first error. */
export function parsePackJson(text: string, fileName: string): JsonObject {
  const throwSyntaxError = (lineIndex: number): never => {
    throw new InvalidPackError({ kind: 'invalidJson', fileName, lineNumber: lineIndex + 1 });
  };
  let depth = 0;
  const enterContainer = (_offset: number, _length: number, lineIndex: number): void => {
    if (++depth > MAX_NESTING_DEPTH) throwSyntaxError(lineIndex);
  };
  const exitContainer = (): void => void depth--;
  // `parse` recovers from errors, and would collect millions of them from a binary file.
  visit(
    text,
    {
      onObjectBegin: enterContainer,
      onArrayBegin: enterContainer,
      onObjectEnd: exitContainer,
      onArrayEnd: exitContainer,
      onError: (_code, _offset, _length, lineIndex) => throwSyntaxError(lineIndex),
    },
    PARSE_OPTIONS,
  );
  return coerceObject(parse(text, [], PARSE_OPTIONS));
}
