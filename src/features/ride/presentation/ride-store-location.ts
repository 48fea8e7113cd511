import pLimit from 'p-limit';

import type { DeviceStore } from '@/core/device/device-store';
import type { LocationStore } from '@/features/location/presentation/location-store';
import type { SettingsStore } from '@/features/settings/presentation/settings-store';

import type {
  RideLocationError,
  RideLocationListeners,
  RideLocationProvider,
} from '../domain/ports/ride-location-provider';
import type { WakeLock } from '../domain/ports/wake-lock';
import { rideMessages } from './i18n';

export interface LocationControllerOptions {
  readonly rideLocationProvider: RideLocationProvider;
  readonly wakeLock: WakeLock;
  readonly deviceStore: DeviceStore;
  readonly locationStore: LocationStore;
  readonly settingsStore: SettingsStore;
}

interface LocationControllerCallbacks {
  readonly isRideRunning: () => boolean;
  readonly onErrorChange: (error: RideLocationError | null) => void;

  readonly onFixes: RideLocationListeners['onFixes'];
}

export interface LocationController {
  /** Starts or stops the updates to match the ride and the permission. */
  readonly synchronizeUpdates: () => Promise<void>;
  /** Returns the stop function, which leaves a ride's updates running. */
  readonly start: () => () => void;
}

/** Runs location updates for a ride, or else keeps the screen on for it. */
export function createLocationController(
  {
    rideLocationProvider,
    wakeLock,
    deviceStore,
    locationStore,
    settingsStore,
  }: LocationControllerOptions,
  { isRideRunning, onErrorChange, onFixes }: LocationControllerCallbacks
): LocationController {
  // A stop must not overtake a start that is still in progress.
  const runInOrder = pLimit(1);

  async function applyError(error: RideLocationError | null): Promise<void> {
    onErrorChange(error);
    await (error ? wakeLock.acquire() : wakeLock.release());
  }

  async function stopUpdates(error: RideLocationError | null): Promise<void> {
    await rideLocationProvider.stopUpdates();
    await applyError(error);
  }

  async function matchUpdatesToRide(): Promise<void> {
    if (!isRideRunning()) return stopUpdates(null);
    if (locationStore.getState().permission !== 'granted') {
      return stopUpdates('unavailable');
    }
    // Updates can start only in the foreground; running ones need no call.
    if (!deviceStore.getState().isForeground) return;
    const t = rideMessages[settingsStore.getState().language];
    const result = await rideLocationProvider.startUpdates({
      title: t.serviceTitle,
      body: t.serviceBody,
    });
    await applyError(result.isErr() ? result.error : null);
  }

  const synchronizeUpdates = (): Promise<void> =>
    runInOrder(matchUpdatesToRide);

  return {
    synchronizeUpdates,
    start: () => {
      const stopFunctions = [
        rideLocationProvider.subscribe({
          onFixes: (fixes) =>
            isRideRunning() ? onFixes(fixes) : synchronizeUpdates(),
          onPermissionRevoked: () =>
            runInOrder(() =>
              stopUpdates(isRideRunning() ? 'unavailable' : null)
            ),
        }),
        locationStore.subscribe((location, previous) => {
          const hasChanged =
            location.permission !== previous.permission ||
            location.isPositionUnavailable !== previous.isPositionUnavailable;
          if (hasChanged && isRideRunning()) void synchronizeUpdates();
        }),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
