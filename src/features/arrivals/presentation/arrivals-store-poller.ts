import type { DeviceStore } from '@/core/device/device-store';
import type { Catalog } from '@/features/catalog/domain/catalog';

import { getRemainingDelayMs } from '../domain/backoff';
import type { EtaRequest, EtaScope } from '../domain/eta-feed';
import type { ArrivalTarget } from '../domain/models';
import { planRequests } from '../domain/request-plan';
import type { RequestSender } from './arrivals-store-sender';

/** A row that is visible for less than this is only passing in a fling. */
export const MIN_VISIBLE_DURATION_MS = 250;

/** Sends the requests of the watched targets as they become due. */
export interface Poller {
  /** Returns the function that ends the watch. */
  readonly watchTargets: (
    targets: readonly ArrivalTarget[],
    scope: EtaScope
  ) => () => void;
  readonly listRequests: () => readonly EtaRequest[];
  /** Sends what is due and schedules the next call. */
  readonly pollDueRequests: () => void;
  /** Returns the stop function. */
  readonly start: () => () => void;
}

interface PollerOptions {
  readonly sender: RequestSender;
  readonly deviceStore: DeviceStore;
  readonly getCatalog: () => Catalog;
  /** Receives the requests of the watched targets, due or not. */
  readonly onPoll: (requests: readonly EtaRequest[]) => void;
}

interface Watch {
  readonly targets: readonly ArrivalTarget[];
  readonly scope: EtaScope;
}

export function createPoller({
  sender,
  deviceStore,
  getCatalog,
  onPoll,
}: PollerOptions): Poller {
  const watches = new Set<Watch>();
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;
  let lastWatchStartMs = -Infinity;
  let screenOpenedAtMs = -Infinity;

  /**
   * A screen's first rows appear while no row is watched or scrolling in. They
   * are at rest, so their requests need not wait.
   *
   * @returns The delay in milliseconds for a row that appears now.
   */
  function startVisibilityDelay(): number {
    const nowMs = Date.now();
    const isRecent = (timeMs: number): boolean =>
      getRemainingDelayMs(timeMs, MIN_VISIBLE_DURATION_MS, nowMs) > 0;
    if (watches.size === 0 && !isRecent(lastWatchStartMs)) {
      screenOpenedAtMs = nowMs;
    }
    lastWatchStartMs = nowMs;
    return isRecent(screenOpenedAtMs) ? 0 : MIN_VISIBLE_DURATION_MS;
  }

  function isPolling(): boolean {
    const { isForeground, isOnline } = deviceStore.getState();
    return isStarted && isForeground && isOnline;
  }

  function listRequests(): readonly EtaRequest[] {
    const catalog = getCatalog();
    return [...watches].flatMap(({ targets, scope }) =>
      targets.flatMap((target) => planRequests(catalog, target, scope))
    );
  }

  const isStillWatched = ({ key }: EtaRequest): boolean =>
    isPolling() && listRequests().some((request) => request.key === key);

  function schedulePoll(delayMs: number): void {
    clearTimeout(pollTimer);
    if (Number.isFinite(delayMs))
      pollTimer = setTimeout(pollDueRequests, delayMs);
  }

  function pollDueRequests(): void {
    const requests = isPolling() ? listRequests() : [];
    const dueKeys = new Set(
      requests
        .filter((request) => sender.getDelayMs(request) === 0)
        .map(({ key }) => key)
    );
    void sender.sendRequests(
      requests.filter(({ key }) => dueKeys.has(key)),
      isStillWatched
    );
    // A pending request polls again when it settles.
    const idleRequests = requests.filter(
      (request) => !sender.isPending(request)
    );
    schedulePoll(Math.min(...idleRequests.map(sender.getDelayMs)));
    onPoll(requests);
  }

  return {
    listRequests,
    pollDueRequests,

    watchTargets: (targets, scope) => {
      const watch = { targets, scope };
      const visibilityTimer = setTimeout(() => {
        watches.add(watch);
        // The rows of one screen arrive together; poll once for all of them.
        schedulePoll(0);
      }, startVisibilityDelay());
      return () => {
        clearTimeout(visibilityTimer);
        watches.delete(watch);
        if (watches.size === 0) pollDueRequests();
      };
    },

    start: () => {
      isStarted = true;
      pollDueRequests();
      return () => {
        isStarted = false;
        clearTimeout(pollTimer);
      };
    },
  };
}
