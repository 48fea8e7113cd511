import { groupByKey } from '@/features/catalog/domain/collections';
import { getFeedId } from '@/features/catalog/domain/identifiers';
import {
  type HeadwayBand,
  REGULAR_SERVICE_TYPE,
} from '@/features/catalog/domain/models';
import { mergeTimetable } from '@/features/catalog/domain/schedule';

import type { GtfsPattern } from './gtfs';
import { getSimilarity, type LocatedRoute } from './located-route';
import { createCandidateFinder } from './published-route';

const MIN_SIMILARITY = 0.4;

export interface PatternMatch {
  readonly route: LocatedRoute;
  readonly pattern: GtfsPattern;
  readonly similarity: number;
}

/** Two directions that share a loop road are both somewhat similar. */
function isBestDirection(
  match: PatternMatch,
  _index: number,
  sortedMatches: readonly PatternMatch[]
): boolean {
  const { routeId } = match.pattern;
  return (
    sortedMatches.find(({ pattern }) => pattern.routeId === routeId) === match
  );
}

/** Returns each route's plausible patterns, the most similar first. */
export function matchPatterns(
  routes: readonly LocatedRoute[],
  patterns: readonly GtfsPattern[]
): Map<string, PatternMatch[]> {
  const findCandidates = createCandidateFinder(patterns);
  const matches = routes.flatMap((route) =>
    findCandidates(route)
      .map((pattern) => ({
        route,
        pattern,
        similarity: getSimilarity(route.stops, pattern.stops),
      }))
      .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
      .sort((first, second) => second.similarity - first.similarity)
      .filter(isBestDirection)
  );
  return groupByKey(matches, ({ route }) => route.id);
}

/**
 * Returns each route's timetable. A pattern's departures go to the route of
 * each feed that is most like it, because Citybus lists all variants as one
 * route. A special service that no pattern prefers gets no timetable, rather
 * than the regular service's.
 */
export function assignTimetables(
  matchesByRouteId: ReadonlyMap<string, readonly PatternMatch[]>
): Map<string, HeadwayBand[]> {
  const matchesByPattern = groupByKey(
    [...matchesByRouteId.values()].flat(),
    ({ pattern }) => pattern
  );
  const isPreferred = ({ route, pattern, similarity }: PatternMatch): boolean =>
    (matchesByPattern.get(pattern) ?? []).every(
      (otherMatch) =>
        getFeedId(otherMatch.route.operatorId) !==
          getFeedId(route.operatorId) || otherMatch.similarity <= similarity
    );

  const timetables = new Map<string, HeadwayBand[]>();
  for (const [routeId, matches] of matchesByRouteId) {
    const bands = matches
      .filter(
        (match, index) =>
          isPreferred(match) ||
          (index === 0 && match.route.serviceType === REGULAR_SERVICE_TYPE)
      )
      .flatMap(({ pattern }) => pattern.bands);
    if (bands.length > 0) timetables.set(routeId, mergeTimetable(bands));
  }
  return timetables;
}
