import { getPixelAlpha, getPixelColor } from '../skin/pixels';
import type { Color } from '../skin/types';

/** Returns the distinct painted colors at `pixelIndices`, the most common first. */
export function listColorsByFrequency(
  pixels: Uint8Array,
  pixelIndices: readonly number[],
): Color[] {
  const pixelCounts = new Map<Color, number>();
  for (const pixelIndex of pixelIndices) {
    if (getPixelAlpha(pixels, pixelIndex) === 0) continue;
    const color = getPixelColor(pixels, pixelIndex);
    pixelCounts.set(color, (pixelCounts.get(color) ?? 0) + 1);
  }
  return [...pixelCounts].sort(([, left], [, right]) => right - left).map(([color]) => color);
}
