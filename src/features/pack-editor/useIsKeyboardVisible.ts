import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** With a hardware keyboard, iOS reports its suggestion bar as a keyboard of less than this height. */
const MIN_KEYBOARD_HEIGHT_DP = 120;

/** Returns whether the on-screen keyboard is open. */
export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setIsVisible(endCoordinates.height >= MIN_KEYBOARD_HEIGHT_DP),
      ),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
