import { Box3, type Camera, Raycaster, Vector2, Vector3 } from 'three';

import { type DisplayOptions, listVisibleParts } from './displayOptions';
import { clamp } from '../../core/clamp';
import type { PixelHit } from '../../core/editor/paintTarget';
import {
  type FaceQuad,
  getFaceQuad,
  getQuadOffset,
  getQuadPosition,
} from '../../core/geometry/modelGeometry';
import { type Point, type Size, type Vector } from '../../core/geometry/vectors';
import { getPixelIndex } from '../../core/skin/pixels';
import { FACE_SIDES } from '../../core/skin/types';
import { type Face, getFace } from '../../core/skin/uvLayout';

export type CameraHitTester = (point: Point, camera: Camera, size: Size) => PixelHit | null;

interface ColliderSide {
  face: Face;
  quad: FaceQuad;
}

/** An axis-aligned box that `sides` cover: a body part in 3D, or one flat face in 2D. */
interface Collider {
  box: Box3;
  sides: ColliderSide[];
}

const PLANE_TOLERANCE = 1e-6;

function createCollider(sides: ColliderSide[]): Collider {
  const corners = sides.flatMap(({ face: { uvRect }, quad }) => [
    ...quad.origin,
    ...getQuadPosition(quad, uvRect.width, uvRect.height),
  ]);
  return { box: new Box3().setFromArray(corners), sides };
}

function getPixelHit({ sides }: Collider, position: Vector): PixelHit | null {
  const side = sides.find(({ quad }) => getQuadOffset(quad, 'normal', position) > -PLANE_TOLERANCE);
  if (!side) return null;
  const { face, quad } = side;
  const { x, y, width, height } = face.uvRect;
  const column = clamp(Math.floor(getQuadOffset(quad, 'column', position)), 0, width - 1);
  const row = clamp(Math.floor(getQuadOffset(quad, 'row', position)), 0, height - 1);
  return { face, pixelIndex: getPixelIndex(x + column, y + row) };
}

/**
 * Returns a function that finds the pixel of the active layer at a screen point. Rays are cast at
 * boxes instead of the mesh, which would take twelve triangle tests per body part.
 */
export function createHitTester({
  mode,
  model,
  layer,
  hiddenParts,
}: Pick<DisplayOptions, 'mode' | 'model' | 'layer' | 'hiddenParts'>): CameraHitTester {
  const colliders = listVisibleParts(hiddenParts).flatMap((bodyPart) => {
    const sides = FACE_SIDES.map((side) => {
      const face = getFace(model, layer, bodyPart, side);
      return { face, quad: getFaceQuad(face, model, mode) };
    });
    return mode === '3d' ? [createCollider(sides)] : sides.map((side) => createCollider([side]));
  });
  const raycaster = new Raycaster();
  const devicePoint = new Vector2();
  const intersection = new Vector3();

  return (point, camera, { width, height }) => {
    devicePoint.set((2 * point.x) / width - 1, 1 - (2 * point.y) / height);
    raycaster.setFromCamera(devicePoint, camera);
    const { ray } = raycaster;
    let nearestHit: PixelHit | null = null;
    let nearestDistance = Infinity;
    for (const collider of colliders) {
      if (!ray.intersectBox(collider.box, intersection)) continue;
      const distance = intersection.distanceToSquared(ray.origin);
      if (distance >= nearestDistance) continue;
      nearestDistance = distance;
      nearestHit = getPixelHit(collider, [intersection.x, intersection.y, intersection.z]);
    }
    return nearestHit;
  };
}
