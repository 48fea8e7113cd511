import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import {
  changeRoute,
  createLegs,
  JOURNEY_NETWORK,
} from '../../../../tests/support/journey-network';
import { reverseLegs } from './reverse';

const catalog = createTestCatalog(JOURNEY_NETWORK);

it('returns the legs in reverse order, on the opposite kerb', () => {
  const legs = createLegs(
    catalog,
    ['kmb-1-out-1', 0, 2],
    ['kmb-1-out-1', 2, 4]
  );

  expect(reverseLegs(catalog, legs)._unsafeUnwrap()).toMatchObject([
    {
      index: 0,
      routeId: 'kmb-1-in-1',
      boardStopId: 'kmb-E2',
      alightStopId: 'kmb-C2',
    },
    {
      index: 1,
      routeId: 'kmb-1-in-1',
      boardStopId: 'kmb-C2',
      alightStopId: 'kmb-A2',
    },
  ]);
});

it('returns by the second half of a circular route', () => {
  const stopIds = ['ctb-F', 'ctb-G', 'ctb-H', 'ctb-G', 'ctb-F'];
  const loopCatalog = createTestCatalog(changeRoute('ctb-2-out', { stopIds }));

  const result = reverseLegs(
    loopCatalog,
    createLegs(loopCatalog, ['ctb-2-out', 0, 2])
  );

  expect(result._unsafeUnwrap()).toMatchObject([
    { boardStopIndex: 2, alightStopIndex: 4 },
  ]);
});

it('names the leg whose route runs one way', () => {
  const legs = createLegs(catalog, ['kmb-1-out-1', 0, 2], ['ctb-2-out', 0, 3]);

  expect(reverseLegs(catalog, legs)._unsafeUnwrapErr()).toBe(legs[1]);
});

it('does not take a short leg of a one-way route for its own return', () => {
  const shortCatalog = createTestCatalog({
    stops: [0, 200, 400, 600].map((northMeters) => ({
      id: `kmb-${northMeters}`,
      northMeters,
    })),
    routes: [
      {
        id: 'kmb-1-out-1',
        stopIds: ['kmb-0', 'kmb-200', 'kmb-400', 'kmb-600'],
      },
    ],
  });

  const result = reverseLegs(
    shortCatalog,
    createLegs(shortCatalog, ['kmb-1-out-1', 1, 2])
  );

  expect(result.isErr()).toBe(true);
});
