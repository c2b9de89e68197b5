import type { Color } from '../skin/types';

/** Accepts 3 or 6 digits in either case, with or without `#`, and returns an opaque color. */
export function parseHexColor(text: string): Color | null {
  // NFKC converts the full-width characters that East Asian keyboards produce.
  const digits = /^#?\s*([\da-f]{3}|[\da-f]{6})$/i.exec(text.normalize('NFKC').trim())?.[1];
  if (!digits) return null;
  return Number.parseInt(`${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}ff`, 16);
}

/** Returns `#RRGGBB`. */
export function formatHexColor(color: Color): string {
  return `#${(color >>> 8).toString(16).padStart(6, '0').toUpperCase()}`;
}
