import { type ReactElement, useMemo, useState } from 'react';

import { EditPreviewSheet, type SkinEditProps } from './EditPreviewSheet';
import type { LocalSkin } from '../../../core/skin/localSkin';
import type { BodyPart } from '../../../core/skin/types';
import { takeBodyParts } from '../../../core/skinEdits/bodyPartEdits';
import { useServices } from '../../../services/useServices';
import { useTask } from '../../../ui/useTask';
import { SkinPickerSheet } from '../../skin-picker';
import { BodyDiagram, toggleBodyPart } from '../body-parts/BodyDiagram';

export function TakePartsSheet({
  skinId,
  texture,
  onApply,
  onDismiss,
}: SkinEditProps): ReactElement {
  const { skinRepository } = useServices();
  const { runTask } = useTask();
  const [source, setSource] = useState<LocalSkin | null>(null);
  const [bodyParts, setBodyParts] = useState<BodyPart[]>(['head']);
  const result = useMemo(
    () => source && takeBodyParts(texture, source, bodyParts),
    [texture, source, bodyParts],
  );

  if (!source || !result) {
    return (
      <SkinPickerSheet
        title="Take parts from"
        selectionMode="single"
        excludedSkinId={skinId}
        onPick={([skin]) =>
          void runTask('Opening skin', async () => setSource(await skinRepository.getSkin(skin.id)))
        }
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <EditPreviewSheet
      title={`Parts from ${source.name}`}
      applyLabel="Take parts"
      isApplyDisabled={bodyParts.length === 0}
      result={result}
      onApply={onApply}
      onDismiss={onDismiss}
    >
      <BodyDiagram
        label="Parts to take"
        checkedParts={bodyParts}
        onPressPart={(bodyPart) => setBodyParts(toggleBodyPart(bodyParts, bodyPart))}
      />
    </EditPreviewSheet>
  );
}
