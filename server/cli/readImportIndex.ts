import { readFile } from 'node:fs/promises';

import { parse, type ParseError, printParseErrorCode } from 'jsonc-parser';

import { CurationError } from './CurationError';

type ImportIndexItem = Record<string, unknown>;

/** Removes a BOM. Another encoding is refused, because it would corrupt titles. */
function decodeText(bytes: Buffer, filePath: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new CurationError(`${filePath} must be saved as UTF-8`, { cause });
  }
}

/** Reads an index as an editor may have saved it, with comments and trailing commas. */
export async function readImportIndex(filePath: string): Promise<ImportIndexItem[]> {
  const text = decodeText(await readFile(filePath), filePath);
  const errors: ParseError[] = [];
  const items: unknown = parse(text, errors, { allowTrailingComma: true });
  if (errors.length > 0) {
    const lineNumber = text.slice(0, errors[0].offset).split('\n').length;
    const reason = printParseErrorCode(errors[0].error);
    throw new CurationError(`${filePath}, line ${lineNumber}: invalid JSON (${reason})`);
  }
  if (!Array.isArray(items) || items.some((item) => typeof item !== 'object' || item === null)) {
    throw new CurationError(`${filePath} must contain an array of objects`);
  }
  return items;
}
