import { getPixelIndex, getPixelX, getPixelY } from '../skin/pixels';

/** Returns the 8-connected line from `startIndex` to `endIndex`, both included. */
export function listLinePixelIndices(startIndex: number, endIndex: number): number[] {
  const startX = getPixelX(startIndex);
  const startY = getPixelY(startIndex);
  const deltaX = getPixelX(endIndex) - startX;
  const deltaY = getPixelY(endIndex) - startY;
  const stepCount = Math.max(Math.abs(deltaX), Math.abs(deltaY));
  const pixelIndices = [startIndex];
  for (let step = 1; step <= stepCount; step++) {
    const x = startX + Math.round((deltaX * step) / stepCount);
    const y = startY + Math.round((deltaY * step) / stepCount);
    pixelIndices.push(getPixelIndex(x, y));
  }
  return pixelIndices;
}
