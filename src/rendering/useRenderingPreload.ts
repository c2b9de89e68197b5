import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { WebGLRenderer } from 'three';

/** Leaves the thread to the first screen and its data. */
const PRELOAD_DELAY_MS = 300;

/** Metro evaluates a module at the first use of one of its exports. */
function evaluateLibraries(): unknown[] {
  return [WebGLRenderer, useSharedValue];
}

/** Evaluates the 3D views' large libraries after launch, so that the first skin opens sooner. */
export function useRenderingPreload(hasLaunched: boolean): void {
  useEffect(() => {
    if (!hasLaunched) return;
    const timer = setTimeout(evaluateLibraries, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasLaunched]);
}
