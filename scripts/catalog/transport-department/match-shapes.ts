import {
  type Coordinates,
  getDistanceMeters,
  type LngLat,
} from '@/core/geo/coordinates';
import { alignStopsToShape } from '@/features/catalog/domain/shape-alignment';

import type { PublishedShape } from './csdi-shapes';
import type { LocatedRoute } from './located-route';
import { createCandidateFinder } from './published-route';

const NEAR_STOP_METERS = 110;
const MAX_DISTANT_STOP_SHARE = 0.1;
/** Some published lines hold spurious loops of tens of kilometers. */
const MAX_DETOUR_FACTOR = 2.5;
const MAX_DETOUR_METERS = 5_000;

/** Returns the stops' total distance from the shape; infinite if it misfits. */
function getAlignmentErrorMeters(
  stops: readonly Coordinates[],
  coords: readonly LngLat[]
): number {
  const positions = alignStopsToShape(stops, coords);
  if (!positions) return Infinity;
  const distances = positions.map(({ distanceMeters }) => distanceMeters);
  const distantStopCount = distances.filter(
    (distance) => distance > NEAR_STOP_METERS
  ).length;
  const hasDetour = stops.some((stop, index) => {
    const nextStop = stops[index + 1];
    const from = positions[index];
    const to = positions[index + 1];
    if (!nextStop || !from || !to) return false;
    return (
      to.offsetMeters - from.offsetMeters >
      getDistanceMeters(stop, nextStop) * MAX_DETOUR_FACTOR + MAX_DETOUR_METERS
    );
  });

  const isFit =
    !hasDetour &&
    distantStopCount <= Math.max(1, stops.length * MAX_DISTANT_STOP_SHARE);
  return isFit ? distances.reduce((sum, distance) => sum + distance) : Infinity;
}

/**
 * Returns the shape that each route's stops follow most closely. Shapes are
 * matched on their own, because their edition can differ from the GTFS's.
 */
export function matchShapes(
  routes: readonly LocatedRoute[],
  shapes: readonly PublishedShape[]
): Map<string, readonly LngLat[]> {
  const findCandidates = createCandidateFinder(shapes);
  const shapesByRouteId = new Map<string, readonly LngLat[]>();
  for (const route of routes) {
    let leastMisfitMeters = Infinity;
    for (const { coords } of findCandidates(route)) {
      const misfitMeters = getAlignmentErrorMeters(route.stops, coords);
      if (misfitMeters < leastMisfitMeters) {
        leastMisfitMeters = misfitMeters;
        shapesByRouteId.set(route.id, coords);
      }
    }
  }
  return shapesByRouteId;
}
