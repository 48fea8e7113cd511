import {
  type Coordinates,
  toCoordinates,
  toLngLat,
} from '@/core/geo/coordinates';
import type { LocalizedText } from '@/core/i18n/language';
import type { Catalog } from '@/features/catalog/domain/catalog';
import {
  createPolyline,
  getPositionAtOffset,
  type Polyline,
  slicePolyline,
} from '@/features/catalog/domain/polyline';
import {
  getRoutePath,
  type RoutePath,
} from '@/features/catalog/domain/route-geometry';
import type { JourneyLeg } from '@/features/journeys/domain/models';

/** A stop counts as reached this far ahead of it, to allow for GPS error. */
const STOP_TOLERANCE_METERS = 30;

/** Fixes cannot tell apart two stops that are closer than this. */
const MIN_STOP_SEPARATION_METERS = 50;

export interface LegStop {
  /** The stop's index in the route. */
  readonly stopIndex: number;
  /** Null if the catalog has no record of the stop. */
  readonly name: LocalizedText | null;
  readonly offsetMeters: number;
  /** The progress from which the stop counts as reached. */
  readonly reachedOffsetMeters: number;
}

export interface PathSegment {
  readonly start: Coordinates;
  readonly end: Coordinates;
  readonly startOffsetMeters: number;
  readonly endOffsetMeters: number;
}

/**
 * The route from the board stop on, with offsets measured from that stop. It
 * continues past the alight stop, so that a bus that passes it is still found.
 */
export interface LegPath extends Polyline {
  /** Whether the line runs from stop to stop, for lack of a shape. */
  readonly isApproximate: boolean;
  readonly segments: readonly PathSegment[];
  readonly lengthMeters: number;
  /** From the board stop to the alight stop. */
  readonly stops: readonly LegStop[];
  /** The start of the line. */
  readonly boardPosition: Coordinates;
  /** The stop itself, which can lie off the line. */
  readonly alightPosition: Coordinates;
}

type NamedStop = Pick<LegStop, 'stopIndex' | 'name'>;

const legPathCache = new WeakMap<Catalog, WeakMap<JourneyLeg, LegPath>>();

/**
 * Returns the geometry of `leg`. If `catalog` no longer has the route or one of
 * the two stops, or the shape ends before them, it is the straight line between
 * the leg's saved stops.
 */
export function getLegPath(catalog: Catalog, leg: JourneyLeg): LegPath {
  const pathByLeg = legPathCache.get(catalog) ?? new WeakMap();
  const cachedPath = pathByLeg.get(leg);
  if (cachedPath) return cachedPath;

  const catalogPath = createCatalogLegPath(catalog, leg);
  const path = catalogPath?.lengthMeters
    ? catalogPath
    : createDirectLegPath(leg);
  legPathCache.set(catalog, pathByLeg.set(leg, path));
  return path;
}

/** Returns the stops that the bus has yet to reach at `offsetMeters`. */
export function getRemainingStops(
  { stops }: LegPath,
  offsetMeters: number
): readonly LegStop[] {
  const lastIndex = stops.length - 1;
  return stops.filter(
    (stop, index) =>
      index === lastIndex ||
      (index > 0 && stop.reachedOffsetMeters > offsetMeters)
  );
}

function createCatalogLegPath(
  catalog: Catalog,
  leg: JourneyLeg
): LegPath | undefined {
  const stopIds = catalog.getRoute(leg.routeId)?.stopIds ?? [];
  const boardIndex = findVisit(stopIds, leg.boardStopId, leg.boardStopIndex);
  const alightIndex = findVisit(stopIds, leg.alightStopId, leg.alightStopIndex);
  const routePath = getRoutePath(catalog, leg.routeId);
  if (!routePath || boardIndex < 0 || alightIndex <= boardIndex) {
    return undefined;
  }

  const stops = stopIds.slice(boardIndex, alightIndex + 1).map((id, index) => ({
    stopIndex: boardIndex + index,
    name: catalog.getStop(id)?.name ?? null,
  }));
  return createLegPath({
    routePath,
    stops,
    stopOffsetsMeters: routePath.stopOffsetsMeters.slice(boardIndex),
    alightPosition: catalog.getStop(leg.alightStopId) ?? leg.alightStop,
  });
}

function createDirectLegPath(leg: JourneyLeg): LegPath {
  const line = createPolyline([leg.boardStop, leg.alightStop].map(toLngLat));
  const stopOffsetsMeters = line.coordOffsetsMeters;
  return createLegPath({
    routePath: { ...line, stopOffsetsMeters, isApproximate: true },
    stops: [
      { stopIndex: leg.boardStopIndex, name: leg.boardStop.name },
      { stopIndex: leg.alightStopIndex, name: leg.alightStop.name },
    ],
    stopOffsetsMeters,
    alightPosition: leg.alightStop,
  });
}

/** Returns the index of `stopId` that is nearest to `savedIndex`, or -1. */
function findVisit(
  stopIds: readonly string[],
  stopId: string,
  savedIndex: number
): number {
  const indexes = stopIds
    .flatMap((id, index) => (id === stopId ? [index] : []))
    .sort((a, b) => Math.abs(a - savedIndex) - Math.abs(b - savedIndex));
  return indexes[0] ?? -1;
}

interface LegPathParts {
  readonly routePath: RoutePath;
  readonly stops: readonly NamedStop[];
  /** The offset in `routePath` of each stop from the board stop on. */
  readonly stopOffsetsMeters: readonly number[];
  readonly alightPosition: Coordinates;
}

function createLegPath({
  routePath,
  stops,
  stopOffsetsMeters,
  alightPosition,
}: LegPathParts): LegPath {
  const boardOffsetMeters = stopOffsetsMeters[0] ?? 0;
  const getStopOffset = (index: number) =>
    (stopOffsetsMeters[index] ?? boardOffsetMeters) - boardOffsetMeters;
  const lengthMeters = getStopOffset(stops.length - 1);
  const getReachedOffset = (index: number) =>
    Math.max(
      getStopOffset(index) - STOP_TOLERANCE_METERS,
      getStopOffset(index - 1) + MIN_STOP_SEPARATION_METERS
    );

  const line = createPolyline(
    slicePolyline(routePath, boardOffsetMeters, stopOffsetsMeters.at(-1) ?? 0)
  );
  return {
    ...line,
    isApproximate: routePath.isApproximate,
    segments: createSegments(line),
    lengthMeters,
    boardPosition: getPositionAtOffset(line, 0),
    alightPosition,
    stops: stops.map((stop, index) => ({
      ...stop,
      offsetMeters: getStopOffset(index),
      reachedOffsetMeters: index === 0 ? 0 : getReachedOffset(index),
    })),
  };
}

function createSegments({
  coords,
  coordOffsetsMeters,
}: Polyline): PathSegment[] {
  const points = coords.map(toCoordinates);
  return points.slice(1).map((end, index) => ({
    start: points[index] ?? end,
    end,
    startOffsetMeters: coordOffsetsMeters[index] ?? 0,
    endOffsetMeters: coordOffsetsMeters[index + 1] ?? 0,
  }));
}
