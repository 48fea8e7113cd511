import pLimit, { type LimitFunction } from 'p-limit';

import type { HttpError } from '@/core/http/http-client';
import type { Language } from '@/core/i18n/language';
import type { ClockStore } from '@/core/time/clock-store';
import { MINUTE_MS, SECOND_MS } from '@/core/time/durations';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type { FeedId } from '@/features/catalog/domain/models';

import {
  type FeedBackoff,
  getAttemptDelayMs,
  getRemainingDelayMs,
} from '../domain/backoff';
import type { EtaCache, EtaCacheEntry } from '../domain/eta-cache';
import type {
  EtaFeeds,
  EtaQuery,
  EtaReply,
  EtaRequest,
} from '../domain/eta-feed';
import { createVisitEtas } from '../domain/merge-arrivals';
import { getVisitKey, listAnsweredVisits } from '../domain/request-plan';

/** A slower reply arrived while the app was suspended; its times are stale. */
const MAX_ROUND_TRIP_MS = MINUTE_MS;

/** Sends ETA requests and records each outcome in the cache. */
export interface RequestSender {
  /** Returns the time until `request` is due. */
  readonly getDelayMs: (request: EtaRequest) => number;
  /**
   * Sends one request for each key in `requests`, or joins the pending one.
   *
   * @param isRequired - Checked when a request leaves its feed's queue.
   */
  readonly sendRequests: (
    requests: readonly EtaRequest[],
    isRequired?: (request: EtaRequest) => boolean
  ) => Promise<void>;
  readonly isPending: (request: EtaRequest) => boolean;
  /** Ignores the replies to the requests that were already sent. */
  readonly discardReplies: () => void;
}

interface RequestSenderOptions {
  readonly etaFeeds: EtaFeeds;
  readonly cache: EtaCache;
  readonly backoff: FeedBackoff;
  readonly clockStore: ClockStore;
  readonly getCatalog: () => Catalog;
  readonly getLanguage: () => Language;
  readonly onSettled: () => void;
}

interface SentQuery extends EtaQuery {
  readonly sequence: number;
  readonly sentAtDeviceMs: number;
}

function getUnconfirmedTimes(
  reply: EtaReply
): EtaCacheEntry['unconfirmedTimes'] {
  if (reply.serverTimeMs !== null) return undefined;
  return reply.hasRelativeTimes ? 'allTimes' : 'fetchTime';
}

export function createRequestSender({
  etaFeeds,
  cache,
  backoff,
  clockStore,
  getCatalog,
  getLanguage,
  onSettled,
}: RequestSenderOptions): RequestSender {
  const queues: Record<FeedId, LimitFunction> = {
    kmb: pLimit(6),
    ctb: pLimit(6),
    mtrbus: pLimit(6),
    // The minibus host answers bursts with 403.
    gmb: pLimit(2),
  };
  const pendingRequests = new Map<string, Promise<void>>();
  let lastSequence = 0;
  let lastDiscardedSequence = 0;

  function synchronizeClock(serverTimeMs: number): void {
    const { getNowMs, synchronize } = clockStore.getState();
    const previousNowMs = getNowMs();
    synchronize(serverTimeMs);
    const shiftMs = getNowMs() - previousNowMs;
    if (Math.abs(shiftMs) > SECOND_MS) cache.shiftTimes(shiftMs);
  }

  function recordReply(query: SentQuery, reply: EtaReply): void {
    if (reply.serverTimeMs !== null) synchronizeClock(reply.serverTimeMs);
    const receivedAtMs = clockStore.getState().getNowMs();
    const fetchedAt = new Date(receivedAtMs).toISOString();
    for (const visit of listAnsweredVisits(query)) {
      const predictions = reply.readVisit(visit, receivedAtMs);
      if (predictions === undefined) continue;
      cache.setEntry(getVisitKey(visit), {
        visitEtas: createVisitEtas(visit, predictions, fetchedAt),
        attempt: { deviceTimeMs: query.sentAtDeviceMs, failureCount: 0 },
        sequence: query.sequence,
        unconfirmedTimes: getUnconfirmedTimes(reply),
      });
    }
    backoff.recordSuccess(query.request.feedId, Date.now());
  }

  function recordFailure(query: SentQuery, error: HttpError): void {
    const visitKeys = new Set(query.requiredVisits.map(getVisitKey));
    const isRepeated = [...visitKeys].some(
      (visitKey) => cache.getEntry(visitKey)?.attempt?.failureCount
    );
    backoff.recordFailure(
      { feedId: query.request.feedId, errorKind: error.kind, isRepeated },
      Date.now()
    );
    for (const visitKey of visitKeys) {
      cache.recordFailure(visitKey, query.sequence, Date.now());
    }
  }

  async function sendQuery(etaQuery: EtaQuery): Promise<void> {
    lastSequence += 1;
    const query = {
      ...etaQuery,
      sequence: lastSequence,
      sentAtDeviceMs: Date.now(),
    };
    const result = await etaFeeds[query.request.feedId].fetchEtas(etaQuery);
    const isLate =
      getRemainingDelayMs(
        query.sentAtDeviceMs,
        MAX_ROUND_TRIP_MS,
        Date.now()
      ) === 0;
    if (isLate || query.sequence <= lastDiscardedSequence) return;
    result.match(
      (reply) => recordReply(query, reply),
      (error) => recordFailure(query, error)
    );
  }

  const sendRequests: RequestSender['sendRequests'] = async (
    requests,
    isRequired = () => true
  ) => {
    const catalog = getCatalog();

    function enqueueRequest(request: EtaRequest): Promise<void> {
      const { key, feedId } = request;
      const requiredVisits = requests
        .filter((other) => other.key === key)
        .map((other) => other.visit);
      const pendingRequest = queues[feedId](async () => {
        if (backoff.getDelayMs(feedId, Date.now()) > 0) return;
        if (!isRequired(request)) return;
        const language = getLanguage();
        await sendQuery({ request, requiredVisits, catalog, language });
      }).then(() => {
        pendingRequests.delete(key);
        onSettled();
      });
      pendingRequests.set(key, pendingRequest);
      return pendingRequest;
    }

    await Promise.all(
      requests.map(
        (request) => pendingRequests.get(request.key) ?? enqueueRequest(request)
      )
    );
  };

  return {
    sendRequests,
    isPending: ({ key }) => pendingRequests.has(key),
    getDelayMs: ({ feedId, visit }) =>
      Math.max(
        backoff.getDelayMs(feedId, Date.now()),
        getAttemptDelayMs(
          cache.getEntry(getVisitKey(visit))?.attempt,
          Date.now()
        )
      ),
    discardReplies: () => {
      lastDiscardedSequence = lastSequence;
    },
  };
}
