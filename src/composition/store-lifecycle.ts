import { Result } from 'neverthrow';

import type { StorageError } from '@/core/storage/stored-value';

import type { Stores } from './create-stores';

async function loadStores(
  stores: readonly { getState: () => { load: () => Promise<void> } }[]
): Promise<void> {
  await Promise.all(stores.map((store) => store.getState().load()));
}

/** Reads storage, then starts timers and listeners. Returns the stop function. */
export async function startStores(stores: Stores): Promise<() => void> {
  await loadStores([
    stores.settingsStore,
    stores.locationStore,
    stores.catalogStore,
    stores.rideHistoryStore,
    stores.recentRoutesStore,
  ]);
  // These read the catalog and the settings as they load.
  await loadStores([
    stores.arrivalsStore,
    stores.journeysStore,
    stores.rideStore,
  ]);
  // The draft can refer to a journey.
  await loadStores([stores.draftStore]);
  const stopFunctions = [
    stores.deviceStore,
    stores.clockStore,
    stores.locationStore,
    stores.catalogStore,
    stores.arrivalsStore,
    stores.journeysStore,
    stores.rideStore,
  ].map((store) => store.getState().start());
  return () => stopFunctions.forEach((stop) => stop());
}

/** Removes everything but the settings and the bundled catalog. */
export async function clearSavedData(
  stores: Stores
): Promise<Result<unknown, StorageError>> {
  // The ride goes first, because a running one writes history and ETAs.
  const storesInOrder = [
    stores.rideStore,
    stores.draftStore,
    stores.journeysStore,
    stores.rideHistoryStore,
    stores.recentRoutesStore,
    stores.locationStore,
    stores.arrivalsStore,
    stores.catalogStore,
  ];
  const results: Result<void, StorageError>[] = [];
  for (const store of storesInOrder) {
    results.push(await store.getState().clear());
  }
  return Result.combine(results);
}
