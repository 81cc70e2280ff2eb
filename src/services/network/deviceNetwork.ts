import { isEqual } from 'es-toolkit';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from './network';

// Not `isInternetReachable`: a server on the local network is reachable without the internet.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const deviceNetwork: Network = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    let previousState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state for each change of signal strength or estimated bandwidth.
      if (isEqual(state, previousState)) return;
      previousState = state;
      listener(isConnected(state));
    });
    return () => subscription.remove();
  },
};
