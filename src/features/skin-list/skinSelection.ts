import type { SkinSummary } from '../../core/skin/localSkin';

/** Skins by id, in the order of selection. A search does not change it. */
export type SkinSelection = ReadonlyMap<string, SkinSummary>;

export function createSelection(skins: SkinSummary[] = []): SkinSelection {
  return new Map(skins.map((skin) => [skin.id, skin]));
}

export function toggleSkin(selection: SkinSelection, skin: SkinSummary): SkinSelection {
  const result = new Map(selection);
  if (!result.delete(skin.id)) result.set(skin.id, skin);
  return result;
}
