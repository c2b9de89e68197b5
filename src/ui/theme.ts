import { createContext, useContext } from 'react';
import { type ColorSchemeName, Platform, StyleSheet, type TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F1F4EE',
  surface: '#FFFFFF',
  surfaceMuted: '#E4EBE4',
  border: '#CBD7CE',
  borderStrong: '#72897E',
  text: '#12261F',
  textMuted: '#496056',
  mat: '#14503F',
  matLine: '#1F5E4C',
  onMat: '#FFFFFF',
  onMatMuted: '#B9DCCB',
  stage: '#3C7362',
  stageLine: '#4A806F',
  tile: '#D3E3D8',
  tileLine: '#C0D5C7',
  selected: '#14503F',
  onSelected: '#FFFFFF',
  accent: '#FF8126',
  onAccent: '#21130A',
  accentText: '#A34200',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  warningSurface: '#FFE9C7',
  inverseSurface: '#12261F',
  onInverse: '#F1F4EE',
  inverseAccent: '#FFAB6B',
  scrim: 'rgba(8, 20, 16, 0.55)',
  swatchEdge: 'rgba(0, 0, 0, 0.18)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#0E1714',
  surface: '#182521',
  surfaceMuted: '#24352F',
  border: '#2F433C',
  borderStrong: '#6F8A7F',
  text: '#EAF2ED',
  textMuted: '#A3B8AE',
  mat: '#0F2E26',
  matLine: '#193D33',
  onMat: '#FFFFFF',
  onMatMuted: '#A5CBB9',
  stage: '#24443B',
  stageLine: '#2F5248',
  tile: '#2A4A40',
  tileLine: '#35584D',
  selected: '#A8E0C8',
  onSelected: '#0E1714',
  accent: '#FF8F3D',
  onAccent: '#21130A',
  accentText: '#FFAB6B',
  danger: '#FF9C91',
  onDanger: '#3A0905',
  warningSurface: '#45320F',
  inverseSurface: '#EAF2ED',
  onInverse: '#12261F',
  inverseAccent: '#A34200',
  scrim: 'rgba(0, 0, 0, 0.6)',
  swatchEdge: 'rgba(255, 255, 255, 0.22)',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const CORNER_RADIUS = 4;
export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.3)';
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

/** Invisible. On Android, gesture-handler passes touches through a view that has no background. */
export const TOUCH_BLOCKING_COLOR = '#00000001';

export const FONT_NAMES = { body: 'Barlow_500Medium', label: 'BarlowSemiCondensed_600SemiBold' };

/** A browser would draw the scripts that Barlow lacks in a serif font. */
const FONT_FALLBACK = Platform.OS === 'web' ? ', sans-serif' : '';

export const FONT_FAMILIES = {
  body: FONT_NAMES.body + FONT_FALLBACK,
  label: FONT_NAMES.label + FONT_FALLBACK,
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.label, fontSize: 30 },
  title: { fontFamily: FONT_FAMILIES.label, fontSize: 22 },
  label: { fontFamily: FONT_FAMILIES.label, fontSize: 17 },
  smallLabel: { fontFamily: FONT_FAMILIES.label, fontSize: 13, letterSpacing: 0.2 },
  body: { fontFamily: FONT_FAMILIES.body, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.body, fontSize: 14, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

/**
 * The root subscribes once. In the browser, `useColorScheme` resubscribes on every render, so a
 * component that its parent renders during the change event would keep the previous scheme.
 */
export const ColorSchemeContext = createContext<ColorSchemeName>('light');

export function useTheme(): Theme {
  return useContext(ColorSchemeContext) === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(defineStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create<Styles>(defineStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
