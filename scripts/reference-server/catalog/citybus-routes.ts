import { groupByKey } from '@/features/catalog/domain/collections';

import type { ReferenceNetwork, ReferenceRoute } from '../reference-network';
import {
  createEnvelopeReply,
  formatFeedTime,
  type ServerRoute,
} from '../server-route';
import { createNameFields, createStopRow } from './feed-rows';

/** The real halves of a circular route share a median of seven stops. */
const LOOP_OVERLAP_COUNT = 7;

type Bound = ReferenceRoute['bound'];

function findListedRecord(
  records: readonly ReferenceRoute[],
  bound: Bound
): ReferenceRoute | undefined {
  return records.find((record) => record.isFeedRoute && record.bound === bound);
}

/**
 * Returns the list that the feed publishes. The reference data cuts the overlap
 * from some circular routes, so this restores it from their whole trip.
 */
function getListedStopIds(
  records: readonly ReferenceRoute[],
  bound: Bound
): readonly string[] {
  const stopIds = findListedRecord(records, bound)?.stopIds ?? [];
  const [firstInboundId] = findListedRecord(records, 'I')?.stopIds ?? [];
  if (bound === 'I' || !firstInboundId || stopIds.includes(firstInboundId)) {
    return stopIds;
  }
  const trip = records.find((record) => record.bound === 'OI')?.stopIds ?? [];
  const outboundEndIndex = trip.indexOf(stopIds.at(-1) ?? '');
  const inboundStartIndex = trip.indexOf(firstInboundId);
  if (outboundEndIndex < 0 || inboundStartIndex < outboundEndIndex) {
    return stopIds;
  }
  return [
    ...stopIds,
    ...trip.slice(outboundEndIndex + 1, inboundStartIndex + LOOP_OVERLAP_COUNT),
  ];
}

/** A row describes the outbound direction, even of an inbound-only route. */
function createRouteRows(records: readonly ReferenceRoute[]): object[] {
  const outbound = findListedRecord(records, 'O');
  const record = outbound ?? findListedRecord(records, 'I');
  if (record === undefined) return [];
  return [
    {
      co: 'CTB',
      route: record.number,
      ...createNameFields(outbound ? 'orig' : 'dest', record.origin),
      ...createNameFields(outbound ? 'dest' : 'orig', record.destination),
    },
  ];
}

export function createCitybusCatalogRoutes({
  stops,
  routes,
}: ReferenceNetwork): ServerRoute[] {
  const recordsByNumber = groupByKey(routes, (route) => route.number);
  const stopsById = new Map(stops.map((stop) => [stop.stopId, stop]));
  return [
    {
      service: 'citybus',
      pattern: /^\/route\/CTB$/,
      createReply: ({ nowMs }) => {
        const rows = [...recordsByNumber.values()].flatMap(createRouteRows);
        return createEnvelopeReply('RouteList', rows, nowMs);
      },
    },
    {
      service: 'citybus',
      pattern: /^\/route-stop\/CTB\/(\w+)\/(outbound|inbound)$/,
      createReply: ({ parameters: [route = '', direction], nowMs }) => {
        const dir = direction === 'outbound' ? 'O' : 'I';
        const records = recordsByNumber.get(route) ?? [];
        const rows = getListedStopIds(records, dir).map((stop, index) => ({
          co: 'CTB',
          route,
          dir,
          seq: index + 1,
          stop,
          data_timestamp: formatFeedTime(nowMs),
        }));
        return createEnvelopeReply('RouteStop', rows, nowMs);
      },
    },
    {
      service: 'citybus',
      pattern: /^\/stop\/(\w+)$/,
      createReply: ({ parameters: [stopId = ''], nowMs }) => {
        const stop = stopsById.get(stopId);
        const row = stop ? createStopRow(stop) : {};
        return createEnvelopeReply('Stop', row, nowMs);
      },
    },
  ];
}
