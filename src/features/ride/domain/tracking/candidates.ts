import { getDistanceMeters } from '@/core/geo/coordinates';
import { SECOND_MS } from '@/core/time/durations';

import type { LegPath } from '../leg-path';
import type { LocationFix, PositionCandidate } from '../models';
import {
  getMaxTravelMeters,
  type OffsetRange,
  type PathMatcher,
} from './path-matcher';
import { shapeMatcher } from './shape-matcher';
import { stopLineMatcher } from './stop-line-matcher';

const MAX_CANDIDATE_COUNT = 8;
const MAX_CANDIDATE_COST = 25;

/** A candidate within this cost of the best one is plausible. */
const PLAUSIBLE_COST = 3;

/** The cost of treating a fix as an outlier. */
const SKIP_COST = 7;

/** The cost of a position that no earlier fix leads to. */
const SEED_COST = 8;

/** Before departure, the search extends this far beyond each end of the leg. */
const SEED_MARGIN_METERS = 100;

/** The difference between travel and the distance between fixes that costs 1. */
const MISMATCH_SCALE_METERS = 20;
const MISMATCH_SCALE_PER_TRAVEL_METER = 0.1;

interface CandidateStep {
  readonly path: LegPath;
  readonly fix: LocationFix;
  readonly timeMs: number;
  /** Whether the bus can be anywhere on the leg, as before its departure. */
  readonly isSearching: boolean;
}

/**
 * Runs one step of a beam search: each candidate either skips the fix or
 * advances to a point that matches it. Returns the best ones, cheapest first.
 */
export function advanceCandidates(
  candidates: readonly PositionCandidate[],
  step: CandidateStep
): PositionCandidate[] {
  const { path, fix, timeMs, isSearching } = step;
  const matcher = getMatcher(path);

  const skipped = candidates.map((candidate) => ({
    ...candidate,
    cost: candidate.cost + SKIP_COST,
  }));
  const advanced = matcher
    .findMatches(path, fix, getSearchRange(candidates, step))
    .map((match) => {
      const position = { ...match, lat: fix.lat, lng: fix.lng, timeMs };
      const priorCost = candidates.reduce(
        (minCost, from) =>
          Math.min(
            minCost,
            from.cost + getTransitionCost(path, from, position)
          ),
        isSearching ? SEED_COST : Infinity
      );
      return { ...position, cost: priorCost + match.cost };
    });
  return pruneCandidates([...advanced, ...skipped], matcher);
}

/** Returns the earliest plausible position, since an early prompt misleads. */
export function selectCandidate(
  candidates: readonly PositionCandidate[]
): PositionCandidate | undefined {
  return candidates
    .filter(({ cost }) => cost <= PLAUSIBLE_COST)
    .sort((a, b) => a.offsetMeters - b.offsetMeters)[0];
}

function getMatcher({ routePath }: LegPath): PathMatcher {
  return routePath.isApproximate ? stopLineMatcher : shapeMatcher;
}

function getSearchRange(
  candidates: readonly PositionCandidate[],
  { path, timeMs, isSearching }: CandidateStep
): OffsetRange {
  const ranges = candidates.map((candidate) =>
    getMatcher(path).getSearchRange(
      path,
      candidate,
      getMaxTravelMeters(timeMs - candidate.timeMs)
    )
  );
  if (isSearching) {
    ranges.push({
      startMeters: -SEED_MARGIN_METERS,
      endMeters: path.lengthMeters + SEED_MARGIN_METERS,
    });
  }
  return {
    startMeters: Math.min(...ranges.map((range) => range.startMeters)),
    endMeters: Math.max(...ranges.map((range) => range.endMeters)),
  };
}

/** Favours the position whose advance equals the distance between the fixes. */
function getTransitionCost(
  path: LegPath,
  from: PositionCandidate,
  to: PositionCandidate
): number {
  const travelMeters = getMatcher(path).getTravelMeters(path, from, to);
  const durationMs = to.timeMs - from.timeMs;
  if (travelMeters > getMaxTravelMeters(durationMs)) return Infinity;
  if (travelMeters < -80) return Infinity;

  const mismatchMeters = Math.abs(travelMeters - getDistanceMeters(from, to));
  return (
    mismatchMeters /
    (MISMATCH_SCALE_METERS +
      (MISMATCH_SCALE_PER_TRAVEL_METER * 10 * durationMs) / SECOND_MS)
  );
}

function pruneCandidates(
  candidates: PositionCandidate[],
  matcher: PathMatcher
): PositionCandidate[] {
  candidates.sort((a, b) => a.cost - b.cost);
  const bestCost = candidates[0]?.cost ?? 0;
  const retained: PositionCandidate[] = [];
  for (const candidate of candidates) {
    const cost = candidate.cost - bestCost;
    const isRetainable = cost <= MAX_CANDIDATE_COST;
    if (!isRetainable || retained.length === MAX_CANDIDATE_COUNT) break;
    if (!retained.some((other) => matcher.isSamePosition(other, candidate))) {
      retained.push({ ...candidate, cost });
    }
  }
  return retained;
}
