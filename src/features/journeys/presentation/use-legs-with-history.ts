import { useMemo } from 'react';

import type { JourneyLeg } from '../domain/models';
import { applyRideHistory } from '../domain/ride-history';
import { useRideHistoryStore } from './journeys-context';

/** Returns `legs` with the rider's own ride times in place of the estimates. */
export function useLegsWithHistory(
  legs: readonly JourneyLeg[]
): readonly JourneyLeg[] {
  const history = useRideHistoryStore((state) => state.history);
  return useMemo(() => applyRideHistory(history, legs), [history, legs]);
}
