import JSZip from 'jszip';

import { assertBoundedDirectory } from './assertBoundedDirectory';
import { InvalidZipError } from './InvalidZipError';
import { concatenateBytes } from '../concatenateBytes';
import { assertWithinLimit, type LimitName } from '../limits';

declare module 'jszip' {
  /** JSZip documents this method but omits it from its type definitions. */
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

export interface ZipLimits {
  /** The limit on one inflated file. */
  fileLimitName: LimitName;
  /** The limit on the sum of all `readFile` results. */
  totalLimitName: LimitName;
  maxFileCount: number;
}

export interface ZipReader {
  /** The paths of the files, as the archive spells them. Directories are not listed. */
  paths: string[];
  /** Inflates one file. Rejects with `LIMIT_EXCEEDED`, or `INVALID_ZIP` if it is missing or damaged. */
  readFile(path: string): Promise<Uint8Array>;
}

/**
 * Reads the directory of an archive without inflating anything. The limits apply to the bytes that
 * inflation produces, not to the declared sizes. Rejects with `INVALID_ZIP`.
 */
export async function openZip(bytes: Uint8Array, limits: ZipLimits): Promise<ZipReader> {
  assertBoundedDirectory(bytes, limits.maxFileCount);
  // The `checkCRC32` option would inflate every file without a limit.
  const archive = await JSZip.loadAsync(bytes).catch((cause: unknown) => {
    throw new InvalidZipError(`zip loading failed: ${String(cause)}`, { cause });
  });
  let totalByteLength = 0;

  return {
    paths: Object.values(archive.files).flatMap((file) => (file.dir ? [] : [file.name])),

    readFile: (path) =>
      new Promise((resolve, reject) => {
        const stream = archive.file(path)?.internalStream('uint8array');
        if (!stream) throw new InvalidZipError(`the archive has no file at path ${path}`);
        const chunks: Uint8Array[] = [];
        let byteLength = 0;
        stream
          .on('data', (chunk) => {
            byteLength += chunk.length;
            totalByteLength += chunk.length;
            try {
              assertWithinLimit(limits.fileLimitName, byteLength);
              assertWithinLimit(limits.totalLimitName, totalByteLength);
              chunks.push(chunk);
            } catch (error) {
              stream.pause();
              reject(error);
            }
          })
          .on('error', (cause) =>
            reject(new InvalidZipError(`inflating ${path} failed: ${String(cause)}`, { cause })),
          )
          .on('end', () => resolve(concatenateBytes(chunks)))
          .resume();
      }),
  };
}
