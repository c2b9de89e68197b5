import { buf as computeCrc32 } from 'crc-32';

import { compressScanlines } from './compressScanlines';
import type { ImageSize } from '../png/pngChunks';
import type { Color } from '../skin/types';

const PNG_SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];
/** Bit depth 8, color type 3 (indexed), default compression and filtering, no interlacing. */
const HEADER_FORMAT_FIELDS = [8, 3, 0, 0, 0];

export const TRANSPARENT_PALETTE_INDEX = 0;

export interface IndexedImage extends ImageSize {
  /** In PNG layout: each row is a filter type of 0, then `width` palette indices. */
  scanlines: Uint8Array;
}

export function createIndexedImage({ width, height }: ImageSize): IndexedImage {
  return { width, height, scanlines: new Uint8Array((width + 1) * height) };
}

/** Returns the offset in `scanlines` of the first pixel of row `y`. */
export function getRowOffset({ width }: IndexedImage, y: number): number {
  return y * (width + 1) + 1;
}

function encodeUint32(value: number): number[] {
  return [value >>> 24, (value >>> 16) & 0xff, (value >>> 8) & 0xff, value & 0xff];
}

function concatenateBytes(parts: ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteLength, part) => byteLength + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function encodeChunk(type: string, data: ArrayLike<number>): Uint8Array {
  const body = concatenateBytes([Array.from(type, (letter) => letter.charCodeAt(0)), data]);
  return concatenateBytes([encodeUint32(data.length), body, encodeUint32(computeCrc32(body))]);
}

/** Every entry of `palette` is encoded as opaque, except `TRANSPARENT_PALETTE_INDEX`. */
export function encodeIndexedPng(
  { width, height, scanlines }: IndexedImage,
  palette: readonly Color[],
): Uint8Array {
  const paletteBytes = palette.flatMap((color) => encodeUint32(color).slice(0, 3));
  return concatenateBytes([
    PNG_SIGNATURE,
    encodeChunk('IHDR', [...encodeUint32(width), ...encodeUint32(height), ...HEADER_FORMAT_FIELDS]),
    encodeChunk('PLTE', paletteBytes),
    encodeChunk('tRNS', [0]),
    encodeChunk('IDAT', compressScanlines(scanlines, width + 1)),
    encodeChunk('IEND', []),
  ]);
}
