import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CurrentColorButton } from './CurrentColorButton';
import { OptionsRow } from './OptionsRow';
import { PaletteGrid, PaletteRow } from './palettes';
import { TOOL_CONTROLS } from './toolControls';
import { getCompactWidth, ToolOption } from './ToolOption';
import { ToolRow } from './ToolRow';
import { TOOL_IDS } from '../../../core/editor/editorSettings';
import type { SkinEditor } from '../../../core/editor/SkinEditor';
import { createThemedStyles, MIN_TARGET_SIZE, SPACING } from '../../../ui/theme';
import { useSetting } from '../session/sessionHooks';

/** Leaves seven minimum-size targets on a 320-point screen. */
const PADDING = 6;

export const SIDE_TOOLBAR_WIDTH_DP = TOOL_IDS.length * MIN_TARGET_SIZE + 2 * SPACING.sm;

interface ToolbarProps {
  editor: SkinEditor;
  placement: 'bottom' | 'side';
  onOpenColorSheet: () => void;
}

/** Its size is the same for every tool, because resizing the GL view would rebuild its buffers. */
export const Toolbar = memo(function Toolbar({
  editor,
  placement,
  onOpenColorSheet,
}: ToolbarProps): ReactElement {
  const styles = useStyles();
  const { secondaryOption } = TOOL_CONTROLS[useSetting('tool')];
  const secondaryControl = secondaryOption && (
    <ToolOption optionKey={secondaryOption} style={{ width: getCompactWidth(secondaryOption) }} />
  );

  if (placement === 'side') {
    return (
      <View style={styles.side}>
        <ToolRow />
        <OptionsRow editor={editor} />
        <View style={styles.row}>
          <CurrentColorButton onPress={onOpenColorSheet} />
          {secondaryControl}
        </View>
        <PaletteGrid editor={editor} />
      </View>
    );
  }
  return (
    <View style={styles.bottom}>
      <OptionsRow editor={editor} />
      <View style={styles.row}>
        <View style={styles.currentColor}>
          <CurrentColorButton onPress={onOpenColorSheet} />
        </View>
        <PaletteRow />
        {secondaryControl}
      </View>
      <ToolRow />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  bottom: { gap: PADDING, padding: PADDING },
  side: {
    width: SIDE_TOOLBAR_WIDTH_DP,
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingBottom: 0,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: PADDING },
  currentColor: { width: 54 },
}));
