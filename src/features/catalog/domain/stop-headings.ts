import {
  type Coordinates,
  METERS_PER_DEGREE_LAT,
  METERS_PER_DEGREE_LNG,
} from '@/core/geo/coordinates';

import type { FeedNetwork } from './models';
import type { Steps } from './steps';

/** A neighbor nearer than this says little about the direction of the road. */
const MIN_SEGMENT_METERS = 50;

/** A stop's position, and the weighted sum of the segments that meet there. */
interface StopVector extends Coordinates {
  east: number;
  north: number;
}

function addSegment(from: StopVector, to: StopVector): void {
  const east = (to.lng - from.lng) * METERS_PER_DEGREE_LNG;
  const north = (to.lat - from.lat) * METERS_PER_DEGREE_LAT;
  const weight =
    1 / Math.max(east * east + north * north, MIN_SEGMENT_METERS ** 2);
  from.east += east * weight;
  from.north += north * weight;
  to.east += east * weight;
  to.north += north * weight;
}

/**
 * Estimates the direction of travel at each stop, in whole degrees clockwise
 * from north, from the stops before and after it on every route. A near
 * neighbor weighs more than a far one. A stop without a route has no entry.
 */
export function* estimateStopHeadings({
  stops,
  routes,
}: FeedNetwork): Steps<Map<string, number>> {
  const vectorsById = new Map<string, StopVector>();
  stops.forEach(({ id, lat, lng }) => {
    vectorsById.set(id, { lat, lng, east: 0, north: 0 });
  });
  for (const { stopIds } of routes) {
    let from: StopVector | undefined;
    stopIds.forEach((stopId) => {
      const to = vectorsById.get(stopId);
      if (from && to) addSegment(from, to);
      from = to ?? from;
    });
    yield;
  }

  const headings = new Map<string, number>();
  vectorsById.forEach(({ east, north }, stopId) => {
    if (east === 0 && north === 0) return;
    const degrees = (Math.atan2(east, north) * 180) / Math.PI;
    headings.set(stopId, Math.round(degrees + 360) % 360);
  });
  return headings;
}
