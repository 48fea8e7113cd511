import type { LocalizedText } from '@/core/i18n/language';

import {
  compareStrings,
  createIndexMap,
  mapValues,
} from '../domain/collections';
import {
  type Direction,
  type FeedId,
  type FeedNetwork,
  type MinibusRegion,
  type OperatorId,
  REGULAR_SERVICE_TYPE,
  type Route,
  type Stop,
} from '../domain/models';
import { groupRouteVariants } from '../domain/route-variants';
import { completeSteps, mapInSteps, type Steps } from '../domain/steps';
import { estimateStopHeadings } from '../domain/stop-headings';
import { decodeTimetable, encodeTimetable } from './timetable-codec';

export const PACKED_FEED_VERSION = 1;

export const MICRODEGREES_PER_DEGREE = 1e6;

/** Columns, sorted by latitude so that a radius query reads one slice. */
export interface PackedStops {
  /** Ends with the ids that routes list but that have no record. */
  readonly ids: readonly string[];
  readonly latMicrodegrees: readonly number[];
  readonly lngMicrodegrees: readonly number[];
  readonly englishNames: readonly string[];
  readonly traditionalNames: readonly string[];
  /** Empty where it equals the Traditional name. */
  readonly simplifiedNames: readonly string[];
  /** The direction of travel in degrees; null without a route. */
  readonly headings: readonly (number | null)[];
  /** For each id, the routes that call there. */
  readonly routeIndexes: readonly (readonly number[])[];
}

/** Columns, sorted by number, with a route direction's variants adjacent. */
export interface PackedRoutes {
  readonly ids: readonly string[];
  readonly operatorIds: readonly OperatorId[];
  readonly numbers: readonly string[];
  readonly directions: readonly Direction[];
  readonly serviceTypes: readonly string[];
  readonly feedRouteIds: readonly string[];
  /** Empty for a route without one. */
  readonly feedLineIds: readonly string[];
  readonly regions: readonly (MinibusRegion | null)[];
  readonly circularFlags: readonly boolean[];
  /** Indexes into `terminusNames`. */
  readonly originIndexes: readonly number[];
  readonly destIndexes: readonly number[];
  readonly terminusNames: readonly LocalizedText[];
  readonly returnStartIndexes: readonly (number | null)[];
  readonly stopIndexes: readonly (readonly number[])[];
  /** The index of each route direction's regular service, ascending. */
  readonly primaryIndexes: readonly number[];
}

/** One feed's network as JSON that loads without sorting or indexing. */
export interface PackedFeed {
  readonly version: number;
  readonly feedId: FeedId;
  readonly fetchedAt: string;
  readonly stops: PackedStops;
  readonly routes: PackedRoutes;
  readonly timetablesByRouteId?: Readonly<Record<string, string>>;
}

function toMicrodegrees(degrees: number): number {
  return Math.round(degrees * MICRODEGREES_PER_DEGREE);
}

function* packStops(
  network: FeedNetwork,
  stopsById: ReadonlyMap<string, Stop>,
  routes: readonly Route[]
): Steps<PackedStops> {
  const stops = [...stopsById.values()].sort(
    (first, second) =>
      first.lat - second.lat || compareStrings(first.id, second.id)
  );
  yield;
  const routeIndexesById = new Map(stops.map(({ id }) => [id, [] as number[]]));
  for (const [routeIndex, route] of routes.entries()) {
    route.stopIds.forEach((stopId) => {
      const routeIndexes = routeIndexesById.get(stopId);
      if (!routeIndexes) routeIndexesById.set(stopId, [routeIndex]);
      else if (routeIndexes.at(-1) !== routeIndex)
        routeIndexes.push(routeIndex);
    });
    yield;
  }
  const headings = yield* estimateStopHeadings(network);
  yield;

  return {
    ids: [...routeIndexesById.keys()],
    latMicrodegrees: stops.map(({ lat }) => toMicrodegrees(lat)),
    lngMicrodegrees: stops.map(({ lng }) => toMicrodegrees(lng)),
    englishNames: stops.map(({ name }) => name.en),
    traditionalNames: stops.map(({ name }) => name['zh-Hant']),
    simplifiedNames: stops.map(({ name }) =>
      name['zh-Hans'] === name['zh-Hant'] ? '' : name['zh-Hans']
    ),
    headings: stops.map(({ id }) => headings.get(id) ?? null),
    routeIndexes: [...routeIndexesById.values()],
  };
}

