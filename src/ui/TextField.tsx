import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import {
  CORNER_RADIUS,
  createThemedStyles,
  FONT_FAMILIES,
  MIN_TARGET_SIZE,
  SPACING,
  useTheme,
} from './theme';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  errorText?: string;
  helperText?: string;
  icon?: IconSource;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorText,
  helperText,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = Boolean(errorText);
  useAnnouncement(errorText);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="smallLabel" color="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon source={icon} color="textMuted" size={20} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {isInvalid && (
        <Text role="alert" variant="caption" color="danger">
          {errorText}
        </Text>
      )}
      {helperText !== undefined && (
        <Text variant="caption" color="textMuted">
          {helperText}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.selected,
    outlineColor: colors.selected,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  icon: { paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    color: colors.text,
    fontFamily: FONT_FAMILIES.body,
    fontSize: 17,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 68, textAlignVertical: 'top' },
}));
