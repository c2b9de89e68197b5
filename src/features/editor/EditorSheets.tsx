import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { EditorMenuSheet } from './EditorMenuSheet';
import type { OpenSession } from './session/createSessionManager';
import { useEditorActions, useSessionValue, useSetting } from './session/sessionHooks';
import { useModelSwitch } from './useModelSwitch';
import type { SkinTexture } from '../../core/skin/types';
import type { ImageOrigin } from '../../platform/types';
import { ColorSheet, type ColorTab, type SkinEditId, SkinEditSheet } from '../editor-panels';
import { ExportSkinSheet } from '../skin-export';
import { RenameSkinSheet } from '../skin-rename';

export type SheetId = 'menu' | 'color' | 'export' | 'rename' | SkinEditId;

export interface OpenSheet {
  id: SheetId;
  /** The committed texture when the sheet opened. */
  texture: SkinTexture;
}

interface EditorSheetsProps {
  session: OpenSession;
  name: string;
  sheet: OpenSheet | null;
  colorSheetDockedWidth: number | undefined;
  onOpenSheet: (sheetId: SheetId) => void;
  onRenamed: (name: string) => void;
  onOpenReference: (origin: ImageOrigin) => void;
  onColorSheetHeightChange: (height: number) => void;
  onDismiss: () => void;
}

export function EditorSheets({
  session: { editor, autosaver },
  name,
  sheet,
  colorSheetDockedWidth,
  onOpenSheet,
  onRenamed,
  onOpenReference,
  onColorSheetHeightChange,
  onDismiss,
}: EditorSheetsProps): ReactElement | null {
  const { skinId } = editor;
  const { setColor } = useEditorActions();
  const switchModel = useModelSwitch(editor);
  const color = useSetting('color');
  const recentColors = useSetting('recentColors');
  const layer = useSessionValue(editor, (session) => session.layer);
  const [colorTab, setColorTab] = useState<ColorTab>('hsv');
  if (!sheet) return null;

  switch (sheet.id) {
    case 'menu':
      return (
        <EditorMenuSheet
          name={name}
          model={sheet.texture.model}
          autosaver={autosaver}
          onChangeModel={switchModel}
          onKeepPixels={editor.findArmConversion() && (() => editor.revertArmConversion())}
          onOpenSheet={onOpenSheet}
          onOpenPreview={() =>
            router.navigate({ pathname: '/preview', params: { source: 'local', id: skinId } })
          }
          onDismiss={onDismiss}
        />
      );
    case 'color':
      return (
        <ColorSheet
          color={color}
          recentColors={recentColors}
          texture={sheet.texture}
          tab={colorTab}
          onChange={setColor}
          onTabChange={setColorTab}
          onOpenReference={onOpenReference}
          dockedWidth={colorSheetDockedWidth}
          onHeightChange={onColorSheetHeightChange}
          onDismiss={onDismiss}
        />
      );
    case 'export':
      return (
        <ExportSkinSheet
          name={name}
          texture={sheet.texture}
          onFill={(texture) => editor.replaceTexture(texture)}
          onDismiss={onDismiss}
        />
      );
    case 'rename':
      return (
        <RenameSkinSheet skinId={skinId} name={name} onRenamed={onRenamed} onDismiss={onDismiss} />
      );
    default:
      return (
        <SkinEditSheet
          editId={sheet.id}
          skinId={skinId}
          texture={sheet.texture}
          layer={layer}
          onApply={(texture) => editor.replaceTexture(texture)}
          onDismiss={onDismiss}
        />
      );
  }
}
