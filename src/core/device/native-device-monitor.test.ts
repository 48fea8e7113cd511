import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { nativeDeviceMonitor } from './native-device-monitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it('turns off the reachability requests of NetInfo', () => {
  const [[{ reachabilityShouldRun }]] = jest.mocked(configure).mock.calls;
  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  nativeDeviceMonitor.watchConnectivity(listener);
  jest.mocked(addEventListener).mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenLastCalledWith(expected);
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the app state %s to isForeground %s', (status, expected) => {
  const listener = jest.fn();
  nativeDeviceMonitor.watchForeground(listener);
  jest.mocked(AppState.addEventListener).mock.lastCall[1](status);
  expect(listener).toHaveBeenLastCalledWith(expected);
});
