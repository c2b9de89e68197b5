import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { createTextSaver, mergeTextChanges } from './createTextSaver';
import type { PackOutline, PackTextChanges } from '../../core/pack/types';
import { useServices } from '../../services/useServices';
import type { SaveState } from '../save-status';

const RETRY_INTERVAL_MS = 10_000;

export interface PackDraft {
  /** The stored pack with the typed text applied, whether or not that text is stored yet. */
  pack: PackOutline;
  saveState: SaveState;
  changeText: (changes: PackTextChanges) => void;
  /** Resolves to whether all typed text is stored. */
  flushChanges: () => Promise<boolean>;
}

/** Saves text as it is typed. `storedPack.id` must not change. */
export function usePackDraft(storedPack: PackOutline): PackDraft {
  const { packRepository, appLifecycle } = useServices();
  const [typedText, setTypedText] = useState<PackTextChanges>({});
  const [saveState, setSaveState] = useState<SaveState>({ status: 'saved' });
  const [{ queueChanges, flushChanges }] = useState(() =>
    createTextSaver((changes) => packRepository.saveText(storedPack.id, changes), setSaveState),
  );

  useEffect(() => appLifecycle.subscribe(flushChanges), [appLifecycle, flushChanges]);

  useEffect(() => {
    if (saveState.status !== 'failed') return;
    const timer = setTimeout(flushChanges, RETRY_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [saveState, flushChanges]);

  // A screen that covers this one can edit the same pack, so stored text takes over on blur.
  useFocusEffect(
    useCallback(
      () => () => void flushChanges().then((isSaved) => isSaved && setTypedText({})),
      [flushChanges],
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

  return { pack, saveState, changeText, flushChanges };
}
