import { type ReactElement, useMemo, useState } from 'react';

import { EditPreviewSheet, type SkinEditProps } from './EditPreviewSheet';
import type { BodyPart } from '../../../core/skin/types';
import { copyLimbMirrored } from '../../../core/skinEdits/bodyPartEdits';
import { Chip } from '../../../ui/Chip';

const LIMB_OPTIONS = [
  { limb: 'rightArm', label: 'Right arm to left' },
  { limb: 'leftArm', label: 'Left arm to right' },
  { limb: 'rightLeg', label: 'Right leg to left' },
  { limb: 'leftLeg', label: 'Left leg to right' },
] as const;

export function CopyLimbSheet({ texture, onApply, onDismiss }: SkinEditProps): ReactElement {
  const [sourceLimb, setSourceLimb] = useState<BodyPart>('rightArm');
  const result = useMemo(() => copyLimbMirrored(texture, sourceLimb), [texture, sourceLimb]);
  return (
    <EditPreviewSheet
      title="Copy an arm or a leg"
      applyLabel="Copy"
      result={result}
      onApply={onApply}
      onDismiss={onDismiss}
    >
      {LIMB_OPTIONS.map(({ limb, label }) => (
        <Chip
          key={limb}
          role="radio"
          label={label}
          isChecked={limb === sourceLimb}
          onPress={() => setSourceLimb(limb)}
        />
      ))}
    </EditPreviewSheet>
  );
}
