import { getBrushFootprint } from './brushFootprint';
import type { Tool } from './types';

export const brushTool: Tool = {
  usesColor: true,
  getFootprint: getBrushFootprint,
  onMove(stroke, hit) {
    stroke.paintPixels(getBrushFootprint(stroke, hit), () => stroke.settings.color);
  },
};
