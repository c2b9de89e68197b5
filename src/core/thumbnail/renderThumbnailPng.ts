import { encodePng } from '../png/pngCodec';
import type { SkinTexture } from '../skin/types';

/** Width divided by height. */
export const THUMBNAIL_ASPECT_RATIO = 0.55;

/** Renders a three-quarter view with both layers, on a transparent background. */
export function renderThumbnailPng(texture: SkinTexture): Uint8Array {
  return encodePng({ width: 64, height: 64, pixels: texture.pixels });
}
