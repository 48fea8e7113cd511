import type { Coordinates, LngLat } from '@/core/geo/coordinates';

import type {
  FeedId,
  HeadwayBand,
  Route,
  RouteGroup,
  Stop,
  StopGroup,
  StopVisit,
} from './models';

export interface StopDistance {
  readonly stop: Stop;
  readonly distanceMeters: number;
}

export interface RouteSearchResult {
  /** Exact matches first, then natural order. */
  readonly routeGroups: readonly RouteGroup[];
  /** The characters that extend the query to another match. */
  readonly nextCharacters: readonly string[];
}

/**
 * An immutable view of the network; a refresh creates a new one. Timetables,
 * fares and shapes load on first use, and any route can lack them.
 */
export interface Catalog {
  /** The ISO time of each feed's data. A missing feed has no entry. */
  readonly fetchedAtByFeed: Readonly<Partial<Record<FeedId, string>>>;

  readonly getStop: (stopId: string) => Stop | undefined;
  readonly getRoute: (routeId: string) => Route | undefined;
  readonly getRoutesByNumber: (routeNumber: string) => readonly Route[];
  readonly getRouteGroup: (routeId: string) => RouteGroup | undefined;
  /** Returns undefined for a one-way or circular route. */
  readonly getOppositeRouteGroup: (routeId: string) => RouteGroup | undefined;
  readonly getStopGroup: (stopId: string) => StopGroup | undefined;

  /** Returns every call at the stop, including calls that end a route. */
  readonly getVisits: (stopId: string) => readonly StopVisit[];
  /**
   * Returns `visit` and the corresponding call of each other route in its
   * group. With `alightStopIndex`, only routes that go on to that stop.
   */
  readonly getEquivalentVisits: (
    visit: StopVisit,
    alightStopIndex?: number
  ) => readonly StopVisit[];

  /** Returns the stops within `radiusMeters`, nearest first. */
  readonly findStops: (
    center: Coordinates,
    radiusMeters: number
  ) => readonly StopDistance[];
  /** Returns the id and position of every stop. */
  readonly listStopPositions: () => readonly Pick<Stop, 'id' | 'lat' | 'lng'>[];
  /** Matches a number prefix in any case, spacing or character width. */
  readonly searchRoutes: (query: string) => RouteSearchResult;
  /**
   * Matches a name in any of the three scripts; best matches first. A result
   * has the name of the stop that matched.
   */
  readonly searchStops: (query: string, limit: number) => readonly StopGroup[];

  /** Returns the road geometry, which can extend past the end stops. */
  readonly getShapeCoords: (routeId: string) => readonly LngLat[] | undefined;
  readonly getTimetable: (
    routeId: string
  ) => readonly HeadwayBand[] | undefined;
  /**
   * Returns bands that cover the same times as the timetable. They can lack
   * headways, and cost a small fraction of the timetable to load.
   */
  readonly getServiceHours: (
    routeId: string
  ) => readonly HeadwayBand[] | undefined;
  /** Returns the adult fare in HKD for boarding at `visit`. */
  readonly getFare: (visit: StopVisit) => number | undefined;
  /** @param date - A Hong Kong date as `YYYY-MM-DD`. */
  readonly isHoliday: (date: string) => boolean;
}
