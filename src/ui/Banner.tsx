import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { PINNED_FONT_SCALE, Text } from './Text';
import { CORNER_RADIUS, createThemedStyles, SPACING } from './theme';

interface BannerProps {
  title: string;
  detail?: string;
  icon?: IconSource;
  action?: { label: string; isBusy?: boolean; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays while its cause does. */
export function Banner({
  title,
  detail,
  icon = TriangleAlert,
  action,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={[styles.banner, style]}>
      <Icon source={icon} size={20} />
      <View style={styles.texts}>
        <Text variant="label" maxFontSizeMultiplier={PINNED_FONT_SCALE}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" maxFontSizeMultiplier={PINNED_FONT_SCALE}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="text" isCompact {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.warningSurface,
  },
  texts: { flex: 1, padding: SPACING.md },
}));
