import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Puzzle from 'lucide-react-native/icons/puzzle';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactElement } from 'react';

import { ClearPartSheet } from './ClearPartSheet';
import { CopyLimbSheet } from './CopyLimbSheet';
import type { SkinEditProps } from './EditPreviewSheet';
import { TakePartsSheet } from './TakePartsSheet';
import type { IconSource } from '../../../ui/Icon';

const SHEETS = { copyLimb: CopyLimbSheet, takeParts: TakePartsSheet, clearPart: ClearPartSheet };

export type SkinEditId = keyof typeof SHEETS;

export const SKIN_EDIT_MENU_ITEMS: { editId: SkinEditId; label: string; icon: IconSource }[] = [
  { editId: 'copyLimb', label: 'Copy an arm or a leg', icon: ArrowLeftRight },
  { editId: 'takeParts', label: 'Take parts from another skin', icon: Puzzle },
  { editId: 'clearPart', label: 'Clear a part', icon: SquareDashed },
];

/** Sets up a whole-skin edit, with a preview of its result. */
export function SkinEditSheet({
  editId,
  ...props
}: SkinEditProps & { editId: SkinEditId }): ReactElement {
  const EditSheet = SHEETS[editId];
  return <EditSheet {...props} />;
}
