import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, type RefObject, useRef, useState } from 'react';
import {
  ActivityIndicator,
  type GestureResponderEvent,
  type RefreshControlProps,
  View,
} from 'react-native';

import { clamp } from '../../core/clamp';
import { Icon } from '../../ui/Icon';
import { CORNER_RADIUS, createThemedStyles, MIN_TARGET_SIZE, useTheme } from '../../ui/theme';

const REFRESH_OFFSET_DP = 56;
const MAX_OFFSET_DP = 88;
/** The indicator's movement per unit of finger movement. */
const DRAG_RATIO = 0.6;

interface BrowserRefreshControlProps extends RefreshControlProps {
  scrollOffsetRef: RefObject<number>;
}

/**
 * Pull-to-refresh for the browser, where `RefreshControl` is a plain view. As on Android, the
 * scroll view arrives as `children`.
 */
export function BrowserRefreshControl({
  refreshing,
  onRefresh,
  scrollOffsetRef,
  children,
}: BrowserRefreshControlProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const pullRef = useRef<{ startY: number; offset: number } | null>(null);
  const [pullOffset, setPullOffset] = useState(0);

  function resetPull(): void {
    pullRef.current = null;
    setPullOffset(0);
  }

  function startPull({ nativeEvent: { touches } }: GestureResponderEvent): void {
    if (touches.length > 1 || scrollOffsetRef.current > 0) resetPull();
    else pullRef.current = { startY: touches[0].pageY, offset: 0 };
  }

  function updatePull({ nativeEvent: { touches } }: GestureResponderEvent): void {
    const pull = pullRef.current;
    if (!pull) return;
    const offset = (touches[0].pageY - pull.startY) * DRAG_RATIO;
    pull.offset = clamp(offset, 0, MAX_OFFSET_DP);
    setPullOffset(pull.offset);
  }

  function endPull(): void {
    if (pullRef.current && pullRef.current.offset >= REFRESH_OFFSET_DP) onRefresh?.();
    resetPull();
  }

  const offset = refreshing ? REFRESH_OFFSET_DP : pullOffset;
  return (
    <View
      onTouchStart={startPull}
      onTouchMove={updatePull}
      onTouchEnd={endPull}
      onTouchCancel={resetPull}
      style={styles.container}
    >
      {children}
      {offset > 0 && (
        <View
          aria-hidden
          testID="pull-indicator"
          style={[styles.indicator, { transform: [{ translateY: offset }] }]}
        >
          {refreshing ? (
            <ActivityIndicator color={colors.selected} />
          ) : (
            <View style={{ transform: [{ rotate: `${(180 * offset) / REFRESH_OFFSET_DP}deg` }] }}>
              <Icon source={RefreshCw} color={offset < REFRESH_OFFSET_DP ? 'text' : 'accentText'} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  indicator: {
    position: 'absolute',
    top: -MIN_TARGET_SIZE,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
