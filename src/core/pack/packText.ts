import { normalizeLine, truncateCodePoints } from '../text/normalization';

/** For the pack name, the creator and entry names, in code points. */
export const MAX_NAME_LENGTH = 32;
export const MAX_DESCRIPTION_LENGTH = 200;

const FULL_WIDTH_OFFSET = 0xfee0;

function convertToFullWidth(symbols: string): string {
  return symbols.replace(/[#%\\~]/g, (symbol) =>
    String.fromCharCode(symbol.charCodeAt(0) + FULL_WIDTH_OFFSET),
  );
}

/** Returns single-line text without the game's `§` formatting codes, or "" if none is visible. */
export function normalizeName(text: string): string {
  const name = normalizeLine(text.replace(/§[0-9a-z]?/gi, ''));
  return /[^\s\p{Cf}]/u.test(name) ? name : '';
}

/** Returns a name as a pack file holds it: `.lang` syntax becomes its full-width form. */
export function escapeName(text: string): string {
  return normalizeName(text).replace(/#{2,}|[%\\]|~(?:LINEBREAK~)+/g, convertToFullWidth);
}

/** Returns a description as the manifest holds it. */
export function normalizeDescription(text: string): string {
  return text.split('\n').map(normalizeName).join('\n').trim();
}

/** Two entry names are duplicates if their keys are equal. */
export function getNameKey(name: string): string {
  return escapeName(name).toLowerCase();
}

/** Returns a valid name for any text. `suffix` is kept when the text is shortened. */
export function createName(text: string, suffix = ''): string {
  return truncateCodePoints(normalizeName(text), MAX_NAME_LENGTH - suffix.length) + suffix;
}

/**
 * Returns a function that turns any text into a valid entry name, which differs from
 * `existingNames` and from its earlier results.
 */
export function createEntryNameAllocator(existingNames: string[] = []): (text: string) => string {
  const usedKeys = new Set(existingNames.map(getNameKey));
  const lastSuffixes = new Map<string, number>();
  return (text) => {
    const baseName = createName(text) || 'Skin';
    let name = baseName;
    while (usedKeys.has(getNameKey(name))) {
      const suffix = (lastSuffixes.get(baseName) ?? 1) + 1;
      lastSuffixes.set(baseName, suffix);
      name = createName(baseName, ` ${suffix}`);
    }
    usedKeys.add(getNameKey(name));
    return name;
  };
}
