import type { Coordinates } from '@/core/geo/coordinates';

/** `blocked` is a denial that only the phone's settings can reverse. */
export type LocationPermission = 'granted' | 'denied' | 'blocked';

/** The phone's position while the app is on screen. No method rejects. */
export interface LocationProvider {
  readonly getPermission: () => Promise<LocationPermission>;
  readonly requestPermission: () => Promise<LocationPermission>;
  /**
   * Reports a recent position if there is one, then each move. Returns the stop
   * function.
   */
  readonly watchPosition: (listeners: {
    readonly onPosition: (position: Coordinates) => void;
    /** Called if positions cannot be had, as when location services are off. */
    readonly onError: () => void;
  }) => () => void;
}
