import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import type { SkinTexture } from '../core/skin/types';

export type PoseId = 'stand' | 'walk' | 'wave' | 'run' | 'sit' | 'cheer';

interface SkinViewerProps {
  /** Drawn as given. */
  texture: SkinTexture;
  isOuterVisible: boolean;
  /** `walk` and `wave` are animations; with reduced motion they are still poses. */
  poseId: PoseId;
  /** The view that contains only the 3D image, for `captureView`. */
  captureRef?: Ref<View>;
}

/** A lit 3D preview with inertial drag and pinch. It fills its parent. */
export function SkinViewer(props: SkinViewerProps): ReactElement {
  return <View testID="preview-canvas" style={{ flex: 1 }} />;
}
