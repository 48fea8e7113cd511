import fc from 'fast-check';

import { WRITE_FAILED_NOTICE } from '@/core/notices/storage-notices';

import {
  createFakeStorage,
  type FakeStorage,
} from '../../../../dev/storage.fake';
import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import {
  createLegs,
  JOURNEY_NETWORK,
} from '../../../../tests/support/journey-network';
import {
  jsonMutationArbitrary,
  mutateJson,
} from '../../../../tests/support/json-mutation';
import { loadJourneyStores } from '../../../../tests/support/load-journey-stores';
import { applyRideHistory } from '../domain/ride-history';

const leg = createLegs(createTestCatalog(JOURNEY_NETWORK), [
  'kmb-1-out-1',
  0,
  2,
])[0]!;

async function recordRide(storage: FakeStorage) {
  const stores = await loadJourneyStores(storage);
  await stores.rideHistoryStore.getState().recordRideTime(leg, 9);
  return stores;
}

async function readRideMinutes(storage: FakeStorage): Promise<number> {
  const { rideHistoryStore } = await loadJourneyStores(storage);
  return applyRideHistory(rideHistoryStore.getState().history, [leg])[0]!
    .rideMinutesEstimate;
}

it('keeps a ride time after a restart', async () => {
  const storage = createFakeStorage();

  await recordRide(storage);

  expect(await readRideMinutes(storage)).toBe(9);
});

it('returns to the estimate on clear', async () => {
  const storage = createFakeStorage();
  const { rideHistoryStore } = await recordRide(storage);

  await rideHistoryStore.getState().clear();

  expect(await readRideMinutes(storage)).toBe(3);
});

it('reports a failed write', async () => {
  const storage = createFakeStorage();
  storage.isFull = true;

  const { noticeStore } = await recordRide(storage);

  expect(noticeStore.getState().notice).toBe(WRITE_FAILED_NOTICE);
});

it('gives a ride time of at most a day, whatever is stored', async () => {
  const storage = createFakeStorage();
  await recordRide(storage);
  const savedText = storage.items.get('ride-history')!;

  await fc.assert(
    fc.asyncProperty(jsonMutationArbitrary, async (mutation) => {
      storage.items.set('ride-history', mutateJson(savedText, mutation));

      const rideMinutes = await readRideMinutes(storage);

      expect(rideMinutes).toBeGreaterThan(0);
      expect(rideMinutes).toBeLessThanOrEqual(24 * 60);
    }),
    { seed: 8, numRuns: 200 }
  );
});
