import type { BoxGrid } from './character';
import type { FaceSide } from '../../src/core/skin/types';
import type { BoxSize } from '../../src/core/skin/uvLayout';

const UPRIGHT_SIDES: FaceSide[] = ['right', 'front', 'left', 'back'];
const HORIZONTAL_SIDES: FaceSide[] = ['top', 'bottom'];

/** Returns each face's rows of palette symbols. */
export function parseBoxGrid(
  grid: BoxGrid,
  { width, height, depth }: BoxSize,
): Record<FaceSide, string[]> {
  const rowsBySide: Record<FaceSide, string[]> = {
    top: [],
    bottom: [],
    right: [],
    front: [],
    left: [],
    back: [],
  };

  function appendLine(line: string, sides: FaceSide[]): void {
    const groups = line.trim().split(' ');
    if (groups.length === 3) groups.splice(2, 0, [...groups[0]].reverse().join(''));
    sides.forEach((side, sideIndex) => {
      const columnCount = side === 'right' || side === 'left' ? depth : width;
      const row = groups.length === 1 ? ''.padEnd(columnCount, groups[0]) : groups[sideIndex];
      if (row?.length !== columnCount) {
        throw new Error(`the ${side} face must have ${columnCount} columns in "${line.trim()}"`);
      }
      rowsBySide[side].push(row);
    });
  }

  const [uprightLines, horizontalLines = ['.']] = grid
    .trim()
    .split('\n\n')
    .map((paragraph) => paragraph.split('\n'));
  if (uprightLines.length > height) {
    throw new Error(`grid must have at most ${height} rows, received ${uprightLines.length}`);
  }
  for (const line of uprightLines) appendLine(line, UPRIGHT_SIDES);
  for (let row = 0; row < depth; row++) {
    appendLine(horizontalLines[row % horizontalLines.length], HORIZONTAL_SIDES);
  }
  return rowsBySide;
}
