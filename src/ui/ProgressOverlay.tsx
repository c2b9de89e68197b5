import { Portal } from '@gorhom/portal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { CORNER_RADIUS, createThemedStyles, SPACING } from './theme';
import type { TaskStatus } from './useTask';

/** Blocks input and shows a progress bar once a `useTask` operation reports progress. */
export function ProgressOverlay({ status }: { status: TaskStatus | null }): ReactElement | null {
  const styles = useStyles();
  if (!status?.progress) return null;
  const { completedCount, totalCount } = status.progress;
  const percent = Math.round((100 * completedCount) / totalCount);
  return (
    <Portal>
      <View style={styles.backdrop}>
        <View style={styles.card}>
          <View style={styles.texts}>
            <Text variant="label">{status.label}</Text>
            <Text variant="label" color="textMuted">{`${percent}%`}</Text>
          </View>
          <View
            accessible
            role="progressbar"
            aria-label={status.label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
        </View>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 340,
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  track: { height: 8, backgroundColor: colors.surfaceMuted },
  bar: { height: '100%', backgroundColor: colors.accent },
}));
