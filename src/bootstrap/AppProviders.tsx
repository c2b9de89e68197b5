import { type ReactElement, type ReactNode, useState } from 'react';
import { SWRConfig, type SWRConfiguration } from 'swr';

import { type Services, ServicesContext } from '../services/useServices';
import { SnackbarProvider } from '../ui/Snackbar';

/** SWR's own focus and reconnect listeners need a DOM; replacements need a custom `provider`. */
function createSwrConfiguration({ appLifecycle, connectivity }: Services): SWRConfiguration {
  return {
    provider: () => new Map(),
    isOnline: () => true,
    initFocus: (revalidate) => appLifecycle.subscribe((isActive) => isActive && revalidate()),
    initReconnect: (revalidate) => connectivity.subscribeToReconnect(revalidate),
  };
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Provides the state that outlives every screen. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [swrConfiguration] = useState(() => createSwrConfiguration(services));
  return (
    <ServicesContext value={services}>
      <SWRConfig value={swrConfiguration}>
        <SnackbarProvider>{children}</SnackbarProvider>
      </SWRConfig>
    </ServicesContext>
  );
}
