import NetInfo from '@react-native-community/netinfo';
import { network } from './network';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

test('disables the reachability probe', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('reports %j as isOnline %s', (state, isOnline) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [handleChange] = NetInfo.addEventListener.mock.lastCall;
  handleChange(state);
  expect(listener).toHaveBeenCalledWith(isOnline);
});

test("returns NetInfo's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);
  expect(network.subscribe(jest.fn())).toBe(unsubscribe);
});
