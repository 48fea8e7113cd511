import { type Coordinates, getDistanceMeters } from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';

import { type LegSelection, MAX_RIDE_MINUTES } from './models';

const MINUTES_PER_STOP = 1.5;
const MINUTES_PER_METER = 1.5 / 1_000;

/**
 * Returns the estimated minutes from the first of `stopIds` to each of them. A
 * segment counts 1.5 min, or 1.5 min per km if it is longer than 1 km.
 */
export function estimateStopOffsetsMinutes(
  catalog: Pick<Catalog, 'getStop'>,
  stopIds: readonly string[]
): number[] {
  let offsetMinutes = 0;
  let lastKnownStop: Coordinates | undefined;
  return stopIds.map((stopId, index) => {
    const stop = catalog.getStop(stopId);
    const segmentMeters =
      stop && lastKnownStop ? getDistanceMeters(lastKnownStop, stop) : 0;
    lastKnownStop = stop ?? lastKnownStop;
    if (index > 0) {
      offsetMinutes += Math.max(
        MINUTES_PER_STOP,
        segmentMeters * MINUTES_PER_METER
      );
    }
    return offsetMinutes;
  });
}

/** Returns 0 if the catalog lacks the route. */
export function estimateRideMinutes(
  catalog: Pick<Catalog, 'getRoute' | 'getStop'>,
  { routeId, boardStopIndex, alightStopIndex }: LegSelection
): number {
  const stopIds = catalog.getRoute(routeId)?.stopIds ?? [];
  const riddenStopIds = stopIds.slice(boardStopIndex, alightStopIndex + 1);
  const offsetsMinutes = estimateStopOffsetsMinutes(catalog, riddenStopIds);
  return Math.min(offsetsMinutes.at(-1) ?? 0, MAX_RIDE_MINUTES);
}
