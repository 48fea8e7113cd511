import { type Coordinates, getDistanceMeters } from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type { RouteGroup, StopGroup } from '@/features/catalog/domain/models';
import { compareRouteNumbers } from '@/features/catalog/domain/route-search';
import { groupStopDistances } from '@/features/catalog/domain/stop-groups';

const NEARBY_RADIUS_METERS = 800;
const MAX_NEARBY_STOP_COUNT = 40;
const MAX_STOP_GROUP_COUNT = 20;
const MAX_ROUTE_GROUP_COUNT = 12;

/** What the stop picker offers: stops, and routes to pick a stop from. */
export interface StopChoices {
  readonly stopGroups: readonly StopGroup[];
  readonly routeGroups: readonly RouteGroup[];
}

export function searchStopChoices(
  catalog: Catalog,
  query: string
): StopChoices {
  return {
    stopGroups: catalog.searchStops(query, MAX_STOP_GROUP_COUNT),
    routeGroups: catalog
      .searchRoutes(query)
      .routeGroups.slice(0, MAX_ROUTE_GROUP_COUNT),
  };
}

/** Returns the physical stops around `center`, nearest first. */
export function findNearbyStopChoices(
  catalog: Catalog,
  center: Coordinates | null
): StopChoices {
  if (!center) return { stopGroups: [], routeGroups: [] };
  const stopDistances = catalog
    .findStops(center, NEARBY_RADIUS_METERS)
    .slice(0, MAX_NEARBY_STOP_COUNT);
  const stopGroups = groupStopDistances(catalog, stopDistances)
    .map(({ stopGroup }) => stopGroup)
    .sort(
      (first, second) =>
        getDistanceMeters(center, first) - getDistanceMeters(center, second)
    )
    .slice(0, MAX_STOP_GROUP_COUNT);
  return { stopGroups, routeGroups: [] };
}

/** Returns the numbers that call at the stop, including those that end there. */
export function listRouteNumbers(
  catalog: Catalog,
  { stops }: StopGroup
): string[] {
  const routeNumbers = stops
    .flatMap(({ id }) => catalog.getVisits(id))
    .flatMap(({ routeId }) => catalog.getRoute(routeId)?.number ?? []);
  return [...new Set(routeNumbers)].sort(compareRouteNumbers);
}
