import { type ReactElement, useMemo, useState } from 'react';

import { EditPreviewSheet, type SkinEditProps } from './EditPreviewSheet';
import type { BodyPart } from '../../../core/skin/types';
import { clearBodyParts } from '../../../core/skinEdits/bodyPartEdits';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { LAYER_OPTIONS } from '../../../ui/skinLabels';
import { BodyDiagram, toggleBodyPart } from '../body-parts/BodyDiagram';

export function ClearPartSheet({
  texture,
  layer: activeLayer,
  onApply,
  onDismiss,
}: SkinEditProps): ReactElement {
  const [layer, setLayer] = useState(activeLayer);
  const [bodyParts, setBodyParts] = useState<BodyPart[]>([]);
  const result = useMemo(
    () => clearBodyParts(texture, bodyParts, layer),
    [texture, bodyParts, layer],
  );
  return (
    <EditPreviewSheet
      title="Tap the parts to clear"
      applyLabel="Clear"
      isApplyDisabled={bodyParts.length === 0}
      result={result}
      onApply={onApply}
      onDismiss={onDismiss}
    >
      <BodyDiagram
        label="Parts to clear"
        checkedParts={bodyParts}
        onPressPart={(bodyPart) => setBodyParts(toggleBodyPart(bodyParts, bodyPart))}
      />
      <SegmentedControl
        label="Layer to clear"
        options={LAYER_OPTIONS}
        value={layer}
        onChange={setLayer}
      />
    </EditPreviewSheet>
  );
}
