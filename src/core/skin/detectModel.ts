import { getPixelAlpha, getPixelColor, TRANSPARENT } from './pixels';
import type { Color, SkinModel } from './types';
import { CLASSIC_ONLY_BASE_PIXEL_INDICES, listRectPixelIndices } from './uvLayout';

/** What editors leave in the pixels that Slim does not use. */
const PADDING_COLORS: Color[] = [TRANSPARENT, 0x000000ff, 0xffffffff];

/** The last column of each Slim arm, next to the Classic-only pixels. */
const ADJACENT_PIXEL_INDICES = [
  { x: 53, y: 20, width: 1, height: 12 },
  { x: 45, y: 52, width: 1, height: 12 },
].flatMap(listRectPixelIndices);

/** Infers the model from `pixels`. Black or white sleeves and blank skins read as Classic. */
export function detectModel(pixels: Uint8Array): SkinModel {
  const getVisibleColor = (pixelIndex: number): Color =>
    getPixelAlpha(pixels, pixelIndex) < 128
      ? TRANSPARENT
      : (getPixelColor(pixels, pixelIndex) | 0xff) >>> 0;
  const isUniform = (pixelIndices: readonly number[], color: Color): boolean =>
    pixelIndices.every((pixelIndex) => getVisibleColor(pixelIndex) === color);

  const isSlim = PADDING_COLORS.some(
    (color) =>
      isUniform(CLASSIC_ONLY_BASE_PIXEL_INDICES, color) &&
      !isUniform(ADJACENT_PIXEL_INDICES, color),
  );
  return isSlim ? 'slim' : 'classic';
}
