import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EntryThumbnail } from './EntryThumbnail';
import { getPackTitle } from './getPackTitle';
import { PackCover } from './PackCover';
import type { PackSummary } from '../../core/pack/types';
import { formatCount, formatTimestamp } from '../../ui/formatting';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, createThemedStyles, MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Half of the gap between two cards. */
export const CARD_MARGIN_DP = SPACING.md / 2;

interface PackCardProps {
  pack: PackSummary;
  onPress: () => void;
  /** Called by the menu button and by a long press. */
  onOpenMenu: () => void;
}

export function PackCard({ pack, onPress, onOpenMenu }: PackCardProps): ReactElement {
  const styles = useStyles();
  const title = getPackTitle(pack);
  const detail = `${formatCount(pack.entryCount, 'skin')} · ${formatTimestamp(pack.updatedAt)}`;
  return (
    <View style={styles.cell}>
      <Touchable
        testID="pack-card"
        aria-label={title}
        accessibilityHint={detail}
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={styles.card}
      >
        <PackCover
          entries={pack.coverEntries}
          renderThumbnail={(entry, style) => (
            <EntryThumbnail packId={pack.id} entry={entry} style={style} />
          )}
        />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="smallLabel" color="textMuted">
            {detail}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${title}`}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flexGrow: 1, padding: CARD_MARGIN_DP },
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  texts: { gap: SPACING.xs, padding: SPACING.md, paddingRight: MIN_TARGET_SIZE },
  menuButton: { position: 'absolute', right: CARD_MARGIN_DP, bottom: SPACING.lg },
}));
