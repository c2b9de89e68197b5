import type { PackTextChanges } from '../../core/pack/types';
import type { SaveState } from '../save-status';

interface TextSaver {
  /** Starts a write at once. Changes that arrive during a write share the next one. */
  queueChanges(changes: PackTextChanges): void;
  /** Retries after a failure. Resolves to whether every change queued so far is stored. */
  flushChanges(): Promise<boolean>;
}

export function mergeTextChanges(
  earlier: PackTextChanges | null,
  later: PackTextChanges | null,
): PackTextChanges {
  return {
    fields: { ...earlier?.fields, ...later?.fields },
    entryNames: { ...earlier?.entryNames, ...later?.entryNames },
  };
}

export function createTextSaver(
  saveText: (changes: PackTextChanges) => Promise<void>,
  onStateChange: (state: SaveState) => void,
): TextSaver {
  let pendingChanges: PackTextChanges | null = null;
  let hasFailed = false;
  let queueTail = Promise.resolve(true);

  async function savePendingChanges(): Promise<boolean> {
    const changes = pendingChanges;
    if (!changes) return true;
    pendingChanges = null;
    try {
      await saveText(changes);
      hasFailed = false;
      if (!pendingChanges) onStateChange({ status: 'saved' });
    } catch (error) {
      hasFailed = true;
      pendingChanges = mergeTextChanges(changes, pendingChanges);
      onStateChange({ status: 'failed', error });
    }
    return !hasFailed;
  }

  function flushChanges(): Promise<boolean> {
    queueTail = queueTail.then(savePendingChanges);
    return queueTail;
  }

  return {
    queueChanges(changes) {
      pendingChanges = mergeTextChanges(pendingChanges, changes);
      // A failure stays visible until a write succeeds.
      if (!hasFailed) onStateChange({ status: 'saving' });
      void flushChanges();
    },
    flushChanges,
  };
}
