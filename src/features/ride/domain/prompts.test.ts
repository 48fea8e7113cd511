import { MINUTE_MS } from '@/core/time/durations';

import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import {
  createRideDriver,
  createRouteNetwork,
  selectLeg,
  STRAIGHT_STOPS,
} from '../../../../tests/support/ride-driver';

const catalog = createTestCatalog(createRouteNetwork(STRAIGHT_STOPS));

describe('get-off prompts', () => {
  it('come once each, at 2 stops, at 300 m and at the stop', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)] });

    ride.moveTo(3_500, 8);

    expect(ride.prompts).toMatchObject([
      {
        kind: 'stopCount',
        roadMeters: 2_000,
        remainingStopCount: 2,
        distanceMeters: null,
        isEstimated: false,
      },
      { kind: 'distance', roadMeters: 2_720, remainingStopCount: 1 },
      { kind: 'arrived', roadMeters: 2_960 },
    ]);
  });

  it('follow the thresholds of the settings', () => {
    const thresholds = { promptStopsBefore: 4, promptMeters: 700 };
    const ride = createRideDriver({
      catalog,
      legs: [selectLeg(0, 6)],
      thresholds,
    });

    ride.moveTo(2_500, 8);

    expect(ride.prompts).toMatchObject([
      { kind: 'stopCount', roadMeters: 1_000, remainingStopCount: 4 },
      { kind: 'distance', roadMeters: 2_320, remainingStopCount: 2 },
    ]);
  });

  it('omit the stop count once the distance prompt has fired', () => {
    const thresholds = { promptStopsBefore: 1, promptMeters: 1_000 };
    const ride = createRideDriver({
      catalog,
      legs: [selectLeg(0, 6)],
      thresholds,
    });

    ride.moveTo(3_000);

    expect(ride.getPromptKinds()).toEqual(['distance', 'arrived']);
  });

  it('give only the distance prompt when both are due together', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)] });
    ride.moveTo(1_800);
    ride.waitWithoutFixes(90_000, 2_720);

    ride.moveTo(2_900);

    expect(ride.getPromptKinds()).toEqual(['distance']);
  });

  it('state the distance when over 3 km remain', () => {
    const express = createTestCatalog(
      createRouteNetwork([[0], [500], [1_000], [9_000], [9_500]])
    );
    const ride = createRideDriver({
      catalog: express,
      legs: [selectLeg(0, 4)],
    });

    ride.moveTo(1_000);

    expect(ride.prompts).toMatchObject([
      { kind: 'stopCount', distanceMeters: expect.closeTo(8_500, -1) },
    ]);
  });

  it('hold the stop count of a long one-stop leg until 3 km remain', () => {
    const express = createTestCatalog(createRouteNetwork([[0], [9_020]]));
    const ride = createRideDriver({
      catalog: express,
      legs: [selectLeg(0, 1)],
    });

    ride.moveTo(7_000);

    expect(ride.prompts).toMatchObject([
      { kind: 'stopCount', roadMeters: 6_050, distanceMeters: null },
    ]);
  });

  it('do not repeat after a restart', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)] });
    ride.moveTo(2_200);

    ride.restart();
    ride.moveTo(3_000);

    expect(ride.getPromptKinds()).toEqual(['stopCount', 'distance', 'arrived']);
  });

  it('stay silent through a short loss of signal', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)] });
    ride.moveTo(1_900);

    ride.waitWithoutFixes(90_000);

    expect(ride.prompts).toEqual([]);
  });

  describe('in a long tunnel that ends at the alight stop', () => {
    function enterTunnel() {
      const tunnel = createTestCatalog(
        createRouteNetwork([[0], [500], [1_000], [6_000], [7_000]])
      );
      const ride = createRideDriver({
        catalog: tunnel,
        legs: [selectLeg(0, 3)],
      });
      ride.moveTo(2_000, 15);
      return ride;
    }

    it('warn by the speed at which the bus entered', () => {
      const ride = enterTunnel();

      ride.waitWithoutFixes(230_000);
      expect(ride.getPromptKinds()).toEqual(['stopCount']);

      ride.waitWithoutFixes(35_000);
      expect(ride.getPromptKinds()).toEqual(['stopCount', 'estimatedApproach']);
    });

    it('still give the distance prompt when the signal returns', () => {
      const ride = enterTunnel();
      ride.waitWithoutFixes(10 * MINUTE_MS, 5_700);

      ride.moveTo(6_000);

      expect(ride.getPromptKinds()).toEqual([
        'stopCount',
        'estimatedApproach',
        'distance',
        'arrived',
      ]);
    });
  });
});
