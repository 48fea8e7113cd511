import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import { JOURNEY_NETWORK } from '../../../../tests/support/journey-network';
import { createJourneyLeg } from './journey-leg';

const catalog = createTestCatalog(JOURNEY_NETWORK);

it('copies the route number and both stops from the catalog', () => {
  const leg = createJourneyLeg(catalog, {
    routeId: 'kmb-1-out-1',
    boardStopIndex: 1,
    alightStopIndex: 3,
  })._unsafeUnwrap();

  expect(leg).toMatchObject({
    routeNumber: '1',
    boardStopId: 'kmb-B',
    boardStop: { name: { en: 'kmb-B' } },
    alightStopId: 'kmb-D',
    alightStop: { lat: catalog.getStop('kmb-D')?.lat },
  });
});

it.each([
  ['alightBeforeBoard', 'kmb-1-out-1', 3, 1],
  ['alightBeforeBoard', 'kmb-1-out-1', 2, 2],
  ['stopNotOnRoute', 'kmb-1-out-1', 0, 5],
  ['stopNotOnRoute', 'kmb-1-out-1', -1, 2],
  ['stopNotOnRoute', 'kmb-1-out-1', NaN, 2],
  ['routeNotFound', 'kmb-9-out-1', 0, 1],
])(
  'returns %s for %s from index %d to %d',
  (expectedError, routeId, boardStopIndex, alightStopIndex) => {
    const result = createJourneyLeg(catalog, {
      routeId,
      boardStopIndex,
      alightStopIndex,
    });

    expect(result._unsafeUnwrapErr()).toBe(expectedError);
  }
);

it.each([
  [0, 'Turning point'],
  [1, 'kmb-A'],
])(
  'names the destination of a loop that is boarded at index %d',
  (boardStopIndex, expectedName) => {
    const loop = {
      id: 'kmb-8-out-1',
      stopIds: ['kmb-A', 'kmb-B', 'kmb-C', 'kmb-A'],
      destName: { en: 'Turning point', 'zh-Hant': '乙', 'zh-Hans': '乙' },
      returnStartIndex: 1,
    };
    const leg = createJourneyLeg(
      createTestCatalog({ ...JOURNEY_NETWORK, routes: [loop] }),
      { routeId: loop.id, boardStopIndex, alightStopIndex: 2 }
    )._unsafeUnwrap();

    expect(leg.routeDestName.en).toBe(expectedName);
  }
);
