import type { FlashListRef } from '@shopify/flash-list';

import { findTargetIndex, getAutoScrollVelocity } from './reorderGeometry';
import { clamp } from '../../../core/clamp';

/** After a stall, one frame must not scroll past rows that were never shown. */
const MAX_FRAME_DURATION_MS = 50;

export interface DragState {
  fromIndex: number;
  toIndex: number;
  rowHeight: number;
}

export interface DragListener {
  /** Called at the start and whenever `toIndex` changes. */
  onTargetChange(state: DragState): void;
  /** `top` is the dragged row's position in the viewport. */
  onMove(top: number): void;
}

export interface DragController {
  /** `pointerY` is in window coordinates. */
  movePointer(pointerY: number): void;
  /** Stops scrolling and returns the final state. */
  stopDrag(): DragState;
}

/** Tracks one drag of the row at `fromIndex`, and scrolls the list while the row is near an edge. */
export function createDragController<Item>(
  list: FlashListRef<Item>,
  fromIndex: number,
  startPointerY: number,
  listener: DragListener,
): DragController {
  /** Returns the position of the viewport's top edge in the coordinates of `getLayout`. */
  const getViewportY = (): number => list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const { y, height } = list.getLayout(fromIndex) ?? { y: 0, height: 0 };
  const startTop = y - getViewportY();
  let top = startTop;
  let state: DragState = { fromIndex, toIndex: fromIndex, rowHeight: height };
  let lastFrameMs = performance.now();
  let frameId = requestAnimationFrame(scrollOneFrame);

  function updateTarget(): void {
    const toIndex = findTargetIndex(fromIndex, { y: top + getViewportY(), height }, list.getLayout);
    if (toIndex === state.toIndex) return;
    state = { ...state, toIndex };
    listener.onTargetChange(state);
  }

  function scrollOneFrame(): void {
    const durationMs = Math.min(performance.now() - lastFrameMs, MAX_FRAME_DURATION_MS);
    lastFrameMs = performance.now();
    const velocity = getAutoScrollVelocity(
      top + height / 2,
      list.getWindowSize().height,
      Math.sign(top - startTop),
    );
    if (velocity !== 0) {
      const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + velocity * durationMs);
      list.scrollToOffset({ offset, animated: false });
    }
    updateTarget();
    frameId = requestAnimationFrame(scrollOneFrame);
  }

  listener.onMove(top);
  listener.onTargetChange(state);

  return {
    movePointer(pointerY) {
      top = clamp(
        startTop + pointerY - startPointerY,
        -height / 2,
        list.getWindowSize().height - height / 2,
      );
      listener.onMove(top);
    },
    stopDrag() {
      cancelAnimationFrame(frameId);
      updateTarget();
      return state;
    },
  };
}
