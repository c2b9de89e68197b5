import { normalizeSearchText } from './normalization';

/** Returns lowercase ASCII words joined by underscores. Text in another script gives "". */
export function createAsciiSlug(text: string, maxLength = 32): string {
  return normalizeSearchText(text)
    .replace(/[^a-z0-9]+/g, '_')
    .replace(/^_/, '')
    .slice(0, maxLength)
    .replace(/_$/, '');
}
