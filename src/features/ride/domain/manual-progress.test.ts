import { MINUTE_MS } from '@/core/time/durations';

import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import {
  createRideDriver,
  createRouteNetwork,
  selectLeg,
  STRAIGHT_STOPS,
} from '../../../../tests/support/ride-driver';

const catalog = createTestCatalog(createRouteNetwork(STRAIGHT_STOPS));

function boardWithoutLocation(stopIndex?: number) {
  const ride = createRideDriver({ catalog, legs: [selectLeg(1, 7)] });
  ride.dispatch({ type: 'board', stopIndex });
  return ride;
}

describe('a ride without location', () => {
  it('makes no progress until the rider boards', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(1, 7)] });

    ride.waitWithoutFixes(20 * MINUTE_MS);

    expect(ride.getStatus()).toMatchObject({
      phase: 'waiting',
      remainingStopCount: 6,
    });
  });

  it('starts at the picked stop', () => {
    expect(boardWithoutLocation(4).getStatus()).toMatchObject({
      positionSource: 'manual',
      remainingStopCount: 3,
    });
  });

  it('starts at the board stop if the picked stop is outside the leg', () => {
    expect(boardWithoutLocation(9).getStatus().remainingStopCount).toBe(6);
  });

  it('advances by the ride estimate', () => {
    const ride = boardWithoutLocation();

    ride.waitWithoutFixes(3 * MINUTE_MS);

    expect(ride.getStatus()).toMatchObject({
      remainingStopCount: 4,
      remainingMinutes: expect.closeTo(6),
      isApproximate: true,
    });
  });

  it('gives only the stop-count prompt', () => {
    const ride = boardWithoutLocation();

    ride.waitWithoutFixes(30 * MINUTE_MS);

    expect(ride.prompts).toMatchObject([
      { kind: 'stopCount', remainingStopCount: 2, isEstimated: true },
    ]);
  });

  it('gives no prompt at the moment of boarding a short leg', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(1, 2)] });

    ride.dispatch({ type: 'board' });

    expect(ride.prompts).toEqual([]);
  });

  it.each([
    ['nextStop', 3],
    ['previousStop', 5],
  ] as const)('corrects the estimated count on %s', (type, expectedCount) => {
    const ride = boardWithoutLocation();
    ride.waitWithoutFixes(200_000);

    ride.dispatch({ type });

    expect(ride.getStatus().remainingStopCount).toBe(expectedCount);
  });

  it('does not go back beyond the board stop', () => {
    const ride = boardWithoutLocation();

    ride.dispatch({ type: 'previousStop' });

    expect(ride.getStatus().remainingStopCount).toBe(6);
  });

  it('counts stops that are 18 m apart one at a time', () => {
    const closeStops = createTestCatalog(
      createRouteNetwork([[0], [500], [518], [536], [1_000]])
    );
    const ride = createRideDriver({
      catalog: closeStops,
      legs: [selectLeg(0, 4)],
    });

    const counts = [1, 2, 3].map(() => {
      ride.dispatch({ type: 'nextStop' });
      return ride.getStatus().remainingStopCount;
    });

    expect(counts).toEqual([3, 2, 1]);
  });

  it('arrives on nextStop at the last stop, with no ride time', () => {
    const ride = boardWithoutLocation(6);

    ride.dispatch({ type: 'nextStop' });

    expect(ride.getSession().state).toBe('arrived');
    expect(ride.completedLegs).toEqual([]);
  });

  it('yields to fixes once they show the bus moving', () => {
    const ride = boardWithoutLocation(4);

    ride.moveTo(900);

    expect(ride.getStatus()).toMatchObject({
      positionSource: 'location',
      remainingStopCount: 6,
    });
  });
});
