import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { listVisibleParts } from './displayOptions';
import { type BodyPart } from '../../core/skin/types';
import { FigureIcon } from '../../ui/FigureIcon';
import { Icon } from '../../ui/Icon';
import { BODY_PART_LABELS } from '../../ui/skinLabels';
import { CORNER_RADIUS, createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface PartZoomBarProps {
  /** Null stands for the whole texture. */
  zoomedPart: BodyPart | null;
  hiddenParts: readonly BodyPart[];
  onZoom: (bodyPart: BodyPart | null) => void;
}

/** Zooms the 2D texture to a body part with one tap. */
export function PartZoomBar({ zoomedPart, hiddenParts, onZoom }: PartZoomBarProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Zoom"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
    >
      {[null, ...listVisibleParts(hiddenParts)].map((bodyPart) => {
        const isSelected = bodyPart === zoomedPart;
        const color = isSelected ? 'onSelected' : 'text';
        const name = bodyPart ? BODY_PART_LABELS[bodyPart].toLowerCase() : 'whole skin';
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={`Zoom to ${name}`}
            aria-checked={isSelected}
            style={[styles.button, isSelected && styles.selected]}
            onPress={() => onZoom(bodyPart)}
          >
            {bodyPart ? (
              <FigureIcon highlightedParts={[bodyPart]} color={color} />
            ) : (
              <Icon source={ZoomOut} color={color} />
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    maxWidth: '100%',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS },
  selected: { backgroundColor: colors.selected },
}));
