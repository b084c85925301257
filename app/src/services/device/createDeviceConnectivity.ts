import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../Connectivity';

export function createDeviceConnectivity(): Connectivity {
  return {
    subscribe(listener) {
      // An unknown state counts as online: a failed request has its own handling.
      const reportState = ({ isConnected }: NetworkState) => listener(isConnected !== false);
      void getNetworkStateAsync().then(reportState);
      const subscription = addNetworkStateListener(reportState);
      return () => subscription.remove();
    },
  };
}
