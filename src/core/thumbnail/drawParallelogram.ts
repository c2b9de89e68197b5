import { getRowOffset, type IndexedImage, TRANSPARENT_PALETTE_INDEX } from './indexedImage';

/** Slightly off center, so that no sample lies on an edge that two faces share. */
const SAMPLE_OFFSET = 0.5001;

export type ImageVector = readonly [x: number, y: number];

/** A grid of texels in image coordinates. */
export interface Parallelogram {
  /** The outer corner of the first texel. */
  origin: ImageVector;
  columnStep: ImageVector;
  rowStep: ImageVector;
  columnCount: number;
  rowCount: number;
}

/**
 * Draws the row-major `paletteIndices`, skipping transparent ones. `parallelogram` must lie inside
 * `image`. Each texel takes one native fill per scanline, because Hermes interprets pixel loops.
 */
export function drawParallelogram(
  image: IndexedImage,
  parallelogram: Parallelogram,
  paletteIndices: Uint8Array,
): void {
  const { ceil, max, min } = Math;
  const { scanlines } = image;
  const { columnCount, rowCount } = parallelogram;
  const [originX, originY] = parallelogram.origin;
  const [columnX, columnY] = parallelogram.columnStep;
  const [rowX, rowY] = parallelogram.rowStep;

  // The texel coordinates (u, v) are linear in the image coordinates (x, y).
  const determinant = columnX * rowY - columnY * rowX;
  const uPerX = rowY / determinant;
  const uPerY = -rowX / determinant;
  const vPerX = -columnY / determinant;
  const vPerY = columnX / determinant;
  // The reciprocal keeps the sign of zero, which a horizontal edge produces.
  const columnExitEdge = 1 / uPerX > 0 ? 1 : 0;
  const rowExitEdge = 1 / vPerX > 0 ? 1 : 0;

  const minY = originY + min(0, columnY * columnCount) + min(0, rowY * rowCount);
  const maxY = originY + max(0, columnY * columnCount) + max(0, rowY * rowCount);
  for (let y = Math.floor(minY); y < maxY; y++) {
    const rowOffset = getRowOffset(image, y);
    const startU = (SAMPLE_OFFSET - originX) * uPerX + (y + SAMPLE_OFFSET - originY) * uPerY;
    const startV = (SAMPLE_OFFSET - originX) * vPerX + (y + SAMPLE_OFFSET - originY) * vPerY;
    const startX = max(
      ((1 - columnExitEdge) * columnCount - startU) / uPerX,
      ((1 - rowExitEdge) * rowCount - startV) / vPerX,
    );
    const endX = min(
      (columnExitEdge * columnCount - startU) / uPerX,
      (rowExitEdge * rowCount - startV) / vPerX,
    );
    for (let x = ceil(startX); x < endX;) {
      const column = (startU + x * uPerX) | 0;
      const row = (startV + x * vPerX) | 0;
      const columnExitX = (column + columnExitEdge - startU) / uPerX;
      const rowExitX = (row + rowExitEdge - startV) / vPerX;
      const exitX = columnExitX < rowExitX ? columnExitX : rowExitX;
      const spanEndX = (exitX > x ? exitX | 0 : x) + 1;
      const paletteIndex = paletteIndices[row * columnCount + column];
      if (paletteIndex > TRANSPARENT_PALETTE_INDEX) {
        scanlines.fill(paletteIndex, rowOffset + x, rowOffset + spanEndX);
      }
      x = spanEndX;
    }
  }
}
