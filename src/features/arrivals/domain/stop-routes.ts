import type { Catalog } from '@/features/catalog/domain/catalog';
import type {
  Route,
  RouteGroup,
  StopGroup,
  StopVisit,
} from '@/features/catalog/domain/models';
import { compareRouteNumbers } from '@/features/catalog/domain/route-search';
import { isInService } from '@/features/catalog/domain/timetable';

/** In the order of display. `unknown` is a route without a timetable. */
const SERVICE_STATES = ['running', 'unknown', 'notRunning'] as const;

export type ServiceState = (typeof SERVICE_STATES)[number];

/** A route direction that can be boarded at a physical stop. */
export interface StopRoute {
  readonly routeGroup: RouteGroup;
  /** The variant that calls at the stop; the regular one where it does. */
  readonly route: Route;
  /** Of two visits the earlier, whose buses also reach the later one's stops. */
  readonly visit: StopVisit;
  readonly serviceState: ServiceState;
}

/** Negative if `first` is more likely than `second` to have a bus now. */
export function compareServiceStates(
  first: StopRoute,
  second: StopRoute
): number {
  return (
    SERVICE_STATES.indexOf(first.serviceState) -
    SERVICE_STATES.indexOf(second.serviceState)
  );
}

function toServiceState(isRunning: boolean | null): ServiceState {
  if (isRunning === null) return 'unknown';
  return isRunning ? 'running' : 'notRunning';
}

/** Omits the calls that end a route, where nobody boards. */
function findBoardingVisits(
  catalog: Catalog,
  stopGroup: StopGroup
): Map<RouteGroup, StopVisit[]> {
  const visitsByGroup = new Map<RouteGroup, StopVisit[]>();
  for (const stop of stopGroup.stops) {
    for (const visit of catalog.getVisits(stop.id)) {
      const route = catalog.getRoute(visit.routeId);
      const routeGroup = catalog.getRouteGroup(visit.routeId);
      if (!route || !routeGroup) continue;
      if (visit.stopIndex === route.stopIds.length - 1) continue;
      const visits = visitsByGroup.get(routeGroup) ?? [];
      visits.push(visit);
      visitsByGroup.set(routeGroup, visits);
    }
  }
  return visitsByGroup;
}

/**
 * Returns each route direction at `stopGroup` once: those that run at `nowMs`
 * first, then by number.
 */
export function listStopRoutes(
  catalog: Catalog,
  stopGroup: StopGroup,
  nowMs: number
): StopRoute[] {
  const stopRoutes: StopRoute[] = [];
  for (const [routeGroup, visits] of findBoardingVisits(catalog, stopGroup)) {
    const routeIds = visits.map(({ routeId }) => routeId);
    const route = routeGroup.routes.find(({ id }) => routeIds.includes(id));
    const [visit] = visits
      .filter(({ routeId }) => routeId === route?.id)
      .sort((first, second) => first.stopIndex - second.stopIndex);
    if (!route || !visit) continue;
    const serviceState = toServiceState(
      isInService(catalog, routeIds, nowMs, visit.stopIndex)
    );
    stopRoutes.push({ routeGroup, route, visit, serviceState });
  }
  return stopRoutes.sort(
    (first, second) =>
      compareServiceStates(first, second) ||
      compareRouteNumbers(first.route.number, second.route.number)
  );
}
