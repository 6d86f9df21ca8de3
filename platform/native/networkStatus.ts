import NetInfo from '@react-native-community/netinfo'

import type { NetworkStatus } from '../NetworkStatus'

export function createNetworkStatus(): NetworkStatus {
  // The reachability probe would contact a Google server. Without it, only isConnected is valid.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  return {
    isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  }
}
