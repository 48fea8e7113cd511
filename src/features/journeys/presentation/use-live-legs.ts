import { useMemo } from 'react';

import { useClock } from '@/core/time/use-clock';
import { getUpcomingEtas, isStale } from '@/features/arrivals/domain/countdown';
import type { Arrivals } from '@/features/arrivals/domain/models';
import { useArrivalsList } from '@/features/arrivals/presentation/use-arrivals';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';

import {
  estimateJourney,
  type LegEstimate,
  type TimedLeg,
} from '../domain/journey-estimate';
import { getLegTarget } from '../domain/journey-leg';
import type { JourneyLeg } from '../domain/models';
import { useLegsWithHistory } from './use-legs-with-history';

export interface LiveLeg {
  /** With the rider's own ride time, if there is one. */
  readonly leg: JourneyLeg;
  readonly arrivals: Arrivals;
  readonly estimate: LegEstimate;
  /** Whether the estimate rests on an ETA that is out of date. */
  readonly isStale: boolean;
}

/**
 * Polls each leg's board stop while `isVisible`. A clock tick re-renders the
 * caller only when the first bus has gone or an ETA turns stale.
 */
export function useLiveLegs(
  savedLegs: readonly JourneyLeg[],
  isVisible = true
): readonly LiveLeg[] {
  const catalog = useCatalog();
  const legs = useLegsWithHistory(savedLegs);
  const legArrivals = useArrivalsList(legs.map(getLegTarget), {
    scope: 'leg',
    isVisible,
  });

  const firstLegEtas = legArrivals[0]?.etas ?? [];
  const expiredCount = useClock(
    (nowMs) => firstLegEtas.length - getUpcomingEtas(firstLegEtas, nowMs).length
  );
  const firstEta = firstLegEtas[expiredCount];
  const estimates = useMemo(
    () => estimateJourney({ catalog, legs, legArrivals, firstEta }),
    [catalog, legs, legArrivals, firstEta]
  );
  const firstStaleIndex = useClock((nowMs) =>
    estimates.findIndex(
      (estimate) =>
        estimate.kind === 'timed' && isStale(estimate.eta.fetchedAt, nowMs)
    )
  );

  return legs.flatMap((leg, legIndex) => {
    const arrivals = legArrivals[legIndex];
    const estimate = estimates[legIndex];
    if (!arrivals || !estimate) return [];
    const isLegStale = firstStaleIndex >= 0 && legIndex >= firstStaleIndex;
    return { leg, arrivals, estimate, isStale: isLegStale };
  });
}

/** Returns the leg's clock times, unless they are unknown or stale. */
export function getLiveTimes(
  liveLeg: LiveLeg | undefined
): TimedLeg | undefined {
  return liveLeg?.estimate.kind === 'timed' && !liveLeg.isStale
    ? liveLeg.estimate
    : undefined;
}
