import { drawParallelogram } from './drawParallelogram';
import { createIndexedImage } from './indexedImage';
import { type ProjectedFace, projectFaces, THUMBNAIL_SIZE } from './projectFaces';
import { quantizeColors } from './quantizeColors';
import { encodeScanlines } from '../png/encodeScanlines';
import { getPixelColor, TRANSPARENT } from '../skin/pixels';
import type { Color, FaceSide, SkinModel, SkinTexture } from '../skin/types';

/** Width divided by height. */
export const THUMBNAIL_ASPECT_RATIO = THUMBNAIL_SIZE.width / THUMBNAIL_SIZE.height;

const CHECKER_COLORS: Color[] = [0xf2f2f2ff, 0xa4abb4ff];
const CHECKER_CELL_SIZE = 2;

type ChannelFactors = readonly [red: number, green: number, blue: number];

/** Shadows are tinted blue. The last three sides are seen only from inside the Outer layer. */
const SHADING_FACTORS: Record<FaceSide, ChannelFactors> = {
  top: [1.08, 1.08, 1.05],
  front: [1, 1, 1],
  right: [0.77, 0.78, 0.84],
  left: [0.62, 0.63, 0.7],
  back: [0.7, 0.71, 0.77],
  bottom: [0.62, 0.63, 0.7],
};

const projectedFacesByModel: Partial<Record<SkinModel, ProjectedFace[]>> = {};

function multiplyColor(color: Color, factors: ChannelFactors): Color {
  const red = Math.min(255, (color >>> 24) * factors[0]);
  const green = Math.min(255, ((color >>> 16) & 0xff) * factors[1]);
  const blue = Math.min(255, ((color >>> 8) & 0xff) * factors[2]);
  return ((red << 24) | (green << 16) | (blue << 8) | 0xff) >>> 0;
}

function getCheckerColor(texelIndex: number, columnCount: number): Color {
  const cellColumn = Math.floor((texelIndex % columnCount) / CHECKER_CELL_SIZE);
  const cellRow = Math.floor(texelIndex / columnCount / CHECKER_CELL_SIZE);
  return CHECKER_COLORS[(cellColumn + cellRow) % 2];
}

function listShadedColors(pixels: Uint8Array, { face, columnCount }: ProjectedFace): Color[] {
  const factors = SHADING_FACTORS[face.side];
  return face.pixelIndices.map((pixelIndex, texelIndex) => {
    const color = getPixelColor(pixels, pixelIndex);
    if ((color & 0xff) > 0) return multiplyColor(color, factors);
    if (face.layer === 'outer') return TRANSPARENT;
    return multiplyColor(getCheckerColor(texelIndex, columnCount), factors);
  });
}

/**
 * Renders a three-quarter view with both layers, on a transparent background. Unpainted Base
 * pixels appear as a checkerboard.
 */
export function renderThumbnailPng({ pixels, model }: SkinTexture): Uint8Array {
  const projectedFaces = (projectedFacesByModel[model] ??= projectFaces(model));
  const { palette, paletteIndices } = quantizeColors(
    projectedFaces.flatMap((projectedFace) => listShadedColors(pixels, projectedFace)),
  );
  const image = createIndexedImage(THUMBNAIL_SIZE);
  let startIndex = 0;
  for (const projectedFace of projectedFaces) {
    const endIndex = startIndex + projectedFace.face.pixelIndices.length;
    drawParallelogram(image, projectedFace, paletteIndices.subarray(startIndex, endIndex));
    startIndex = endIndex;
  }
  return encodeScanlines(image, palette);
}
