import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useMemo } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BROWSER_STACK_PROPS } from './browserStackProps';
import { IncomingFileImporter } from '../features/incoming-files';
import { ThumbnailProvider } from '../features/thumbnails';
import { SheetHost } from '../ui/SheetHost';
import { useTheme } from '../ui/theme';

// From iOS 26, swipe-back starts anywhere by default and would capture drags.
const PHONE_STACK_PROPS = {
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
};

export function RootLayout(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="light" />
        <ThumbnailProvider>
          <SheetHost>
            <Stack {...(Platform.OS === 'web' ? BROWSER_STACK_PROPS : PHONE_STACK_PROPS)}>
              <Stack.Screen name="(tabs)" />
              <Stack.Screen name="skins/[id]" options={{ gestureEnabled: false }} />
            </Stack>
            <IncomingFileImporter />
          </SheetHost>
        </ThumbnailProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
