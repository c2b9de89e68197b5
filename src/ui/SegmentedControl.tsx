import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { COMPACT_FONT_SCALE, DENSE_FONT_SCALE, Text } from './Text';
import { CORNER_RADIUS, createThemedStyles, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  /** Draws a square of this many points before the label. */
  squareSize?: number;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  /** Called only when another segment is chosen. */
  onChange: (value: Value) => void;
  /** Equal segments with small labels, so that four fit in 176 points. */
  isDense?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDense = false,
  maxFontSizeMultiplier = isDense ? DENSE_FONT_SCALE : COMPACT_FONT_SCALE,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isChecked = option.value === value;
        const color = isChecked ? 'onSelected' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isChecked}
            onPress={() => isChecked || onChange(option.value)}
            style={[styles.target, isDense && styles.denseTarget]}
          >
            <View
              style={[
                styles.segment,
                !isDense && styles.paddedSegment,
                isChecked && styles.checked,
              ]}
            >
              {option.squareSize !== undefined && (
                <View
                  style={{
                    width: option.squareSize,
                    aspectRatio: 1,
                    backgroundColor: colors[color],
                  }}
                />
              )}
              <Text
                variant={isDense ? 'smallLabel' : 'label'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontSizeMultiplier}
              >
                {option.label}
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
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  denseTarget: { flexBasis: 0 },
  segment: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: CORNER_RADIUS / 2,
  },
  paddedSegment: { paddingHorizontal: SPACING.sm },
  checked: { backgroundColor: colors.selected },
}));
