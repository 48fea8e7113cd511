import type { OperatorId, Route, RouteGroup } from './models';

/** A KMB or LWB route and the Citybus route that runs the same trip. */
export type JointRouteIds = readonly [kmbRouteId: string, ctbRouteId: string];

/** One feed's service variants of a route direction, the regular one first. */
export type RouteVariants = readonly Route[];

function createRouteGroup(primaryRoute: Route, routes: Route[]): RouteGroup {
  const operatorIds: OperatorId[] = [];
  for (const { operatorId } of routes) {
    if (!operatorIds.includes(operatorId)) operatorIds.push(operatorId);
  }
  return { primaryRoute, routes, operatorIds };
}

/**
 * Returns each route's group, joining the two operators' variants of a joint
 * route. A pair is ignored if either route is missing or already joined.
 */
export function createRouteGroups(
  variantLists: readonly RouteVariants[],
  jointRouteIds: readonly JointRouteIds[]
): Map<string, RouteGroup> {
  const groupsByRouteId = new Map<string, RouteGroup>();
  const addGroup = (routes: readonly Route[]): void => {
    if (!routes[0]) return;
    const group = createRouteGroup(routes[0], [...routes]);
    for (const route of routes) groupsByRouteId.set(route.id, group);
  };

  variantLists.forEach(addGroup);
  for (const [kmbRouteId, ctbRouteId] of jointRouteIds) {
    const kmbGroup = groupsByRouteId.get(kmbRouteId);
    const ctbGroup = groupsByRouteId.get(ctbRouteId);
    if (
      kmbGroup?.operatorIds.length === 1 &&
      ctbGroup?.operatorIds.length === 1
    ) {
      addGroup([...kmbGroup.routes, ...ctbGroup.routes]);
    }
  }
  return groupsByRouteId;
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
      other.primaryRoute.region === group.primaryRoute.region &&
      other.operatorIds.some((id) => group.operatorIds.includes(id))
  );
}
