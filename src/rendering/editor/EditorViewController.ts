import { Platform } from 'react-native';
import type { Camera } from 'three';

import { type CameraHitTester, createHitTester } from './createHitTester';
import type { DisplayOptions } from './displayOptions';
import { EditorScene, type StageStyle } from './EditorScene';
import { EditorCameras } from '../../core/camera/EditorCameras';
import type { PaintTarget } from '../../core/editor/paintTarget';
import type { Size } from '../../core/geometry/vectors';
import { GestureMachine } from '../../core/gestures/GestureMachine';
import { StrokeTracker } from '../../core/gestures/StrokeTracker';
import { createThreeCamera } from '../gl/createThreeCamera';
import type { Frame, FrameSource } from '../gl/FrameRenderer';

interface Insets {
  top: number;
  bottom: number;
  left: number;
}

interface HistoryHandlers {
  onUndoGesture: () => void;
  onRedoGesture: () => void;
}

/** Keeps framed pixels out of the zones where Android starts its back gesture. */
const SIDE_MARGIN_DP = Platform.OS === 'android' ? 24 : undefined;

/** Connects the gestures, cameras and scene of the paint surface, outside React. */
export class EditorViewController implements FrameSource {
  readonly cameras: EditorCameras;
  readonly machine: GestureMachine;
  private readonly paintTarget: PaintTarget;
  private readonly scene = new EditorScene();
  private readonly strokeTracker: StrokeTracker;
  private findHit: CameraHitTester = () => null;
  private size: Size = { width: 1, height: 1 };
  private insets: Insets = { top: 0, bottom: 0, left: 0 };
  private cachedCamera: Camera | null = null;
  private isTextureStale = true;
  private changeListener: (() => void) | null = null;
  private historyHandlers: HistoryHandlers | null = null;

  constructor(paintTarget: PaintTarget, isMotionReduced: boolean) {
    const cameras = new EditorCameras(isMotionReduced);
    const strokeTracker = new StrokeTracker(
      paintTarget,
      (point) => this.findHit(point, this.getCamera(), this.size),
      this.invalidateTexture,
    );
    this.paintTarget = paintTarget;
    this.cameras = cameras;
    this.strokeTracker = strokeTracker;
    this.machine = new GestureMachine({
      beginStroke(point) {
        // A camera that moved under the finger would smear the stroke.
        cameras.finishTransition();
        return strokeTracker.beginStroke(point);
      },
      extendStroke: (point) => strokeTracker.extendStroke(point),
      commitStroke: () => strokeTracker.commitStroke(),
      cancelStroke: () => strokeTracker.cancelStroke(),
      updateHover: (point) => strokeTracker.updateHover(point),
      dragView: (offset) => cameras.dragView(offset),
      panAndZoom: (from, to, zoomFactor) => cameras.panAndZoom(from, to, zoomFactor),
      undoEdit: () => this.historyHandlers?.onUndoGesture(),
      redoEdit: () => this.historyHandlers?.onRedoGesture(),
    });
    cameras.subscribe(() => {
      this.cachedCamera = null;
      strokeTracker.updateHover(null);
      this.changeListener?.();
    });
  }

  /** Redraws after each change to the pixels. Returns the unsubscribe function. */
  subscribeToPixels(): () => void {
    this.invalidateTexture();
    return this.paintTarget.subscribe(this.invalidateTexture);
  }

  setHistoryHandlers(handlers: HistoryHandlers): void {
    this.historyHandlers = handlers;
  }

  setDisplayOptions(options: DisplayOptions): void {
    this.machine.cancelPointers();
    this.strokeTracker.updateHover(null);
    this.findHit = createHitTester(options);
    this.scene.setDisplayOptions(options);
    this.cameras.setMode(options.mode);
    this.changeListener?.();
  }

  setStageStyle(style: StageStyle): void {
    this.scene.setStageStyle(style);
    this.changeListener?.();
  }

  setInsets(insets: Insets): void {
    this.insets = insets;
    this.updateViewport();
  }

  setSurfaceSize(size: Size): void {
    this.size = size;
    this.updateViewport();
    this.cameras.finishTransition();
  }

  setChangeListener(listener: (() => void) | null): void {
    this.changeListener = listener;
  }

  prepareFrame(timeMs: number): Frame {
    const { cameras, scene } = this;
    cameras.advanceTransition(timeMs);
    if (this.isTextureStale) {
      scene.updateTexture(this.paintTarget.getTexture().pixels, this.strokeTracker.getFootprint());
      this.isTextureStale = false;
    }
    return { scene: scene.root, camera: this.getCamera(), isAnimating: cameras.isAnimating };
  }

  releaseResources(): void {
    this.scene.releaseResources();
  }

  private readonly invalidateTexture = (): void => {
    this.isTextureStale = true;
    this.changeListener?.();
  };

  private getCamera(): Camera {
    return (this.cachedCamera ??= createThreeCamera(this.cameras.getView(), this.size));
  }

  private updateViewport(): void {
    const { top, bottom, left } = this.insets;
    const { width, height } = this.size;
    this.machine.cancelPointers();
    this.cameras.setViewport(
      { x: left, y: top, width: width - left, height: height - top - bottom },
      SIDE_MARGIN_DP,
    );
  }
}
