import { err } from 'neverthrow';
import { array, boolean, type InferType, mixed, number, object } from 'yup';

import type { HttpClient } from '@/core/http/http-client';
import type { LocalizedText } from '@/core/i18n/language';
import {
  sequenceSchema,
  textSchema,
} from '@/features/catalog/data/feeds/feed-schemas';
import { mapRows } from '@/features/catalog/data/feeds/map-rows';
import { getMinibusDirection } from '@/features/catalog/data/feeds/route-assembly';
import { getFeedStopId } from '@/features/catalog/domain/identifiers';
import type { Direction } from '@/features/catalog/domain/models';

import type { EtaFeed, RouteVisit, VisitPredictions } from '../domain/eta-feed';
import {
  collectPredictions,
  createRemark,
  type EtaRow,
  fetchRows,
  parseTime,
  selectVisitRows,
  timeSchema,
} from './eta-rows';

const SCHEDULED_REMARK = 'Scheduled';

/** Stands in for a missing description, which would read as "no departures". */
const DISABLED_REMARK: LocalizedText = {
  en: 'Arrival times are suspended',
  'zh-Hant': '到站預報暫停',
  'zh-Hans': '到站预报暂停',
};

const routeStatusSchema = object({
  route_seq: number().oneOf([1, 2]).required(),
  stop_seq: sequenceSchema,
  enabled: boolean().required(),
  eta: array().nullable(),
  description_en: textSchema,
  description_tc: textSchema,
  description_sc: textSchema,
});

const stopStatusSchema = routeStatusSchema.shape({
  route_id: number().required(),
});

/** One route direction's call at the stop. */
interface MinibusCall {
  readonly feedRouteId: string;
  readonly direction: Direction;
  readonly stopSeq: number;
  readonly disabledRemark: LocalizedText | null;
  readonly unvalidatedEtas: readonly unknown[];
}

const etaSchema = object({
  call: mixed<MinibusCall>().required(),
  eta: object({
    timestamp: timeSchema.required(),
    remarks_en: textSchema,
    remarks_tc: textSchema,
    remarks_sc: textSchema,
  }).required(),
});

interface MinibusRow extends EtaRow {
  readonly call: MinibusCall;
}

function mapCall(
  status: InferType<typeof routeStatusSchema>,
  feedRouteId: string
): MinibusCall {
  const description = createRemark(
    status.description_en,
    status.description_tc,
    status.description_sc
  );
  return {
    feedRouteId,
    direction: getMinibusDirection(status.route_seq),
    stopSeq: status.stop_seq,
    disabledRemark: status.enabled ? null : (description ?? DISABLED_REMARK),
    unvalidatedEtas: status.eta ?? [],
  };
}

function mapEta({ call, eta }: InferType<typeof etaSchema>): MinibusRow {
  const isScheduled = eta.remarks_en === SCHEDULED_REMARK;
  return {
    call,
    arrivalAtMs: parseTime(eta.timestamp),
    isScheduled,
    remark: isScheduled
      ? null
      : createRemark(eta.remarks_en, eta.remarks_tc, eta.remarks_sc),
  };
}

function readVisit(
  calls: readonly MinibusCall[],
  rows: readonly MinibusRow[],
  visit: RouteVisit
): VisitPredictions {
  const routeCalls = calls.filter(
    ({ feedRouteId, direction }) =>
      feedRouteId === visit.route.feedRouteId &&
      direction === visit.route.direction
  );
  const visitCalls = selectVisitRows(routeCalls, visit);
  const remark = visitCalls[0]?.disabledRemark;
  return remark
    ? { predictions: [], remark }
    : collectPredictions(rows.filter(({ call }) => visitCalls.includes(call)));
}

export function createMinibusEtaFeed(
  httpClient: HttpClient,
  baseUrl: string
): EtaFeed {
  return {
    fetchEtas: async ({ request: { kind, visit } }) => {
      const { feedRouteId } = visit.route;
      const feedStopId = getFeedStopId(visit.stopId);
      const calls = await (kind === 'stop'
        ? fetchRows(httpClient, {
            url: `${baseUrl}/eta/stop/${feedStopId}`,
            schema: stopStatusSchema,
            mapRow: (status) => mapCall(status, String(status.route_id)),
          })
        : fetchRows(httpClient, {
            url: `${baseUrl}/eta/route-stop/${feedRouteId}/${feedStopId}`,
            schema: routeStatusSchema,
            mapRow: (status) => mapCall(status, feedRouteId),
          }));
      if (calls.isErr()) return err(calls.error);

      const callEtas = calls.value.rows.flatMap((call) =>
        call.unvalidatedEtas.map((eta) => ({ call, eta }))
      );
      return (await mapRows(callEtas, etaSchema, mapEta)).map((rows) => ({
        serverTimeMs: calls.value.serverTimeMs,
        hasRelativeTimes: false,
        readVisit: (answeredVisit) =>
          readVisit(calls.value.rows, rows, answeredVisit),
      }));
    },
  };
}
