import type { Catalog } from './catalog';
import { memoizeByKey } from './memoize';
import type { Route, StopVisit } from './models';
import { alignStops } from './stop-alignment';

/** Variants can use different bays of one stop. */
const MAX_VARIANT_STOP_METERS = 40;
/** KMB's and Citybus's poles for one call can be a block apart. */
const MAX_PARTNER_STOP_METERS = 200;

type RouteSource = Pick<Catalog, 'getStop' | 'getRoute' | 'getRouteGroup'>;

function findOnlyIndex({ stopIds }: Route, stopId: string): number | undefined {
  const index = stopIds.indexOf(stopId);
  return index >= 0 && index === stopIds.lastIndexOf(stopId)
    ? index
    : undefined;
}

function endsRoute(route: Route, stopIndex: number): boolean {
  return stopIndex === route.stopIds.length - 1;
}

/** Implements {@link Catalog.getEquivalentVisits}. */
export function createEquivalentVisitFinder({
  getStop,
  getRoute,
  getRouteGroup,
}: RouteSource): Catalog['getEquivalentVisits'] {
  const getAlignment = memoizeByKey((source: Route) =>
    memoizeByKey((target: Route) =>
      alignStops(
        source.stopIds.map(getStop),
        target.stopIds.map(getStop),
        source.operatorId === target.operatorId
          ? MAX_VARIANT_STOP_METERS
          : MAX_PARTNER_STOP_METERS
      )
    )
  );

  const mapStopIndex = (
    source: Route,
    stopIndex: number,
    target: Route
  ): number | undefined => {
    const stopId = source.stopIds[stopIndex] ?? '';
    const isOnlyCall = findOnlyIndex(source, stopId) !== undefined;
    return (
      (isOnlyCall ? findOnlyIndex(target, stopId) : undefined) ??
      getAlignment(source)(target).targetIndexes[stopIndex]
    );
  };

  return (visit, alightStopIndex) => {
    const visits: StopVisit[] = [visit];
    const route = getRoute(visit.routeId);
    if (!route) return visits;

    for (const other of getRouteGroup(route.id)?.routes ?? []) {
      if (other === route) continue;
      const stopIndex = mapStopIndex(route, visit.stopIndex, other) ?? -1;
      const stopId = other.stopIds[stopIndex];
      if (stopId === undefined) continue;
      const isUsable =
        alightStopIndex === undefined
          ? endsRoute(route, visit.stopIndex) || !endsRoute(other, stopIndex)
          : (mapStopIndex(route, alightStopIndex, other) ?? -1) > stopIndex;
      if (isUsable) visits.push({ routeId: other.id, stopId, stopIndex });
    }
    return visits;
  };
}
