import { getDistanceMeters } from '@/core/geo/coordinates';

import type { LegPath } from '../leg-path';
import type { LocationFix, PositionCandidate } from '../models';
import type { OffsetRange, PathMatcher } from './path-matcher';
import { shapeMatcher } from './shape-matcher';
import { stopLineMatcher } from './stop-line-matcher';

const MAX_CANDIDATE_COUNT = 8;
const MAX_CANDIDATE_COST = 20;

/** The cost of treating a fix as an outlier. */
const SKIP_COST = 7;

/** The cost of a start away from the board stop. */
const MID_LEG_START_COST = 8;
const BOARD_STOP_OFFSET_METERS = 20;
const BOARD_STOP_RADIUS_METERS = 150;

/** The movement between fixes that adds 1 to a start at the board stop. */
const STANDING_SCALE_METERS = 25;

/** A search extends this far beyond the alight stop. */
const SEARCH_OVERRUN_METERS = 100;

/** Candidates that are nearer than this differ by GPS error, not by pass. */
const SAME_PASS_METERS = 70;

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

  const skipped = candidates.map((candidate) =>
    copyWithCost(candidate, candidate.cost + SKIP_COST)
  );
  const advanced = matcher
    .findMatches(path, fix, getSearchRange(candidates, step))
    .map((match) => {
      const { segmentIndex, offsetMeters, cost } = match;
      const { lat, lng } = fix;
      const to = { lat, lng, offsetMeters, timeMs, segmentIndex, cost };
      const priorCost = candidates.reduce(
        (minCost, from) =>
          Math.min(
            minCost,
            from.cost + matcher.getTransitionCost(path, from, to)
          ),
        isSearching ? getStartCost(path, to, candidates[0]) : Infinity
      );
      return copyWithCost(to, priorCost + cost);
    });
  return pruneCandidates(advanced.concat(skipped), matcher);
}

/** Returns the earliest plausible pass, since an early prompt misleads. */
export function selectCandidate(
  path: LegPath,
  candidates: readonly PositionCandidate[]
): PositionCandidate | undefined {
  const { plausibleCost } = getMatcher(path);
  let selected = candidates[0];
  for (const candidate of candidates) {
    if (!selected || candidate.cost > plausibleCost) break;
    if (candidate.offsetMeters < selected.offsetMeters - SAME_PASS_METERS) {
      selected = candidate;
    }
  }
  return selected;
}

function getMatcher({ isApproximate }: LegPath): PathMatcher {
  return isApproximate ? stopLineMatcher : shapeMatcher;
}

/** A rider who stands at the board stop is at no later pass of that spot. */
function getStartCost(
  path: LegPath,
  position: PositionCandidate,
  previousBest: PositionCandidate | undefined
): number {
  const isAtBoardStop =
    position.offsetMeters <= BOARD_STOP_OFFSET_METERS &&
    getDistanceMeters(position, path.boardPosition) <= BOARD_STOP_RADIUS_METERS;
  if (!isAtBoardStop) return MID_LEG_START_COST;
  const movedMeters = getDistanceMeters(previousBest ?? position, position);
  return Math.min(movedMeters / STANDING_SCALE_METERS, MID_LEG_START_COST);
}

function getSearchRange(
  candidates: readonly PositionCandidate[],
  { path, timeMs, isSearching }: CandidateStep
): OffsetRange {
  let startMeters = isSearching ? 0 : Infinity;
  let endMeters = isSearching ? path.lengthMeters + SEARCH_OVERRUN_METERS : 0;
  for (const candidate of candidates) {
    const range = getMatcher(path).getSearchRange(path, candidate, timeMs);
    startMeters = Math.min(startMeters, range.startMeters);
    endMeters = Math.max(endMeters, range.endMeters);
  }
  return { startMeters, endMeters };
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
    if (cost > MAX_CANDIDATE_COST) break;
    if (!retained.some((other) => matcher.isSamePosition(other, candidate))) {
      retained.push(copyWithCost(candidate, cost));
    }
    if (retained.length === MAX_CANDIDATE_COUNT) break;
  }
  return retained;
}

/** Lists the fields, because object spread is several times slower. */
function copyWithCost(
  { lat, lng, offsetMeters, timeMs, segmentIndex }: PositionCandidate,
  cost: number
): PositionCandidate {
  return { lat, lng, offsetMeters, timeMs, segmentIndex, cost };
}
