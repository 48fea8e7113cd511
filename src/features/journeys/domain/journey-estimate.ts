import { MINUTE_MS } from '@/core/time/durations';
import type { Arrivals, Eta } from '@/features/arrivals/domain/models';
import type { Catalog } from '@/features/catalog/domain/catalog';

import { getLegTarget } from './journey-leg';
import type { JourneyLeg } from './models';
import { findScheduledEta } from './scheduled-eta';
import { getTransferBefore } from './transfer';

const CONNECTION_WINDOW_MS = 60 * MINUTE_MS;

export interface TimedLeg {
  readonly kind: 'timed';
  /** The bus that the rider catches. */
  readonly eta: Eta;
  readonly boardAtMs: number;
  readonly alightAtMs: number;
  /** The wait that is left after the transfer buffer; null on the first leg. */
  readonly spareMinutes: number | null;
}

export interface UntimedLeg {
  /**
   * `noBus`: the feed answered, and neither it nor the timetable has a bus.
   * `unavailable`: the request failed. `blocked`: an earlier leg has no time.
   */
  readonly kind: 'loading' | 'noBus' | 'unavailable' | 'blocked';
}

export type LegEstimate = TimedLeg | UntimedLeg;

export interface JourneyEstimateOptions {
  readonly catalog: Catalog;
  readonly legs: readonly JourneyLeg[];
  /** The arrivals at each leg's board stop. */
  readonly legArrivals: readonly Arrivals[];
  /** The next bus of the first leg, if it has one. */
  readonly firstEta: Eta | undefined;
}

function createTimedLeg(
  leg: JourneyLeg,
  eta: Eta,
  readyAtMs: number | null
): TimedLeg {
  const boardAtMs = Date.parse(eta.arrivalAt);
  return {
    kind: 'timed',
    eta,
    boardAtMs,
    alightAtMs: boardAtMs + Math.round(leg.rideMinutesEstimate * MINUTE_MS),
    spareMinutes:
      readyAtMs === null ? null : (boardAtMs - readyAtMs) / MINUTE_MS,
  };
}

function createUntimedLeg({ status }: Arrivals): UntimedLeg {
  if (status === 'loading') return { kind: 'loading' };
  return { kind: status === 'loaded' ? 'noBus' : 'unavailable' };
}

/** Returns one estimate for each leg. */
export function estimateJourney({
  catalog,
  legs,
  legArrivals,
  firstEta,
}: JourneyEstimateOptions): LegEstimate[] {
  const estimates: LegEstimate[] = [];

  function estimateLeg(leg: JourneyLeg, legIndex: number): LegEstimate {
    const arrivals = legArrivals[legIndex];
    if (!arrivals) return { kind: 'loading' };

    const transfer = getTransferBefore(legs, legIndex);
    if (transfer === null) {
      return firstEta
        ? createTimedLeg(leg, firstEta, null)
        : createUntimedLeg(arrivals);
    }

    const previous = estimates[legIndex - 1];
    if (previous?.kind !== 'timed') return { kind: 'blocked' };
    const startMs =
      previous.alightAtMs + Math.round(transfer.bufferMinutes * MINUTE_MS);
    const endMs = previous.alightAtMs + CONNECTION_WINDOW_MS;
    const eta =
      arrivals.etas.find(({ arrivalAt }) => Date.parse(arrivalAt) >= startMs) ??
      (arrivals.status === 'loaded'
        ? findScheduledEta({
            catalog,
            leg,
            arrivals,
            window: { startMs, endMs },
          })
        : undefined);
    return eta && Date.parse(eta.arrivalAt) <= endMs
      ? createTimedLeg(leg, eta, startMs)
      : createUntimedLeg(arrivals);
  }

  legs.forEach((leg, legIndex) => estimates.push(estimateLeg(leg, legIndex)));
  return estimates;
}

/**
 * Returns the minutes from the first boarding to the last alighting. The waits
 * at transfers count only if every leg has a time.
 */
export function getTotalMinutes(
  legs: readonly JourneyLeg[],
  estimates: readonly LegEstimate[]
): number {
  const first = estimates[0];
  const last = estimates.at(-1);
  if (first?.kind === 'timed' && last?.kind === 'timed') {
    return (last.alightAtMs - first.boardAtMs) / MINUTE_MS;
  }
  return legs.reduce(
    (minutes, leg, legIndex) =>
      minutes +
      (getTransferBefore(legs, legIndex)?.bufferMinutes ?? 0) +
      leg.rideMinutesEstimate,
    0
  );
}

/** Returns the sum of the adult fares in HKD, or null if a leg has none. */
export function getTotalFare(
  catalog: Catalog,
  legs: readonly JourneyLeg[]
): number | null {
  let totalFare = 0;
  for (const leg of legs) {
    const fare = catalog.getFare(getLegTarget(leg));
    if (fare === undefined) return null;
    totalFare += fare;
  }
  return totalFare;
}
