import { escapeName } from './packText';

/** Keys must be plain identifiers. Values are escaped, so they can be any text. */
export function formatLang(translations: [key: string, value: string][]): string {
  return translations.map(([key, value]) => `${key}=${escapeName(value)}\n`).join('');
}

/** Returns the values by lowercase key. Comments are dropped, and the last duplicate key wins. */
export function parseLang(text: string): Map<string, string> {
  const translations = new Map<string, string>();
  for (const [line] of text.matchAll(/[^\r\n]+/g)) {
    const [content] = line.split(/##|\t#/, 1);
    const separatorIndex = content.indexOf('=');
    if (separatorIndex < 0) continue;
    translations.set(
      content.slice(0, separatorIndex).trim().toLowerCase(),
      content.slice(separatorIndex + 1).replace(/\\n|~LINEBREAK~/g, '\n'),
    );
  }
  return translations;
}
