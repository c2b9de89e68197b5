import { normalizeLine, normalizeSearchText, truncateCodePoints } from './normalization';

test('normalizeLine collapses whitespace and control characters, and composes accents', () => {
  expect(normalizeLine('\ufeff Cafe\u0301\t\0\r\nNoir\u00a0')).toBe('Café Noir');
});

test('normalizeSearchText ignores case, accents, width and stray spaces', () => {
  expect(normalizeSearchText('  ÉLÈVE   İｎｋ ')).toBe('eleve ink');
});

test('truncateCodePoints never splits a surrogate pair', () => {
  expect(truncateCodePoints('a🦊🦊🦊', 2)).toBe('a🦊');
});
