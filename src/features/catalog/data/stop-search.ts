import type { Catalog } from '../domain/catalog';
import { memoizeByKey } from '../domain/memoize';
import type { StopGroup } from '../domain/models';
import {
  type NameQuery,
  normalizeNames,
  parseNameQuery,
  rankName,
} from '../domain/stop-name-search';
import type { PackedFeed } from './packed-feed';

/** More routes than call at any stop. */
const MAX_ROUTE_COUNT = 255;

/** Implements {@link Catalog.searchStops} over the feeds' name columns. */
export function createStopSearch(
  feeds: readonly PackedFeed[],
  { getStop, getStopGroup }: Pick<Catalog, 'getStop' | 'getStopGroup'>
): Catalog['searchStops'] {
  const getNormalizedNames = memoizeByKey(normalizeNames);

  /** Bucket sorts the matching stop ids by rank, and then the busiest first. */
  const findStopIds = (query: NameQuery): string[] => {
    const [firstWord = ''] = query.words;
    const buckets: string[][] = [];
    for (const { stops } of feeds) {
      const columns = query.isChinese
        ? [stops.traditionalNames, stops.simplifiedNames]
        : [stops.englishNames];
      for (const column of columns) {
        getNormalizedNames(column).forEach((name, index) => {
          if (!name.includes(firstWord)) return;
          const rank = rankName(name, query);
          if (rank === undefined) return;
          const routeCount = stops.routeIndexes[index]?.length ?? 0;
          if (routeCount === 0) return;
          const bucketIndex =
            (rank + 1) * MAX_ROUTE_COUNT -
            Math.min(routeCount, MAX_ROUTE_COUNT);
          (buckets[bucketIndex] ??= []).push(stops.ids[index] ?? '');
        });
      }
    }
    return buckets.flat();
  };

  return (queryText, limit) => {
    const query = parseNameQuery(queryText);
    if (query.phrase === '') return [];

    const groupsById = new Map<string, StopGroup>();
    for (const stopId of findStopIds(query)) {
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
