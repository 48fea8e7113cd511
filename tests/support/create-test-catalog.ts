import {
  type Coordinates,
  type LngLat,
  METERS_PER_DEGREE_LAT,
  METERS_PER_DEGREE_LNG,
} from '@/core/geo/coordinates';
import type { LocalizedText } from '@/core/i18n/language';
import { createCatalogFiles } from '@/features/catalog/data/catalog-files';
import { createCatalog } from '@/features/catalog/data/create-catalog';
import { readBundledCatalog } from '@/features/catalog/data/read-bundled-catalog';
import type {
  BundledCatalog,
  NetworkFacts,
} from '@/features/catalog/data/route-details';
import type { Catalog } from '@/features/catalog/domain/catalog';
import {
  FEED_IDS,
  type FeedId,
  type FeedNetwork,
  type HeadwayBand,
  REGULAR_SERVICE_TYPE,
  type Route,
  type Stop,
} from '@/features/catalog/domain/models';

/** Mong Kok. */
export const TEST_ORIGIN: Coordinates = { lat: 22.3193, lng: 114.1694 };

/** The id starts with the feed, as in `kmb-A`. The default name is the id. */
export interface TestStop extends Partial<Coordinates> {
  readonly id: string;
  readonly name?: string | LocalizedText;
  /** From {@link TEST_ORIGIN}, unless `lat` and `lng` are given. */
  readonly northMeters?: number;
  readonly eastMeters?: number;
}

/** Defaults come from an id such as `kmb-1A-out-1` or `gmb-2002355-1`. */
export interface TestRoute extends Partial<Route> {
  readonly id: string;
  readonly stopIds: readonly string[];
  readonly timetable?: readonly HeadwayBand[];
  /** The fare at each stop index. */
  readonly fares?: readonly number[];
  readonly shapeCoords?: readonly LngLat[];
}

export interface TestNetwork extends Partial<NetworkFacts> {
  readonly stops: readonly TestStop[];
  readonly routes: readonly TestRoute[];
  readonly fetchedAt?: string;
}

export function getTestPosition(
  northMeters: number,
  eastMeters = 0
): Coordinates {
  return {
    lat: TEST_ORIGIN.lat + northMeters / METERS_PER_DEGREE_LAT,
    lng: TEST_ORIGIN.lng + eastMeters / METERS_PER_DEGREE_LNG,
  };
}

/** Creates a band that runs every 10 min from 6:00 to 23:00 on every day. */
export function createTestBand(
  overrides: Partial<HeadwayBand> = {}
): HeadwayBand {
  return {
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startMinute: 6 * 60,
    endMinute: 23 * 60,
    headwayMinutes: 10,
    maxHeadwayMinutes: null,
    ...overrides,
  };
}

function toLocalizedText(name: string | LocalizedText): LocalizedText {
  return typeof name === 'string'
    ? { en: name, 'zh-Hant': name, 'zh-Hans': name }
    : name;
}

function createStop(stop: TestStop): Stop {
  const position = getTestPosition(stop.northMeters ?? 0, stop.eastMeters);
  return {
    id: stop.id,
    operatorId: stop.id.split('-')[0] as FeedId,
    name: toLocalizedText(stop.name ?? stop.id),
    lat: stop.lat ?? position.lat,
    lng: stop.lng ?? position.lng,
  };
}

function createRoute(
  { timetable, fares, shapeCoords, ...route }: TestRoute,
  stops: readonly Stop[]
): Route {
  const [feedId, number = '', ...otherParts] = route.id.split('-');
  const isMinibus = feedId === 'gmb';
  const getName = (stopId = ''): LocalizedText =>
    stops.find(({ id }) => id === stopId)?.name ?? toLocalizedText(stopId);
  return {
    operatorId: feedId as FeedId,
    number,
    direction: otherParts.includes(isMinibus ? '2' : 'in') ? 'in' : 'out',
    serviceType: (feedId === 'kmb' && otherParts[1]) || REGULAR_SERVICE_TYPE,
    feedRouteId: number,
    region: isMinibus ? 'KLN' : null,
    isCircular: route.stopIds[0] === route.stopIds.at(-1),
    originName: getName(route.stopIds[0]),
    destName: getName(route.stopIds.at(-1)),
    ...route,
  };
}

/** Returns one network for each feed that has a stop or a route. */
export function createTestNetworks(network: TestNetwork): FeedNetwork[] {
  const stops = network.stops.map(createStop);
  const routes = network.routes.map((route) => createRoute(route, stops));
  return FEED_IDS.map((feedId) => ({
    feedId,
    fetchedAt: network.fetchedAt ?? '2027-01-04T00:00:00.000Z',
    stops: stops.filter(({ id }) => id.startsWith(feedId)),
    routes: routes.filter(({ id }) => id.startsWith(feedId)),
  })).filter((feed) => feed.stops.length + feed.routes.length > 0);
}

export function createTestBundledCatalog(network: TestNetwork): BundledCatalog {
  const stops = network.stops.map(createStop);
  const collectByRouteId = <Value>(
    getValue: (route: TestRoute) => Value | undefined
  ): Map<string, Value> =>
    new Map(
      network.routes.flatMap((route) => {
        const value = getValue(route);
        return value === undefined ? [] : [[route.id, value] as const];
      })
    );

  const files = createCatalogFiles(createTestNetworks(network), {
    ...network,
    timetablesByRouteId: collectByRouteId((route) => route.timetable),
    shapesByRouteId: collectByRouteId((route) => route.shapeCoords),
    fareStopsByRouteId: collectByRouteId(
      ({ fares, stopIds }) =>
        fares &&
        stopIds.flatMap((stopId, index) => {
          const stop = stops.find(({ id }) => id === stopId);
          return stop ? { ...stop, fare: fares[index] ?? null } : [];
        })
    ),
  });
  return readBundledCatalog((fileName) => files[fileName]);
}

export function createTestCatalog(network: TestNetwork): Catalog {
  return createCatalog(createTestBundledCatalog(network));
}
