import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { GridLines } from './GridLines';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { CORNER_RADIUS, createThemedStyles, SPACING } from './theme';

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
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.tile}>
          <GridLines color="tileLine" />
          <View>
            <Icon source={icon} color="selected" size={44} />
          </View>
        </View>
      )}
      <View style={styles.column}>
        <Text role="heading" variant="title" style={styles.centered}>
          {title}
        </Text>
        {detail ? (
          <Text color="textMuted" style={styles.centered}>
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={styles.column}>{children}</View>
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
