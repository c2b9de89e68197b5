import type { ToolContext } from './types';
import { getPixelIndex, getPixelX, getPixelY, TEXTURE_SIZE } from '../../skin/pixels';
import { type Face, getFaceAtPixel } from '../../skin/uvLayout';
import type { PixelHit } from '../paintTarget';

function listSquarePixelIndices(
  { settings: { brushSize }, texture }: ToolContext,
  anchorIndex: number,
  includesFace: (face: Face) => boolean,
): number[] {
  const anchorOffset = Math.floor((brushSize - 1) / 2);
  const left = getPixelX(anchorIndex) - anchorOffset;
  const top = getPixelY(anchorIndex) - anchorOffset;
  const right = Math.min(left + brushSize, TEXTURE_SIZE);
  const bottom = Math.min(top + brushSize, TEXTURE_SIZE);
  const pixelIndices: number[] = [];
  for (let y = Math.max(top, 0); y < bottom; y++) {
    for (let x = Math.max(left, 0); x < right; x++) {
      const pixelIndex = getPixelIndex(x, y);
      const face = getFaceAtPixel(pixelIndex, texture.model);
      if (face && includesFace(face)) pixelIndices.push(pixelIndex);
    }
  }
  return pixelIndices;
}

/** Returns the brush square, clipped to the hit face. */
export function getFaceFootprint(context: ToolContext, hit: PixelHit): number[] {
  return listSquarePixelIndices(context, hit.pixelIndex, (face) => face === hit.face);
}

/** Returns the brush square, clipped to the hit face in 3D and to the editable faces in 2D. */
export function getBrushFootprint(context: ToolContext, hit: PixelHit): number[] {
  return context.settings.mode === '3d'
    ? getFaceFootprint(context, hit)
    : listSquarePixelIndices(context, hit.pixelIndex, context.isFaceEditable);
}
