import {
  createDeviceStore,
  type DeviceStore,
} from '@/core/device/device-store';
import {
  createNoticeStore,
  type NoticeStore,
} from '@/core/notices/notice-store';
import { UNREADABLE_DATA_NOTICE } from '@/core/notices/storage-notices';
import {
  createStoredValue,
  type OpenStoredValue,
} from '@/core/storage/stored-value';
import { type ClockStore, createClockStore } from '@/core/time/clock-store';
import {
  type ArrivalsStore,
  createArrivalsStore,
} from '@/features/arrivals/presentation/arrivals-store';
import { createCatalogRepository } from '@/features/catalog/data/cache/create-catalog-repository';
import {
  type CatalogStore,
  createCatalogStore,
} from '@/features/catalog/presentation/catalog-store';
import {
  createDraftStore,
  type DraftStore,
} from '@/features/journeys/presentation/draft-store';
import {
  createJourneysStore,
  type JourneysStore,
} from '@/features/journeys/presentation/journeys-store';
import {
  createRideHistoryStore,
  type RideHistoryStore,
} from '@/features/journeys/presentation/ride-history-store';
import {
  createLocationStore,
  type LocationStore,
} from '@/features/location/presentation/location-store';
import {
  createRideStore,
  type RideStore,
} from '@/features/ride/presentation/ride-store';
import {
  createRecentRoutesStore,
  type RecentRoutesStore,
} from '@/features/routes/presentation/recent-routes-store';
import {
  createSettingsStore,
  type SettingsStore,
} from '@/features/settings/presentation/settings-store';

import type { Dependencies } from './dependencies';

export interface Stores {
  readonly deviceStore: DeviceStore;
  readonly clockStore: ClockStore;
  readonly noticeStore: NoticeStore;
  readonly settingsStore: SettingsStore;
  readonly locationStore: LocationStore;
  readonly catalogStore: CatalogStore;
  readonly arrivalsStore: ArrivalsStore;
  readonly journeysStore: JourneysStore;
  readonly draftStore: DraftStore;
  readonly rideHistoryStore: RideHistoryStore;
  readonly recentRoutesStore: RecentRoutesStore;
  readonly rideStore: RideStore;
}

/** Needs no React: a location event can arrive with no view mounted. */
export function createStores(dependencies: Dependencies): Stores {
  const deviceStore = createDeviceStore(dependencies.deviceMonitor);
  const clockStore = createClockStore(deviceStore);
  const noticeStore = createNoticeStore();
  const openStoredValue: OpenStoredValue = (options) =>
    createStoredValue(dependencies.storage, options, () =>
      noticeStore.getState().showNotice(UNREADABLE_DATA_NOTICE)
    );
  const coreStores = { deviceStore, clockStore, noticeStore };
  const options = { ...dependencies, ...coreStores, openStoredValue };

  const settingsStore = createSettingsStore(options);
  const locationStore = createLocationStore(options);
  const catalogStore = createCatalogStore({
    ...options,
    catalogRepository: createCatalogRepository(dependencies),
  });
  const arrivalsStore = createArrivalsStore({
    ...options,
    catalogStore,
    settingsStore,
  });
  const journeysStore = createJourneysStore({ ...options, catalogStore });
  const featureStores = {
    settingsStore,
    locationStore,
    catalogStore,
    arrivalsStore,
    journeysStore,
    draftStore: createDraftStore({ ...options, journeysStore }),
    rideHistoryStore: createRideHistoryStore(options),
    recentRoutesStore: createRecentRoutesStore(openStoredValue),
  };
  return {
    ...coreStores,
    ...featureStores,
    rideStore: createRideStore({ ...options, ...featureStores }),
  };
}
