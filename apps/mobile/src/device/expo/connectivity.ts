import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../services';

export function createConnectivity(): Connectivity {
  // The reachability test contacts a public host, which a plant network may not route to.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not hold back a sync.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
