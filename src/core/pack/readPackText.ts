import { parseLang } from './langFile';
import type { PackArchive } from './openPackArchive';
import {
  DEFAULT_LANG_PATH,
  getCreatorLangKey,
  getPackNameLangKey,
  getSkinLangKey,
} from './packFormat';
import { coerceArray, coerceObject, coerceText, type JsonObject } from './packJson';
import { normalizeDescription, normalizeName } from './packText';
import type { PackFields } from './types';

/** Longer text is cut before it is normalized, which bounds the work for each entry. */
const MAX_SOURCE_TEXT_LENGTH = 2000;
/** What a manifest holds in place of text that is in the lang file. */
const MANIFEST_PLACEHOLDERS = ['pack.name', 'pack.description'];

/** A pack's text without formatting codes. It may be empty or too long to store. */
export interface PackText extends PackFields {
  hasOtherLanguages: boolean;
  getSkinName(skin: JsonObject): string;
}

function findNonEmptyText(candidates: string[], normalizeText = normalizeName): string {
  return (
    candidates.map((text) => normalizeText(text.slice(0, MAX_SOURCE_TEXT_LENGTH))).find(Boolean) ??
    ''
  );
}

/** Resolves names through the lang file, as the game does, and otherwise from the JSON files. */
export async function readPackText(
  archive: PackArchive,
  manifest: JsonObject,
  skinList: JsonObject,
): Promise<PackText> {
  const langPaths = archive.paths.filter((path) => /^texts\/[^/]+\.lang$/.test(path));
  const langPath =
    langPaths.find((path) => path === DEFAULT_LANG_PATH.toLowerCase()) ??
    langPaths.find((path) => path.startsWith('texts/en_')) ??
    langPaths[0] ??
    DEFAULT_LANG_PATH;
  const translations = parseLang((await archive.readText(langPath)) ?? '');

  const translateKey = (key: string): string => translations.get(key.toLowerCase()) ?? '';
  const readKey = (value: unknown): string => coerceText(value).slice(0, MAX_SOURCE_TEXT_LENGTH);
  // The game's documentation disagrees about which of these two names the lang keys use.
  const packKeys = [skinList.localization_name, skinList.serialize_name].map(readKey);
  const header = coerceObject(manifest.header);
  const readHeaderText = (value: unknown): string => {
    const text = readKey(value);
    return translateKey(text) || (MANIFEST_PLACEHOLDERS.includes(text) ? '' : text);
  };

  return {
    name: findNonEmptyText([
      ...packKeys.map(getPackNameLangKey).map(translateKey),
      readHeaderText(header.name),
      ...packKeys,
    ]),
    creator: findNonEmptyText([
      ...packKeys.map(getCreatorLangKey).map(translateKey),
      coerceArray(coerceObject(manifest.metadata).authors)
        .map(coerceText)
        .filter(Boolean)
        .join(', '),
    ]),
    description: findNonEmptyText([readHeaderText(header.description)], normalizeDescription),
    hasOtherLanguages: langPaths.length > 1,
    getSkinName(skin) {
      const skinKey = readKey(skin.localization_name);
      return findNonEmptyText([
        ...packKeys.map((packKey) => translateKey(getSkinLangKey(packKey, skinKey))),
        skinKey,
        readKey(skin.texture).replace(/\.png$/i, ''),
        'Skin',
      ]);
    },
  };
}
