import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { listVisibleParts } from './displayOptions';
import { getPartBox } from '../../core/geometry/modelGeometry';
import { BODY_PARTS, type BodyPart } from '../../core/skin/types';
import { Icon } from '../../ui/Icon';
import { BODY_PART_LABELS } from '../../ui/skinLabels';
import { type ColorName, CORNER_RADIUS, createThemedStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface PartZoomBarProps {
  /** Null stands for the whole texture. */
  zoomedPart: BodyPart | null;
  hiddenParts: readonly BodyPart[];
  onZoom: (bodyPart: BodyPart | null) => void;
}

interface FigureIconProps {
  highlightedPart: BodyPart;
  color: ColorName;
}

function FigureIcon({ highlightedPart, color }: FigureIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={20} height={32} viewBox="-10 -32 20 32">
      {BODY_PARTS.map((bodyPart) => {
        const { center, size } = getPartBox('classic', 'base', bodyPart);
        const width = size[0] - 0.8;
        const height = size[1] - 0.8;
        return (
          <Rect
            key={bodyPart}
            x={center[0] - width / 2}
            y={-center[1] - height / 2}
            width={width}
            height={height}
            fill={colors[color]}
            opacity={highlightedPart === bodyPart ? 1 : 0.22}
          />
        );
      })}
    </Svg>
  );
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
              <FigureIcon highlightedPart={bodyPart} color={color} />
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
