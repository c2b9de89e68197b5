import { buf as computeCrc32 } from 'crc-32';

import { type Color, SKIN_MODELS, type SkinTexture } from './types';

export const TEXTURE_SIZE = 64;
export const PIXEL_COUNT = TEXTURE_SIZE * TEXTURE_SIZE;
export const TEXTURE_BYTE_LENGTH = PIXEL_COUNT * 4;
export const TRANSPARENT: Color = 0;

export function createBlankPixels(): Uint8Array {
  return new Uint8Array(TEXTURE_BYTE_LENGTH);
}

export function getPixelIndex(x: number, y: number): number {
  return y * TEXTURE_SIZE + x;
}

export function getPixelX(pixelIndex: number): number {
  return pixelIndex % TEXTURE_SIZE;
}

export function getPixelY(pixelIndex: number): number {
  return Math.floor(pixelIndex / TEXTURE_SIZE);
}

export function getPixelColor(pixels: Uint8Array, pixelIndex: number): Color {
  const offset = pixelIndex * 4;
  return (
    ((pixels[offset] << 24) |
      (pixels[offset + 1] << 16) |
      (pixels[offset + 2] << 8) |
      pixels[offset + 3]) >>>
    0
  );
}

export function setPixelColor(pixels: Uint8Array, pixelIndex: number, color: Color): void {
  const offset = pixelIndex * 4;
  pixels[offset] = color >>> 24;
  pixels[offset + 1] = color >>> 16;
  pixels[offset + 2] = color >>> 8;
  pixels[offset + 3] = color;
}

export function getPixelAlpha(pixels: Uint8Array, pixelIndex: number): number {
  return pixels[pixelIndex * 4 + 3];
}

export function setPixelAlpha(pixels: Uint8Array, pixelIndex: number, alpha: number): void {
  pixels[pixelIndex * 4 + 3] = alpha;
}

/**
 * Detects that one record's pixels or model changed. With 32 bits it cannot identify a texture
 * among many: pair it with the record's id.
 */
export function computeTextureChecksum({ pixels, model }: SkinTexture): number {
  return computeCrc32(pixels, SKIN_MODELS.indexOf(model));
}
