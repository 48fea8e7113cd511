import type { Catalog } from '../domain/catalog';
import { concatMapped, groupByKey } from '../domain/collections';
import { createEquivalentVisitFinder } from '../domain/equivalent-visits';
import { getBoardingFares } from '../domain/fares';
import { memoize, memoizeByKey } from '../domain/memoize';
import { FEED_IDS, type HeadwayBand } from '../domain/models';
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
    concatMapped(feedIndexes, (feedIndex) =>
      feedIndex.findStops(center, radiusMeters)
    ).sort((first, second) => first.distanceMeters - second.distanceMeters);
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
  const getRoute = memoizeByKey((routeId: string) =>
    findFeedIndex(feedIndexes, routeId)?.getRoute(routeId)
  );
  const jointRouteIdsByNumber = groupByKey(
    jointRouteIds,
    ([kmbRouteId]) => getRoute(kmbRouteId)?.number
  );
  const getGroupsByNumber = memoizeByKey((routeNumber: string) =>
    createRouteGroups(
      concatMapped(feedIndexes, (index) => index.getVariantLists(routeNumber)),
      jointRouteIdsByNumber.get(routeNumber) ?? []
    )
  );
  const getRouteGroup = memoizeByKey((routeId: string) => {
    const route = getRoute(routeId);
    return (
      route &&
      getGroupsByNumber(route.number).find(({ routes }) =>
        routes.includes(route)
      )
    );
  });

  return {
    getRoute,
    getRouteGroup,
    getRoutesByNumber: (routeNumber) =>
      getGroupsByNumber(routeNumber).flatMap(({ routes }) => routes),
    getOppositeRouteGroup: (routeId) => {
      const group = getRouteGroup(routeId);
      return (
        group &&
        findOppositeGroup(group, getGroupsByNumber(group.primaryRoute.number))
      );
    },
    searchRoutes: createRouteSearch(
      new Set(feedIndexes.flatMap(({ feed }) => feed.routes.numbers)),
      getGroupsByNumber
    ),
  };
}

/** Indexes the feeds' ids now, and unpacks everything else on first use. */
export function createCatalog({ feeds, details }: BundledCatalog): Catalog {
  const lwbNumbers = new Set(details.lwbNumbers);
  const holidays = new Set(details.holidays);
  // The copy resolves the getters of a bundled feed once, not on each lookup.
  const sortedFeeds = FEED_IDS.flatMap(
    (feedId) => feeds.find((feed) => feed.feedId === feedId) ?? []
  ).map((feed) => ({ ...feed }));
  const feedIndexes = sortedFeeds.map((feed) =>
    createFeedIndex(feed, lwbNumbers)
  );
  const stopQueries = createStopQueries(feedIndexes);
  const routeQueries = createRouteQueries(feedIndexes, details);

  /** A feed's own timetable is refreshed daily, so it precedes the bundled one. */
  const readFeedTimetable = (routeId: string): HeadwayBand[] | undefined => {
    const feed = findFeedIndex(feedIndexes, routeId)?.feed;
    const encodedTimetable = feed?.timetablesByRouteId?.[routeId];
    if (encodedTimetable === undefined) return undefined;
    const bands = decodeTimetable(encodedTimetable);
    return bands.length > 0 ? bands : undefined;
  };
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
    getTimetable: memoizeByKey(
      (routeId) => readFeedTimetable(routeId) ?? details.readTimetable(routeId)
    ),
    getServiceHours: memoizeByKey(
      (routeId) =>
        readFeedTimetable(routeId) ?? details.readServiceHours(routeId)
    ),
    getFare: ({ routeId, stopIndex }) => getFares(routeId)[stopIndex],
    isHoliday: (date) => holidays.has(date),
  };
}
