import { configureStore } from '@reduxjs/toolkit';

import { editorActions, editorReducer, type EditorStore } from '../core/editor/editSessionSlice';

/** Patches hold large typed arrays, which the development checks would reject and traverse. */
const PATCH_STACK_PATHS = [/\.(undo|redo)Stack$/];

export function createStore(): EditorStore {
  return configureStore({
    reducer: { editor: editorReducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        immutableCheck: { ignoredPaths: PATCH_STACK_PATHS },
        serializableCheck: {
          ignoredPaths: PATCH_STACK_PATHS,
          ignoredActions: [editorActions.addSession.type, editorActions.recordPatch.type],
        },
      }),
  });
}
