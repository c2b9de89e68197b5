import type { Palette } from './character';
import { parseHexColor } from '../../src/core/color/hexColor';
import { TRANSPARENT } from '../../src/core/skin/pixels';
import type { Color } from '../../src/core/skin/types';

export function getPaletteColor(palette: Palette, symbol: string): Color {
  if (symbol === '.') return TRANSPARENT;
  const colors = Object.entries(palette)
    .filter(([symbols]) => symbols.includes(symbol))
    .map(([symbols, ramp]) => parseHexColor(ramp[symbols.indexOf(symbol)] ?? ''));
  if (colors.length !== 1 || colors[0] === null) {
    throw new Error(`palette must define exactly one hex color for symbol "${symbol}"`);
  }
  return colors[0];
}
