import type { FeedId } from '@/features/catalog/domain/models';

import type {
  ReferenceNetwork,
  ReferenceRoute,
  ReferenceStop,
} from '../../scripts/reference-server/reference-network';

/** Creates a record from an id such as `kmb:1A:O:1` or `gmb:2000001:1`. */
export function createFeedRoute(
  id: string,
  stopIds: readonly string[],
  overrides: Partial<ReferenceRoute> = {}
): ReferenceRoute {
  const [feed, number, bound, serviceType = '1'] = id.split(':');
  return {
    id,
    operator: feed,
    feed,
    number,
    bound,
    serviceType: Number(serviceType),
    isFeedRoute: true,
    gmb:
      feed === 'gmb'
        ? { routeId: Number(number), routeSeq: Number(bound), region: 'KLN' }
        : null,
    origin: { en: 'North Point', zh: '北角' },
    destination: { en: 'Mong Kok', zh: '旺角' },
    stopIds,
    headways: [],
    ...overrides,
  } as ReferenceRoute;
}

function createStop(feed: FeedId, stopId: string): ReferenceStop {
  return {
    operator: feed,
    feed,
    stopId,
    name: { en: `Stop ${stopId}`, zh: `車站${stopId}` },
    lat: 22.3 + Number(stopId.replace(/\D/g, '')) / 100_000,
    lng: 114.17,
  };
}

/** Creates a network of `routes` with a record for each of their stops. */
export function createFeedNetwork(
  routes: readonly ReferenceRoute[]
): ReferenceNetwork {
  const stopsByKey = new Map(
    routes.flatMap(({ feed, stopIds }) =>
      stopIds.map((id) => [`${feed} ${id}`, createStop(feed, id)] as const)
    )
  );
  return {
    routes,
    stops: [...stopsByKey.values()],
    calendar: { holidays: [], serviceDays: { daily: [0, 1, 2, 3, 4, 5, 6] } },
  };
}

export const ROUTE_COUNT_PER_FEED = 21;

/** Route n of every feed runs outbound through the stops n1, n2 and n3. */
export const FEED_ROUTES: readonly ReferenceRoute[] = Array.from(
  { length: ROUTE_COUNT_PER_FEED },
  (_, index) => index + 1
).flatMap((number) => {
  const stopIds = [1, 2, 3].map((sequence) => `${number}${sequence}`);
  const region = (['HKI', 'KLN', 'NT'] as const)[number % 3];
  return [
    createFeedRoute(`kmb:${number}:O:1`, stopIds),
    createFeedRoute(`ctb:${number}:O:1`, stopIds),
    createFeedRoute(`mtrbus:${number}:O:1`, stopIds),
    createFeedRoute(`gmb:${number}:1`, stopIds, {
      gmb: { routeId: number, routeSeq: 1, region },
    }),
  ];
});

/** Returns {@link FEED_ROUTES} with `routes` added or replaced by id. */
export function mergeFeedRoutes(...routes: ReferenceRoute[]): ReferenceRoute[] {
  const entries = [...FEED_ROUTES, ...routes].map(
    (route) => [route.id, route] as const
  );
  return [...new Map(entries).values()];
}
