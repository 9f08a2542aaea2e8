import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import type { Connectivity } from './types';

const PROBE_TIMEOUT_MS = 10_000;

export function createConnectivity(apiUrl: string): Connectivity {
  // NetInfo's default probe goes to Google, and says nothing about our server.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 204,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let wasOnline = true;
      return addEventListener(({ isConnected, isInternetReachable }) => {
        // Both are null until the first probe ends.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline !== wasOnline) listener(isOnline);
        wasOnline = isOnline;
      });
    },
    refresh: () => void refresh(),
  };
}
