import { listColorsByFrequency } from '../color/listColorsByFrequency';
import { getPixelAlpha, setPixelColor } from '../skin/pixels';
import type { Color, SkinTexture } from '../skin/types';
import { listBodyPartPixelIndices, listFaces, listLayerPixelIndices } from '../skin/uvLayout';

const BLANK_SKIN_COLOR: Color = 0xc8c8c8ff;

/**
 * Returns a copy in which each unpainted Base pixel has the most common color of its face, else of
 * its body part, else of the layer.
 */
export function fillUnpaintedPixels({ pixels, model }: SkinTexture): SkinTexture {
  const filledPixels = pixels.slice();
  const findCommonColor = (pixelIndices: readonly number[]): Color | undefined =>
    listColorsByFrequency(pixels, pixelIndices)[0];
  const layerColor = findCommonColor(listLayerPixelIndices(model, 'base')) ?? BLANK_SKIN_COLOR;

  for (const { bodyPart, pixelIndices } of listFaces(model, 'base')) {
    const color =
      findCommonColor(pixelIndices) ??
      findCommonColor(listBodyPartPixelIndices(model, 'base', bodyPart)) ??
      layerColor;
    for (const pixelIndex of pixelIndices) {
      if (getPixelAlpha(pixels, pixelIndex) === 0) setPixelColor(filledPixels, pixelIndex, color);
    }
  }
  return { pixels: filledPixels, model };
}
