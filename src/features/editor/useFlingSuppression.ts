import { useEffect } from 'react';
import { Platform } from 'react-native';

function consumeGestureMove(event: TouchEvent): void {
  const isHandledByGesture = event
    .composedPath()
    .some((target) => target instanceof HTMLElement && target.style.touchAction === 'none');
  if (isHandledByGesture && event.cancelable) event.preventDefault();
}

/**
 * Chromium ends a quick drag with a fling, even where `touch-action` forbids scrolling, and consumes
 * the next tap to stop it. A canceled `touchmove` starts no fling. The listener is mounted only with
 * the editor, because it makes the start of every scroll wait for the main thread.
 */
export function useFlingSuppression(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.addEventListener('touchmove', consumeGestureMove, { passive: false });
    return () => document.removeEventListener('touchmove', consumeGestureMove);
  }, []);
}
