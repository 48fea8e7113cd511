import { SECOND_MS } from '@/core/time/durations';

import { getUpcomingEtas, isStale } from './countdown';
import type { Arrivals } from './models';

/** A smaller fall can be noise between two replies rather than another bus. */
const MIN_FALL_MS = 30 * SECOND_MS;

/** One entry for each stop of a route, in travel order. */
type RouteArrivals = readonly Arrivals[];

interface FirstArrival {
  /** Infinity if no bus is expected. */
  readonly arrivalAtMs: number;
  readonly isLive: boolean;
}

function getFirstArrival(
  arrivals: Arrivals | undefined,
  nowMs: number
): FirstArrival | undefined {
  if (arrivals?.status !== 'loaded' || isStale(arrivals.fetchedAt, nowMs)) {
    return undefined;
  }
  const [eta] = getUpcomingEtas(arrivals.etas, nowMs);
  return eta === undefined
    ? { arrivalAtMs: Infinity, isLive: false }
    : { arrivalAtMs: Date.parse(eta.arrivalAt), isLive: !eta.isScheduled };
}

/**
 * Locates the first bus for `stopIndex` relative to the previous stop. The
 * first ETA rises along a route, and falls where a bus is between two stops.
 */
function locateFirstBus(
  routeArrivals: RouteArrivals,
  stopIndex: number,
  nowMs: number
): 'afterPreviousStop' | 'beforePreviousStop' | 'unknown' {
  const current = getFirstArrival(routeArrivals[stopIndex], nowMs);
  const previous = getFirstArrival(routeArrivals[stopIndex - 1], nowMs);
  if (!current?.isLive || previous === undefined) return 'unknown';

  const fallMs = previous.arrivalAtMs - current.arrivalAtMs;
  if (fallMs >= MIN_FALL_MS) return 'afterPreviousStop';
  return fallMs <= 0 ? 'beforePreviousStop' : 'unknown';
}

/** Returns the index of the stop that each located bus reaches next. */
export function findBusPositions(
  routeArrivals: RouteArrivals,
  nowMs: number
): readonly number[] {
  return [...routeArrivals.keys()].filter(
    (stopIndex) =>
      locateFirstBus(routeArrivals, stopIndex, nowMs) === 'afterPreviousStop'
  );
}

/**
 * Returns how many stops away the first bus is: 1 if `stopIndex` is its next
 * stop, or null if its position is ambiguous.
 */
export function getStopsAway(
  routeArrivals: RouteArrivals,
  stopIndex: number,
  nowMs: number
): number | null {
  for (let index = stopIndex; index > 0; index -= 1) {
    const position = locateFirstBus(routeArrivals, index, nowMs);
    if (position === 'afterPreviousStop') return stopIndex - index + 1;
    if (position === 'unknown') return null;
  }
  return null;
}
