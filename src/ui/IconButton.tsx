import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { type ColorName, CORNER_RADIUS, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconSource;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  fill?: ColorName;
  /** Makes the button a switch. */
  isChecked?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  fill,
  isChecked,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const fillName = isChecked ? 'selected' : fill;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      {...props}
      style={[styles.button, fillName && { backgroundColor: colors[fillName] }, style]}
    >
      <Icon source={icon} color={isChecked ? 'onSelected' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS },
});
