import { type Camera, MathUtils, OrthographicCamera, PerspectiveCamera } from 'three';

import { type CameraView, getViewAxes } from '../../core/camera/cameraView';
import { addScaledVector, type Size } from '../../core/geometry/vectors';

/** Encloses the model from any target. It is tight because Android guarantees 16 depth bits. */
const DEPTH_RADIUS = 45;

/** Returns a camera whose projection equals `projectPosition` on a surface of the given size. */
export function createThreeCamera(view: CameraView, { width, height }: Size): Camera {
  const isOrthographic = view.distance === Infinity;
  const distance = isOrthographic ? DEPTH_RADIUS : view.distance;
  const near = distance - DEPTH_RADIUS;
  const far = distance + DEPTH_RADIUS;
  const halfWidth = width / view.scale / 2;
  const halfHeight = height / view.scale / 2;
  const fieldOfView = MathUtils.radToDeg(2 * Math.atan(halfHeight / distance));
  const camera = isOrthographic
    ? new OrthographicCamera(-halfWidth, halfWidth, halfHeight, -halfHeight, near, far)
    : new PerspectiveCamera(fieldOfView, width / height, near, far);
  const { x, y } = view.center;
  camera.setViewOffset(width, height, width / 2 - x, height / 2 - y, width, height);
  camera.position.set(...addScaledVector(view.target, getViewAxes(view).backward, distance));
  camera.rotation.set(-view.pitch, view.yaw, 0, 'YXZ');
  camera.updateMatrixWorld();
  camera.matrixWorldAutoUpdate = false;
  return camera;
}
