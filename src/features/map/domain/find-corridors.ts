import type { Coordinates, LngLat } from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';
import { getRoutePath } from '@/features/catalog/domain/route-geometry';

const SEARCH_RADIUS_METERS = 3_000;
const MAX_ROUTE_COUNT = 40;

/** Returns the lines of the routes nearest to `center`. */
export function findCorridors(
  catalog: Catalog,
  center: Coordinates
): (readonly LngLat[])[] {
  const routeIds = new Set<string>();
  for (const { stop } of catalog.findStops(center, SEARCH_RADIUS_METERS)) {
    if (routeIds.size >= MAX_ROUTE_COUNT) break;
    for (const { routeId } of catalog.getVisits(stop.id)) routeIds.add(routeId);
  }
  return [...routeIds].slice(0, MAX_ROUTE_COUNT).flatMap((routeId) => {
    // The raw shape is enough here, and aligning it with its stops is slow.
    const coords =
      catalog.getShapeCoords(routeId) ?? getRoutePath(catalog, routeId)?.coords;
    return coords ? [coords] : [];
  });
}
