import {
  type Coordinates,
  type LngLat,
  METERS_PER_DEGREE_LAT,
  METERS_PER_DEGREE_LNG,
} from '@/core/geo/coordinates';

import { getCoordOffsets } from './polyline';

/**
 * Traffic keeps left, so of two passes along one road a stop belongs to the
 * pass that has it on the left. This does not hold in a terminus.
 */
const RIGHT_SIDE_COST_METERS = 8;

/** A stop farther than this from the shape shows that the route has changed. */
const MAX_STOP_TO_SHAPE_METERS = 550;

export interface ShapePosition {
  /** The distance along the shape from its first point. */
  readonly offsetMeters: number;
  /** The distance from the stop to the shape at that offset. */
  readonly distanceMeters: number;
}

/** A stop in meters east and north. */
interface StopPoint {
  readonly x: number;
  readonly y: number;
  readonly maxSideCost: number;
}

/** A straight piece of the shape, in meters east and north. */
interface Segment {
  readonly x: number;
  readonly y: number;
  readonly directionX: number;
  readonly directionY: number;
  readonly offsetMeters: number;
  readonly lengthMeters: number;
}

/** The cheapest way to put one stop on one segment, after the earlier stops. */
interface Projection extends ShapePosition {
  readonly segment: Segment;
  readonly totalCost: number;
  readonly previous: Projection | undefined;
}

function createSegments(coords: readonly LngLat[]): Segment[] {
  const offsets = getCoordOffsets(coords);
  const segments: Segment[] = [];
  coords.forEach((start, index) => {
    const end = coords[index + 1];
    const offsetMeters = offsets[index] ?? 0;
    const lengthMeters = (offsets[index + 1] ?? 0) - offsetMeters;
    if (!end || lengthMeters === 0) return;
    segments.push({
      x: start[0] * METERS_PER_DEGREE_LNG,
      y: start[1] * METERS_PER_DEGREE_LAT,
      directionX: ((end[0] - start[0]) * METERS_PER_DEGREE_LNG) / lengthMeters,
      directionY: ((end[1] - start[1]) * METERS_PER_DEGREE_LAT) / lengthMeters,
      offsetMeters,
      lengthMeters,
    });
  });
  return segments;
}

/** Puts `stop` at its nearest point of `segment` that is not before `previous`. */
function projectStop(
  stop: StopPoint,
  segment: Segment,
  previous: Projection | undefined
): Projection {
  const east = stop.x - segment.x;
  const north = stop.y - segment.y;
  const along = east * segment.directionX + north * segment.directionY;
  const left = north * segment.directionX - east * segment.directionY;
  const offsetMeters = Math.max(
    segment.offsetMeters + Math.min(along, segment.lengthMeters),
    segment.offsetMeters,
    previous?.offsetMeters ?? 0
  );
  const overshoot = segment.offsetMeters + along - offsetMeters;
  const distanceMeters = Math.sqrt(overshoot * overshoot + left * left);
  const sideCost = left < 0 ? Math.min(-left, stop.maxSideCost) : 0;
  return {
    offsetMeters,
    distanceMeters,
    segment,
    totalCost: (previous?.totalCost ?? 0) + distanceMeters + sideCost,
    previous,
  };
}

function selectCheaper(
  first: Projection | undefined,
  second: Projection
): Projection {
  return first && first.totalCost <= second.totalCost ? first : second;
}

/** A cheap test that rules out most segments. */
function findNearbySegments(
  stop: StopPoint,
  segments: readonly Segment[]
): Segment[] {
  return segments.filter(({ x, y, lengthMeters }) => {
    const reachMeters = lengthMeters + MAX_STOP_TO_SHAPE_METERS;
    const east = stop.x - x;
    const north = stop.y - y;
    return east * east + north * north <= reachMeters * reachMeters;
  });
}

/** Returns the cheapest projection of `stop` on each segment that it can follow. */
function extendProjections(
  stop: StopPoint,
  segments: readonly Segment[],
  previousProjections: readonly Projection[]
): Projection[] {
  const projections: Projection[] = [];
  let cheapestEarlier: Projection | undefined;
  let index = 0;
  for (const segment of segments) {
    let previous = previousProjections[index];
    while (previous && previous.segment.offsetMeters < segment.offsetMeters) {
      cheapestEarlier = selectCheaper(cheapestEarlier, previous);
      previous = previousProjections[++index];
    }
    let projection =
      cheapestEarlier && projectStop(stop, segment, cheapestEarlier);
    if (previous?.segment === segment) {
      projection = selectCheaper(
        projection,
        projectStop(stop, segment, previous)
      );
    }
    if (projection) projections.push(projection);
  }
  return projections;
}

/**
 * Positions the stops along the shape in travel order, minimizing the sum of
 * their distances to it. The nearest point alone would be wrong on a loop and
 * wherever the route passes a stop before it serves it.
 *
 * @returns One position for each stop, or undefined if a stop is over 550 m
 * from the shape.
 */
export function alignStopsToShape(
  stops: readonly Coordinates[],
  shapeCoords: readonly LngLat[]
): ShapePosition[] | undefined {
  const allSegments = createSegments(shapeCoords);
  let projections: Projection[] | undefined;
  for (const [index, { lat, lng }] of stops.entries()) {
    const isTerminus = index === 0 || index === stops.length - 1;
    const stop: StopPoint = {
      x: lng * METERS_PER_DEGREE_LNG,
      y: lat * METERS_PER_DEGREE_LAT,
      maxSideCost: isTerminus ? 0 : RIGHT_SIDE_COST_METERS,
    };
    const segments = findNearbySegments(stop, allSegments);
    projections = (
      projections
        ? extendProjections(stop, segments, projections)
        : segments.map((segment) => projectStop(stop, segment, undefined))
    ).filter(
      ({ distanceMeters }) => distanceMeters <= MAX_STOP_TO_SHAPE_METERS
    );
  }
  if (!projections?.length) return undefined;

  const positions: ShapePosition[] = [];
  let projection: Projection | undefined = projections.reduce(selectCheaper);
  for (; projection; projection = projection.previous) {
    const { offsetMeters, distanceMeters } = projection;
    positions.unshift({ offsetMeters, distanceMeters });
  }
  return positions;
}
