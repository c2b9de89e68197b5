import { Buffer } from 'buffer';

// The browser entry also runs on Hermes. The Node entry sometimes accepts missing rows.
import { PNG } from 'pngjs/browser';

import { encodeScanlines } from './encodeScanlines';
import { type ImageSize, InvalidPngError, readPngDimensions, scanPngChunks } from './pngChunks';

const MAX_PIXEL_COUNT = 2048 * 2048;
/** Twice the size of 16-bit RGBA. The decoder inflates all of the data, so this bounds memory. */
const MAX_COMPRESSED_BYTES_PER_PIXEL = 16;
const MIN_COMPRESSED_LIMIT_BYTES = 64 * 1024;
const MAX_DEFLATE_RATIO = 1032;

/** An image with 8-bit RGBA `pixels` in row-major order. */
export interface RgbaImage extends ImageSize {
  pixels: Uint8Array;
}

function wrapInBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/**
 * Decodes any color type, bit depth and interlace mode. Gamma, color profiles and bytes after IEND
 * are ignored. Throws `INVALID_PNG`.
 */
export function decodePng(bytes: Uint8Array): RgbaImage {
  const { width, height } = readPngDimensions(bytes);
  const pixelCount = width * height;
  if (pixelCount > MAX_PIXEL_COUNT) {
    throw new InvalidPngError(
      `pixelCount must be at most ${MAX_PIXEL_COUNT}, received ${pixelCount}`,
    );
  }
  const { compressedByteLength, endOffset } = scanPngChunks(bytes);
  const maxByteLength = Math.max(
    MIN_COMPRESSED_LIMIT_BYTES,
    pixelCount * MAX_COMPRESSED_BYTES_PER_PIXEL,
  );
  if (compressedByteLength > maxByteLength) {
    throw new InvalidPngError(
      `IDAT length must be at most ${maxByteLength}, received ${compressedByteLength}`,
    );
  }
  try {
    const { data } = PNG.sync.read(wrapInBuffer(bytes.subarray(0, endOffset)));
    return { width, height, pixels: new Uint8Array(data) };
  } catch (cause) {
    throw new InvalidPngError(`PNG decoding failed: ${String(cause)}`, {
      cause,
      maxInflatedByteLength: compressedByteLength * MAX_DEFLATE_RATIO,
    });
  }
}

/** Encodes 8-bit RGBA. Row filters are off: they are slow and do not shrink pixel art. */
export function encodePng({ width, height, pixels }: RgbaImage): Uint8Array {
  const rowByteLength = width * 4;
  const scanlines = new Uint8Array((rowByteLength + 1) * height);
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * rowByteLength, (y + 1) * rowByteLength);
    scanlines.set(row, y * (rowByteLength + 1) + 1);
  }
  return encodeScanlines({ width, height, scanlines });
}
