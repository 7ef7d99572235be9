import NetInfo from "@react-native-community/netinfo";

import type { NetworkMonitor } from "~/services/types";

/**
 * Reports the phone as online while the API at `apiUrl` answers. Android also reports a network
 * without internet as offline, until the next successful request corrects that.
 */
export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) =>
      // Both fields are null until their first check ends, which must not delay requests.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
