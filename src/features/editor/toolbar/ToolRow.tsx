import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TOOL_CONTROLS } from './toolControls';
import { TOOL_IDS } from '../../../core/editor/editorSettings';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { CORNER_RADIUS, createThemedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useEditorActions, useSetting } from '../session/sessionHooks';

/** The largest scale at which each label fits a 44-point target. */
export const TOOLBAR_FONT_SCALE = 1.15;

export function ToolRow(): ReactElement {
  const styles = useStyles();
  const selectedToolId = useSetting('tool');
  const { setTool } = useEditorActions();
  return (
    <View role="radiogroup" aria-label="Tool" style={styles.row}>
      {TOOL_IDS.map((toolId) => {
        const { label, accessibilityLabel, icon } = TOOL_CONTROLS[toolId];
        const isChecked = toolId === selectedToolId;
        return (
          <Touchable
            key={toolId}
            role="radio"
            aria-label={accessibilityLabel ?? label}
            aria-checked={isChecked}
            onPress={() => setTool(toolId)}
            style={[styles.tool, isChecked && styles.checked]}
          >
            <Icon source={icon} color={isChecked ? 'onSelected' : 'text'} />
            <Text
              variant="smallLabel"
              color={isChecked ? 'onSelected' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  tool: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: CORNER_RADIUS,
  },
  checked: { backgroundColor: colors.selected },
}));
