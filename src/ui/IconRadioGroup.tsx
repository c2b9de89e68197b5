import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import type { SegmentOption } from './SegmentedControl';
import { DENSE_FONT_SCALE, Text } from './Text';
import { CORNER_RADIUS, createThemedStyles } from './theme';
import { Touchable } from './Touchable';

export interface IconOption<Value> extends SegmentOption<Value> {
  icon: IconSource;
}

interface IconRadioGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly IconOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of equally wide choices, each an icon above its label. */
export function IconRadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: IconRadioGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChecked && styles.checked]}
          >
            <Icon source={option.icon} color={isChecked ? 'onSelected' : 'text'} />
            <Text
              variant="smallLabel"
              color={isChecked ? 'onSelected' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={DENSE_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row' },
  option: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: CORNER_RADIUS,
  },
  checked: { backgroundColor: colors.selected },
}));
