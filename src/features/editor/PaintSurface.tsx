import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AutosaveFailureNotice } from './autosaveIndicators';
import type { OpenSession } from './session/createSessionManager';
import { useEditorActions, useModel, useSessionValue, useSetting } from './session/sessionHooks';
import { useHistoryActions } from './useHistoryActions';
import { ViewControls } from './ViewControls';
import { EditorCanvas } from '../../rendering/EditorCanvas';
import { createThemedStyles, MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { BodyPartsControl, EXPANDED_BODY_PARTS_WIDTH_DP } from '../editor-panels';

const TOP_INSET = SPACING.sm + MIN_TARGET_SIZE;

interface PaintSurfaceProps {
  session: OpenSession;
  /** The height of the canvas that a sheet covers. */
  bottomInset: number;
  /** Overlays with absolute positions. */
  children: ReactNode;
}

/** The canvas and the controls that float over it. */
export function PaintSurface({
  session: { editor, autosaver },
  bottomInset,
  children,
}: PaintSurfaceProps): ReactElement {
  const styles = useStyles();
  const { updatePaintScope } = useEditorActions();
  const { undoWithNotice, redoWithNotice } = useHistoryActions(editor);
  const model = useModel(editor);
  const mode = useSetting('mode');
  const isOuterVisible = useSetting('isOuterVisible');
  const isGridVisible = useSetting('isGridVisible');
  const layer = useSessionValue(editor, (session) => session.layer);
  const hiddenParts = useSessionValue(editor, (session) => session.hiddenParts);
  const [isDiagramOpen, setIsDiagramOpen] = useState(false);
  return (
    <View style={styles.surface}>
      <EditorCanvas
        paintTarget={editor}
        model={model}
        mode={mode}
        layer={layer}
        isOuterVisible={isOuterVisible}
        isGridVisible={isGridVisible}
        hiddenParts={hiddenParts}
        topInset={TOP_INSET}
        bottomInset={bottomInset}
        leftInset={isDiagramOpen ? EXPANDED_BODY_PARTS_WIDTH_DP : 0}
        onUndoGesture={undoWithNotice}
        onRedoGesture={redoWithNotice}
      />
      <View style={styles.topControls}>
        <ViewControls editor={editor} />
        <AutosaveFailureNotice autosaver={autosaver} />
      </View>
      <BodyPartsControl
        hiddenParts={hiddenParts}
        isHorizontal={mode === '2d'}
        isExpanded={isDiagramOpen}
        onExpandedChange={setIsDiagramOpen}
        onChange={(parts) => updatePaintScope({ skinId: editor.skinId, hiddenParts: parts })}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage },
  topControls: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
}));
