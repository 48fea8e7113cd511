import type { Catalog } from '@/features/catalog/domain/catalog';
import {
  getFeedId,
  getFeedStopId,
} from '@/features/catalog/domain/identifiers';
import type { FeedId, StopVisit } from '@/features/catalog/domain/models';
import { listRouteVisits } from '@/features/catalog/domain/route-visits';

import type { EtaQuery, EtaRequest, EtaScope, RouteVisit } from './eta-feed';
import type { ArrivalTarget } from './models';

/** The cheapest endpoint of each feed for each scope. */
const REQUEST_KINDS: Record<FeedId, Record<EtaScope, EtaRequest['kind']>> = {
  kmb: { stop: 'stop', route: 'route', leg: 'routeStop' },
  ctb: { stop: 'stop', route: 'routeStop', leg: 'routeStop' },
  gmb: { stop: 'stop', route: 'routeStop', leg: 'routeStop' },
  mtrbus: { stop: 'route', route: 'route', leg: 'route' },
};

/** With more variants at one stop, the larger reply for the stop costs less. */
const MAX_VARIANT_REQUESTS_PER_STOP = 2;

export function getVisitKey({ routeId, stopIndex, stopId }: StopVisit): string {
  return `${routeId}/${stopIndex}/${stopId}`;
}

/** Omits the visits that `catalog` does not list. */
export function resolveVisits(
  catalog: Catalog,
  visits: readonly StopVisit[]
): RouteVisit[] {
  return visits.flatMap(({ routeId, stopId, stopIndex }) => {
    const route = catalog.getRoute(routeId);
    return route?.stopIds[stopIndex] === stopId
      ? [{ routeId, stopId, stopIndex, route }]
      : [];
  });
}

/** Returns every visit of every route that has `routeNumber`. */
export function listVisitsByRouteNumber(
  catalog: Catalog,
  routeNumber: string
): RouteVisit[] {
  return catalog
    .getRoutesByNumber(routeNumber)
    .flatMap((route) =>
      listRouteVisits(route).map((visit) => ({ ...visit, route }))
    );
}

/**
 * Returns the visits whose ETAs make up the row for `target`. Variants with one
 * `feedRouteId` get the same predictions at a stop, so the first stands for all.
 */
export function getSourceVisits(
  catalog: Catalog,
  target: ArrivalTarget
): readonly RouteVisit[] {
  if (resolveVisits(catalog, [target]).length === 0) return [];
  const visits = resolveVisits(catalog, [
    target,
    ...catalog.getEquivalentVisits(target, target.alightStopIndex),
  ]);
  return visits.filter(
    (visit) =>
      visit ===
      visits.find(
        ({ stopId, route }) =>
          stopId === visit.stopId &&
          route.feedRouteId === visit.route.feedRouteId
      )
  );
}

function createEtaRequest(
  visit: RouteVisit,
  kind: EtaRequest['kind']
): EtaRequest {
  const { operatorId, feedRouteId, serviceType } = visit.route;
  const feedId = getFeedId(operatorId);
  const stopKey = getFeedStopId(visit.stopId);
  const routeKey =
    feedId === 'kmb' ? `${feedRouteId}/${serviceType}` : feedRouteId;
  const subject = {
    stop: stopKey,
    route: routeKey,
    routeStop: `${stopKey}/${routeKey}`,
  }[kind];
  return { key: `${feedId}/${kind}/${subject}`, feedId, kind, visit };
}

/** Returns one request for each source visit of `target`; keys can repeat. */
export function planRequests(
  catalog: Catalog,
  target: ArrivalTarget,
  scope: EtaScope
): readonly EtaRequest[] {
  const visits = getSourceVisits(catalog, target);
  return visits.map((visit) => {
    const variantCount = visits.filter(
      ({ stopId }) => stopId === visit.stopId
    ).length;
    const kinds = REQUEST_KINDS[getFeedId(visit.route.operatorId)];
    return createEtaRequest(
      visit,
      variantCount > MAX_VARIANT_REQUESTS_PER_STOP ? kinds.stop : kinds[scope]
    );
  });
}

/** Returns the required visits and the others that the same URL answers. */
export function listAnsweredVisits({
  catalog,
  request: { key, kind, visit },
  requiredVisits,
}: EtaQuery): readonly RouteVisit[] {
  const requiredKeys = new Set(requiredVisits.map(getVisitKey));
  const candidates =
    kind === 'route'
      ? listVisitsByRouteNumber(catalog, visit.route.number)
      : resolveVisits(catalog, catalog.getVisits(visit.stopId));
  const otherVisits = candidates.filter(
    (candidate) =>
      !requiredKeys.has(getVisitKey(candidate)) &&
      createEtaRequest(candidate, kind).key === key
  );
  return [...requiredVisits, ...otherVisits];
}
