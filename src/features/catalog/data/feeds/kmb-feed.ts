import { err, ok } from 'neverthrow';
import { type InferType, mixed, object, string } from 'yup';

import { groupByKey } from '../../domain/collections';
import { createStopId } from '../../domain/identifiers';
import type { Route, Stop } from '../../domain/models';
import type { Steps } from '../../domain/steps';
import type {
  CatalogFeed,
  FeedConnection,
  SnapshotRequest,
  SnapshotResult,
} from './catalog-feed';
import { fetchList } from './feed-requests';
import {
  IDENTIFIER_PATTERN,
  identifierSchema,
  mapStopRow,
  mapTerminusNames,
  MAX_STOP_COUNT,
  stopRowSchema,
  terminusNamesSchema,
} from './feed-schemas';
import { findUnmatchedKeys, mergeStops } from './network-assembly';
import {
  BOUNDS,
  DIRECTION_BY_BOUND,
  isCircularRoute,
  orderStopIds,
  type SequencedStop,
} from './route-assembly';
import { runInSlices } from './run-in-slices';

const variantSchema = object({
  route: identifierSchema,
  bound: string().oneOf(BOUNDS).required(),
  service_type: identifierSchema,
});

const routeRowSchema = variantSchema.concat(terminusNamesSchema);

interface RouteStopRow extends InferType<typeof variantSchema> {
  readonly seq: string | number;
  readonly stop: string;
}

function isRouteStopRow(row: Partial<RouteStopRow>): row is RouteStopRow {
  const sequence = Number(row.seq);
  return (
    IDENTIFIER_PATTERN.test(row.route ?? '') &&
    IDENTIFIER_PATTERN.test(row.service_type ?? '') &&
    IDENTIFIER_PATTERN.test(row.stop ?? '') &&
    BOUNDS.some((bound) => bound === row.bound) &&
    Number.isInteger(sequence) &&
    sequence >= 1 &&
    sequence <= MAX_STOP_COUNT
  );
}

/** An object schema takes over 4 s for these 36,000 rows without a JIT. */
const routeStopRowSchema = mixed(isRouteStopRow).required();

type RouteListing = Omit<Route, 'stopIds' | 'isCircular'>;

interface RouteStop extends SequencedStop {
  readonly routeId: string;
}

function createRouteId(row: InferType<typeof variantSchema>): string {
  return `kmb-${row.route}-${DIRECTION_BY_BOUND[row.bound]}-${row.service_type}`;
}

function mapRouteRow(row: InferType<typeof routeRowSchema>): RouteListing {
  return {
    id: createRouteId(row),
    operatorId: 'kmb',
    number: row.route,
    direction: DIRECTION_BY_BOUND[row.bound],
    serviceType: row.service_type,
    feedRouteId: row.route,
    region: null,
    ...mapTerminusNames(row),
  };
}

function mapRouteStopRow(row: RouteStopRow): RouteStop {
  return {
    routeId: createRouteId(row),
    sequence: Number(row.seq),
    stopId: createStopId('kmb', row.stop),
  };
}

function createRoute(
  listing: RouteListing,
  routeStops: readonly RouteStop[]
): Route {
  const stopIds = orderStopIds('kmb', routeStops);
  return { ...listing, stopIds, isCircular: isCircularRoute(listing, stopIds) };
}

interface MappedLists {
  readonly listings: readonly RouteListing[];
  readonly stops: readonly Stop[];
  readonly routeStops: readonly RouteStop[];
}

function* assembleSnapshot(
  { listings, stops, routeStops }: MappedLists,
  { previous, nowMs }: SnapshotRequest
): Steps<SnapshotResult> {
  const listingsById = new Map(listings.map((item) => [item.id, item]));
  const stopsByRouteId = groupByKey(routeStops, (stop) => stop.routeId);
  yield;
  const unmatchedIds = findUnmatchedKeys(
    new Set(listingsById.keys()),
    new Set(stopsByRouteId.keys())
  );
  if (unmatchedIds.isErr()) return err(unmatchedIds.error);

  const routes: Route[] = [];
  for (const listing of listingsById.values()) {
    const sequence = stopsByRouteId.get(listing.id);
    if (sequence) routes.push(createRoute(listing, sequence));
    yield;
  }
  for (const route of previous?.network.routes ?? []) {
    if (unmatchedIds.value.has(route.id)) routes.push(route);
  }
  const mergedStops = mergeStops(routes, stops, previous?.network);
  yield;
  return ok({
    network: {
      feedId: 'kmb',
      fetchedAt: new Date(nowMs).toISOString(),
      stops: mergedStops,
      routes,
    },
    revisions: {},
  });
}

async function fetchSnapshot(
  connection: FeedConnection,
  request: SnapshotRequest
): Promise<SnapshotResult> {
  const listings = await fetchList(connection, {
    path: '/route/',
    schema: routeRowSchema,
    mapRow: mapRouteRow,
  });
  if (listings.isErr()) return err(listings.error);
  const stops = await fetchList(connection, {
    path: '/stop',
    schema: stopRowSchema,
    mapRow: (row) => mapStopRow('kmb', row),
  });
  if (stops.isErr()) return err(stops.error);
  const routeStops = await fetchList(connection, {
    path: '/route-stop',
    schema: routeStopRowSchema,
    mapRow: mapRouteStopRow,
  });
  if (routeStops.isErr()) return err(routeStops.error);

  const lists = {
    listings: listings.value,
    stops: stops.value,
    routeStops: routeStops.value,
  };
  return runInSlices(assembleSnapshot(lists, request));
}

/** The feed does not tell LWB from KMB; the catalog's details do. */
export function createKmbFeed(connection: FeedConnection): CatalogFeed {
  return {
    feedId: 'kmb',
    isBulk: true,
    fetchSnapshot: ({ waitBeforeRequest, ...request }) =>
      fetchSnapshot({ ...connection, waitBeforeRequest }, request),
  };
}
