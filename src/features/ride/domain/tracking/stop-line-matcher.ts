import { getDistanceMeters } from '@/core/geo/coordinates';

import type { PathMatch, PathMatcher } from './path-matcher';

/** The detour through a fix, against the straight line, that costs 1. */
const DETOUR_SCALE_METERS = 100;
const DETOUR_SCALE_PER_SEGMENT_METER = 0.3;
const MAX_DETOUR_COST = 2;
const OFF_ROUTE_DETOUR_SCALES = 12;

/**
 * Matches fixes to a route without a shape, whose segments join its stops. The
 * road is unknown, so a match names the next stop, and its offset is that
 * stop's less the straight-line distance to it.
 */
export const stopLineMatcher: PathMatcher = {
  findMatches({ segments }, fix, range) {
    const matches: PathMatch[] = [];
    segments.forEach((segment, segmentIndex) => {
      const { start, end, startOffsetMeters, endOffsetMeters } = segment;
      if (endOffsetMeters < range.startMeters) return;
      if (startOffsetMeters > range.endMeters) return;

      const lengthMeters = endOffsetMeters - startOffsetMeters;
      const remainingMeters = getDistanceMeters(fix, end);
      const detourScales =
        (getDistanceMeters(start, fix) + remainingMeters - lengthMeters) /
        (DETOUR_SCALE_METERS + DETOUR_SCALE_PER_SEGMENT_METER * lengthMeters);
      if (detourScales > OFF_ROUTE_DETOUR_SCALES) return;

      matches.push({
        segmentIndex,
        offsetMeters: endOffsetMeters - Math.min(remainingMeters, lengthMeters),
        cost: Math.min(detourScales, MAX_DETOUR_COST),
      });
    });
    return matches;
  },

  getTravelMeters({ segments }, from, to) {
    const first = segments[from.segmentIndex];
    const last = segments[to.segmentIndex];
    if (!first || !last || to.segmentIndex < from.segmentIndex) return Infinity;
    if (first === last) return getDistanceMeters(from, to);
    return (
      getDistanceMeters(from, first.end) +
      (last.startOffsetMeters - first.endOffsetMeters) +
      getDistanceMeters(last.start, to)
    );
  },

  getSearchRange: ({ segments }, candidate, maxTravelMeters) => ({
    startMeters: candidate.offsetMeters,
    endMeters:
      (segments[candidate.segmentIndex]?.endOffsetMeters ?? 0) +
      maxTravelMeters,
  }),

  isSamePosition: (first, second) =>
    first.segmentIndex === second.segmentIndex &&
    first.timeMs === second.timeMs,
};
