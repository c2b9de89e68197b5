import { colord } from 'colord';

import { clamp } from '../clamp';
import type { Color } from '../skin/types';

const HIGHLIGHT_HUE_DEGREES = 60;
const SHADOW_HUE_DEGREES = 240;
const HUE_DEGREES_PER_PERCENT = 0.5;

/**
 * Adds `lightnessPercent` to the HSL lightness, and shifts the hue toward yellow when it is positive
 * and toward blue when it is negative. A transparent color is returned unchanged.
 */
export function shadeColor(color: Color, lightnessPercent: number): Color {
  if ((color & 0xff) === 0 || lightnessPercent === 0) return color;
  const { h, s, l } = colord({
    r: color >>> 24,
    g: (color >>> 16) & 0xff,
    b: (color >>> 8) & 0xff,
  }).toHsl();
  const targetHue = lightnessPercent > 0 ? HIGHLIGHT_HUE_DEGREES : SHADOW_HUE_DEGREES;
  const hueDistance = ((targetHue - h + 540) % 360) - 180;
  const maxHueShift = Math.abs(lightnessPercent) * HUE_DEGREES_PER_PERCENT;
  const hueShift = clamp(hueDistance, -maxHueShift, maxHueShift);
  const { r, g, b } = colord({ h: h + hueShift, s, l: l + lightnessPercent }).toRgb();
  return ((r << 24) | (g << 16) | (b << 8) | 0xff) >>> 0;
}
