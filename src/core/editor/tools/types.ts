import type { Color, SkinTexture } from '../../skin/types';
import type { Face } from '../../skin/uvLayout';
import type { EditorSettings } from '../editorSettings';
import type { PixelHit } from '../paintTarget';

export interface ToolContext {
  settings: EditorSettings;
  /** Excludes the stroke in progress. */
  texture: SkinTexture;
  /** Whether `face` is on the active layer and on a visible body part. */
  isFaceEditable(face: Face): boolean;
}

/** An edit in progress. It keeps the settings with which it began. */
export interface Stroke extends ToolContext {
  startHit: PixelHit;
  /**
   * Replaces the color of each pixel, and with symmetry of its mirror pixel, by the result of
   * `mapColor`. A pixel is written at most once per stroke.
   */
  paintPixels(pixelIndices: readonly number[], mapColor: (color: Color) => Color): void;
  /** Reverts every pixel that this stroke has painted. */
  revertPixels(): void;
  pickColor(color: Color): void;
}

export interface Tool {
  /** Whether the tool paints with the current color. */
  usesColor: boolean;
  /** Whether the tool only reads pixels, so that symmetry does not apply. */
  isReadOnly?: boolean;
  /** Returns the pixel indices that the tool affects at `hit`, before symmetry. */
  getFootprint(context: ToolContext, hit: PixelHit): readonly number[];
  /** Called for each pixel on the pointer's path, including the first. */
  onMove?(stroke: Stroke, hit: PixelHit): void;
  /** Called with the last pixel, unless the stroke is cancelled. */
  onRelease?(stroke: Stroke, hit: PixelHit): void;
}
