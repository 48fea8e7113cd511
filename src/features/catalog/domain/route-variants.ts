import { getDistanceMeters } from '@/core/geo/coordinates';

import type { Catalog } from './catalog';
import { compareStrings, groupByKey } from './collections';
import { type Direction, REGULAR_SERVICE_TYPE, type Route } from './models';
import { compareRouteNumbers } from './route-search';

/** The arrival and departure stops of one terminus can be this far apart. */
const MAX_TERMINUS_METERS = 250;
/** Closer termini do not show which way a route runs. */
const MIN_TERMINI_SEPARATION_METERS = 600;

type StopSource = Pick<Catalog, 'getStop'>;

/** The regular service first. The id makes the order total. */
function compareVariants(first: Route, second: Route): number {
  return (
    Number(second.serviceType === REGULAR_SERVICE_TYPE) -
      Number(first.serviceType === REGULAR_SERVICE_TYPE) ||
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

/** Returns whether `variant` runs from the last stop of `route` to its first. */
function isReturnTrip(
  { getStop }: StopSource,
  variant: Route,
  route: Route
): boolean {
  if (variant.isCircular || route.isCircular) return false;
  const start = getStop(route.stopIds[0] ?? '');
  const end = getStop(route.stopIds.at(-1) ?? '');
  const variantStart = getStop(variant.stopIds[0] ?? '');
  const variantEnd = getStop(variant.stopIds.at(-1) ?? '');
  if (!start || !end || !variantStart || !variantEnd) return false;
  return (
    getDistanceMeters(start, end) > MIN_TERMINI_SEPARATION_METERS &&
    getDistanceMeters(variantStart, end) <= MAX_TERMINUS_METERS &&
    getDistanceMeters(variantEnd, start) <= MAX_TERMINUS_METERS
  );
}

/**
 * A special trip that runs one way is often listed as outbound, so a variant
 * belongs to the direction whose termini or stops it follows.
 */
function groupByTravelDirection(
  source: StopSource,
  sortedRoutes: Route[]
): Route[][] {
  const outbound = sortedRoutes.find((route) => route.direction === 'out');
  if (!outbound) return [sortedRoutes];
  const inbound =
    sortedRoutes.find((route) => route.direction === 'in') ??
    sortedRoutes.find((route) => isReturnTrip(source, route, outbound));
  if (!inbound) return [sortedRoutes];

  const variants = sortedRoutes.filter(
    (route) => route !== outbound && route !== inbound
  );
  const variantsByDirection = groupByKey(variants, (variant): Direction => {
    if (isReturnTrip(source, variant, outbound)) return 'in';
    const outboundLead =
      countSharedSegments(variant, outbound) -
      countSharedSegments(variant, inbound);
    if (outboundLead === 0) return variant.direction;
    return outboundLead > 0 ? 'out' : 'in';
  });
  return [
    [outbound, ...(variantsByDirection.get('out') ?? [])],
    [inbound, ...(variantsByDirection.get('in') ?? [])],
  ];
}

/**
 * Groups one feed's routes by number, minibus region and direction of travel.
 * Numbers are in natural order, outbound precedes inbound, and each group
 * starts with its regular service.
 */
export function groupRouteVariants(
  source: StopSource,
  routes: readonly Route[]
): Route[][] {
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
  return [...routesByLine.values()].flatMap((lineRoutes) =>
    groupByTravelDirection(source, lineRoutes)
  );
}
