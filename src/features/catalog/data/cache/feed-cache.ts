import { err, ok, type Result } from 'neverthrow';
import pLimit from 'p-limit';

import { getErrorMessage } from '@/core/errors/get-error-message';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import type { StorageError } from '@/core/storage/stored-value';

import type { FeedId } from '../../domain/models';
import {
  type CacheEntry,
  decodeCacheEntry,
  encodeCacheEntry,
  getCacheKey,
} from './cache-entry';

/**
 * Android cannot read a value over 2 MB, and holds 6 MB in all. These limits
 * total 3.95 MB, and 5.55 MB while the largest value is being replaced.
 */
export const MAX_BYTE_COUNT_BY_FEED: Readonly<Record<FeedId, number>> = {
  kmb: 1_600_000,
  ctb: 700_000,
  mtrbus: 150_000,
  gmb: 1_500_000,
};

/** One storage value per feed, so that one write replaces a feed atomically. */
export interface FeedCache {
  /** Resolves to undefined if the entry is absent or unreadable. */
  readonly read: (feedId: FeedId) => Promise<CacheEntry | undefined>;
  readonly write: (entry: CacheEntry) => Promise<Result<void, StorageError>>;
  readonly remove: (feedId: FeedId) => Promise<Result<void, StorageError>>;
}

export function createFeedCache(storage: KeyValueStorage): FeedCache {
  // In order, so that at most one feed has two copies at a time.
  const runInOrder = pLimit(1);

  async function changeValue(
    feedId: FeedId,
    change: (key: string) => Promise<void>
  ): Promise<Result<void, StorageError>> {
    const key = getCacheKey(feedId);
    try {
      return ok(await runInOrder(change, key));
    } catch (error) {
      return err({ kind: 'writeFailed', key, message: getErrorMessage(error) });
    }
  }

  return {
    read: async (feedId) => {
      const text = await storage.getItem(getCacheKey(feedId)).catch(() => null);
      return text === null ? undefined : decodeCacheEntry(feedId, text);
    },
    write: (entry) =>
      changeValue(entry.feed.feedId, async (key) => {
        const text = encodeCacheEntry(entry);
        const byteCount = new TextEncoder().encode(text).length;
        const maxByteCount = MAX_BYTE_COUNT_BY_FEED[entry.feed.feedId];
        if (byteCount > maxByteCount) {
          throw new Error(
            `byteCount ${byteCount} exceeds maxByteCount ${maxByteCount}`
          );
        }
        await storage.setItem(key, text);
      }),
    remove: (feedId) => changeValue(feedId, (key) => storage.removeItem(key)),
  };
}
