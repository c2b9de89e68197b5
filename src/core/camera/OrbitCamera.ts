import { clamp } from '../clamp';
import { type CameraView, getViewAxes, type Orientation } from './cameraView';
import type { CameraSubject } from './framing';
import {
  addScaledVector,
  createVector,
  getDotProduct,
  type Point,
  type Rect,
  type Vector,
} from '../geometry/vectors';

const ORBIT_RADIANS_PER_DP = 0.011;
/** Limits of the size of a texture pixel on the screen. */
const MIN_SCALE_DP = 4;
const MAX_SCALE_DP = 80;

/** The camera of one view. Zoom is relative to the fit, so a changed `fitRect` reframes. */
export class OrbitCamera {
  private fitRect: Rect = { x: 0, y: 0, width: 0, height: 0 };
  private subject: CameraSubject;
  private orientation: Orientation;
  private target: Vector;
  private zoom = 1;

  constructor(subject: CameraSubject) {
    this.subject = subject;
    this.orientation = subject.orientation;
    this.target = subject.center;
  }

  getView(): CameraView {
    const { x, y, width, height } = this.fitRect;
    return {
      ...this.orientation,
      target: this.target,
      distance: this.subject.distance,
      center: { x: x + width / 2, y: y + height / 2 },
      scale: this.getFitScale() * this.zoom,
    };
  }

  setFitRect(fitRect: Rect): void {
    this.fitRect = fitRect;
  }

  /** Discards zoom and pan, and keeps the orientation. */
  frameSubject(subject: CameraSubject): void {
    this.subject = subject;
    this.target = subject.center;
    this.zoom = 1;
  }

  resetView(): void {
    this.frameSubject(this.subject);
    this.orientation = this.subject.orientation;
  }

  setOrientation(orientation: Orientation): void {
    this.orientation = orientation;
    this.moveTarget(0, 0);
  }

  /** The surface that faces the camera follows a drag by `offset`. */
  orbitBy(offset: Point): void {
    const { yaw, pitch } = this.orientation;
    this.setOrientation({
      yaw: yaw - offset.x * ORBIT_RADIANS_PER_DP,
      pitch: clamp(pitch + offset.y * ORBIT_RADIANS_PER_DP, -Math.PI / 2, Math.PI / 2),
    });
  }

  /** Scales by `zoomFactor`, and moves the content at `from` to `to`. */
  panAndZoom(from: Point, to: Point, zoomFactor: number): void {
    const { center, scale } = this.getView();
    const fitScale = this.getFitScale();
    const nextScale = clamp(
      scale * zoomFactor,
      Math.min(MIN_SCALE_DP, fitScale, scale),
      Math.max(MAX_SCALE_DP, fitScale, scale),
    );
    this.zoom = nextScale / fitScale;
    this.moveTarget(
      (from.x - center.x) / scale - (to.x - center.x) / nextScale,
      (to.y - center.y) / nextScale - (from.y - center.y) / scale,
    );
  }

  private moveTarget(rightDistance: number, upDistance: number): void {
    const { right, up } = getViewAxes(this.orientation);
    this.moveTargetAlong(right, rightDistance);
    this.moveTargetAlong(up, upDistance);
  }

  private moveTargetAlong(direction: Vector, distance: number): void {
    const { center, size } = this.subject.panBounds;
    const magnitudes = createVector((axis) => Math.abs(direction[axis]));
    const limit = getDotProduct(size, magnitudes) / 2;
    const offset = getDotProduct(addScaledVector(this.target, center, -1), direction);
    const nextOffset = clamp(offset + distance, -limit, limit);
    this.target = addScaledVector(this.target, direction, nextOffset - offset);
  }

  private getFitScale(): number {
    const { width, height } = this.subject.size;
    // Panels can cover the whole surface, which leaves fitRect with a negative size.
    return Math.max(1, Math.min(this.fitRect.width / width, this.fitRect.height / height));
  }
}
