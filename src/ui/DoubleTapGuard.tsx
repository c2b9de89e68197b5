import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { TOUCH_BLOCKING_COLOR } from './theme';

const DOUBLE_TAP_INTERVAL_MS = 300;
const GUARD_RADIUS_DP = 20;

interface Tap {
  x: number;
  y: number;
  expiresAtMs: number;
}

const GuardLastTapContext = createContext<(() => void) | null>(null);

/**
 * When a tap opens or closes a sheet or a screen, covers the tapped point briefly, so that the
 * second tap of a double tap cannot press or paint what appeared there.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const lastTapRef = useRef<Tap | null>(null);
  const [guardedTap, setGuardedTap] = useState<Tap | null>(null);

  const recordTap = ({ nativeEvent }: GestureResponderEvent): void => {
    const { pageX, pageY } = nativeEvent.changedTouches[0];
    lastTapRef.current = {
      x: pageX,
      y: pageY,
      expiresAtMs: performance.now() + DOUBLE_TAP_INTERVAL_MS,
    };
  };

  const guardLastTap = useCallback(() => {
    const tap = lastTapRef.current;
    if (tap && performance.now() < tap.expiresAtMs) setGuardedTap(tap);
  }, []);

  useEffect(() => {
    if (!guardedTap) return;
    const timer = setTimeout(() => setGuardedTap(null), guardedTap.expiresAtMs - performance.now());
    return () => clearTimeout(timer);
  }, [guardedTap]);

  return (
    <View style={styles.root} onTouchEnd={recordTap}>
      <GuardLastTapContext value={guardLastTap}>{children}</GuardLastTapContext>
      {guardedTap && (
        <View
          collapsable={false}
          testID="double-tap-guard"
          style={[styles.guard, { left: guardedTap.x, top: guardedTap.y }]}
        />
      )}
    </View>
  );
}

/** Guards the last tap whenever the calling sheet or screen appears or disappears. */
export function useDoubleTapGuard(isVisible: boolean): void {
  const guardLastTap = useContext(GuardLastTapContext);
  useLayoutEffect(() => {
    if (!isVisible || !guardLastTap) return;
    guardLastTap();
    return guardLastTap;
  }, [guardLastTap, isVisible]);
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  guard: {
    position: 'absolute',
    width: 2 * GUARD_RADIUS_DP,
    height: 2 * GUARD_RADIUS_DP,
    margin: -GUARD_RADIUS_DP,
    backgroundColor: TOUCH_BLOCKING_COLOR,
  },
});
