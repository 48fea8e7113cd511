import { object, string } from 'yup';

import type { Language } from '@/core/i18n/language';
import { SECOND_MS } from '@/core/time/durations';
import { getFeedStopId } from '@/features/catalog/domain/identifiers';

import {
  createJsonReply,
  formatFeedTime,
  type ServerRoute,
} from '../server-route';
import type { EtaSource, PredictedVisit } from './eta-source';

const NO_ARRIVAL_SECONDS = 108_000;
const DWELL_SECONDS = 12;

const requestSchema = object({
  language: string().oneOf(['en', 'zh']).required(),
  routeName: string().required(),
});

/** A visit with a remark is a suspended stop, which still lists its buses. */
function formatStop(
  { route, stopId, stopIndex, predictions, remark }: PredictedVisit,
  language: Language,
  nowMs: number
): object {
  const isLastStop = stopIndex === route.stopIds.length - 1;
  const bus = predictions.map((prediction, index) => {
    const seconds = Math.round((prediction.arrivalAtMs - nowMs) / SECOND_MS);
    const [arrivalSeconds, departureSeconds] =
      stopIndex === 0
        ? [NO_ARRIVAL_SECONDS, seconds]
        : [seconds, isLastStop ? 0 : seconds + DWELL_SECONDS];
    return {
      arrivalTimeInSecond: String(arrivalSeconds),
      departureTimeInSecond: String(departureSeconds),
      busId: String(300 + index),
      busLocation: { latitude: 0, longitude: 0 },
      busRemark: prediction.remark?.[language] ?? null,
      isDelayed: '0',
      isScheduled: prediction.isScheduled ? '1' : '0',
      lineRef: `${route.number}_${route.direction}`,
    };
  });
  return {
    bus,
    busStopId: getFeedStopId(stopId),
    busStopRemark: remark?.[language] ?? null,
    isSuspended: remark === null ? '0' : '1',
  };
}

export function createMtrBusEtaRoutes(source: EtaSource): ServerRoute[] {
  return [
    {
      service: 'mtrBusSchedule',
      method: 'POST',
      pattern: /^\/getSchedule$/,
      createReply: ({ body, nowMs }) => {
        const request = requestSchema.validateSync(JSON.parse(body));
        const language = request.language === 'zh' ? 'zh-Hant' : 'en';
        const visits = source.predictRoute(request.routeName, nowMs);
        const stopVisits = visits.filter(
          (visit) =>
            visit === visits.find(({ stopId }) => stopId === visit.stopId)
        );
        const isKnownRoute = visits.length > 0;
        return createJsonReply({
          appRefreshTimeInSecond: '60',
          busStop: stopVisits.map((visit) =>
            formatStop(visit, language, nowMs)
          ),
          routeName: request.routeName,
          routeStatus: isKnownRoute ? '0' : '1',
          routeStatusRemarkTitle: isKnownRoute ? null : 'Non-service hours',
          routeStatusTime: formatFeedTime(nowMs)
            .slice(0, 16)
            .replaceAll('-', '/')
            .replace('T', ' '),
          status: '0',
        });
      },
    },
  ];
}
