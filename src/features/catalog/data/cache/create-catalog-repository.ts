import { err, ok, Result } from 'neverthrow';
import pLimit from 'p-limit';

import type { KeyValueStorage } from '@/core/storage/key-value-storage';

import type { Catalog } from '../../domain/catalog';
import type {
  CatalogRepository,
  RefreshError,
  RefreshOptions,
} from '../../domain/catalog-repository';
import { getFeedId } from '../../domain/identifiers';
import { memoizeByKey } from '../../domain/memoize';
import {
  FEED_IDS,
  type FeedId,
  type FeedNetwork,
  type Route,
} from '../../domain/models';
import type { Steps } from '../../domain/steps';
import { createCatalog } from '../create-catalog';
import type {
  CatalogFeed,
  FeedSnapshot,
  Revisions,
  SnapshotResult,
} from '../feeds/catalog-feed';
import { getFeedDate } from '../feeds/feed-date';
import { checkCompleteness } from '../feeds/network-assembly';
import { runInSlices } from '../feeds/run-in-slices';
import {
  type PackedFeed,
  packFeedInSteps,
  unpackFeedInSteps,
} from '../packed-feed';
import type { BundledCatalog } from '../route-details';
import {
  type LoadGeneratedFile,
  readBundledRevisions,
} from './bundled-revisions';
import type { CacheEntry } from './cache-entry';
import { createFeedCache } from './feed-cache';

type RefreshResult = Result<void, RefreshError>;

export interface CatalogRepositoryOptions {
  readonly bundledCatalog: BundledCatalog;
  /** With no feeds, the bundled catalog is never refreshed or replaced. */
  readonly catalogFeeds: readonly CatalogFeed[];
  readonly storage: KeyValueStorage;
  /** Without it, every bundled Citybus and minibus record counts as changed. */
  readonly loadGeneratedFile?: LoadGeneratedFile;
}

/** Returns `previousFeed` itself if `network` does not differ from it. */
function* repackFeed(
  network: FeedNetwork,
  previousFeed: PackedFeed | undefined
): Steps<PackedFeed> {
  const feed = yield* packFeedInSteps(network);
  yield;
  if (feed.fetchedAt !== previousFeed?.fetchedAt) return feed;
  const isUnchanged = JSON.stringify(feed) === JSON.stringify(previousFeed);
  yield;
  return isUnchanged ? previousFeed : feed;
}

