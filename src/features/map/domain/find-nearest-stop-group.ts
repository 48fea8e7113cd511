import type { Coordinates } from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type { StopGroup } from '@/features/catalog/domain/models';

/** The widest radius of Nearby. It also spans a marker that merges stops. */
const SEARCH_RADIUS_METERS = 800;

/** Returns the physical stop nearest to `point`, if one is within 800 m. */
export function findNearestStopGroup(
  catalog: Catalog,
  point: Coordinates
): StopGroup | undefined {
  const [nearest] = catalog.findStops(point, SEARCH_RADIUS_METERS);
  return nearest && catalog.getStopGroup(nearest.stop.id);
}
