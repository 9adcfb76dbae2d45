import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../sightings/sightingServices';

export function createNativeConnectivity(): Connectivity {
  // By default the library polls a Google address on iOS. This must precede every other call.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let unsubscribe: (() => void) | undefined;
  return {
    subscribe(listener) {
      // A recreated Android activity has a new store. The previous store must not send reports too.
      unsubscribe?.();
      // Without the probe, isInternetReachable is always false on iOS. Null means not yet known.
      unsubscribe = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
  };
}
