import { err, ok } from 'neverthrow';

import type { LocationFix } from '@/features/ride/domain/models';
import type { NotificationContent } from '@/features/ride/domain/ports/notifier';
import type {
  RideLocationError,
  RideLocationListeners,
  RideLocationProvider,
} from '@/features/ride/domain/ports/ride-location-provider';

export interface FakeRideLocationProvider extends RideLocationProvider {
  isRunning: boolean;
  /** While set, updates do not start. */
  startError: RideLocationError | null;
  serviceNotification: NotificationContent | null;
  /** Delivers `fixes` if updates run, and resolves when they are handled. */
  readonly pushFixes: (fixes: readonly LocationFix[]) => Promise<void>;
  readonly revokePermission: () => Promise<void>;
}

export function createFakeRideLocationProvider(): FakeRideLocationProvider {
  let currentListeners: RideLocationListeners | null = null;
  const provider: FakeRideLocationProvider = {
    isRunning: false,
    startError: null,
    serviceNotification: null,
    subscribe: (listeners) => {
      currentListeners = listeners;
      return () => {
        currentListeners = null;
      };
    },
    startUpdates: async (serviceNotification) => {
      if (provider.startError) return err(provider.startError);
      provider.isRunning = true;
      provider.serviceNotification = serviceNotification;
      return ok();
    },
    stopUpdates: async () => {
      provider.isRunning = false;
    },
    pushFixes: async (fixes) => {
      if (provider.isRunning) await currentListeners?.onFixes(fixes);
    },
    revokePermission: async () => {
      provider.startError = 'unavailable';
      await currentListeners?.onPermissionRevoked();
    },
  };
  return provider;
}
