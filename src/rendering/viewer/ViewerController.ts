import { ViewerScene } from './ViewerScene';
import { DragInertia } from '../../core/camera/DragInertia';
import { PREVIEW_SUBJECT } from '../../core/camera/framing';
import { OrbitCamera } from '../../core/camera/OrbitCamera';
import { type PoseId, POSES } from '../../core/geometry/poses';
import type { Size } from '../../core/geometry/vectors';
import { GestureMachine } from '../../core/gestures/GestureMachine';
import type { SkinTexture } from '../../core/skin/types';
import { createThreeCamera } from '../gl/createThreeCamera';
import type { Frame, FrameSource } from '../gl/FrameRenderer';

/** Motion resumes where it stopped after the screen was covered or the app was inactive. */
const MAX_FRAME_INTERVAL_MS = 100;

/** Connects the gestures, camera, pose and scene of the preview, outside React. */
export class ViewerController implements FrameSource {
  readonly machine: GestureMachine;
  private readonly scene = new ViewerScene();
  private readonly camera = new OrbitCamera(PREVIEW_SUBJECT);
  private readonly inertia = new DragInertia();
  private readonly isMotionReduced: boolean;
  private size: Size = { width: 1, height: 1 };
  private poseId: PoseId = 'stand';
  private poseTimeMs = 0;
  /** Null unless the previous frame was part of a motion. */
  private previousFrameTimeMs: number | null = null;
  private changeListener: (() => void) | null = null;

  constructor(isMotionReduced: boolean) {
    const { camera, inertia } = this;
    this.isMotionReduced = isMotionReduced;
    this.machine = new GestureMachine({
      beginStroke: () => {
        inertia.stopMotion();
        return false;
      },
      dragView: (offset, timeMs) => {
        inertia.recordDrag(offset.x, timeMs);
        camera.orbitBy(offset);
        this.changeListener?.();
      },
      releaseDrag: (timeMs) => {
        if (!isMotionReduced) inertia.releaseDrag(timeMs);
        if (inertia.isMoving) this.changeListener?.();
      },
      panAndZoom: (from, to, zoomFactor) => {
        camera.panAndZoom(from, to, zoomFactor);
        this.changeListener?.();
      },
    });
  }

  setSkin(texture: SkinTexture, isOuterVisible: boolean): void {
    this.scene.setSkin(texture, isOuterVisible);
    this.changeListener?.();
  }

  setPose(poseId: PoseId): void {
    this.poseId = poseId;
    this.poseTimeMs = 0;
    this.changeListener?.();
  }

  setSurfaceSize(size: Size): void {
    this.size = size;
    this.camera.setFitRect({ x: 0, y: 0, ...size });
  }

  setChangeListener(listener: (() => void) | null): void {
    this.changeListener = listener;
  }

  prepareFrame(timeMs: number): Frame {
    const { scene, camera, inertia } = this;
    const frameIntervalMs = timeMs - (this.previousFrameTimeMs ?? timeMs);
    const elapsedMs = Math.min(frameIntervalMs, MAX_FRAME_INTERVAL_MS);
    const periodMs = this.isMotionReduced ? undefined : POSES[this.poseId].periodMs;
    this.poseTimeMs += elapsedMs;
    scene.setPose(this.poseId, periodMs ? Math.cos((2 * Math.PI * this.poseTimeMs) / periodMs) : 1);
    camera.orbitBy({ x: inertia.advanceMotion(elapsedMs), y: 0 });

    const isAnimating = periodMs !== undefined || inertia.isMoving;
    this.previousFrameTimeMs = isAnimating ? timeMs : null;
    return {
      scene: scene.root,
      camera: createThreeCamera(camera.getView(), this.size),
      isAnimating,
    };
  }

  releaseResources(): void {
    this.scene.releaseResources();
  }
}
