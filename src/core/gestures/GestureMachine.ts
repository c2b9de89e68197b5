import { getDistance, getMidpoint, type Point } from '../geometry/vectors';

export interface PointerSample extends Point {
  id: number;
  timeMs: number;
}

/** A finger and a pen count as `primary`. */
export type PointerButton = 'primary' | 'middle' | 'secondary';

/** Receives the recognized gestures. A view without tools omits the optional members. */
export interface GestureListener {
  /** Returns false when `point` is on the background, which starts a drag instead. */
  beginStroke(point: Point): boolean;
  extendStroke?(point: Point): void;
  commitStroke?(): void;
  cancelStroke?(): void;
  /** `point` is null when the mouse has left the view. */
  updateHover?(point: Point | null): void;
  undoEdit?(): void;
  redoEdit?(): void;
  dragView(offset: Point, timeMs: number): void;
  releaseDrag?(timeMs: number): void;
  panAndZoom(from: Point, to: Point, zoomFactor: number): void;
}

/** An interrupted stroke with a shorter path is treated as accidental. */
const MIN_KEPT_STROKE_DP = 12;
/** A finger that rolls less than this during a tap paints no second pixel. */
const STROKE_SLOP_DP = 3;
const TAP_DOWN_WINDOW_MS = 100;
const TAP_DURATION_MS = 250;
const TAP_SLOP_DP = 8;
/** Bounds the zoom factor of fingers that nearly coincide. */
const MIN_PINCH_SPAN_DP = 10;

interface TrackedPointer {
  start: PointerSample;
  current: Point;
  /** The position at the last `panAndZoom` call. */
  anchor: Point;
}

type GestureState =
  | { name: 'idle' | 'drag' | 'pan' }
  | { name: 'stroke'; pathLength: number; hasLeftSlop: boolean }
  /** Several fingers that can still become a tap. The camera stays still meanwhile. */
  | { name: 'multiTap'; startTimeMs: number; fingerCount: number }
  | { name: 'pinch' };

function isWithinTapSlop({ start, current }: TrackedPointer): boolean {
  return getDistance(start, current) < TAP_SLOP_DP;
}

function getPinchSpan(first: Point, second: Point): number {
  return Math.max(getDistance(first, second), MIN_PINCH_SPAN_DP);
}

/** Turns pointer events from any platform into strokes, camera moves, undo and redo. */
export class GestureMachine {
  private readonly listener: GestureListener;
  private readonly pointers = new Map<number, TrackedPointer>();
  private state: GestureState = { name: 'idle' };

  constructor(listener: GestureListener) {
    this.listener = listener;
  }

  hasPointer(pointerId: number): boolean {
    return this.pointers.has(pointerId);
  }

  pressPointer(sample: PointerSample, button: PointerButton = 'primary'): void {
    // A repeated id means that the platform dropped the release.
    if (this.pointers.has(sample.id)) this.cancelPointers();
    this.pointers.set(sample.id, { start: sample, current: sample, anchor: sample });
    if (this.pointers.size > 1) {
      this.beginMultiTouch(sample.timeMs);
    } else if (button === 'primary' && this.listener.beginStroke(sample)) {
      this.state = { name: 'stroke', pathLength: 0, hasLeftSlop: false };
    } else {
      this.state = { name: button === 'middle' ? 'pan' : 'drag' };
    }
  }

  movePointer(sample: PointerSample): void {
    const pointer = this.pointers.get(sample.id);
    if (!pointer) return;
    const { state, listener } = this;
    const previous = pointer.current;
    if (sample.x === previous.x && sample.y === previous.y) return;
    pointer.current = sample;
    if (state.name === 'stroke') {
      state.pathLength += getDistance(previous, sample);
      state.hasLeftSlop ||= getDistance(pointer.start, sample) >= STROKE_SLOP_DP;
      if (state.hasLeftSlop) listener.extendStroke?.(sample);
    } else if (state.name === 'drag') {
      listener.dragView({ x: sample.x - previous.x, y: sample.y - previous.y }, sample.timeMs);
    } else if (state.name === 'pan') {
      listener.panAndZoom(previous, sample, 1);
    } else if (!isWithinTapSlop(pointer) || !this.isTapPending(sample.timeMs)) {
      this.state = { name: 'pinch' };
      this.reportPinch();
    }
  }

  releasePointer(sample: PointerSample): void {
    this.movePointer(sample);
    if (!this.pointers.delete(sample.id) || this.pointers.size > 0) return;
    const { state, listener } = this;
    const isTap = this.isTapPending(sample.timeMs);
    this.state = { name: 'idle' };
    if (state.name === 'stroke') listener.commitStroke?.();
    if (state.name === 'drag') listener.releaseDrag?.(sample.timeMs);
    if (state.name === 'multiTap' && isTap) {
      if (state.fingerCount === 2) listener.undoEdit?.();
      if (state.fingerCount === 3) listener.redoEdit?.();
    }
  }

  /** Ends the gesture. Pointers that are still down are ignored until they are pressed again. */
  cancelPointers(): void {
    this.pointers.clear();
    this.interruptGesture();
  }

  hoverPointer(point: Point | null): void {
    if (this.state.name === 'idle') this.listener.updateHover?.(point);
  }

  scrollWheel(point: Point, zoomFactor: number): void {
    if (this.state.name !== 'stroke') this.listener.panAndZoom(point, point, zoomFactor);
  }

  private isTapPending(timeMs: number): boolean {
    return this.state.name === 'multiTap' && timeMs - this.state.startTimeMs <= TAP_DURATION_MS;
  }

  /** Returns whether a stroke was committed. */
  private interruptGesture(): boolean {
    const { state, listener } = this;
    this.state = { name: 'idle' };
    if (state.name !== 'stroke') return false;
    // The sensor noise of a resting finger adds path length without leaving the slop.
    const isKept = state.hasLeftSlop && state.pathLength >= MIN_KEPT_STROKE_DP;
    if (isKept) listener.commitStroke?.();
    else listener.cancelStroke?.();
    return isKept;
  }

  private beginMultiTouch(timeMs: number): void {
    const { state } = this;
    const pointers = Array.from(this.pointers.values());
    const { startTimeMs, fingerCount } =
      state.name === 'multiTap' ? state : { startTimeMs: pointers[0].start.timeMs, fingerCount: 1 };
    const isStrokeCommitted = this.interruptGesture();
    const canBeTap =
      !isStrokeCommitted &&
      state.name !== 'pinch' &&
      timeMs - startTimeMs <= TAP_DOWN_WINDOW_MS &&
      pointers.every(isWithinTapSlop);
    this.state = canBeTap
      ? { name: 'multiTap', startTimeMs, fingerCount: fingerCount + 1 }
      : { name: 'pinch' };
    this.resetAnchors();
  }

  /** A single remaining finger pans. */
  private reportPinch(): void {
    const [first, second = first] = Array.from(this.pointers.values());
    this.listener.panAndZoom(
      getMidpoint(first.anchor, second.anchor),
      getMidpoint(first.current, second.current),
      getPinchSpan(first.current, second.current) / getPinchSpan(first.anchor, second.anchor),
    );
    this.resetAnchors();
  }

  private resetAnchors(): void {
    for (const pointer of this.pointers.values()) pointer.anchor = pointer.current;
  }
}
