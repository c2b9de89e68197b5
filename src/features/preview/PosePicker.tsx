import Armchair from 'lucide-react-native/icons/armchair';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Rabbit from 'lucide-react-native/icons/rabbit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PoseId } from '../../rendering/SkinViewer';
import { Icon, type IconSource } from '../../ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const POSE_OPTIONS: { poseId: PoseId; label: string; icon: IconSource }[] = [
  { poseId: 'stand', label: 'Stand', icon: PersonStanding },
  { poseId: 'walk', label: 'Walk', icon: Footprints },
  { poseId: 'wave', label: 'Wave', icon: Hand },
  { poseId: 'run', label: 'Run', icon: Rabbit },
  { poseId: 'sit', label: 'Sit', icon: Armchair },
  { poseId: 'cheer', label: 'Cheer', icon: PartyPopper },
];

interface PosePickerProps {
  value: PoseId;
  onChange: (poseId: PoseId) => void;
}

export function PosePicker({ value, onChange }: PosePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Pose" style={styles.group}>
      {POSE_OPTIONS.map(({ poseId, label, icon }) => {
        const isChecked = poseId === value;
        const color = isChecked ? 'onSelected' : 'text';
        return (
          <Touchable
            key={poseId}
            role="radio"
            aria-label={label}
            aria-checked={isChecked}
            onPress={() => onChange(poseId)}
            style={[styles.option, isChecked && styles.checked]}
          >
            <Icon source={icon} color={color} size={20} />
            <Text
              variant="smallLabel"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row' },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
    borderRadius: CORNER_RADIUS,
  },
  checked: { backgroundColor: colors.selected },
}));
