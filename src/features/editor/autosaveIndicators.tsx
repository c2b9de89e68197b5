import type { ReactElement } from 'react';

import type { Autosaver } from '../../core/createAutosaver';
import { SaveFailureNotice, SaveStatus } from '../save-status';
import { useSaveState } from './session/sessionHooks';

// These components subscribe to the save state themselves, so a save renders nothing else.

export function AutosaveStatus({ autosaver }: { autosaver: Autosaver }): ReactElement {
  return <SaveStatus status={useSaveState(autosaver).status} />;
}

export function AutosaveFailureNotice({ autosaver }: { autosaver: Autosaver }): ReactElement {
  return <SaveFailureNotice saveState={useSaveState(autosaver)} onRetry={autosaver.flushChanges} />;
}
