import { err, type Result } from 'neverthrow';
import { object, type Schema, string } from 'yup';

import type {
  HttpClient,
  HttpError,
  HttpRequest,
  HttpResponse,
} from '@/core/http/http-client';
import { parseJson } from '@/core/http/parse-response';
import type { LocalizedText } from '@/core/i18n/language';
import {
  listEnvelopeSchema,
  textSchema,
} from '@/features/catalog/data/feeds/feed-schemas';
import { mapRows } from '@/features/catalog/data/feeds/map-rows';

import type { RouteVisit, VisitPredictions } from '../domain/eta-feed';

/** The largest real reply, for a whole route, has about 100,000 characters. */
export const MAX_ETA_RESPONSE_LENGTH = 1_000_000;

/** A time without an offset would be read in the phone's zone. */
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

/** One row of a reply, without the feed's field names. */
export interface EtaRow {
  /** Null for a row that only gives a remark. */
  readonly arrivalAtMs: number | null;
  readonly isScheduled: boolean;
  readonly isFinalBus?: boolean;
  readonly remark: LocalizedText | null;
}

export interface FetchedRows<Row> {
  readonly rows: readonly Row[];
  readonly serverTimeMs: number | null;
}

/** The feeds send null or `""` where they have no time. */
export const timeSchema = string()
  .nullable()
  .defined()
  .test(
    'time',
    '${path} must be an ISO time with an offset',
    (time) =>
      !time || (ISO_TIME_PATTERN.test(time) && !Number.isNaN(Date.parse(time)))
  );

export const remarkFieldsSchema = object({
  rmk_en: textSchema,
  rmk_tc: textSchema,
  rmk_sc: textSchema,
});

export function parseTime(time: string | null): number | null {
  return time ? Date.parse(time) : null;
}

type OptionalText = string | null | undefined;

/** Fills each missing language from another. Returns null if all are empty. */
export function createRemark(
  english: OptionalText,
  traditional?: OptionalText,
  simplified?: OptionalText
): LocalizedText | null {
  const chinese = traditional?.trim() || simplified?.trim();
  const en = english?.trim() || chinese;
  if (!en) return null;
  return {
    en,
    'zh-Hant': chinese || en,
    'zh-Hans': simplified?.trim() || chinese || en,
  };
}

export function sendEtaRequest(
  httpClient: HttpClient,
  request: HttpRequest
): Promise<Result<HttpResponse, HttpError>> {
  return httpClient.send({
    ...request,
    maxResponseLength: MAX_ETA_RESPONSE_LENGTH,
  });
}

interface RowsRequest<FeedRow, Row> {
  readonly url: string;
  readonly schema: Schema<FeedRow>;
  readonly mapRow: (row: FeedRow) => Row;
}

/** Fetches the `data` array that KMB, Citybus and the minibus feed send. */
export async function fetchRows<FeedRow, Row>(
  httpClient: HttpClient,
  { url, schema, mapRow }: RowsRequest<FeedRow, Row>
): Promise<Result<FetchedRows<Row>, HttpError>> {
  const response = await sendEtaRequest(httpClient, { url });
  if (response.isErr()) return err(response.error);
  const { text, serverTimeMs } = response.value;
  const envelope = parseJson(text, listEnvelopeSchema);
  if (envelope.isErr()) return err(envelope.error);
  const rows = await mapRows(envelope.value.data, schema, mapRow);
  return rows.map((value) => ({ rows: value, serverTimeMs }));
}

export function getSequenceDistance(
  stopSeq: number,
  stopIndex: number
): number {
  return Math.abs(stopSeq - (stopIndex + 1));
}

/**
 * Keeps the rows of one stop that belong to `visit`. A feed's numbering can
 * differ from the stop list, so it only chooses between two visits of the stop.
 */
export function selectVisitRows<Row extends { readonly stopSeq: number }>(
  rows: readonly Row[],
  { route, stopId, stopIndex }: RouteVisit
): Row[] {
  return rows.filter(({ stopSeq }) =>
    route.stopIds.every(
      (otherStopId, otherIndex) =>
        otherStopId !== stopId ||
        getSequenceDistance(stopSeq, stopIndex) <=
          getSequenceDistance(stopSeq, otherIndex)
    )
  );
}

export function collectPredictions(rows: readonly EtaRow[]): VisitPredictions {
  const remarkRow = rows.find(
    ({ arrivalAtMs, remark }) => arrivalAtMs === null && remark !== null
  );
  return {
    predictions: rows.flatMap(
      ({ arrivalAtMs, isScheduled, isFinalBus, remark }) =>
        arrivalAtMs === null
          ? []
          : [{ arrivalAtMs, isScheduled, isFinalBus, remark }]
    ),
    remark: remarkRow?.remark ?? null,
  };
}
