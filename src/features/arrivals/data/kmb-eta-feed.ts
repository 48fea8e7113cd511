import { type InferType, number, string } from 'yup';

import type { HttpClient } from '@/core/http/http-client';
import { sequenceSchema } from '@/features/catalog/data/feeds/feed-schemas';
import {
  BOUNDS,
  DIRECTION_BY_BOUND,
} from '@/features/catalog/data/feeds/route-assembly';
import type { Catalog } from '@/features/catalog/domain/catalog';
import { getFeedStopId } from '@/features/catalog/domain/identifiers';
import type { Direction, Route } from '@/features/catalog/domain/models';

import type {
  EtaFeed,
  EtaQuery,
  EtaRequest,
  RouteVisit,
  VisitPredictions,
} from '../domain/eta-feed';
import {
  collectPredictions,
  createRemark,
  type EtaRow,
  fetchRows,
  getSequenceDistance,
  parseTime,
  remarkFieldsSchema,
  selectVisitRows,
  timeSchema,
} from './eta-rows';

const SCHEDULED_REMARK = 'Scheduled Bus';
const FINAL_BUS_REMARK = 'Final Bus';

const rowSchema = remarkFieldsSchema.shape({
  route: string().required(),
  dir: string().oneOf(BOUNDS).required(),
  service_type: number().required(),
  seq: sequenceSchema,
  eta: timeSchema,
});

interface KmbRow extends EtaRow {
  readonly routeNumber: string;
  readonly direction: Direction;
  readonly serviceType: string;
  readonly stopSeq: number;
}

function mapRow(row: InferType<typeof rowSchema>): KmbRow {
  const isScheduled = row.rmk_en === SCHEDULED_REMARK;
  return {
    routeNumber: row.route,
    direction: DIRECTION_BY_BOUND[row.dir],
    serviceType: String(row.service_type),
    stopSeq: row.seq,
    arrivalAtMs: parseTime(row.eta),
    isScheduled,
    isFinalBus: row.rmk_en === FINAL_BUS_REMARK,
    remark: isScheduled
      ? null
      : createRemark(row.rmk_en, row.rmk_tc, row.rmk_sc),
  };
}

function getPath({ kind, visit: { stopId, route } }: EtaRequest): string {
  const routePath = `${route.feedRouteId}/${route.serviceType}`;
  return {
    stop: `/stop-eta/${getFeedStopId(stopId)}`,
    route: `/route-eta/${routePath}`,
    routeStop: `/eta/${getFeedStopId(stopId)}/${routePath}`,
  }[kind];
}

/** A row of a route's reply has no stop id; its `seq` gives the stop index. */
function selectRouteRows(
  rows: readonly KmbRow[],
  { route, stopIndex }: RouteVisit
): KmbRow[] {
  const stopRows = rows.filter((row) => row.stopSeq === stopIndex + 1);
  const hasOwnRows = rows.some((row) => row.serviceType === route.serviceType);
  return hasOwnRows
    ? stopRows.filter((row) => row.serviceType === route.serviceType)
    : stopRows;
}

/** Each service type numbers its own stops; takes the nearest `seq` of each. */
function selectStopRows(rows: readonly KmbRow[], visit: RouteVisit): KmbRow[] {
  const getDistance = ({ stopSeq }: KmbRow): number =>
    getSequenceDistance(stopSeq, visit.stopIndex);
  return selectVisitRows(rows, visit).filter((row) =>
    rows.every(
      (other) =>
        other.serviceType !== row.serviceType ||
        getDistance(row) <= getDistance(other)
    )
  );
}

/** Returns whether `row` is the end of a trip of another service type. */
function endsOtherVariant(
  catalog: Catalog,
  row: KmbRow,
  route: Route
): boolean {
  return catalog
    .getRoutesByNumber(route.number)
    .some(
      (variant) =>
        variant.id !== route.id &&
        variant.operatorId === route.operatorId &&
        variant.direction === row.direction &&
        variant.serviceType === row.serviceType &&
        variant.stopIds.length === row.stopSeq
    );
}

function readVisit(
  rows: readonly KmbRow[],
  visit: RouteVisit,
  { request, catalog }: EtaQuery
): VisitPredictions {
  const { route } = visit;
  const directionRows = rows.filter(
    (row) =>
      row.routeNumber === route.feedRouteId && row.direction === route.direction
  );
  const selectRows =
    request.kind === 'route' ? selectRouteRows : selectStopRows;
  const isJoint = catalog.getRouteGroup(route.id)?.operatorIds.includes('ctb');

  return collectPredictions(
    selectRows(directionRows, visit)
      .filter((row) => !endsOtherVariant(catalog, row, route))
      // A variant's "Sundays only" says nothing about this service.
      .filter(
        (row) =>
          row.arrivalAtMs !== null || row.serviceType === route.serviceType
      )
      // Citybus can run after KMB's final bus.
      .map((row) =>
        isJoint && row.isFinalBus
          ? { ...row, isFinalBus: false, remark: null }
          : row
      )
  );
}

/** Serves KMB and Long Win. */
export function createKmbEtaFeed(
  httpClient: HttpClient,
  baseUrl: string
): EtaFeed {
  return {
    fetchEtas: async (query) => {
      // Replies carry `max-age=300`; the query defeats the phone's HTTP cache.
      const url = `${baseUrl}${getPath(query.request)}?t=${Date.now()}`;
      const result = await fetchRows(httpClient, {
        url,
        schema: rowSchema,
        mapRow,
      });
      return result.map(({ rows, serverTimeMs }) => ({
        serverTimeMs,
        hasRelativeTimes: false,
        readVisit: (visit) => readVisit(rows, visit, query),
      }));
    },
  };
}
