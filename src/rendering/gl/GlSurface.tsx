import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, type Ref, useLayoutEffect, useState } from 'react';
import { type LayoutChangeEvent, Platform, StyleSheet, View } from 'react-native';

import type { FrameSource } from './FrameRenderer';
import { GlContextView } from './GlContextView';
import { GlErrorBoundary } from './GlErrorBoundary';
import type { Size } from '../../core/geometry/vectors';
import type { GestureMachine } from '../../core/gestures/GestureMachine';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { createThemedStyles } from '../../ui/theme';
import { PointerSurface } from '../input/PointerSurface';

/** In the browser, view-shot makes transparent pixels white. */
const CAPTURES_BACKGROUND = Platform.OS === 'web';

interface GlSurfaceProps {
  source: FrameSource;
  machine: GestureMachine;
  /** The accessible name of the image. */
  label: string;
  testID: string;
  /** Receives the view that contains the GL image and no control. */
  captureRef?: Ref<View>;
  /** Shown through the transparent parts of the image. */
  background?: ReactNode;
  /** Controls above the image. */
  children?: ReactNode;
}

/** An interactive GL image that fills its parent, or a message when it cannot be drawn. */
export function GlSurface({
  source,
  machine,
  label,
  testID,
  captureRef,
  background,
  children,
}: GlSurfaceProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [size, setSize] = useState<Size | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useLayoutEffect(() => {
    if (size) source.setSurfaceSize(size);
  }, [source, size]);
  // A layout effect, so that an interrupted stroke is committed before the screen's final save.
  useLayoutEffect(() => () => machine.cancelPointers(), [machine, isFocused, hasFailed]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width === size?.width && height === size.height) return;
    setSize(width > 0 && height > 0 ? { width, height } : null);
  }

  return (
    <View testID={testID} style={styles.surface} onLayout={handleLayout}>
      {!CAPTURES_BACKGROUND && background}
      <View
        ref={captureRef}
        collapsable={false}
        style={[StyleSheet.absoluteFill, CAPTURES_BACKGROUND && styles.surface]}
      >
        {CAPTURES_BACKGROUND && background}
        {size && (
          // expo-gl fixes the size of the drawing buffer when it creates the context.
          <GlErrorBoundary
            key={`${size.width}x${size.height}:${retryCount}`}
            onError={() => setHasFailed(true)}
          >
            <GlContextView
              source={source}
              isFocused={isFocused}
              isCapturable={captureRef !== undefined}
              onFailureChange={setHasFailed}
            />
          </GlErrorBoundary>
        )}
      </View>
      {hasFailed ? (
        <View role="alert" style={styles.failure}>
          <EmptyState
            title="Can't draw the skin"
            detail="Graphics didn't start on this device. Your skins are safe, and you can still export them."
          >
            <Button label="Try again" onPress={() => setRetryCount(retryCount + 1)} />
          </EmptyState>
        </View>
      ) : (
        <>
          <PointerSurface machine={machine} label={label} />
          {children}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage },
  failure: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
