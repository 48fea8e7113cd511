import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import {
  createLegs,
  JOURNEY_NETWORK,
  START_MS,
} from '../../../../tests/support/journey-network';
import {
  MAX_JOURNEY_COUNT,
  moveJourney,
  removeJourney,
  upsertJourney,
} from './journey-list';
import type { Journey } from './models';

const catalog = createTestCatalog(JOURNEY_NETWORK);
const legs = createLegs(catalog, ['kmb-1-out-1', 0, 2], ['ctb-2-out', 0, 3]);

function createJourneys(ids: readonly string[]): Journey[] {
  return ids.reduce<Journey[]>(
    (journeys, id) =>
      upsertJourney(journeys, { id, name: id, legs }, START_MS)._unsafeUnwrap(),
    []
  );
}

function listOrder(journeys: readonly Journey[]): string[] {
  return journeys.map(({ id, sortOrder }) => `${id}${sortOrder}`);
}

describe('upsertJourney', () => {
  const fullList = createJourneys(
    Array.from({ length: MAX_JOURNEY_COUNT }, (_, index) => String(index))
  );

  it('takes the origin and destination from the first and last leg', () => {
    expect(createJourneys(['a'])[0]).toMatchObject({
      originStopId: 'kmb-A',
      destStopId: 'ctb-I',
    });
  });

  it('keeps the name, position and creation time of an edited journey', () => {
    const journeys = createJourneys(['a', 'b']);

    const [edited] = upsertJourney(
      journeys,
      { id: 'a', name: 'a', legs },
      START_MS + 1_000
    )._unsafeUnwrap();

    expect(edited).toEqual({
      ...journeys[0],
      updatedAt: new Date(START_MS + 1_000).toISOString(),
    });
  });

  it('adds a suffix to the name of another journey', () => {
    const journeys = upsertJourney(
      createJourneys(['a']),
      { id: 'b', name: 'a', legs },
      START_MS
    )._unsafeUnwrap();

    expect(journeys[1]?.name).toBe('a (2)');
  });

  it.each([
    ['noLegs', { name: 'a', legs: [] }],
    ['tooManyLegs', { name: 'a', legs: [...legs, ...legs, ...legs.slice(1)] }],
    ['nameEmpty', { name: ' ', legs }],
  ])('returns %s', (expectedError, input) => {
    expect(
      upsertJourney([], { id: 'a', ...input }, START_MS)._unsafeUnwrapErr()
    ).toBe(expectedError);
  });

  it('refuses a journey past the limit', () => {
    const result = upsertJourney(
      fullList,
      { id: 'a', name: 'a', legs },
      START_MS
    );

    expect(result._unsafeUnwrapErr()).toBe('tooManyJourneys');
  });

  it('still edits a journey at the limit', () => {
    const result = upsertJourney(
      fullList,
      { id: '0', name: 'a', legs },
      START_MS
    );

    expect(result._unsafeUnwrap()[0]?.name).toBe('a');
  });
});

it.each([
  ['b', -1, ['b0', 'a1', 'c2']],
  ['b', 1, ['a0', 'c1', 'b2']],
  ['a', -1, ['a0', 'b1', 'c2']],
  ['c', 1, ['a0', 'b1', 'c2']],
  ['unknown', 1, ['a0', 'b1', 'c2']],
] as const)('moves journey %s by %d', (journeyId, offset, expectedOrder) => {
  expect(
    listOrder(moveJourney(createJourneys(['a', 'b', 'c']), journeyId, offset))
  ).toEqual(expectedOrder);
});

it('renumbers the journeys after a removed one', () => {
  expect(
    listOrder(removeJourney(createJourneys(['a', 'b', 'c']), 'a'))
  ).toEqual(['b0', 'c1']);
});
