import type { LocalizedText } from '@/core/i18n/language';

import {
  createEnvelopeReply,
  formatFeedTime,
  type RouteReply,
  type ServerRoute,
} from '../server-route';
import {
  type EtaSource,
  formatTextFields,
  type PredictedVisit,
} from './eta-source';

const SCHEDULED_REMARK: LocalizedText = {
  en: 'Scheduled Bus',
  'zh-Hant': '原定班次',
  'zh-Hans': '原定班次',
};

/** A visit with no bus has one row with a null `eta`. */
function formatRows(
  { route, stopIndex, predictions, remark }: PredictedVisit,
  nowMs: number
): object[] {
  const slots = predictions.map((prediction) => ({
    eta: formatFeedTime(prediction.arrivalAtMs),
    ...formatTextFields(
      'rmk',
      prediction.isScheduled ? SCHEDULED_REMARK : prediction.remark
    ),
  }));
  const emptySlot = { eta: null, ...formatTextFields('rmk', remark) };
  return (slots.length > 0 ? slots : [emptySlot]).map((slot, index) => ({
    co: 'KMB',
    route: route.number,
    dir: route.direction === 'out' ? 'O' : 'I',
    service_type: Number(route.serviceType),
    seq: stopIndex + 1,
    ...formatTextFields('dest', route.destName),
    eta_seq: index + 1,
    ...slot,
    data_timestamp: formatFeedTime(nowMs),
  }));
}

function createReply(
  type: string,
  visits: readonly PredictedVisit[],
  nowMs: number
): RouteReply {
  const rows = visits.flatMap((visit) => formatRows(visit, nowMs));
  const { headers, body } = createEnvelopeReply(type, rows, nowMs);
  return { headers: { ...headers, 'cache-control': 'max-age=300' }, body };
}

export function createKmbEtaRoutes(source: EtaSource): ServerRoute[] {
  return [
    {
      service: 'kmb',
      pattern: /^\/stop-eta\/(\w+)$/,
      createReply: ({ parameters: [stopId = ''], nowMs }) =>
        createReply('StopETA', source.predictStop(stopId, nowMs), nowMs),
    },
    {
      service: 'kmb',
      pattern: /^\/eta\/(\w+)\/(\w+)\/(\d+)$/,
      createReply: ({ parameters: [stopId = '', number, type], nowMs }) => {
        const visits = source
          .predictStop(stopId, nowMs)
          .filter(
            ({ route }) => route.number === number && route.serviceType === type
          );
        return createReply('ETA', visits, nowMs);
      },
    },
    {
      service: 'kmb',
      pattern: /^\/route-eta\/(\w+)\/(\d+)$/,
      createReply: ({ parameters: [number = '', type], nowMs }) => {
        const visits = source
          .predictRoute(number, nowMs)
          .filter(({ route }) => route.serviceType === type);
        return createReply('RouteETA', visits, nowMs);
      },
    },
  ];
}
