import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { type ColorName, CORNER_RADIUS, MIN_TARGET_SIZE, SPACING, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'text', fill: 'surface', border: 'borderStrong' },
  danger: { content: 'onDanger', fill: 'danger' },
  text: { content: 'accentText' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconSource;
  /** `primary` marks the one main action of a screen or sheet. */
  variant?: ButtonVariant;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** For bars and rows. */
  isCompact?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'secondary',
  isBusy = false,
  isCompact = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon source={icon} color={content} size={20} />}
      <Text
        variant="label"
        color={content}
        maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: CORNER_RADIUS,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
