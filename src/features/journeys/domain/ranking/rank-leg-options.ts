import type { Coordinates } from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type { Route, RouteGroup } from '@/features/catalog/domain/models';

import { estimateStopOffsetsMinutes } from '../ride-estimate';
import { type Continuation, createConnectionFinder } from './connections';
import {
  type Catchment,
  findCatchment,
  getWaitCost,
  getWalkCost,
} from './route-costs';

/** One route that the rider can board for the next leg. */
export interface LegOption {
  readonly routeGroup: RouteGroup;
  readonly routeId: string;
  readonly boardStopIndex: number;
  readonly walkMeters: number;
  /** Null if the route neither reaches the destination nor connects to it. */
  readonly alightStopIndex: number | null;
  /** The route to change to at the alight stop; null if there is no change. */
  readonly nextRoute: Route | null;
  /** Walking, waiting and riding, in minutes on a bus. */
  readonly cost: number;
}

export interface LegRankingOptions {
  readonly from: Coordinates;
  readonly to: Coordinates | null;
  /** The route that the rider has just left, which is not offered again. */
  readonly previousRouteId?: string;
}

type RouteOption = Omit<LegOption, 'routeGroup'>;

/** Returns the cheapest ride to a stop that has a continuation. */
function findBestRide(
  catalog: Catalog,
  route: Route,
  origin: Catchment,
  getContinuation: (stopId: string) => Continuation | null
): RouteOption | undefined {
  const { id: routeId, stopIds } = route;
  let offsetsMinutes: readonly number[] | undefined;
  const getOffsetMinutes = (index: number): number =>
    (offsetsMinutes ??= estimateStopOffsetsMinutes(catalog, stopIds))[index] ??
    0;

  let best: RouteOption | undefined;
  let boardStopIndex = -1;
  let walkMeters = 0;
  // The cost of the walk, less the part of the route that it skips.
  let boardCost = Infinity;
  stopIds.forEach((stopId, index) => {
    const continuation = boardStopIndex >= 0 && getContinuation(stopId);
    if (continuation) {
      const cost = boardCost + getOffsetMinutes(index) + continuation.cost;
      if (cost < (best?.cost ?? Infinity)) {
        best = {
          routeId,
          boardStopIndex,
          walkMeters,
          alightStopIndex: index,
          nextRoute: continuation.nextRoute,
          cost,
        };
      }
    }
    const stopWalkMeters = origin.walkMetersByStopId.get(stopId);
    if (stopWalkMeters === undefined) return;
    const stopCost = getWalkCost(stopWalkMeters) - getOffsetMinutes(index);
    if (stopCost < boardCost) {
      boardStopIndex = index;
      walkMeters = stopWalkMeters;
      boardCost = stopCost;
    }
  });
  return best;
}

/** Returns the route's nearest stop, other than its last, with no alight stop. */
function findNearestBoarding(
  route: Route,
  origin: Catchment
): RouteOption | undefined {
  const distances = route.stopIds
    .slice(0, -1)
    .map((stopId) => origin.walkMetersByStopId.get(stopId) ?? Infinity);
  const walkMeters = Math.min(...distances);
  if (walkMeters === Infinity) return undefined;
  return {
    routeId: route.id,
    boardStopIndex: distances.indexOf(walkMeters),
    walkMeters,
    alightStopIndex: null,
    nextRoute: null,
    cost: getWalkCost(walkMeters),
  };
}

/**
 * Lists each route direction within 300 m of `from` once: those that stop
 * within 300 m of `to`, then those that connect with one that does, then the
 * rest. Each part is in order of cost.
 */
export function rankLegOptions(
  catalog: Catalog,
  { from, to, previousRouteId = '' }: LegRankingOptions
): LegOption[] {
  const origin = findCatchment(catalog, from);
  const listedGroups = new Set([catalog.getRouteGroup(previousRouteId)]);
  const isUnlisted = ({ id }: Route): boolean =>
    !listedGroups.has(catalog.getRouteGroup(id));
  const legOptions: LegOption[] = [];

  function listOptions(
    routes: readonly Route[],
    findOption: (route: Route) => RouteOption | undefined
  ): void {
    const options = routes.filter(isUnlisted).flatMap((route) => {
      const option = findOption(route);
      return option
        ? { ...option, cost: option.cost + getWaitCost(catalog, route.id) }
        : [];
    });
    options.sort((first, second) => first.cost - second.cost);
    for (const option of options) {
      const routeGroup = catalog.getRouteGroup(option.routeId);
      if (!routeGroup || listedGroups.has(routeGroup)) continue;
      listedGroups.add(routeGroup);
      legOptions.push({ ...option, routeGroup });
    }
  }

  if (to) {
    const destination = findCatchment(catalog, to);
    const findFinalWalk = (stopId: string): Continuation | null => {
      const walkMeters = destination.walkMetersByStopId.get(stopId);
      return walkMeters === undefined
        ? null
        : { cost: getWalkCost(walkMeters), nextRoute: null };
    };
    const originRoutes = new Set(origin.routes);
    listOptions(
      destination.routes.filter((route) => originRoutes.has(route)),
      (route) => findBestRide(catalog, route, origin, findFinalWalk)
    );

    // A change to a route that can be boarded here would be a needless leg.
    const findConnection = createConnectionFinder(catalog, {
      ...destination,
      routes: destination.routes.filter(isUnlisted),
    });
    listOptions(origin.routes, (route) =>
      findBestRide(catalog, route, origin, findConnection)
    );
  }
  listOptions(origin.routes, (route) => findNearestBoarding(route, origin));
  return legOptions;
}
