import { createHash } from 'node:crypto';

import { DAY_MS } from '@/core/time/durations';
import { groupByKey } from '@/features/catalog/domain/collections';

import type {
  ReferenceCalendar,
  ReferenceHeadway,
  ReferenceNetwork,
  ReferenceRoute,
} from '../reference-network';
import {
  createEnvelopeReply,
  formatFeedTime,
  type ServerRoute,
} from '../server-route';
import { createNameFields } from './feed-rows';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const FIRST_UPDATE_MS = Date.parse('2021-01-01T00:00:00+08:00');
const UPDATE_PERIOD_MS = 1_800 * DAY_MS;

/** Derives the date from the content, so that it changes with the record. */
function getLastUpdateDate(record: unknown): string {
  const hash = createHash('md5').update(JSON.stringify(record)).digest();
  return formatFeedTime(
    FIRST_UPDATE_MS + (hash.readUIntBE(0, 6) % UPDATE_PERIOD_MS)
  );
}

/** The feed wraps times after midnight, where the reference can exceed 24:00. */
function formatHeadwayTime(time: string): string {
  const hours = Number(time.slice(0, 2)) % 24;
  return `${String(hours).padStart(2, '0')}${time.slice(2)}:00`;
}

function createHeadwayRow(
  { serviceId, start, end, headwaySeconds }: ReferenceHeadway,
  { serviceDays }: ReferenceCalendar
): object {
  const weekdays = serviceDays[serviceId] ?? [];
  return {
    weekdays: WEEKDAYS_FROM_MONDAY.map((day) => weekdays.includes(day)),
    public_holiday: weekdays.includes(0),
    start_time: formatHeadwayTime(start),
    end_time: end && formatHeadwayTime(end),
    frequency: headwaySeconds && headwaySeconds / 60,
    frequency_upper: null,
  };
}

function createRouteRows(
  records: readonly ReferenceRoute[],
  calendar: ReferenceCalendar
): object[] {
  const recordsById = groupByKey(records, (record) => record.gmb?.routeId);
  return [...recordsById].map(([routeId, directions]) => {
    const isRegular = directions.some((record) => record.serviceType === 1);
    return {
      route_id: routeId,
      region: directions[0]?.gmb?.region,
      route_code: directions[0]?.number,
      description_en: isRegular ? 'Normal Route' : 'Special Departure',
      description_tc: isRegular ? '正常班次' : '特別班次',
      directions: directions.map((record) => ({
        route_seq: record.gmb?.routeSeq,
        ...createNameFields('orig', record.origin),
        ...createNameFields('dest', record.destination),
        headways: record.headways.map((row) => createHeadwayRow(row, calendar)),
      })),
    };
  });
}

function createEndpoint(
  type: string,
  pattern: RegExp,
  createData: (key: string) => unknown
): ServerRoute {
  return {
    service: 'minibus',
    pattern,
    createReply: ({ parameters: [key = ''], nowMs }) =>
      createEnvelopeReply(type, createData(key), nowMs),
  };
}

export function createMinibusCatalogRoutes({
  stops,
  routes,
  calendar,
}: ReferenceNetwork): ServerRoute[] {
  const stopsById = new Map(stops.map((stop) => [stop.stopId, stop]));
  const recordsById = groupByKey(routes, ({ gmb }) => `${gmb?.routeId}`);
  const recordsByCode = groupByKey(
    routes,
    ({ gmb, number }) => `${gmb?.region}/${number}`
  );
  const recordsByDirection = new Map(
    routes.map((route) => [
      `${route.gmb?.routeId}/${route.gmb?.routeSeq}`,
      route,
    ])
  );

  const listCodes = (region: string): string[] => [
    ...new Set(
      routes
        .filter((route) => route.gmb?.region === region)
        .map((route) => route.number)
    ),
  ];
  const createRouteStopRows = (route: ReferenceRoute | undefined): object[] =>
    (route?.stopIds ?? []).map((stopId, index) => ({
      stop_seq: index + 1,
      stop_id: Number(stopId),
      ...createNameFields(
        'name',
        stopsById.get(stopId)?.name ?? { en: '', zh: '' }
      ),
    }));

  return [
    createEndpoint('Routes-All', /^\/route$/, () => ({
      routes: {
        HKI: listCodes('HKI'),
        KLN: listCodes('KLN'),
        NT: listCodes('NT'),
      },
    })),
    createEndpoint('Route', /^\/route\/(\d+|\w+\/\w+)$/, (key) =>
      createRouteRows(
        recordsById.get(key) ?? recordsByCode.get(key) ?? [],
        calendar
      )
    ),
    createEndpoint('Route-Stop', /^\/route-stop\/(\d+\/\d)$/, (key) => ({
      route_stops: createRouteStopRows(recordsByDirection.get(key)),
    })),
    createEndpoint('Stop', /^\/stop\/(\d+)$/, (stopId) => {
      const stop = stopsById.get(stopId);
      if (stop === undefined) return {};
      const wgs84 = { latitude: stop.lat, longitude: stop.lng };
      return { coordinates: { wgs84 }, enabled: true };
    }),
    createEndpoint('Last-Update', /^\/last-update\/route$/, () =>
      [...recordsById].map(([routeId, records]) => ({
        route_id: Number(routeId),
        last_update_date: getLastUpdateDate(createRouteRows(records, calendar)),
      }))
    ),
    createEndpoint('Last-Update', /^\/last-update\/route-stop$/, () =>
      routes.map((route) => ({
        route_id: route.gmb?.routeId,
        route_seq: route.gmb?.routeSeq,
        last_update_date: getLastUpdateDate(createRouteStopRows(route)),
      }))
    ),
    createEndpoint('Last-Update', /^\/last-update\/stop$/, () =>
      stops.map(({ stopId, lat, lng }) => ({
        stop_id: Number(stopId),
        last_update_date: getLastUpdateDate([lat, lng]),
      }))
    ),
  ];
}
