import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from './Connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // By default NetInfo polls a Google host on iOS. `configure` drops existing listeners, so it runs first.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe: listener =>
      // Without the probe, `isInternetReachable` is always false on iOS.
      NetInfo.addEventListener(({isConnected}) => {
        if (isConnected !== null) listener(isConnected);
      }),
  };
}
