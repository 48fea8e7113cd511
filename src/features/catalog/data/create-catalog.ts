import type { Catalog } from '../domain/catalog';
import { groupByKey } from '../domain/collections';
import { createEquivalentVisitFinder } from '../domain/equivalent-visits';
import { getBoardingFares } from '../domain/fares';
import { memoize, memoizeByKey } from '../domain/memoize';
import { FEED_IDS, type Route } from '../domain/models';
import { createRouteGroups, findOppositeGroup } from '../domain/route-groups';
import { createRouteSearch } from '../domain/route-search';
import { createStopGrouper } from '../domain/stop-groups';
import { createFeedIndex, type FeedIndex } from './feed-index';
import { MICRODEGREES_PER_DEGREE } from './packed-feed';
import type { BundledCatalog, RouteDetails } from './route-details';
import { createStopSearch } from './stop-search';
import { decodeTimetable } from './timetable-codec';

type StopQueries = Pick<
  Catalog,
  'getStop' | 'getStopGroup' | 'getVisits' | 'findStops' | 'listStopPositions'
>;

type RouteQueries = Pick<
  Catalog,
  | 'getRoute'
  | 'getRoutesByNumber'
  | 'getRouteGroup'
  | 'getOppositeRouteGroup'
  | 'searchRoutes'
>;

/** Stop ids and route ids both start with their feed's id. */
function findFeedIndex(
  feedIndexes: readonly FeedIndex[],
  id: string
): FeedIndex | undefined {
  return feedIndexes.find(({ feed }) => id.startsWith(feed.feedId));
}

function createStopQueries(feedIndexes: readonly FeedIndex[]): StopQueries {
  const getStop = memoizeByKey((stopId: string) =>
    findFeedIndex(feedIndexes, stopId)?.getStop(stopId)
  );
  const findStops: Catalog['findStops'] = (center, radiusMeters) =>
    feedIndexes
      .flatMap((feedIndex) => feedIndex.findStops(center, radiusMeters))
      .sort((first, second) => first.distanceMeters - second.distanceMeters);
  const groupStop = createStopGrouper({
    findStops,
    getHeading: memoizeByKey(
      (stopId) => findFeedIndex(feedIndexes, stopId)?.getHeading(stopId) ?? null
    ),
  });

  return {
    getStop,
    findStops,
    getStopGroup: (stopId) => {
      const stop = getStop(stopId);
      return stop && groupStop(stop);
    },
    getVisits: memoizeByKey(
      (stopId) => findFeedIndex(feedIndexes, stopId)?.getVisits(stopId) ?? []
    ),
    listStopPositions: memoize(() =>
      feedIndexes.flatMap(({ feed: { stops } }) =>
        stops.latMicrodegrees.map((latMicrodegrees, index) => ({
          id: stops.ids[index] ?? '',
          lat: latMicrodegrees / MICRODEGREES_PER_DEGREE,
          lng: (stops.lngMicrodegrees[index] ?? 0) / MICRODEGREES_PER_DEGREE,
        }))
      )
    ),
  };
}

function createRouteQueries(
  feedIndexes: readonly FeedIndex[],
  { jointRouteIds }: RouteDetails
): RouteQueries {
  const routesById = new Map<string, Route>();
  for (const { routes } of feedIndexes) {
    for (const route of routes) routesById.set(route.id, route);
  }
  const groupsByRouteId = createRouteGroups(
    feedIndexes.flatMap(({ variantLists }) => variantLists),
    jointRouteIds
  );
  const groupsByNumber = groupByKey(
    new Set(groupsByRouteId.values()),
    (group) => group.primaryRoute.number
  );

  return {
    getRoute: (routeId) => routesById.get(routeId),
    getRoutesByNumber: (routeNumber) =>
      groupsByNumber.get(routeNumber)?.flatMap(({ routes }) => routes) ?? [],
    getRouteGroup: (routeId) => groupsByRouteId.get(routeId),
    getOppositeRouteGroup: (routeId) => {
      const group = groupsByRouteId.get(routeId);
      return (
        group &&
        findOppositeGroup(
          group,
          groupsByNumber.get(group.primaryRoute.number) ?? []
        )
      );
    },
    searchRoutes: createRouteSearch(groupsByNumber),
  };
}

/** Indexes the feeds' routes now, and everything else on first use. */
export function createCatalog({ feeds, details }: BundledCatalog): Catalog {
  const lwbNumbers = new Set(details.lwbNumbers);
  const holidays = new Set(details.holidays);
  const sortedFeeds = FEED_IDS.flatMap(
    (feedId) => feeds.find((feed) => feed.feedId === feedId) ?? []
  );
  const feedIndexes = sortedFeeds.map((feed) =>
    createFeedIndex(feed, lwbNumbers)
  );
  const stopQueries = createStopQueries(feedIndexes);
  const routeQueries = createRouteQueries(feedIndexes, details);

  const getFares = memoizeByKey((routeId: string) =>
    getBoardingFares(
      routeQueries.getRoute(routeId)?.stopIds.map(stopQueries.getStop) ?? [],
      details.readFareStops(routeId) ?? []
    )
  );

  return {
    ...stopQueries,
    ...routeQueries,
    fetchedAtByFeed: Object.fromEntries(
      sortedFeeds.map(({ feedId, fetchedAt }) => [feedId, fetchedAt])
    ),
    getEquivalentVisits: createEquivalentVisitFinder({
      ...stopQueries,
      ...routeQueries,
    }),
    searchStops: createStopSearch(sortedFeeds, stopQueries),
    getShapeCoords: details.readShapeCoords,
    getTimetable: memoizeByKey((routeId) => {
      const feed = findFeedIndex(feedIndexes, routeId)?.feed;
      const feedTimetable = decodeTimetable(
        feed?.timetablesByRouteId?.[routeId] ?? '[]'
      );
      return feedTimetable.length > 0
        ? feedTimetable
        : details.readTimetable(routeId);
    }),
    getFare: ({ routeId, stopIndex }) => getFares(routeId)[stopIndex],
    isHoliday: (date) => holidays.has(date),
  };
}
