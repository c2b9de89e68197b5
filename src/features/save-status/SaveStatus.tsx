import type { ReactElement } from 'react';

import type { SaveState } from '../../core/createAutosaver';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';

const STATUS_LABELS: Record<SaveState['status'], string> = {
  saved: 'Saved',
  saving: 'Saving…',
  failed: 'Not saved',
};

/** The header subtitle of a screen that saves automatically. */
export function SaveStatus({ status }: Pick<SaveState, 'status'>): ReactElement {
  return (
    <Text
      variant="smallLabel"
      color={status === 'failed' ? 'onMat' : 'onMatMuted'}
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {STATUS_LABELS[status]}
    </Text>
  );
}
