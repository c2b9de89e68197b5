import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModelBadge } from './ModelBadge';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { SPACING } from './theme';
import type { SkinModel } from '../core/skin/types';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

interface SkinCaptionProps {
  title: string;
  detail: string;
  model: SkinModel;
}

/** The text below the thumbnail of a skin's card. */
export function SkinCaption({ title, detail, model }: SkinCaptionProps): ReactElement {
  return (
    <View style={styles.caption}>
      <Text variant="label" {...TEXT_PROPS}>
        {title}
      </Text>
      <View style={styles.details}>
        <Text variant="smallLabel" color="textMuted" {...TEXT_PROPS} style={styles.detail}>
          {detail}
        </Text>
        <ModelBadge model={model} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 1, justifyContent: 'space-between', gap: 2, padding: SPACING.sm },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  detail: { flex: 1 },
});
