import { getBrushFootprint } from './brushFootprint';
import type { Tool } from './types';
import { shadeColor } from '../../color/shadeColor';

const BRIGHTNESS_STEP_PERCENT = 6;

export const shadeTool: Tool = {
  usesColor: false,
  getFootprint: getBrushFootprint,
  onMove(stroke, hit) {
    const sign = stroke.settings.shadeDirection === 'lighten' ? 1 : -1;
    stroke.paintPixels(getBrushFootprint(stroke, hit), (color) =>
      shadeColor(color, sign * BRIGHTNESS_STEP_PERCENT),
    );
  },
};
