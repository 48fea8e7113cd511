import { MINUTE_MS } from '@/core/time/durations';

import { loadBuiltCatalog } from '../support/built-catalog';
import { createRideDriver, selectLeg } from '../support/ride-driver';

const catalog = loadBuiltCatalog();

function waitAtBoardStop(
  routeId: string,
  boardIndex: number,
  alightIndex: number
) {
  const ride = createRideDriver({
    catalog,
    legs: [selectLeg(boardIndex, alightIndex, routeId)],
  });
  ride.standStill(5 * MINUTE_MS);
  return ride;
}

/** Rides the leg, and returns each prompt with the true distance then left. */
function rideLeg(routeId: string, boardIndex: number, alightIndex: number) {
  const ride = waitAtBoardStop(routeId, boardIndex, alightIndex);
  const alightMeters = ride.stopOffsetsMeters[alightIndex];
  ride.moveTo(alightMeters);
  ride.standStill(10_000);
  return ride.prompts.map((prompt) => ({
    ...prompt,
    metersLeft: alightMeters - prompt.roadMeters,
    stopsLeft: ride.stopOffsetsMeters
      .slice(0, alightIndex + 1)
      .filter((stopMeters) => stopMeters > prompt.roadMeters).length,
  }));
}

function getStopId(routeId: string, stopIndex: number) {
  return catalog.getRoute(routeId)!.stopIds[stopIndex];
}

describe('rides on the real network', () => {
  it.each([
    [
      'a loop that ends at its first stop',
      'kmb-85M-out-1',
      0,
      29,
      'kmb-4D8E5172E1C1EAF5',
    ],
    [
      'a loop that passes 13 m from the stop 29 km early',
      'kmb-85M-out-1',
      0,
      28,
      'kmb-6BD93B827893E41E',
    ],
    [
      'a route that passes 15 m from the stop 1.5 km early',
      'ctb-6-out',
      30,
      40,
      'ctb-002277',
    ],
    [
      'a route that passes 107 m from its terminus 8 stops early',
      'ctb-2X-in',
      4,
      14,
      'ctb-003155',
    ],
    ['the airport loops', 'kmb-A41-out-1', 9, 22, 'kmb-21466046C6868AA7'],
    [
      'a terminus 179 m from the shape',
      'kmb-87B-out-1',
      20,
      31,
      'kmb-33A62380EFEDAA3A',
    ],
    ['a route without a shape', 'mtrbus-K52-out', 0, 8, 'mtrbus-K52-nU090'],
    ['the whole of a Citybus loop', 'ctb-110-out', 0, 47, 'ctb-001207'],
    ['a leg to the first of two visits', 'ctb-110-out', 0, 11, 'ctb-001379'],
    ['a leg to the second of two visits', 'ctb-110-out', 0, 34, 'ctb-001379'],
  ])(
    'announce each prompt once, at its threshold, on %s',
    (_, routeId, boardIndex, alightIndex, alightStopId) => {
      expect(getStopId(routeId, alightIndex)).toBe(alightStopId);

      const [stopCount, distance, arrival, ...extraPrompts] = rideLeg(
        routeId,
        boardIndex,
        alightIndex
      );

      expect(stopCount.kind).toBe('stopCount');
      // A stop counts as reached 30 m before it.
      expect([2, 3]).toContain(stopCount.stopsLeft);
      expect(distance.kind).toBe('distance');
      expect(distance.metersLeft).toBeGreaterThan(200);
      expect(distance.metersLeft).toBeLessThanOrEqual(300);
      expect(arrival.kind).toBe('arrived');
      expect(arrival.metersLeft).toBeLessThanOrEqual(50);
      expect(extraPrompts).toEqual([]);
    }
  );

  it.each([
    ['kmb-85M-out-1', 29],
    ['ctb-110-out', 47],
  ])('do not arrive at the start of the loop of %s', (routeId, lastIndex) => {
    const ride = waitAtBoardStop(routeId, 0, lastIndex);

    ride.moveTo(500);

    expect(ride.getStatus().phase).toBe('riding');
    expect(ride.prompts).toEqual([]);
  });

  it('count from the second visit when the rider boards there', () => {
    const ride = waitAtBoardStop('ctb-110-out', 34, 47);

    ride.moveTo(ride.stopOffsetsMeters[36]);

    expect(ride.getStatus().remainingStopCount).toBe(11);
  });

  it('count the airport terminals in stop order, though they are 161 m apart', () => {
    const ride = waitAtBoardStop('kmb-A41-out-1', 9, 22);
    ride.moveTo(ride.stopOffsetsMeters[19]);

    ride.standStill(2 * MINUTE_MS);

    expect(ride.getStatus().nextStop).toMatchObject({ stopIndex: 20 });
  });

  it('give an advance notice when two stops before is 21 km away', () => {
    const [notice, ...laterPrompts] = rideLeg('kmb-960-out-1', 10, 14);

    expect(notice).toMatchObject({
      kind: 'stopCount',
      distanceMeters: expect.closeTo(notice.metersLeft, -2),
    });
    expect(notice.metersLeft).toBeGreaterThan(20_000);
    expect(laterPrompts.map(({ kind }) => kind)).toEqual([
      'distance',
      'arrived',
    ]);
  });

  it('estimate over 25 min for a one-stop leg of 36 km', () => {
    const ride = waitAtBoardStop('gmb-2004762-2', 0, 1);

    expect(ride.getStatus().remainingMinutes).toBeGreaterThan(25);
  });

  it('give no prompt until the last 3 km of a one-stop leg of 36 km', () => {
    const [firstPrompt] = rideLeg('gmb-2004762-2', 0, 1);

    expect(firstPrompt.metersLeft).toBeLessThanOrEqual(3_000);
  });

  it.each([14, 15])(
    'arrive at stop %d of two that are 18 m apart',
    (alightIndex) => {
      expect(rideLeg('kmb-48X-in-1', 10, alightIndex).at(-1)).toMatchObject({
        kind: 'arrived',
      });
    }
  );

  it('pass two stops that are 18 m apart with one fix', () => {
    const ride = waitAtBoardStop('kmb-48X-in-1', 10, 17);
    ride.moveTo(ride.stopOffsetsMeters[14] - 35);
    expect(ride.getStatus().remainingStopCount).toBe(4);

    ride.waitWithoutFixes(5_000, ride.stopOffsetsMeters[14] + 65);
    ride.standStill(5_000);

    expect(ride.getStatus().remainingStopCount).toBe(2);
  });
});
