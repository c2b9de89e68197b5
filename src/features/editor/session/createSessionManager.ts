import { persistSettings } from './persistSettings';
import { hasErrorCode } from '../../../core/CodedError';
import { type Autosaver, createAutosaver } from '../../../core/createAutosaver';
import {
  type EditHistory,
  editorActions,
  type EditorStore,
} from '../../../core/editor/editSessionSlice';
import { SkinEditor } from '../../../core/editor/SkinEditor';
import type { LocalSkin } from '../../../core/skin/localSkin';
import type { Services } from '../../../services/useServices';

interface Session {
  editor: SkinEditor;
  autosaver: Autosaver;
}

export interface OpenSession extends Session {
  /** The skin's name when the session was opened. */
  skinName: string;
}

/** Owns the sessions outside the screens, so that an unmount cannot lose an unsaved edit. */
export interface SessionManager {
  /**
   * Reads the stored skin, or resumes its session if it is open or unsaved. Each call needs one
   * `closeSession`, even if it rejects or has not settled.
   */
  openSession(skinId: string): Promise<OpenSession>;
  /** The session stays in memory, and keeps retrying, until its edits are saved. */
  closeSession(skinId: string): void;
  flushSessions(): void;
  hasUnsavedEdits(): boolean;
}

/** `onClosedSessionError` reports a save that first fails after its screen has closed. */
export function createSessionManager(
  store: EditorStore,
  services: Pick<Services, 'editHistoryRepository' | 'settingsRepository' | 'playLightHaptic'>,
  onClosedSessionError: (error: unknown) => void,
): SessionManager {
  const { editHistoryRepository, settingsRepository, playLightHaptic } = services;
  const sessions = new Map<string, Session>();
  const referenceCounts = new Map<string, number>();
  // Started at launch, so that opening the first skin does not wait for it.
  const settingsPromise = persistSettings(store, settingsRepository);

  function addReferences(skinId: string, delta: number): void {
    const referenceCount = (referenceCounts.get(skinId) ?? 0) + delta;
    if (referenceCount > 0) referenceCounts.set(skinId, referenceCount);
    else referenceCounts.delete(skinId);
  }

  function removeSessionIfUnused(skinId: string): void {
    const autosaver = sessions.get(skinId)?.autosaver;
    if (!autosaver || referenceCounts.has(skinId)) return;
    const state = autosaver.getState();
    const isDeleted = state.status === 'failed' && hasErrorCode(state.error, 'RECORD_NOT_FOUND');
    if (state.status !== 'saved' && !isDeleted) return;
    autosaver.cancelRetry();
    sessions.delete(skinId);
    store.dispatch(editorActions.removeSession({ skinId }));
  }

  function addSession(skin: LocalSkin, history: EditHistory): Session {
    const skinId = skin.id;
    store.dispatch(editorActions.addSession({ skinId, history }));
    const autosaver = createAutosaver(() =>
      editHistoryRepository.saveEdits(skinId, editor.createSnapshot(), editor.getHistory()),
    );
    const editor: SkinEditor = new SkinEditor(skinId, skin, store, {
      onCommit: autosaver.markChanged,
      onColorPick: playLightHaptic,
    });

    let previousState = autosaver.getState();
    autosaver.subscribe(() => {
      const state = autosaver.getState();
      const isNewFailure = state.status === 'failed' && previousState.status !== 'failed';
      if (isNewFailure && !referenceCounts.has(skinId)) onClosedSessionError(state.error);
      previousState = state;
      removeSessionIfUnused(skinId);
    });

    const session = { editor, autosaver };
    sessions.set(skinId, session);
    return session;
  }

  return {
    async openSession(skinId) {
      addReferences(skinId, 1);
      await settingsPromise;
      const { skin, history } = await editHistoryRepository.getSkinWithHistory(skinId);
      const session = sessions.get(skinId) ?? addSession(skin, history);
      // The caller may have closed the session while it loaded.
      removeSessionIfUnused(skinId);
      return { ...session, skinName: skin.name };
    },

    closeSession(skinId) {
      const session = sessions.get(skinId);
      session?.editor.interruptStroke();
      session?.autosaver.flushChanges();
      addReferences(skinId, -1);
      removeSessionIfUnused(skinId);
    },

    flushSessions: () => sessions.forEach(({ autosaver }) => autosaver.flushChanges()),

    hasUnsavedEdits: () =>
      [...sessions.values()].some(({ autosaver }) => autosaver.getState().status !== 'saved'),
  };
}
