import type { RgbaImage } from '../png/pngCodec';
import { getPixelAlpha, getPixelColor } from '../skin/pixels';
import type { Color } from '../skin/types';

/**
 * Returns the opaque color at `(u, v)`, both from 0 to 1, or null outside the image and on a fully
 * transparent pixel.
 */
export function sampleImageColor(
  { width, height, pixels }: RgbaImage,
  u: number,
  v: number,
): Color | null {
  if (u < 0 || u >= 1 || v < 0 || v >= 1) return null;
  const pixelIndex = Math.floor(v * height) * width + Math.floor(u * width);
  return getPixelAlpha(pixels, pixelIndex) === 0
    ? null
    : (getPixelColor(pixels, pixelIndex) | 0xff) >>> 0;
}
