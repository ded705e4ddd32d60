import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Connectivity } from '../adapters/connectivity';

export const connectivity: Connectivity = {
  subscribe(listener) {
    // An unknown state counts as online: the request itself then decides.
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    getNetworkStateAsync().then(reportState, () => listener(true));
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
