import { addScaledVector, createVector, getDotProduct, type Vector } from './vectors';
import type { EditorMode } from '../editor/paintTarget';
import type { BodyPart, FaceSide, Layer, SkinModel } from '../skin/types';
import { type Face, getBoxSize, getFace, type UvRect } from '../skin/uvLayout';

export interface Box {
  center: Vector;
  size: Vector;
}

/** The directions of a face's outward normal and of its increasing texture columns and rows. */
interface FaceAxes {
  normal: Vector;
  column: Vector;
  row: Vector;
}

/** A face in model space. `column` and `row` have the length of one of its pixels. */
export interface FaceQuad extends FaceAxes {
  /** The corner at the top left of `uvRect`. */
  origin: Vector;
}

const FACE_AXES: Record<FaceSide, FaceAxes> = {
  top: { normal: [0, 1, 0], column: [1, 0, 0], row: [0, 0, 1] },
  bottom: { normal: [0, -1, 0], column: [1, 0, 0], row: [0, 0, 1] },
  right: { normal: [-1, 0, 0], column: [0, 0, 1], row: [0, -1, 0] },
  front: { normal: [0, 0, 1], column: [1, 0, 0], row: [0, -1, 0] },
  left: { normal: [1, 0, 0], column: [0, 0, -1], row: [0, -1, 0] },
  back: { normal: [0, 0, -1], column: [-1, 0, 0], row: [0, -1, 0] },
};

/** The game uses 0.25 below the head. Overlapping boxes differ here, so that none z-fight. */
const OUTER_INFLATIONS: Record<BodyPart, number> = {
  head: 0.5,
  body: 0.28,
  rightArm: 0.26,
  leftArm: 0.26,
  rightLeg: 0.24,
  leftLeg: 0.22,
};

export function getPartBox(model: SkinModel, layer: Layer, bodyPart: BodyPart): Box {
  const { width, height, depth } = getBoxSize(bodyPart, model);
  const centers: Record<BodyPart, Vector> = {
    head: [0, 28, 0],
    body: [0, 18, 0],
    rightArm: [-4 - width / 2, 18, 0],
    leftArm: [4 + width / 2, 18, 0],
    rightLeg: [-2, 6, 0],
    leftLeg: [2, 6, 0],
  };
  const growth = layer === 'outer' ? 2 * OUTER_INFLATIONS[bodyPart] : 0;
  return { center: centers[bodyPart], size: [width + growth, height + growth, depth + growth] };
}

/** Returns the rectangle that encloses the six unfolded faces of a body part. */
export function getPartUvRect(model: SkinModel, layer: Layer, bodyPart: BodyPart): UvRect {
  const { x } = getFace(model, layer, bodyPart, 'right').uvRect;
  const { y } = getFace(model, layer, bodyPart, 'top').uvRect;
  const back = getFace(model, layer, bodyPart, 'back').uvRect;
  return { x, y, width: back.x + back.width - x, height: back.y + back.height - y };
}

/** In 2D the texture lies in the plane z = 0, with its top-left corner at the origin. */
export function getTexturePlanePosition(x: number, y: number): Vector {
  return [x, -y, 0];
}

export function getFaceQuad(face: Face, model: SkinModel, mode: EditorMode): FaceQuad {
  const { uvRect } = face;
  if (mode === '2d') {
    return { ...FACE_AXES.front, origin: getTexturePlanePosition(uvRect.x, uvRect.y) };
  }
  const { center, size } = getPartBox(model, face.layer, face.bodyPart);
  const { normal, column, row } = FACE_AXES[face.side];
  return {
    normal,
    origin: createVector(
      (axis) => center[axis] + ((normal[axis] - column[axis] - row[axis]) * size[axis]) / 2,
    ),
    column: createVector((axis) => (column[axis] * size[axis]) / uvRect.width),
    row: createVector((axis) => (row[axis] * size[axis]) / uvRect.height),
  };
}

/** `column` and `row` are fractional pixel offsets from the quad's origin. */
export function getQuadPosition(quad: FaceQuad, column: number, row: number): Vector {
  return addScaledVector(addScaledVector(quad.origin, quad.column, column), quad.row, row);
}

/** The inverse of `getQuadPosition` along one axis; along `normal`, the distance from the plane. */
export function getQuadOffset(quad: FaceQuad, axisName: keyof FaceAxes, position: Vector): number {
  const axis = quad[axisName];
  return (
    (getDotProduct(position, axis) - getDotProduct(quad.origin, axis)) / getDotProduct(axis, axis)
  );
}
