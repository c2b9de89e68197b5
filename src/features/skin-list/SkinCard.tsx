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
import { SkinCaption } from '../../ui/SkinCaption';
import { MODEL_LABELS } from '../../ui/skinLabels';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../ui/theme';
import { SkinThumbnail } from '../thumbnails';

interface SkinCardProps {
  skin: SkinSummary;
  tileHeight: number;
  /** Makes the card a checkbox. */
  isSelected?: boolean;
  onPress: (skin: SkinSummary) => void;
  /** Called by the menu button and by a long press. */
  onOpenMenu?: (skin: SkinSummary) => void;
}

export function SkinCard({
  skin,
  tileHeight,
  isSelected,
  onPress,
  onOpenMenu,
}: SkinCardProps): ReactElement {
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
        style={{ height: tileHeight }}
      />
      <SkinCaption title={skin.name} detail={modifiedText} model={skin.model} />
      {isSelected !== undefined && (
        <View style={[styles.checkbox, isSelected && styles.checkedCheckbox]}>
          {isSelected && <Icon source={Check} color="onSelected" size={18} />}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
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
