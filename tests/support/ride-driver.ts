import { type Coordinates, toLngLat } from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';
import {
  createPolyline,
  getPositionAtOffset,
  type Polyline,
} from '@/features/catalog/domain/polyline';
import { getRoutePath } from '@/features/catalog/domain/route-geometry';
import { createJourneyLeg } from '@/features/journeys/domain/journey-leg';
import type { LegSelection } from '@/features/journeys/domain/models';
import { advanceRide } from '@/features/ride/domain/advance-ride';
import type {
  CompletedLeg,
  LocationFix,
  PromptThresholds,
  RideEvent,
  RidePrompt,
} from '@/features/ride/domain/models';
import { createRideSession } from '@/features/ride/domain/ride-session';
import { rideSessionSchema } from '@/features/ride/domain/ride-session-schema';
import { getRideStatus } from '@/features/ride/domain/ride-status';

import { getTestPosition, type TestNetwork } from './create-test-catalog';

const START_MS = Date.UTC(2027, 0, 4);
const FIX_INTERVAL_MS = 5_000;

export type Point = readonly [northMeters: number, eastMeters?: number];

const TEST_ROUTE_ID = 'kmb-1-out-1';

export function createRoad(points: readonly Point[]): Polyline {
  return createPolyline(
    points.map((point) => toLngLat(getTestPosition(...point)))
  );
}

/** Creates one route with stops `kmb-S0`, `kmb-S1`… A null shape omits it. */
export function createRouteNetwork(
  stopPoints: readonly Point[],
  shapePoints: readonly Point[] | null = stopPoints
): TestNetwork {
  const stops = stopPoints.map(([northMeters, eastMeters], index) => ({
    id: `kmb-S${index}`,
    northMeters,
    eastMeters,
  }));
  const stopIds = stops.map(({ id }) => id);
  const shapeCoords = shapePoints ? createRoad(shapePoints).coords : undefined;
  return { stops, routes: [{ id: TEST_ROUTE_ID, stopIds, shapeCoords }] };
}

/** Ten stops, 500 m apart, on a road that runs north. */
export const STRAIGHT_STOPS: readonly Point[] = Array.from(
  { length: 10 },
  (_, index) => [index * 500]
);

export function selectLeg(
  boardStopIndex: number,
  alightStopIndex: number,
  routeId = TEST_ROUTE_ID
): LegSelection {
  return { routeId, boardStopIndex, alightStopIndex };
}

interface RideDriverOptions {
  readonly catalog: Catalog;
  readonly legs: readonly LegSelection[];
  readonly thresholds?: Partial<PromptThresholds>;
  /** The road that the rider follows; by default, the first leg's route. */
  readonly road?: Polyline;
  /** The rider's offset along the road; by default, the board stop's. */
  readonly startMeters?: number;
}

/** Moves a rider along a road with exact fixes, through the real reducer. */
export function createRideDriver(options: RideDriverOptions) {
  const [{ routeId, boardStopIndex }] = options.legs;
  const routePath = getRoutePath(options.catalog, routeId)!;
  const road = options.road ?? routePath;
  const thresholds = {
    promptStopsBefore: 2,
    promptMeters: 300,
    ...options.thresholds,
  };
  const prompts: (RidePrompt & { roadMeters: number })[] = [];
  const completedLegs: CompletedLeg[] = [];
  let { catalog } = options;
  let nowMs = START_MS;
  let roadMeters =
    options.startMeters ?? routePath.stopOffsetsMeters[boardStopIndex];
  let session = createRideSession({
    id: 'ride',
    journeyId: null,
    legs: options.legs.map((selection, index) =>
      createJourneyLeg(catalog, selection, index)._unsafeUnwrap()
    ),
    nowMs,
  });

  function dispatch(event: RideEvent) {
    const update = advanceRide(session, event, { catalog, thresholds, nowMs });
    session = update.session;
    if (update.prompt) prompts.push({ ...update.prompt, roadMeters });
    if (update.completedLeg) completedLegs.push(update.completedLeg);
  }

  /** Reports `position` after one fix interval. */
  function reportFix(position: Coordinates, overrides?: Partial<LocationFix>) {
    nowMs += FIX_INTERVAL_MS;
    const fix = { ...position, accuracyMeters: 10, timestampMs: nowMs };
    dispatch({ type: 'fix', fix: { ...fix, ...overrides } });
  }

  function repeatFor(durationMs: number, step: () => void) {
    for (let timeMs = 0; timeMs < durationMs; timeMs += FIX_INTERVAL_MS) step();
  }

  function moveTo(targetMeters: number, metersPerSecond = 10) {
    const maxStepMeters = (metersPerSecond * FIX_INTERVAL_MS) / 1_000;
    while (Math.abs(targetMeters - roadMeters) > 0.001) {
      const remainingMeters = targetMeters - roadMeters;
      roadMeters +=
        Math.sign(remainingMeters) *
        Math.min(Math.abs(remainingMeters), maxStepMeters);
      reportFix(getPositionAtOffset(road, roadMeters));
    }
  }

  return {
    prompts,
    completedLegs,
    stopOffsetsMeters: routePath.stopOffsetsMeters,
    dispatch,
    reportFix,
    moveTo,
    getSession: () => session,
    getNowMs: () => nowMs,
    getStatus: () => getRideStatus(session, { catalog, nowMs }),
    getPromptKinds: () => prompts.map(({ kind }) => kind),
    standStill: (durationMs: number) =>
      repeatFor(durationMs, () =>
        reportFix(getPositionAtOffset(road, roadMeters))
      ),
    /** Lets time pass with ticks only, while the rider moves to `endMeters`. */
    waitWithoutFixes(durationMs: number, endMeters = roadMeters) {
      repeatFor(durationMs, () => {
        nowMs += FIX_INTERVAL_MS;
        dispatch({ type: 'tick' });
      });
      roadMeters = endMeters;
    },
    /** Changes the clock without an event. */
    shiftClock(shiftMs: number) {
      nowMs += shiftMs;
    },
    replaceCatalog(nextCatalog: Catalog) {
      catalog = nextCatalog;
    },
    /** Passes the session through JSON and its schema, as a restart does. */
    restart() {
      session = rideSessionSchema.validateSync(
        JSON.parse(JSON.stringify(session)),
        { strict: true }
      );
    },
  };
}
