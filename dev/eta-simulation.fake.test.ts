import { resolveVisits } from '@/features/arrivals/domain/request-plan';

import { arrivalsCatalog, getTarget } from '../tests/support/arrivals-network';
import { simulatePredictions } from './eta-simulation.fake';

const NOW_MS = Date.parse('2027-01-04T03:00:00+08:00');

function simulateTimes(
  routeId: string,
  stopIndex: number,
  nowMs: number
): number[] {
  const [visit] = resolveVisits(arrivalsCatalog, [
    getTarget(routeId, stopIndex),
  ]);
  return simulatePredictions(arrivalsCatalog, visit, nowMs).map(
    ({ arrivalAtMs }) => arrivalAtMs
  );
}

it('keeps the later buses when the first has passed', () => {
  const [firstMs, ...laterTimesMs] = simulateTimes('kmb-1A-out-1', 2, NOW_MS);
  expect(simulateTimes('kmb-1A-out-1', 2, firstMs + 1).slice(0, 2)).toEqual(
    laterTimesMs
  );
});

it('moves a bus to a stop 400 m on in 90 s', () => {
  const [arrivalAtMs] = simulateTimes('kmb-1A-out-1', 2, NOW_MS);
  expect(simulateTimes('kmb-1A-out-1', 3, arrivalAtMs)[0]).toBe(
    arrivalAtMs + 90_000
  );
});

it('gives KMB variants the same buses at a shared stop', () => {
  expect(simulateTimes('kmb-1A-out-2', 1, NOW_MS)).toEqual(
    simulateTimes('kmb-1A-out-1', 2, NOW_MS)
  );
});
