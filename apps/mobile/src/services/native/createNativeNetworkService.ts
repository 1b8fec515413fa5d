import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import type { NetworkService } from '../NetworkService';
import { subscribeToForeground } from '../subscribeToForeground';

export function createNativeNetworkService(apiUrl: string): NetworkService {
  configure({
    // The defaults probe a third party, and report a local network that reaches the API as offline.
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
    // Any HTTP status proves connectivity; the sync reports server errors separately.
    reachabilityTest: () => Promise.resolve(true),
  });
  // iOS reports no change to a suspended app, and a probe that the suspension interrupted counts as offline.
  subscribeToForeground(() => void refresh());

  return {
    subscribeToConnectivity(listener) {
      let wasOnline: boolean | undefined;
      return addEventListener(({ isConnected, isInternetReachable }) => {
        // Both values are null until known, which must not show the offline banner at start.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline !== wasOnline) listener(isOnline);
        wasOnline = isOnline;
      });
    },
  };
}
