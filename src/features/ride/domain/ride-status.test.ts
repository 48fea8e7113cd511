import {
  createTestCatalog,
  getTestPosition,
} from '../../../../tests/support/create-test-catalog';
import {
  createRideDriver,
  createRouteNetwork,
  selectLeg,
  STRAIGHT_STOPS,
} from '../../../../tests/support/ride-driver';

const catalog = createTestCatalog(createRouteNetwork(STRAIGHT_STOPS));

describe('getRideStatus', () => {
  it('shows the whole leg before the departure', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(2, 6)] });

    expect(ride.getStatus()).toMatchObject({
      phase: 'waiting',
      positionSource: null,
      remainingStopCount: 4,
      remainingMeters: expect.closeTo(2_000, -1),
      remainingMinutes: expect.closeTo(6),
      isApproximate: false,
    });
  });

  it('shows the next stop, the time left and the position between two stops', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(2, 6)] });

    ride.moveTo(1_750);

    expect(ride.getStatus()).toMatchObject({
      phase: 'riding',
      nextStop: { stopIndex: 4, name: { en: 'kmb-S4' } },
      remainingStopCount: 3,
      remainingMinutes: expect.closeTo(3.75, 1),
      position: { lat: expect.closeTo(getTestPosition(1_750).lat, 4) },
    });
  });

  it('shows an estimate that moves on in a tunnel', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)] });
    ride.moveTo(1_000);

    ride.waitWithoutFixes(40_000);

    expect(ride.getStatus()).toMatchObject({
      positionSource: 'signalLost',
      isApproximate: true,
      remainingMeters: expect.closeTo(1_600, -1),
    });
  });

  it('marks the distance approximate on a route without a shape', () => {
    const shapeless = createTestCatalog(
      createRouteNetwork(STRAIGHT_STOPS, null)
    );
    const ride = createRideDriver({
      catalog: shapeless,
      legs: [selectLeg(0, 6)],
    });

    ride.moveTo(1_000);

    expect(ride.getStatus()).toMatchObject({
      positionSource: 'location',
      isApproximate: true,
    });
  });

  it('shows "approaching" after an advance notice only within 3 km', () => {
    const express = createTestCatalog(
      createRouteNetwork([[0], [500], [8_500], [9_000]])
    );
    const ride = createRideDriver({
      catalog: express,
      legs: [selectLeg(0, 3)],
    });

    ride.moveTo(5_900);
    expect(ride.getStatus().phase).toBe('riding');

    ride.moveTo(6_100);
    expect(ride.getStatus().phase).toBe('approaching');
  });

  it('shows nothing left after the arrival', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)] });

    ride.moveTo(3_000);

    expect(ride.getStatus()).toMatchObject({
      phase: 'arrived',
      nextStop: null,
      remainingStopCount: 0,
      remainingMeters: 0,
      remainingMinutes: 0,
    });
  });
});
