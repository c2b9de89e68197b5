import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { CORNER_RADIUS, createThemedStyles, FLOATING_SHADOW } from './theme';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

/** The "+" of a list screen. */
export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon source={Plus} color="onAccent" size={30} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
}));
