import { clamp } from '../clamp';
import {
  type CameraView,
  getScaleAtPosition,
  getViewAxes,
  type Orientation,
  projectPosition,
} from './cameraView';
import type { CameraSubject } from './framing';
import {
  addScaledVector,
  createVector,
  getDotProduct,
  getRectCenter,
  type Point,
  type Rect,
  type Vector,
} from '../geometry/vectors';

const ORBIT_RADIANS_PER_DP = 0.011;
/** Limits of the size of a texture pixel on the screen. */
const MIN_SCALE_DP = 4;
const MAX_SCALE_DP = 80;

/**
 * The camera of one view. Pan and zoom shift and scale the image without moving the eye, so the
 * pixel between two fingers stays there at any depth. Zoom is relative to the fit, so a changed
 * `fitRect` reframes.
 */
export class OrbitCamera {
  private fitRect: Rect = { x: 0, y: 0, width: 0, height: 0 };
  private subject: CameraSubject;
  private orientation: Orientation;
  /** The position that appears at the center of `fitRect`. */
  private pivot: Vector;
  private zoom = 1;

  constructor(subject: CameraSubject) {
    this.subject = subject;
    this.orientation = subject.orientation;
    this.pivot = subject.center;
  }

  getView(): CameraView {
    const center = getRectCenter(this.fitRect);
    const view = {
      ...this.orientation,
      target: this.subject.center,
      distance: this.subject.distance,
      center: { x: 0, y: 0 },
      scale: this.getFitScale() * this.zoom,
    };
    const shift = projectPosition(view, this.pivot);
    return { ...view, center: { x: center.x - shift.x, y: center.y - shift.y } };
  }

  setFitRect(fitRect: Rect): void {
    this.fitRect = fitRect;
  }

  /** Discards zoom and pan, and keeps the orientation. */
  frameSubject(subject: CameraSubject): void {
    this.subject = subject;
    this.pivot = subject.center;
    this.zoom = 1;
  }

  resetView(): void {
    this.frameSubject(this.subject);
    this.orientation = this.subject.orientation;
  }

  setOrientation(orientation: Orientation): void {
    this.orientation = orientation;
    this.movePivot(0, 0);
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
    const view = this.getView();
    const { scale } = view;
    const center = getRectCenter(this.fitRect);
    const fitScale = this.getFitScale();
    const nextScale = clamp(
      scale * zoomFactor,
      Math.min(MIN_SCALE_DP, fitScale, scale),
      Math.max(MAX_SCALE_DP, fitScale, scale),
    );
    this.zoom = nextScale / fitScale;
    const fromScale = getScaleAtPosition(view, this.pivot);
    const toScale = (fromScale * nextScale) / scale;
    this.movePivot(
      (from.x - center.x) / fromScale - (to.x - center.x) / toScale,
      (to.y - center.y) / toScale - (from.y - center.y) / fromScale,
    );
  }

  private movePivot(rightDistance: number, upDistance: number): void {
    const { right, up } = getViewAxes(this.orientation);
    this.movePivotAlong(right, rightDistance);
    this.movePivotAlong(up, upDistance);
  }

  private movePivotAlong(direction: Vector, distance: number): void {
    const { center, size } = this.subject.panBounds;
    const magnitudes = createVector((axis) => Math.abs(direction[axis]));
    const limit = getDotProduct(size, magnitudes) / 2;
    const offset = getDotProduct(addScaledVector(this.pivot, center, -1), direction);
    const nextOffset = clamp(offset + distance, -limit, limit);
    this.pivot = addScaledVector(this.pivot, direction, nextOffset - offset);
  }

  private getFitScale(): number {
    const { width, height } = this.subject.size;
    // Panels can cover the whole surface, which leaves fitRect with a negative size.
    return Math.max(1, Math.min(this.fitRect.width / width, this.fitRect.height / height));
  }
}
