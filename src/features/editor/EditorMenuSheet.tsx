import PersonStanding from 'lucide-react-native/icons/person-standing';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSaveState } from './session/sessionHooks';
import type { Autosaver } from '../../core/createAutosaver';
import type { SkinModel } from '../../core/skin/types';
import { Icon } from '../../ui/Icon';
import { type MenuItem, MenuRow } from '../../ui/MenuSheet';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { MODEL_LABELS, MODEL_OPTIONS } from '../../ui/skinLabels';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useSheetChoice } from '../../ui/useSheetChoice';
import { SKIN_EDIT_MENU_ITEMS, type SkinEditId } from '../editor-panels';

interface EditorMenuSheetProps {
  name: string;
  model: SkinModel;
  autosaver: Autosaver;
  onChangeModel: (model: SkinModel) => void;
  /** Null unless the last edit converted the arms. */
  onKeepPixels: (() => void) | null;
  onOpenSheet: (sheetId: SkinEditId | 'rename') => void;
  onOpenPreview: () => void;
  /** Also called just before the chosen action. */
  onDismiss: () => void;
}

export function EditorMenuSheet({
  name,
  model,
  autosaver,
  onChangeModel,
  onKeepPixels,
  onOpenSheet,
  onOpenPreview,
  onDismiss,
}: EditorMenuSheetProps): ReactElement {
  const commitChoice = useSheetChoice(onDismiss);
  // Skin Preview reads the stored skin, which lacks the edits of a failed save.
  const hasSaveFailed = useSaveState(autosaver).status === 'failed';
  const items: MenuItem[] = [
    ...SKIN_EDIT_MENU_ITEMS.map(({ editId, ...item }) => ({
      ...item,
      onPress: () => onOpenSheet(editId),
    })),
    { label: 'Preview', icon: Rotate3d, isDisabled: hasSaveFailed, onPress: onOpenPreview },
    { label: 'Rename', icon: TextCursorInput, onPress: () => onOpenSheet('rename') },
  ];
  return (
    <Sheet title={name} onDismiss={onDismiss}>
      <View>
        <View style={styles.modelRow}>
          <Icon source={PersonStanding} />
          <Text variant="label">Arms</Text>
          <SegmentedControl
            label="Arms"
            options={MODEL_OPTIONS}
            value={model}
            onChange={(nextModel) => commitChoice(() => onChangeModel(nextModel))}
            style={styles.modelControl}
          />
        </View>
        {onKeepPixels && (
          <MenuRow
            label="Keep pixels"
            detail={`Stay ${MODEL_LABELS[model]}, without redrawing the arms`}
            icon={Undo2}
            onPress={() => commitChoice(onKeepPixels)}
          />
        )}
        {items.map((item) => (
          <MenuRow key={item.label} {...item} onPress={() => commitChoice(item.onPress)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  modelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, minHeight: 52 },
  modelControl: { flex: 1, maxWidth: 200, marginLeft: 'auto' },
});
