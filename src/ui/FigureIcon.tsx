import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { type ColorName, useTheme } from './theme';
import { getPartBox } from '../core/geometry/modelGeometry';
import { BODY_PARTS, type BodyPart } from '../core/skin/types';

const PART_GAP = 0.8;

interface FigureIconProps {
  highlightedParts: readonly BodyPart[];
  color: ColorName;
}

/** A front view of the model in which the other body parts are faint. */
export function FigureIcon({ highlightedParts, color }: FigureIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={20} height={32} viewBox="-10 -32 20 32" fill={colors[color]}>
      {BODY_PARTS.map((bodyPart) => {
        const { center, size } = getPartBox('classic', 'base', bodyPart);
        const [width, height] = size.map((length) => length - PART_GAP);
        return (
          <Rect
            key={bodyPart}
            x={center[0] - width / 2}
            y={-center[1] - height / 2}
            width={width}
            height={height}
            opacity={highlightedParts.includes(bodyPart) ? 1 : 0.22}
          />
        );
      })}
    </Svg>
  );
}
