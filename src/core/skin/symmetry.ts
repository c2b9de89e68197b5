import { getPixelIndex, getPixelX, getPixelY } from './pixels';
import type { BodyPart, FaceSide, SkinModel } from './types';
import { getFace, getFaceAtPixel } from './uvLayout';

export const MIRROR_BODY_PARTS: Record<BodyPart, BodyPart> = {
  head: 'head',
  body: 'body',
  rightArm: 'leftArm',
  leftArm: 'rightArm',
  rightLeg: 'leftLeg',
  leftLeg: 'rightLeg',
};

const MIRROR_SIDES: Partial<Record<FaceSide, FaceSide>> = { right: 'left', left: 'right' };

/** Reflects a pixel across the character's center plane. An unmapped pixel maps to itself. */
export function getMirrorPixelIndex(pixelIndex: number, model: SkinModel): number {
  const face = getFaceAtPixel(pixelIndex, model);
  if (!face) return pixelIndex;
  const { layer, bodyPart, side, uvRect } = face;
  const mirrorRect = getFace(
    model,
    layer,
    MIRROR_BODY_PARTS[bodyPart],
    MIRROR_SIDES[side] ?? side,
  ).uvRect;
  const column = getPixelX(pixelIndex) - uvRect.x;
  const row = getPixelY(pixelIndex) - uvRect.y;
  return getPixelIndex(mirrorRect.x + mirrorRect.width - 1 - column, mirrorRect.y + row);
}
