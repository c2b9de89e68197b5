import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import type { Autosaver } from './session/createAutosaver';
import { useSaveState } from './session/sessionHooks';
import { Banner } from '../../ui/Banner';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { describeError } from '../../ui/describeError';

/** While saving fails, shows the cause and asks before the screen is removed. */
export function SaveFailureNotice({ autosaver }: { autosaver: Autosaver }): ReactElement | null {
  const navigation = useNavigation();
  const saveState = useSaveState(autosaver);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(saveState.status === 'failed', ({ data }) => setBlockedAction(data.action));

  if (saveState.status !== 'failed') {
    if (blockedAction) setBlockedAction(null);
    return null;
  }
  return (
    <>
      <Banner
        title={describeError(saveState.error).title}
        detail="Your changes are still here."
        action={{ label: 'Retry', onPress: autosaver.flushChanges }}
      />
      {blockedAction && (
        <ConfirmSheet
          title="Leave without saving?"
          message="The app keeps trying to save your last changes. If it closes first, they are lost."
          confirmLabel="Leave"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onDismiss={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
