import {
  type Coordinates,
  METERS_PER_DEGREE_LAT,
  METERS_PER_DEGREE_LNG,
} from '@/core/geo/coordinates';

import type { FeedNetwork } from './models';

/** A neighbor nearer than this says little about the direction of the road. */
const MIN_SEGMENT_METERS = 50;

/**
 * Estimates the direction of travel at each stop, in whole degrees clockwise
 * from north, from the stops before and after it on every route. A near
 * neighbor weighs more than a far one. A stop without a route has no entry.
 */
export function estimateStopHeadings({
  stops,
  routes,
}: FeedNetwork): Map<string, number> {
  const stopsById = new Map<string, Coordinates>(
    stops.map((stop) => [stop.id, stop])
  );
  const vectors = new Map<string, { east: number; north: number }>();
  const addVector = (stopId: string, east: number, north: number): void => {
    const vector = vectors.get(stopId) ?? { east: 0, north: 0 };
    vector.east += east;
    vector.north += north;
    vectors.set(stopId, vector);
  };

  for (const { stopIds } of routes) {
    stopIds.forEach((fromId, index) => {
      const toId = stopIds[index + 1] ?? '';
      const from = stopsById.get(fromId);
      const to = stopsById.get(toId);
      if (!from || !to) return;
      const east = (to.lng - from.lng) * METERS_PER_DEGREE_LNG;
      const north = (to.lat - from.lat) * METERS_PER_DEGREE_LAT;
      const weight =
        1 / Math.max(east ** 2 + north ** 2, MIN_SEGMENT_METERS ** 2);
      addVector(fromId, east * weight, north * weight);
      addVector(toId, east * weight, north * weight);
    });
  }

  return new Map(
    [...vectors].map(([stopId, { east, north }]) => [
      stopId,
      Math.round((Math.atan2(east, north) * 180) / Math.PI + 360) % 360,
    ])
  );
}
