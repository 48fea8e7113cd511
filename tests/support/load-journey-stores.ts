import { createStores, type Stores } from '@/composition/create-stores';

import { createFakeDependencies } from '../../dev/create-fake-dependencies';
import type { FakeStorage } from '../../dev/storage.fake';
import {
  createTestBundledCatalog,
  type TestNetwork,
} from './create-test-catalog';
import { JOURNEY_NETWORK } from './journey-network';

let idCount = 0;

/** Loads the journey stores from `storage`, as a launch does, with no timers. */
export async function loadJourneyStores(
  storage: FakeStorage,
  network: TestNetwork = JOURNEY_NETWORK
): Promise<Stores> {
  const stores = createStores({
    ...createFakeDependencies(createTestBundledCatalog(network)),
    createId: () => `id-${(idCount += 1)}`,
    storage,
  });
  await stores.rideHistoryStore.getState().load();
  await stores.journeysStore.getState().load();
  await stores.draftStore.getState().load();
  return stores;
}
