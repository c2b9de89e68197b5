import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { createDragController, type DragController, type DragState } from './createDragController';
import { type DragCallbacks, DragContext } from './DragHandle';
import { getShiftDirection } from './reorderGeometry';
import { useServices } from '../../../services/useServices';

const SHIFT_DURATION_MS = 150;

interface ReorderableListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  listRef: RefObject<FlashListRef<Item> | null>;
  items: Item[];
  /** A row contains a `DragHandle`. `isLifted` marks the copy that follows the finger. */
  renderRow: (item: Item, index: number, isLifted: boolean) => ReactElement;
  /** Must update `items` synchronously, or the dropped row jumps back for a moment. */
  onReorder: (fromIndex: number, toIndex: number) => void;
}

/**
 * A FlashList whose rows can be dragged. A copy of the dragged row floats above the list, so the
 * row's own cell can be recycled and the cost does not depend on the number of items.
 */
export function ReorderableList<Item>({
  listRef,
  items,
  renderRow,
  onReorder,
  ...listProps
}: ReorderableListProps<Item>): ReactElement {
  const { playLightHaptic } = useServices();
  const isMotionReduced = useReducedMotion();
  const [drag, setDrag] = useState<DragState | null>(null);
  const controllerRef = useRef<DragController | null>(null);
  const liftedTop = useSharedValue(0);
  const liftedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: liftedTop.get() }] }));
  useEffect(() => () => void controllerRef.current?.stopDrag(), []);

  const callbacks = useMemo<DragCallbacks>(
    () => ({
      startDrag(index, pointerY) {
        if (!listRef.current) return;
        controllerRef.current ??= createDragController(listRef.current, index, pointerY, {
          onMove: (top) => liftedTop.set(top),
          onTargetChange(state) {
            setDrag(state);
            playLightHaptic();
          },
        });
      },
      moveDrag: (pointerY) => controllerRef.current?.movePointer(pointerY),
      endDrag(isDropped) {
        const state = controllerRef.current?.stopDrag();
        controllerRef.current = null;
        setDrag(null);
        if (isDropped && state && state.fromIndex !== state.toIndex)
          onReorder(state.fromIndex, state.toIndex);
      },
    }),
    [liftedTop, listRef, onReorder, playLightHaptic],
  );

  return (
    <View style={styles.container}>
      <DragContext value={callbacks}>
        <FlashList
          {...listProps}
          ref={listRef}
          data={items}
          // The default follows the first visible row, also when that row is moved.
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item, index }) => (
            <Animated.View
              style={{
                opacity: drag?.fromIndex === index ? 0 : 1,
                transform: [
                  {
                    translateY: drag
                      ? drag.rowHeight * getShiftDirection(index, drag.fromIndex, drag.toIndex)
                      : 0,
                  },
                ],
                transitionProperty: 'transform',
                transitionDuration: drag && !isMotionReduced ? SHIFT_DURATION_MS : 0,
              }}
            >
              {renderRow(item, index, false)}
            </Animated.View>
          )}
        />
      </DragContext>
      {drag && drag.fromIndex < items.length && (
        // Covers the list, so that a second finger cannot edit it during the drag.
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Animated.View testID="lifted-row" style={liftedStyle}>
            {renderRow(items[drag.fromIndex], drag.fromIndex, true)}
          </Animated.View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
