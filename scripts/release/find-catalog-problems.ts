import { DAY_MS } from '@/core/time/durations';
import type { Catalog } from '@/features/catalog/domain/catalog';
import { getFeedId } from '@/features/catalog/domain/identifiers';
import { FEED_IDS, type FeedId } from '@/features/catalog/domain/models';

const MAX_AGE_DAYS = 14;

/** Far below the usual 90%, so that only a lost dataset fails. */
const MIN_COVERAGE = 0.5;

function findMissingDetails(catalog: Catalog, feedId: FeedId): string[] {
  const routeIds = catalog
    .searchRoutes('')
    .routeGroups.flatMap(({ routes }) => routes)
    .filter(({ operatorId }) => getFeedId(operatorId) === feedId)
    .map(({ id }) => id);
  const readers = {
    timetable: catalog.getTimetable,
    // The Transport Department publishes almost no MTR Bus shapes.
    ...(feedId !== 'mtrbus' && { shape: catalog.getShapeCoords }),
  };
  return Object.entries(readers).flatMap(([name, readDetail]) => {
    const count = routeIds.filter((routeId) => readDetail(routeId)).length;
    return count < routeIds.length * MIN_COVERAGE
      ? `feedId ${feedId} has a ${name} for only ${count} of ${routeIds.length} routes`
      : [];
  });
}

/** Returns why `catalog` must not ship at `nowMs`. */
export function findCatalogProblems(catalog: Catalog, nowMs: number): string[] {
  return FEED_IDS.flatMap((feedId) => {
    const fetchedAt = catalog.fetchedAtByFeed[feedId];
    if (fetchedAt === undefined) return `The catalog lacks feedId ${feedId}`;
    const ageDays = Math.floor((nowMs - Date.parse(fetchedAt)) / DAY_MS);
    return ageDays > MAX_AGE_DAYS
      ? `feedId ${feedId} is ${ageDays} days old; the limit is ${MAX_AGE_DAYS}`
      : findMissingDetails(catalog, feedId);
  });
}
