import type { Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceState, DeviceStore } from '@/core/device/device-store';
import type { Language } from '@/core/i18n/language';
import type {
  OpenStoredValue,
  StorageError,
} from '@/core/storage/stored-value';
import type { ClockStore } from '@/core/time/clock-store';
import { MINUTE_MS, SECOND_MS } from '@/core/time/durations';
import type { Catalog } from '@/features/catalog/domain/catalog';
import { getFeedId } from '@/features/catalog/domain/identifiers';

import {
  createFeedBackoff,
  getAttemptDelayMs,
  getRemainingDelayMs,
  POLL_INTERVAL_MS,
} from '../domain/backoff';
import { isStale } from '../domain/countdown';
import { createEtaCache } from '../domain/eta-cache';
import type {
  EtaFeeds,
  EtaRequest,
  EtaScope,
  RouteVisit,
} from '../domain/eta-feed';
import { selectLegEtas } from '../domain/leg-etas';
import { mergeArrivals } from '../domain/merge-arrivals';
import type { Arrivals, ArrivalTarget } from '../domain/models';
import {
  getSourceVisits,
  getVisitKey,
  planRequests,
} from '../domain/request-plan';
import { createEtaPersistence } from './arrivals-store-persistence';
import { createPoller } from './arrivals-store-poller';
import { createRequestSender } from './arrivals-store-sender';

const MIN_REFRESH_INTERVAL_MS = 2 * SECOND_MS;
const PRUNE_INTERVAL_MS = MINUTE_MS;

export interface ArrivalsState {
  /** Changes whenever the result of `getArrivals` can have changed. */
  readonly revision: number;
  /** Whether the request of every watched target is failing. */
  readonly isOutage: boolean;
  /** Reads the cache and sends nothing. Returns a new object each time. */
  readonly getArrivals: (target: ArrivalTarget) => Arrivals;
  /** Polls `targets` in the foreground. Returns the function that stops. */
  readonly watchTargets: (
    targets: readonly ArrivalTarget[],
    scope: EtaScope
  ) => () => void;
  /** Requests the watched targets now, whatever the interval and backoff. */
  readonly refreshVisible: () => Promise<void>;
  /**
   * Requests `target` if the interval and backoff allow it, also in the
   * background, and resolves to its latest arrivals.
   */
  readonly fetchArrivals: (target: ArrivalTarget) => Promise<Arrivals>;
  readonly load: () => Promise<void>;
  /** Returns the stop function. */
  readonly start: () => () => void;
  readonly clear: () => Promise<Result<void, StorageError>>;
}

export type ArrivalsStore = StoreApi<ArrivalsState>;

type ReadonlyStore<T> = Pick<StoreApi<T>, 'getState' | 'subscribe'>;

interface ArrivalsStoreOptions {
  readonly etaFeeds: EtaFeeds;
  readonly catalogStore: ReadonlyStore<{ readonly catalog: Catalog }>;
  readonly settingsStore: ReadonlyStore<{ readonly language: Language }>;
  readonly clockStore: ClockStore;
  readonly deviceStore: DeviceStore;
  readonly openStoredValue: OpenStoredValue;
}

/** Returns a function that is true at most once in each `intervalMs`. */
function createRateLimit(intervalMs: number): () => boolean {
  let lastAllowedAtMs = -Infinity;
  return () => {
    const isAllowed =
      getRemainingDelayMs(lastAllowedAtMs, intervalMs, Date.now()) === 0;
    if (isAllowed) lastAllowedAtMs = Date.now();
    return isAllowed;
  };
}

