import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {createNativeNetwork} from './nativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const {configure, addEventListener} = jest.mocked(NetInfo);

it('turns off the third-party reachability check', () => {
  createNativeNetwork();

  expect(configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNativeNetwork().subscribe(listener);

  // With the reachability check off, the library reports isInternetReachable as false on iOS.
  addEventListener.mock.lastCall?.[0]({
    isConnected,
    isInternetReachable: false,
  } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('removes the listener on unsubscribe', () => {
  const removeListener = jest.fn();
  addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createNativeNetwork().subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalled();
});
