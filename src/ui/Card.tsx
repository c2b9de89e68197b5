import { type ReactElement, type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { CORNER_RADIUS, createThemedStyles, SPACING } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

/** Half of the gap between two cards. */
export const CARD_MARGIN_DP = SPACING.md / 2;

interface CardProps extends Omit<TouchableProps, 'style'> {
  /** Makes the card a checkbox. */
  isChecked?: boolean;
  /** An absolutely positioned control. It is a sibling, because controls must not nest. */
  overlay?: ReactNode;
}

/** A pressable cell of a grid. */
export function Card({ isChecked, overlay, onLongPress, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const isLongPressRef = useRef(false);

  function handleLongPress(event: GestureResponderEvent): void {
    isLongPressRef.current = true;
    onLongPress?.(event);
  }

  function handleTouchEnd(event: GestureResponderEvent): void {
    // A browser with a longer long-press delay would click the menu that opened under the finger.
    if (isLongPressRef.current && event.cancelable) event.preventDefault();
  }

  return (
    <View
      onTouchStart={() => (isLongPressRef.current = false)}
      onTouchEnd={handleTouchEnd}
      style={styles.cell}
    >
      <Touchable
        role={isChecked === undefined ? 'button' : 'checkbox'}
        aria-checked={isChecked}
        {...props}
        onLongPress={onLongPress && handleLongPress}
        style={[styles.card, isChecked && styles.checked]}
      />
      {overlay}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flexGrow: 1, padding: CARD_MARGIN_DP },
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.selected, boxShadow: `0 0 0 2px ${colors.selected}` },
}));
