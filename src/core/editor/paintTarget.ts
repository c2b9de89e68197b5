import type { SkinTexture } from '../skin/types';
import type { Face } from '../skin/uvLayout';

export type EditorMode = '3d' | '2d';

/** A pixel under the pointer, on a visible body part of the active layer. */
export interface PixelHit {
  pixelIndex: number;
  face: Face;
}

/** The interface between the views and the tools. No call causes a React render before a commit. */
export interface PaintTarget {
  /** `pixels` is one array, changed in place, that includes the stroke in progress. */
  getTexture(): SkinTexture;
  /** Calls `listener` after the pixels or the model changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Returns the pixel indices to outline for the current tool at `hit`, mirrored ones included. */
  getFootprint(hit: PixelHit): readonly number[];
  beginStroke(hit: PixelHit): void;
  /** The view reports every pixel along the pointer's path, in order and without gaps. */
  extendStroke(hit: PixelHit): void;
  commitStroke(): void;
  cancelStroke(): void;
}
