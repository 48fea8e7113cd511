import { err, ok } from 'neverthrow';

import type { Coordinates } from '@/core/geo/coordinates';

import { groupByKey } from '../../domain/collections';
import {
  type FeedNetwork,
  REGULAR_SERVICE_TYPE,
  type Route,
} from '../../domain/models';
import type { Steps } from '../../domain/steps';
import type {
  CatalogFeed,
  FeedConnection,
  FeedSnapshot,
  Revisions,
  SnapshotRequest,
  SnapshotResult,
} from './catalog-feed';
import { getFeedDate } from './feed-date';
import { fetchBatch, type FetchResult } from './feed-requests';
import {
  fetchListings,
  fetchRouteKeys,
  fetchRouteStops,
  fetchStopPosition,
  type MinibusCrawl,
  type MinibusListing,
  type MinibusRouteStop,
} from './minibus-records';
import {
  fetchChangeIndex,
  getRouteRevisionKeys,
  type MinibusChangeIndex,
} from './minibus-revisions';
import { mergeStops } from './network-assembly';
import { isCircularRoute, orderStopIds } from './route-assembly';
import { runInSlices } from './run-in-slices';

/** This host answers a burst with 403. */
const CONCURRENCY = 1;

/** These bound one update. Further changes follow on the next days. */
const MAX_CHANGED_ROUTE_COUNT = 30;
const MAX_CHANGED_STOP_COUNT = 60;

interface FetchedDirection extends MinibusListing {
  readonly routeStops: readonly MinibusRouteStop[];
}

interface Changes {
  readonly directionsByKey: ReadonlyMap<string, readonly FetchedDirection[]>;
  /** Null for a stop without a record. Lacks a stop whose request failed. */
  readonly positionsByStopId: ReadonlyMap<string, Coordinates | null>;
}

async function fetchDirections(
  crawl: MinibusCrawl,
  routeKey: string
): FetchResult<FetchedDirection[]> {
  const listings = await fetchListings(crawl, routeKey);
  if (listings.isErr()) return err(listings.error);
  const directions: FetchedDirection[] = [];
  for (const listing of listings.value) {
    const routeStops = await fetchRouteStops(crawl, listing);
    if (routeStops.isErr()) return err(routeStops.error);
    directions.push({ ...listing, routeStops: routeStops.value });
  }
  return ok(directions);
}

function listRouteStops(
  directions: readonly FetchedDirection[]
): MinibusRouteStop[] {
  return directions.flatMap((direction) => direction.routeStops);
}

/** Fetches the routes of `routeKeys`, their new stops and `changedStopIds`. */
async function fetchChanges(
  crawl: MinibusCrawl,
  base: FeedNetwork,
  {
    routeKeys,
    changedStopIds,
  }: Record<'routeKeys' | 'changedStopIds', string[]>
): FetchResult<Changes> {
  const options = {
    concurrency: CONCURRENCY,
    canSkipKeys: base.routes.length > 0,
  };
  const directionsByKey = await fetchBatch(
    routeKeys,
    (routeKey) => fetchDirections(crawl, routeKey),
    options
  );
  if (directionsByKey.isErr()) return err(directionsByKey.error);

  const knownStopIds = new Set(base.stops.map((stop) => stop.id));
  const newStopIds = listRouteStops([...directionsByKey.value.values()].flat())
    .map(({ stopId }) => stopId)
    .filter((stopId) => !knownStopIds.has(stopId));
  const positions = await fetchBatch(
    [...new Set([...newStopIds, ...changedStopIds])],
    (stopId) => fetchStopPosition(crawl, stopId),
    options
  );
  return positions.map((positionsByStopId) => ({
    positionsByStopId,
    // A route whose new stop failed counts as not fetched, so it is retried.
    directionsByKey: new Map(
      [...directionsByKey.value].filter(([, directions]) =>
        listRouteStops(directions).every(
          ({ stopId }) =>
            knownStopIds.has(stopId) || positionsByStopId.has(stopId)
        )
      )
    ),
  }));
}

/** Many codes have only supplementary variants; the oldest id is the main one. */
function ensureRegularVariants(routes: readonly Route[]): Route[] {
  const routesByCode = groupByKey(
    routes,
    ({ region, number }) => `${region}/${number}`
  );
  return [...routesByCode.values()].flatMap((variants) => {
    if (variants.some((route) => route.serviceType === REGULAR_SERVICE_TYPE)) {
      return variants;
    }
    const [mainId] = variants.map((route) => route.feedRouteId).sort();
    return variants.map((route) =>
      route.feedRouteId === mainId
        ? { ...route, serviceType: REGULAR_SERVICE_TYPE }
        : route
    );
  });
}

function createRoute({ route, routeStops }: FetchedDirection): Route {
  const stopIds = orderStopIds('gmb', routeStops);
  return { ...route, stopIds, isCircular: isCircularRoute(route, stopIds) };
}

