import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './types';

export function createConnectivity(apiOrigin: string): Connectivity {
  // iOS has no native reachability, so NetInfo polls reachabilityUrl, which is a Google host by default.
  NetInfo.configure({
    reachabilityUrl: `${apiOrigin}/api/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  return {
    // Both fields are null while unknown, which counts as online.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}
