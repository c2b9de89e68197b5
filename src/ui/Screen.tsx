import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDoubleTapGuard } from './DoubleTapGuard';
import { useHasOpenSheet } from './SheetHost';
import { SnackbarOutlet } from './Snackbar';
import { createThemedStyles, SPACING } from './theme';

interface ScreenProps {
  header: ReactNode;
  /** Stays below the content and clear of the home indicator. Snackbars appear above it. */
  footer?: ReactNode;
  /** Floats at the lower right. Lists need `FLOATING_ACTION_CLEARANCE` of bottom padding. */
  floatingAction?: ReactNode;
  /** Raises the snackbar and the floating action by this many dp. */
  overlayInset?: number;
  /** Shrinks the screen above the keyboard. Leave it off where a GL view must keep its size. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

export const FLOATING_ACTION_CLEARANCE = 96;

export function Screen({
  header,
  footer,
  floatingAction,
  overlayInset = 0,
  avoidsKeyboard = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useDoubleTapGuard(isFocused);
  const hasOpenSheet = useHasOpenSheet();
  const sideInsets = { paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView behavior="padding" enabled={avoidsKeyboard} style={styles.screen}>
      {header}
      <View style={[styles.content, sideInsets]}>
        {children}
        <View style={[styles.overlay, { left, right, bottom: overlayInset }]}>
          {isFocused && !hasOpenSheet && <SnackbarOutlet />}
          {floatingAction ? <View style={styles.floatingAction}>{floatingAction}</View> : null}
        </View>
      </View>
      {footer ? (
        <View style={[styles.footer, sideInsets, { paddingBottom: bottom }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  overlay: {
    position: 'absolute',
    padding: SPACING.lg,
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  floatingAction: { alignSelf: 'flex-end' },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
