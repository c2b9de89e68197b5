import type { ReactElement } from 'react';

import type { SkinTexture } from '../../core/skin/types';

/** A local skin, which becomes the entry's source, or a texture that is not in My Skins. */
export type EntryInput = { skinId: string } | { name: string; texture: SkinTexture };

interface AddToPackSheetProps {
  inputs: EntryInput[];
  /** Called after the entries were stored, before `onDismiss`. */
  onAdded?: () => void;
  onDismiss: () => void;
}

/** Adds skins to an existing or a new pack. */
export function AddToPackSheet(props: AddToPackSheetProps): ReactElement | null {
  return null;
}
