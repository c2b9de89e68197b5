import { colord } from 'colord';

import { clamp } from '../clamp';
import type { Color } from '../skin/types';

const HIGHLIGHT_HUE_DEGREES = 60;
const SHADOW_HUE_DEGREES = 240;
const HUE_DEGREES_PER_PERCENT = 0.4;
const SATURATION_PER_PERCENT = 0.6;
/** Below this saturation its shift fades out, so that grays stay gray. */
const FULL_SHIFT_SATURATION_PERCENT = 20;

/**
 * Adds `brightnessPercent` to the HSV value. A highlight gets paler and yellower, and a shadow more
 * saturated and bluer. HSL lightness would turn a pale color vivid instead of darker. A transparent
 * color is returned unchanged.
 */
export function shadeColor(color: Color, brightnessPercent: number): Color {
  if ((color & 0xff) === 0 || brightnessPercent === 0) return color;
  const { h, s, v } = colord({
    r: color >>> 24,
    g: (color >>> 16) & 0xff,
    b: (color >>> 8) & 0xff,
  }).toHsv();
  const targetHue = brightnessPercent > 0 ? HIGHLIGHT_HUE_DEGREES : SHADOW_HUE_DEGREES;
  const hueDistance = ((targetHue - h + 540) % 360) - 180;
  const maxHueShift = Math.abs(brightnessPercent) * HUE_DEGREES_PER_PERCENT;
  const saturationShift =
    -brightnessPercent * SATURATION_PER_PERCENT * Math.min(1, s / FULL_SHIFT_SATURATION_PERCENT);
  // At the maximum value, only desaturation can lighten a color.
  const excessValue = Math.max(0, v + brightnessPercent - 100);
  const { r, g, b } = colord({
    h: h + clamp(hueDistance, -maxHueShift, maxHueShift),
    s: s + saturationShift - excessValue,
    v: v + brightnessPercent,
  }).toRgb();
  return ((r << 24) | (g << 16) | (b << 8) | 0xff) >>> 0;
}
