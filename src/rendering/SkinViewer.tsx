import { type ReactElement, type Ref, useEffect, useState } from 'react';
import type { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { GlSurface } from './gl/GlSurface';
import { STAGE_CELL_SIZE_DP } from './stageGrid';
import { ViewerController } from './viewer/ViewerController';
import type { PoseId } from '../core/geometry/poses';
import type { SkinTexture } from '../core/skin/types';
import { GridLines } from '../ui/GridLines';

export type { PoseId };

interface SkinViewerProps {
  /** Drawn as given. */
  texture: SkinTexture;
  isOuterVisible: boolean;
  /** `walk` and `wave` are animations; with reduced motion they are still poses. */
  poseId: PoseId;
  /** The view that contains the 3D image and no control, for `captureView`. */
  captureRef?: Ref<View>;
}

/** A lit 3D preview with inertial drag and pinch. It fills its parent. */
export function SkinViewer({
  texture: { pixels, model },
  isOuterVisible,
  poseId,
  captureRef,
}: SkinViewerProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [controller] = useState(() => new ViewerController(isMotionReduced));

  useEffect(() => {
    controller.setSkin({ pixels, model }, isOuterVisible);
  }, [controller, pixels, model, isOuterVisible]);
  useEffect(() => controller.setPose(poseId), [controller, poseId]);

  return (
    <GlSurface
      testID="preview-canvas"
      label="3D preview of the skin"
      source={controller}
      machine={controller.machine}
      captureRef={captureRef}
      background={<GridLines color="stageLine" cellSize={STAGE_CELL_SIZE_DP} />}
    />
  );
}
