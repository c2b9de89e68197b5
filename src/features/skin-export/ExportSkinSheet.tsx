import type { ReactElement } from 'react';

import type { SkinTexture } from '../../core/skin/types';

interface ExportSkinSheetProps {
  name: string;
  /** A snapshot that does not change in place. */
  texture: SkinTexture;
  /** Receives the result of "Fill", which otherwise changes only the exported file. */
  onFill?: (texture: SkinTexture) => void;
  onDismiss: () => void;
}

/** Shows a skin as it will be exported, with "Save to device" and "Share". It closes after either. */
export function ExportSkinSheet(props: ExportSkinSheetProps): ReactElement | null {
  return null;
}
