import NetInfo from '@react-native-community/netinfo';
import type {NetworkService} from '../app/services/device/deviceServices';

export function createNativeNetwork(): NetworkService {
  // The default reachability check polls a Google server.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // An unknown status counts as online, so that a request is tried.
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected ?? true),
      ),
  };
}
