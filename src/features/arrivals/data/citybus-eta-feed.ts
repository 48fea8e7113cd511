import { err, ok, type Result } from 'neverthrow';
import { type InferType, string } from 'yup';

import type { HttpClient, HttpError } from '@/core/http/http-client';
import type { FeedEndpoints } from '@/features/catalog/data/feed-endpoints';
import {
  sequenceSchema,
  textSchema,
} from '@/features/catalog/data/feeds/feed-schemas';
import {
  BOUNDS,
  DIRECTION_BY_BOUND,
} from '@/features/catalog/data/feeds/route-assembly';
import { getFeedStopId } from '@/features/catalog/domain/identifiers';
import type { Direction } from '@/features/catalog/domain/models';

import type {
  EtaFeed,
  EtaQuery,
  EtaReply,
  RouteVisit,
  VisitPredictions,
} from '../domain/eta-feed';
import {
  collectPredictions,
  createRemark,
  type EtaRow,
  type FetchedRows,
  fetchRows,
  parseTime,
  remarkFieldsSchema,
  selectVisitRows,
  timeSchema,
} from './eta-rows';

/** Marks the slots of a joint route that KMB's buses fill. */
const PLACEHOLDER_REMARKS = ['KMB Cycle', '九巴時段', '九巴时段'];

/** Both services share a host, so its other failures would only repeat. */
const FALLBACK_ERROR_KINDS: readonly HttpError['kind'][] = [
  'status',
  'malformed',
];

const rowSchema = remarkFieldsSchema.shape({
  route: string().required(),
  dir: string().oneOf(BOUNDS).required(),
  seq: sequenceSchema,
  eta: timeSchema,
  /** The batch service's remark, in the requested language. */
  rmk: textSchema,
});

interface CitybusRow extends EtaRow {
  readonly routeNumber: string;
  readonly direction: Direction;
  readonly stopSeq: number;
}

type RowsResult = Promise<Result<FetchedRows<CitybusRow>, HttpError>>;

function mapRow(row: InferType<typeof rowSchema>): CitybusRow {
  const remark = createRemark(row.rmk ?? row.rmk_en, row.rmk_tc, row.rmk_sc);
  return {
    routeNumber: row.route,
    direction: DIRECTION_BY_BOUND[row.dir],
    stopSeq: row.seq,
    arrivalAtMs: parseTime(row.eta),
    isScheduled: false,
    remark: remark && PLACEHOLDER_REMARKS.includes(remark.en) ? null : remark,
  };
}

function readVisit(
  rows: readonly CitybusRow[],
  visit: RouteVisit
): VisitPredictions {
  const { feedRouteId, direction, isCircular } = visit.route;
  // The direction code changes part of the way round a circular route.
  const routeRows = rows.filter(
    (row) =>
      row.routeNumber === feedRouteId &&
      (isCircular || row.direction === direction)
  );
  return collectPredictions(selectVisitRows(routeRows, visit));
}

export function createCitybusEtaFeed(
  httpClient: HttpClient,
  endpoints: Pick<FeedEndpoints, 'citybus' | 'citybusBatch'>
): EtaFeed {
  const fetchCitybusRows = (url: string): RowsResult =>
    fetchRows(httpClient, { url, schema: rowSchema, mapRow });

  /** Requests the required routes one at a time, until the first failure. */
  async function fetchRoutes({
    request,
    requiredVisits,
  }: EtaQuery): Promise<Result<EtaReply, HttpError>> {
    const stopUrl = `${endpoints.citybus}/eta/CTB/${getFeedStopId(request.visit.stopId)}`;
    const routeNumbers = new Set(
      requiredVisits.map(({ route }) => route.feedRouteId)
    );
    const rows: CitybusRow[] = [];
    let serverTimeMs: number | null = null;
    for (const routeNumber of routeNumbers) {
      const result = await fetchCitybusRows(`${stopUrl}/${routeNumber}`);
      if (result.isErr()) return err(result.error);
      rows.push(...result.value.rows);
      serverTimeMs = result.value.serverTimeMs;
    }
    return ok({
      serverTimeMs,
      hasRelativeTimes: false,
      readVisit: (visit) =>
        routeNumbers.has(visit.route.feedRouteId)
          ? readVisit(rows, visit)
          : undefined,
    });
  }

  /** The batch service is not Citybus's own, and can fail or be empty alone. */
  async function fetchStop(
    query: EtaQuery
  ): Promise<Result<EtaReply, HttpError>> {
    const feedStopId = getFeedStopId(query.request.visit.stopId);
    const language = query.language === 'en' ? 'en' : 'zh-hant';
    const result = await fetchCitybusRows(
      `${endpoints.citybusBatch}/stop-eta/CTB/${feedStopId}?lang=${language}`
    );
    const isFallbackRequired = result.match(
      ({ rows }) => rows.length === 0,
      ({ kind }) => FALLBACK_ERROR_KINDS.includes(kind)
    );
    if (isFallbackRequired) return fetchRoutes(query);
    return result.map(({ rows, serverTimeMs }) => ({
      serverTimeMs,
      hasRelativeTimes: false,
      readVisit: (visit) => readVisit(rows, visit),
    }));
  }

  return {
    fetchEtas: (query) =>
      query.request.kind === 'stop' ? fetchStop(query) : fetchRoutes(query),
  };
}
