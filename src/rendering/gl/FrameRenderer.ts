import { type Camera, type Scene, WebGLRenderer } from 'three';

import { polyfillFinalizationRegistry } from './polyfillFinalizationRegistry';
import type { Size } from '../../core/geometry/vectors';

export type GlContext = WebGL2RenderingContext & { endFrameEXP(): void };

export interface Frame {
  scene: Scene;
  camera: Camera;
  /** Requests another frame after this one. */
  isAnimating: boolean;
}

/** The content of a GL view. It holds all state, so it outlives any number of contexts. */
export interface FrameSource {
  /** `listener` is called whenever the image is out of date. */
  setChangeListener(listener: (() => void) | null): void;
  setSurfaceSize(size: Size): void;
  prepareFrame(timeMs: number): Frame;
  /** Frees GPU copies. three uploads them again when another context draws the scene. */
  releaseResources(): void;
}

function createRenderer(gl: GlContext): WebGLRenderer {
  polyfillFinalizationRegistry();
  const { drawingBufferWidth: width, drawingBufferHeight: height } = gl;
  // A phone has no canvas element, and three creates one through `document` unless it is given one.
  const canvas = { width, height, style: {}, addEventListener() {}, removeEventListener() {} };
  const renderer = new WebGLRenderer({
    context: gl,
    canvas: canvas as unknown as HTMLCanvasElement,
  });
  renderer.setSize(width, height, false);
  renderer.setClearColor(0, 0);
  renderer.sortObjects = false;
  return renderer;
}

/** Draws a `FrameSource` into one context: on demand, and at most once per animation frame. */
export class FrameRenderer {
  private readonly gl: GlContext;
  private readonly source: FrameSource;
  private readonly onError: (error: unknown) => void;
  private renderer: WebGLRenderer | null = null;
  private frameRequestId: number | null = null;
  private isActive = false;

  constructor(gl: GlContext, source: FrameSource, onError: (error: unknown) => void) {
    this.gl = gl;
    this.source = source;
    this.onError = onError;
    source.setChangeListener(this.requestFrame);
  }

  /** Activation redraws, because a phone may have discarded the last image. */
  setActive(isActive: boolean): void {
    this.isActive = isActive;
    if (this.frameRequestId !== null) cancelAnimationFrame(this.frameRequestId);
    this.frameRequestId = null;
    this.requestFrame();
  }

  dispose(): void {
    this.setActive(false);
    this.source.setChangeListener(null);
    this.source.releaseResources();
    this.renderer?.dispose();
  }

  private readonly requestFrame = (): void => {
    if (this.isActive) this.frameRequestId ??= requestAnimationFrame(this.renderFrame);
  };

  private readonly renderFrame = (timeMs: number): void => {
    try {
      // Construction makes blocking calls, which freeze JavaScript while iOS is inactive.
      this.renderer ??= createRenderer(this.gl);
      const { scene, camera, isAnimating } = this.source.prepareFrame(timeMs);
      this.frameRequestId = null;
      this.renderer.render(scene, camera);
      this.gl.endFrameEXP();
      if (isAnimating) this.requestFrame();
    } catch (error) {
      this.setActive(false);
      this.onError(error);
    }
  };
}
