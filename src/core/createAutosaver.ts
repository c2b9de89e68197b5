const RETRY_INTERVAL_MS = 10_000;

export type SaveState = { status: 'saved' | 'saving' } | { status: 'failed'; error: unknown };

export interface Autosaver {
  /** `failed` lasts until a write succeeds, so it also covers the retries. */
  getState(): SaveState;
  subscribe(listener: () => void): () => void;
  /** Starts a write at once. Changes that arrive during a write share the next one. */
  markChanged(): void;
  /** Writes unsaved changes without waiting for the retry timer. */
  flushChanges(): void;
  cancelRetry(): void;
}

const SAVED: SaveState = { status: 'saved' };
const SAVING: SaveState = { status: 'saving' };

/** `writeSnapshot` must capture the data synchronously and resolve once it is durable. */
export function createAutosaver(writeSnapshot: () => Promise<void>): Autosaver {
  const listeners = new Set<() => void>();
  let state = SAVED;
  let revision = 0;
  let savedRevision = 0;
  let isWriting = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function setState(nextState: SaveState): void {
    if (nextState === state) return;
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
  }

  function flushChanges(): void {
    if (isWriting || savedRevision === revision) return;
    cancelRetry();
    isWriting = true;
    const writtenRevision = revision;
    const finishWrite = (nextState: SaveState): void => {
      isWriting = false;
      if (revision > writtenRevision) flushChanges();
      setState(nextState);
    };
    writeSnapshot().then(
      () => {
        savedRevision = writtenRevision;
        finishWrite(savedRevision === revision ? SAVED : SAVING);
      },
      (error: unknown) => {
        retryTimer = setTimeout(flushChanges, RETRY_INTERVAL_MS);
        finishWrite({ status: 'failed', error });
      },
    );
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    markChanged() {
      revision++;
      if (state === SAVED) setState(SAVING);
      flushChanges();
    },
    flushChanges,
    cancelRetry,
  };
}
