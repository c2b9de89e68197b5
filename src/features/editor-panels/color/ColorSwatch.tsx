import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { formatHexColor } from '../../../core/color/hexColor';
import type { Color } from '../../../core/skin/types';
import { CORNER_RADIUS, createThemedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface ColorSwatchProps {
  color: Color;
  isChecked: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ColorSwatch({ color, isChecked, onPress, style }: ColorSwatchProps): ReactElement {
  const styles = useStyles();
  const hexColor = formatHexColor(color);
  return (
    <Touchable
      role="radio"
      aria-label={hexColor}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.target, isChecked && styles.checked, style]}
    >
      <View style={[styles.fill, { backgroundColor: hexColor }]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS + 2,
  },
  checked: { borderColor: colors.text },
  fill: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    borderRadius: CORNER_RADIUS - 1,
  },
}));
