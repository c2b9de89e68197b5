import { Gesture, type GestureTouchEvent, type PanGesture } from 'react-native-gesture-handler';

import type { GestureMachine, PointerSample } from '../../core/gestures/GestureMachine';

function listSamples({ changedTouches }: GestureTouchEvent): PointerSample[] {
  const timeMs = performance.now();
  return changedTouches.map(({ id, x, y }) => ({ id, x, y, timeMs }));
}

/**
 * Feeds `machine` with the raw touches of a phone. The carrier is a pan because it ends by itself;
 * a manual gesture ends only through a state manager that needs the UI thread.
 */
export function createTouchGesture(machine: GestureMachine): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown((event) => listSamples(event).forEach((sample) => machine.pressPointer(sample)))
    .onTouchesMove((event) => listSamples(event).forEach((sample) => machine.movePointer(sample)))
    .onTouchesUp((event) => listSamples(event).forEach((sample) => machine.releasePointer(sample)))
    .onTouchesCancelled(() => machine.cancelPointers());
}
