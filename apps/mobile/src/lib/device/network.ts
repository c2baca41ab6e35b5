import NetInfo from '@react-native-community/netinfo';
import { SERVER_TIME_HEADER } from '@wayword/contract/server-config';

import type { Adapters } from '../adapters';

/** Points NetInfo's probe at our server; by default it calls Google. */
export function createNetworkListener(apiUrl: string): Adapters['onNetworkChange'] {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async (response) => response.headers.has(SERVER_TIME_HEADER),
    useNativeReachability: false,
  });
  return (listener) => NetInfo.addEventListener(() => listener());
}
