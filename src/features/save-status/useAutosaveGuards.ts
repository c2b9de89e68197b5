import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useServices } from '../../services/useServices';

/**
 * Calls `flushChanges` on every app state change, and makes the browser ask before it unloads
 * while `hasUnsavedChanges`. Both functions should be stable.
 */
export function useAutosaveGuards(
  flushChanges: () => void,
  hasUnsavedChanges: () => boolean,
): void {
  const { appLifecycle } = useServices();

  // Becoming active also flushes, because the user may have left the app to free space.
  useEffect(() => appLifecycle.subscribe(flushChanges), [appLifecycle, flushChanges]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const guardUnload = (event: BeforeUnloadEvent): void => {
      if (hasUnsavedChanges()) event.preventDefault();
    };
    window.addEventListener('beforeunload', guardUnload);
    return () => window.removeEventListener('beforeunload', guardUnload);
  }, [hasUnsavedChanges]);
}
