import type { LngLat } from '@/core/geo/coordinates';

import type { FareStop } from '../domain/fares';
import type { HeadwayBand } from '../domain/models';
import type { JointRouteIds } from '../domain/route-groups';
import type { PackedFeed } from './packed-feed';

/** The few facts that the catalog needs at start-up. */
export interface NetworkFacts {
  readonly jointRouteIds: readonly JointRouteIds[];
  /** The numbers in KMB's feed that Long Win operates. */
  readonly lwbNumbers: readonly string[];
  /** Public holidays as `YYYY-MM-DD`. */
  readonly holidays: readonly string[];
}

/**
 * What only the Transport Department publishes. Nothing refers to a stop's id
 * or index, so it stays valid when a refresh changes a route's stops.
 */
export interface RouteDetails extends NetworkFacts {
  readonly readTimetable: (
    routeId: string
  ) => readonly HeadwayBand[] | undefined;
  readonly readServiceHours: (
    routeId: string
  ) => readonly HeadwayBand[] | undefined;
  readonly readFareStops: (routeId: string) => readonly FareStop[] | undefined;
  readonly readShapeCoords: (routeId: string) => readonly LngLat[] | undefined;
}

/** {@link RouteDetails} as the build produces them. */
export interface RouteDetailsSource extends NetworkFacts {
  readonly timetablesByRouteId: ReadonlyMap<string, readonly HeadwayBand[]>;
  readonly fareStopsByRouteId: ReadonlyMap<string, readonly FareStop[]>;
  readonly shapesByRouteId: ReadonlyMap<string, readonly LngLat[]>;
}

export interface BundledCatalog {
  readonly feeds: readonly PackedFeed[];
  readonly details: RouteDetails;
}
