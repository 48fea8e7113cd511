import fc from 'fast-check';

import { createStores } from '@/composition/create-stores';
import { startStores } from '@/composition/store-lifecycle';

import { createFakeDependencies } from '../../dev/create-fake-dependencies';
import { jsonMutationArbitrary, mutateJson } from '../support/json-mutation';
// What a phone holds after using each feature. Never edit a released file.
import release1 from './release-1.0.0.json';

const SAVED_AT_MS = Date.parse('2027-01-13T08:02:30+08:00');

let stopStores;

afterEach(() => stopStores());

async function openStorage(textsByKey) {
  jest.useFakeTimers({ now: SAVED_AT_MS });
  const dependencies = createFakeDependencies();
  for (const [key, text] of Object.entries(textsByKey)) {
    dependencies.storage.items.set(key, text);
  }
  const stores = createStores(dependencies);
  stopStores = await startStores(stores);
  return { stores, storage: dependencies.storage };
}

const releaseTexts = Object.fromEntries(
  Object.entries(release1).map(([key, value]) => [key, JSON.stringify(value)])
);

describe('the storage of release 1.0.0', () => {
  it('has no unreadable value', async () => {
    const { stores } = await openStorage(releaseTexts);
    expect(stores.noticeStore.getState().notice).toBeNull();
  });

  it.each([
    ['settings', 'settingsStore', 'settings'],
    ['journeys', 'journeysStore', 'journeys'],
    ['journey-draft', 'draftStore', 'draft'],
    ['ride-history', 'rideHistoryStore', 'history'],
    ['recent-routes', 'recentRoutesStore', 'routeIds'],
    ['picked-point', 'locationStore', 'pickedPoint'],
  ])('opens %s whole', async (key, storeName, field) => {
    const { stores } = await openStorage(releaseTexts);
    expect(stores[storeName].getState()[field]).toEqual(release1[key].value);
  });

  it('resumes the ride', async () => {
    const { stores } = await openStorage(releaseTexts);
    const { id, legs } = release1['ride-session'].value;
    expect(stores.rideStore.getState().ride.session).toMatchObject({
      id,
      legs,
      state: 'riding',
    });
  });
});

describe.each(Object.keys(release1))('with %s truncated', (key) => {
  const truncatedText = releaseTexts[key].slice(0, -5);
  const texts = { ...releaseTexts, [key]: truncatedText };

  it('starts and reports it', async () => {
    const { stores } = await openStorage(texts);
    expect(stores.noticeStore.getState().notice.tone).toBe('error');
  });

  it('keeps the text under a backup key', async () => {
    const { storage } = await openStorage(texts);
    expect(storage.items.get(`${key}.backup.${SAVED_AT_MS}`)).toBe(
      truncatedText
    );
  });
});

it.each(Object.keys(release1))(
  'keeps every other value when any field of %s is replaced',
  (key) =>
    fc.assert(
      fc.asyncProperty(jsonMutationArbitrary, async (mutation) => {
        const { storage } = await openStorage({
          ...releaseTexts,
          [key]: mutateJson(releaseTexts[key], mutation),
        });
        await jest.advanceTimersByTimeAsync(5_000);
        stopStores();
        const otherKeys = Object.keys(release1).filter(
          (other) => other !== key
        );
        expect([...storage.items.keys()]).toEqual(
          expect.arrayContaining(otherKeys)
        );
      }),
      { seed: 1, numRuns: 40 }
    )
);
