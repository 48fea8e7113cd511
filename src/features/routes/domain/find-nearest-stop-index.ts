import { type Coordinates, getDistanceMeters } from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type { Route } from '@/features/catalog/domain/models';

/** Returns the index of the nearest stop where a rider can board. */
export function findNearestStopIndex(
  catalog: Catalog,
  route: Route,
  position: Coordinates
): number {
  const distances = route.stopIds.slice(0, -1).map((stopId) => {
    const stop = catalog.getStop(stopId);
    return stop ? getDistanceMeters(position, stop) : Infinity;
  });
  return Math.max(0, distances.indexOf(Math.min(...distances)));
}
