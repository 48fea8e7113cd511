import { shallow } from 'zustand/vanilla/shallow';

import { MINUTE_MS, SECOND_MS } from '@/core/time/durations';

import type { Arrivals, ArrivalTarget } from '../domain/models';
import { getVisitKey } from '../domain/request-plan';
import type { ArrivalsState } from './arrivals-store';

/** Renews `fetchedAt` before the next poll could find a current row stale. */
const MAX_FETCH_TIME_LAG_MS = 2 * MINUTE_MS;

/** A row's status also depends on the time, so a snapshot expires. */
const MAX_SNAPSHOT_AGE_MS = SECOND_MS;

interface Snapshot {
  readonly arrivals: Arrivals;
  /** `arrivals` as JSON, without the fetch times. */
  readonly content: string;
  readonly fetchedAtMs: number;
  readonly createdAtMs: number;
}

/** Shared by the hooks, because the rows of a route read the same stops. */
const snapshotsByState = new WeakMap<ArrivalsState, Map<string, Snapshot>>();

function createSnapshot(arrivals: Arrivals): Snapshot {
  const etas = arrivals.etas.map((eta) => ({ ...eta, fetchedAt: null }));
  return {
    arrivals,
    content: JSON.stringify({ ...arrivals, etas, fetchedAt: null }),
    fetchedAtMs: arrivals.fetchedAt ? Date.parse(arrivals.fetchedAt) : 0,
    createdAtMs: Date.now(),
  };
}

function getSnapshot(
  state: ArrivalsState,
  target: ArrivalTarget,
  targetKey: string
): Snapshot {
  const snapshots = snapshotsByState.get(state) ?? new Map<string, Snapshot>();
  const cached = snapshots.get(targetKey);
  if (
    cached &&
    Math.abs(Date.now() - cached.createdAtMs) < MAX_SNAPSHOT_AGE_MS
  ) {
    return cached;
  }
  const snapshot = createSnapshot(state.getArrivals(target));
  snapshotsByState.set(state, snapshots.set(targetKey, snapshot));
  return snapshot;
}

function isSameDisplay(previous: Snapshot, next: Snapshot): boolean {
  const lagMs = Math.abs(next.fetchedAtMs - previous.fetchedAtMs);
  const isFetchTimeCurrent =
    next.arrivals.status === 'loaded'
      ? lagMs < MAX_FETCH_TIME_LAG_MS
      : lagMs === 0;
  return isFetchTimeCurrent && previous.content === next.content;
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
  let previousByKey = new Map<string, Snapshot>();

  return (state, targets) => {
    const selectedByKey = new Map<string, Snapshot>();
    const list = targets.map((target) => {
      const targetKey = `${getVisitKey(target)}/${target.alightStopIndex}`;
      const previous = previousByKey.get(targetKey);
      const next = getSnapshot(state, target, targetKey);
      const selected =
        previous && isSameDisplay(previous, next) ? previous : next;
      selectedByKey.set(targetKey, selected);
      return selected.arrivals;
    });
    previousByKey = selectedByKey;
    if (!shallow(list, previousList)) previousList = list;
    return previousList;
  };
}
