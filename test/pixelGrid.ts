import { getPixelColor, setPixelColor } from '../src/core/skin/pixels';
import { listRectPixelIndices, type UvRect } from '../src/core/skin/uvLayout';

/** The colors that characters stand for in a text grid. */
export const GRID_COLORS = {
  '.': 0,
  R: 0xff0000ff,
  G: 0x00ff00ff,
  B: 0x0000ffff,
  K: 0x000000ff,
  W: 0xffffffff,
};

/** Splits a text grid into rows at whitespace. */
export function parsePixelGrid(grid: string) {
  return grid.trim().split(/\s+/);
}

/** Returns the rows of `uvRect` as text. A color outside `GRID_COLORS` is `?`. */
export function readPixelGrid(pixels: Uint8Array, uvRect: UvRect) {
  const characters = listRectPixelIndices(uvRect).map(
    (pixelIndex) =>
      Object.keys(GRID_COLORS).find(
        (key) => GRID_COLORS[key] === getPixelColor(pixels, pixelIndex),
      ) ?? '?',
  );
  return Array.from({ length: uvRect.height }, (_, row) =>
    characters.slice(row * uvRect.width, (row + 1) * uvRect.width).join(''),
  );
}

/** Writes a text grid with its top-left corner at `origin`. */
export function writePixelGrid(pixels: Uint8Array, origin: { x: number; y: number }, grid: string) {
  const rows = parsePixelGrid(grid);
  const characters = rows.join('');
  listRectPixelIndices({
    x: origin.x,
    y: origin.y,
    width: rows[0].length,
    height: rows.length,
  }).forEach((pixelIndex, offset) =>
    setPixelColor(pixels, pixelIndex, GRID_COLORS[characters[offset]]),
  );
}
