import { getDistanceMeters } from '@/core/geo/coordinates';

import type { PathSegment } from '../leg-path';
import type { PositionCandidate } from '../models';
import {
  getMaxTravelMeters,
  type PathMatch,
  type PathMatcher,
} from './path-matcher';

/** The detour through a fix, against the straight line, that costs 1. */
const DETOUR_SCALE_METERS = 150;
const DETOUR_SCALE_PER_METER = 0.5;
const MAX_DETOUR_COST = 0.3;
const OFF_ROUTE_DETOUR_SCALES = 15;

/** The detour through the stops between two fixes that costs 1. */
const PASSAGE_SCALE_METERS = 40;
const PASSAGE_SCALE_PER_METER = 0.2;
const PASSAGE_TOLERANCE_METERS = 100;

/** The retreat from the next stop that costs 1; least when beside the stop. */
const RETREAT_SCALE_METERS = 20;
const RETREAT_SCALE_PER_METER = 0.15;
const RETREAT_TOLERANCE_METERS = 20;
const MAX_RETREAT_COST = 4;

/**
 * Matches fixes to a route without a shape, whose segments join its stops. The
 * road is unknown, so a match names the next stop, and its offset is that
 * stop's less the straight-line distance to it.
 */
export const stopLineMatcher: PathMatcher = {
  plausibleCost: 1,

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
        (DETOUR_SCALE_METERS + DETOUR_SCALE_PER_METER * lengthMeters);
      if (detourScales > OFF_ROUTE_DETOUR_SCALES) return;

      matches.push({
        segmentIndex,
        offsetMeters: endOffsetMeters - Math.min(remainingMeters, lengthMeters),
        cost: Math.min(detourScales, MAX_DETOUR_COST),
      });
    });
    return matches;
  },

  getTransitionCost({ segments }, from, to) {
    const first = segments[from.segmentIndex];
    const last = segments[to.segmentIndex];
    if (!first || !last || to.segmentIndex < from.segmentIndex) return Infinity;

    const directMeters = getDistanceMeters(from, to);
    const maxTravelMeters = getMaxTravelMeters(to.timeMs - from.timeMs);
    if (directMeters > maxTravelMeters) return Infinity;
    if (first === last) return getRetreatCost(first, from, to);

    const viaStopsMeters =
      getDistanceMeters(from, first.end) +
      (last.startOffsetMeters - first.endOffsetMeters) +
      getDistanceMeters(last.start, to);
    if (viaStopsMeters > maxTravelMeters + PASSAGE_TOLERANCE_METERS) {
      return Infinity;
    }
    return (
      (viaStopsMeters - directMeters) /
      (PASSAGE_SCALE_METERS + PASSAGE_SCALE_PER_METER * viaStopsMeters)
    );
  },

  getSearchRange: ({ segments }, candidate, timeMs) => ({
    startMeters: candidate.offsetMeters,
    endMeters:
      (segments[candidate.segmentIndex]?.endOffsetMeters ?? 0) +
      getMaxTravelMeters(timeMs - candidate.timeMs),
  }),

  isSamePosition: (first, second) =>
    first.segmentIndex === second.segmentIndex &&
    first.timeMs === second.timeMs,
};

/** A bus that moves away from a stop that it was near has probably served it. */
function getRetreatCost(
  { end }: PathSegment,
  from: PositionCandidate,
  to: PositionCandidate
): number {
  const previousMeters = getDistanceMeters(from, end);
  const retreatMeters =
    getDistanceMeters(to, end) - previousMeters - RETREAT_TOLERANCE_METERS;
  return Math.min(
    MAX_RETREAT_COST,
    Math.max(0, retreatMeters) /
      (RETREAT_SCALE_METERS + RETREAT_SCALE_PER_METER * previousMeters)
  );
}
