import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../AppServices';

export function createConnectivity(): Connectivity {
  // The default reachability test polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let previousIsOnline: boolean | null = null;
      return NetInfo.addEventListener(({ isConnected }) => {
        // null means unknown, which must not block requests.
        const isOnline = isConnected ?? true;
        // NetInfo also emits changes of the connection's type and details.
        if (isOnline !== previousIsOnline) {
          previousIsOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
