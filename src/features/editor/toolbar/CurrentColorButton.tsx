import { colord } from 'colord';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';

import { formatHexColor } from '../../../core/color/hexColor';
import { CORNER_RADIUS, createThemedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useSetting } from '../session/sessionHooks';

export function CurrentColorButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const hexColor = formatHexColor(useSetting('color'));
  return (
    <Touchable
      aria-label={`Current color ${hexColor}`}
      accessibilityHint="Opens more colors"
      onPress={onPress}
      style={[styles.button, { backgroundColor: hexColor }]}
    >
      <Palette size={22} color={colord(hexColor).isDark() ? 'white' : 'black'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    borderRadius: CORNER_RADIUS,
  },
}));
