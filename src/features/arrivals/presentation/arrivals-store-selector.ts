import { shallow } from 'zustand/vanilla/shallow';

import { MINUTE_MS } from '@/core/time/durations';

import type { Arrivals, ArrivalTarget } from '../domain/models';
import { getVisitKey } from '../domain/request-plan';
import type { ArrivalsState } from './arrivals-store';

/** Renews `fetchedAt` before the next poll could find a current row stale. */
const MAX_FETCH_TIME_LAG_MS = 2 * MINUTE_MS;

function serializeWithoutFetchTimes(arrivals: Arrivals): string {
  return JSON.stringify({
    ...arrivals,
    etas: arrivals.etas.map((eta) => ({ ...eta, fetchedAt: null })),
    fetchedAt: null,
  });
}

function isSameDisplay(previous: Arrivals, next: Arrivals): boolean {
  const lagMs = Math.abs(
    Date.parse(next.fetchedAt ?? '') - Date.parse(previous.fetchedAt ?? '')
  );
  const isFetchTimeCurrent =
    previous.fetchedAt === next.fetchedAt ||
    (next.status === 'loaded' && lagMs < MAX_FETCH_TIME_LAG_MS);
  return (
    isFetchTimeCurrent &&
    serializeWithoutFetchTimes(previous) === serializeWithoutFetchTimes(next)
  );
}

/**
 * Creates a selector that returns its previous array and items until they would
 * look different. A poll that only confirms the same times changes nothing.
 */
export function createArrivalsSelector(): (
  state: ArrivalsState,
  targets: readonly ArrivalTarget[]
) => readonly Arrivals[] {
  let previousList: readonly Arrivals[] = [];
  let previousByKey = new Map<string, Arrivals>();

  return ({ getArrivals }, targets) => {
    const entries = targets.map((target): [string, Arrivals] => {
      const key = `${getVisitKey(target)}/${target.alightStopIndex}`;
      const previous = previousByKey.get(key);
      const next = getArrivals(target);
      return [key, previous && isSameDisplay(previous, next) ? previous : next];
    });
    previousByKey = new Map(entries);
    // Equal targets take one object, so that the next call returns it for each.
    const list = entries.map(([key, next]) => previousByKey.get(key) ?? next);
    if (!shallow(list, previousList)) previousList = list;
    return previousList;
  };
}
