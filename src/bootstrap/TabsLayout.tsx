import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { createThemedStyles, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useIsShortLandscape } from '../ui/useIsShortLandscape';

const TABS = [
  { name: 'library', label: 'Library', icon: LayoutGrid },
  { name: 'skins', label: 'My Skins', icon: Shirt },
  { name: 'packs', label: 'Packs', icon: Package },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const isShortLandscape = useIsShortLandscape();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon }) => {
        const isSelected = state.routes[state.index].name === name;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[
              styles.tab,
              isShortLandscape && styles.inlineTab,
              isSelected && styles.selectedTab,
            ]}
          >
            <Icon source={icon} color={color} size={24} />
            <Text variant="smallLabel" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: 140,
    alignItems: 'center',
    gap: 2,
    marginTop: -1,
    paddingVertical: 7,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  inlineTab: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  selectedTab: { borderColor: colors.accent },
}));
