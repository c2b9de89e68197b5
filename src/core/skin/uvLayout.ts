import { getPixelIndex, PIXEL_COUNT } from './pixels';
import {
  BODY_PARTS,
  type BodyPart,
  FACE_SIDES,
  type FaceSide,
  type Layer,
  LAYERS,
  type SkinModel,
} from './types';

export interface UvRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One side of a body part. Instances are shared per model, so `===` compares faces. */
export interface Face {
  readonly layer: Layer;
  readonly bodyPart: BodyPart;
  readonly side: FaceSide;
  readonly uvRect: UvRect;
  /** In row-major order. */
  readonly pixelIndices: readonly number[];
}

export interface BoxSize {
  width: number;
  height: number;
  depth: number;
}

/** The top-left corner of each box's unfolded faces. */
const UV_ORIGINS: Record<BodyPart, Record<Layer, [x: number, y: number]>> = {
  head: { base: [0, 0], outer: [32, 0] },
  body: { base: [16, 16], outer: [16, 32] },
  rightArm: { base: [40, 16], outer: [40, 32] },
  leftArm: { base: [32, 48], outer: [48, 48] },
  rightLeg: { base: [0, 16], outer: [0, 32] },
  leftLeg: { base: [16, 48], outer: [0, 48] },
};

/** Returns the size of a body part in texture pixels. */
export function getBoxSize(bodyPart: BodyPart, model: SkinModel): BoxSize {
  if (bodyPart === 'head') return { width: 8, height: 8, depth: 8 };
  if (bodyPart === 'body') return { width: 8, height: 12, depth: 4 };
  const isArm = bodyPart === 'rightArm' || bodyPart === 'leftArm';
  return { width: isArm && model === 'slim' ? 3 : 4, height: 12, depth: 4 };
}

/** Returns the pixel indices of `uvRect` in row-major order. */
export function listRectPixelIndices({ x, y, width, height }: UvRect): number[] {
  const pixelIndices: number[] = [];
  for (let row = y; row < y + height; row++) {
    for (let column = x; column < x + width; column++)
      pixelIndices.push(getPixelIndex(column, row));
  }
  return pixelIndices;
}

function createBoxFaces(model: SkinModel, layer: Layer, bodyPart: BodyPart): Face[] {
  const [x, y] = UV_ORIGINS[bodyPart][layer];
  const { width, height, depth } = getBoxSize(bodyPart, model);
  const uvRects: Record<FaceSide, UvRect> = {
    top: { x: x + depth, y, width, height: depth },
    bottom: { x: x + depth + width, y, width, height: depth },
    right: { x, y: y + depth, width: depth, height },
    front: { x: x + depth, y: y + depth, width, height },
    left: { x: x + depth + width, y: y + depth, width: depth, height },
    back: { x: x + 2 * depth + width, y: y + depth, width, height },
  };
  return FACE_SIDES.map((side) => {
    const uvRect = uvRects[side];
    return { layer, bodyPart, side, uvRect, pixelIndices: listRectPixelIndices(uvRect) };
  });
}

interface UvLayout {
  /** Ordered by `BODY_PARTS`, then by `FACE_SIDES`. */
  faces: Record<Layer, Face[]>;
  pixelIndices: Record<Layer, number[]>;
  faceByPixelIndex: (Face | null)[];
}

function createUvLayout(model: SkinModel): UvLayout {
  const layout: UvLayout = {
    faces: { base: [], outer: [] },
    pixelIndices: { base: [], outer: [] },
    faceByPixelIndex: new Array<Face | null>(PIXEL_COUNT).fill(null),
  };
  for (const layer of LAYERS) {
    for (const face of BODY_PARTS.flatMap((bodyPart) => createBoxFaces(model, layer, bodyPart))) {
      layout.faces[layer].push(face);
      layout.pixelIndices[layer].push(...face.pixelIndices);
      for (const pixelIndex of face.pixelIndices) layout.faceByPixelIndex[pixelIndex] = face;
    }
  }
  return layout;
}

const UV_LAYOUTS: Record<SkinModel, UvLayout> = {
  classic: createUvLayout('classic'),
  slim: createUvLayout('slim'),
};

/** Returns the 36 faces of a layer, ordered by `BODY_PARTS`, then by `FACE_SIDES`. */
export function listFaces(model: SkinModel, layer: Layer): readonly Face[] {
  return UV_LAYOUTS[model].faces[layer];
}

export function getFace(model: SkinModel, layer: Layer, bodyPart: BodyPart, side: FaceSide): Face {
  const faceIndex = BODY_PARTS.indexOf(bodyPart) * FACE_SIDES.length + FACE_SIDES.indexOf(side);
  return UV_LAYOUTS[model].faces[layer][faceIndex];
}

/** Returns null for a pixel that `model` does not map. */
export function getFaceAtPixel(pixelIndex: number, model: SkinModel): Face | null {
  return UV_LAYOUTS[model].faceByPixelIndex[pixelIndex] ?? null;
}

export function listLayerPixelIndices(model: SkinModel, layer: Layer): readonly number[] {
  return UV_LAYOUTS[model].pixelIndices[layer];
}

export function listBodyPartPixelIndices(
  model: SkinModel,
  layer: Layer,
  bodyPart: BodyPart,
): number[] {
  return FACE_SIDES.flatMap((side) => getFace(model, layer, bodyPart, side).pixelIndices);
}

/** The 64 Base pixels that Classic maps and Slim does not. */
export const CLASSIC_ONLY_BASE_PIXEL_INDICES: readonly number[] = listLayerPixelIndices(
  'classic',
  'base',
).filter((pixelIndex) => getFaceAtPixel(pixelIndex, 'slim') === null);
