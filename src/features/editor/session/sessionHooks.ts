import { bindActionCreators } from '@reduxjs/toolkit';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Autosaver, SaveState } from '../../../core/createAutosaver';
import type { EditorSettings } from '../../../core/editor/editorSettings';
import {
  editorActions,
  type EditorRootState,
  type EditSession,
  selectSession,
  selectSettings,
} from '../../../core/editor/editSessionSlice';
import type { SkinEditor } from '../../../core/editor/SkinEditor';
import type { SkinModel } from '../../../core/skin/types';

export function useEditorActions(): typeof editorActions {
  const dispatch = useDispatch();
  return useMemo(() => bindActionCreators(editorActions, dispatch), [dispatch]);
}

export function useSetting<Key extends keyof EditorSettings>(key: Key): EditorSettings[Key] {
  return useSelector((state: EditorRootState) => selectSettings(state)[key]);
}

export function useSessionValue<Value>(
  { skinId }: SkinEditor,
  selectValue: (session: EditSession) => Value,
): Value {
  return useSelector((state: EditorRootState) => selectValue(selectSession(state, skinId)));
}

export function useModel(editor: SkinEditor): SkinModel {
  const subscribe = useCallback((listener: () => void) => editor.subscribe(listener), [editor]);
  return useSyncExternalStore(subscribe, () => editor.getTexture().model);
}

export function useSaveState(autosaver: Autosaver): SaveState {
  return useSyncExternalStore(autosaver.subscribe, autosaver.getState);
}
