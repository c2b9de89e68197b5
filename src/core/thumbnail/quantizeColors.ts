import { TRANSPARENT } from '../skin/pixels';
import type { Color } from '../skin/types';

const MAX_PALETTE_LENGTH = 256;

interface QuantizedColors {
  /** Starts with `TRANSPARENT`. */
  palette: Color[];
  /** One per input color. */
  paletteIndices: Uint8Array;
}

/** Returns null if the palette overflows. The first color in each bucket represents it. */
function groupColors(colors: readonly Color[], bucketSize: number): QuantizedColors | null {
  const palette = [TRANSPARENT];
  const paletteIndices = new Uint8Array(colors.length);
  const paletteIndexByBucket = new Map<number, number>();
  for (let index = 0; index < colors.length; index++) {
    const color = colors[index];
    if (color === TRANSPARENT) continue;
    const bucket =
      (((color >>> 24) / bucketSize) << 16) |
      ((((color >>> 16) & 0xff) / bucketSize) << 8) |
      (((color >>> 8) & 0xff) / bucketSize);
    let paletteIndex = paletteIndexByBucket.get(bucket);
    if (paletteIndex === undefined) {
      if (palette.length === MAX_PALETTE_LENGTH) return null;
      paletteIndex = palette.push(color) - 1;
      paletteIndexByBucket.set(bucket, paletteIndex);
    }
    paletteIndices[index] = paletteIndex;
  }
  return { palette, paletteIndices };
}

/** Is lossless for up to 255 distinct opaque colors, and merges similar colors beyond that. */
export function quantizeColors(colors: readonly Color[]): QuantizedColors {
  for (let bucketSize = 1; ; bucketSize = Math.ceil(bucketSize * 1.25) + 3) {
    const quantizedColors = groupColors(colors, bucketSize);
    if (quantizedColors) return quantizedColors;
  }
}
