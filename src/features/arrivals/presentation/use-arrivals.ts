import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useFocusedStore } from '@/core/react/use-focused-store';

import type { EtaScope } from '../domain/eta-feed';
import type { Arrivals, ArrivalTarget } from '../domain/models';
import { useArrivalsContext } from './arrivals-context';
import { createArrivalsSelector } from './arrivals-store-selector';

export interface ArrivalsOptions {
  readonly scope: EtaScope;
  /** While false, the hook sends nothing but still follows the cache. */
  readonly isVisible?: boolean;
}

const PENDING_ARRIVALS: Arrivals = {
  status: 'loading',
  failedOperatorIds: [],
  etas: [],
  remark: null,
  fetchedAt: null,
};

/**
 * Returns the arrivals of each target, and polls them while they are visible on
 * the focused screen. `targets` is compared by value.
 */
export function useArrivalsList(
  targets: readonly ArrivalTarget[],
  { scope, isVisible = true }: ArrivalsOptions
): readonly Arrivals[] {
  const { arrivalsStore } = useArrivalsContext();
  const isFocused = useIsFocused();
  const [selectArrivals] = useState(createArrivalsSelector);
  const targetsJson = JSON.stringify(targets, [
    'routeId',
    'stopId',
    'stopIndex',
    'alightStopIndex',
  ]);

  useEffect(() => {
    if (!isVisible || !isFocused) return undefined;
    const watchedTargets: ArrivalTarget[] = JSON.parse(targetsJson);
    return arrivalsStore.getState().watchTargets(watchedTargets, scope);
  }, [arrivalsStore, targetsJson, scope, isVisible, isFocused]);

  return useFocusedStore(arrivalsStore, (state) =>
    selectArrivals(state, targets)
  );
}

/** {@link useArrivalsList} for one target. A null target stays `loading`. */
export function useArrivals(
  target: ArrivalTarget | null,
  options: ArrivalsOptions
): Arrivals {
  const [arrivals] = useArrivalsList(target === null ? [] : [target], options);
  return arrivals ?? PENDING_ARRIVALS;
}
