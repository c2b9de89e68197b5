import type { ImageVector, Parallelogram } from './drawParallelogram';
import { getFaceQuad, getQuadPosition } from '../geometry/modelGeometry';
import { JOINT_POSITIONS } from '../geometry/poses';
import { addScaledVector, type Vector } from '../geometry/vectors';
import type { ImageSize } from '../png/pngChunks';
import type { BodyPart, FaceSide, SkinModel } from '../skin/types';
import { type Face, getFace } from '../skin/uvLayout';

export const THUMBNAIL_SIZE: ImageSize = { width: 286, height: 520 };

const PIXELS_PER_TEXEL = 14.2;
/** The height in the model that appears at the center of the image. */
const CENTER_HEIGHT = 16.3;
const YAW_RADIANS = 0.5;
const PITCH_RADIANS = 0.24;

/** Back to front. A plane separates every two parts, so no depth buffer is needed. */
const DRAW_ORDER: BodyPart[] = ['leftArm', 'leftLeg', 'rightLeg', 'body', 'rightArm', 'head'];
const FAR_SIDES: FaceSide[] = ['bottom', 'back', 'left'];
const NEAR_SIDES: FaceSide[] = ['top', 'right', 'front'];

/** A relaxed stance that separates the limbs: rotations around the x and z axes, in radians. */
const JOINT_ANGLES: Record<BodyPart, [pitch: number, roll: number]> = {
  head: [0, 0],
  body: [0, 0],
  rightArm: [0.16, -0.04],
  leftArm: [-0.16, 0.04],
  rightLeg: [0, -0.045],
  leftLeg: [0, 0.045],
};

export interface ProjectedFace extends Parallelogram {
  face: Face;
}

function rotatePair(first: number, second: number, radians: number): [number, number] {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return [first * cosine - second * sine, first * sine + second * cosine];
}

function applyPose(position: Vector, bodyPart: BodyPart): Vector {
  const [pitch, roll] = JOINT_ANGLES[bodyPart];
  const [x, y, z] = addScaledVector(position, JOINT_POSITIONS[bodyPart], -1);
  const [posedX, rolledY] = rotatePair(x, y, roll);
  const [posedY, posedZ] = rotatePair(rolledY, z, pitch);
  return addScaledVector([posedX, posedY, posedZ], JOINT_POSITIONS[bodyPart], 1);
}

/** An orthographic view from the front, above, and the character's right. */
function projectToImage([x, y, z]: Vector): ImageVector {
  const [viewZ, viewX] = rotatePair(z, x, YAW_RADIANS);
  const [viewY] = rotatePair(y - CENTER_HEIGHT, viewZ, PITCH_RADIANS);
  return [
    THUMBNAIL_SIZE.width / 2 + viewX * PIXELS_PER_TEXEL,
    THUMBNAIL_SIZE.height / 2 - viewY * PIXELS_PER_TEXEL,
  ];
}

function projectFace(face: Face, model: SkinModel): ProjectedFace {
  const quad = getFaceQuad(face, model, '3d');
  const projectTexel = (column: number, row: number): ImageVector =>
    projectToImage(applyPose(getQuadPosition(quad, column, row), face.bodyPart));
  const origin = projectTexel(0, 0);
  const getOffset = ([x, y]: ImageVector): ImageVector => [x - origin[0], y - origin[1]];
  return {
    face,
    origin,
    columnStep: getOffset(projectTexel(1, 0)),
    rowStep: getOffset(projectTexel(0, 1)),
    columnCount: face.uvRect.width,
    rowCount: face.uvRect.height,
  };
}

/** Returns the faces that can be visible, from back to front. The Outer layer is double-sided. */
export function projectFaces(model: SkinModel): ProjectedFace[] {
  return DRAW_ORDER.flatMap((bodyPart) => [
    ...FAR_SIDES.map((side) => getFace(model, 'outer', bodyPart, side)),
    ...NEAR_SIDES.map((side) => getFace(model, 'base', bodyPart, side)),
    ...NEAR_SIDES.map((side) => getFace(model, 'outer', bodyPart, side)),
  ]).map((face) => projectFace(face, model));
}
