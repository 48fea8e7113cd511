import type { Coordinates } from '@/core/geo/coordinates';
import {
  compareServiceStates,
  listStopRoutes,
  type StopRoute,
} from '@/features/arrivals/domain/stop-routes';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type { RouteGroup } from '@/features/catalog/domain/models';
import {
  groupStopDistances,
  type StopGroupDistance,
} from '@/features/catalog/domain/stop-groups';

const RADIUS_METERS = 400;
const WIDE_RADIUS_METERS = 800;
const MIN_STOP_COUNT = 3;

export interface NearbyStop extends StopGroupDistance {
  /** Never empty. Routes that run now come first. */
  readonly stopRoutes: readonly StopRoute[];
}

export interface NearbyResult {
  readonly radiusMeters: number;
  /** Nearest first. */
  readonly stops: readonly NearbyStop[];
}

/**
 * Keeps each route direction at its nearest stop only. A stop where the route
 * runs now has priority over a nearer one where it does not.
 */
function removeRepeatedRoutes(stops: readonly NearbyStop[]): NearbyStop[] {
  const chosenByGroup = new Map<RouteGroup, StopRoute>();
  for (const stopRoute of stops.flatMap((stop) => stop.stopRoutes)) {
    const chosen = chosenByGroup.get(stopRoute.routeGroup);
    if (!chosen || compareServiceStates(stopRoute, chosen) < 0) {
      chosenByGroup.set(stopRoute.routeGroup, stopRoute);
    }
  }
  return stops
    .map((stop) => ({
      ...stop,
      stopRoutes: stop.stopRoutes.filter(
        (stopRoute) => chosenByGroup.get(stopRoute.routeGroup) === stopRoute
      ),
    }))
    .filter((stop) => stop.stopRoutes.length > 0);
}

/** Returns the stops within 400 m, or within 800 m if there are under three. */
export function findNearby(
  catalog: Catalog,
  center: Coordinates,
  nowMs: number
): NearbyResult {
  const closeStops = catalog.findStops(center, RADIUS_METERS);
  const isSparse = closeStops.length < MIN_STOP_COUNT;
  const stopDistances = isSparse
    ? catalog.findStops(center, WIDE_RADIUS_METERS)
    : closeStops;
  const stops = groupStopDistances(catalog, stopDistances).map((stop) => ({
    ...stop,
    stopRoutes: listStopRoutes(catalog, stop.stopGroup, nowMs),
  }));
  return {
    radiusMeters: isSparse ? WIDE_RADIUS_METERS : RADIUS_METERS,
    stops: removeRepeatedRoutes(stops),
  };
}