function* applyChanges(
  base: FeedNetwork,
  changes: Changes
): Steps<FeedNetwork> {
  const directions = [...changes.directionsByKey.values()].flat();
  const fetchedIds = new Set(directions.map(({ route }) => route.feedRouteId));
  const listedIds = new Set(directions.map(({ route }) => route.id));
  const routesById = new Map(
    base.routes
      .filter(
        (route) => listedIds.has(route.id) || !fetchedIds.has(route.feedRouteId)
      )
      .map((route) => [route.id, route])
  );
  const timetables = new Map(Object.entries(base.timetablesByRouteId ?? {}));
  for (const direction of directions) {
    // An empty stop list leaves the previous route in place.
    if (direction.routeStops.length === 0) continue;
    routesById.set(direction.route.id, createRoute(direction));
    timetables.set(direction.route.id, direction.timetable);
  }

  yield;
  const baseStopsById = new Map(base.stops.map((stop) => [stop.id, stop]));
  const namesByStopId = new Map([
    ...base.stops.map(({ id, name }) => [id, name] as const),
    ...listRouteStops(directions).map(
      ({ stopId, name }) => [stopId, name] as const
    ),
  ]);
  const stops = [...namesByStopId].flatMap(([id, name]) => {
    const position = changes.positionsByStopId.get(id) ?? baseStopsById.get(id);
    return position
      ? { ...position, id, operatorId: 'gmb' as const, name }
      : [];
  });

  yield;
  const routes = ensureRegularVariants([...routesById.values()]);
  const servedStops = mergeStops(routes, [], { ...base, stops });
  yield;
  return {
    ...base,
    routes,
    stops: servedStops,
    timetablesByRouteId: Object.fromEntries(
      [...timetables].filter(([routeId]) => routesById.has(routeId))
    ),
  };
}

/** Takes the new revision of each fetched record, and the old one of the rest. */
function advanceRevisions(
  previous: Revisions,
  latest: Revisions,
  changes: Changes
): Revisions {
  const fetchedKeys = new Set([
    ...[...changes.directionsByKey.keys()].flatMap(getRouteRevisionKeys),
    ...changes.positionsByStopId.keys(),
  ]);
  return Object.fromEntries(
    Object.keys(latest).flatMap((key) => {
      const revision = (fetchedKeys.has(key) ? latest : previous)[key];
      return revision === undefined ? [] : [[key, revision]];
    })
  );
}

async function updateSnapshot(
  crawl: MinibusCrawl,
  { network, revisions }: FeedSnapshot,
  index: MinibusChangeIndex
): Promise<SnapshotResult> {
  const hasChanged = (key: string): boolean =>
    key in index.revisions && index.revisions[key] !== revisions[key];
  const base = {
    ...network,
    routes: network.routes.filter(
      (route) => route.feedRouteId in index.revisions
    ),
  };
  const changes = await fetchChanges(crawl, base, {
    routeKeys: index.feedRouteIds
      .filter((id) => getRouteRevisionKeys(id).some(hasChanged))
      .slice(0, MAX_CHANGED_ROUTE_COUNT),
    changedStopIds: base.stops
      .map((stop) => stop.id)
      .filter(hasChanged)
      .slice(0, MAX_CHANGED_STOP_COUNT),
  });
  return changes.asyncMap(async (value) => ({
    network: await runInSlices(applyChanges(base, value)),
    revisions: advanceRevisions(revisions, index.revisions, value),
  }));
}

async function fetchSnapshot(
  connection: FeedConnection,
  { previous, nowMs, responseCache }: SnapshotRequest
): Promise<SnapshotResult> {
  const index = await fetchChangeIndex(connection);
  if (index.isErr()) return err(index.error);

  const { revisions } = index.value;
  const checksum = Object.values(revisions).reduce((a, b) => a + b, 0);
  const revision = `${getFeedDate(nowMs)} ${checksum}`;
  const crawl = { ...connection, responseCache, revision };
  const network: FeedNetwork = {
    feedId: 'gmb',
    stops: [],
    routes: [],
    ...previous?.network,
    fetchedAt: new Date(nowMs).toISOString(),
  };
  if (previous) {
    return updateSnapshot(crawl, { ...previous, network }, index.value);
  }

  const routeKeys = await fetchRouteKeys(crawl);
  if (routeKeys.isErr()) return err(routeKeys.error);
  const changes = await fetchChanges(crawl, network, {
    routeKeys: routeKeys.value,
    changedStopIds: [],
  });
  return changes.asyncMap(async (value) => ({
    network: await runInSlices(applyChanges(network, value)),
    revisions,
  }));
}

export function createMinibusFeed(connection: FeedConnection): CatalogFeed {
  return {
    feedId: 'gmb',
    isBulk: false,
    fetchSnapshot: ({ waitBeforeRequest, ...request }) =>
      fetchSnapshot({ ...connection, waitBeforeRequest }, request),
  };
}
