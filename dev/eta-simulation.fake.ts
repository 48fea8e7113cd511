import { getDistanceMeters } from '@/core/geo/coordinates';
import { MINUTE_MS, SECOND_MS } from '@/core/time/durations';
import type {
  Prediction,
  RouteVisit,
} from '@/features/arrivals/domain/eta-feed';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type { Route } from '@/features/catalog/domain/models';

const PREDICTION_COUNT = 3;
const MIN_HEADWAY_MINUTES = 7;
const HEADWAY_RANGE_MINUTES = 9;
const DWELL_SECONDS = 50;
const SPEED_METERS_PER_SECOND = 10;

function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => (hash * 7_919 + character.charCodeAt(0)) % 1_000_003,
    0
  );
}

function getTravelTimeMs(
  catalog: Catalog,
  route: Route,
  stopIndex: number
): number {
  const stops = route.stopIds.slice(0, stopIndex + 1).map(catalog.getStop);
  let seconds = stopIndex * DWELL_SECONDS;
  stops.forEach((stop, index) => {
    const previousStop = stops[index - 1];
    if (stop && previousStop) {
      seconds +=
        getDistanceMeters(previousStop, stop) / SPEED_METERS_PER_SECOND;
    }
  });
  return Math.round(seconds) * SECOND_MS;
}

/** Variants with one `feedRouteId` share their buses, as in the real feeds. */
function getScheduleVisit(
  catalog: Catalog,
  visit: RouteVisit
): Pick<RouteVisit, 'route' | 'stopIndex'> {
  const route = catalog
    .getRouteGroup(visit.routeId)
    ?.routes.find(
      ({ operatorId, feedRouteId }) =>
        operatorId === visit.route.operatorId &&
        feedRouteId === visit.route.feedRouteId
    );
  const sharedVisit = catalog
    .getEquivalentVisits(visit)
    .find(({ routeId }) => routeId === route?.id);
  return route && sharedVisit ? { ...sharedVisit, route } : visit;
}

/**
 * Returns the next three buses of an all-day service at a fixed headway. Times
 * depend only on the route, so they agree between stops and between polls.
 */
export function simulatePredictions(
  catalog: Catalog,
  visit: RouteVisit,
  nowMs: number
): readonly Prediction[] {
  const { route, stopIndex } = getScheduleVisit(catalog, visit);
  const hash = hashText(route.id);
  const headwayMs =
    (MIN_HEADWAY_MINUTES + (hash % HEADWAY_RANGE_MINUTES)) * MINUTE_MS;
  const travelTimeMs = getTravelTimeMs(catalog, route, stopIndex);
  const phaseMs = hash * SECOND_MS + travelTimeMs;
  const firstBusIndex = Math.ceil((nowMs - phaseMs) / headwayMs);

  return Array.from({ length: PREDICTION_COUNT }, (_, rank) => {
    const arrivalAtMs = phaseMs + (firstBusIndex + rank) * headwayMs;
    const hasDeparted = arrivalAtMs - travelTimeMs < nowMs;
    return { arrivalAtMs, isScheduled: !hasDeparted, remark: null };
  });
}
