import {
  addScaledVector,
  createVector,
  getDotProduct,
  type Point,
  type Vector,
} from '../geometry/vectors';
import { FACE_SIDES, type FaceSide } from '../skin/types';

/** In radians. Zero faces the front; positive values move the camera to +x and up. */
export interface Orientation {
  yaw: number;
  pitch: number;
}

/** Everything that maps model space to the screen. */
export interface CameraView extends Orientation {
  target: Vector;
  /** From the camera to `target`. `Infinity` gives an orthographic projection. */
  distance: number;
  /** The screen position of `target`. */
  center: Point;
  /** dp per model unit at the depth of `target`. */
  scale: number;
}

interface ViewAxes {
  right: Vector;
  up: Vector;
  /** Points from the target to the camera. */
  backward: Vector;
}

export const SIDE_ORIENTATIONS: Record<FaceSide, Orientation> = {
  front: { yaw: 0, pitch: 0 },
  back: { yaw: Math.PI, pitch: 0 },
  right: { yaw: -Math.PI / 2, pitch: 0 },
  left: { yaw: Math.PI / 2, pitch: 0 },
  top: { yaw: 0, pitch: Math.PI / 2 },
  bottom: { yaw: 0, pitch: -Math.PI / 2 },
};

export function getViewAxes({ yaw, pitch }: Orientation): ViewAxes {
  const { sin, cos } = Math;
  return {
    right: [cos(yaw), 0, -sin(yaw)],
    up: [-sin(pitch) * sin(yaw), cos(pitch), -sin(pitch) * cos(yaw)],
    backward: [cos(pitch) * sin(yaw), sin(pitch), cos(pitch) * cos(yaw)],
  };
}

/** Returns the side whose normal points most nearly at the camera. */
export function getFacingSide(orientation: Orientation): FaceSide {
  const { backward } = getViewAxes(orientation);
  const cosines = FACE_SIDES.map((side) =>
    getDotProduct(getViewAxes(SIDE_ORIENTATIONS[side]).backward, backward),
  );
  return FACE_SIDES[cosines.indexOf(Math.max(...cosines))];
}

/** Returns the dp per model unit at the depth of `position`. */
export function getScaleAtPosition(view: CameraView, position: Vector): number {
  const offset = addScaledVector(position, view.target, -1);
  return view.scale / (1 - getDotProduct(offset, getViewAxes(view).backward) / view.distance);
}

export function projectPosition(view: CameraView, position: Vector): Point {
  const { right, up } = getViewAxes(view);
  const offset = addScaledVector(position, view.target, -1);
  const scale = getScaleAtPosition(view, position);
  return {
    x: view.center.x + getDotProduct(offset, right) * scale,
    y: view.center.y - getDotProduct(offset, up) * scale,
  };
}

/** Yaw takes the shorter direction. Both views must have the same `distance`. */
export function interpolateViews(from: CameraView, to: CameraView, fraction: number): CameraView {
  const mixValues = (start: number, end: number): number => start + (end - start) * fraction;
  const yawChange = Math.atan2(Math.sin(to.yaw - from.yaw), Math.cos(to.yaw - from.yaw));
  // Mixing in model units keeps the destination from leaving the screen on the way.
  const scale = 1 / mixValues(1 / from.scale, 1 / to.scale);
  const mixCenters = (axis: keyof Point): number =>
    scale * mixValues(from.center[axis] / from.scale, to.center[axis] / to.scale);
  return {
    yaw: from.yaw + yawChange * fraction,
    pitch: mixValues(from.pitch, to.pitch),
    target: createVector((axis) => mixValues(from.target[axis], to.target[axis])),
    distance: to.distance,
    center: { x: mixCenters('x'), y: mixCenters('y') },
    scale,
  };
}
