import type { Coordinates } from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type { Route, RouteGroup } from '@/features/catalog/domain/models';
import { compareRouteNumbers } from '@/features/catalog/domain/route-search';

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
  const firstIndex = route.stopIds.findIndex((stopId) =>
    origin.walkMetersByStopId.has(stopId)
  );
  const stopIds = route.stopIds.slice(firstIndex);
  const offsetsMinutes = estimateStopOffsetsMinutes(catalog, stopIds);

  let best: RouteOption | undefined;
  // The cost is that of the walk, less the part of the ride that it saves.
  let boarding = { boardStopIndex: firstIndex, walkMeters: 0, cost: Infinity };
  stopIds.forEach((stopId, index) => {
    const offsetMinutes = offsetsMinutes[index] ?? 0;
    const continuation = getContinuation(stopId);
    if (continuation) {
      const cost = boarding.cost + offsetMinutes + continuation.cost;
      if (cost < (best?.cost ?? Infinity)) {
        best = {
          routeId: route.id,
          boardStopIndex: boarding.boardStopIndex,
          walkMeters: boarding.walkMeters,
          alightStopIndex: firstIndex + index,
          nextRoute: continuation.nextRoute,
          cost,
        };
      }
    }
    const walkMeters = origin.walkMetersByStopId.get(stopId);
    if (walkMeters === undefined) return;
    const cost = getWalkCost(walkMeters) - offsetMinutes;
    if (cost < boarding.cost) {
      boarding = { boardStopIndex: firstIndex + index, walkMeters, cost };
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

/** A rider who is offered no alight stop looks for a stop, then for a number. */
function compareByWalkAndNumber(first: LegOption, second: LegOption): number {
  return (
    first.walkMeters - second.walkMeters ||
    compareRouteNumbers(
      first.routeGroup.primaryRoute.number,
      second.routeGroup.primaryRoute.number
    )
  );
}

/**
 * Lists each route direction within 300 m of `from` once: those that stop
 * within 300 m of `to`, then those that connect with one that does, both in
 * order of cost, then the rest in order of distance.
 */
export function rankLegOptions(
  catalog: Catalog,
  { from, to, previousRouteId = '' }: LegRankingOptions
): LegOption[] {
  const origin = findCatchment(catalog, from);
  const listedGroups = new Set([catalog.getRouteGroup(previousRouteId)]);
  const isUnlisted = ({ id }: Route): boolean =>
    !listedGroups.has(catalog.getRouteGroup(id));

  /** Returns the cheapest option of each unlisted group, and marks it listed. */
  function takeOptions(
    routes: readonly Route[],
    findOption: (route: Route) => RouteOption | undefined
  ): LegOption[] {
    const routeOptions = routes.filter(isUnlisted).flatMap((route) => {
      const option = findOption(route);
      return option
        ? { ...option, cost: option.cost + getWaitCost(catalog, route.id) }
        : [];
    });
    routeOptions.sort((first, second) => first.cost - second.cost);
    return routeOptions.flatMap((option) => {
      const routeGroup = catalog.getRouteGroup(option.routeId);
      if (!routeGroup || listedGroups.has(routeGroup)) return [];
      listedGroups.add(routeGroup);
      return { ...option, routeGroup };
    });
  }

  function takeOptionsTo(destination: Catchment): LegOption[] {
    const findFinalWalk = (stopId: string): Continuation | null => {
      const walkMeters = destination.walkMetersByStopId.get(stopId);
      return walkMeters === undefined
        ? null
        : { cost: getWalkCost(walkMeters), nextRoute: null };
    };
    const originRoutes = new Set(origin.routes);
    const directOptions = takeOptions(
      destination.routes.filter((route) => originRoutes.has(route)),
      (route) => findBestRide(catalog, route, origin, findFinalWalk)
    );

    // A change to a route that can be boarded here would be a needless leg.
    const findConnection = createConnectionFinder(catalog, {
      ...destination,
      routes: destination.routes.filter(isUnlisted),
    });
    const connectingOptions = takeOptions(origin.routes, (route) =>
      findBestRide(catalog, route, origin, findConnection)
    );
    return [...directOptions, ...connectingOptions];
  }

  const guidedOptions = to ? takeOptionsTo(findCatchment(catalog, to)) : [];
  const otherOptions = takeOptions(origin.routes, (route) =>
    findNearestBoarding(route, origin)
  );
  return [...guidedOptions, ...otherOptions.sort(compareByWalkAndNumber)];
}
