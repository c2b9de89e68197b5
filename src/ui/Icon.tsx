import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import { type ColorName, useTheme } from './theme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  source: Source,
  color = 'text',
  size = 22,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Source color={colors[color]} size={size} style={{ flexShrink: 0 }} />;
});
