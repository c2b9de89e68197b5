import { type ReactElement, type ReactNode, useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { SWRConfig, type SWRConfiguration } from 'swr';

import { createStore } from './createStore';
import { EditSessionProvider } from '../features/editor';
import { TextSaverProvider } from '../features/pack-editor';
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
  const [store] = useState(createStore);
  return (
    <ServicesContext value={services}>
      <SWRConfig value={swrConfiguration}>
        <StoreProvider store={store}>
          <SnackbarProvider>
            <EditSessionProvider>
              <TextSaverProvider>{children}</TextSaverProvider>
            </EditSessionProvider>
          </SnackbarProvider>
        </StoreProvider>
      </SWRConfig>
    </ServicesContext>
  );
}
