import { CodedError } from '../CodedError';
import { detectModel } from './detectModel';
import { createExportedPixels } from './exportedPixels';
import {
  createBlankPixels,
  getPixelAlpha,
  getPixelColor,
  getPixelIndex,
  setPixelAlpha,
  setPixelColor,
  TEXTURE_SIZE,
  TRANSPARENT,
} from './pixels';
import { getMirrorPixelIndex } from './symmetry';
import { LAYERS, type SkinModel, type SkinTexture } from './types';
import { listBodyPartPixelIndices, listLayerPixelIndices } from './uvLayout';
import { readPngDimensions } from '../png/pngChunks';
import { decodePng, encodePng } from '../png/pngCodec';

const LEGACY_HEIGHT = 32;

export type SkinNormalization = 'opaqueBackground' | 'legacyLayout' | 'translucentPixels';

export interface DecodedSkin extends SkinTexture {
  appliedNormalizations: SkinNormalization[];
}

export class InvalidDimensionsError extends CodedError<'INVALID_DIMENSIONS'> {
  readonly width: number;
  readonly height: number;

  constructor(width: number, height: number) {
    super('INVALID_DIMENSIONS', `dimensions must be 64x64 or 64x32, received ${width}x${height}`);
    this.width = width;
    this.height = height;
  }
}

/** For a legacy skin the game inspects only the right half, which contains the hat. */
function hasOpaqueBackground(pixels: Uint8Array, height: number): boolean {
  const startX = height === LEGACY_HEIGHT ? TEXTURE_SIZE / 2 : 0;
  for (let y = 0; y < height; y++) {
    for (let x = startX; x < TEXTURE_SIZE; x++) {
      if (getPixelAlpha(pixels, getPixelIndex(x, y)) < 128) return false;
    }
  }
  return true;
}

function clearOuterLayer(pixels: Uint8Array): void {
  for (const pixelIndex of listLayerPixelIndices('classic', 'outer')) {
    setPixelColor(pixels, pixelIndex, TRANSPARENT);
  }
}

function mirrorLegacyLimbs(pixels: Uint8Array): void {
  for (const bodyPart of ['rightArm', 'rightLeg'] as const) {
    for (const pixelIndex of listBodyPartPixelIndices('classic', 'base', bodyPart)) {
      const color = getPixelColor(pixels, pixelIndex);
      setPixelColor(pixels, getMirrorPixelIndex(pixelIndex, 'classic'), color);
    }
  }
}

/**
 * Makes alpha 0 or 255 and returns whether a pixel changed. Classic maps every pixel that Slim
 * does, so the result stays valid when the model is changed later.
 */
function quantizeAlpha(pixels: Uint8Array): boolean {
  let hasChanged = false;
  for (const layer of LAYERS) {
    for (const pixelIndex of listLayerPixelIndices('classic', layer)) {
      const alpha = getPixelAlpha(pixels, pixelIndex);
      if (alpha === 0 || alpha === 255) continue;
      setPixelAlpha(pixels, pixelIndex, layer === 'outer' && alpha < 128 ? 0 : 255);
      hasChanged = true;
    }
  }
  return hasChanged;
}

/** Decodes a 64 × 64 or legacy 64 × 32 skin. Throws `INVALID_PNG` or `INVALID_DIMENSIONS`. */
export function decodeSkinPng(bytes: Uint8Array): DecodedSkin {
  const { width, height } = readPngDimensions(bytes);
  if (width !== TEXTURE_SIZE || (height !== TEXTURE_SIZE && height !== LEGACY_HEIGHT)) {
    throw new InvalidDimensionsError(width, height);
  }
  const pixels = createBlankPixels();
  pixels.set(decodePng(bytes).pixels);

  const appliedNormalizations: SkinNormalization[] = [];
  if (hasOpaqueBackground(pixels, height)) {
    clearOuterLayer(pixels);
    appliedNormalizations.push('opaqueBackground');
  }
  if (height === LEGACY_HEIGHT) {
    mirrorLegacyLimbs(pixels);
    appliedNormalizations.push('legacyLayout');
  }
  const model = height === LEGACY_HEIGHT ? 'classic' : detectModel(pixels);
  if (quantizeAlpha(pixels)) appliedNormalizations.push('translucentPixels');
  return { pixels, model, appliedNormalizations };
}

/** Encodes the 8-bit RGBA file that the game reads. */
export function encodeSkinPng(pixels: Uint8Array, model: SkinModel): Uint8Array {
  return encodePng({
    width: TEXTURE_SIZE,
    height: TEXTURE_SIZE,
    pixels: createExportedPixels({ pixels, model }),
  });
}
