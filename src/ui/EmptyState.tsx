import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { GridLines } from './GridLines';
import { Icon, type IconSource } from './Icon';
import { FLOATING_ACTION_CLEARANCE } from './Screen';
import { Text } from './Text';
import { CORNER_RADIUS, createThemedStyles, SPACING } from './theme';
import { useIsShortLandscape } from './useIsShortLandscape';

/** In less space, as above a keyboard, the icon would push the text out of view. */
const MIN_HEIGHT_WITH_ICON_DP = 210;

interface EmptyStateProps {
  title: string;
  detail?: string;
  icon?: IconSource;
  /** Shown instead of an icon. */
  illustration?: ReactNode;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the space of content that is empty or failed to load. */
export function EmptyState({
  title,
  detail,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isShortLandscape = useIsShortLandscape();
  const [hasIconSpace, setHasIconSpace] = useState(true);
  const columnStyle = [styles.column, isShortLandscape && styles.rowItem];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) =>
        setHasIconSpace(nativeEvent.layout.height >= MIN_HEIGHT_WITH_ICON_DP)
      }
      contentContainerStyle={[styles.container, isShortLandscape && styles.row]}
    >
      <View style={columnStyle}>
        {illustration ? <View style={styles.picture}>{illustration}</View> : null}
        {icon && hasIconSpace && (
          <View style={[styles.picture, styles.tile]}>
            <GridLines color="tileLine" />
            <View>
              <Icon source={icon} color="selected" size={44} />
            </View>
          </View>
        )}
        <Text role="heading" variant="title" style={styles.centered}>
          {title}
        </Text>
        {detail ? (
          <Text color="textMuted" style={styles.centered}>
            {detail}
          </Text>
        ) : null}
      </View>
      {children ? <View style={columnStyle}>{children}</View> : null}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  row: {
    flexDirection: 'row',
    paddingHorizontal: FLOATING_ACTION_CLEARANCE,
    paddingVertical: SPACING.md,
  },
  rowItem: { flexShrink: 1 },
  picture: { alignSelf: 'center', marginBottom: SPACING.lg },
  tile: {
    width: 95,
    height: 95,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.tile,
  },
  column: { width: '100%', maxWidth: 320, gap: SPACING.sm },
  centered: { textAlign: 'center' },
}));
