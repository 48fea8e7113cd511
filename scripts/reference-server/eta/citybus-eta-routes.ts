import type { LocalizedText } from '@/core/i18n/language';
import { getFeedStopId } from '@/features/catalog/domain/identifiers';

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

type FormatText = (
  destination: LocalizedText,
  remark: LocalizedText | null
) => object;

/** The second half of a circular route is answered as inbound. */
function getBound({ route, stopIndex }: PredictedVisit): 'O' | 'I' {
  const isSecondHalf = route.isCircular && stopIndex > route.stopIds.length / 2;
  return route.direction === 'in' || isSecondHalf ? 'I' : 'O';
}

/** A visit with no bus has no row, or one with an empty `eta` and a remark. */
function formatRows(
  visit: PredictedVisit,
  nowMs: number,
  formatText: FormatText
): object[] {
  const { route, predictions, remark } = visit;
  const slots = predictions.map((prediction) => ({
    eta: formatFeedTime(prediction.arrivalAtMs),
    remark: prediction.remark,
  }));
  if (slots.length === 0 && remark !== null) slots.push({ eta: '', remark });
  return slots.map((slot, index) => ({
    co: 'CTB',
    route: route.number,
    dir: getBound(visit),
    seq: visit.stopIndex + 1,
    stop: getFeedStopId(visit.stopId),
    eta_seq: index + 1,
    eta: slot.eta,
    ...formatText(route.destName, slot.remark),
    data_timestamp: formatFeedTime(nowMs),
  }));
}

export function createCitybusEtaRoutes(source: EtaSource): ServerRoute[] {
  return [
    {
      service: 'citybus',
      pattern: /^\/eta\/CTB\/(\w+)\/(\w+)$/,
      createReply: ({ parameters: [stopId = '', number], nowMs }) => {
        const rows = source
          .predictStop(stopId, nowMs)
          .filter(({ route }) => route.number === number)
          .flatMap((visit) =>
            formatRows(visit, nowMs, (destination, remark) => ({
              ...formatTextFields('dest', destination),
              ...formatTextFields('rmk', remark),
            }))
          );
        return createEnvelopeReply('ETA', rows, nowMs);
      },
    },
    {
      service: 'citybusBatch',
      pattern: /^\/stop-eta\/CTB\/(\w+)$/,
      createReply: ({ parameters: [stopId = ''], query, nowMs }) => {
        const language = query.get('lang') === 'zh-hant' ? 'zh-Hant' : 'en';
        const rows = source.predictStop(stopId, nowMs).flatMap((visit) =>
          formatRows(visit, nowMs, (destination, remark) => ({
            dest: destination[language],
            rmk: remark?.[language] ?? '',
            routeVariantName: null,
            departed: null,
            noGPS: null,
            wheelChair: null,
          }))
        );
        return createEnvelopeReply('StopETA', rows, nowMs);
      },
    },
  ];
}
