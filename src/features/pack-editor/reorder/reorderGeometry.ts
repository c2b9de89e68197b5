import { clamp } from '../../../core/clamp';

/** The height of the areas at the top and bottom of the list in which a drag scrolls it. */
const EDGE_ZONE_DP = 96;
const MAX_SCROLL_SPEED_DP_PER_MS = 1.6;

export interface RowLayout {
  y: number;
  height: number;
}

/** A row takes a neighbor's position once its leading edge passes that neighbor's center. */
export function findTargetIndex(
  fromIndex: number,
  draggedRow: RowLayout,
  getRowLayout: (index: number) => RowLayout | undefined,
): number {
  const getCenterY = (index: number): number => {
    const layout = getRowLayout(index);
    return layout ? layout.y + layout.height / 2 : NaN;
  };
  let index = fromIndex;
  while (draggedRow.y < getCenterY(index - 1)) index--;
  if (index < fromIndex) return index;
  while (draggedRow.y + draggedRow.height > getCenterY(index + 1)) index++;
  return index;
}

/** Returns -1 or 1 if the row at `index` moves up or down to make room, otherwise 0. */
export function getShiftDirection(index: number, fromIndex: number, toIndex: number): number {
  if (index > fromIndex && index <= toIndex) return -1;
  return index < fromIndex && index >= toIndex ? 1 : 0;
}

/**
 * Returns the scroll velocity in dp per millisecond for a row whose center is at `centerY` in the
 * viewport. The list scrolls only in the direction of the drag, so picking up a row does not move it.
 */
export function getAutoScrollVelocity(
  centerY: number,
  viewportHeight: number,
  dragDirection: number,
): number {
  const depth =
    dragDirection < 0 ? EDGE_ZONE_DP - centerY : centerY - (viewportHeight - EDGE_ZONE_DP);
  return dragDirection * MAX_SCROLL_SPEED_DP_PER_MS * clamp(depth / EDGE_ZONE_DP, 0, 1) ** 2;
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}
