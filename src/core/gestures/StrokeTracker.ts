import type { PaintTarget, PixelHit } from '../editor/paintTarget';
import { type HitSample, type HitTester, interpolateHits } from '../geometry/interpolateHits';
import type { Point } from '../geometry/vectors';

/** Converts the screen points of a stroke into the pixel hits of a `PaintTarget`. */
export class StrokeTracker {
  private readonly paintTarget: PaintTarget;
  private readonly findHit: HitTester;
  private readonly onFootprintChange: () => void;
  private lastSample: HitSample | null = null;
  private cursorHit: PixelHit | null = null;

  constructor(paintTarget: PaintTarget, findHit: HitTester, onFootprintChange: () => void) {
    this.paintTarget = paintTarget;
    this.findHit = findHit;
    this.onFootprintChange = onFootprintChange;
  }

  /** Returns the pixel indices to outline under the finger or the mouse. */
  getFootprint(): readonly number[] {
    return this.cursorHit ? this.paintTarget.getFootprint(this.cursorHit) : [];
  }

  updateHover(point: Point | null): void {
    this.setCursorHit(point && this.findHit(point));
  }

  /** Returns false, and starts nothing, when `point` hits no pixel. */
  beginStroke(point: Point): boolean {
    const hit = this.findHit(point);
    if (!hit) return false;
    this.lastSample = { point, hit };
    this.paintTarget.beginStroke(hit);
    this.setCursorHit(hit);
    return true;
  }

  extendStroke(point: Point): void {
    if (!this.lastSample) return;
    const sample = { point, hit: this.findHit(point) };
    for (const hit of interpolateHits(this.lastSample, sample, this.findHit)) {
      this.paintTarget.extendStroke(hit);
    }
    this.lastSample = sample;
    this.setCursorHit(sample.hit);
  }

  commitStroke(): void {
    this.clearStroke();
    this.paintTarget.commitStroke();
  }

  cancelStroke(): void {
    this.clearStroke();
    this.paintTarget.cancelStroke();
  }

  private clearStroke(): void {
    this.lastSample = null;
    this.setCursorHit(null);
  }

  private setCursorHit(hit: PixelHit | null): void {
    if (hit?.pixelIndex === this.cursorHit?.pixelIndex) return;
    this.cursorHit = hit;
    this.onFootprintChange();
  }
}
