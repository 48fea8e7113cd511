import { HOUR_MS, MINUTE_MS } from '@/core/time/durations';

import {
  createTestCatalog,
  getTestPosition,
} from '../../../../tests/support/create-test-catalog';
import {
  createRideDriver,
  createRoad,
  createRouteNetwork,
  type Point,
  selectLeg,
  STRAIGHT_STOPS,
} from '../../../../tests/support/ride-driver';

const catalog = createTestCatalog(createRouteNetwork(STRAIGHT_STOPS));

/** Out along one carriageway and back along the other, 20 m to the east. */
const OUT_AND_BACK_STOPS: Point[] = [
  [0],
  [500],
  [1_000],
  [1_500],
  [1_000, 20],
  [500, 20],
  [0, 20],
];
const OUT_AND_BACK_SHAPE: Point[] = [[0], [1_500], [1_500, 20], [0, 20]];
const outAndBack = createTestCatalog(
  createRouteNetwork(OUT_AND_BACK_STOPS, OUT_AND_BACK_SHAPE)
);

function startRideAt(roadMeters: number) {
  const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)] });
  ride.moveTo(roadMeters);
  return ride;
}

describe('departure', () => {
  it('is not detected during a long wait at the board stop', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(2, 3)] });

    ride.standStill(HOUR_MS);

    expect(ride.getSession().state).toBe('idle');
  });

  it('is not detected on a walk to the board stop past the alight stop', () => {
    const ride = createRideDriver({
      catalog,
      legs: [selectLeg(2, 3)],
      startMeters: 1_600,
    });

    ride.moveTo(1_000, 1.4);

    expect(ride.getSession().state).toBe('idle');
  });

  it('is not detected on a walk along the route', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(0, 2)] });

    ride.moveTo(500, 1.6);

    expect(ride.getSession().state).toBe('idle');
  });

  it.each([150, -150])(
    'is not detected from an outlier %d m along the road',
    (errorMeters) => {
      const ride = createRideDriver({
        catalog,
        legs: [selectLeg(0, 2)],
        startMeters: 200,
      });
      ride.standStill(MINUTE_MS);

      ride.reportFix(getTestPosition(200 + errorMeters));
      ride.standStill(MINUTE_MS);

      expect(ride.getSession().state).toBe('idle');
    }
  );

  it('is not detected on a bus in the opposite direction', () => {
    const ride = createRideDriver({
      catalog,
      legs: [selectLeg(0, 6)],
      startMeters: 3_000,
    });

    ride.moveTo(0);

    expect(ride.getSession().state).toBe('idle');
  });

  it('is detected within 150 m of the board stop', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)] });
    ride.standStill(MINUTE_MS);

    ride.moveTo(150);

    expect(ride.getSession().state).toBe('riding');
  });

  it('is detected in time for the prompt on a leg of 150 m', () => {
    const shortHop = createTestCatalog(createRouteNetwork([[0], [150], [900]]));
    const ride = createRideDriver({
      catalog: shortHop,
      legs: [selectLeg(0, 1)],
    });
    ride.standStill(MINUTE_MS);

    ride.moveTo(90, 6);

    expect(ride.getPromptKinds()).toEqual(['distance']);
  });

  it('is detected in the middle of the leg', () => {
    const ride = createRideDriver({
      catalog,
      legs: [selectLeg(0, 6)],
      startMeters: 1_100,
    });

    ride.moveTo(1_400);

    expect(ride.getStatus()).toMatchObject({
      phase: 'riding',
      remainingStopCount: 4,
    });
  });

  it.each([
    ['outward', 600, 900, 5],
    ['return', 2_100, 2_400, 2],
  ])(
    'takes the %s pass from the direction of travel',
    (_, startMeters, endMeters, remainingStopCount) => {
      const ride = createRideDriver({
        catalog: outAndBack,
        legs: [selectLeg(0, 6)],
        startMeters,
      });

      ride.moveTo(endMeters);

      expect(ride.getStatus()).toMatchObject({ remainingStopCount });
    }
  );
});

