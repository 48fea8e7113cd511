import fc from 'fast-check';

import { createFakeEtaFeeds } from '../../../../dev/eta-feeds.fake';
import { createFakeStorage } from '../../../../dev/storage.fake';
import {
  arrivalsCatalog,
  getTarget,
} from '../../../../tests/support/arrivals-network';
import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import {
  createTarget,
  startArrivalsStore,
} from '../../../../tests/support/start-arrivals-store';
import { MAX_SAVED_VISIT_COUNT } from './arrivals-store-persistence';

const STORAGE_KEY = 'etas';
const TARGET = getTarget('kmb-1A-out-1', 2);

const startStore = (storage = createFakeStorage(), catalog = arrivalsCatalog) =>
  startArrivalsStore({ catalog, etaFeeds: createFakeEtaFeeds(), storage });

async function showRow(durationMs: number, storage = createFakeStorage()) {
  const store = await startStore(storage);
  const hideRow = store.watchTargets([TARGET], 'stop');
  await jest.advanceTimersByTimeAsync(durationMs);
  hideRow();
  return store;
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-04T11:00:00+08:00') });
});

it('restores the latest ETAs after a restart, as loading', async () => {
  const { storage, getArrivals } = await showRow(15_000);
  const restarted = await startStore(storage);
  expect(restarted.getArrivals(TARGET)).toEqual({
    ...getArrivals(TARGET),
    status: 'loading',
  });
});

it('writes at once when the app leaves the foreground', async () => {
  const { storage, device } = await showRow(1_000);
  device.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);
  expect((await startStore(storage)).getArrivals(TARGET).etas).toHaveLength(3);
});

it('writes once for the replies of one poll', async () => {
  const { storage, watchTargets } = await startStore();
  const setItem = jest.spyOn(storage, 'setItem');
  watchTargets(
    [0, 1, 2, 3].map((index) => getTarget('ctb-5B-out', index)),
    'route'
  );
  await jest.advanceTimersByTimeAsync(29_000);
  expect(setItem).toHaveBeenCalledTimes(1);
});

it('limits the number of saved visits', async () => {
  const stopIds = Array.from({ length: 70 }, (_, index) => `kmb-${index}`);
  const catalog = createTestCatalog({
    stops: stopIds.map((id, index) => ({ id, northMeters: index * 300 })),
    routes: [{ id: 'kmb-53-out-1', stopIds }],
  });
  const { storage, watchTargets } = await startStore(undefined, catalog);
  watchTargets(
    stopIds.map((_, index) => createTarget(catalog, 'kmb-53-out-1', index)),
    'route'
  );
  await jest.advanceTimersByTimeAsync(15_000);
  const { value } = JSON.parse(storage.items.get(STORAGE_KEY) ?? '');
  expect(value).toHaveLength(MAX_SAVED_VISIT_COUNT);
});

it('keeps polling when the storage is full', async () => {
  const storage = createFakeStorage();
  storage.isFull = true;
  const { getArrivals } = await showRow(300_000, storage);
  expect(getArrivals(TARGET).status).toBe('loaded');
});

it('replaces a corrupt value with new ETAs', async () => {
  const storage = createFakeStorage();
  storage.items.set(STORAGE_KEY, '{"version":1,"value":[{"etas":');
  await showRow(15_000, storage);
  expect((await startStore(storage)).getArrivals(TARGET).etas).toHaveLength(3);
});

it('clears memory and storage, including a scheduled write', async () => {
  const { storage, clear, getArrivals } = await showRow(31_000);
  await clear();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getArrivals(TARGET).etas).toEqual([]);
  expect(storage.items.size).toBe(0);
});

it('restores only valid times from a value with any field replaced', async () => {
  const savedText =
    (await showRow(15_000)).storage.items.get(STORAGE_KEY) ?? '';
  const fieldNames = [...savedText.matchAll(/"(\w+)":/g)].map(
    ([, name]) => name
  );

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...fieldNames),
      fc.jsonValue(),
      async (fieldName, newValue) => {
        const damagedValue = JSON.parse(savedText, (name, value) =>
          name === fieldName ? newValue : value
        );
        const storage = createFakeStorage();
        storage.items.set(STORAGE_KEY, JSON.stringify(damagedValue));
        const { etas, fetchedAt } = (await startStore(storage)).getArrivals(
          TARGET
        );
        const times = etas.flatMap((eta) => [
          eta.arrivalAt,
          eta.fetchedAt,
          fetchedAt,
        ]);
        for (const time of times) expect(time).toMatch(/^2027-01-04T/);
      }
    ),
    { seed: 20_270_104, numRuns: 500 }
  );
});
