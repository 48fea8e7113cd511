import type { Result } from 'neverthrow';
import { number, object } from 'yup';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceStore } from '@/core/device/device-store';
import { type Coordinates, getDistanceMeters } from '@/core/geo/coordinates';
import type { NoticeStore } from '@/core/notices/notice-store';
import { WRITE_FAILED_NOTICE } from '@/core/notices/storage-notices';
import type {
  OpenStoredValue,
  StorageError,
} from '@/core/storage/stored-value';
import { SECOND_MS } from '@/core/time/durations';

import type {
  LocationPermission,
  LocationProvider,
} from '../domain/location-provider';

const REFRESH_DISTANCE_METERS = 150;
const FIRST_POSITION_TIMEOUT_MS = 15 * SECOND_MS;

export interface LocationState {
  readonly permission: LocationPermission;
  /** The phone's latest position. */
  readonly position: Coordinates | null;
  /** Follows `position` in steps of over 150 m, so lists stay still. */
  readonly coarsePosition: Coordinates | null;
  /** Whether the phone gives no position although it has permission. */
  readonly isPositionUnavailable: boolean;
  /** A point chosen on the map. It replaces the position until it is reset. */
  readonly pickedPoint: Coordinates | null;
  readonly load: () => Promise<void>;
  /** Watches the position in the foreground. Returns the stop function. */
  readonly start: () => () => void;
  readonly requestPermission: () => Promise<LocationPermission>;
  readonly setPickedPoint: (point: Coordinates | null) => Promise<void>;
  readonly clear: () => Promise<Result<void, StorageError>>;
}

export type LocationStore = StoreApi<LocationState>;

interface LocationStoreOptions {
  readonly locationProvider: LocationProvider;
  readonly deviceStore: DeviceStore;
  readonly noticeStore: NoticeStore;
  readonly openStoredValue: OpenStoredValue;
}

/** Returns the point that nearby stops are measured from. */
export function selectNearbyCenter(state: LocationState): Coordinates | null {
  return state.pickedPoint ?? state.coarsePosition;
}

export function createLocationStore({
  locationProvider,
  deviceStore,
  noticeStore,
  openStoredValue,
}: LocationStoreOptions): LocationStore {
  const storedPoint = openStoredValue<Coordinates | null>({
    key: 'picked-point',
    version: 1,
    schema: object({ lat: number().required(), lng: number().required() })
      .nullable()
      .defined(),
  });
  let isStarted = false;
  let stopWatching: (() => void) | undefined;
  let positionTimeout: ReturnType<typeof setTimeout> | undefined;

  return createStore<LocationState>()((set, get) => {
    const reportUnavailable = (): void => set({ isPositionUnavailable: true });

    function updatePosition(position: Coordinates): void {
      clearTimeout(positionTimeout);
      const { coarsePosition } = get();
      const isClose =
        coarsePosition !== null &&
        getDistanceMeters(coarsePosition, position) <= REFRESH_DISTANCE_METERS;
      set({
        position,
        coarsePosition: isClose ? coarsePosition : position,
        isPositionUnavailable: false,
      });
    }

    function restartWatching(): void {
      stopWatching?.();
      stopWatching = undefined;
      clearTimeout(positionTimeout);
      const isActive = isStarted && deviceStore.getState().isForeground;
      if (!isActive || get().permission !== 'granted') return;
      positionTimeout = setTimeout(
        reportUnavailable,
        FIRST_POSITION_TIMEOUT_MS
      );
      stopWatching = locationProvider.watchPosition({
        onPosition: updatePosition,
        onError: reportUnavailable,
      });
    }

    function applyPermission(permission: LocationPermission): void {
      set({ permission, isPositionUnavailable: false });
      if (permission !== 'granted') {
        set({ position: null, coarsePosition: null });
      }
      restartWatching();
    }

    return {
      permission: 'denied',
      position: null,
      coarsePosition: null,
      isPositionUnavailable: false,
      pickedPoint: null,

      load: async () => {
        const [permission, pickedPoint] = await Promise.all([
          locationProvider.getPermission(),
          storedPoint.read(),
        ]);
        set({ permission, pickedPoint: pickedPoint.unwrapOr(null) ?? null });
      },

      start: () => {
        isStarted = true;
        restartWatching();
        const unsubscribe = deviceStore.subscribe((device, previousDevice) => {
          if (device.isForeground === previousDevice.isForeground) return;
          // The rider can change the permission while the app is away.
          if (device.isForeground) {
            void locationProvider.getPermission().then(applyPermission);
          } else {
            restartWatching();
          }
        });
        return () => {
          isStarted = false;
          unsubscribe();
          restartWatching();
        };
      },

      requestPermission: async () => {
        const permission = await locationProvider.requestPermission();
        applyPermission(permission);
        return permission;
      },

      setPickedPoint: async (pickedPoint) => {
        set({ pickedPoint });
        if ((await storedPoint.write(pickedPoint)).isErr()) {
          noticeStore.getState().showNotice(WRITE_FAILED_NOTICE);
        }
      },

      clear: () => {
        set({ pickedPoint: null });
        return storedPoint.remove();
      },
    };
  });
}
