import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createTouchGesture } from './createTouchGesture';
import { subscribeToDomPointers } from './subscribeToDomPointers';
import type { GestureMachine } from '../../core/gestures/GestureMachine';

interface PointerSurfaceProps {
  machine: GestureMachine;
  /** The accessible name of the image underneath. */
  label: string;
}

function BrowserPointerSurface({ machine, label }: PointerSurfaceProps): ReactElement {
  const viewRef = useRef<View & HTMLElement>(null);
  useEffect(() => {
    if (viewRef.current) return subscribeToDomPointers(viewRef.current, machine);
  }, [machine]);
  return <View ref={viewRef} role="img" aria-label={label} style={styles.surface} />;
}

function PhonePointerSurface({ machine, label }: PointerSurfaceProps): ReactElement {
  const gesture = useMemo(() => createTouchGesture(machine), [machine]);
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.surface} />
    </GestureDetector>
  );
}

/** Covers its parent and feeds `machine`, without a React render. */
export const PointerSurface = Platform.OS === 'web' ? BrowserPointerSurface : PhonePointerSurface;

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, userSelect: 'none' },
});
