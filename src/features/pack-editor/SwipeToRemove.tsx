import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../ui/Icon';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../ui/theme';

const REMOVE_DISTANCE_DP = 110;

interface SwipeToRemoveProps {
  /** Identifies the item, so that a recycled cell starts closed. */
  itemId: string;
  /** Resolves to false if the item is still there. */
  onRemove: () => Promise<boolean>;
  children: ReactNode;
}

export function SwipeToRemove({ itemId, onRemove, children }: SwipeToRemoveProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isOpenRef = useRef(false);

  useLayoutEffect(() => {
    if (!isOpenRef.current) return;
    isOpenRef.current = false;
    // `reset` moves the row back at once, and `close` also hides the action behind it.
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
  }, [itemId]);

  async function removeItem(): Promise<void> {
    isOpenRef.current = true;
    if (!(await onRemove())) swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={REMOVE_DISTANCE_DP}
      overshootLeft={false}
      onSwipeableWillOpen={() => void removeItem()}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon source={Trash} color="onDanger" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: SPACING.xl,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.danger,
  },
}));
