import type { SkinModel } from '../skin/types';

export const MANIFEST_PATH = 'manifest.json';
export const SKIN_LIST_PATH = 'skins.json';
export const DEFAULT_LANGUAGE = 'en_US';
export const DEFAULT_LANG_PATH = `texts/${DEFAULT_LANGUAGE}.lang`;

export const GEOMETRY_IDS: Record<SkinModel, string> = {
  classic: 'geometry.humanoid.custom',
  slim: 'geometry.humanoid.customSlim',
};

export function getPackNameLangKey(packKey: string): string {
  return `skinpack.${packKey}`;
}

export function getCreatorLangKey(packKey: string): string {
  return `skinpack.${packKey}.by`;
}

export function getSkinLangKey(packKey: string, skinKey: string): string {
  return `skin.${packKey}.${skinKey}`;
}
