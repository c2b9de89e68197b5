import { createAsciiSlug } from '../core/text/createAsciiSlug';
import { normalizeLine, truncateCodePoints } from '../core/text/normalization';

/** At four bytes per code point, a name stays under the file systems' limit of 255 bytes. */
const MAX_STEM_LENGTH = 60;
/** Path and URI syntax, lone surrogates, and bidirectional controls that disguise an extension. */
const FORBIDDEN_CHARACTERS = /[<>:"/\\|?*#%\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

function createSafeStem(stem: string): string {
  const text = normalizeLine(stem.replace(FORBIDDEN_CHARACTERS, '_')).replace(/^[. ]+/, '');
  return truncateCodePoints(text, MAX_STEM_LENGTH).replace(/[. ]+$/, '') || 'skin';
}

/** Keeps the extension and any script, except that a pack is named `<ascii_slug>.mcpack`. */
export function createSafeFileName(name: string): string {
  const extensionIndex = name.lastIndexOf('.');
  const stem = name.slice(0, extensionIndex);
  const extension = name.slice(extensionIndex);
  // Android's intent filters can fail to match a path with a second dot.
  if (extension === '.mcpack')
    return (createAsciiSlug(stem, MAX_STEM_LENGTH) || 'pack') + extension;
  return createSafeStem(stem) + extension;
}
