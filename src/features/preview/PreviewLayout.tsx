import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../ui/Screen';
import { createThemedStyles, SPACING } from '../../ui/theme';

const SIDE_PANEL_WIDTH_DP = 320;
const MIN_STAGE_WIDTH_DP = 240;

interface PreviewLayoutProps {
  header: ReactNode;
  controls: ReactNode;
  /** The 3D view. It stays mounted when a rotation moves the controls. */
  children: ReactNode;
}

/** Puts the controls below the 3D view, or beside it on a wide screen. */
export function PreviewLayout({ header, controls, children }: PreviewLayoutProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isWide = useWindowDimensions().width >= SIDE_PANEL_WIDTH_DP + MIN_STAGE_WIDTH_DP;
  const panel = <View style={styles.controls}>{controls}</View>;
  return (
    <Screen header={header} footer={!isWide && panel}>
      <View style={styles.row}>
        {children}
        {isWide && (
          <ScrollView
            style={styles.sidePanel}
            contentContainerStyle={[styles.sideContent, { paddingBottom: bottom }]}
          >
            {panel}
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  controls: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  sidePanel: {
    flexGrow: 0,
    width: SIDE_PANEL_WIDTH_DP,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  sideContent: { flexGrow: 1 },
}));
