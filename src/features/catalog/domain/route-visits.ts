import type { LocalizedText } from '@/core/i18n/language';

import type { Catalog } from './catalog';
import type { Route, StopVisit } from './models';

/** Returns the calls of `route` in travel order. */
export function listRouteVisits(route: Route): StopVisit[] {
  return route.stopIds.map((stopId, stopIndex) => ({
    routeId: route.id,
    stopId,
    stopIndex,
  }));
}

/** Returns the destination that a bus of `route` shows at `stopIndex`. */
export function getVisitDestName(
  route: Route,
  stopIndex: number
): LocalizedText {
  const isReturning = stopIndex >= (route.returnStartIndex ?? Infinity);
  return isReturning ? route.originName : route.destName;
}

/** Returns the route id of each of {@link Catalog.getEquivalentVisits}. */
export function listEquivalentRouteIds(
  catalog: Pick<Catalog, 'getEquivalentVisits'>,
  visit: StopVisit,
  alightStopIndex?: number
): string[] {
  return catalog
    .getEquivalentVisits(visit, alightStopIndex)
    .map(({ routeId }) => routeId);
}
