import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { mergeTextChanges } from './createTextSaver';
import { useTextSaver } from './TextSaverProvider';
import type { SaveState } from '../../core/createAutosaver';
import type { PackOutline, PackTextChanges } from '../../core/pack/types';
import { useSnackbar } from '../../ui/Snackbar';
import { describeBackgroundSaveError } from '../save-status';

export interface PackDraft {
  /** The stored pack with the typed text applied, whether or not that text is stored yet. */
  pack: PackOutline;
  saveState: SaveState;
  changeText: (changes: PackTextChanges) => void;
  /** Resolves once all typed text is stored, and rejects if the write fails. */
  saveChanges: () => Promise<void>;
  retrySave: () => void;
}

/** Saves text as it is typed. `storedPack.id` must not change. */
export function usePackDraft(storedPack: PackOutline): PackDraft {
  const showSnackbar = useSnackbar();
  const { autosaver, getUnsavedChanges, queueChanges, saveChanges } = useTextSaver(storedPack.id);
  const [typedText, setTypedText] = useState(() => getUnsavedChanges() ?? {});
  const saveState = useSyncExternalStore(autosaver.subscribe, autosaver.getState);

  useEffect(
    () => () => {
      if (autosaver.getState().status !== 'saving') return;
      saveChanges().catch((error: unknown) => showSnackbar(describeBackgroundSaveError(error)));
    },
    [autosaver, saveChanges, showSnackbar],
  );

  // A screen that covers this one can edit the same pack, so stored text takes over on blur.
  useFocusEffect(
    useCallback(
      () => () => {
        if (autosaver.getState().status === 'saved') setTypedText({});
      },
      [autosaver],
    ),
  );

  const pack = useMemo(
    () => ({
      ...storedPack,
      ...typedText.fields,
      entries: storedPack.entries.map((entry) => {
        const localName = typedText.entryNames?.[entry.id];
        return localName === undefined ? entry : { ...entry, localName };
      }),
    }),
    [storedPack, typedText],
  );

  const changeText = useCallback(
    (changes: PackTextChanges) => {
      setTypedText((previous) => mergeTextChanges(previous, changes));
      queueChanges(changes);
    },
    [queueChanges],
  );

  return { pack, saveState, changeText, saveChanges, retrySave: autosaver.flushChanges };
}
