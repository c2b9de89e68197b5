import type { ReactElement } from 'react';

import { SaveFailureNotice, SaveStatus } from '../save-status';
import type { Autosaver } from './session/createAutosaver';
import { useSaveState } from './session/sessionHooks';

// These components subscribe to the save state themselves, so a save renders nothing else.

export function AutosaveStatus({ autosaver }: { autosaver: Autosaver }): ReactElement {
  return <SaveStatus status={useSaveState(autosaver).status} />;
}

export function AutosaveFailureNotice({ autosaver }: { autosaver: Autosaver }): ReactElement {
  return (
    <SaveFailureNotice
      saveState={useSaveState(autosaver)}
      leaveMessage="The app keeps trying to save your last changes. If it closes first, they are lost."
      onRetry={autosaver.flushChanges}
    />
  );
}
