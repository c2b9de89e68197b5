import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { BYTES_PER_MEGABYTE } from '../../core/limits';
import { createSafeFileName } from '../createSafeFileName';
import { PlatformError } from '../PlatformError';
import type { OutputFile } from '../types';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The receiving app may read an export long after the share sheet has closed. */
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;
/** Generous, because Android counts reserved blocks as available. */
const LOW_DISK_SPACE_BYTES = 200 * BYTES_PER_MEGABYTE;

/** A full disk has no error code, and iOS localizes the message, so free space also decides. */
export function translateWriteError(cause: unknown, byteLength: number): unknown {
  const isDiskFull =
    /ENOSPC|No space left/i.test(String(cause)) ||
    Paths.availableDiskSpace < byteLength + LOW_DISK_SPACE_BYTES;
  return isDiskFull
    ? new PlatformError('STORAGE_FULL', `no space for ${byteLength} bytes`, { cause })
    : cause;
}

/** Never throws: a leftover temporary file must not fail the operation that used it. */
export function discardPath(path: File | Directory): void {
  try {
    path.delete();
  } catch {
    // The path is missing or read-only.
  }
}

/** Writes all of `bytes` to a new file, or deletes it and rejects. */
export async function writeNewFile(createFile: () => File, bytes: Uint8Array): Promise<File> {
  let file: File | undefined;
  try {
    file = createFile();
    await file.write(bytes);
  } catch (cause) {
    const error = translateWriteError(cause, bytes.length);
    if (file) discardPath(file);
    throw error;
  }
  // Android ignores a short write to a local file. A content provider's stream throws instead,
  // and the size that it reports can lag.
  const { size, uri } = file;
  if (uri.startsWith('file:') && size !== bytes.length) {
    discardPath(file);
    throw new PlatformError('STORAGE_FULL', `wrote ${size} of ${bytes.length} bytes`);
  }
  return file;
}

/**
 * expo-file-system leaves some punctuation unescaped. Android then rejects a URI with a bracket,
 * and Photos finds no MIME type for one with an apostrophe, `!`, `&` or a comma.
 */
function encodePathSegment(segment: string): string {
  return encodeURIComponent(segment).replace(
    /[!'~]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
}

/** Each export has its own directory, so that it never replaces one that is still being read. */
export function writeTemporaryExport({ name, bytes }: OutputFile): Promise<File> {
  return writeNewFile(() => {
    const directoryName = `${Date.now()}_${randomUUID()}`;
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, directoryName);
    directory.create({ intermediates: true });
    return new File(`${directory.uri}/${encodePathSegment(createSafeFileName(name))}`);
  }, bytes);
}

export function deleteExpiredExports(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (!directory.exists) return;
  directory
    .list()
    .filter(({ name }) => Date.now() - parseInt(name, 10) > EXPORT_RETENTION_MS)
    .forEach(discardPath);
}
