import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import type { SaveState } from '../../core/createAutosaver';
import { Banner } from '../../ui/Banner';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { describeError } from '../../ui/describeError';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface SaveFailureNoticeProps {
  saveState: SaveState;
  onRetry: () => void;
}

/** While saving fails, shows the cause and asks before the screen is removed. */
export function SaveFailureNotice({
  saveState,
  onRetry,
}: SaveFailureNoticeProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  useAnnouncement(saveState.status === 'failed' ? describeError(saveState.error).title : undefined);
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
        action={{ label: 'Retry', onPress: onRetry }}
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
