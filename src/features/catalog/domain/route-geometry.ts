import {
  type Coordinates,
  type LngLat,
  toLngLat,
} from '@/core/geo/coordinates';

import type { Catalog } from './catalog';
import { memoizeByKey } from './memoize';
import { createPolyline, type Polyline, slicePolyline } from './polyline';
import { alignStopsToShape } from './shape-alignment';
import type { StopPositions } from './stop-alignment';

/** The line that a route follows from its first stop to its last. */
export interface RoutePath extends Polyline {
  /** One non-decreasing offset for each stop index, starting at 0. */
  readonly stopOffsetsMeters: readonly number[];
  /** Whether the line runs straight from stop to stop, for lack of a shape. */
  readonly isApproximate: boolean;
}

function createShapePath(
  stops: readonly Coordinates[],
  shapeCoords: readonly LngLat[]
): RoutePath | undefined {
  const positions = alignStopsToShape(stops, shapeCoords) ?? [];
  const startMeters = positions[0]?.offsetMeters ?? 0;
  const endMeters = positions.at(-1)?.offsetMeters ?? 0;
  if (endMeters === startMeters) return undefined;

  const shape = createPolyline(shapeCoords);
  return {
    ...createPolyline(slicePolyline(shape, startMeters, endMeters)),
    stopOffsetsMeters: positions.map(
      ({ offsetMeters }) => offsetMeters - startMeters
    ),
    isApproximate: false,
  };
}

function createStopToStopPath(stops: readonly Coordinates[]): RoutePath {
  const polyline = createPolyline(stops.map(toLngLat));
  return {
    ...polyline,
    stopOffsetsMeters: polyline.coordOffsetsMeters,
    isApproximate: true,
  };
}

/** Gives each stop without a record the offset midway between its neighbors. */
function insertMissingOffsets(
  stopPositions: StopPositions,
  knownOffsets: readonly number[]
): number[] {
  let knownIndex = 0;
  return stopPositions.map((position) => {
    if (position) return knownOffsets[knownIndex++] ?? 0;
    const previousMeters = knownOffsets[knownIndex - 1] ?? 0;
    return (previousMeters + (knownOffsets[knownIndex] ?? previousMeters)) / 2;
  });
}

/**
 * Follows `shapeCoords` if it fits the stops, else joins the stops directly.
 *
 * @returns Undefined if fewer than two stops have a position.
 */
export function createRoutePath(
  stopPositions: StopPositions,
  shapeCoords?: readonly LngLat[]
): RoutePath | undefined {
  const stops = stopPositions.filter((position) => position !== undefined);
  if (stops.length < 2) return undefined;
  const path =
    (shapeCoords && createShapePath(stops, shapeCoords)) ??
    createStopToStopPath(stops);
  return {
    ...path,
    stopOffsetsMeters: insertMissingOffsets(
      stopPositions,
      path.stopOffsetsMeters
    ),
  };
}

const pathGettersByCatalog = new WeakMap<
  Catalog,
  (routeId: string) => RoutePath | undefined
>();

/** Returns the route's path, which is computed once for each catalog. */
export function getRoutePath(
  catalog: Catalog,
  routeId: string
): RoutePath | undefined {
  const getPath =
    pathGettersByCatalog.get(catalog) ??
    memoizeByKey((id: string) =>
      createRoutePath(
        catalog.getRoute(id)?.stopIds.map(catalog.getStop) ?? [],
        catalog.getShapeCoords(id)
      )
    );
  pathGettersByCatalog.set(catalog, getPath);
  return getPath(routeId);
}

/** Returns the line between two stops, or no points for an index out of range. */
export function sliceRoutePath(
  path: RoutePath,
  fromStopIndex: number,
  toStopIndex: number
): LngLat[] {
  const fromMeters = path.stopOffsetsMeters[fromStopIndex];
  const toMeters = path.stopOffsetsMeters[toStopIndex];
  return fromMeters === undefined || toMeters === undefined
    ? []
    : slicePolyline(path, fromMeters, toMeters);
}
