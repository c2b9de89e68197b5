import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MODEL_LABELS } from './skinLabels';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { CORNER_RADIUS, createThemedStyles } from './theme';
import type { SkinModel } from '../core/skin/types';

export function ModelBadge({ model }: { model: SkinModel }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="smallLabel" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {MODEL_LABELS[model]}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: CORNER_RADIUS / 2,
    backgroundColor: colors.surfaceMuted,
  },
}));
