import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, TYPOGRAPHY, useTheme } from './theme';

/** The largest text scale of titles and notices that take their space from scrolling content. */
export const PINNED_FONT_SCALE = 1.5;
/** The largest text scale in bars and segments, whose size the layout around them fixes. */
export const COMPACT_FONT_SCALE = 1.3;
/** The largest text scale at which a small label fits a target of the minimum size. */
export const DENSE_FONT_SCALE = 1.15;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: 'left' }, style]}
    />
  );
}
