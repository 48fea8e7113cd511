import { DAY_MS } from '@/core/time/durations';
import type { BundledCatalog } from '@/features/catalog/data/route-details';
import { FEED_IDS } from '@/features/catalog/domain/models';

const MAX_AGE_DAYS = 14;

/** Returns why `bundledCatalog` must not ship at `nowMs`. */
export function findCatalogProblems(
  { feeds }: BundledCatalog,
  nowMs: number
): string[] {
  return FEED_IDS.flatMap((feedId) => {
    const feed = feeds.find((candidate) => candidate.feedId === feedId);
    if (!feed) return `The catalog lacks feedId ${feedId}`;
    const ageDays = Math.floor((nowMs - Date.parse(feed.fetchedAt)) / DAY_MS);
    return ageDays > MAX_AGE_DAYS
      ? `feedId ${feedId} is ${ageDays} days old; the limit is ${MAX_AGE_DAYS}`
      : [];
  });
}
