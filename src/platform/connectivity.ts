import { addNetworkStateListener } from 'expo-network';

import type { Connectivity } from './types';

export const connectivity: Connectivity = {
  subscribeToReconnect(listener) {
    // Android repeats the event whenever a capability, such as signal strength, changes.
    let wasConnected = false;
    const subscription = addNetworkStateListener(({ isInternetReachable = false }) => {
      if (isInternetReachable && !wasConnected) listener();
      wasConnected = isInternetReachable;
    });
    return () => subscription.remove();
  },
};
