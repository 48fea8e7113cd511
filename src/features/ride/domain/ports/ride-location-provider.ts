import type { Result } from 'neverthrow';

import type { LocationFix } from '../models';
import type { NotificationContent } from './notifier';

/** `imprecise` is a permission for the approximate location only. */
export type RideLocationError = 'unavailable' | 'imprecise';

export interface RideLocationListeners {
  /** The system keeps the app awake until the returned promise settles. */
  readonly onFixes: (fixes: readonly LocationFix[]) => Promise<void>;
  readonly onPermissionRevoked: () => Promise<void>;
}

/** Location updates that go on with the screen locked. No method rejects. */
export interface RideLocationProvider {
  /**
   * Sets the only listeners. Updates outlive the process, so an event that
   * arrives before this call waits for it. Returns the unsubscribe function.
   */
  readonly subscribe: (listeners: RideLocationListeners) => () => void;
  /**
   * Starts or renews the updates. Android refuses this in the background.
   *
   * @param serviceNotification - Shown by Android while the updates run.
   */
  readonly startUpdates: (
    serviceNotification: NotificationContent
  ) => Promise<Result<void, RideLocationError>>;
  /** Does nothing if no updates run. */
  readonly stopUpdates: () => Promise<void>;
}
