import type { Catalog } from '../domain/catalog';
import { memoizeByKey } from '../domain/memoize';
import type { StopGroup } from '../domain/models';
import {
  createNameMatcher,
  type NameMatcher,
} from '../domain/stop-name-search';
import type { PackedFeed } from './packed-feed';

/** More routes than call at any stop. */
const RANK_BUCKET_COUNT = 500;

/** Implements {@link Catalog.searchStops} over the feeds' name columns. */
export function createStopSearch(
  feeds: readonly PackedFeed[],
  { getStop, getStopGroup }: Pick<Catalog, 'getStop' | 'getStopGroup'>
): Catalog['searchStops'] {
  const getLowerCaseNames = memoizeByKey((names: readonly string[]) =>
    names.map((name) => name.toLowerCase())
  );

  /** Bucket sorts the matching stop ids by rank, and then the busiest first. */
  const findStopIds = ({
    stem,
    isChinese,
    rankName,
  }: NameMatcher): string[] => {
    const buckets: string[][] = [];
    for (const { stops } of feeds) {
      const { ids, routeIndexes } = stops;
      const columns = isChinese
        ? [stops.traditionalNames, stops.simplifiedNames]
        : [stops.englishNames];
      for (const column of columns) {
        getLowerCaseNames(column).forEach((name, index) => {
          if (!name.includes(stem)) return;
          const rank = rankName(name);
          const routeCount = routeIndexes[index]?.length;
          if (rank === undefined || !routeCount) return;
          const bucketIndex = (rank + 1) * RANK_BUCKET_COUNT - routeCount;
          (buckets[bucketIndex] ??= []).push(ids[index] ?? '');
        });
      }
    }
    return buckets.flat();
  };

  return (query, limit) => {
    const matcher = createNameMatcher(query);
    if (!matcher) return [];

    const groupsById = new Map<string, StopGroup>();
    for (const stopId of findStopIds(matcher)) {
      if (groupsById.size >= limit) break;
      const stop = getStop(stopId);
      const group = getStopGroup(stopId);
      if (stop && group && !groupsById.has(group.id)) {
        groupsById.set(group.id, { ...group, name: stop.name });
      }
    }
    return [...groupsById.values()];
  };
}
