import { getDistanceMeters } from '@/core/geo/coordinates';

import type { PathMatch, PathMatcher } from './path-matcher';
import { projectOnSegment } from './project-on-segment';

/** The error assumed of any fix, which also covers the width of the road. */
const MIN_ERROR_METERS = 20;
const MAX_ERROR_METERS = 40;
const MATCH_RADIUS_IN_ERRORS = 4;
const MAX_REGRESSION_METERS = 80;
const SAME_POSITION_METERS = 25;

/** Matches fixes to the road geometry of a route. */
export const shapeMatcher: PathMatcher = {
  findMatches({ segments }, fix, range) {
    const errorMeters = Math.min(
      Math.max(fix.accuracyMeters ?? 0, MIN_ERROR_METERS),
      MAX_ERROR_METERS
    );
    const radiusMeters = MATCH_RADIUS_IN_ERRORS * errorMeters;
    const matches: PathMatch[] = [];
    let minOffsetMeters = range.startMeters;

    for (let segmentIndex = 0; segmentIndex < segments.length; segmentIndex++) {
      const segment = segments[segmentIndex];
      if (!segment || segment.startOffsetMeters > range.endMeters) break;
      if (segment.endOffsetMeters < minOffsetMeters) continue;

      const { offsetMeters, distanceMeters } = projectOnSegment(segment, fix);
      if (distanceMeters <= radiusMeters) {
        const cost = (distanceMeters / errorMeters) ** 2 / 2;
        matches.push({ segmentIndex, offsetMeters, cost });
      }
      // The path needs at least this length to come back within the radius.
      minOffsetMeters =
        segment.endOffsetMeters +
        getDistanceMeters(segment.end, fix) -
        radiusMeters;
    }
    return matches;
  },

  getTravelMeters: (_path, from, to) => to.offsetMeters - from.offsetMeters,

  getSearchRange: (_path, { offsetMeters }, maxTravelMeters) => ({
    startMeters: offsetMeters - MAX_REGRESSION_METERS,
    endMeters: offsetMeters + maxTravelMeters,
  }),

  isSamePosition: (first, second) =>
    Math.abs(first.offsetMeters - second.offsetMeters) < SAME_POSITION_METERS,
};
