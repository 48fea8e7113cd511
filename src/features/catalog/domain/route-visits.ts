import type { Route, StopVisit } from './models';

/** Returns the calls of `route` in travel order. */
export function listRouteVisits(route: Route): StopVisit[] {
  return route.stopIds.map((stopId, stopIndex) => ({
    routeId: route.id,
    stopId,
    stopIndex,
  }));
}
