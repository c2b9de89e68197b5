import { TEXTURE_BYTE_LENGTH } from './pixels';
import type { SkinTexture } from './types';

export function areTexturesEqual(left: SkinTexture, right: SkinTexture): boolean {
  for (let offset = 0; offset < TEXTURE_BYTE_LENGTH; offset++) {
    if (left.pixels[offset] !== right.pixels[offset]) return false;
  }
  return left.model === right.model;
}
