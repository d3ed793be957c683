import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services';

export function createPhoneNetwork(): Network {
  // By default, the first listener makes NetInfo poll a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToConnectivity(listener) {
      let wasOnline: boolean | undefined;
      // NetInfo also emits when only the connection type or strength changes.
      return NetInfo.addEventListener(({ isConnected }) => {
        const isOnline = isConnected === true;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
