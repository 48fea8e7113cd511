import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { err, ok } from 'neverthrow';

import { nativeRideLocationProvider as provider } from './native-ride-location-provider';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  ActivityType: { AutomotiveNavigation: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const expo = jest.mocked(Location);
// Read before any call to the provider: the import alone must define the task.
const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall;

const SERVICE_NOTIFICATION = { title: '行程進行中', body: '會提你落車。' };
const LOCATION_EVENT = {
  error: null,
  data: {
    locations: [
      {
        coords: { latitude: 22.3193, longitude: 114.1694, accuracy: 12 },
        timestamp: 1_000,
      },
    ],
  },
};

let unsubscribe;

function subscribeListeners() {
  const listeners = { onFixes: jest.fn(), onPermissionRevoked: jest.fn() };
  unsubscribe = provider.subscribe(listeners);
  return listeners;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  expo.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expo.hasServicesEnabledAsync.mockResolvedValue(true);
});

afterEach(() => unsubscribe?.());

describe('the location task', () => {
  it('reports locations as fixes', async () => {
    const { onFixes } = subscribeListeners();

    await runTask(LOCATION_EVENT);

    expect(onFixes).toHaveBeenCalledWith([
      { lat: 22.3193, lng: 114.1694, accuracyMeters: 12, timestampMs: 1_000 },
    ]);
  });

  it('holds events until the ride store subscribes', async () => {
    const tasks = [runTask(LOCATION_EVENT), runTask(LOCATION_EVENT)];
    await jest.advanceTimersByTimeAsync(1_000);

    const { onFixes } = subscribeListeners();
    await Promise.all(tasks);

    expect(onFixes).toHaveBeenCalledTimes(2);
  });

  it('ends only when the fixes have been handled', async () => {
    const onTaskEnd = jest.fn();
    subscribeListeners().onFixes.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 1_000))
    );

    void runTask(LOCATION_EVENT).then(onTaskEnd);
    await jest.advanceTimersByTimeAsync(999);
    expect(onTaskEnd).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onTaskEnd).toHaveBeenCalled();
  });

  it('reports a denial as a revoked permission', async () => {
    const { onPermissionRevoked } = subscribeListeners();

    await runTask({ data: null, error: { code: 1, message: 'Denied' } });

    expect(onPermissionRevoked).toHaveBeenCalled();
  });

  it('ignores an unknown location', async () => {
    const { onFixes, onPermissionRevoked } = subscribeListeners();

    await runTask({ data: null, error: { code: 0, message: 'Unknown' } });

    expect(onFixes).not.toHaveBeenCalled();
    expect(onPermissionRevoked).not.toHaveBeenCalled();
  });
});

describe('startUpdates', () => {
  it('starts the task as a foreground service with the given text', async () => {
    expect(await provider.startUpdates(SERVICE_NOTIFICATION)).toEqual(ok());

    expect(expo.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
      taskName,
      {
        foregroundService: {
          notificationTitle: '行程進行中',
          notificationBody: '會提你落車。',
        },
      },
    ]);
  });

  it('asks for fixes while the bus stands still', async () => {
    await provider.startUpdates(SERVICE_NOTIFICATION);

    expect(expo.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
  });

  it.each([
    [{ granted: false }, 'unavailable'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'imprecise'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'imprecise'],
  ])('refuses the permission %j as %s', async (permission, expectedError) => {
    expo.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await provider.startUpdates(SERVICE_NOTIFICATION)).toEqual(
      err(expectedError)
    );
    expect(expo.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('fails with location services off', async () => {
    expo.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await provider.startUpdates(SERVICE_NOTIFICATION)).toEqual(
      err('unavailable')
    );
  });

  it('fails when the system refuses the service', async () => {
    expo.startLocationUpdatesAsync.mockRejectedValue(new Error('Background'));

    expect(await provider.startUpdates(SERVICE_NOTIFICATION)).toEqual(
      err('unavailable')
    );
  });
});

describe('stopUpdates', () => {
  it('stops the task', async () => {
    expo.stopLocationUpdatesAsync.mockResolvedValue();

    await provider.stopUpdates();

    expect(expo.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  });

  it('resolves when the task is not registered', async () => {
    expo.stopLocationUpdatesAsync.mockRejectedValue(new Error('Not found'));

    await expect(provider.stopUpdates()).resolves.toBeUndefined();
  });
});
