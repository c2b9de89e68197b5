import { colord } from 'colord';

import { formatHexColor } from './hexColor';
import { listColorsByFrequency } from './listColorsByFrequency';
import { type Color, LAYERS, type SkinTexture } from '../skin/types';
import { listLayerPixelIndices } from '../skin/uvLayout';

const HUE_GROUP_DEGREES = 45;
const MAX_GRAY_SATURATION = 12;

/** Orders grays first, then hue groups, each from light to dark. */
function computeSortKey(color: Color): number {
  const parsedColor = colord(formatHexColor(color));
  const { h: hue, s: saturation } = parsedColor.toHsv();
  const groupIndex = saturation <= MAX_GRAY_SATURATION ? -1 : Math.floor(hue / HUE_GROUP_DEGREES);
  return groupIndex * 2 - parsedColor.brightness();
}

/** Returns the `maxCount` most used colors of both layers, with related shades adjacent. */
export function listSkinColors({ pixels, model }: SkinTexture, maxCount: number): Color[] {
  const pixelIndices = LAYERS.flatMap((layer) => listLayerPixelIndices(model, layer));
  return listColorsByFrequency(pixels, pixelIndices)
    .slice(0, maxCount)
    .map((color) => ({ color, sortKey: computeSortKey(color) }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ color }) => color);
}
