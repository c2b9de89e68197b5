import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { PINNED_FONT_SCALE, Text } from './Text';
import { CORNER_RADIUS, createThemedStyles, SPACING, TOUCH_BLOCKING_COLOR } from './theme';
import { Touchable } from './Touchable';

const DEFAULT_DURATION_MS = 4000;
const EXTENDED_DURATION_MS = 8000;

export interface SnackbarMessage {
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

/** Replaces the current message; null hides it. */
type ShowSnackbar = (message: SnackbarMessage | null) => void;

const MessageContext = createContext<SnackbarMessage | null>(null);
const ShowContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (!message) return;
    const { title, detail, action, durationMs } = message;
    AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
    const defaultDurationMs = action || detail ? EXTENDED_DURATION_MS : DEFAULT_DURATION_MS;
    const timer = setTimeout(() => setMessage(null), durationMs ?? defaultDurationMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ShowContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowContext>
  );
}

/** Returns a stable function. A message stays visible across navigation. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(ShowContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarProvider');
  return showSnackbar;
}

/** Shows the current message. The focused `Screen` or the open `Sheet` renders it. */
export function SnackbarOutlet(): ReactElement | null {
  const styles = useStyles();
  const message = useContext(MessageContext);
  const showSnackbar = useSnackbar();
  if (!message) return null;
  const { title, detail, action } = message;
  return (
    <View role="alert" testID="snackbar" style={[styles.snackbar, action && styles.fullWidth]}>
      <View style={styles.texts}>
        <Text variant="label" color="onInverse" maxFontSizeMultiplier={PINNED_FONT_SCALE}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="onInverse" maxFontSizeMultiplier={PINNED_FONT_SCALE}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            showSnackbar(null);
            action.onPress();
          }}
        >
          <Text variant="label" color="inverseAccent" maxFontSizeMultiplier={PINNED_FONT_SCALE}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Only the action takes touches, so a message never interrupts painting.
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 480,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'box-none',
  },
  fullWidth: { width: '100%', justifyContent: 'space-between' },
  // On a phone, `flexGrow` here would widen a short message to the whole screen.
  texts: {
    flexShrink: 1,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
  action: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: TOUCH_BLOCKING_COLOR,
  },
}));
