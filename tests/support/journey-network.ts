import type { Arrivals } from '@/features/arrivals/domain/models';
import type { Catalog } from '@/features/catalog/domain/catalog';
import { createJourneyLeg } from '@/features/journeys/domain/journey-leg';
import type { JourneyLeg } from '@/features/journeys/domain/models';

import {
  createTestBand,
  type TestNetwork,
  type TestRoute,
} from './create-test-catalog';

/** A Wednesday morning in Hong Kong. */
export const START_MS = Date.parse('2027-01-13T08:00:00+08:00');

/**
 * Route 1 runs north from A to E, and back on the opposite kerb. Routes 2 and 3
 * run east, from 140 m and 900 m east of C. Consecutive stops are 500 m apart.
 */
export const JOURNEY_NETWORK: TestNetwork = {
  stops: [
    ...['A', 'B', 'C', 'D', 'E'].flatMap((letter, index) => [
      { id: `kmb-${letter}`, northMeters: index * 500 },
      { id: `kmb-${letter}2`, northMeters: index * 500, eastMeters: -25 },
    ]),
    ...['F', 'G', 'H', 'I'].map((letter, index) => ({
      id: `ctb-${letter}`,
      northMeters: 1_000,
      eastMeters: 140 + index * 500,
    })),
    { id: 'kmb-X', northMeters: 1_000, eastMeters: 900 },
    { id: 'kmb-Y', northMeters: 1_500, eastMeters: 900 },
  ],
  routes: [
    {
      id: 'kmb-1-out-1',
      stopIds: ['kmb-A', 'kmb-B', 'kmb-C', 'kmb-D', 'kmb-E'],
      fares: [6, 6, 4, 4],
    },
    {
      id: 'kmb-1-in-1',
      stopIds: ['kmb-E2', 'kmb-D2', 'kmb-C2', 'kmb-B2', 'kmb-A2'],
    },
    {
      id: 'ctb-2-out',
      stopIds: ['ctb-F', 'ctb-G', 'ctb-H', 'ctb-I'],
      fares: [9.5, 9.5, 9.5],
      timetable: [createTestBand()],
    },
    { id: 'kmb-3-out-1', stopIds: ['kmb-X', 'kmb-Y'] },
  ],
};

/** Returns {@link JOURNEY_NETWORK} with one route changed, or removed for null. */
export function changeRoute(
  routeId: string,
  changes: Partial<TestRoute> | null,
  addedStops: TestNetwork['stops'] = []
): TestNetwork {
  return {
    stops: [...JOURNEY_NETWORK.stops, ...addedStops],
    routes: JOURNEY_NETWORK.routes.flatMap((route) => {
      if (route.id !== routeId) return route;
      return changes ? { ...route, ...changes } : [];
    }),
  };
}

export type LegTuple = readonly [
  routeId: string,
  boardStopIndex: number,
  alightStopIndex: number,
];

export function createLegs(
  catalog: Catalog,
  ...tuples: readonly LegTuple[]
): JourneyLeg[] {
  return tuples.map(([routeId, boardStopIndex, alightStopIndex], index) =>
    createJourneyLeg(
      catalog,
      { routeId, boardStopIndex, alightStopIndex },
      index
    )._unsafeUnwrap()
  );
}

/** Creates a successful answer with buses at minutes after `nowMs`. */
export function createArrivals(
  minutes: readonly number[],
  overrides: Partial<Arrivals> = {},
  nowMs = START_MS
): Arrivals {
  const fetchedAt = new Date(nowMs).toISOString();
  return {
    status: 'loaded',
    failedOperatorIds: [],
    remark: null,
    fetchedAt,
    etas: minutes.map((minute, index) => ({
      routeId: 'kmb-1-out-1',
      stopId: 'kmb-A',
      stopIndex: 0,
      seq: index + 1,
      arrivalAt: new Date(nowMs + minute * 60_000).toISOString(),
      isScheduled: false,
      remark: null,
      fetchedAt,
    })),
    ...overrides,
  };
}
