import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from './types';

// `isInternetReachable` is null or false on connections that work, so it is not consulted.
const isDisconnected = (state: NetInfoState) => state.isConnected === false;

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo probes a Google host every 60 seconds on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `refresh` asks the system, whereas `fetch` returns a state that can be stale on iOS.
    isOffline: async () => isDisconnected(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isDisconnected(state))),
  };
}
