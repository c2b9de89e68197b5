import { type CameraView, interpolateViews, SIDE_ORIENTATIONS } from './cameraView';
import { type CameraSubject, getEditorFitRect, getEditorSubject } from './framing';
import { OrbitCamera } from './OrbitCamera';
import type { EditorMode } from '../editor/paintTarget';
import type { Point, Rect } from '../geometry/vectors';
import type { FaceSide } from '../skin/types';

const TRANSITION_DURATION_MS = 220;

/** The 3D and the 2D camera of an editor, and the animated transitions of the current one. */
export class EditorCameras {
  private readonly cameras: Record<EditorMode, OrbitCamera> = {
    '3d': new OrbitCamera(getEditorSubject('3d', 'classic', 'base', null)),
    '2d': new OrbitCamera(getEditorSubject('2d', 'classic', 'base', null)),
  };
  private readonly listeners = new Set<(view: CameraView) => void>();
  private readonly isMotionReduced: boolean;
  private mode: EditorMode = '3d';
  private view = this.cameras['3d'].getView();
  private transition: { from: CameraView; startTimeMs?: number } | null = null;
  /** A transition starts only from a view that has been on the screen. */
  private isViewPresented = false;

  constructor(isMotionReduced: boolean) {
    this.isMotionReduced = isMotionReduced;
  }

  get isAnimating(): boolean {
    return this.transition !== null;
  }

  /** Returns the same object until the view changes. */
  getView(): CameraView {
    return this.view;
  }

  /** Calls `listener` now and after each change. Returns the unsubscribe function. */
  subscribe(listener: (view: CameraView) => void): () => void {
    this.listeners.add(listener);
    listener(this.view);
    return () => void this.listeners.delete(listener);
  }

  setMode(mode: EditorMode): void {
    if (mode === this.mode) return;
    this.mode = mode;
    this.isViewPresented = false;
    this.applyCamera();
  }

  /** `viewport` is the part of the surface that no panel covers. */
  setViewport(viewport: Rect, sideMargin?: number): void {
    this.cameras['3d'].setFitRect(getEditorFitRect('3d', viewport, sideMargin));
    this.cameras['2d'].setFitRect(getEditorFitRect('2d', viewport, sideMargin));
    this.startTransition();
  }

  frameSubject(mode: EditorMode, subject: CameraSubject): void {
    this.cameras[mode].frameSubject(subject);
    if (mode === this.mode) this.startTransition();
  }

  showSide(side: FaceSide): void {
    this.cameras['3d'].setOrientation(SIDE_ORIENTATIONS[side]);
    this.startTransition();
  }

  resetView(): void {
    this.cameras[this.mode].resetView();
    this.startTransition();
  }

  /** Orbits in 3D and pans in 2D. */
  dragView(offset: Point): void {
    if (this.mode === '3d') this.cameras['3d'].orbitBy(offset);
    else this.cameras['2d'].panAndZoom({ x: 0, y: 0 }, offset, 1);
    this.applyCamera();
  }

  panAndZoom(from: Point, to: Point, zoomFactor: number): void {
    this.cameras[this.mode].panAndZoom(from, to, zoomFactor);
    this.applyCamera();
  }

  finishTransition(): void {
    if (this.transition) this.applyCamera();
  }

  /** Call once for each rendered frame. */
  advanceTransition(timeMs: number): void {
    this.isViewPresented = true;
    if (!this.transition) return;
    this.transition.startTimeMs ??= timeMs;
    const progress = (timeMs - this.transition.startTimeMs) / TRANSITION_DURATION_MS;
    if (progress >= 1) return this.applyCamera();
    const finalView = this.cameras[this.mode].getView();
    this.publishView(interpolateViews(this.transition.from, finalView, 1 - (1 - progress) ** 3));
  }

  private startTransition(): void {
    if (this.isMotionReduced || !this.isViewPresented) return this.applyCamera();
    this.transition = { from: this.view };
    this.publishView(this.view);
  }

  private applyCamera(): void {
    this.transition = null;
    this.publishView(this.cameras[this.mode].getView());
  }

  private publishView(view: CameraView): void {
    this.view = view;
    this.listeners.forEach((listener) => listener(view));
  }
}
