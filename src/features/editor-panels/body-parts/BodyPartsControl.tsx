import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BodyDiagram, toggleBodyPart } from './BodyDiagram';
import { BODY_PARTS, type BodyPart } from '../../../core/skin/types';
import { Chip } from '../../../ui/Chip';
import { FigureIcon } from '../../../ui/FigureIcon';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useBackHandler } from '../../../ui/useBackHandler';

const ACTION_OPTIONS = [
  { value: 'isolate', label: 'Only', accessibilityLabel: 'Only one part' },
  { value: 'hide', label: 'Hide', accessibilityLabel: 'Hide parts' },
] as const;

interface BodyPartsControlProps {
  hiddenParts: readonly BodyPart[];
  onChange: (hiddenParts: BodyPart[]) => void;
}

/** Floats at the lower left of its parent, and expands to a diagram that hides or isolates parts. */
export function BodyPartsControl({ hiddenParts, onChange }: BodyPartsControlProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const [action, setAction] = useState<'isolate' | 'hide'>('isolate');
  useBackHandler(isExpanded, () => setIsExpanded(false));
  const visibleParts = BODY_PARTS.filter((part) => !hiddenParts.includes(part));

  const applyAction = (bodyPart: BodyPart): void => {
    const isOnlyVisiblePart = visibleParts.length === 1 && visibleParts[0] === bodyPart;
    onChange(
      isOnlyVisiblePart
        ? []
        : toggleBodyPart(action === 'hide' ? hiddenParts : BODY_PARTS, bodyPart),
    );
    if (action === 'isolate') setIsExpanded(false);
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
      <View style={styles.row}>
        <Touchable
          aria-label="Body parts"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.button, isExpanded && styles.expandedButton]}
        >
          <FigureIcon highlightedParts={visibleParts} color={isExpanded ? 'onSelected' : 'text'} />
        </Touchable>
        {hiddenParts.length > 0 && <Chip label="Show all" onPress={() => onChange([])} />}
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
  row: { flexDirection: 'row', gap: SPACING.xs, pointerEvents: 'box-none' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  expandedButton: { backgroundColor: colors.selected },
}));
