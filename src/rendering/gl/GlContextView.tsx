import { GLView } from 'expo-gl';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';

import { FrameRenderer, type FrameSource, type GlContext } from './FrameRenderer';

interface GlContextViewProps {
  source: FrameSource;
  isFocused: boolean;
  isCapturable: boolean;
  /** Receives true when drawing fails, and false for each new context. Must be stable. */
  onFailureChange: (hasFailed: boolean) => void;
}

/** Without this, a browser clears the image before view-shot reads it. */
const CAPTURE_ATTRIBUTES: WebGLContextAttributes = { preserveDrawingBuffer: true };

/**
 * A GL view of a fixed size. It gets a new context when Android uncovers its screen or a browser
 * restores a lost one, and builds a renderer for each.
 */
export function GlContextView({
  source,
  isFocused,
  isCapturable,
  onFailureChange,
}: GlContextViewProps): ReactElement {
  // Wrapped, because a browser restores a context as the same object.
  const [context, setContext] = useState<{ gl: GlContext } | null>(null);
  // In a browser, GLView clears its canvas in an effect after each layout.
  const [layoutCount, setLayoutCount] = useState(0);
  const rendererRef = useRef<FrameRenderer | null>(null);

  useEffect(() => {
    if (!context) return;
    const renderer = new FrameRenderer(context.gl, source, (error) => {
      console.error('Rendering a frame failed', error);
      onFailureChange(true);
    });
    rendererRef.current = renderer;
    return () => {
      rendererRef.current = null;
      renderer.dispose();
    };
  }, [context, source, onFailureChange]);

  useEffect(() => {
    const updateActivity = (): void =>
      rendererRef.current?.setActive(isFocused && AppState.currentState === 'active');
    updateActivity();
    const subscription = AppState.addEventListener('change', updateActivity);
    return () => subscription.remove();
  }, [context, source, isFocused, layoutCount]);

  const browserProps = Platform.OS === 'web' && {
    webglContextAttributes: isCapturable ? CAPTURE_ATTRIBUTES : undefined,
    onContextLost: () => setContext(null),
  };
  return (
    <GLView
      {...browserProps}
      style={StyleSheet.absoluteFill}
      onLayout={() => setLayoutCount((count) => count + 1)}
      onContextCreate={(gl) => {
        setContext({ gl });
        onFailureChange(false);
      }}
    />
  );
}
