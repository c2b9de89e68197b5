import { getFaceFootprint } from './brushFootprint';
import type { Tool } from './types';
import { listLinePixelIndices } from '../listLinePixelIndices';

/** Redraws the line on each move. Outside the starting face, the line keeps its last end point. */
export const lineTool: Tool = {
  usesColor: true,
  getFootprint: getFaceFootprint,
  onMove(stroke, hit) {
    const { face, pixelIndex: startIndex } = stroke.startHit;
    if (hit.face !== face) return;
    stroke.revertPixels();
    for (const pixelIndex of listLinePixelIndices(startIndex, hit.pixelIndex)) {
      const footprint = getFaceFootprint(stroke, { face, pixelIndex });
      stroke.paintPixels(footprint, () => stroke.settings.color);
    }
  },
};
