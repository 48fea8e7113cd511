import { err } from 'neverthrow';
import { array, type InferType, number, object, string } from 'yup';

import type { HttpClient } from '@/core/http/http-client';
import { parseJson } from '@/core/http/parse-response';
import type { LocalizedText } from '@/core/i18n/language';
import { DAY_MS, SECOND_MS } from '@/core/time/durations';
import { textSchema } from '@/features/catalog/data/feeds/feed-schemas';
import { mapRows } from '@/features/catalog/data/feeds/map-rows';
import { getFeedStopId } from '@/features/catalog/domain/identifiers';
import type { Route } from '@/features/catalog/domain/models';

import type { EtaFeed, VisitPredictions } from '../domain/eta-feed';
import { createRemark, sendEtaRequest } from './eta-rows';

/** The arrival time at a first stop, where only the departure has a meaning. */
const NO_ARRIVAL_SECONDS = 108_000;
const DAY_SECONDS = DAY_MS / SECOND_MS;

const SUSPENDED_REMARK: LocalizedText = {
  en: 'This stop is suspended',
  'zh-Hant': '此站暫停使用',
  'zh-Hans': '此站暂停使用',
};

const DELAYED_REMARK: LocalizedText = {
  en: 'Delayed',
  'zh-Hant': '班次延誤',
  'zh-Hans': '班次延误',
};

const flagSchema = string().oneOf(['0', '1']);

const scheduleSchema = object({
  busStop: array().required(),
  routeStatusRemarkTitle: textSchema,
});

const stopSchema = object({
  busStopId: string().required(),
  bus: array().required(),
  isSuspended: flagSchema.required(),
  busStopRemark: textSchema,
});

const stopBusSchema = object({
  busStopId: string().required(),
  bus: object({
    arrivalTimeInSecond: number().min(-DAY_SECONDS).required(),
    departureTimeInSecond: number()
      .min(-DAY_SECONDS)
      .max(DAY_SECONDS * 2)
      .required(),
    isScheduled: flagSchema.required(),
    isDelayed: flagSchema.nullable(),
    busRemark: textSchema,
    lineRef: textSchema,
  }).required(),
});

interface MtrBus {
  readonly feedStopId: string;
  readonly remainingSeconds: number;
  readonly isScheduled: boolean;
  readonly variantRouteId: string | undefined;
  readonly remark: LocalizedText | null;
}

interface MtrSchedule {
  readonly stops: readonly InferType<typeof stopSchema>[];
  readonly buses: readonly MtrBus[];
  readonly routeRemark: LocalizedText | null;
}

function mapBus(
  { busStopId, bus }: InferType<typeof stopBusSchema>,
  variants: readonly Route[]
): MtrBus {
  const isFirstStop = bus.arrivalTimeInSecond >= NO_ARRIVAL_SECONDS;
  const hasLeft =
    bus.arrivalTimeInSecond === 0 && bus.departureTimeInSecond < 0;
  return {
    feedStopId: busStopId,
    remainingSeconds:
      isFirstStop || hasLeft
        ? bus.departureTimeInSecond
        : bus.arrivalTimeInSecond,
    isScheduled: bus.isScheduled === '1',
    variantRouteId: variants.find(
      ({ feedLineId }) => feedLineId !== undefined && feedLineId === bus.lineRef
    )?.id,
    remark:
      createRemark(bus.busRemark) ??
      (bus.isDelayed === '1' ? DELAYED_REMARK : null),
  };
}

function readStop(
  { stops, buses, routeRemark }: MtrSchedule,
  feedStopId: string,
  receivedAtMs: number
): VisitPredictions {
  const stop = stops.find(({ busStopId }) => busStopId === feedStopId);
  const stopRemark = createRemark(stop?.busStopRemark);
  // A suspended stop still lists buses, which do not call there.
  if (stop?.isSuspended === '1') {
    return { predictions: [], remark: stopRemark ?? SUSPENDED_REMARK };
  }
  return {
    predictions: buses
      .filter((bus) => bus.feedStopId === feedStopId)
      .map(({ remainingSeconds, isScheduled, variantRouteId, remark }) => ({
        arrivalAtMs: receivedAtMs + remainingSeconds * SECOND_MS,
        isScheduled,
        variantRouteId,
        remark,
      })),
    remark: stopRemark ?? routeRemark,
  };
}

export function createMtrBusEtaFeed(
  httpClient: HttpClient,
  baseUrl: string
): EtaFeed {
  return {
    fetchEtas: async ({ request, catalog, language }) => {
      const response = await sendEtaRequest(httpClient, {
        url: `${baseUrl}/getSchedule`,
        body: {
          language: language === 'en' ? 'en' : 'zh',
          routeName: request.visit.route.feedRouteId,
        },
      });
      if (response.isErr()) return err(response.error);
      const body = parseJson(response.value.text, scheduleSchema);
      if (body.isErr()) return err(body.error);
      const stops = await mapRows(body.value.busStop, stopSchema, (row) => row);
      if (stops.isErr()) return err(stops.error);
      const stopBuses = stops.value.flatMap(({ busStopId, bus: buses }) =>
        buses.map((bus: unknown) => ({ busStopId, bus }))
      );
      const variants = catalog.getRoutesByNumber(request.visit.route.number);
      const buses = await mapRows(stopBuses, stopBusSchema, (row) =>
        mapBus(row, variants)
      );

      return buses.map((validBuses) => {
        const schedule = {
          stops: stops.value,
          buses: validBuses,
          routeRemark: createRemark(body.value.routeStatusRemarkTitle),
        };
        return {
          serverTimeMs: response.value.serverTimeMs,
          hasRelativeTimes: true,
          readVisit: ({ stopId }, receivedAtMs) =>
            readStop(schedule, getFeedStopId(stopId), receivedAtMs),
        };
      });
    },
  };
}
