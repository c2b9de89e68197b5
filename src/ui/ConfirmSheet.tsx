import type { ReactElement } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useSheetChoice } from './useSheetChoice';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Also called just before `onConfirm`. */
  onDismiss: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onDismiss,
}: ConfirmSheetProps): ReactElement {
  const commitChoice = useSheetChoice(onDismiss);
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <>
          <Button variant="danger" label={confirmLabel} onPress={() => commitChoice(onConfirm)} />
          <Button label={cancelLabel} onPress={onDismiss} />
        </>
      }
    >
      <Text>{message}</Text>
    </Sheet>
  );
}
