import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { BODY_PARTS, type BodyPart } from '../../../core/skin/types';
import { BODY_PART_LABELS } from '../../../ui/skinLabels';
import { Text } from '../../../ui/Text';
import { CORNER_RADIUS, createThemedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

/** A front view, so the character's right is on the left. Limbs are widened to be touch targets. */
const PART_FRAMES: Record<BodyPart, ViewStyle> = {
  head: { left: 48, top: 0, width: 48, height: 44 },
  rightArm: { left: 0, top: 46, width: 44, height: 52 },
  body: { left: 46, top: 46, width: 52, height: 58 },
  leftArm: { left: 100, top: 46, width: 44, height: 52 },
  rightLeg: { left: 27, top: 106, width: 44, height: 54 },
  leftLeg: { left: 73, top: 106, width: 44, height: 54 },
};

export function toggleBodyPart(bodyParts: readonly BodyPart[], bodyPart: BodyPart): BodyPart[] {
  return BODY_PARTS.filter((part) => bodyParts.includes(part) !== (part === bodyPart));
}

interface BodyDiagramProps {
  /** The accessible name of the group. */
  label: string;
  checkedParts: readonly BodyPart[];
  onPressPart: (bodyPart: BodyPart) => void;
}

export function BodyDiagram({ label, checkedParts, onPressPart }: BodyDiagramProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.diagram}>
      {BODY_PARTS.map((bodyPart) => {
        const isChecked = checkedParts.includes(bodyPart);
        return (
          <Touchable
            key={bodyPart}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => onPressPart(bodyPart)}
            style={[styles.part, PART_FRAMES[bodyPart], isChecked && styles.checked]}
          >
            <Text
              variant="smallLabel"
              color={isChecked ? 'onSelected' : 'textMuted'}
              allowFontScaling={false}
              style={styles.label}
            >
              {BODY_PART_LABELS[bodyPart]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  diagram: { width: 144, height: 160 },
  part: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: CORNER_RADIUS,
  },
  checked: { borderStyle: 'solid', borderColor: colors.selected, backgroundColor: colors.selected },
  label: { textAlign: 'center' },
}));
