import { HOUR_MS, MINUTE_MS } from '@/core/time/durations';

import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import {
  createRideDriver,
  createRoad,
  createRouteNetwork,
  type Point,
  selectLeg,
  STRAIGHT_STOPS,
} from '../../../../tests/support/ride-driver';

const catalog = createTestCatalog(createRouteNetwork(STRAIGHT_STOPS));

function startRideAt(roadMeters: number) {
  const ride = createRideDriver({ catalog, legs: [selectLeg(1, 6)] });
  ride.moveTo(roadMeters);
  return ride;
}

describe('the end of a session', () => {
  it('is silent when the rider stops the ride', () => {
    const ride = startRideAt(1_000);

    ride.dispatch({ type: 'stop' });

    expect(ride.getStatus().phase).toBe('cancelled');
    expect(ride.prompts).toEqual([]);
  });

  it('comes with a prompt after 3 h', () => {
    const ride = startRideAt(500);

    ride.standStill(3 * HOUR_MS - MINUTE_MS);
    expect(ride.prompts).toEqual([]);

    ride.standStill(5 * MINUTE_MS);
    expect(ride.getPromptKinds()).toEqual(['expired']);
    expect(ride.getStatus().phase).toBe('expired');
  });

  it('is final', () => {
    const ride = startRideAt(1_000);
    ride.dispatch({ type: 'stop' });
    const endedSession = ride.getSession();

    ride.moveTo(3_000);

    expect(ride.getSession()).toBe(endedSession);
  });
});

describe('a change of the clock', () => {
  it.each([-HOUR_MS, -10_000, HOUR_MS])(
    'by %d ms does not move the prompts',
    (shiftMs) => {
      const ride = startRideAt(1_000);

      ride.shiftClock(shiftMs);
      ride.dispatch({ type: 'tick' });
      ride.moveTo(3_000, 8);

      expect(ride.prompts).toMatchObject([
        { kind: 'stopCount', roadMeters: 2_000 },
        { kind: 'distance', roadMeters: 2_720 },
        { kind: 'arrived', roadMeters: 2_960 },
      ]);
    }
  );

  it('does not extend the 3 h limit', () => {
    const ride = startRideAt(500);
    ride.standStill(2 * HOUR_MS);

    ride.shiftClock(-2 * HOUR_MS);
    ride.standStill(HOUR_MS + MINUTE_MS);

    expect(ride.getPromptKinds()).toEqual(['expired']);
  });
});

describe('a catalog refresh during a ride', () => {
  const { stops, routes } = createRouteNetwork(STRAIGHT_STOPS);

  it('keeps the alight stop when stops are inserted before it', () => {
    const ride = startRideAt(1_200);
    const [route] = routes;
    const stopIds = ['kmb-A', ...route.stopIds];
    stopIds.splice(6, 0, 'kmb-B');

    ride.replaceCatalog(
      createTestCatalog({
        stops: [
          ...stops,
          { id: 'kmb-A', northMeters: -500 },
          { id: 'kmb-B', northMeters: 2_250 },
        ],
        routes: [
          {
            ...route,
            stopIds,
            shapeCoords: createRoad([[-500], [4_500]]).coords,
          },
        ],
      })
    );
    ride.moveTo(3_000, 8);

    expect(ride.prompts).toMatchObject([
      { kind: 'stopCount', roadMeters: 2_240 },
      { kind: 'distance', roadMeters: 2_720 },
      { kind: 'arrived', roadMeters: 2_960 },
    ]);
  });

  it('keeps the remaining distance when the road behind the bus changes', () => {
    const ride = startRideAt(1_200);
    const longerShape: Point[] = [
      [0],
      [600],
      [600, 500],
      [900, 500],
      [900],
      [4_500],
    ];

    ride.replaceCatalog(
      createTestCatalog(createRouteNetwork(STRAIGHT_STOPS, longerShape))
    );

    expect(ride.getStatus().remainingMeters).toBeCloseTo(1_800, -1);
  });

  it('still announces the saved stop when the route is withdrawn', () => {
    const ride = startRideAt(1_200);

    ride.replaceCatalog(createTestCatalog({ stops, routes: [] }));
    ride.moveTo(3_000, 8);

    expect(ride.prompts.slice(-2)).toMatchObject([
      { kind: 'distance', roadMeters: 2_720 },
      { kind: 'arrived', roadMeters: 2_960 },
    ]);
  });
});
