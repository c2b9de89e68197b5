import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ToolOptionKey } from './toolControls';
import { TOOLBAR_FONT_SCALE } from './ToolRow';
import { BRUSH_SIZES, type EditorSettings } from '../../../core/editor/editorSettings';
import type { SegmentOption } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { CORNER_RADIUS, createThemedStyles, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useEditorActions, useSetting } from '../session/sessionHooks';

interface OptionGroup<Value> {
  label: string;
  /** `squareSize` draws a square of that many points before the label. */
  options: (SegmentOption<Value> & { squareSize?: number })[];
}

const OPTION_GROUPS: { [Key in ToolOptionKey]: OptionGroup<EditorSettings[Key]> } = {
  brushSize: {
    label: 'Size',
    options: BRUSH_SIZES.map((size) => ({
      value: size,
      label: String(size),
      accessibilityLabel: `Size ${size}`,
      squareSize: size * 4,
    })),
  },
  fillScope: {
    label: 'What to fill',
    options: [
      { value: 'area', label: 'Area', accessibilityLabel: 'Connected area' },
      { value: 'face', label: 'Side', accessibilityLabel: 'Whole side' },
      { value: 'bodyPart', label: 'Part', accessibilityLabel: 'Whole body part' },
      { value: 'color', label: 'Color', accessibilityLabel: 'Same color everywhere' },
    ],
  },
  shadeDirection: {
    label: 'Shading',
    options: [
      { value: 'lighten', label: 'Lighten' },
      { value: 'darken', label: 'Darken' },
    ],
  },
  noiseVariation: {
    label: 'Variation',
    options: [
      { value: 'low', label: 'Soft' },
      { value: 'medium', label: 'Medium' },
      { value: 'high', label: 'Rough' },
    ],
  },
};

interface ToolOptionProps {
  optionKey: ToolOptionKey;
  style?: StyleProp<ViewStyle>;
}

/** A radio group for one setting, narrow enough for four choices in 176 points. */
export function ToolOption({ optionKey, style }: ToolOptionProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const selectedValue = useSetting(optionKey);
  const { updateSettings } = useEditorActions();
  const group = OPTION_GROUPS[optionKey];
  return (
    <View role="radiogroup" aria-label={group.label} style={[styles.group, style]}>
      {group.options.map(({ value, label, accessibilityLabel, squareSize }) => {
        const isChecked = value === selectedValue;
        const color = isChecked ? 'onSelected' : 'text';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={accessibilityLabel ?? label}
            aria-checked={isChecked}
            onPress={() => updateSettings({ [optionKey]: value })}
            style={styles.target}
          >
            <View style={[styles.segment, isChecked && styles.checked]}>
              {squareSize !== undefined && (
                <View
                  style={{ width: squareSize, height: squareSize, backgroundColor: colors[color] }}
                />
              )}
              <Text
                variant="smallLabel"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flex: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: CORNER_RADIUS / 2,
  },
  checked: { backgroundColor: colors.selected },
}));
