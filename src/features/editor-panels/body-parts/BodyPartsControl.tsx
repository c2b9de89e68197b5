import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BodyDiagram, toggleBodyPart } from './BodyDiagram';
import { BODY_PARTS, type BodyPart } from '../../../core/skin/types';
import { FigureIcon } from '../../../ui/FigureIcon';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { CORNER_RADIUS, createThemedStyles, MIN_TARGET_SIZE, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useBackHandler } from '../../../ui/useBackHandler';

const CARD_WIDTH_DP = 160;

/** The width of its parent that the expanded control covers. */
export const EXPANDED_BODY_PARTS_WIDTH_DP = SPACING.sm + CARD_WIDTH_DP;

const ACTION_OPTIONS = [
  { value: 'isolate', label: 'Only', accessibilityLabel: 'Only one part' },
  { value: 'hide', label: 'Hide', accessibilityLabel: 'Hide parts' },
] as const;

interface BodyPartsControlProps {
  hiddenParts: readonly BodyPart[];
  /** A row of buttons stays below the 2D texture, and a column beside the 3D model. */
  isHorizontal: boolean;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onChange: (hiddenParts: BodyPart[]) => void;
}

/** Floats at the lower left of its parent, and expands to a diagram that hides or isolates parts. */
export function BodyPartsControl({
  hiddenParts,
  isHorizontal,
  isExpanded,
  onExpandedChange,
  onChange,
}: BodyPartsControlProps): ReactElement {
  const styles = useStyles();
  const [action, setAction] = useState<'isolate' | 'hide'>('isolate');
  useBackHandler(useIsFocused() && isExpanded, () => onExpandedChange(false));
  const visibleParts = BODY_PARTS.filter((part) => !hiddenParts.includes(part));

  const applyAction = (bodyPart: BodyPart): void => {
    const isOnlyVisiblePart = visibleParts.length === 1 && visibleParts[0] === bodyPart;
    onChange(
      isOnlyVisiblePart
        ? []
        : toggleBodyPart(action === 'hide' ? hiddenParts : BODY_PARTS, bodyPart),
    );
    if (action === 'isolate') onExpandedChange(false);
  };

  return (
    <View style={styles.container}>
      {isExpanded && (
        <View style={styles.card}>
          <BodyDiagram
            label="Visible body parts"
            checkedParts={visibleParts}
            onPressPart={applyAction}
          />
          <SegmentedControl
            label="A tap on a part"
            options={ACTION_OPTIONS}
            value={action}
            onChange={setAction}
          />
        </View>
      )}
      <View style={[styles.buttons, (isHorizontal || isExpanded) && styles.buttonRow]}>
        <Touchable
          aria-label="Body parts"
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
          style={[styles.button, isExpanded && styles.expandedButton]}
        >
          <FigureIcon highlightedParts={visibleParts} color={isExpanded ? 'onSelected' : 'text'} />
        </Touchable>
        {hiddenParts.length > 0 && (
          <Touchable onPress={() => onChange([])} style={styles.button}>
            <Text variant="smallLabel" allowFontScaling={false} style={styles.label}>
              Show all
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: SPACING.sm,
    alignItems: 'flex-start',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  card: {
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'column-reverse', gap: SPACING.xs, pointerEvents: 'box-none' },
  buttonRow: { flexDirection: 'row' },
  label: { paddingHorizontal: SPACING.xs, textAlign: 'center' },
  button: {
    width: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  expandedButton: { backgroundColor: colors.selected },
}));
