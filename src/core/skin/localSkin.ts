import type { SkinModel, SkinTexture } from './types';
import { normalizeLine, truncateCodePoints } from '../text/normalization';

export const MAX_SKIN_NAME_LENGTH = 40;

export const SKIN_SOURCES = ['blank', 'import', 'library', 'player'] as const;
export type SkinSource = (typeof SKIN_SOURCES)[number];

/** A stored skin without its pixels, as lists need it. */
export interface SkinSummary {
  id: string;
  name: string;
  model: SkinModel;
  /** `computeTextureChecksum` of the pixels and the model. */
  checksum: number;
  source: SkinSource;
  sourceRef: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface LocalSkin extends SkinSummary, SkinTexture {}

/** Returns a valid skin name for any text. `suffix` is kept when the text is shortened. */
export function createSkinName(text: string, suffix = ''): string {
  const name = normalizeLine(text) || 'Skin';
  return truncateCodePoints(name, MAX_SKIN_NAME_LENGTH - suffix.length) + suffix;
}