describe('progress from fixes', () => {
  it('ignores the first pass beside the alight stop', () => {
    const ride = createRideDriver({
      catalog: outAndBack,
      legs: [selectLeg(0, 5)],
    });

    ride.moveTo(1_400);

    expect(ride.prompts).toEqual([]);
  });

  it('never moves backward', () => {
    const ride = startRideAt(1_000);

    ride.moveTo(900, 2);

    expect(ride.getStatus().remainingMeters).toBeCloseTo(2_000, -1);
  });

  it.each([
    ['is inaccurate', getTestPosition(1_060), { accuracyMeters: 500 }],
    ['is off the route', getTestPosition(1_060, 400), {}],
    ['is too far ahead for a bus', getTestPosition(2_900), {}],
    ['has no position', { lat: NaN, lng: NaN }, {}],
  ])('ignores a fix that %s', (_, position, overrides) => {
    const ride = startRideAt(1_000);

    ride.reportFix(position, overrides);

    expect(ride.getStatus().remainingMeters).toBeCloseTo(2_000, -1);
  });

  it('ignores a fix that is out of order', () => {
    const ride = startRideAt(1_000);

    ride.reportFix(getTestPosition(1_040), {
      timestampMs: ride.getNowMs() - 10_000,
    });

    expect(ride.getStatus().remainingMeters).toBeCloseTo(2_000, -1);
  });

  it('accepts a fix that reports no accuracy', () => {
    const ride = startRideAt(1_000);

    ride.reportFix(getTestPosition(1_050), { accuracyMeters: null });

    expect(ride.getStatus().remainingMeters).toBeCloseTo(1_950, -1);
  });

  it('keeps up with a bus at 80 km/h', () => {
    const ride = createRideDriver({ catalog, legs: [selectLeg(0, 9)] });

    ride.moveTo(3_000, 22);

    expect(ride.getStatus().remainingMeters).toBeLessThan(1_550);
  });

  describe('on a diversion', () => {
    const road = createRoad([
      [0],
      [500],
      [500, 400],
      [1_500, 400],
      [1_500],
      [3_000],
    ]);

    it('says that the bus is off the route', () => {
      const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)], road });

      ride.moveTo(1_600);

      expect(ride.getStatus().positionSource).toBe('offRoute');
    });

    it('resumes where the bus rejoins the route', () => {
      const ride = createRideDriver({ catalog, legs: [selectLeg(0, 6)], road });

      ride.moveTo(2_600);

      expect(ride.getStatus()).toMatchObject({
        positionSource: 'location',
        remainingMeters: expect.closeTo(1_200, -1),
      });
    });
  });

  it('reaches a stop that has moved off the old shape', () => {
    const movedStop = createTestCatalog(
      createRouteNetwork(
        [[0], [500], [1_000], [2_000, 300], [3_000]],
        [[0], [3_000]]
      )
    );
    const road = createRoad([[0], [1_400], [1_400, 300], [2_000, 300]]);
    const ride = createRideDriver({
      catalog: movedStop,
      legs: [selectLeg(0, 3)],
      road,
    });

    ride.moveTo(2_300);

    expect(ride.getPromptKinds()).toEqual(['stopCount', 'distance', 'arrived']);
  });

  it('follows a route without a shape along a road that bends', () => {
    const shapeless = createTestCatalog(
      createRouteNetwork([[0], [500], [1_000], [1_600, 600]], null)
    );
    const road = createRoad([[0], [1_600], [1_600, 600]]);
    const ride = createRideDriver({
      catalog: shapeless,
      legs: [selectLeg(0, 3)],
      road,
    });

    ride.moveTo(2_200, 8);

    expect(ride.prompts).toMatchObject([
      { kind: 'stopCount', roadMeters: 480 },
      { kind: 'distance', roadMeters: 1_920 },
      { kind: 'arrived', roadMeters: 2_160 },
    ]);
  });
});
