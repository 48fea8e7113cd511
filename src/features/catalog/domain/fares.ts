import type { Coordinates } from '@/core/geo/coordinates';

import { alignStops, type StopPositions } from './stop-alignment';

const MAX_FARE_STOP_METERS = 200;

/** The fare for boarding at a position, which outlives a stop's id and index. */
export interface FareStop extends Coordinates {
  /** The adult fare to the end of the route in HKD; null if none is published. */
  readonly fare: number | null;
}

/**
 * Returns the boarding fare at each stop of a route. A stop that `fareStops`
 * lacks is in the section of the stop before it; the last stop has no fare.
 */
export function getBoardingFares(
  stopPositions: StopPositions,
  fareStops: readonly FareStop[]
): (number | undefined)[] {
  const matchedFares = alignStops(
    stopPositions,
    fareStops,
    MAX_FARE_STOP_METERS
  ).targetIndexes.map((index) => fareStops[index ?? -1]?.fare ?? undefined);

  let sectionFare = matchedFares.find((fare) => fare !== undefined);
  return matchedFares.slice(0, -1).map((fare) => {
    sectionFare = fare ?? sectionFare;
    return sectionFare;
  });
}
