import { type Autosaver, createAutosaver } from '../../core/createAutosaver';
import type { PackTextChanges } from '../../core/pack/types';

export interface TextSaver {
  autosaver: Autosaver;
  getUnsavedChanges(): PackTextChanges | null;
  queueChanges(changes: PackTextChanges): void;
  /** Resolves once every change queued so far is stored, and rejects if the write fails. */
  saveChanges(): Promise<void>;
}

export function mergeTextChanges(
  earlier: PackTextChanges | null,
  later: PackTextChanges,
): PackTextChanges {
  return {
    fields: { ...earlier?.fields, ...later.fields },
    entryNames: { ...earlier?.entryNames, ...later.entryNames },
  };
}

export function createTextSaver(saveText: (changes: PackTextChanges) => Promise<void>): TextSaver {
  let unsavedChanges: PackTextChanges | null = null;

  async function writeChanges(): Promise<void> {
    const changes = unsavedChanges;
    if (!changes) return;
    await saveText(changes);
    if (unsavedChanges === changes) unsavedChanges = null;
  }

  const autosaver = createAutosaver(writeChanges);
  return {
    autosaver,
    getUnsavedChanges: () => unsavedChanges,
    queueChanges(changes) {
      unsavedChanges = mergeTextChanges(unsavedChanges, changes);
      autosaver.markChanged();
    },
    // The flush clears a failed state that this write has resolved.
    saveChanges: () => writeChanges().then(autosaver.flushChanges),
  };
}
