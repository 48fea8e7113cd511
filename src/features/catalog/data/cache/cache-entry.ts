import type { FeedId } from '../../domain/models';
import type { Revisions } from '../feeds/catalog-feed';
import { PACKED_FEED_VERSION, type PackedFeed } from '../packed-feed';
import { hasValidColumns } from './has-valid-columns';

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

/** Returns undefined for a corrupt entry, or one of another version or feed. */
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
      feed.fetchedAt === new Date(meta.fetchedAt).toISOString() &&
      Object.values(revisions).every(Number.isSafeInteger) &&
      hasValidColumns(feed);
    return isValid ? { feed, revisions } : undefined;
  } catch {
    return undefined;
  }
}
