import type { Catalog } from '@/features/catalog/domain/catalog';
import type { Route } from '@/features/catalog/domain/models';

/**
 * Returns `route` and its variants that serve both of its termini. An operator
 * can list a route's evening or peak trips under another service type. A joint
 * partner is omitted, because it repeats the same timetable.
 */
export function listEndToEndRouteIds(catalog: Catalog, route: Route): string[] {
  const firstVisit = {
    routeId: route.id,
    stopId: route.stopIds[0] ?? '',
    stopIndex: 0,
  };
  return catalog
    .getEquivalentVisits(firstVisit, route.stopIds.length - 1)
    .filter(({ stopIndex }) => stopIndex === 0)
    .map(({ routeId }) => routeId)
    .filter((id) => catalog.getRoute(id)?.operatorId === route.operatorId);
}
