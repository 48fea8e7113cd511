import type { Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceStore } from '@/core/device/device-store';
import type { StorageError } from '@/core/storage/stored-value';
import type { ClockStore } from '@/core/time/clock-store';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time/durations';
import { getRetryDelayMs } from '@/core/time/retry-delay';

import type { Catalog } from '../domain/catalog';
import type { CatalogRepository } from '../domain/catalog-repository';
import { FEED_IDS, type FeedId } from '../domain/models';

/** Lets the first screen and its ETA requests finish before a refresh. */
const START_DELAY_MS = 3 * SECOND_MS;
const CHECK_INTERVAL_MS = MINUTE_MS;
const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS, 2 * HOUR_MS];

export interface CatalogState {
  readonly catalog: Catalog;
  /** The feeds that the catalog has no data of. Empty before `load`. */
  readonly missingFeedIds: readonly FeedId[];
  /** `failed` lasts until the feeds that failed are refreshed. */
  readonly refreshStatus: 'idle' | 'refreshing' | 'failed';
  readonly load: () => Promise<void>;
  /** Refreshes daily while online in the foreground. Returns the stop function. */
  readonly start: () => () => void;
  /** Refreshes the feeds that lack today's data, ignoring the retry delay. */
  readonly retryRefresh: () => Promise<void>;
  /** Call when a route is opened. A failure leaves the route as it is. */
  readonly refreshRoute: (routeId: string) => Promise<void>;
  readonly setSavedRouteIds: (routeIds: readonly string[]) => void;
  readonly clear: () => Promise<Result<void, StorageError>>;
}

export type CatalogStore = StoreApi<CatalogState>;

interface CatalogStoreOptions {
  readonly catalogRepository: CatalogRepository;
  readonly clockStore: ClockStore;
  readonly deviceStore: DeviceStore;
}

interface FeedFailure {
  readonly failureCount: number;
  readonly failedAtMs: number;
}

function isRetryDue(failure: FeedFailure | undefined, nowMs: number): boolean {
  if (failure === undefined) return true;
  const delayMs = getRetryDelayMs(RETRY_DELAYS_MS, failure.failureCount);
  // The absolute value keeps a clock that is set back from blocking retries.
  return Math.abs(nowMs - failure.failedAtMs) >= delayMs;
}

async function waitUntilForeground(deviceStore: DeviceStore): Promise<void> {
  if (deviceStore.getState().isForeground) return;
  return new Promise((resolve) => {
    const unsubscribe = deviceStore.subscribe(({ isForeground }) => {
      if (!isForeground) return;
      unsubscribe();
      resolve();
    });
  });
}

function deriveState(
  catalog: Catalog
): Pick<CatalogState, 'catalog' | 'missingFeedIds'> {
  return {
    catalog,
    missingFeedIds: FEED_IDS.filter(
      (feedId) => catalog.fetchedAtByFeed[feedId] === undefined
    ),
  };
}

export function createCatalogStore({
  catalogRepository,
  clockStore,
  deviceStore,
}: CatalogStoreOptions): CatalogStore {
  const failures = new Map<FeedId, FeedFailure>();
  let savedRouteIds: readonly string[] = [];

  const getNowMs = (): number => clockStore.getState().getNowMs();

  return createStore<CatalogState>()((set, get) => {
    function publishCatalog(): void {
      const catalog = catalogRepository.getCatalog();
      if (catalog !== get().catalog) set(deriveState(catalog));
    }

    async function refreshFeed(feedId: FeedId): Promise<void> {
      const result = await catalogRepository.refreshFeed(feedId, {
        nowMs: getNowMs(),
        savedRouteIds,
        waitBeforeRequest: () => waitUntilForeground(deviceStore),
      });
      if (result.isOk()) {
        failures.delete(feedId);
      } else {
        const failureCount = (failures.get(feedId)?.failureCount ?? 0) + 1;
        failures.set(feedId, { failureCount, failedAtMs: getNowMs() });
      }
      publishCatalog();
    }

    async function refreshFeeds(feedIds: readonly FeedId[]): Promise<void> {
      if (get().refreshStatus === 'refreshing' || feedIds.length === 0) return;
      set({ refreshStatus: 'refreshing' });
      try {
        await Promise.all(feedIds.map(refreshFeed));
      } finally {
        set({ refreshStatus: failures.size > 0 ? 'failed' : 'idle' });
      }
    }

    function refreshDueFeeds(): void {
      const { isForeground, isOnline } = deviceStore.getState();
      if (!isForeground || !isOnline) return;
      const nowMs = getNowMs();
      void refreshFeeds(
        catalogRepository
          .getDueFeedIds(nowMs)
          .filter((feedId) => isRetryDue(failures.get(feedId), nowMs))
      );
    }

    return {
      // Lazy, so that start-up indexes no data that `load` then replaces.
      get catalog() {
        return catalogRepository.getCatalog();
      },
      missingFeedIds: [],
      refreshStatus: 'idle',

      load: async () => {
        await catalogRepository.load();
        set(deriveState(catalogRepository.getCatalog()));
      },

      start: () => {
        let timer: ReturnType<typeof setTimeout> | undefined;

        function scheduleCheck(delayMs: number): void {
          clearTimeout(timer);
          if (!deviceStore.getState().isForeground) return;
          timer = setTimeout(() => {
            refreshDueFeeds();
            scheduleCheck(CHECK_INTERVAL_MS);
          }, delayMs);
        }

        scheduleCheck(START_DELAY_MS);
        const unsubscribe = deviceStore.subscribe(() =>
          scheduleCheck(START_DELAY_MS)
        );
        return () => {
          unsubscribe();
          clearTimeout(timer);
        };
      },

      retryRefresh: () =>
        refreshFeeds(catalogRepository.getDueFeedIds(getNowMs())),

      refreshRoute: async (routeId) => {
        if (!deviceStore.getState().isOnline) return;
        await catalogRepository.refreshRoute(routeId, getNowMs());
        publishCatalog();
      },

      setSavedRouteIds: (routeIds) => {
        savedRouteIds = routeIds;
      },

      clear: async () => {
        const result = await catalogRepository.clear();
        publishCatalog();
        return result;
      },
    };
  });
}
