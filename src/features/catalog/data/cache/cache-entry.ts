import type { FeedId } from '../../domain/models';
import type { Revisions } from '../feeds/catalog-feed';
import { PACKED_FEED_VERSION, type PackedFeed } from '../packed-feed';

const CACHE_VERSION = 1;

export interface CacheMeta {
  readonly key: string;
  readonly fetchedAt: string;
  /** Null: a feed is several replies, and none of them repeats its ETag. */
  readonly etag: string | null;
}

export interface CacheEntry {
  readonly feed: PackedFeed;
  readonly revisions: Revisions;
}

interface StoredEntry extends CacheEntry {
  readonly version: number;
  readonly meta: CacheMeta;
}

export function getCacheKey(feedId: FeedId): string {
  return `catalog.${feedId}`;
}

export function encodeCacheEntry({ feed, revisions }: CacheEntry): string {
  const { feedId, fetchedAt } = feed;
  const entry: StoredEntry = {
    version: CACHE_VERSION,
    meta: { key: getCacheKey(feedId), fetchedAt, etag: null },
    feed,
    revisions,
  };
  return JSON.stringify(entry);
}

const isString = (value: unknown): boolean => typeof value === 'string';
const isNumber = (value: unknown): boolean => typeof value === 'number';

/** Throws a TypeError where a part is missing, which the caller handles. */
function hasValidColumns({ stops, routes }: PackedFeed): boolean {
  const { terminusNames, primaryIndexes, ...routeColumns } = routes;
  const { ids, routeIndexes, ...recordColumns } = stops;
  const haveLength = (columns: object, length: number): boolean =>
    Object.values(columns).every(
      (column) => Array.isArray(column) && column.length === length
    );
  return (
    routes.ids.length > 0 &&
    haveLength(routeColumns, routes.ids.length) &&
    haveLength(recordColumns, stops.latMicrodegrees.length) &&
    haveLength([ids, routeIndexes], ids.length) &&
    [terminusNames, primaryIndexes].every(Array.isArray)
  );
}

export function decodeCacheEntry(
  feedId: FeedId,
  text: string
): CacheEntry | undefined {
  try {
    const { version, meta, feed, revisions } = JSON.parse(text) as StoredEntry;
    const isValid =
      version === CACHE_VERSION &&
      feed.version === PACKED_FEED_VERSION &&
      feed.feedId === feedId &&
      meta.fetchedAt === feed.fetchedAt &&
      hasValidColumns(feed);
    return isValid ? { feed, revisions } : undefined;
  } catch {
    return undefined;
  }
}
