import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type DisplayOptions, getIsolatedPart } from './editor/displayOptions';
import { EditorViewController } from './editor/EditorViewController';
import { OrbitGizmo } from './editor/OrbitGizmo';
import { PartLabels } from './editor/PartLabels';
import { PartZoomBar } from './editor/PartZoomBar';
import { GlSurface } from './gl/GlSurface';
import { getEditorSubject } from '../core/camera/framing';
import type { PaintTarget } from '../core/editor/paintTarget';
import { SPACING, useTheme } from '../ui/theme';

interface EditorCanvasProps extends DisplayOptions {
  paintTarget: PaintTarget;
  /** Margins, in dp, that controls or a panel cover. The camera frames the rest. */
  topInset: number;
  bottomInset: number;
  leftInset: number;
  /** A two-finger tap. */
  onUndoGesture: () => void;
  /** A three-finger tap. */
  onRedoGesture: () => void;
}

/** Space at the lower left for the screen's body part control. */
const PART_CONTROL_WIDTHS_DP = { buttonOnly: 60, withShowAll: 108 };

/**
 * The paint surface, with its view controls at the lower right. It fills its parent. A new
 * `hiddenParts` array interrupts the gesture in progress, so its identity must be stable.
 */
export function EditorCanvas({
  paintTarget,
  model,
  mode,
  layer,
  isOuterVisible,
  isGridVisible,
  hiddenParts,
  topInset: top,
  bottomInset: bottom,
  leftInset: left,
  onUndoGesture,
  onRedoGesture,
}: EditorCanvasProps): ReactElement {
  const { colors } = useTheme();
  const pixelRatio = useWindowDimensions().scale;
  const isMotionReduced = useReducedMotion();
  const controller = useMemo(
    () => new EditorViewController(paintTarget, isMotionReduced),
    [paintTarget, isMotionReduced],
  );
  const { cameras } = controller;

  const isolatedPart = getIsolatedPart(hiddenParts);
  // Each request is a new object, so choosing the same part again discards a later pinch.
  const [zoomRequest, setZoomRequest] = useState({ bodyPart: isolatedPart, isolatedPart });
  if (zoomRequest.isolatedPart !== isolatedPart) {
    setZoomRequest({ bodyPart: isolatedPart, isolatedPart });
  }
  // The whole texture is the same subject for both layers, so switching them keeps its zoom.
  const zoomedLayer = zoomRequest.bodyPart ? layer : 'base';

  useEffect(() => controller.subscribeToPixels(), [controller]);
  useEffect(() => {
    controller.setHistoryHandlers({ onUndoGesture, onRedoGesture });
  }, [controller, onUndoGesture, onRedoGesture]);
  useEffect(() => {
    controller.setStageStyle({ fillColor: colors.stage, lineColor: colors.stageLine, pixelRatio });
  }, [controller, colors, pixelRatio]);
  useEffect(() => {
    controller.setDisplayOptions({
      model,
      mode,
      layer,
      isOuterVisible,
      isGridVisible,
      hiddenParts,
    });
  }, [controller, model, mode, layer, isOuterVisible, isGridVisible, hiddenParts]);
  useEffect(() => controller.setInsets({ top, bottom, left }), [controller, top, bottom, left]);
  useEffect(() => {
    cameras.frameSubject('3d', getEditorSubject('3d', model, 'outer', isolatedPart));
  }, [cameras, model, isolatedPart]);
  useEffect(() => {
    cameras.frameSubject('2d', getEditorSubject('2d', model, zoomedLayer, zoomRequest.bodyPart));
  }, [cameras, model, zoomedLayer, zoomRequest]);

  const paddingLeft =
    PART_CONTROL_WIDTHS_DP[mode === '2d' && hiddenParts.length > 0 ? 'withShowAll' : 'buttonOnly'];
  return (
    <GlSurface
      testID="editor-canvas"
      label={mode === '3d' ? 'Skin model to paint on' : 'Flat skin to paint on'}
      source={controller}
      machine={controller.machine}
    >
      {mode === '2d' && <PartLabels cameras={cameras} model={model} layer={layer} />}
      <View testID="editor-viewport" style={[styles.viewport, { top, bottom, left, paddingLeft }]}>
        {mode === '3d' ? (
          <OrbitGizmo cameras={cameras} isolatedPart={isolatedPart} />
        ) : (
          <PartZoomBar
            zoomedPart={zoomRequest.bodyPart}
            hiddenParts={hiddenParts}
            onZoom={(bodyPart) => setZoomRequest({ bodyPart, isolatedPart })}
          />
        )}
      </View>
    </GlSurface>
  );
}

const styles = StyleSheet.create({
  viewport: {
    position: 'absolute',
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
