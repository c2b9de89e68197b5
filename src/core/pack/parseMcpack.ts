import { createTextureReader, type TextureFailure } from './createTextureReader';
import { InvalidPackError } from './InvalidPackError';
import { openPackArchive, type PackArchive } from './openPackArchive';
import { GEOMETRY_IDS, MANIFEST_PATH, SKIN_LIST_PATH } from './packFormat';
import { coerceObject, coerceText, type JsonObject, parsePackJson } from './packJson';
import { createEntryNameAllocator, createName, MAX_DESCRIPTION_LENGTH } from './packText';
import { readPackIdentity } from './readPackIdentity';
import { readPackText } from './readPackText';
import type { Mcpack } from './types';
import { hasErrorCode } from '../CodedError';
import { assertWithinLimit } from '../limits';
import type { ProgressListener } from '../progress';
import type { DecodedSkin } from '../skin/skinPng';
import type { SkinModel } from '../skin/types';
import { truncateCodePoints } from '../text/normalization';

export type SkippedEntry = TextureFailure & { localName: string };

export type OmittedFeature =
  | 'customGeometry'
  | 'capes'
  | 'animations'
  | 'lockedSkins'
  | 'otherLanguages'
  | 'packIcon'
  | 'otherPacks';

export interface ParsedMcpack {
  /** Entry ids are unique only within the pack. Without `hasValidIdentity` the UUIDs are empty. */
  pack: Mcpack;
  hasValidIdentity: boolean;
  skippedEntries: SkippedEntry[];
  omittedFeatures: OmittedFeature[];
  /** Text that was shortened or given a suffix. */
  changedTexts: { before: string; after: string }[];
  /** Entries whose pixels differ from the file's. */
  adjustedEntries: (DecodedSkin & { localName: string })[];
}

const MODELS_BY_GEOMETRY = new Map<string, SkinModel>([
  [GEOMETRY_IDS.classic.toLowerCase(), 'classic'],
  [GEOMETRY_IDS.slim.toLowerCase(), 'slim'],
  ['geometry.humanoid', 'classic'],
]);

function getDeclaredModel(skin: JsonObject): SkinModel | undefined {
  return MODELS_BY_GEOMETRY.get(coerceText(skin.geometry).trim().toLowerCase());
}

async function readJsonFile(archive: PackArchive, path: string): Promise<JsonObject> {
  return parsePackJson((await archive.readText(path)) ?? '{}', path);
}

function listOmittedFeatures(
  archive: PackArchive,
  skins: JsonObject[],
  hasOtherLanguages: boolean,
): OmittedFeature[] {
  const presence: Record<OmittedFeature, boolean> = {
    customGeometry: skins.some((skin) => skin.geometry && !getDeclaredModel(skin)),
    capes: skins.some((skin) => skin.cape),
    animations: skins.some((skin) => Object.keys(coerceObject(skin.animations)).length > 0),
    lockedSkins: skins.some(
      (skin) => skin.type && coerceText(skin.type).trim().toLowerCase() !== 'free',
    ),
    otherLanguages: hasOtherLanguages,
    packIcon: archive.paths.includes('pack_icon.png'),
    otherPacks: archive.hasOtherPacks,
  };
  return (Object.keys(presence) as OmittedFeature[]).filter((feature) => presence[feature]);
}

async function readPack(
  archive: PackArchive,
  onProgress?: ProgressListener,
): Promise<ParsedMcpack> {
  const manifest = await readJsonFile(archive, MANIFEST_PATH);
  const skinList = await readJsonFile(archive, SKIN_LIST_PATH);
  if (!Array.isArray(skinList.skins)) throw new InvalidPackError({ kind: 'missingSkinList' });
  assertWithinLimit('packEntryCount', skinList.skins.length);
  const skins = skinList.skins.map(coerceObject);
  const text = await readPackText(archive, manifest, skinList);
  const identity = readPackIdentity(manifest);

  const changedTexts: ParsedMcpack['changedTexts'] = [];
  function fitText(before: string, transformText: (text: string) => string): string {
    const after = transformText(before);
    if (after !== before) changedTexts.push({ before, after });
    return after;
  }
  const result: ParsedMcpack = {
    pack: {
      ...(identity ?? { packUuid: '', skinsUuid: '', version: [1, 0, 0] }),
      name: fitText(text.name, createName),
      creator: fitText(text.creator, createName),
      description: fitText(text.description, (value) =>
        truncateCodePoints(value, MAX_DESCRIPTION_LENGTH),
      ),
      entries: [],
    },
    hasValidIdentity: identity !== null,
    skippedEntries: [],
    omittedFeatures: listOmittedFeatures(archive, skins, text.hasOtherLanguages),
    changedTexts,
    adjustedEntries: [],
  };

  const allocateName = createEntryNameAllocator();
  const readTexture = createTextureReader(archive);
  for (const [index, skin] of skins.entries()) {
    const texture = await readTexture(coerceText(skin.texture).trim());
    if ('reason' in texture) {
      result.skippedEntries.push({ ...texture, localName: createName(text.getSkinName(skin)) });
    } else {
      const { pixels, appliedNormalizations } = texture;
      const localName = fitText(text.getSkinName(skin), allocateName);
      const model = getDeclaredModel(skin) ?? texture.model;
      result.pack.entries.push({ id: String(index), localName, model, pixels });
      if (appliedNormalizations.length > 0) result.adjustedEntries.push({ ...texture, localName });
    }
    await onProgress?.({ completedCount: index + 1, totalCount: skins.length });
  }
  return result;
}

/**
 * Reads a .mcpack or .zip, and reports everything in it that the result does not hold.
 * `pack.entries` is empty if no entry is usable. Rejects with `INVALID_PACK` or `LIMIT_EXCEEDED`.
 */
export async function parseMcpack(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<ParsedMcpack> {
  try {
    return await readPack(await openPackArchive(bytes), onProgress);
  } catch (cause) {
    throw hasErrorCode(cause, 'INVALID_ZIP')
      ? new InvalidPackError({ kind: 'invalidArchive' }, { cause })
      : cause;
  }
}
