import { type Href, router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GridLines, RulerTicks } from './GridLines';
import { IconButton } from './IconButton';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { createThemedStyles, SPACING } from './theme';
import { useDocumentTitle } from './useDocumentTitle';

interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** A `BackButton`, or another control with `color="onMat"`. Without one the title is larger. */
  leading?: ReactNode;
  /** Trailing controls, with `color="onMat"`. */
  children?: ReactNode;
}

export function Header({ title, subtitle, leading, children }: HeaderProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  useDocumentTitle(title);
  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <GridLines color="matLine" cellSize={32} />
      <RulerTicks />
      <View style={[styles.row, !leading && styles.largeRow]}>
        {leading}
        <View style={[styles.titles, !children && styles.lastItem]}>
          <Text
            role="heading"
            variant={leading ? 'title' : 'display'}
            color="onMat"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle}
        </View>
        {children}
      </View>
    </View>
  );
}

/** `parentHref` is the destination when the screen was opened directly, as after a reload. */
export function navigateBack(parentHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentHref);
}

export function BackButton({ parentHref }: { parentHref: Href }): ReactElement {
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      color="onMat"
      onPress={() => navigateBack(parentHref)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.mat },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  largeRow: { paddingLeft: SPACING.lg, paddingTop: SPACING.md },
  lastItem: { marginRight: SPACING.md },
  titles: { flex: 1, minHeight: 44, justifyContent: 'center' },
}));
