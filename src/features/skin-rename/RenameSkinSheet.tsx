import { type ReactElement, useState } from 'react';

import { SkinNameForm } from './SkinNameForm';
import { normalizeLine } from '../../core/text/normalization';
import { useServices } from '../../services/useServices';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Sheet } from '../../ui/Sheet';
import { useTask } from '../../ui/useTask';

interface RenameSkinSheetProps {
  skinId: string;
  name: string;
  /** Receives the stored name, before `onDismiss`. */
  onRenamed?: (name: string) => void;
  onDismiss: () => void;
}

export function RenameSkinSheet({
  skinId,
  name,
  onRenamed,
  onDismiss,
}: RenameSkinSheetProps): ReactElement {
  const { skinRepository } = useServices();
  const { runTask } = useTask();
  const [draftText, setDraftText] = useState(name);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasUnsavedName = !['', name].includes(normalizeLine(draftText));

  const renameSkin = (newName: string): Promise<void> =>
    runTask('Renaming', async () => {
      await skinRepository.renameSkin(skinId, newName);
      onRenamed?.(newName);
      onDismiss();
    });

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title="Discard the new name?"
        message={`The skin will still be called “${name}”.`}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onDismiss}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Sheet
      title="Rename skin"
      onDismiss={hasUnsavedName ? () => setIsConfirmingDiscard(true) : onDismiss}
    >
      <SkinNameForm initialText={draftText} onChangeText={setDraftText} onSubmit={renameSkin} />
    </Sheet>
  );
}
