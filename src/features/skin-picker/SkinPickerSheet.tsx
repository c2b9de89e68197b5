import type { ReactElement } from 'react';

import type { SkinSummary } from '../../core/skin/localSkin';

interface SkinPickerSheetProps {
  title: string;
  /** With `single`, a tap picks; with `multiple`, an "Add n skins" button confirms. */
  selectionMode: 'single' | 'multiple';
  excludedSkinId?: string;
  /** Receives the skins in the order of selection. The caller closes the sheet. */
  onPick: (skins: SkinSummary[]) => void;
  onDismiss: () => void;
}

/** Picks from My Skins. */
export function SkinPickerSheet(props: SkinPickerSheetProps): ReactElement | null {
  return null;
}
