import { applyPatch, createPatch, type Patch } from './patch';
import { getPixelColor, PIXEL_COUNT, setPixelColor } from '../skin/pixels';
import type { Color, SkinTexture } from '../skin/types';

const ALL_PIXEL_INDICES = Array.from({ length: PIXEL_COUNT }, (_, pixelIndex) => pixelIndex);

function cloneTexture({ pixels, model }: SkinTexture): SkinTexture {
  return { pixels: new Uint8Array(pixels), model };
}

function copyTexture(source: SkinTexture, target: SkinTexture): void {
  target.pixels.set(source.pixels);
  target.model = source.model;
}

/** A texture with a pending stroke that is either committed as a patch or reverted. */
export class PixelBuffer {
  /** Includes the pending stroke. Changed in place. */
  readonly current: SkinTexture;
  /** Excludes the pending stroke. Changed in place. */
  readonly committed: SkinTexture;
  /** Increases whenever `current` changes. */
  revision = 0;
  private readonly pendingIndices = new Set<number>();

  constructor(texture: SkinTexture) {
    this.current = cloneTexture(texture);
    this.committed = cloneTexture(texture);
  }

  /** Returns a copy of the committed texture. */
  createSnapshot(): SkinTexture {
    return cloneTexture(this.committed);
  }

  /** Adds a pixel to the pending stroke, unless the stroke already contains it. */
  writePixel(pixelIndex: number, mapColor: (committedColor: Color) => Color): void {
    if (this.pendingIndices.has(pixelIndex)) return;
    this.pendingIndices.add(pixelIndex);
    const committedColor = getPixelColor(this.committed.pixels, pixelIndex);
    const color = mapColor(committedColor);
    if (color === committedColor) return;
    setPixelColor(this.current.pixels, pixelIndex, color);
    this.revision++;
  }

  /** Returns null if the pending stroke changed no pixel. */
  commitPending(): Patch | null {
    const patch = createPatch(this.committed, this.current, Array.from(this.pendingIndices));
    this.pendingIndices.clear();
    if (patch) copyTexture(this.current, this.committed);
    return patch;
  }

  revertPending(): void {
    if (this.pendingIndices.size === 0) return;
    this.pendingIndices.clear();
    copyTexture(this.committed, this.current);
    this.revision++;
  }

  /** Requires that no stroke is pending. Returns null if `texture` equals the committed one. */
  replaceTexture(texture: SkinTexture): Patch | null {
    const patch = createPatch(this.committed, texture, ALL_PIXEL_INDICES);
    if (patch) this.applyPatch(patch, 'after');
    return patch;
  }

  /** Requires that no stroke is pending. */
  applyPatch(patch: Patch, side: 'before' | 'after'): void {
    applyPatch(this.committed, patch, side);
    copyTexture(this.committed, this.current);
    this.revision++;
  }
}
