import type { Catalog } from '@/features/catalog/domain/catalog';
import {
  getRoutePath,
  sliceRoutePath,
} from '@/features/catalog/domain/route-geometry';

import type { MapLine } from './map-scene';

interface RouteLineOptions {
  readonly routeId: string;
  readonly fromStopIndex?: number;
  readonly toStopIndex?: number;
  readonly legIndex?: number;
}

/**
 * Returns the line between two stops of a route, by default the whole route.
 *
 * @returns Undefined if the route or a stop index does not exist.
 */
export function createRouteLine(
  catalog: Catalog,
  { routeId, fromStopIndex = 0, toStopIndex, legIndex = 0 }: RouteLineOptions
): MapLine | undefined {
  const route = catalog.getRoute(routeId);
  const path = getRoutePath(catalog, routeId);
  if (!route || !path) return undefined;

  const lastStopIndex = toStopIndex ?? route.stopIds.length - 1;
  const coords = sliceRoutePath(path, fromStopIndex, lastStopIndex);
  if (coords.length < 2) return undefined;

  const stops = route.stopIds
    .slice(fromStopIndex, lastStopIndex + 1)
    .flatMap((stopId, offset) => {
      const stop = catalog.getStop(stopId);
      if (!stop) return [];
      return {
        lat: stop.lat,
        lng: stop.lng,
        stopIndex: fromStopIndex + offset,
      };
    });
  return { coords, stops, legIndex };
}
