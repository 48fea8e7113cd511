import type { Coordinates } from '@/core/geo/coordinates';
import type { LocalizedText } from '@/core/i18n/language';

export const OPERATOR_IDS = ['kmb', 'lwb', 'ctb', 'mtrbus', 'gmb'] as const;
export type OperatorId = (typeof OPERATOR_IDS)[number];

/** KMB and LWB share the `kmb` feed. */
export const FEED_IDS = ['kmb', 'ctb', 'mtrbus', 'gmb'] as const;
export type FeedId = (typeof FEED_IDS)[number];

export type Direction = 'out' | 'in';

export const REGULAR_SERVICE_TYPE = '1';
/** For the feeds that do not number their special services. */
export const SPECIAL_SERVICE_TYPE = '2';

export type MinibusRegion = 'HKI' | 'KLN' | 'NT';

export interface Stop extends Coordinates {
  /** `{feedId}-{the feed's stop id}`, such as `ctb-001629`. */
  readonly id: string;
  /** `kmb` for every stop of the shared KMB and LWB feed. */
  readonly operatorId: OperatorId;
  /** Ready for display: normal case, no pole code. */
  readonly name: LocalizedText;
}

/** One operator's stop list for one direction and service variant. */
export interface Route {
  /**
   * `kmb-1A-out-1` (LWB too), `ctb-11-out`, `mtrbus-506-1-in` (reference id) or
   * `gmb-2002355-1` (route id and route sequence).
   */
  readonly id: string;
  readonly operatorId: OperatorId;
  readonly number: string;
  readonly direction: Direction;
  /** Any value but {@link REGULAR_SERVICE_TYPE} is a special service. */
  readonly serviceType: string;
  /** How the ETA feed names the route: a minibus route id, else the number. */
  readonly feedRouteId: string;
  /** How the MTR Bus ETA feed names this variant and direction. */
  readonly feedLineId?: string;
  readonly region: MinibusRegion | null;
  /** Whether the route ends where it starts. */
  readonly isCircular: boolean;
  readonly originName: LocalizedText;
  readonly destName: LocalizedText;
  /**
   * On a loop that was joined from two stop lists, the first stop index at
   * which the bus shows `originName` as its destination.
   */
  readonly returnStartIndex?: number;
  /** In travel order. An id can occur twice, and can lack a stop record. */
  readonly stopIds: readonly string[];
}

/** One call of a route at a stop. The index tells two calls apart. */
export interface StopVisit {
  readonly routeId: string;
  readonly stopId: string;
  readonly stopIndex: number;
}

/**
 * What a rider calls one route in one direction: its service variants and, on a
 * joint route, both operators' routes.
 */
export interface RouteGroup {
  /** The regular service, whose id also identifies the group. */
  readonly primaryRoute: Route;
  readonly routes: readonly Route[];
  readonly operatorIds: readonly OperatorId[];
}

/** The stop ids of one physical stop. */
export interface StopGroup extends Coordinates {
  /** The id of the first stop, which also gives the name and position. */
  readonly id: string;
  readonly name: LocalizedText;
  readonly stops: readonly Stop[];
}

/** Departures from the terminus within one period of a service day. */
export interface HeadwayBand {
  /** The days of service, with 0 for Sunday and public holidays. */
  readonly weekdays: readonly number[];
  /** Minutes after the service day's midnight; can exceed 1,440. */
  readonly startMinute: number;
  /** Equal to `startMinute` for a single departure. */
  readonly endMinute: number;
  /** Null for a single departure, or where no headway is published. */
  readonly headwayMinutes: number | null;
  /** The upper end of a published range such as 7 to 10 min, else null. */
  readonly maxHeadwayMinutes: number | null;
}

/** The stops and routes of one feed. */
export interface FeedNetwork {
  readonly feedId: FeedId;
  readonly fetchedAt: string;
  readonly stops: readonly Stop[];
  readonly routes: readonly Route[];
  /** Only the minibus feed publishes timetables. */
  readonly timetablesByRouteId?: Readonly<
    Record<string, readonly HeadwayBand[]>
  >;
}
