import { getPixelColor, setPixelColor } from '../skin/pixels';
import type { SkinModel, SkinTexture } from '../skin/types';

/** The number of values in `Patch.entries` per changed pixel. */
const PATCH_ENTRY_LENGTH = 3;

/** A committed, invertible edit. */
export interface Patch {
  /** The pixel index, the color before and the color after, for each changed pixel. */
  entries: Uint32Array;
  modelBefore: SkinModel;
  modelAfter: SkinModel;
}

/** Compares the textures at the distinct `pixelIndices`. Returns null if nothing differs. */
export function createPatch(
  before: SkinTexture,
  after: SkinTexture,
  pixelIndices: readonly number[],
): Patch | null {
  const entries = new Uint32Array(pixelIndices.length * PATCH_ENTRY_LENGTH);
  let length = 0;
  for (const pixelIndex of pixelIndices) {
    const colorBefore = getPixelColor(before.pixels, pixelIndex);
    const colorAfter = getPixelColor(after.pixels, pixelIndex);
    if (colorBefore === colorAfter) continue;
    entries[length++] = pixelIndex;
    entries[length++] = colorBefore;
    entries[length++] = colorAfter;
  }
  if (length === 0 && before.model === after.model) return null;
  return { entries: entries.slice(0, length), modelBefore: before.model, modelAfter: after.model };
}

/** Writes one side of `patch` into `texture`: `before` undoes it and `after` redoes it. */
export function applyPatch(texture: SkinTexture, patch: Patch, side: 'before' | 'after'): void {
  const { entries } = patch;
  const colorOffset = side === 'before' ? 1 : 2;
  for (let offset = 0; offset < entries.length; offset += PATCH_ENTRY_LENGTH) {
    setPixelColor(texture.pixels, entries[offset], entries[offset + colorOffset]);
  }
  texture.model = side === 'before' ? patch.modelBefore : patch.modelAfter;
}

export function isModelChange(patch: Patch): boolean {
  return patch.modelBefore !== patch.modelAfter;
}
