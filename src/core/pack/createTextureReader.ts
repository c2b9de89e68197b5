import type { PackArchive } from './openPackArchive';
import { hasErrorCode } from '../CodedError';
import { assertWithinLimit } from '../limits';
import { InvalidPngError } from '../png/pngChunks';
import { type DecodedSkin, decodeSkinPng, InvalidDimensionsError } from '../skin/skinPng';

export type TextureFailure =
  | { reason: 'missingTexture' | 'invalidTexture' }
  | { reason: 'unsupportedSize'; width: number; height: number };

type TextureResult = DecodedSkin | TextureFailure;

/** Returns a function that decodes each path once. It rejects with `LIMIT_EXCEEDED`. */
export function createTextureReader(
  archive: PackArchive,
): (path: string) => Promise<TextureResult> {
  const resultsByPath = new Map<string, TextureResult>();
  let discardedByteLength = 0;

  async function decodeTexture(path: string): Promise<TextureResult> {
    try {
      const bytes = await archive.readFile(path);
      return bytes ? decodeSkinPng(bytes) : { reason: 'missingTexture' };
    } catch (error) {
      if (error instanceof InvalidDimensionsError) {
        return { reason: 'unsupportedSize', width: error.width, height: error.height };
      }
      if (error instanceof InvalidPngError) {
        // A PNG is a second level of compression, which the archive's limits do not measure.
        discardedByteLength += error.maxInflatedByteLength;
        assertWithinLimit('inflatedTotalBytes', discardedByteLength);
      } else if (!hasErrorCode(error, 'INVALID_ZIP')) {
        throw error;
      }
      return { reason: 'invalidTexture' };
    }
  }

  return async (path) => {
    const result = resultsByPath.get(path) ?? (await decodeTexture(path));
    resultsByPath.set(path, result);
    return result;
  };
}
