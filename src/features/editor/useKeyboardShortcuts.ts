import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'react-redux';

import { useEditorActions } from './session/sessionHooks';
import { TOOL_CONTROLS } from './toolbar/toolControls';
import { useHistoryActions } from './useHistoryActions';
import { BRUSH_SIZES, TOOL_IDS } from '../../core/editor/editorSettings';
import { type EditorRootState, selectSettings } from '../../core/editor/editSessionSlice';
import type { SkinEditor } from '../../core/editor/SkinEditor';
import { useHasOpenSheet } from '../../ui/SheetHost';

/** On a non-Latin layout, a letter key is identified by its position. */
function getShortcutKey({ key, code }: KeyboardEvent): string {
  const isNonLatinLetter = code.startsWith('Key') && key.charCodeAt(0) > 127;
  return (isNonLatinLetter ? code.slice('Key'.length) : key).toLowerCase();
}

/** Handles keys in the browser, while no sheet or other screen covers the editor. */
export function useKeyboardShortcuts(editor: SkinEditor, onExport: () => void): void {
  const store = useStore<EditorRootState>();
  const { setTool, updateSettings } = useEditorActions();
  const { undoEdit, redoEdit } = useHistoryActions(editor);
  const isFocused = useIsFocused();
  const hasOpenSheet = useHasOpenSheet();

  const findCommand = (event: KeyboardEvent): (() => void) | undefined => {
    if (event.altKey) return undefined;
    const key = getShortcutKey(event);
    if (event.ctrlKey || event.metaKey) {
      return { z: event.shiftKey ? redoEdit : undoEdit, y: redoEdit, s: onExport }[key];
    }
    const toolId = TOOL_IDS.find((id) => TOOL_CONTROLS[id].shortcutKey === key);
    if (toolId) return () => setTool(toolId);

    const settings = selectSettings(store.getState());
    const requestedSize = { '[': settings.brushSize - 1, ']': settings.brushSize + 1 }[key];
    const brushSize = BRUSH_SIZES.find((size) => size === (requestedSize ?? Number(key)));
    if (brushSize) return () => updateSettings({ brushSize });

    return {
      m: () => updateSettings({ symmetry: !settings.symmetry }),
      v: () => updateSettings({ mode: settings.mode === '3d' ? '2d' : '3d' }),
      '#': () => updateSettings({ isGridVisible: !settings.isGridVisible }),
    }[key];
  };

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const runCommand = findCommand(event);
    if (!runCommand) return;
    event.preventDefault();
    runCommand();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused || hasOpenSheet) return;
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [isFocused, hasOpenSheet]);
}
