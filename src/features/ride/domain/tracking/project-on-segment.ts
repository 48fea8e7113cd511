import {
  type Coordinates,
  METERS_PER_DEGREE_LAT,
  METERS_PER_DEGREE_LNG,
} from '@/core/geo/coordinates';

import type { PathSegment } from '../leg-path';

interface Projection {
  readonly offsetMeters: number;
  readonly distanceMeters: number;
}

/** Returns the offset of the segment's nearest point, and the distance to it. */
export function projectOnSegment(
  { start, end, startOffsetMeters, endOffsetMeters }: PathSegment,
  point: Coordinates
): Projection {
  const endX = (end.lng - start.lng) * METERS_PER_DEGREE_LNG;
  const endY = (end.lat - start.lat) * METERS_PER_DEGREE_LAT;
  const pointX = (point.lng - start.lng) * METERS_PER_DEGREE_LNG;
  const pointY = (point.lat - start.lat) * METERS_PER_DEGREE_LAT;
  const lengthMeters = endOffsetMeters - startOffsetMeters;
  const lineFraction =
    lengthMeters > 0 ? (pointX * endX + pointY * endY) / lengthMeters ** 2 : 0;
  const fraction = Math.min(Math.max(lineFraction, 0), 1);
  return {
    offsetMeters: startOffsetMeters + fraction * lengthMeters,
    distanceMeters: Math.sqrt(
      (pointX - fraction * endX) ** 2 + (pointY - fraction * endY) ** 2
    ),
  };
}
