import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { type ColorName, useTheme } from './theme';

interface LinePatternProps {
  /** SVG path data of one tile. */
  path: string;
  tileSize: number;
  color: ColorName;
}

function LinePattern({ path, tileSize, color }: LinePatternProps): ReactElement {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={tileSize} height={tileSize} patternUnits="userSpaceOnUse">
            <Path d={path} stroke={colors[color]} fill="none" />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

/** Fills its parent with the grid of a cutting mat. */
export const GridLines = memo(function GridLines({
  color,
  cellSize = 16,
}: {
  color: ColorName;
  cellSize?: number;
}): ReactElement {
  const edge = cellSize - 0.5;
  return <LinePattern path={`M${edge} 0V${edge}H0`} tileSize={cellSize} color={color} />;
});

/** Draws ruler ticks along the lower edge of its parent. */
export function RulerTicks(): ReactElement {
  return (
    <View style={styles.ruler}>
      <LinePattern path="M7.5 4V8M15.5 4V8M23.5 4V8M31.5 0V8" tileSize={32} color="onMatMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  ruler: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 8,
    opacity: 0.6,
    pointerEvents: 'none',
  },
});
