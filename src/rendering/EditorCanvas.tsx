import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EditorMode, PaintTarget } from '../core/editor/paintTarget';
import type { BodyPart, Layer, SkinModel } from '../core/skin/types';

interface EditorCanvasProps {
  paintTarget: PaintTarget;
  model: SkinModel;
  mode: EditorMode;
  layer: Layer;
  /** Whether Outer is drawn while Base is the active layer. */
  isOuterVisible: boolean;
  isGridVisible: boolean;
  /** Hidden parts take no hits. When one part remains, the camera frames it. */
  hiddenParts: readonly BodyPart[];
  /** Heights, in dp, that controls or a panel cover. The camera frames the rest. */
  topInset: number;
  bottomInset: number;
  /** A two-finger tap. */
  onUndoGesture: () => void;
  /** A three-finger tap. */
  onRedoGesture: () => void;
}

/** The paint surface, with its view controls at the lower right. It fills its parent. */
export function EditorCanvas(props: EditorCanvasProps): ReactElement {
  return <View testID="editor-canvas" style={{ flex: 1 }} />;
}
