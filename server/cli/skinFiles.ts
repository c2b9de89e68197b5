import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';

import { CurationError } from './CurationError';
import { assertWithinLimit } from '../../src/core/limits';
import { createExportedPixels } from '../../src/core/skin/exportedPixels';
import {
  createBlankPixels,
  getPixelAlpha,
  getPixelColor,
  setPixelColor,
} from '../../src/core/skin/pixels';
import { type DecodedSkin, decodeSkinPng, encodeSkinPng } from '../../src/core/skin/skinPng';
import { LAYERS, type SkinTexture } from '../../src/core/skin/types';
import { listLayerPixelIndices } from '../../src/core/skin/uvLayout';
import { renderThumbnailPng } from '../../src/core/thumbnail/renderThumbnailPng';
import type { SkinImages } from '../library/libraryRepository';

export async function readSkinFile(filePath: string): Promise<DecodedSkin> {
  const stats = await stat(filePath);
  if (!stats.isFile()) throw new CurationError('path must be a regular file');
  assertWithinLimit('pngFileBytes', stats.size);
  return decodeSkinPng(await readFile(filePath));
}

/** Hashes the visible pixels only, so that a re-encoded or watermarked copy is a duplicate. */
export function computeContentHash(texture: SkinTexture): string {
  const exportedPixels = createExportedPixels(texture);
  const visiblePixels = createBlankPixels();
  for (const layer of LAYERS) {
    for (const pixelIndex of listLayerPixelIndices(texture.model, layer)) {
      if (getPixelAlpha(exportedPixels, pixelIndex) === 0) continue;
      setPixelColor(visiblePixels, pixelIndex, getPixelColor(exportedPixels, pixelIndex));
    }
  }
  return createHash('sha256').update(visiblePixels).digest('hex');
}

/** Both images show the skin as it is exported. */
export function renderSkinImages({ pixels, model }: SkinTexture): SkinImages {
  return {
    skinPng: encodeSkinPng(pixels, model),
    thumbnailPng: renderThumbnailPng({ pixels: createExportedPixels({ pixels, model }), model }),
  };
}
