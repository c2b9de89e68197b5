import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryThumbnail } from './EntryThumbnail';
import { getPackTitle } from './getPackTitle';
import { PackCover } from './PackCover';
import type { PackSummary } from '../../core/pack/types';
import { Card, CARD_MARGIN_DP } from '../../ui/Card';
import { formatCount, formatTimestamp } from '../../ui/formatting';
import { IconButton } from '../../ui/IconButton';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';

interface PackCardProps {
  pack: PackSummary;
  onPress: () => void;
  /** Called by the menu button and by a long press. */
  onOpenMenu: () => void;
}

export function PackCard({ pack, onPress, onOpenMenu }: PackCardProps): ReactElement {
  const title = getPackTitle(pack);
  const detail = `${formatCount(pack.entryCount, 'skin')} · ${formatTimestamp(pack.updatedAt)}`;
  return (
    <Card
      testID="pack-card"
      aria-label={title}
      accessibilityHint={detail}
      onPress={onPress}
      onLongPress={onOpenMenu}
      overlay={
        <IconButton
          icon={EllipsisVertical}
          label={`Options for ${title}`}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      }
    >
      <PackCover
        entries={pack.coverEntries}
        renderThumbnail={(entry, style) => (
          <EntryThumbnail packId={pack.id} entry={entry} style={style} />
        )}
      />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="smallLabel" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs, padding: SPACING.md, paddingRight: MIN_TARGET_SIZE },
  menuButton: { position: 'absolute', right: CARD_MARGIN_DP, bottom: SPACING.lg },
});
