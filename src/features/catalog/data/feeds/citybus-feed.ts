import { err, ok } from 'neverthrow';
import { object } from 'yup';

import { parseJson, parseRows } from '@/core/http/parse-response';

import { groupByKey } from '../../domain/collections';
import { createStopId, getFeedStopId } from '../../domain/identifiers';
import type { Stop } from '../../domain/models';
import type {
  CatalogFeed,
  FeedConnection,
  FeedSnapshot,
  SnapshotRequest,
  SnapshotResult,
} from './catalog-feed';
import { isRouteStale, selectListings } from './citybus-rotation';
import {
  type CitybusListing,
  createCitybusRoutes,
  type StopIdsByDirection,
} from './citybus-routes';
import { getFeedDate } from './feed-date';
import {
  fetchBatch,
  fetchList,
  fetchRecord,
  type FetchResult,
  type RecordSource,
} from './feed-requests';
import {
  identifierSchema,
  listEnvelopeSchema,
  mapStopRow,
  mapTerminusNames,
  parseOptionalRecord,
  sequenceSchema,
  stopRowSchema,
  terminusNamesSchema,
} from './feed-schemas';
import { getServedStopIds, mergeStops } from './network-assembly';
import { getUnknownStopId, orderStopIds, orientNames } from './route-assembly';

const CONCURRENCY = 4;

const routeRowSchema = terminusNamesSchema.shape({ route: identifierSchema });

const routeStopRowSchema = object({
  seq: sequenceSchema,
  stop: identifierSchema,
});

/** The feed has no change marker, so a reply is valid for its day. */
interface Crawl extends RecordSource {
  readonly nowMs: number;
}

function fetchStopIds(crawl: Crawl, path: string): FetchResult<string[]> {
  return fetchRecord(crawl, {
    path,
    revision: getFeedDate(crawl.nowMs),
    parse: (text) =>
      parseJson(text, listEnvelopeSchema)
        .andThen(({ data }) => parseRows(data, routeStopRowSchema))
        .map((rows) =>
          orderStopIds(
            'ctb',
            rows.map(({ seq, stop }) => ({
              sequence: seq,
              stopId: createStopId('ctb', stop),
            }))
          )
        ),
  });
}

async function fetchStopLists(
  crawl: Crawl,
  routeNumber: string
): FetchResult<StopIdsByDirection> {
  const path = `/route-stop/CTB/${routeNumber}`;
  const outbound = await fetchStopIds(crawl, `${path}/outbound`);
  if (outbound.isErr()) return err(outbound.error);
  const inbound = await fetchStopIds(crawl, `${path}/inbound`);
  return inbound.map((stopIds) => ({ out: outbound.value, in: stopIds }));
}

function fetchStop(crawl: Crawl, stopId: string): FetchResult<Stop | null> {
  return fetchRecord(crawl, {
    path: `/stop/${getFeedStopId(stopId)}`,
    revision: getFeedDate(crawl.nowMs),
    parse: (text) =>
      parseOptionalRecord(text, stopRowSchema).map(
        (row) => row && mapStopRow('ctb', row)
      ),
  });
}

/** Fetches the routes of `listings` and their new stops into a snapshot. */
async function updateSnapshot(
  crawl: Crawl,
  { network, revisions }: FeedSnapshot,
  listings: readonly CitybusListing[]
): Promise<SnapshotResult> {
  const batchOptions = {
    concurrency: CONCURRENCY,
    canSkipKeys: network.routes.length > 0 && listings.length > 1,
  };
  const listsByListing = await fetchBatch(
    listings,
    (listing) => fetchStopLists(crawl, listing.number),
    batchOptions
  );
  if (listsByListing.isErr()) return err(listsByListing.error);

  const routesByNumber = new Map<string, typeof network.routes>(
    groupByKey(network.routes, (route) => route.number)
  );
  const newRevisions = { ...revisions };
  const listedStopIds = new Set<string>();
  for (const [listing, lists] of listsByListing.value) {
    const previousRoutes = routesByNumber.get(listing.number) ?? [];
    const routes = createCitybusRoutes(listing, lists, previousRoutes);
    routesByNumber.set(listing.number, routes);
    newRevisions[listing.number] = crawl.nowMs;
    for (const stopId of getServedStopIds(routes)) listedStopIds.add(stopId);
  }

  for (const stop of network.stops) listedStopIds.delete(stop.id);
  listedStopIds.delete(getUnknownStopId('ctb'));
  const stopsById = await fetchBatch(
    [...listedStopIds],
    (stopId) => fetchStop(crawl, stopId),
    batchOptions
  );
  if (stopsById.isErr()) return err(stopsById.error);

  const routes = [...routesByNumber.values()].flat();
  const stops = [...stopsById.value.values()].filter((stop) => stop !== null);
  return ok({
    network: { ...network, routes, stops: mergeStops(routes, stops, network) },
    revisions: newRevisions,
  });
}

async function fetchSnapshot(
  connection: FeedConnection,
  { previous, savedRouteIds, nowMs, responseCache }: SnapshotRequest
): Promise<SnapshotResult> {
  const listings = await fetchList(connection, {
    path: '/route/CTB',
    schema: routeRowSchema,
    mapRow: (row) => ({ number: row.route, ...mapTerminusNames(row) }),
  });
  if (listings.isErr()) return err(listings.error);

  const listedNumbers = new Set(listings.value.map(({ number }) => number));
  const base: FeedSnapshot = {
    network: {
      feedId: 'ctb',
      fetchedAt: new Date(nowMs).toISOString(),
      stops: previous?.network.stops ?? [],
      routes: (previous?.network.routes ?? []).filter(({ number }) =>
        listedNumbers.has(number)
      ),
    },
    revisions: Object.fromEntries(
      Object.entries(previous?.revisions ?? {}).filter(([number]) =>
        listedNumbers.has(number)
      )
    ),
  };
  return updateSnapshot(
    { ...connection, responseCache, nowMs },
    base,
    previous
      ? selectListings(listings.value, { previous, savedRouteIds, nowMs })
      : listings.value
  );
}

export function createCitybusFeed(connection: FeedConnection): CatalogFeed {
  return {
    feedId: 'ctb',
    isBulk: false,
    fetchSnapshot: ({ waitBeforeRequest, ...request }) =>
      fetchSnapshot({ ...connection, waitBeforeRequest }, request),
    routeUpdater: {
      isStale: isRouteStale,
      fetchRoute: async (previous, number, nowMs) => {
        const route = previous?.network.routes.find(
          (item) => item.number === number
        );
        if (!previous || !route) {
          return err({
            kind: 'malformed',
            message: `routeNumber ${number} is not in the catalog`,
          });
        }
        return updateSnapshot(
          { ...connection, responseCache: new Map(), nowMs },
          previous,
          [{ number, ...orientNames(route, route.direction) }]
        );
      },
    },
  };
}
