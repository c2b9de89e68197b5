import type { DecodedSkin, SkinNormalization } from '../../core/skin/skinPng';
import { formatCount } from '../../ui/formatting';

const DESCRIPTIONS: Record<SkinNormalization, string> = {
  legacyLayout: 'Converted from 64×32',
  opaqueBackground: 'Solid background removed',
  translucentPixels: 'See-through pixels made solid or clear',
};

/** Returns one line for each kind of normalization, or an empty string if there was none. */
export function describeAdjustments(skins: readonly DecodedSkin[]): string {
  const normalizations = skins.flatMap((skin) => skin.appliedNormalizations);
  return Object.entries(DESCRIPTIONS)
    .flatMap(([normalization, description]) => {
      const skinCount = normalizations.filter((applied) => applied === normalization).length;
      if (skinCount === 0) return [];
      return skins.length === 1
        ? `${description}.`
        : `${description} (${formatCount(skinCount, 'skin')}).`;
    })
    .join('\n');
}
