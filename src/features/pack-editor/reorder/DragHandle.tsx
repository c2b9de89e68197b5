import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { createContext, type ReactElement, useContext, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '../../../ui/Icon';
import { MIN_TARGET_SIZE } from '../../../ui/theme';

/** Positions are in window coordinates, because the handle moves when its cell is recycled. */
export interface DragCallbacks {
  startDrag(index: number, pointerY: number): void;
  moveDrag(pointerY: number): void;
  endDrag(isDropped: boolean): void;
}

export const DragContext = createContext<DragCallbacks | null>(null);

/** Drags the row at `index` of the enclosing `ReorderableList`. */
export function DragHandle({ index, label }: { index: number; label: string }): ReactElement {
  const callbacks = useContext(DragContext);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        // Activates before the list's scrolling and the row's swipe can.
        .minDistance(0)
        .onBegin(({ absoluteY }) => callbacks?.startDrag(index, absoluteY))
        .onUpdate(({ absoluteY }) => callbacks?.moveDrag(absoluteY))
        .onFinalize((_event, isDropped) => callbacks?.endDrag(isDropped)),
    [callbacks, index],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View role="img" aria-label={label} collapsable={false} style={styles.handle}>
        <Icon source={GripHorizontal} color="textMuted" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
