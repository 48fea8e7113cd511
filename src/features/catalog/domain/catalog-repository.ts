import type { Result } from 'neverthrow';

import type { StorageError } from '@/core/storage/stored-value';

import type { Catalog } from './catalog';
import type { FeedId } from './models';

export interface RefreshError {
  /**
   * `unavailable`: a request failed. `incomplete`: the replies lack too much of
   * the network. `writeFailed`: the new data is in use but was not stored.
   */
  readonly kind: 'unavailable' | 'incomplete' | 'writeFailed';
  readonly message: string;
}

export interface RefreshOptions {
  readonly nowMs: number;
  /** The routes of saved journeys, which are refreshed before any other. */
  readonly savedRouteIds: readonly string[];
  /** Awaited before each request, so that the caller can pause a refresh. */
  readonly waitBeforeRequest?: () => Promise<void>;
}

/** Holds the newer of the bundled and the cached data of each feed. */
export interface CatalogRepository {
  /** Returns the same object until the data changes. */
  readonly getCatalog: () => Catalog;
  /** Reads the cache. An unreadable feed falls back to the bundled data. */
  readonly load: () => Promise<void>;
  /** Returns the feeds that can be refreshed and lack today's stored data. */
  readonly getDueFeedIds: (nowMs: number) => readonly FeedId[];
  /** Replaces one feed's data atomically. */
  readonly refreshFeed: (
    feedId: FeedId,
    options: RefreshOptions
  ) => Promise<Result<void, RefreshError>>;
  /** Fetches one route if the daily refresh has left it over a day old. */
  readonly refreshRoute: (
    routeId: string,
    nowMs: number
  ) => Promise<Result<void, RefreshError>>;
  /** Removes the cache and returns to the bundled data. */
  readonly clear: () => Promise<Result<void, StorageError>>;
}
