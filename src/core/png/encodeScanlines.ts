import { buf as computeCrc32 } from 'crc-32';

import { compressScanlines } from './compressScanlines';
import { type ImageSize, PNG_SIGNATURE } from './pngChunks';
import { concatenateBytes } from '../concatenateBytes';

const BIT_DEPTH = 8;
/** Default compression and filtering, and no interlacing. */
const HEADER_METHOD_FIELDS = [0, 0, 0];
const PIXEL_FORMATS = {
  indexed: { colorType: 3, bytesPerPixel: 1 },
  rgba: { colorType: 6, bytesPerPixel: 4 },
};

export interface ScanlineImage extends ImageSize {
  /** In PNG layout: each row is a filter type of 0, then `width` pixels. */
  scanlines: Uint8Array;
}

function encodeUint32(value: number): number[] {
  return [value >>> 24, (value >>> 16) & 0xff, (value >>> 8) & 0xff, value & 0xff];
}

function encodeChunk(type: string, data: ArrayLike<number>): Uint8Array {
  const body = concatenateBytes([Array.from(type, (letter) => letter.charCodeAt(0)), data]);
  return concatenateBytes([encodeUint32(data.length), body, encodeUint32(computeCrc32(body))]);
}

/**
 * Returns a PNG file. Pixels are 8-bit RGBA, or indices into the `0xRRGGBBAA` colors of `palette`,
 * whose first entry is encoded as transparent and whose others as opaque.
 */
export function encodeScanlines(
  { width, height, scanlines }: ScanlineImage,
  palette?: readonly number[],
): Uint8Array {
  const { colorType, bytesPerPixel } = PIXEL_FORMATS[palette ? 'indexed' : 'rgba'];
  const dimensions = [width, height].flatMap(encodeUint32);
  const paletteBytes = palette?.flatMap((color) => encodeUint32(color).slice(0, 3));
  return concatenateBytes([
    PNG_SIGNATURE,
    encodeChunk('IHDR', [...dimensions, BIT_DEPTH, colorType, ...HEADER_METHOD_FIELDS]),
    ...(paletteBytes ? [encodeChunk('PLTE', paletteBytes), encodeChunk('tRNS', [0])] : []),
    encodeChunk('IDAT', compressScanlines(scanlines, width * bytesPerPixel + 1, bytesPerPixel)),
    encodeChunk('IEND', []),
  ]);
}
