import Redo2 from 'lucide-react-native/icons/redo-2';
import SymmetryIcon from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TOOL_CONTROLS } from './toolControls';
import { ToolOption } from './ToolOption';
import type { SkinEditor } from '../../../core/editor/SkinEditor';
import { IconButton } from '../../../ui/IconButton';
import { DENSE_FONT_SCALE, Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { useEditorActions, useSessionValue, useSetting } from '../session/sessionHooks';
import { useHistoryActions } from '../useHistoryActions';

export function OptionsRow({ editor }: { editor: SkinEditor }): ReactElement {
  const styles = useStyles();
  const { undoEdit, redoEdit } = useHistoryActions(editor);
  const { updateSettings } = useEditorActions();
  const canUndo = useSessionValue(editor, ({ undoStack }) => undoStack.length > 0);
  const canRedo = useSessionValue(editor, ({ redoStack }) => redoStack.length > 0);
  const symmetry = useSetting('symmetry');
  const { primaryOption, hint } = TOOL_CONTROLS[useSetting('tool')];
  return (
    <View style={styles.row}>
      <View style={styles.row}>
        <IconButton icon={Undo2} label="Undo" disabled={!canUndo} onPress={undoEdit} />
        <IconButton icon={Redo2} label="Redo" disabled={!canRedo} onPress={redoEdit} />
      </View>
      {primaryOption ? (
        <ToolOption optionKey={primaryOption} style={styles.option} />
      ) : (
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={DENSE_FONT_SCALE}
          style={styles.hint}
        >
          {hint}
        </Text>
      )}
      <IconButton
        icon={SymmetryIcon}
        label="Symmetry"
        isChecked={symmetry}
        onPress={() => updateSettings({ symmetry: !symmetry })}
        style={styles.toggle}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  option: { flex: 1, maxWidth: 216 },
  hint: { flex: 1, textAlign: 'center' },
  toggle: { borderWidth: 3, borderColor: colors.surface },
}));
