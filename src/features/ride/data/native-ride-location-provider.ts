import * as Location from 'expo-location';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';
import { err, ok, type Result } from 'neverthrow';

import { ignoreError } from '@/core/errors/ignore-error';
import { LIGHT_COLORS } from '@/core/theme/colors';
import { SECOND_MS } from '@/core/time/durations';

import type { LocationFix } from '../domain/models';
import type { NotificationContent } from '../domain/ports/notifier';
import type {
  RideLocationError,
  RideLocationListeners,
  RideLocationProvider,
} from '../domain/ports/ride-location-provider';

const TASK_NAME = 'ride-location';

/** `kCLErrorDenied`. iOS also reports a passing loss of signal as an error. */
const PERMISSION_DENIED_CODE = 1;

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 2 * SECOND_MS,
  // Fixes from a standing bus show an arrival; silence would read as a tunnel.
  distanceInterval: 0,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // The native default is true, although the type's documentation says false.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

type LocationTaskBody = TaskManagerTaskBody<{
  readonly locations: readonly Location.LocationObject[];
}>;

let currentListeners: RideLocationListeners | null = null;
const pendingResolvers: ((listeners: RideLocationListeners) => void)[] = [];

function waitForListeners(): Promise<RideLocationListeners> {
  return new Promise((resolve) => {
    if (currentListeners) resolve(currentListeners);
    else pendingResolvers.push(resolve);
  });
}

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    timestampMs: timestamp,
  };
}

// The system can start the process for this task alone, with no view, and it
// unregisters a task that the bundle's first evaluation has not defined.
defineTask(TASK_NAME, async ({ data, error }: LocationTaskBody) => {
  const listeners = await waitForListeners();
  if (!error) {
    await listeners.onFixes(data.locations.map(toFix));
  } else if (error.code === PERMISSION_DENIED_CODE) {
    await listeners.onPermissionRevoked();
  }
});

async function startUpdates({
  title,
  body,
}: NotificationContent): Promise<Result<void, RideLocationError>> {
  const { granted, ios, android } =
    await Location.getForegroundPermissionsAsync();
  // Android accepts the request with location services off, and sends nothing.
  if (!granted || !(await Location.hasServicesEnabledAsync())) {
    return err('unavailable');
  }
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') {
    return err('imprecise');
  }
  await Location.startLocationUpdatesAsync(TASK_NAME, {
    ...UPDATE_OPTIONS,
    foregroundService: {
      notificationTitle: title,
      notificationBody: body,
      notificationColor: LIGHT_COLORS.accent,
    },
  });
  return ok();
}

export const nativeRideLocationProvider: RideLocationProvider = {
  subscribe: (listeners) => {
    currentListeners = listeners;
    pendingResolvers.splice(0).forEach((resolve) => resolve(listeners));
    return () => {
      currentListeners = null;
    };
  },
  startUpdates: (serviceNotification) =>
    startUpdates(serviceNotification).catch(() => err('unavailable')),
  // The call rejects if the task is not registered.
  stopUpdates: () =>
    Location.stopLocationUpdatesAsync(TASK_NAME).catch(ignoreError),
};
