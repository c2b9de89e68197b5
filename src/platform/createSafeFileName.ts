import { normalizeLine, normalizeSearchText, truncateCodePoints } from '../core/text/normalization';

/** At four bytes per code point, a name stays under the file systems' limit of 255 bytes. */
const MAX_STEM_LENGTH = 60;
/** Path syntax, URI syntax, and the bidirectional controls that can disguise an extension. */
const FORBIDDEN_CHARACTERS = /[<>:"/\\|?*#%\u202a-\u202e\u2066-\u2069]/g;

function createSafeStem(stem: string): string {
  const text = normalizeLine(stem.replace(FORBIDDEN_CHARACTERS, '_')).replace(/^[. ]+/, '');
  return truncateCodePoints(text, MAX_STEM_LENGTH).replace(/[. ]+$/, '') || 'skin';
}

/** Android's intent filters can fail to match a path with a second dot. */
function createPackStem(stem: string): string {
  const slug = normalizeSearchText(stem).replace(/[^a-z0-9]+/g, '_');
  return slug.slice(0, MAX_STEM_LENGTH).replace(/^_|_$/g, '') || 'pack';
}

/** Keeps the extension and any script, except that a pack is named `<ascii_slug>.mcpack`. */
export function createSafeFileName(name: string): string {
  const extensionIndex = name.lastIndexOf('.');
  const stem = name.slice(0, extensionIndex);
  const extension = name.slice(extensionIndex);
  return (extension === '.mcpack' ? createPackStem(stem) : createSafeStem(stem)) + extension;
}
