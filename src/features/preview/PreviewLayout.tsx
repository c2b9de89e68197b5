import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../ui/Screen';
import { StageLayout } from '../../ui/StageLayout';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';

const SIDE_PANEL_WIDTH_DP = 320;
const MIN_STAGE_WIDTH_DP = 240;

interface PreviewLayoutProps {
  header: ReactNode;
  controls: ReactNode;
  /** The 3D view. */
  children: ReactNode;
}

/** Puts the controls below the 3D view, or beside it in landscape. */
export function PreviewLayout({ header, controls, children }: PreviewLayoutProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasSidePanel = width > height && width >= SIDE_PANEL_WIDTH_DP + MIN_STAGE_WIDTH_DP;
  const panel = <View style={styles.controls}>{controls}</View>;
  const sidePanel = hasSidePanel && (
    <ScrollView style={styles.sidePanel} contentContainerStyle={styles.sideContent}>
      {panel}
    </ScrollView>
  );
  return (
    <Screen
      header={header}
      footer={!hasSidePanel && panel}
      overlayInset={hasSidePanel ? bottom : 0}
    >
      <StageLayout sidePanel={sidePanel}>{children}</StageLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH_DP },
  sideContent: { flexGrow: 1 },
});
