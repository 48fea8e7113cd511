import { compareStrings, groupByKey } from './collections';
import type { Route } from './models';
import { compareRouteNumbers } from './route-search';

/** The regular service first. The id makes the order total. */
function compareVariants(first: Route, second: Route): number {
  return (
    Number(second.serviceType === '1') - Number(first.serviceType === '1') ||
    compareStrings(first.id, second.id)
  );
}

/** Counts the consecutive stop pairs of `variant` that `route` serves in order. */
function countSharedSegments(variant: Route, route: Route): number {
  return variant.stopIds.filter((stopId, index) => {
    const fromIndex = route.stopIds.indexOf(stopId);
    const nextStopId = variant.stopIds[index + 1] ?? '';
    return fromIndex >= 0 && route.stopIds.includes(nextStopId, fromIndex + 1);
  }).length;
}

/**
 * A minibus or MTR Bus special trip that runs one way is always listed as
 * outbound, so a variant belongs to the direction whose stops it follows.
 */
function groupByTravelDirection(sortedRoutes: Route[]): Route[][] {
  const outbound = sortedRoutes.find((route) => route.direction === 'out');
  const inbound = sortedRoutes.find((route) => route.direction === 'in');
  if (!outbound || !inbound) return [sortedRoutes];

  const variants = sortedRoutes.filter(
    (route) => route !== outbound && route !== inbound
  );
  const variantsByDirection = groupByKey(variants, (variant) => {
    const outboundLead =
      countSharedSegments(variant, outbound) -
      countSharedSegments(variant, inbound);
    if (outboundLead === 0) return variant.direction;
    return outboundLead > 0 ? 'out' : 'in';
  });
  return [outbound, inbound].map((route) => [
    route,
    ...(variantsByDirection.get(route.direction) ?? []),
  ]);
}

/**
 * Groups one feed's routes by number, minibus region and direction of travel.
 * Numbers are in natural order, outbound precedes inbound, and each group
 * starts with its regular service.
 */
export function groupRouteVariants(routes: readonly Route[]): Route[][] {
  const sortedRoutes = [...routes].sort(
    (first, second) =>
      compareRouteNumbers(first.number, second.number) ||
      compareStrings(first.region ?? '', second.region ?? '') ||
      compareVariants(first, second)
  );
  const routesByLine = groupByKey(
    sortedRoutes,
    (route) => `${route.number} ${route.region}`
  );
  return [...routesByLine.values()].flatMap(groupByTravelDirection);
}
