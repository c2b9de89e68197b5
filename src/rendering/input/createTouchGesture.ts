import { Platform } from 'react-native';
import { Gesture, type GestureTouchEvent, type GestureType } from 'react-native-gesture-handler';

import type { GestureMachine, PointerSample } from '../../core/gestures/GestureMachine';

function listSamples({ changedTouches }: GestureTouchEvent): PointerSample[] {
  const timeMs = performance.now();
  return changedTouches.map(({ id, x, y }) => ({ id, x, y, timeMs }));
}

/**
 * Returns a gesture that reports every touch until the last finger lifts. On iOS, a pan with a
 * minimum distance raises UIKit's minimum touch count, so it can end at the first lift and cancel
 * the other fingers of a tap. On Android, a manual gesture ends only through a worklet.
 */
function createBaseGesture(): GestureType {
  return Platform.OS === 'ios' ? Gesture.Manual() : Gesture.Pan().minDistance(0);
}

/** Feeds `machine` with the raw touches of a phone. */
export function createTouchGesture(machine: GestureMachine): GestureType {
  return createBaseGesture()
    .runOnJS(true)
    .onTouchesDown((event) => listSamples(event).forEach((sample) => machine.pressPointer(sample)))
    .onTouchesMove((event) => listSamples(event).forEach((sample) => machine.movePointer(sample)))
    .onTouchesUp((event) => listSamples(event).forEach((sample) => machine.releasePointer(sample)))
    .onTouchesCancelled(() => machine.cancelPointers());
}
