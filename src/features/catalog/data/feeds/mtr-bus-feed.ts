import { err, ok, Result } from 'neverthrow';
import { parse } from 'papaparse';
import { type InferType, object, string } from 'yup';

import { groupByKey } from '../../domain/collections';
import { createStopId } from '../../domain/identifiers';
import {
  type Direction,
  REGULAR_SERVICE_TYPE,
  type Route,
  SPECIAL_SERVICE_TYPE,
  type Stop,
} from '../../domain/models';
import type {
  CatalogFeed,
  FeedConnection,
  SnapshotRequest,
  SnapshotResult,
} from './catalog-feed';
import { fetchListText, type FetchResult } from './feed-requests';
import {
  identifierSchema,
  latitudeSchema,
  longitudeSchema,
  sequenceSchema,
  textSchema,
} from './feed-schemas';
import { mapRows } from './map-rows';
import { findUnmatchedKeys, mergeStops } from './network-assembly';
import { createLocalizedName } from './normalize-name';
import {
  BOUNDS,
  DIRECTION_BY_BOUND,
  isCircularRoute,
  orientNames,
  type SequencedStop,
  type TerminusNames,
} from './route-assembly';

/** The older layout of both files has no `REFERENCE_ID`. */
const variantSchema = object({
  ROUTE_ID: identifierSchema,
  REFERENCE_ID: identifierSchema.optional(),
});

const routeRowSchema = variantSchema.shape({
  ROUTE_NAME_CHI: string().required(),
  ROUTE_NAME_ENG: string().required(),
  IS_CIRCULAR: textSchema,
  LINE_UP: textSchema,
  LINE_DOWN: textSchema,
});

const routeStopRowSchema = variantSchema.shape({
  DIRECTION: string().oneOf(BOUNDS).required(),
  STATION_SEQNO: sequenceSchema,
  STATION_ID: identifierSchema,
});

const stopRowSchema = object({
  STATION_ID: identifierSchema,
  STATION_LATITUDE: latitudeSchema,
  STATION_LONGITUDE: longitudeSchema,
  STATION_NAME_CHI: textSchema,
  STATION_NAME_ENG: textSchema,
});

interface Variant extends TerminusNames {
  readonly referenceId: string;
  readonly number: string;
  readonly isCircular: boolean;
  readonly lineIds: Readonly<Record<Direction, string | undefined>>;
}

interface RouteStop extends SequencedStop {
  readonly referenceId: string;
  readonly bound: (typeof BOUNDS)[number];
}

function getReferenceId(row: InferType<typeof variantSchema>): string {
  return row.REFERENCE_ID ?? row.ROUTE_ID;
}

function splitRouteName(name: string, separator: string): [string, string] {
  const [origin = name, ...rest] = name.split(separator);
  return [origin, rest.join(separator) || origin];
}

function mapRouteRow(row: InferType<typeof routeRowSchema>): Variant {
  const [originEn, destEn] = splitRouteName(row.ROUTE_NAME_ENG, ' to ');
  const [originZh, destZh] = splitRouteName(row.ROUTE_NAME_CHI, '至');
  return {
    referenceId: getReferenceId(row),
    number: row.ROUTE_ID,
    isCircular: row.IS_CIRCULAR === '1',
    lineIds: { out: row.LINE_UP || undefined, in: row.LINE_DOWN || undefined },
    originName: createLocalizedName(originEn, originZh),
    destName: createLocalizedName(destEn, destZh),
  };
}

function mapRouteStopRow(row: InferType<typeof routeStopRowSchema>): RouteStop {
  return {
    referenceId: getReferenceId(row),
    bound: row.DIRECTION,
    sequence: row.STATION_SEQNO,
    stopId: createStopId('mtrbus', row.STATION_ID),
  };
}

function mapStopRow(row: InferType<typeof stopRowSchema>): Stop {
  return {
    id: createStopId('mtrbus', row.STATION_ID),
    operatorId: 'mtrbus',
    name: createLocalizedName(row.STATION_NAME_ENG, row.STATION_NAME_CHI),
    lat: row.STATION_LATITUDE,
    lng: row.STATION_LONGITUDE,
  };
}

