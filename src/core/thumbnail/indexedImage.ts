import type { ScanlineImage } from '../png/encodeScanlines';
import type { ImageSize } from '../png/pngChunks';

export const TRANSPARENT_PALETTE_INDEX = 0;

/** Each pixel is a palette index. */
export type IndexedImage = ScanlineImage;

export function createIndexedImage({ width, height }: ImageSize): IndexedImage {
  return { width, height, scanlines: new Uint8Array((width + 1) * height) };
}

/** Returns the offset in `scanlines` of the first pixel of row `y`. */
export function getRowOffset({ width }: IndexedImage, y: number): number {
  return y * (width + 1) + 1;
}
