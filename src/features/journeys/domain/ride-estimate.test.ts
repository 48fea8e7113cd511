import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import { estimateRideMinutes } from './ride-estimate';

/** A null position is a stop without a record. */
function estimateWholeRoute(positionsMeters: readonly (number | null)[]) {
  const stopIds = positionsMeters.map((_, index) => `kmb-${index}`);
  const catalog = createTestCatalog({
    stops: positionsMeters.flatMap((northMeters, index) =>
      northMeters === null ? [] : { id: `kmb-${index}`, northMeters }
    ),
    routes: [{ id: 'kmb-1-out-1', stopIds }],
  });
  return estimateRideMinutes(catalog, {
    routeId: 'kmb-1-out-1',
    boardStopIndex: 0,
    alightStopIndex: stopIds.length - 1,
  });
}

it('counts 1.5 min for each stop', () => {
  expect(estimateWholeRoute([0, 100, 600, 1_500])).toBe(4.5);
});

it('counts 1.5 min per km for a segment over 1 km', () => {
  expect(estimateWholeRoute([0, 400, 10_400])).toBeCloseTo(16.5);
});

it('keeps the distance across a stop that has no record', () => {
  expect(estimateWholeRoute([0, null, 10_000])).toBeCloseTo(16.5);
});
