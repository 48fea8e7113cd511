import type { Route, RouteGroup } from './models';

/** A KMB or LWB route and the Citybus route that runs the same trip. */
export type JointRouteIds = readonly [kmbRouteId: string, ctbRouteId: string];

/** One feed's service variants of a route direction, the regular one first. */
export type RouteVariants = readonly Route[];

function joinGroups(first: RouteGroup, second: RouteGroup): RouteGroup {
  return {
    primaryRoute: first.primaryRoute,
    routes: [...first.routes, ...second.routes],
    operatorIds: [...first.operatorIds, ...second.operatorIds],
  };
}

/**
 * Returns the groups of one route number, joining the two operators' variants
 * of a joint route. A pair is ignored if a route is missing or already joined.
 */
export function createRouteGroups(
  variantLists: readonly RouteVariants[],
  jointRouteIds: readonly JointRouteIds[]
): RouteGroup[] {
  let groups = variantLists.flatMap((routes): RouteGroup | [] => {
    const primaryRoute = routes[0];
    return primaryRoute
      ? { primaryRoute, routes, operatorIds: [primaryRoute.operatorId] }
      : [];
  });

  for (const routeIds of jointRouteIds) {
    const [kmbGroup, ctbGroup] = routeIds.map((routeId) =>
      groups.find(
        ({ routes, operatorIds }) =>
          operatorIds.length === 1 && routes.some(({ id }) => id === routeId)
      )
    );
    if (!kmbGroup || !ctbGroup) continue;
    groups = groups
      .filter((group) => group !== ctbGroup)
      .map((group) =>
        group === kmbGroup ? joinGroups(group, ctbGroup) : group
      );
  }
  return groups;
}

/** Returns the return direction of `group` among the groups of its number. */
export function findOppositeGroup(
  group: RouteGroup,
  sameNumberGroups: readonly RouteGroup[]
): RouteGroup | undefined {
  if (group.primaryRoute.isCircular) return undefined;
  return sameNumberGroups.find(
    (other) =>
      other !== group &&
      !other.primaryRoute.isCircular &&
      other.primaryRoute.region === group.primaryRoute.region &&
      other.operatorIds.some((id) => group.operatorIds.includes(id))
  );
}
