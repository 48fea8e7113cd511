import fc from 'fast-check';

import { WRITE_FAILED_NOTICE } from '@/core/notices/storage-notices';

import { createFakeStorage } from '../../../../dev/storage.fake';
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
import { addLeg, boardAtVisit, createDraft } from '../domain/draft';

const catalog = createTestCatalog(JOURNEY_NETWORK);
const legs = createLegs(catalog, ['kmb-1-out-1', 0, 2]);
const DRAFT = boardAtVisit(
  catalog,
  createDraft({ id: 'draft', name: 'Work', legs }),
  {
    routeId: 'ctb-2-out',
    stopId: 'ctb-F',
    stopIndex: 0,
  }
)._unsafeUnwrap();

async function startWithDraft() {
  const storage = createFakeStorage();
  const stores = await loadJourneyStores(storage);
  await stores.draftStore.getState().setDraft(DRAFT);
  return { ...stores, storage };
}

it('restores the draft after a restart', async () => {
  const { storage } = await startWithDraft();

  const { draftStore } = await loadJourneyStores(storage);

  expect(draftStore.getState().draft).toEqual(DRAFT);
});

it('drops a draft whose journey was saved just before a restart', async () => {
  const { storage, journeysStore } = await startWithDraft();
  await journeysStore.getState().saveJourney(DRAFT);

  const stores = await loadJourneyStores(storage);

  expect(stores.journeysStore.getState().journeys).toHaveLength(1);
  expect(stores.draftStore.getState().draft.legs).toEqual([]);
});

it('gives the next draft another journey id', async () => {
  const { draftStore } = await startWithDraft();

  await draftStore.getState().clear();

  expect(draftStore.getState().draft.id).not.toBe(DRAFT.id);
});

it('keeps the draft in memory and reports a failed write', async () => {
  const { storage, draftStore, noticeStore } = await startWithDraft();
  storage.isFull = true;

  await draftStore.getState().setDraft({ ...DRAFT, name: 'School' });

  expect(draftStore.getState().draft.name).toBe('School');
  expect(noticeStore.getState().notice).toBe(WRITE_FAILED_NOTICE);
});

it('loads a draft that takes another leg, whatever is stored', async () => {
  const savedText = (await startWithDraft()).storage.items.get(
    'journey-draft'
  )!;

  await fc.assert(
    fc.asyncProperty(jsonMutationArbitrary, async (mutation) => {
      const storage = createFakeStorage();
      storage.items.set('journey-draft', mutateJson(savedText, mutation));

      const { draftStore } = await loadJourneyStores(storage);

      expect(
        addLeg(catalog, draftStore.getState().draft, legs[0]!).isOk()
      ).toBe(true);
    }),
    { seed: 8, numRuns: 200 }
  );
});
