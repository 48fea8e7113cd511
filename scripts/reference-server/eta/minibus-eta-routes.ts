import type { LocalizedText } from '@/core/i18n/language';
import { MINUTE_MS } from '@/core/time/durations';

import {
  createEnvelopeReply,
  formatFeedTime,
  type ServerRoute,
} from '../server-route';
import {
  type EtaSource,
  formatTextFields,
  type PredictedVisit,
} from './eta-source';

const SCHEDULED_REMARK: LocalizedText = {
  en: 'Scheduled',
  'zh-Hant': '未開出',
  'zh-Hans': '未开出',
};

/** A visit with a remark is disabled, and then has no `eta` key. */
function formatStatus(
  { route, stopIndex, predictions, remark }: PredictedVisit,
  nowMs: number
): object {
  const call = {
    route_seq: route.direction === 'out' ? 1 : 2,
    stop_seq: stopIndex + 1,
    enabled: remark === null,
  };
  if (remark !== null) {
    return { ...call, ...formatTextFields('description', remark) };
  }
  const eta = predictions.map((prediction, index) => ({
    eta_seq: index + 1,
    diff: Math.round((prediction.arrivalAtMs - nowMs) / MINUTE_MS),
    timestamp: formatFeedTime(prediction.arrivalAtMs).replace('+', '.000+'),
    ...formatTextFields(
      'remarks',
      prediction.isScheduled ? SCHEDULED_REMARK : prediction.remark,
      null
    ),
  }));
  return { ...call, eta };
}

export function createMinibusEtaRoutes(source: EtaSource): ServerRoute[] {
  return [
    {
      service: 'minibus',
      pattern: /^\/eta\/stop\/(\d+)$/,
      createReply: ({ parameters: [stopId = ''], nowMs }) => {
        const rows = source.predictStop(stopId, nowMs).map((visit) => ({
          route_id: Number(visit.route.feedRouteId),
          ...formatStatus(visit, nowMs),
        }));
        return createEnvelopeReply('ETA-Stop', rows, nowMs);
      },
    },
    {
      service: 'minibus',
      pattern: /^\/eta\/route-stop\/(\d+)\/(\d+)$/,
      createReply: ({ parameters: [routeId, stopId = ''], nowMs }) => {
        const rows = source
          .predictStop(stopId, nowMs)
          .filter(({ route }) => route.feedRouteId === routeId)
          .map((visit) => formatStatus(visit, nowMs));
        return createEnvelopeReply('ETA-Route-Stop', rows, nowMs);
      },
    },
  ];
}
