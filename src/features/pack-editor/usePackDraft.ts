import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { createTextSaver, mergeTextChanges } from './createTextSaver';
import type { SaveState } from '../../core/createAutosaver';
import type { PackOutline, PackTextChanges } from '../../core/pack/types';
import { useServices } from '../../services/useServices';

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
  const { packRepository, appLifecycle } = useServices();
  const [typedText, setTypedText] = useState<PackTextChanges>({});
  const [{ autosaver, queueChanges, saveChanges }] = useState(() =>
    createTextSaver((changes) => packRepository.saveText(storedPack.id, changes)),
  );
  const saveState = useSyncExternalStore(autosaver.subscribe, autosaver.getState);

  useEffect(() => appLifecycle.subscribe(autosaver.flushChanges), [appLifecycle, autosaver]);
  // A retry after the user has left could overwrite text typed on a later visit.
  useEffect(() => autosaver.cancelRetry, [autosaver]);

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
