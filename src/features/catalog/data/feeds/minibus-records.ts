import { array, type InferType, number, object, string } from 'yup';

import type { Coordinates } from '@/core/geo/coordinates';
import { parseJson, parseRows } from '@/core/http/parse-response';
import type { LocalizedText } from '@/core/i18n/language';

import { createStopId, getFeedStopId } from '../../domain/identifiers';
import {
  type HeadwayBand,
  type MinibusRegion,
  REGULAR_SERVICE_TYPE,
  type Route,
  SPECIAL_SERVICE_TYPE,
} from '../../domain/models';
import {
  fetchListText,
  fetchRecord,
  type FetchResult,
  type RecordSource,
} from './feed-requests';
import {
  identifierSchema,
  latitudeSchema,
  listEnvelopeSchema,
  longitudeSchema,
  mapStopName,
  mapTerminusNames,
  parseOptionalRecord,
  sequenceSchema,
  stopNameSchema,
  terminusNamesSchema,
  textSchema,
} from './feed-schemas';
import { mapMinibusHeadways } from './minibus-headways';
import { getMinibusDirection, type SequencedStop } from './route-assembly';

const REGIONS: readonly MinibusRegion[] = ['HKI', 'KLN', 'NT'];

const routeCodesEnvelopeSchema = object({
  data: object({
    routes: object({
      HKI: array().min(1).required(),
      KLN: array().min(1).required(),
      NT: array().min(1).required(),
    }),
  }),
});

const routeRowSchema = object({
  route_id: identifierSchema,
  region: string().oneOf(REGIONS).required(),
  route_code: identifierSchema,
  description_tc: textSchema,
  directions: array().required(),
});

const directionRowSchema = terminusNamesSchema.shape({
  route_seq: number().oneOf([1, 2]).required(),
  headways: array().nullable(),
});

const routeStopsEnvelopeSchema = object({
  data: object({ route_stops: array().required() }),
});

const routeStopRowSchema = stopNameSchema.shape({
  stop_seq: sequenceSchema,
  stop_id: identifierSchema,
});

const stopRecordSchema = object({
  coordinates: object({
    wgs84: object({ latitude: latitudeSchema, longitude: longitudeSchema }),
  }),
});

/** One direction of a route id, before its stops are fetched. */
export interface MinibusListing {
  readonly route: Omit<Route, 'stopIds' | 'isCircular'>;
  readonly routeSequence: number;
  readonly timetable: readonly HeadwayBand[];
}

/** The feed names a stop on each route, and not in the stop's own record. */
export interface MinibusRouteStop extends SequencedStop {
  readonly name: LocalizedText;
}

export interface MinibusCrawl extends RecordSource {
  /** Identifies the feed's state, and so the cached replies that are valid. */
  readonly revision: string;
}

function mapRouteRow(row: InferType<typeof routeRowSchema>): MinibusListing[] {
  // The English description of a regular service has many wordings.
  const isRegular = row.description_tc?.includes('正常');
  return parseRows(row.directions, directionRowSchema)
    .unwrapOr([])
    .map((direction) => ({
      route: {
        id: `gmb-${row.route_id}-${direction.route_seq}`,
        operatorId: 'gmb',
        number: row.route_code,
        direction: getMinibusDirection(direction.route_seq),
        serviceType: isRegular ? REGULAR_SERVICE_TYPE : SPECIAL_SERVICE_TYPE,
        feedRouteId: row.route_id,
        region: row.region,
        ...mapTerminusNames(direction),
      },
      routeSequence: direction.route_seq,
      timetable: mapMinibusHeadways(direction.headways ?? []),
    }));
}

/** Fetches the `{region}/{code}` key of every route. */
export async function fetchRouteKeys(
  crawl: MinibusCrawl
): FetchResult<string[]> {
  return (await fetchListText(crawl, '/route'))
    .andThen((text) => parseJson(text, routeCodesEnvelopeSchema))
    .map(({ data }) =>
      REGIONS.flatMap((region) =>
        parseRows(data.routes[region], identifierSchema)
          .unwrapOr([])
          .map((code) => `${region}/${code}`)
      )
    );
}

/** @param routeKey - A route id, or `{region}/{code}` for all its variants. */
export function fetchListings(
  crawl: MinibusCrawl,
  routeKey: string
): FetchResult<MinibusListing[]> {
  return fetchRecord(crawl, {
    path: `/route/${routeKey}`,
    revision: crawl.revision,
    parse: (text) =>
      parseJson(text, listEnvelopeSchema)
        .andThen(({ data }) => parseRows(data, routeRowSchema))
        .map((rows) => rows.flatMap(mapRouteRow)),
  });
}

export function fetchRouteStops(
  crawl: MinibusCrawl,
  { route, routeSequence }: MinibusListing
): FetchResult<MinibusRouteStop[]> {
  return fetchRecord(crawl, {
    path: `/route-stop/${route.feedRouteId}/${routeSequence}`,
    revision: crawl.revision,
    parse: (text) =>
      parseJson(text, routeStopsEnvelopeSchema)
        .andThen(({ data }) => parseRows(data.route_stops, routeStopRowSchema))
        .map((rows) =>
          rows.map((row) => ({
            sequence: row.stop_seq,
            stopId: createStopId('gmb', row.stop_id),
            name: mapStopName(row),
          }))
        ),
  });
}

/** Resolves to null for a stop that has no record or no valid position. */
export function fetchStopPosition(
  crawl: MinibusCrawl,
  stopId: string
): FetchResult<Coordinates | null> {
  return fetchRecord(crawl, {
    path: `/stop/${getFeedStopId(stopId)}`,
    revision: crawl.revision,
    parse: (text) =>
      parseOptionalRecord(text, stopRecordSchema).map(
        (record) =>
          record && {
            lat: record.coordinates.wgs84.latitude,
            lng: record.coordinates.wgs84.longitude,
          }
      ),
  });
}
