import * as Location from 'expo-location';

import { nativeLocationProvider } from './native-location-provider';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const LOCATION_OBJECT = { coords: { latitude: 22.3, longitude: 114.2 } };
const removeSubscription = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
});

function watchPosition() {
  const listeners = { onPosition: jest.fn(), onError: jest.fn() };
  const stop = nativeLocationProvider.watchPosition(listeners);
  return { ...listeners, stop };
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission response %j to %s', async (response, expected) => {
  location.requestForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await nativeLocationProvider.requestPermission()).toBe(expected);
});

it('treats a failed permission query as a denial', async () => {
  location.getForegroundPermissionsAsync.mockRejectedValue(new Error('failed'));
  expect(await nativeLocationProvider.getPermission()).toBe('denied');
});

it('reports a recent position before the first fix', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(LOCATION_OBJECT);
  const { onPosition } = watchPosition();
  await jest.advanceTimersByTimeAsync(0);
  expect(onPosition).toHaveBeenCalledWith({ lat: 22.3, lng: 114.2 });
});

it('reports each fix', async () => {
  const { onPosition } = watchPosition();
  await jest.advanceTimersByTimeAsync(0);
  location.watchPositionAsync.mock.calls[0][1](LOCATION_OBJECT);
  expect(onPosition).toHaveBeenCalledWith({ lat: 22.3, lng: 114.2 });
});

it('reports an error when location services are off', async () => {
  location.watchPositionAsync.mockRejectedValue(new Error('services are off'));
  const { onError } = watchPosition();
  await jest.advanceTimersByTimeAsync(0);
  expect(onError).toHaveBeenCalledTimes(1);
});

it('removes a subscription that starts after it was stopped', async () => {
  watchPosition().stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
