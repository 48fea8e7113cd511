import type { Coordinates } from '@/core/geo/coordinates';
import type { FeedNetwork, Route } from '@/features/catalog/domain/models';
import { alignStops } from '@/features/catalog/domain/stop-alignment';

const MAX_STOP_PAIR_METERS = 200;

/** An operator's route with the positions of the stops that have a record. */
export interface LocatedRoute extends Route {
  readonly stops: readonly Coordinates[];
}

export function locateRoutes(networks: readonly FeedNetwork[]): LocatedRoute[] {
  return networks.flatMap(({ stops, routes }) => {
    const stopsById = new Map(stops.map((stop) => [stop.id, stop]));
    return routes.map((route) => ({
      ...route,
      stops: route.stopIds.flatMap((stopId) => stopsById.get(stopId) ?? []),
    }));
  });
}

/**
 * Returns how alike two stop lists are, from 0 to 1. Opposite directions pass
 * the same locations, but only one of their stops can pair in travel order.
 */
export function getSimilarity(
  first: readonly Coordinates[],
  second: readonly Coordinates[]
): number {
  const { score, targetIndexes } = alignStops(
    first,
    second,
    MAX_STOP_PAIR_METERS
  );
  const pairCount = targetIndexes.filter((index) => index !== undefined).length;
  return pairCount < 2 ? 0 : (2 * score) / (first.length + second.length);
}
