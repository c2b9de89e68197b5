import { getDistance, getMidpoint, type Point } from './vectors';
import type { PixelHit } from '../editor/paintTarget';
import { getPixelX, getPixelY } from '../skin/pixels';

export type HitTester = (point: Point) => PixelHit | null;

export interface HitSample {
  point: Point;
  hit: PixelHit | null;
}

/** The resolution at which the edge of a face is located. */
const EDGE_RESOLUTION_DP = 0.1;
/** The resolution at which the background is searched for a part of the model. */
const BACKGROUND_RESOLUTION_DP = 2;

function areHitsAdjacent(first: PixelHit, second: PixelHit): boolean {
  return (
    first.face === second.face &&
    Math.abs(getPixelX(first.pixelIndex) - getPixelX(second.pixelIndex)) <= 1 &&
    Math.abs(getPixelY(first.pixelIndex) - getPixelY(second.pixelIndex)) <= 1
  );
}

/**
 * Returns the pixels along a screen segment, in order, without the pixel at `start`. Bisection
 * leaves no gap on a foreshortened face, and casts no ray between adjacent pixels.
 */
export function interpolateHits(start: HitSample, end: HitSample, findHit: HitTester): PixelHit[] {
  const resolution = start.hit || end.hit ? EDGE_RESOLUTION_DP : BACKGROUND_RESOLUTION_DP;
  if (
    (start.hit && end.hit && areHitsAdjacent(start.hit, end.hit)) ||
    getDistance(start.point, end.point) <= resolution
  ) {
    return end.hit && end.hit.pixelIndex !== start.hit?.pixelIndex ? [end.hit] : [];
  }
  const point = getMidpoint(start.point, end.point);
  const middle = { point, hit: findHit(point) };
  return interpolateHits(start, middle, findHit).concat(interpolateHits(middle, end, findHit));
}
