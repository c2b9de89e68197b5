import type { PackEntry } from './types';
import { areTexturesEqual } from '../skin/areTexturesEqual';
import type { LocalSkin } from '../skin/localSkin';
import type { SkinModel, SkinTexture } from '../skin/types';
import { convertArms, doesArtFitModel } from '../skinEdits/convertArms';
import { fillUnpaintedPixels } from '../skinEdits/fillUnpaintedPixels';

type EntryTexture = Omit<PackEntry, 'id' | 'localName'>;

/** Returns the fields of an entry that has no source skin. */
export function copyDetachedTexture({ pixels, model }: SkinTexture): EntryTexture {
  return { pixels, model, originalPixels: null, sourceSkinId: null, sourceChecksum: null };
}

/** Returns the fields of an entry that is up to date with `skin`. */
export function copySourceTexture(skin: LocalSkin): EntryTexture {
  return { ...copyDetachedTexture(skin), sourceSkinId: skin.id, sourceChecksum: skin.checksum };
}

/** Converts the arms if the art does not fit `model`. The earlier model gets its own pixels back. */
export function changeEntryModel(entry: PackEntry, model: SkinModel): PackEntry {
  if (entry.model === model) return entry;
  if (entry.originalPixels) {
    return { ...entry, model, pixels: entry.originalPixels, originalPixels: null };
  }
  const { pixels } = doesArtFitModel(entry.pixels, model) ? entry : convertArms(entry, model);
  return { ...entry, model, pixels, originalPixels: entry.pixels };
}

export function hasConvertedArms(entry: PackEntry): boolean {
  return !areTexturesEqual(entry, keepOriginalPixels(entry));
}

/** Undoes the arm conversion of `changeEntryModel` and keeps the new model. */
export function keepOriginalPixels(entry: PackEntry): PackEntry {
  return { ...entry, pixels: entry.originalPixels ?? entry.pixels };
}

/** Also fills `originalPixels`, so that choosing the earlier model keeps the fill. */
export function fillEntry(entry: PackEntry): PackEntry {
  const originalModel = entry.model === 'slim' ? 'classic' : 'slim';
  return {
    ...entry,
    pixels: fillUnpaintedPixels(entry).pixels,
    originalPixels:
      entry.originalPixels &&
      fillUnpaintedPixels({ pixels: entry.originalPixels, model: originalModel }).pixels,
  };
}
