import type { Tool } from './types';
import { getPixelAlpha, getPixelColor } from '../../skin/pixels';
import { getFace } from '../../skin/uvLayout';

/** Reads the touched pixel, or the Base pixel beneath it if it is transparent. */
export const pickerTool: Tool = {
  usesColor: false,
  isReadOnly: true,
  getFootprint: (_context, hit) => [hit.pixelIndex],
  onRelease(stroke, { pixelIndex, face }) {
    const { pixels, model } = stroke.texture;
    const baseFace = getFace(model, 'base', face.bodyPart, face.side);
    const baseIndex = baseFace.pixelIndices[face.pixelIndices.indexOf(pixelIndex)];
    const paintedIndex = [pixelIndex, baseIndex].find((index) => getPixelAlpha(pixels, index) > 0);
    if (paintedIndex !== undefined) stroke.pickColor(getPixelColor(pixels, paintedIndex));
  },
};