export function createCatalogRepository({
  bundledCatalog,
  catalogFeeds,
  storage,
  loadGeneratedFile,
}: CatalogRepositoryOptions): CatalogRepository {
  const cache = createFeedCache(storage);
  const getQueue = memoizeByKey((_feedId: FeedId) => pLimit(1));
  const getResponseCache = memoizeByKey(
    (_feedId: FeedId) => new Map<string, string>()
  );
  /** The feeds that are newer than the bundled ones. `clear` replaces it. */
  let entries = new Map<FeedId, CacheEntry>();
  const unsavedEntries = new WeakSet<CacheEntry>();
  let catalog: Catalog | undefined;

  function getPackedFeed(feedId: FeedId): PackedFeed | undefined {
    return (
      entries.get(feedId)?.feed ??
      bundledCatalog.feeds.find((feed) => feed.feedId === feedId)
    );
  }

  function getRevisions(feedId: FeedId): Revisions {
    return (
      entries.get(feedId)?.revisions ??
      readBundledRevisions(loadGeneratedFile, feedId)
    );
  }

  function getCatalog(): Catalog {
    catalog ??= createCatalog({
      details: bundledCatalog.details,
      feeds: FEED_IDS.flatMap((feedId) => getPackedFeed(feedId) ?? []),
    });
    return catalog;
  }

  /** A joint route's id stands for the other operator's route too. */
  function getGroupRoutes(routeId: string): readonly Route[] {
    return getCatalog().getRouteGroup(routeId)?.routes ?? [];
  }

  async function loadFeed({ feedId }: CatalogFeed): Promise<void> {
    const entry = await cache.read(feedId);
    if (entry === undefined) return;
    // Equal times: a route was refreshed since the bundled data was fetched.
    if (entry.feed.fetchedAt >= (getPackedFeed(feedId)?.fetchedAt ?? '')) {
      entries.set(feedId, entry);
      catalog = undefined;
    } else {
      await cache.remove(feedId);
    }
  }

  async function saveEntry(entry: CacheEntry): Promise<RefreshResult> {
    return (await cache.write(entry))
      .andTee(() => unsavedEntries.delete(entry))
      .orTee(() => unsavedEntries.add(entry))
      .mapErr(({ message }) => ({ kind: 'writeFailed', message }));
  }

  function getUnsavedEntry(feedId: FeedId): CacheEntry | undefined {
    const entry = entries.get(feedId);
    return entry && unsavedEntries.has(entry) ? entry : undefined;
  }

  /** Replaces a feed with the result of `fetchSnapshot`, if that is complete. */
  async function replaceFeed(
    feedId: FeedId,
    fetchSnapshot: (previous?: FeedSnapshot) => Promise<SnapshotResult>
  ): Promise<RefreshResult> {
    const initialEntries = entries;
    const previousFeed = getPackedFeed(feedId);
    const previous = previousFeed && {
      network: await runInSlices(unpackFeedInSteps(previousFeed)),
      revisions: getRevisions(feedId),
    };
    const snapshot = await fetchSnapshot(previous);
    if (snapshot.isErr()) {
      return err({ kind: 'unavailable', message: snapshot.error.message });
    }
    getResponseCache(feedId).clear();

    const { network, revisions } = snapshot.value;
    const completeness = checkCompleteness(network, previous?.network);
    if (completeness.isErr()) {
      return err({ kind: 'incomplete', message: completeness.error });
    }
    const feed = await runInSlices(repackFeed(network, previousFeed));
    const wasCleared = entries !== initialEntries;
    if (wasCleared) return ok();

    const entry = { feed, revisions };
    entries.set(feedId, entry);
    if (feed !== previousFeed) catalog = undefined;
    return saveEntry(entry);
  }

  async function refreshFeed(
    feedId: FeedId,
    options: RefreshOptions
  ): Promise<RefreshResult> {
    const feed = catalogFeeds.find((item) => item.feedId === feedId);
    if (feed === undefined || !isFeedStale(feed, options.nowMs)) {
      const unsavedEntry = getUnsavedEntry(feedId);
      return unsavedEntry ? saveEntry(unsavedEntry) : ok();
    }
    return replaceFeed(feedId, (previous) =>
      feed.fetchSnapshot({
        ...options,
        previous,
        savedRouteIds: options.savedRouteIds
          .flatMap(getGroupRoutes)
          .map(({ id }) => id),
        responseCache: getResponseCache(feedId),
      })
    );
  }

  async function refreshRoute(
    { operatorId, number }: Route,
    nowMs: number
  ): Promise<RefreshResult> {
    const feedId = getFeedId(operatorId);
    const updater = catalogFeeds.find(
      (feed) => feed.feedId === feedId
    )?.routeUpdater;
    if (updater === undefined) return ok();
    return getQueue(feedId)(() =>
      updater.isStale(getRevisions(feedId), number, nowMs)
        ? replaceFeed(feedId, (previous) =>
            updater.fetchRoute(previous, number, nowMs)
          )
        : ok()
    );
  }

  function isFeedStale(
    { feedId, isBulk }: CatalogFeed,
    nowMs: number
  ): boolean {
    const fetchedAt = getPackedFeed(feedId)?.fetchedAt;
    if (fetchedAt === undefined) return isBulk;
    return getFeedDate(Date.parse(fetchedAt)) !== getFeedDate(nowMs);
  }

  return {
    getCatalog,
    load: async () => {
      await Promise.all(catalogFeeds.map(loadFeed));
    },
    getDueFeedIds: (nowMs) =>
      catalogFeeds
        .filter(
          (feed) => isFeedStale(feed, nowMs) || getUnsavedEntry(feed.feedId)
        )
        .map((feed) => feed.feedId),
    refreshFeed: (feedId, options) =>
      getQueue(feedId)(refreshFeed, feedId, options),
    refreshRoute: async (routeId, nowMs) => {
      const results = await Promise.all(
        getGroupRoutes(routeId).map((route) => refreshRoute(route, nowMs))
      );
      return Result.combine(results).map(() => undefined);
    },
    clear: async () => {
      if (entries.size > 0) catalog = undefined;
      entries = new Map();
      const results = await Promise.all(FEED_IDS.map(cache.remove));
      return Result.combine(results).map(() => undefined);
    },
  };
}
