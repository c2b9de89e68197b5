import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactElement } from 'react';
import { View } from 'react-native';

import type { SkinSummary } from '../../core/skin/localSkin';
import { useServices } from '../../services/useServices';
import { Card, CARD_MARGIN_DP } from '../../ui/Card';
import { formatTimestamp } from '../../ui/formatting';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ModelBadge } from '../../ui/ModelBadge';
import { MODEL_LABELS } from '../../ui/skinLabels';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../ui/theme';
import { SkinThumbnail } from '../thumbnails';

interface SkinCardProps {
  skin: SkinSummary;
  /** Makes the card a checkbox. */
  isSelected?: boolean;
  onPress: (skin: SkinSummary) => void;
  /** Called by the menu button and by a long press. */
  onOpenMenu?: (skin: SkinSummary) => void;
}

export function SkinCard({ skin, isSelected, onPress, onOpenMenu }: SkinCardProps): ReactElement {
  const styles = useStyles();
  const { skinRepository, playLightHaptic } = useServices();
  const modifiedText = formatTimestamp(skin.updatedAt);

  function handleLongPress(): void {
    playLightHaptic();
    onOpenMenu?.(skin);
  }

  return (
    <Card
      testID="skin-card"

      aria-label={skin.name}
      isChecked={isSelected}
      accessibilityHint={`${MODEL_LABELS[skin.model]}, ${modifiedText}`}
      onPress={() => onPress(skin)}
      onLongPress={onOpenMenu && handleLongPress}
      overlay={
        onOpenMenu && (
          <IconButton
            icon={EllipsisVertical}
            label={`Options for ${skin.name}`}
            onPress={() => onOpenMenu(skin)}
            style={styles.menuButton}
          />
        )
      }
    >
      <SkinThumbnail
        recordId={skin.id}
        checksum={skin.checksum}
        loadTexture={() => skinRepository.getSkin(skin.id)}
        style={styles.tile}
      />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {skin.name}
        </Text>
        <View style={styles.details}>
          <Text variant="smallLabel" color="textMuted" style={styles.date}>
            {modifiedText}
          </Text>
          <ModelBadge model={skin.model} />
        </View>
      </View>
      {isSelected !== undefined && (
        <View style={[styles.checkbox, isSelected && styles.checkedCheckbox]}>
          {isSelected && <Icon source={Check} color="onSelected" size={18} />}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { aspectRatio: 0.9 },
  texts: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xs, padding: SPACING.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  date: { flexShrink: 1 },
  checkbox: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  checkedCheckbox: { borderColor: colors.selected, backgroundColor: colors.selected },
  menuButton: { position: 'absolute', top: CARD_MARGIN_DP, right: CARD_MARGIN_DP },
}));
