import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { getEntryTitle } from './getEntryTitle';
import type { EntryActions } from './useEntryActions';
import type { EntryOutline } from '../../core/pack/types';
import type { IconSource } from '../../ui/Icon';
import { type MenuItem, MenuSheet } from '../../ui/MenuSheet';

interface EntryMenuSheetProps {
  entries: EntryOutline[];
  index: number;
  actions: EntryActions;
  onMove: (fromIndex: number, toIndex: number) => void;
  onDismiss: () => void;
}

export function EntryMenuSheet({
  entries,
  index,
  actions,
  onMove,
  onDismiss,
}: EntryMenuSheetProps): ReactElement {
  const { id } = entries[index];
  const lastIndex = entries.length - 1;
  const createMoveItem = (label: string, icon: IconSource, toIndex: number): MenuItem => ({
    label,
    icon,
    isDisabled: toIndex === index,
    onPress: () => onMove(index, toIndex),
  });
  return (
    <MenuSheet
      title={getEntryTitle(entries[index])}
      items={[
        { label: 'Preview', icon: Rotate3d, onPress: () => actions.previewEntry(id) },
        { label: 'Edit copy', icon: Paintbrush, onPress: () => actions.editCopy(id) },
        createMoveItem('Move to top', ArrowUpToLine, 0),
        createMoveItem('Move up', ArrowUp, Math.max(index - 1, 0)),
        createMoveItem('Move down', ArrowDown, Math.min(index + 1, lastIndex)),
        createMoveItem('Move to bottom', ArrowDownToLine, lastIndex),
        {
          label: 'Remove',
          icon: Trash,
          isDestructive: true,
          onPress: () => actions.removeEntry(id),
        },
      ]}
      onDismiss={onDismiss}
    />
  );
}