export function createArrivalsStore({
  etaFeeds,
  catalogStore,
  settingsStore,
  clockStore,
  deviceStore,
  openStoredValue,
}: ArrivalsStoreOptions): ArrivalsStore {
  const getCatalog = (): Catalog => catalogStore.getState().catalog;
  const getNowMs = (): number => clockStore.getState().getNowMs();
  const acquireRefresh = createRateLimit(MIN_REFRESH_INTERVAL_MS);
  const acquireImmediateRetry = createRateLimit(POLL_INTERVAL_MS);
  const acquirePrune = createRateLimit(PRUNE_INTERVAL_MS);

  const cache = createEtaCache();
  const backoff = createFeedBackoff();
  const persistence = createEtaPersistence(openStoredValue, cache);
  const sender = createRequestSender({
    etaFeeds,
    cache,
    backoff,
    clockStore,
    getCatalog,
    getLanguage: () => settingsStore.getState().language,
    onSettled: handleRequestSettled,
  });
  const poller = createPoller({
    sender,
    deviceStore,
    getCatalog,
    onPoll: updateOutage,
  });

  function updateOutage(requests: readonly EtaRequest[]): void {
    const isOutage =
      requests.length > 0 &&
      requests.every(({ visit }) => getVisitStatus(visit) === 'unavailable');
    if (isOutage !== store.getState().isOutage) store.setState({ isOutage });
  }

  function publishChange(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
    poller.pollDueRequests();
  }

  function handleRequestSettled(): void {
    const watchedKeys = new Set(
      poller.listRequests().map(({ visit }) => getVisitKey(visit))
    );
    if (acquirePrune()) cache.prune(watchedKeys, getNowMs());
    persistence.scheduleWrite(watchedKeys);
    publishChange();
  }

  function resetBackoff(isDelayWaived: boolean): void {
    backoff.reset(isDelayWaived);
    cache.resetFailures(isDelayWaived);
  }

  function handleDeviceChange({ isForeground, isOnline }: DeviceState): void {
    if (!isForeground) persistence.flushWrite();
    // The rate limit keeps a flapping network from retrying on each change.
    if (isForeground && isOnline) resetBackoff(acquireImmediateRetry());
    publishChange();
  }

  function getVisitStatus(visit: RouteVisit): Arrivals['status'] {
    if (!deviceStore.getState().isOnline) return 'offline';
    const { attempt, visitEtas } = cache.getEntry(getVisitKey(visit)) ?? {};
    const isSuspended =
      backoff.isFailing(getFeedId(visit.route.operatorId)) &&
      getAttemptDelayMs(attempt, Date.now()) === 0;
    if (attempt?.failureCount || isSuspended) return 'unavailable';
    const isCurrent =
      attempt && visitEtas && !isStale(visitEtas.fetchedAt, getNowMs());
    return isCurrent ? 'loaded' : 'loading';
  }

  function getArrivals(target: ArrivalTarget): Arrivals {
    const catalog = getCatalog();
    const sources = getSourceVisits(catalog, target).map((visit) => ({
      operatorId: visit.route.operatorId,
      status: getVisitStatus(visit),
      visitEtas: selectLegEtas(
        catalog,
        target,
        cache.getEntry(getVisitKey(visit))?.visitEtas
      ),
    }));
    return mergeArrivals(sources, getNowMs());
  }

  const store: ArrivalsStore = createStore<ArrivalsState>()(() => ({
    revision: 0,
    isOutage: false,
    getArrivals,
    watchTargets: poller.watchTargets,

    refreshVisible: async () => {
      const requests = poller.listRequests();
      if (acquireRefresh()) {
        resetBackoff(true);
        await sender.sendRequests(requests);
      } else {
        await sender.sendRequests(requests.filter(sender.isPending));
      }
    },

    fetchArrivals: async (target) => {
      if (deviceStore.getState().isOnline) {
        await sender.sendRequests(
          planRequests(getCatalog(), target, 'leg').filter(
            (request) => sender.getDelayMs(request) === 0
          )
        );
      }
      return getArrivals(target);
    },

    load: async () => {
      await persistence.restore();
      publishChange();
    },

    start: () => {
      const stopFunctions = [
        deviceStore.subscribe(handleDeviceChange),
        catalogStore.subscribe(({ catalog }, previous) => {
          if (catalog !== previous.catalog) publishChange();
        }),
        poller.start(),
        persistence.flushWrite,
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },

    clear: () => {
      sender.discardReplies();
      cache.clear();
      const removal = persistence.remove();
      publishChange();
      return removal;
    },
  }));

  return store;
}
