import type { Tool, ToolContext } from './types';
import { getPixelAlpha, getPixelColor, TEXTURE_SIZE, TRANSPARENT } from '../../skin/pixels';
import type { Color } from '../../skin/types';
import { getFaceAtPixel, listBodyPartPixelIndices, listFaces } from '../../skin/uvLayout';
import type { FillScope } from '../editorSettings';
import type { PixelHit } from '../paintTarget';

/** No face is as wide as the texture, so an offset that wraps to another row leaves the face. */
const NEIGHBOR_OFFSETS = [-1, 1, -TEXTURE_SIZE, TEXTURE_SIZE];

/** Transparent pixels look the same whatever RGB they keep, so they count as one color. */
function getVisibleColor(pixels: Uint8Array, pixelIndex: number): Color {
  return getPixelAlpha(pixels, pixelIndex) === 0 ? TRANSPARENT : getPixelColor(pixels, pixelIndex);
}

function listConnectedPixels({ texture }: ToolContext, hit: PixelHit): number[] {
  const { pixels, model } = texture;
  const color = getVisibleColor(pixels, hit.pixelIndex);
  const region = new Set([hit.pixelIndex]);
  // Set iteration also visits the elements that are added during it.
  region.forEach((pixelIndex) => {
    for (const offset of NEIGHBOR_OFFSETS) {
      const neighborIndex = pixelIndex + offset;
      const isInFace = getFaceAtPixel(neighborIndex, model) === hit.face;
      if (isInFace && getVisibleColor(pixels, neighborIndex) === color) region.add(neighborIndex);
    }
  });
  return Array.from(region);
}

function listSameColorPixels({ texture, isFaceEditable }: ToolContext, hit: PixelHit): number[] {
  const color = getVisibleColor(texture.pixels, hit.pixelIndex);
  return listFaces(texture.model, hit.face.layer)
    .filter(isFaceEditable)
    .flatMap((face) => face.pixelIndices)
    .filter((pixelIndex) => getVisibleColor(texture.pixels, pixelIndex) === color);
}

const REGION_FINDERS: Record<FillScope, Tool['getFootprint']> = {
  area: listConnectedPixels,
  face: (_context, { face }) => face.pixelIndices,
  bodyPart: ({ texture }, { face }) =>
    listBodyPartPixelIndices(texture.model, face.layer, face.bodyPart),
  color: listSameColorPixels,
};

function getFillRegion(context: ToolContext, hit: PixelHit): readonly number[] {
  return REGION_FINDERS[context.settings.fillScope](context, hit);
}

export const fillTool: Tool = {
  usesColor: true,
  getFootprint: getFillRegion,
  onRelease(stroke, hit) {
    stroke.paintPixels(getFillRegion(stroke, hit), () => stroke.settings.color);
  },
};
