import { type ReactElement, useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EditorHeader } from './EditorHeader';
import { EditorSheets, type OpenSheet, type SheetId } from './EditorSheets';
import { PaintSurface } from './PaintSurface';
import type { OpenSession } from './session/createSessionManager';
import { useEditorActions } from './session/sessionHooks';
import { SIDE_TOOLBAR_WIDTH_DP, Toolbar } from './toolbar/Toolbar';
import { useFlingSuppression } from './useFlingSuppression';
import { useKeyboardShortcuts } from './useKeyboardShortcuts';
import { useServices } from '../../services/useServices';
import { Screen } from '../../ui/Screen';
import { StageLayout } from '../../ui/StageLayout';
import { useIsShortLandscape } from '../../ui/useIsShortLandscape';
import { ReferencePanel, useReferenceImage } from '../editor-panels';

/** Leaves the canvas at least the width of the smallest phone. */
const MIN_SIDE_TOOLBAR_SCREEN_WIDTH = 640;

/** Keeps a snackbar, and above all its action, off the orbit gizmo and the body part control. */
const SNACKBAR_INSET_DP = 88;

/** Lays out the editor for an open skin. */
export function EditorWorkspace({ session }: { session: OpenSession }): ReactElement {
  const { editor, autosaver, skinName } = session;
  const { playLightHaptic } = useServices();
  const { setColor } = useEditorActions();
  const { width } = useWindowDimensions();
  const isWide = useIsShortLandscape() || width >= MIN_SIDE_TOOLBAR_SCREEN_WIDTH;
  const safeAreaBottom = useSafeAreaInsets().bottom;
  const reference = useReferenceImage();
  const [name, setName] = useState(skinName);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [colorSheetHeight, setColorSheetHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  const openSheet = useCallback(
    (id: SheetId) => {
      editor.interruptStroke();
      setSheet({ id, texture: editor.createSnapshot() });
    },
    [editor],
  );
  const openColorSheet = useCallback(() => openSheet('color'), [openSheet]);
  useKeyboardShortcuts(editor, () => openSheet('export'));
  useFlingSuppression();

  const toolbar = (
    <Toolbar
      editor={editor}
      placement={isWide ? 'side' : 'bottom'}
      onOpenColorSheet={openColorSheet}
    />
  );
  const isCanvasCovered = sheet?.id === 'color' && !isWide;
  const bottomInset = isCanvasCovered
    ? Math.max(0, colorSheetHeight - safeAreaBottom - footerHeight)
    : 0;

  return (
    <Screen
      overlayInset={SNACKBAR_INSET_DP + (isWide ? safeAreaBottom : 0)}
      header={
        <EditorHeader
          name={name}
          autosaver={autosaver}
          onExport={() => openSheet('export')}
          onOpenMenu={() => openSheet('menu')}
        />
      }
      footer={
        !isWide && (
          <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {toolbar}
          </View>
        )
      }
    >
      <StageLayout sidePanel={isWide && toolbar}>
        <PaintSurface session={session} bottomInset={bottomInset}>
          {reference.image && (
            <ReferencePanel
              image={reference.image}
              onPickColor={(color) => {
                setColor(color);
                playLightHaptic();
              }}
              onClose={reference.closeImage}
            />
          )}
        </PaintSurface>
      </StageLayout>
      <EditorSheets
        session={session}
        name={name}
        sheet={sheet}
        colorSheetDockedWidth={isWide ? SIDE_TOOLBAR_WIDTH_DP : undefined}
        onOpenSheet={openSheet}
        onRenamed={setName}
        onOpenReference={reference.pickImage}
        onColorSheetHeightChange={setColorSheetHeight}
        onDismiss={() => setSheet(null)}
      />
    </Screen>
  );
}
