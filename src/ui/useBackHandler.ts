import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The most recent handler has priority, as with Android's `BackHandler`. */
const browserHandlers: (() => void)[] = [];

function subscribeInBrowser(handler: () => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const interceptEvent = (event: Event): void => {
    if (browserHandlers.at(-1) !== handler) return;
    event.preventDefault();
    handler();
  };
  browserHandlers.push(handler);
  // Text inputs stop the propagation of key events.
  window.addEventListener('keydown', (event) => event.key === 'Escape' && interceptEvent(event), {
    signal,
    capture: true,
  });
  window.navigation?.addEventListener(
    'navigate',
    (event) => event.navigationType === 'traverse' && event.userInitiated && interceptEvent(event),
    { signal },
  );
  return () => {
    controller.abort();
    browserHandlers.splice(browserHandlers.indexOf(handler), 1);
  };
}

/** While enabled, Android's Back and the browser's Back and Escape call `onBack` instead. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    if (Platform.OS === 'web') return subscribeInBrowser(() => handleBack());
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