function* packRoutes(
  variantLists: readonly Route[][],
  stopIds: readonly string[]
): Steps<PackedRoutes> {
  const routes = variantLists.flat();
  const stopIndexesById = createIndexMap(stopIds);
  const terminusNames: LocalizedText[] = [];
  const nameIndexesByKey = new Map<string, number>();
  const getNameIndex = (name: LocalizedText): number => {
    const key = `${name.en}\n${name['zh-Hant']}\n${name['zh-Hans']}`;
    const index = nameIndexesByKey.get(key) ?? terminusNames.push(name) - 1;
    nameIndexesByKey.set(key, index);
    return index;
  };
  const primaryRoutes = new Set(variantLists.map((variants) => variants[0]));

  return {
    ids: routes.map((route) => route.id),
    operatorIds: routes.map((route) => route.operatorId),
    numbers: routes.map((route) => route.number),
    directions: routes.map((route) => route.direction),
    serviceTypes: routes.map((route) => route.serviceType),
    feedRouteIds: routes.map((route) => route.feedRouteId),
    feedLineIds: routes.map((route) => route.feedLineId ?? ''),
    regions: routes.map((route) => route.region),
    circularFlags: routes.map((route) => route.isCircular),
    originIndexes: routes.map((route) => getNameIndex(route.originName)),
    destIndexes: routes.map((route) => getNameIndex(route.destName)),
    terminusNames,
    returnStartIndexes: routes.map((route) => route.returnStartIndex ?? null),
    stopIndexes: yield* mapInSteps(routes, (route) =>
      route.stopIds.map((stopId) => stopIndexesById.get(stopId) ?? -1)
    ),
    primaryIndexes: routes.flatMap((route, index) =>
      primaryRoutes.has(route) ? index : []
    ),
  };
}

/** Packs `network`. The result does not depend on the order of its lists. */
export function* packFeedInSteps(network: FeedNetwork): Steps<PackedFeed> {
  const { feedId, fetchedAt, timetablesByRouteId } = network;
  const stopsById = new Map(network.stops.map((stop) => [stop.id, stop]));
  yield;
  const variantLists = groupRouteVariants(
    { getStop: (stopId) => stopsById.get(stopId) },
    network.routes
  );
  yield;
  const stops = yield* packStops(network, stopsById, variantLists.flat());
  yield;
  const routes = yield* packRoutes(variantLists, stops.ids);
  yield;
  return {
    version: PACKED_FEED_VERSION,
    feedId,
    fetchedAt,
    stops,
    routes,
    ...(timetablesByRouteId && {
      timetablesByRouteId: mapValues(timetablesByRouteId, encodeTimetable),
    }),
  };
}

export function packFeed(network: FeedNetwork): PackedFeed {
  return completeSteps(packFeedInSteps(network));
}

/** @param index - Less than the length of the coordinate columns. */
export function unpackStop({ feedId, stops }: PackedFeed, index: number): Stop {
  const traditionalName = stops.traditionalNames[index] ?? '';
  return {
    id: stops.ids[index] ?? '',
    operatorId: feedId,
    name: {
      en: stops.englishNames[index] ?? '',
      'zh-Hant': traditionalName,
      'zh-Hans': stops.simplifiedNames[index] || traditionalName,
    },
    lat: (stops.latMicrodegrees[index] ?? 0) / MICRODEGREES_PER_DEGREE,
    lng: (stops.lngMicrodegrees[index] ?? 0) / MICRODEGREES_PER_DEGREE,
  };
}

const EMPTY_NAME: LocalizedText = { en: '', 'zh-Hant': '', 'zh-Hans': '' };

export function unpackRoute(
  { feedId, stops, routes }: PackedFeed,
  index: number
): Route {
  const stopIds = stops.ids;
  const { terminusNames } = routes;
  return {
    id: routes.ids[index] ?? '',
    operatorId: routes.operatorIds[index] ?? feedId,
    number: routes.numbers[index] ?? '',
    direction: routes.directions[index] ?? 'out',
    serviceType: routes.serviceTypes[index] ?? REGULAR_SERVICE_TYPE,
    feedRouteId: routes.feedRouteIds[index] ?? '',
    feedLineId: routes.feedLineIds[index] || undefined,
    region: routes.regions[index] ?? null,
    isCircular: routes.circularFlags[index] ?? false,
    originName: terminusNames[routes.originIndexes[index] ?? -1] ?? EMPTY_NAME,
    destName: terminusNames[routes.destIndexes[index] ?? -1] ?? EMPTY_NAME,
    returnStartIndex: routes.returnStartIndexes[index] ?? undefined,
    stopIds: (routes.stopIndexes[index] ?? []).map(
      (stopIndex) => stopIds[stopIndex] ?? ''
    ),
  };
}

/** Reverses {@link packFeed}, except for list order and coordinate rounding. */
export function* unpackFeedInSteps(feed: PackedFeed): Steps<FeedNetwork> {
  const { feedId, fetchedAt, timetablesByRouteId } = feed;
  return {
    feedId,
    fetchedAt,
    stops: yield* mapInSteps(feed.stops.latMicrodegrees, (_, index) =>
      unpackStop(feed, index)
    ),
    routes: yield* mapInSteps(feed.routes.ids, (_, index) =>
      unpackRoute(feed, index)
    ),
    ...(timetablesByRouteId && {
      timetablesByRouteId: mapValues(timetablesByRouteId, decodeTimetable),
    }),
  };
}

export function unpackFeed(feed: PackedFeed): FeedNetwork {
  return completeSteps(unpackFeedInSteps(feed));
}
