import type { ImageVector, Parallelogram } from './drawParallelogram';
import type { ImageSize } from '../png/pngChunks';
import { type BodyPart, FACE_SIDES, type Layer, type SkinModel } from '../skin/types';
import { type Face, getBoxSize, getFace } from '../skin/uvLayout';

export const THUMBNAIL_SIZE: ImageSize = { width: 286, height: 520 };

const PIXELS_PER_TEXEL = 14.2;
/** The height in the model that appears at the center of the image. */
const CENTER_HEIGHT = 16.5;
const YAW_RADIANS = 0.5;
const PITCH_RADIANS = 0.24;

/** Back to front. A plane separates every two parts, so no depth buffer is needed. */
const DRAW_ORDER: BodyPart[] = ['leftArm', 'leftLeg', 'rightLeg', 'body', 'rightArm', 'head'];

const SHOULDER_HEIGHT = 22;
/** Forward rotations around the shoulders, which move the arms clear of the body. */
const POSE_RADIANS: Partial<Record<BodyPart, number>> = { rightArm: -0.2, leftArm: 0.2 };

type Vector3 = readonly [number, number, number];

export interface ProjectedFace extends Parallelogram {
  face: Face;
  isFrontFacing: boolean;
}

function getFaceCorners({ bodyPart, layer, side }: Face, model: SkinModel): Vector3[] {
  const { width, height, depth } = getBoxSize(bodyPart, model);
  const [x, y] = {
    head: [-4, 24],
    body: [-4, 12],
    rightArm: [-4 - width, 12],
    leftArm: [4, 12],
    rightLeg: [-4, 0],
    leftLeg: [0, 0],
  }[bodyPart];
  const margin = layer === 'base' ? 0 : bodyPart === 'head' ? 0.5 : 0.25;
  const [x0, x1, y0, y1, z] = [
    x - margin,
    x + width + margin,
    y - margin,
    y + height + margin,
    depth / 2 + margin,
  ];
  const corners: Record<Face['side'], Vector3[]> = {
    top: [
      [x0, y1, -z],
      [x1, y1, -z],
      [x0, y1, z],
    ],
    bottom: [
      [x0, y0, -z],
      [x1, y0, -z],
      [x0, y0, z],
    ],
    right: [
      [x0, y1, -z],
      [x0, y1, z],
      [x0, y0, -z],
    ],
    front: [
      [x0, y1, z],
      [x1, y1, z],
      [x0, y0, z],
    ],
    left: [
      [x1, y1, z],
      [x1, y1, -z],
      [x1, y0, z],
    ],
    back: [
      [x1, y1, -z],
      [x0, y1, -z],
      [x1, y0, -z],
    ],
  };
  return corners[side];
}

/** An orthographic view from the front, above, and the character's right. */
function projectPoint([x, y, z]: Vector3, bodyPart: BodyPart): ImageVector {
  const radians = POSE_RADIANS[bodyPart] ?? 0;
  const posedY =
    SHOULDER_HEIGHT + (y - SHOULDER_HEIGHT) * Math.cos(radians) + z * Math.sin(radians);
  const posedZ = z * Math.cos(radians) - (y - SHOULDER_HEIGHT) * Math.sin(radians);
  const viewX = x * Math.cos(YAW_RADIANS) + posedZ * Math.sin(YAW_RADIANS);
  const viewZ = posedZ * Math.cos(YAW_RADIANS) - x * Math.sin(YAW_RADIANS);
  const viewY =
    (posedY - CENTER_HEIGHT) * Math.cos(PITCH_RADIANS) - viewZ * Math.sin(PITCH_RADIANS);
  return [
    THUMBNAIL_SIZE.width / 2 + viewX * PIXELS_PER_TEXEL,
    THUMBNAIL_SIZE.height / 2 - viewY * PIXELS_PER_TEXEL,
  ];
}

function projectFace(face: Face, model: SkinModel): ProjectedFace {
  const { width, height } = face.uvRect;
  const [origin, columnEnd, rowEnd] = getFaceCorners(face, model).map((corner) =>
    projectPoint(corner, face.bodyPart),
  );
  return {
    face,
    isFrontFacing: face.side === 'top' || face.side === 'front' || face.side === 'right',
    origin,
    columnStep: [(columnEnd[0] - origin[0]) / width, (columnEnd[1] - origin[1]) / width],
    rowStep: [(rowEnd[0] - origin[0]) / height, (rowEnd[1] - origin[1]) / height],
    columnCount: width,
    rowCount: height,
  };
}

/** Returns the faces that can be visible, from back to front. The Outer layer is double-sided. */
export function projectFaces(model: SkinModel): ProjectedFace[] {
  return DRAW_ORDER.flatMap((bodyPart) => {
    const projectBox = (layer: Layer): ProjectedFace[] =>
      FACE_SIDES.map((side) => projectFace(getFace(model, layer, bodyPart, side), model));
    const outerFaces = projectBox('outer');
    return [
      ...outerFaces.filter(({ isFrontFacing }) => !isFrontFacing),
      ...[...projectBox('base'), ...outerFaces].filter(({ isFrontFacing }) => isFrontFacing),
    ];
  });
}
