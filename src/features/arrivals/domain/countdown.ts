import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { MINUTE_MS } from '@/core/time/durations';
import type { Settings } from '@/features/settings/domain/settings';

import type { Eta } from './models';

const EXPIRY_DELAY_MS = MINUTE_MS;
const STALE_AGE_MS = 3 * MINUTE_MS;

export type Urgency = 'imminent' | 'tight' | 'plenty';

/** Returns whole seconds, never rounded up. Zero or less is "Arriving". */
export function getRemainingSeconds(arrivalAt: string, nowMs: number): number {
  return differenceInSeconds(arrivalAt, nowMs, { roundingMethod: 'floor' });
}

/** Splits 280 into 4 minutes and 40 seconds. A negative value counts as 0. */
export function splitRemainingSeconds(remainingSeconds: number): {
  readonly minutes: number;
  readonly seconds: number;
} {
  const totalSeconds = Math.max(0, remainingSeconds);
  return { minutes: Math.floor(totalSeconds / 60), seconds: totalSeconds % 60 };
}

export function getUrgency(
  remainingSeconds: number,
  { imminentMin, tightMin }: Pick<Settings, 'imminentMin' | 'tightMin'>
): Urgency {
  if (remainingSeconds <= imminentMin * 60) return 'imminent';
  return remainingSeconds <= tightMin * 60 ? 'tight' : 'plenty';
}

/** Omits the arrivals that are more than 1 min in the past. */
export function getUpcomingEtas(
  etas: readonly Eta[],
  nowMs: number
): readonly Eta[] {
  return etas.filter(
    ({ arrivalAt }) => nowMs - Date.parse(arrivalAt) <= EXPIRY_DELAY_MS
  );
}

/**
 * Returns whether `fetchedAt` is 3 min old. A time that far in the future is
 * stale too: the clock was set back, so the real age is unknown.
 */
export function isStale(fetchedAt: string | null, nowMs: number): boolean {
  return (
    fetchedAt !== null &&
    Math.abs(nowMs - Date.parse(fetchedAt)) >= STALE_AGE_MS
  );
}

/** Returns the n of "last updated n min ago". */
export function getAgeMinutes(fetchedAt: string, nowMs: number): number {
  return Math.abs(differenceInMinutes(nowMs, fetchedAt));
}
