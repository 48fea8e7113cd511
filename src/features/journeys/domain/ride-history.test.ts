import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import {
  createLegs,
  JOURNEY_NETWORK,
} from '../../../../tests/support/journey-network';
import {
  addRideTime,
  applyRideHistory,
  MAX_HISTORY_LEG_COUNT,
  type RideHistory,
} from './ride-history';

const legs = createLegs(
  createTestCatalog(JOURNEY_NETWORK),
  ['kmb-1-out-1', 0, 2],
  ['kmb-1-out-1', 0, 3]
);
const riddenLeg = legs[0]!;

function estimateAfterRides(rideTimes: readonly number[]): number[] {
  const history = rideTimes.reduce<RideHistory>(
    (previous, minutes) => addRideTime(previous, riddenLeg, minutes),
    []
  );
  return applyRideHistory(history, legs).map((leg) => leg.rideMinutesEstimate);
}

it('replaces the estimate of the ridden leg only', () => {
  expect(estimateAfterRides([7])).toEqual([7, 4.5]);
});

it('uses the median of the last five rides', () => {
  expect(estimateAfterRides([90, 90, 8, 60, 5, 7, 6])[0]).toBe(7);
});

it('averages the middle two of an even number of rides', () => {
  expect(estimateAfterRides([4, 30, 6, 8])[0]).toBe(7);
});

it.each([0, -1, NaN, Infinity])('ignores a ride time of %d', (minutes) => {
  expect(estimateAfterRides([minutes])[0]).toBe(3);
});

it('evicts the least recently ridden leg past the limit', () => {
  let history = addRideTime([], riddenLeg, 7);
  for (let index = 0; index < MAX_HISTORY_LEG_COUNT; index++) {
    history = addRideTime(history, { ...riddenLeg, routeId: `r${index}` }, 5);
  }

  expect(applyRideHistory(history, legs)[0]).toBe(riddenLeg);
});
