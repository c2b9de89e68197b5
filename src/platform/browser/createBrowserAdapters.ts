import { appLifecycle } from '../appLifecycle';
export function createBrowserAdapters(): any {
  return { appLifecycle, connectivity: { subscribeToReconnect: () => () => {} } };
}
