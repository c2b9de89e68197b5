import { getBrushFootprint } from './brushFootprint';
import type { Tool } from './types';
import { TRANSPARENT } from '../../skin/pixels';

export const eraserTool: Tool = {
  usesColor: false,
  getFootprint: getBrushFootprint,
  onMove(stroke, hit) {
    stroke.paintPixels(getBrushFootprint(stroke, hit), () => TRANSPARENT);
  },
};
