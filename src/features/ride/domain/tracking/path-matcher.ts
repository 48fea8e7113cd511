import { SECOND_MS } from '@/core/time/durations';

import type { LegPath } from '../leg-path';
import type { LocationFix, PositionCandidate } from '../models';

const MAX_SPEED_METERS_PER_SECOND = 22;
const TRAVEL_TOLERANCE_METERS = 50;

/** A point of the path at which a fix could have been taken. */
export interface PathMatch {
  readonly segmentIndex: number;
  readonly offsetMeters: number;
  /** The negative log-likelihood of the fix at this point. */
  readonly cost: number;
}

export interface OffsetRange {
  readonly startMeters: number;
  readonly endMeters: number;
}

/** The rules that differ between a road shape and a stop-to-stop line. */
export interface PathMatcher {
  /** A candidate within this cost of the best one is plausible. */
  readonly plausibleCost: number;
  readonly findMatches: (
    path: LegPath,
    fix: LocationFix,
    range: OffsetRange
  ) => PathMatch[];
  /** Returns the cost of a move, which is infinite if no bus can make it. */
  readonly getTransitionCost: (
    path: LegPath,
    from: PositionCandidate,
    to: PositionCandidate
  ) => number;
  /** Returns the range in which the next fix can match after `candidate`. */
  readonly getSearchRange: (
    path: LegPath,
    candidate: PositionCandidate,
    timeMs: number
  ) => OffsetRange;
  readonly isSamePosition: (
    first: PositionCandidate,
    second: PositionCandidate
  ) => boolean;
}

export function getMaxTravelMeters(durationMs: number): number {
  return (
    (MAX_SPEED_METERS_PER_SECOND * durationMs) / SECOND_MS +
    TRAVEL_TOLERANCE_METERS
  );
}
