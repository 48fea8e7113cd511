import {
  type Coordinates,
  getDistanceMeters,
  type LngLat,
  toLngLat,
} from '@/core/geo/coordinates';
import { createStopId, getFeedId } from '@/features/catalog/domain/identifiers';
import {
  type Direction,
  type OperatorId,
  REGULAR_SERVICE_TYPE,
  type Route,
  type Stop,
} from '@/features/catalog/domain/models';

import type { SampleLine, Waypoint } from './lines';
import { SAMPLE_LOCATIONS } from './locations';

const KERB_OFFSET_METERS = 8;

/** One operator's run of a line in one direction. */
export interface SampleTrip {
  readonly line: SampleLine;
  readonly route: Route;
  readonly stops: readonly Stop[];
  readonly shapeCoords: readonly LngLat[];
}

function getPosition(waypoint: Waypoint): Coordinates {
  const [lat, lng] =
    typeof waypoint === 'string' ? SAMPLE_LOCATIONS[waypoint] : waypoint;
  return { lat, lng };
}

/** Returns the point on the left kerb beside `position`. */
function getKerbPosition(
  position: Coordinates,
  previous = position,
  next = position
): Coordinates {
  const scale = KERB_OFFSET_METERS / getDistanceMeters(previous, next);
  return {
    lat: position.lat + (next.lng - previous.lng) * scale,
    lng: position.lng - (next.lat - previous.lat) * scale,
  };
}

function createRouteId(
  { number, minibus }: SampleLine,
  operatorId: OperatorId,
  direction: Direction
): string {
  if (minibus) return `gmb-${minibus.routeId}-${direction === 'out' ? 1 : 2}`;
  const feedId = getFeedId(operatorId);
  return `${feedId}-${number}-${direction}${feedId === 'kmb' ? '-1' : ''}`;
}

function createTrip(
  line: SampleLine,
  operatorId: OperatorId,
  directionIndex: number
): SampleTrip[] {
  const direction = line.directions[directionIndex];
  const waypoints =
    directionIndex === 0 ? line.waypoints : [...line.waypoints].reverse();
  const positions = waypoints.map(getPosition);
  const feedId = getFeedId(operatorId);

  const stops = waypoints.flatMap((waypoint, index): Stop[] => {
    if (typeof waypoint !== 'string') return [];
    const [, , en, traditionalName, simplifiedName] =
      SAMPLE_LOCATIONS[waypoint];
    return [
      {
        id: createStopId(feedId, `${waypoint}${directionIndex + 1}`),
        operatorId: feedId,
        name: { en, 'zh-Hant': traditionalName, 'zh-Hans': simplifiedName },
        ...getKerbPosition(
          getPosition(waypoint),
          positions[index - 1],
          positions[index + 1]
        ),
      },
    ];
  });
  const firstStop = stops[0];
  const lastStop = stops.at(-1);
  if (!direction || !firstStop || !lastStop) return [];

  const route: Route = {
    id: createRouteId(line, operatorId, direction),
    operatorId,
    number: line.number,
    direction,
    serviceType: REGULAR_SERVICE_TYPE,
    feedRouteId: line.minibus?.routeId ?? line.number,
    region: line.minibus?.region ?? null,
    isCircular: firstStop.id === lastStop.id,
    originName: firstStop.name,
    destName: lastStop.name,
    stopIds: stops.map(({ id }) => id),
  };
  return [{ line, route, stops, shapeCoords: positions.map(toLngLat) }];
}

/** Returns a trip for each operator and direction of `line`. */
export function createTrips(line: SampleLine): SampleTrip[] {
  return line.operatorIds.flatMap((operatorId) =>
    line.directions.flatMap((_, index) => createTrip(line, operatorId, index))
  );
}
