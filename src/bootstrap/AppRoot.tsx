import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { AppProviders } from './AppProviders';
import { createServices } from './createServices';
import { StartupErrorScreen } from './errorScreens';
import type { Services } from '../services/useServices';
import type { Sources } from '../sources/types';
import { ColorSchemeContext, FONT_NAMES } from '../ui/theme';

const routeContext = require.context('../app');

const FONTS = {
  [FONT_NAMES.body]: Barlow_500Medium,
  [FONT_NAMES.label]: BarlowSemiCondensed_600SemiBold,
};

type StartupResult = { services: Services } | { error: unknown };

/** Separate from `AppRoot`, because `ExpoRoot` remounts every screen when it renders again. */
function ColorSchemeProvider({ children }: { children: ReactNode }): ReactElement {
  return <ColorSchemeContext value={useColorScheme()}>{children}</ColorSchemeContext>;
}

/** The whole app. An entry point supplies the remote data sources. */
export function AppRoot({ sources }: { sources: Sources }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [result, setResult] = useState<StartupResult | null>(null);

  useEffect(() => {
    createServices(sources).then(
      (services) => setResult({ services }),
      (error: unknown) => setResult({ error }),
    );
  }, [sources]);

  if (!result || !(areFontsLoaded || fontError)) return null;
  return (
    <ColorSchemeProvider>
      {'error' in result ? (
        <StartupErrorScreen error={result.error} />
      ) : (
        <AppProviders services={result.services}>
          <ExpoRoot context={routeContext} />
        </AppProviders>
      )}
    </ColorSchemeProvider>
  );
}
