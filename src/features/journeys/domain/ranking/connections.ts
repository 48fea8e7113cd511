import {
  type Coordinates,
  getDistanceMeters,
  METERS_PER_DEGREE_LAT,
  METERS_PER_DEGREE_LNG,
} from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';
import { groupByKey } from '@/features/catalog/domain/collections';
import { memoizeByKey } from '@/features/catalog/domain/memoize';
import type { Route } from '@/features/catalog/domain/models';

import { estimateStopOffsetsMinutes } from '../ride-estimate';
import { type Catchment, getWaitCost, getWalkCost } from './route-costs';

/** The longest transfer that the picker suggests, and the grid's cell size. */
const CONNECTION_RADIUS_METERS = 200;
/** Exceeds the number of grid columns around the globe. */
const ROW_STRIDE = 1_000_000;
const NEIGHBOR_OFFSETS = [0, -ROW_STRIDE, ROW_STRIDE].flatMap((rowOffset) => [
  rowOffset,
  rowOffset - 1,
  rowOffset + 1,
]);

/** The rest of a journey after a stop. */
export interface Continuation {
  /** In minutes on a bus. */
  readonly cost: number;
  /** The route to change to, or null if the rider walks to the destination. */
  readonly nextRoute: Route | null;
}

interface BoardingPoint extends Continuation {
  readonly position: Coordinates;
}

function getCellKey({ lat, lng }: Coordinates): number {
  const row = (lat * METERS_PER_DEGREE_LAT) / CONNECTION_RADIUS_METERS;
  const column = (lng * METERS_PER_DEGREE_LNG) / CONNECTION_RADIUS_METERS;
  return Math.floor(row) * ROW_STRIDE + Math.floor(column);
}

/** Returns each stop's cheapest ride into `destination`, cheapest first. */
function findBoardingPoints(
  catalog: Catalog,
  destination: Catchment
): BoardingPoint[] {
  const pointsByStopId = new Map<string, BoardingPoint>();
  for (const route of destination.routes) {
    const lastIndex = route.stopIds.findLastIndex((stopId) =>
      destination.walkMetersByStopId.has(stopId)
    );
    const stopIds = route.stopIds.slice(0, lastIndex + 1);
    const offsetsMinutes = estimateStopOffsetsMinutes(catalog, stopIds);
    const waitCost = getWaitCost(catalog, route.id);
    // The least cost from the start of the route, alighting after `index`.
    let alightCost = Infinity;
    for (let index = lastIndex; index >= 0; index--) {
      const stopId = stopIds[index] ?? '';
      const offsetMinutes = offsetsMinutes[index] ?? 0;
      const cost = waitCost + alightCost - offsetMinutes;
      if (cost < (pointsByStopId.get(stopId)?.cost ?? Infinity)) {
        const position = catalog.getStop(stopId);
        if (position) {
          pointsByStopId.set(stopId, { position, cost, nextRoute: route });
        }
      }
      const walkMeters = destination.walkMetersByStopId.get(stopId);
      if (walkMeters !== undefined) {
        alightCost = Math.min(
          alightCost,
          offsetMinutes + getWalkCost(walkMeters)
        );
      }
    }
  }
  return [...pointsByStopId.values()].sort(
    (first, second) => first.cost - second.cost
  );
}

/** Creates the lookup of a stop's best change to a route of `destination`. */
export function createConnectionFinder(
  catalog: Catalog,
  destination: Catchment
): (stopId: string) => Continuation | null {
  const pointsByCell = groupByKey(
    findBoardingPoints(catalog, destination),
    ({ position }) => getCellKey(position)
  );

  return memoizeByKey((stopId: string) => {
    const stop = catalog.getStop(stopId);
    if (!stop) return null;
    const cellKey = getCellKey(stop);
    let bestCost = Infinity;
    let nextRoute: Route | null = null;
    for (const offset of NEIGHBOR_OFFSETS) {
      const points = pointsByCell.get(cellKey + offset);
      if (!points) continue;
      for (const point of points) {
        if (point.cost >= bestCost) break;
        const walkMeters = getDistanceMeters(stop, point.position);
        if (walkMeters > CONNECTION_RADIUS_METERS) continue;
        const cost = point.cost + getWalkCost(walkMeters);
        if (cost < bestCost) {
          bestCost = cost;
          nextRoute = point.nextRoute;
        }
      }
    }
    return nextRoute && { cost: bestCost, nextRoute };
  });
}
