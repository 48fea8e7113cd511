import { unparse } from 'papaparse';

import { groupByKey } from '@/features/catalog/domain/collections';

import type { ReferenceNetwork, ReferenceRoute } from '../reference-network';
import type { RouteReply, ServerRoute } from '../server-route';

const BYTE_ORDER_MARK = '\ufeff';

function createCsvReply(rows: readonly object[]): RouteReply {
  return {
    headers: { 'content-type': 'text/csv' },
    body: `${BYTE_ORDER_MARK}${unparse([...rows])}\r\n`,
  };
}

function getReferenceId({ number, serviceType }: ReferenceRoute): string {
  return serviceType === 1 ? number : `${number}-${serviceType - 1}`;
}

/** A row describes the outbound direction of its variant. */
function createRouteRows(records: readonly ReferenceRoute[]): object[] {
  const outbound = records.find((record) => record.bound === 'O');
  const record = outbound ?? records[0];
  if (record === undefined) return [];
  const [origin, destination] = outbound
    ? [record.origin, record.destination]
    : [record.destination, record.origin];
  return [
    {
      ROUTE_ID: record.number,
      ROUTE_NAME_CHI: `${origin.zh}至${destination.zh}`,
      ROUTE_NAME_ENG: `${origin.en} to ${destination.en}`,
      IS_CIRCULAR: destination.en.includes('Circular') ? 1 : 0,
      REFERENCE_ID: getReferenceId(record),
    },
  ];
}

export function createMtrBusCatalogRoutes({
  stops,
  routes,
}: ReferenceNetwork): ServerRoute[] {
  const stopsById = new Map(stops.map((stop) => [stop.stopId, stop]));

  const createStopRows = (route: ReferenceRoute): object[] =>
    route.stopIds.map((stopId, index) => ({
      ROUTE_ID: route.number,
      DIRECTION: route.bound,
      STATION_SEQNO: index + 1,
      STATION_ID: stopId,
      STATION_LATITUDE: stopsById.get(stopId)?.lat,
      STATION_LONGITUDE: stopsById.get(stopId)?.lng,
      STATION_NAME_CHI: stopsById.get(stopId)?.name.zh,
      STATION_NAME_ENG: stopsById.get(stopId)?.name.en,
      REFERENCE_ID: getReferenceId(route),
    }));

  return [
    {
      service: 'mtrBusCatalog',
      pattern: /^\/mtr_bus_routes\.csv$/,
      createReply: () =>
        createCsvReply(
          [...groupByKey(routes, getReferenceId).values()].flatMap(
            createRouteRows
          )
        ),
    },
    {
      service: 'mtrBusCatalog',
      pattern: /^\/mtr_bus_stops\.csv$/,
      createReply: () => createCsvReply(routes.flatMap(createStopRows)),
    },
  ];
}
