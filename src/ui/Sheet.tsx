import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { useSheetRegistration } from './SheetHost';
import { SnackbarOutlet } from './Snackbar';
import { PINNED_FONT_SCALE, Text } from './Text';
import {
  CORNER_RADIUS,
  createThemedStyles,
  FLOATING_SHADOW,
  SPACING,
  TOUCH_BLOCKING_COLOR,
} from './theme';
import { useBackHandler } from './useBackHandler';

export const SHEET_MAX_WIDTH = 520;
const ENTER_OFFSET_DP = 64;
const DISMISS_DISTANCE_DP = 80;

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** `list` gives the children a fixed height and no scroll view, for a virtualized list. */
  layout?: 'content' | 'list';
  /** Turn it off to keep what lies behind the sheet in its true colors. */
  hasScrim?: boolean;
  /** Docks the sheet at the right edge with this width, to cover a side panel and no more. */
  dockedWidth?: number;
  onHeightChange?: (height: number) => void;
  children?: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. Its children render in the `SheetHost`: they receive
 * props one render late and see no context from the screen, so a controlled text input must keep
 * its state in a component inside the sheet.
 */
export function Sheet(props: SheetProps): ReactElement {
  useSheetRegistration();
  useDoubleTapGuard(true);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useBackHandler(true, props.onDismiss);
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

function animateToRest(offset: Animated.Value): void {
  Animated.timing(offset, {
    toValue: 0,
    duration: 160,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

function SheetPanel({
  title,
  onDismiss,
  footer,
  layout = 'content',
  hasScrim = true,
  dockedWidth,
  onHeightChange,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTER_OFFSET_DP));
  useEffect(() => animateToRest(offset), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE_DP ? onDismiss() : animateToRest(offset),
    );

  return (
    <View style={styles.root}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="sheet-backdrop"
        onPress={onDismiss}
        style={[styles.backdrop, hasScrim && styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.column, { paddingTop: top }]}>
        <View style={styles.snackbarArea}>
          <SnackbarOutlet />
        </View>
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
          style={[
            styles.panel,
            layout === 'list' && styles.listPanel,
            dockedWidth !== undefined && [
              styles.dockedPanel,
              { width: dockedWidth + right, paddingRight: right },
            ],
            { paddingBottom: bottom, transform: [{ translateY: offset }] },
          ]}
        >
          <View style={styles.titleRow}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.title}>
                <Text
                  role="heading"
                  variant="title"
                  numberOfLines={3}
                  maxFontSizeMultiplier={PINNED_FONT_SCALE}
                >
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <IconButton icon={X} label="Close" onPress={onDismiss} />
          </View>
          {layout === 'list' ? (
            <View style={styles.listContent}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              style={styles.scrollView}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { position: 'absolute', inset: 0, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: TOUCH_BLOCKING_COLOR },
  scrim: { backgroundColor: colors.scrim },
  column: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  snackbarArea: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SHEET_MAX_WIDTH,
    borderTopLeftRadius: CORNER_RADIUS * 2,
    borderTopRightRadius: CORNER_RADIUS * 2,
    backgroundColor: colors.surface,
  },
  dockedPanel: { alignSelf: 'flex-end', borderTopRightRadius: 0, boxShadow: FLOATING_SHADOW },
  listPanel: { height: 680 },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  title: { flex: 1, padding: SPACING.lg },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  listContent: { flex: 1 },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
}));
