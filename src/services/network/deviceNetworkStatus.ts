import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkStatus } from './NetworkStatus';

/** An unknown state counts as online, so that a request is at least tried. */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false && state.isInternetReachable !== false;
}

export const deviceNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    let isInitialStateObsolete = false;
    const reportInitialState = (state: NetworkState) => {
      if (!isInitialStateObsolete) listener(isOnline(state));
    };
    getNetworkStateAsync().then(reportInitialState, () => reportInitialState({}));

    const subscription = addNetworkStateListener((state) => {
      isInitialStateObsolete = true;
      listener(isOnline(state));
    });
    return () => {
      isInitialStateObsolete = true;
      subscription.remove();
    };
  },
};
