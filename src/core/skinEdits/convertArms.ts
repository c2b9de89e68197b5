import { detectModel } from '../skin/detectModel';
import {
  getPixelAlpha,
  getPixelColor,
  getPixelIndex,
  setPixelColor,
  TRANSPARENT,
} from '../skin/pixels';
import { FACE_SIDES, LAYERS, type SkinModel, type SkinTexture } from '../skin/types';
import { type Face, getFace, listBodyPartPixelIndices } from '../skin/uvLayout';

const ARMS = ['rightArm', 'leftArm'] as const;

/**
 * The source column of each target column, counted from the outer edge of the arm. A middle column
 * is dropped or repeated, so that both edges keep their outlines.
 */
const SOURCE_COLUMNS: Record<SkinModel, number[]> = { slim: [0, 1, 3], classic: [0, 1, 1, 2] };

function getSourceColumn(
  source: Face,
  target: Face,
  targetModel: SkinModel,
  column: number,
): number {
  const sourceWidth = source.uvRect.width;
  const targetWidth = target.uvRect.width;
  if (sourceWidth === targetWidth) return column;
  const startsAtOuterEdge = (target.bodyPart === 'rightArm') !== (target.side === 'back');
  return startsAtOuterEdge
    ? SOURCE_COLUMNS[targetModel][column]
    : sourceWidth - 1 - SOURCE_COLUMNS[targetModel][targetWidth - 1 - column];
}

/** Returns a copy with the arms of both layers redrawn from `texture.model` to `targetModel`. */
export function convertArms({ pixels, model }: SkinTexture, targetModel: SkinModel): SkinTexture {
  const result = { pixels: pixels.slice(), model: targetModel };
  if (model === targetModel) return result;
  for (const layer of LAYERS) {
    for (const arm of ARMS) {
      for (const pixelIndex of listBodyPartPixelIndices('classic', layer, arm)) {
        setPixelColor(result.pixels, pixelIndex, TRANSPARENT);
      }
      for (const side of FACE_SIDES) {
        const source = getFace(model, layer, arm, side);
        const target = getFace(targetModel, layer, arm, side);
        target.pixelIndices.forEach((pixelIndex, offset) => {
          const column = getSourceColumn(source, target, targetModel, offset % target.uvRect.width);
          const row = Math.floor(offset / target.uvRect.width);
          const sourceIndex = getPixelIndex(source.uvRect.x + column, source.uvRect.y + row);
          setPixelColor(result.pixels, pixelIndex, getPixelColor(pixels, sourceIndex));
        });
      }
    }
  }
  return result;
}

/** Returns false if the arms are painted and appear to be drawn for the other model. */
export function doesArtFitModel(pixels: Uint8Array, model: SkinModel): boolean {
  const hasPaintedArms = LAYERS.some((layer) =>
    ARMS.some((arm) =>
      listBodyPartPixelIndices('classic', layer, arm).some(
        (pixelIndex) => getPixelAlpha(pixels, pixelIndex) > 0,
      ),
    ),
  );
  return !hasPaintedArms || detectModel(pixels) === model;
}
