import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import type { SkinSummary } from '../../core/skin/localSkin';
import { useServices } from '../../services/useServices';
import { formatTimestamp } from '../../ui/formatting';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ModelBadge } from '../../ui/ModelBadge';
import { MODEL_LABELS } from '../../ui/skinLabels';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { SkinThumbnail } from '../thumbnails';

/** Half of the gap between two cards. */
export const CARD_MARGIN_DP = SPACING.md / 2;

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
  const isLongPressRef = useRef(false);

  function handleLongPress(): void {
    isLongPressRef.current = true;
    playLightHaptic();
    onOpenMenu?.(skin);
  }

  function handleTouchEnd(event: GestureResponderEvent): void {
    // A browser with a longer long-press delay would click the menu that opened under the finger.
    if (isLongPressRef.current && event.cancelable) event.preventDefault();
  }

  return (
    <View
      onTouchStart={() => (isLongPressRef.current = false)}
      onTouchEnd={handleTouchEnd}
      style={styles.cell}
    >
      <Touchable
        testID="skin-card"
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-label={skin.name}
        aria-checked={isSelected}
        accessibilityHint={`${MODEL_LABELS[skin.model]}, ${modifiedText}`}
        onPress={() => onPress(skin)}
        onLongPress={onOpenMenu && handleLongPress}
        style={[styles.card, isSelected && styles.selectedCard]}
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
      </Touchable>
      {onOpenMenu && (
        <IconButton
          icon={EllipsisVertical}
          label={`Options for ${skin.name}`}
          onPress={() => onOpenMenu(skin)}
          style={styles.menuButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flexGrow: 1, padding: CARD_MARGIN_DP },
  card: {
    flexGrow: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.selected, boxShadow: `0 0 0 2px ${colors.selected}` },
  tile: {
    aspectRatio: 0.9,
    borderTopLeftRadius: CORNER_RADIUS - 1,
    borderTopRightRadius: CORNER_RADIUS - 1,
  },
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
