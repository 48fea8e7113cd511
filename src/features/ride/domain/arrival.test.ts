import { HOUR_MS, MINUTE_MS } from '@/core/time/durations';

import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import {
  createRideDriver,
  createRouteNetwork,
  selectLeg,
  STRAIGHT_STOPS,
} from '../../../../tests/support/ride-driver';

const catalog = createTestCatalog(createRouteNetwork(STRAIGHT_STOPS));

describe('arrival', () => {
  it('says "passed" if the bus is first seen well beyond the stop', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)] });
    ride.moveTo(2_500);
    ride.waitWithoutFixes(80_000, 3_200);

    ride.moveTo(3_400);

    expect(ride.getPromptKinds()).toEqual(['stopCount', 'passed']);
    expect(ride.getStatus().phase).toBe('passed');
  });

  it('follows the call to get off if the bus is first seen at the stop', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)] });
    ride.moveTo(2_500);
    ride.waitWithoutFixes(60_000, 2_980);

    ride.standStill(15_000);

    expect(ride.getPromptKinds()).toEqual(['stopCount', 'distance', 'arrived']);
  });

  it('counts 45 s beside a stop that the shape reaches by a loop', () => {
    const terminus = createTestCatalog(
      createRouteNetwork(
        [[0], [500], [1_000, 30]],
        [[0], [1_100], [1_100, 30], [1_000, 30]]
      )
    );
    const ride = createRideDriver({
      catalog: terminus,
      legs: [selectLeg(0, 2)],
    });
    ride.moveTo(1_000);

    ride.standStill(30_000);
    expect(ride.getSession().state).toBe('approaching');

    ride.standStill(15_000);
    expect(ride.getSession().state).toBe('arrived');
  });

  it('counts 2 min without a signal in the last 300 m', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)] });
    ride.moveTo(2_850);

    ride.waitWithoutFixes(2 * MINUTE_MS);

    expect(ride.getSession().state).toBe('arrived');
  });

  it('never follows from a time estimate alone', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)] });
    ride.moveTo(1_000);

    ride.waitWithoutFixes(HOUR_MS);

    expect(ride.getStatus()).toMatchObject({
      phase: 'approaching',
      remainingStopCount: 1,
    });
  });
});

describe('a transfer', () => {
  function rideToTransfer() {
    const ride = createRideDriver({
      catalog,
      legs: [selectLeg(0, 4), selectLeg(4, 9)],
    });
    ride.moveTo(2_000);
    return ride;
  }

  it('names the next leg', () => {
    const ride = rideToTransfer();

    expect(ride.prompts.at(-1)).toMatchObject({
      kind: 'transfer',
      leg: { index: 0 },
      nextLeg: { index: 1 },
    });
  });

  it('waits for the next bus while the first one pulls in along the same road', () => {
    const ride = rideToTransfer();

    ride.moveTo(2_150);
    ride.standStill(5 * MINUTE_MS);

    expect(ride.getStatus()).toMatchObject({
      phase: 'transfer',
      leg: { index: 1 },
    });
  });

  it('gives the next leg its own prompts', () => {
    const ride = rideToTransfer();
    ride.standStill(3 * MINUTE_MS);

    ride.moveTo(4_500);

    expect(ride.getPromptKinds().slice(3)).toEqual([
      'stopCount',
      'distance',
      'arrived',
    ]);
  });

  it('shows that the transfer stop was passed', () => {
    const ride = createRideDriver({
      catalog,
      legs: [selectLeg(0, 4), selectLeg(4, 9)],
    });
    ride.moveTo(1_500);
    ride.waitWithoutFixes(80_000, 2_200);

    ride.moveTo(2_400);

    expect(ride.getStatus()).toMatchObject({
      phase: 'transfer',
      hasPassedTransferStop: true,
    });
  });
});

describe('the time of a completed leg', () => {
  it('excludes the wait for the bus', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)] });
    ride.standStill(10 * MINUTE_MS);

    ride.moveTo(3_000);

    expect(ride.completedLegs).toMatchObject([
      { leg: { alightStopIndex: 6 }, rideMinutes: expect.closeTo(5, 0) },
    ]);
  });

  it('is not reported for a ride that started mid-leg', () => {
    const ride = createRideDriver({
      catalog,
      legs: [selectLeg(0, 6)],
      startMeters: 1_000,
    });

    ride.moveTo(3_000);

    expect(ride.getSession().state).toBe('arrived');
    expect(ride.completedLegs).toEqual([]);
  });
});
