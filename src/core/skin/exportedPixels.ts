import { getPixelAlpha, setPixelAlpha, setPixelColor, TRANSPARENT } from './pixels';
import type { SkinTexture } from './types';
import { CLASSIC_ONLY_BASE_PIXEL_INDICES, listLayerPixelIndices } from './uvLayout';

/**
 * Returns a copy of the pixels as an exported file holds them: the model's Base faces are opaque,
 * and Slim leaves the Classic-only pixels transparent so that other tools detect the model.
 */
export function createExportedPixels({ pixels, model }: SkinTexture): Uint8Array {
  const exportedPixels = new Uint8Array(pixels);
  for (const pixelIndex of listLayerPixelIndices(model, 'base')) {
    setPixelAlpha(exportedPixels, pixelIndex, 255);
  }
  if (model === 'slim') {
    for (const pixelIndex of CLASSIC_ONLY_BASE_PIXEL_INDICES) {
      setPixelColor(exportedPixels, pixelIndex, TRANSPARENT);
    }
  }
  return exportedPixels;
}

/** Returns the transparent Base pixels, which an export makes opaque. */
export function listUnpaintedPixelIndices({ pixels, model }: SkinTexture): number[] {
  return listLayerPixelIndices(model, 'base').filter(
    (pixelIndex) => getPixelAlpha(pixels, pixelIndex) === 0,
  );
}
