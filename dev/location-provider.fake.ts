import { createStore } from 'zustand/vanilla';

import type { Coordinates } from '@/core/geo/coordinates';
import type {
  LocationPermission,
  LocationProvider,
} from '@/features/location/domain/location-provider';

export const MONG_KOK: Coordinates = { lat: 22.3193, lng: 114.1694 };

export interface FakeLocationProvider extends LocationProvider {
  /** Both the current permission and the answer to a request. */
  permission: LocationPermission;
  /** Null stands for a phone that gets no position. */
  readonly moveTo: (position: Coordinates | null) => void;
}

export function createFakeLocationProvider(): FakeLocationProvider {
  const positionStore = createStore<{ position: Coordinates | null }>()(() => ({
    position: MONG_KOK,
  }));
  const provider: FakeLocationProvider = {
    permission: 'granted',
    getPermission: async () => provider.permission,
    requestPermission: async () => provider.permission,
    watchPosition: ({ onPosition }) => {
      function reportPosition(): void {
        const { position } = positionStore.getState();
        if (position !== null) onPosition(position);
      }
      reportPosition();
      return positionStore.subscribe(reportPosition);
    },
    moveTo: (position) => positionStore.setState({ position }),
  };
  return provider;
}
