export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('')
    .trimEnd();
}

/** Returns single-line NFC text: runs of whitespace and control characters become one space. */
export function normalizeLine(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Returns the form in which searches compare text: without case, accents or stray spaces. */
export function normalizeSearchText(text: string): string {
  return normalizeLine(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, ''),
  );
}
