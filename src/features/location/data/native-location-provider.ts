import * as Location from 'expo-location';

import { MINUTE_MS } from '@/core/time/durations';

import type {
  LocationPermission,
  LocationProvider,
} from '../domain/location-provider';

const MAX_LAST_KNOWN_AGE_MS = 2 * MINUTE_MS;
const MIN_MOVE_METERS = 15;

async function readPermission(
  request: Promise<Location.LocationPermissionResponse>
): Promise<LocationPermission> {
  try {
    const { granted, canAskAgain } = await request;
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  } catch {
    return 'denied';
  }
}

export const nativeLocationProvider: LocationProvider = {
  getPermission: () => readPermission(Location.getForegroundPermissionsAsync()),
  requestPermission: () =>
    readPermission(Location.requestForegroundPermissionsAsync()),

  watchPosition: ({ onPosition, onError }) => {
    let isStopped = false;
    let subscription: Location.LocationSubscription | undefined;

    function reportPosition({ coords }: Location.LocationObject): void {
      if (isStopped) return;
      onPosition({ lat: coords.latitude, lng: coords.longitude });
    }

    function reportError(): void {
      if (!isStopped) onError();
    }

    async function startWatching(): Promise<void> {
      const lastKnown = await Location.getLastKnownPositionAsync({
        maxAge: MAX_LAST_KNOWN_AGE_MS,
      });
      if (lastKnown !== null) reportPosition(lastKnown);
      subscription = await Location.watchPositionAsync(
        {
          accuracy: Location.Accuracy.High,
          distanceInterval: MIN_MOVE_METERS,
          // The system dialog pauses the app, and resuming would reopen it.
          mayShowUserSettingsDialog: false,
        },
        reportPosition,
        reportError
      );
      if (isStopped) subscription.remove();
    }

    startWatching().catch(reportError);
    return () => {
      isStopped = true;
      subscription?.remove();
    };
  },
};
