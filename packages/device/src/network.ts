import type { NetworkState } from '@coilpad/contracts';
import NetInfo from '@react-native-community/netinfo';

export function createNetworkState(): NetworkState {
  // Left on, the library would poll a Google address on iOS to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