function createRoutes(
  variant: Variant,
  routeStops: readonly RouteStop[]
): Route[] {
  const { referenceId, number } = variant;
  return [...groupByKey(routeStops, (stop) => stop.bound)].map(
    ([bound, stops]) => {
      const direction = DIRECTION_BY_BOUND[bound];
      // These sequences skip numbers, so a gap is not a lost row.
      const stopIds = [...stops]
        .sort((a, b) => a.sequence - b.sequence)
        .map((stop) => stop.stopId);
      return {
        id: `mtrbus-${referenceId}-${direction}`,
        operatorId: 'mtrbus',
        number,
        direction,
        serviceType:
          referenceId === number ? REGULAR_SERVICE_TYPE : SPECIAL_SERVICE_TYPE,
        feedRouteId: number,
        feedLineId: variant.lineIds[direction],
        region: null,
        isCircular: variant.isCircular || isCircularRoute(variant, stopIds),
        ...orientNames(variant, direction),
        stopIds,
      };
    }
  );
}

function getRouteReferenceId({ id, direction }: Route): string {
  return id.slice('mtrbus-'.length, -`-${direction}`.length);
}

async function fetchCsvRows(
  connection: FeedConnection,
  path: string
): FetchResult<unknown[]> {
  return (await fetchListText(connection, path)).andThen((text) => {
    const { data, errors } = parse(text, {
      delimiter: ',',
      header: true,
      skipEmptyLines: true,
    });
    // A truncated CSV file still parses, but its last row is incomplete.
    const isTruncated = errors.some(({ row = 0 }) => row >= data.length - 1);
    return data.length === 0 || isTruncated
      ? err({
          kind: 'malformed' as const,
          message: `${path} is incomplete after ${data.length} rows`,
        })
      : ok(data);
  });
}

async function fetchSnapshot(
  connection: FeedConnection,
  { previous, nowMs }: SnapshotRequest
): Promise<SnapshotResult> {
  const routeRows = await fetchCsvRows(connection, '/mtr_bus_routes.csv');
  if (routeRows.isErr()) return err(routeRows.error);
  const stopRows = await fetchCsvRows(connection, '/mtr_bus_stops.csv');
  if (stopRows.isErr()) return err(stopRows.error);

  // Two passes keep a stop with invalid coordinates in its route's sequence.
  const tables = Result.combine([
    await mapRows(routeRows.value, routeRowSchema, mapRouteRow),
    await mapRows(stopRows.value, routeStopRowSchema, mapRouteStopRow),
    await mapRows(stopRows.value, stopRowSchema, mapStopRow),
  ]);
  if (tables.isErr()) return err(tables.error);

  const [variants, routeStops, stops] = tables.value;
  const variantsById = new Map(variants.map((row) => [row.referenceId, row]));
  const stopsByVariantId = groupByKey(routeStops, (stop) => stop.referenceId);
  return findUnmatchedKeys(
    new Set(variantsById.keys()),
    new Set(stopsByVariantId.keys())
  ).map((unmatchedIds) => {
    const routes = [
      ...[...variantsById].flatMap(([referenceId, variant]) =>
        createRoutes(variant, stopsByVariantId.get(referenceId) ?? [])
      ),
      ...(previous?.network.routes ?? []).filter((route) =>
        unmatchedIds.has(getRouteReferenceId(route))
      ),
    ];
    return {
      network: {
        feedId: 'mtrbus',
        fetchedAt: new Date(nowMs).toISOString(),
        stops: mergeStops(routes, stops, previous?.network),
        routes,
      },
      revisions: {},
    };
  });
}

export function createMtrBusFeed(connection: FeedConnection): CatalogFeed {
  return {
    feedId: 'mtrbus',
    isBulk: true,
    fetchSnapshot: ({ waitBeforeRequest, ...request }) =>
      fetchSnapshot({ ...connection, waitBeforeRequest }, request),
  };
}
