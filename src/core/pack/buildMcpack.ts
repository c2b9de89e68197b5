import { formatLang } from './langFile';
import {
  DEFAULT_LANG_PATH,
  DEFAULT_LANGUAGE,
  GEOMETRY_IDS,
  getCreatorLangKey,
  getPackNameLangKey,
  getSkinLangKey,
  MANIFEST_PATH,
  SKIN_LIST_PATH,
} from './packFormat';
import { escapeName, normalizeDescription, normalizeName } from './packText';
import type { Mcpack, McpackEntry } from './types';
import { assertWithinLimit } from '../limits';
import type { ProgressListener } from '../progress';
import { encodeSkinPng } from '../skin/skinPng';
import type { SkinModel } from '../skin/types';
import { createAsciiSlug } from '../text/createAsciiSlug';
import { buildZip, type ZipFile } from '../zip/buildZip';

const ID_PREFIX_LENGTH = 8;
const TEXTURE_SUFFIXES: Record<SkinModel, string> = { classic: 'custom', slim: 'customSlim' };

function getIdPrefix(id: string): string {
  return id
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .slice(0, ID_PREFIX_LENGTH);
}

/** The UUID keeps packs with the same name from sharing translation keys in the game. */
function createPackKey({ name, packUuid }: Mcpack): string {
  return `${createAsciiSlug(normalizeName(name)) || 'pack'}_${getIdPrefix(packUuid)}`;
}

/** Keys derive from ids, so a renamed or reordered skin keeps its key in the next export. */
function createSkinKeys(entries: McpackEntry[]): string[] {
  const keys = new Set<string>();
  entries.forEach((entry, index) => {
    const key = `skin${getIdPrefix(entry.id)}`;
    keys.add(keys.has(key) ? `${key}_${index}` : key);
  });
  return [...keys];
}

function createJsonFile(path: string, value: unknown): ZipFile {
  return { path, content: `${JSON.stringify(value, null, 2)}\n` };
}

/** Builds the .mcpack archive of a pack that has passed `validatePack`. */
export async function buildMcpack(
  pack: Mcpack,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const { entries, version } = pack;
  assertWithinLimit('packEntryCount', entries.length);
  const packKey = createPackKey(pack);
  const skinKeys = createSkinKeys(entries);
  const skins = entries.map(({ model }, index) => ({
    localization_name: skinKeys[index],
    geometry: GEOMETRY_IDS[model],
    texture: `${skinKeys[index]}_${TEXTURE_SUFFIXES[model]}.png`,
    type: 'free',
  }));

  const files: ZipFile[] = [
    createJsonFile(MANIFEST_PATH, {
      format_version: 2,
      header: {
        name: escapeName(pack.name),
        description: normalizeDescription(pack.description),
        uuid: pack.packUuid,
        version,
      },
      modules: [{ type: 'skin_pack', uuid: pack.skinsUuid, version }],
      metadata: { authors: [escapeName(pack.creator)] },
    }),
    createJsonFile(SKIN_LIST_PATH, { serialize_name: packKey, localization_name: packKey, skins }),
    createJsonFile('texts/languages.json', [DEFAULT_LANGUAGE]),
    {
      path: DEFAULT_LANG_PATH,
      content: formatLang([
        [getPackNameLangKey(packKey), pack.name],
        [getCreatorLangKey(packKey), pack.creator],
        ...entries.map<[string, string]>((entry, index) => [
          getSkinLangKey(packKey, skinKeys[index]),
          entry.localName,
        ]),
      ]),
    },
  ];
  for (const [index, { pixels, model }] of entries.entries()) {
    files.push({ path: skins[index].texture, content: encodeSkinPng(pixels, model) });
    await onProgress?.({ completedCount: index + 1, totalCount: entries.length });
  }
  return buildZip(files);
}
