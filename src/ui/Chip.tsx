import type { ReactElement } from 'react';

import { Icon, type IconSource } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { CORNER_RADIUS, createThemedStyles, SPACING } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconSource;
  /** Makes the chip a checkbox, unless `role` is given. */
  isChecked?: boolean;
}

export function Chip({ label, icon, isChecked, style, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isChecked ? 'onSelected' : 'text';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      {...props}
      style={[styles.chip, isChecked && styles.checked, style]}
    >
      {icon && <Icon source={icon} color={color} size={18} />}
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
