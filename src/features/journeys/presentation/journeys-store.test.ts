import fc from 'fast-check';

import {
  UNREADABLE_DATA_NOTICE,
  WRITE_FAILED_NOTICE,
} from '@/core/notices/storage-notices';

import { createFakeStorage } from '../../../../dev/storage.fake';
import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import {
  changeRoute,
  createLegs,
  JOURNEY_NETWORK,
  type LegTuple,
} from '../../../../tests/support/journey-network';
import {
  jsonMutationArbitrary,
  mutateJson,
} from '../../../../tests/support/json-mutation';
import { loadJourneyStores } from '../../../../tests/support/load-journey-stores';
import { findNameError } from '../domain/journey-name';

const catalog = createTestCatalog(JOURNEY_NETWORK);
const LEG_TUPLES: LegTuple[] = [
  ['kmb-1-out-1', 0, 2],
  ['ctb-2-out', 0, 3],
  ['kmb-3-out-1', 0, 1],
];
const WORK = {
  id: 'work',
  name: 'Work',
  legs: createLegs(catalog, ...LEG_TUPLES.slice(0, 2)),
};
const SCHOOL = { ...WORK, id: 'school', name: 'School' };
const SHORTENED_NETWORK = changeRoute('kmb-1-out-1', {
  stopIds: ['kmb-A', 'kmb-C'],
});

async function startWithWork() {
  const storage = createFakeStorage();
  const stores = await loadJourneyStores(storage);
  await stores.journeysStore.getState().saveJourney(WORK);
  const listNames = () =>
    stores.journeysStore.getState().journeys.map(({ name }) => name);
  return { ...stores, ...stores.journeysStore.getState(), storage, listNames };
}

async function readJourneys(
  ...parameters: Parameters<typeof loadJourneyStores>
) {
  return (await loadJourneyStores(...parameters)).journeysStore.getState()
    .journeys;
}

describe('saving', () => {
  it('resolves to the name with its suffix', async () => {
    const { saveJourney } = await startWithWork();

    const result = await saveJourney({ ...WORK, id: 'copy' });

    expect(result._unsafeUnwrap()).toBe('Work (2)');
  });

  it('saves once for two simultaneous calls with one id', async () => {
    const { saveJourney, listNames } = await startWithWork();

    await Promise.all([saveJourney(SCHOOL), saveJourney(SCHOOL)]);

    expect(listNames()).toEqual(['Work', 'School']);
  });

  it('loses neither of two simultaneous changes', async () => {
    const { saveJourney, deleteJourney, storage } = await startWithWork();

    await Promise.all([saveJourney(SCHOOL), deleteJourney('work')]);

    expect(await readJourneys(storage)).toMatchObject([{ id: 'school' }]);
  });

  it('tells the catalog store which routes are saved', async () => {
    const { saveJourney, catalogStore } = await startWithWork();
    const setSavedRouteIds = jest.fn();
    catalogStore.setState({ setSavedRouteIds });

    await saveJourney(SCHOOL);

    expect(setSavedRouteIds).toHaveBeenLastCalledWith([
      'kmb-1-out-1',
      'ctb-2-out',
    ]);
  });
});

describe('with full storage', () => {
  it('returns writeFailed and does not show the unsaved journey', async () => {
    const { saveJourney, storage, listNames } = await startWithWork();
    storage.isFull = true;

    const result = await saveJourney(SCHOOL);

    expect(result._unsafeUnwrapErr()).toBe('writeFailed');
    expect(listNames()).toEqual(['Work']);
  });

  it('reports a failed deletion and keeps the journey', async () => {
    const { deleteJourney, storage, noticeStore, listNames } =
      await startWithWork();
    storage.isFull = true;

    await deleteJourney('work');

    expect(noticeStore.getState().notice).toBe(WRITE_FAILED_NOTICE);
    expect(listNames()).toEqual(['Work']);
  });

  it('still rematches in memory', async () => {
    const { storage } = await startWithWork();
    storage.isFull = true;

    const [journey] = await readJourneys(storage, SHORTENED_NETWORK);

    expect(journey?.legs[0]?.alightStopIndex).toBe(1);
  });
});

describe('after a catalog change', () => {
  it('rematches the journeys and stores the result', async () => {
    const { start, catalogStore, journeysStore, moveJourney, storage } =
      await startWithWork();
    const stop = start();

    catalogStore.setState({ catalog: createTestCatalog(SHORTENED_NETWORK) });
    // Changes run in order, so this one ends after the rematch.
    await moveJourney('work', 1);
    stop();

    expect(journeysStore.getState().journeys[0]?.legs[0]?.alightStopIndex).toBe(
      1
    );
    expect(storage.items.get('journeys')).toContain('"alightStopIndex":1');
  });

  it('keeps the journeys unchanged while the catalog is empty', async () => {
    const { journeys, storage } = await startWithWork();

    expect(await readJourneys(storage, { stops: [], routes: [] })).toEqual(
      journeys
    );
  });
});

it('removes every journey on clear', async () => {
  const { clear, storage, listNames } = await startWithWork();

  await clear();

  expect(listNames()).toEqual([]);
  expect(await readJourneys(storage)).toEqual([]);
});

it('reads back equal journeys after any sequence of changes', async () => {
  const changeArbitrary = fc.record({
    kind: fc.constantFrom('save', 'save', 'delete', 'move'),
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    name: fc
      .string({ unit: 'binary', minLength: 1, maxLength: 30 })
      .filter((name) => findNameError(name) === null),
    tuples: fc.array(fc.constantFrom(...LEG_TUPLES), {
      minLength: 1,
      maxLength: 4,
    }),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(changeArbitrary, { minLength: 1 }),
      async (changes) => {
        const {
          storage,
          journeysStore,
          saveJourney,
          deleteJourney,
          moveJourney,
        } = await startWithWork();
        for (const { kind, id, name, tuples } of changes) {
          if (kind === 'delete') await deleteJourney(id);
          else if (kind === 'move') await moveJourney(id, -1);
          else
            await saveJourney({
              id,
              name,
              legs: createLegs(catalog, ...tuples),
            });
        }

        expect(await readJourneys(storage)).toEqual(
          journeysStore.getState().journeys
        );
      }
    ),
    { seed: 5, numRuns: 60 }
  );
});

it('loads a mutated value, or reports it and keeps it as a backup', async () => {
  const savedText = (await startWithWork()).storage.items.get('journeys')!;

  await fc.assert(
    fc.asyncProperty(jsonMutationArbitrary, async (mutation) => {
      const storage = createFakeStorage();
      const text = mutateJson(savedText, mutation);
      storage.items.set('journeys', text);

      const { journeysStore, noticeStore } = await loadJourneyStores(storage);

      if (noticeStore.getState().notice === UNREADABLE_DATA_NOTICE) {
        await journeysStore.getState().saveJourney(SCHOOL);
        expect([...storage.items.values()]).toContain(text);
      } else {
        for (const { legs } of journeysStore.getState().journeys) {
          expect(legs.map(({ index }) => index)).toEqual([0, 1]);
        }
      }
    }),
    { seed: 8, numRuns: 300 }
  );
});
