import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { GridLines, RulerTicks } from '../../ui/GridLines';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../ui/theme';

const LOGO_SIZE_DP = 88;

export function AppIdentity(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <GridLines color="matLine" />
      <RulerTicks />
      <Image aria-hidden source={require('../../../assets/splash-icon.png')} style={styles.logo} />
      <View style={styles.texts}>
        <Text variant="title" color="onMat" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {Constants.expoConfig?.name}
        </Text>
        <Text variant="caption" color="onMatMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingBottom: SPACING.lg,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.mat,
  },
  // The image has a transparent margin for the splash screen's circular mask.
  logo: { width: LOGO_SIZE_DP, height: LOGO_SIZE_DP, margin: -SPACING.sm },
  texts: { flex: 1 },
}));
