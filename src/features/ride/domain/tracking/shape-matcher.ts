import { getDistanceMeters } from '@/core/geo/coordinates';
import { findLowerBound } from '@/features/catalog/domain/collections';

import type { LegPath } from '../leg-path';
import {
  getMaxTravelMeters,
  type PathMatch,
  type PathMatcher,
} from './path-matcher';
import { projectOnSegment } from './project-on-segment';

/** The error assumed of any fix, which also covers the width of the road. */
const MIN_ERROR_METERS = 20;
const MAX_ERROR_METERS = 40;
const MATCH_RADIUS_IN_ERRORS = 4;
const MAX_REGRESSION_METERS = 80;
const SAME_POSITION_METERS = 25;

/** The shortfall of the advance from the distance between fixes that costs 1. */
const SHORTFALL_SCALE_METERS = 20;

/** An excess is more likely than a shortfall, since roads bend. */
const EXCESS_SCALE_METERS = 50;
const EXCESS_SCALE_PER_METER = 0.15;

/** Matches fixes to the road geometry of a route. */
export const shapeMatcher: PathMatcher = {
  plausibleCost: 2.5,

  findMatches(path, fix, range) {
    const { segments } = path;
    const errorMeters = Math.min(
      Math.max(fix.accuracyMeters ?? 0, MIN_ERROR_METERS),
      MAX_ERROR_METERS
    );
    const radiusMeters = MATCH_RADIUS_IN_ERRORS * errorMeters;

    const matches: PathMatch[] = [];
    let segmentIndex = findSegmentIndex(path, range.startMeters);
    let segment = segments[segmentIndex];
    while (segment && segment.startOffsetMeters <= range.endMeters) {
      const { offsetMeters, distanceMeters } = projectOnSegment(segment, fix);
      if (distanceMeters <= radiusMeters) {
        const cost = (distanceMeters / errorMeters) ** 2 / 2;
        matches.push({ segmentIndex, offsetMeters, cost });
      }
      // The path needs at least this length to come back within the radius.
      const gapMeters = getDistanceMeters(segment.end, fix) - radiusMeters;
      const nextIndex = findSegmentIndex(
        path,
        segment.endOffsetMeters + gapMeters
      );
      segmentIndex = Math.max(segmentIndex + 1, nextIndex);
      segment = segments[segmentIndex];
    }
    return matches;
  },

  /** Favours the move whose advance equals the distance between the fixes. */
  getTransitionCost(_path, from, to) {
    const advanceMeters = to.offsetMeters - from.offsetMeters;
    const isPossible =
      advanceMeters >= -MAX_REGRESSION_METERS &&
      advanceMeters <= getMaxTravelMeters(to.timeMs - from.timeMs);
    if (!isPossible) return Infinity;

    const excessMeters = advanceMeters - getDistanceMeters(from, to);
    return excessMeters < 0
      ? -excessMeters / SHORTFALL_SCALE_METERS
      : excessMeters /
          (EXCESS_SCALE_METERS + EXCESS_SCALE_PER_METER * advanceMeters);
  },

  getSearchRange: (_path, candidate, timeMs) => ({
    startMeters: candidate.offsetMeters - MAX_REGRESSION_METERS,
    endMeters:
      candidate.offsetMeters + getMaxTravelMeters(timeMs - candidate.timeMs),
  }),

  isSamePosition: (first, second) =>
    Math.abs(first.offsetMeters - second.offsetMeters) < SAME_POSITION_METERS,
};

function findSegmentIndex(path: LegPath, offsetMeters: number): number {
  return Math.max(0, findLowerBound(path.coordOffsetsMeters, offsetMeters) - 1);
}
