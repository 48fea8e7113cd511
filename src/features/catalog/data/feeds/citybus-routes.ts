import {
  type Direction,
  REGULAR_SERVICE_TYPE,
  type Route,
} from '../../domain/models';
import {
  isCircularRoute,
  orientNames,
  type TerminusNames,
} from './route-assembly';

/** Two-way routes to Stanley share three stops at their turning point. */
const MIN_LOOP_OVERLAP_COUNT = 4;

/**
 * The Transport Department lists these as circular, but their halves overlap by
 * no more stops than those of the two-way routes 6, 7, 63, 73, 260 and 307.
 */
const SHORT_OVERLAP_LOOP_NUMBERS = new Set(['1M', '94A', '720', '720P', 'N8']);
const MIN_SHORT_OVERLAP_COUNT = 2;

/** A row of the route list. The names describe the outbound direction. */
export interface CitybusListing extends TerminusNames {
  readonly number: string;
}

export type StopIdsByDirection = Readonly<Record<Direction, readonly string[]>>;

type Loop = Pick<Route, 'stopIds' | 'returnStartIndex'>;

/** Merges two lists of one road section, of which either can skip stops. */
function mergeOverlap(
  outboundIds: readonly string[],
  inboundIds: readonly string[]
): string[] {
  const stopIds = [...inboundIds];
  let index = -1;
  for (const stopId of outboundIds) {
    const matchIndex = stopIds.indexOf(stopId, index + 1);
    index = matchIndex === -1 ? index + 1 : matchIndex;
    if (matchIndex === -1) stopIds.splice(index, 0, stopId);
  }
  return stopIds;
}

/**
 * Citybus publishes a circular route as two halves, where the inbound list
 * starts with the last stops of the outbound list.
 *
 * @returns The whole loop, or undefined if the lists are not such halves.
 */
function joinLoopHalves(
  routeNumber: string,
  lists: StopIdsByDirection
): Loop | undefined {
  const startIndex = lists.out.findIndex((stopId) => stopId === lists.in[0]);
  if (startIndex <= 0) return undefined;
  const outboundTail = lists.out.slice(startIndex);
  const endIndex = lists.in.findIndex((stopId) => stopId === lists.out.at(-1));
  const inboundHead = lists.in.slice(0, endIndex + 1);
  const sharedIds = outboundTail.filter((id) => inboundHead.includes(id));
  const minOverlapCount = SHORT_OVERLAP_LOOP_NUMBERS.has(routeNumber)
    ? MIN_SHORT_OVERLAP_COUNT
    : MIN_LOOP_OVERLAP_COUNT;
  if (sharedIds.length < minOverlapCount) return undefined;
  const stopIds = [
    ...lists.out.slice(0, startIndex),
    ...mergeOverlap(outboundTail, inboundHead),
    ...lists.in.slice(endIndex + 1),
  ];
  return { stopIds, returnStartIndex: startIndex };
}

function createRoute(
  listing: CitybusListing,
  direction: Direction,
  stopIds: readonly string[]
): Route {
  return {
    id: `ctb-${listing.number}-${direction}`,
    operatorId: 'ctb',
    number: listing.number,
    direction,
    serviceType: REGULAR_SERVICE_TYPE,
    feedRouteId: listing.number,
    region: null,
    isCircular: isCircularRoute(listing, stopIds),
    ...orientNames(listing, direction),
    stopIds,
  };
}

/**
 * Returns one loop, or a route for each direction that has stops. An empty
 * list can be a fault of the feed, so it removes none of `previousRoutes`.
 */
export function createCitybusRoutes(
  listing: CitybusListing,
  lists: StopIdsByDirection,
  previousRoutes: readonly Route[]
): readonly Route[] {
  const loop = joinLoopHalves(listing.number, lists);
  if (loop) {
    const route = createRoute(listing, 'out', loop.stopIds);
    return [{ ...route, ...loop, isCircular: true }];
  }
  const routes = (['out', 'in'] as const)
    .filter((direction) => lists[direction].length > 0)
    .map((direction) => createRoute(listing, direction, lists[direction]));
  const isWhole = routes.length === 2 || routes[0]?.isCircular;
  const hasLostStops = previousRoutes.some(
    (route) => route.isCircular || lists[route.direction].length === 0
  );
  return !isWhole && hasLostStops ? previousRoutes : routes;
}
