import { createSlice, type PayloadAction, type Store } from '@reduxjs/toolkit';

import {
  DEFAULT_SETTINGS,
  type EditorSettings,
  MAX_RECENT_COLOR_COUNT,
  PALETTE_RECENT_COLOR_COUNT,
  type ToolId,
} from './editorSettings';
import type { Patch } from './patch';
import { TOOLS } from './tools/toolRegistry';
import type { BodyPart, Color, Layer } from '../skin/types';

const MAX_UNDO_STEP_COUNT = 100;

/** `id` identifies the patch in storage, so that a save writes only new patches. */
export interface RecordedPatch extends Patch {
  id: string;
}

/** The last element of each stack is the next one to apply. */
export interface EditHistory {
  undoStack: RecordedPatch[];
  redoStack: RecordedPatch[];
}

/** The pixels that tools may change. */
export interface PaintScope {
  layer: Layer;
  hiddenParts: readonly BodyPart[];
}

export type EditSession = EditHistory & PaintScope;

interface EditorState {
  settings: EditorSettings;
  /** By skin id. Several exist while editors are stacked or a closed one has unsaved edits. */
  sessions: Record<string, EditSession>;
}

export interface EditorRootState {
  editor: EditorState;
}

export type EditorStore = Store<EditorRootState>;

type SessionAction<Fields = unknown> = PayloadAction<{ skinId: string } & Fields>;

const EMPTY_SESSION: EditSession = { layer: 'base', hiddenParts: [], undoStack: [], redoStack: [] };

const initialState: EditorState = { settings: DEFAULT_SETTINGS, sessions: {} };

const editSessionSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    updateSettings({ settings }, { payload }: PayloadAction<Partial<EditorSettings>>) {
      Object.assign(settings, payload);
    },
    setTool({ settings }, { payload: tool }: PayloadAction<ToolId>) {
      settings.tool = tool;
      if (TOOLS[tool].usesColor) settings.paintTool = tool;
    },
    setColor({ settings }, { payload: color }: PayloadAction<Color>) {
      settings.color = color;
      settings.tool = settings.paintTool;
    },
    /** A color in the palette row keeps its index, so alternating colors moves no swatch. */
    addRecentColor({ settings: { recentColors } }, { payload: color }: PayloadAction<Color>) {
      const index = recentColors.indexOf(color);
      if (index >= PALETTE_RECENT_COLOR_COUNT) recentColors.splice(index, 1);
      else if (index >= 0) return;
      recentColors.unshift(color);
      recentColors.splice(MAX_RECENT_COLOR_COUNT);
    },
    addSession({ sessions }, { payload }: SessionAction<{ history: EditHistory }>) {
      sessions[payload.skinId] = { layer: 'base', hiddenParts: [], ...payload.history };
    },
    removeSession(state, { payload }: SessionAction) {
      const { [payload.skinId]: removedSession, ...sessions } = state.sessions;
      state.sessions = sessions;
    },
    updatePaintScope({ sessions }, { payload }: SessionAction<Partial<PaintScope>>) {
      const { skinId, ...paintScope } = payload;
      Object.assign(sessions[skinId], paintScope);
    },
    recordPatch({ sessions }, { payload }: SessionAction<{ patch: RecordedPatch }>) {
      const session = sessions[payload.skinId];
      session.undoStack.push(payload.patch);
      if (session.undoStack.length > MAX_UNDO_STEP_COUNT) session.undoStack.shift();
      session.redoStack = [];
    },
    recordUndo({ sessions }, { payload }: SessionAction) {
      const { undoStack, redoStack } = sessions[payload.skinId];
      redoStack.push(...undoStack.splice(-1));
    },
    recordRedo({ sessions }, { payload }: SessionAction) {
      const { undoStack, redoStack } = sessions[payload.skinId];
      undoStack.push(...redoStack.splice(-1));
    },
  },
  selectors: {
    selectSettings: ({ settings }) => settings,
    selectSession: ({ sessions }, skinId: string) => sessions[skinId] ?? EMPTY_SESSION,
  },
});

export const { actions: editorActions, reducer: editorReducer } = editSessionSlice;
export const { selectSettings, selectSession } = editSessionSlice.selectors;
