import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SPACING } from './theme';
import { Touchable } from './Touchable';
import { useSheetChoice } from './useSheetChoice';

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: IconSource;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Makes the item a radio button. */
  isChecked?: boolean;
  onPress: () => void;
}

export function MenuRow({
  label,
  detail,
  icon,
  isDestructive,
  isDisabled,
  isChecked,
  onPress,
}: MenuItem): ReactElement {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon source={icon} color={color} />}
      <View style={styles.texts}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      {isChecked && <Icon source={Check} color="accentText" />}
    </Touchable>
  );
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  /** Also called just before the chosen item's `onPress`. */
  onDismiss: () => void;
}

export function MenuSheet({ title, items, onDismiss }: MenuSheetProps): ReactElement {
  const commitChoice = useSheetChoice(onDismiss);
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <View>
        {items.map((item) => (
          <MenuRow key={item.label} {...item} onPress={() => commitChoice(item.onPress)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
