import type { HttpError } from '@/core/http/http-client';
import { SECOND_MS } from '@/core/time/durations';
import { getRetryDelayMs } from '@/core/time/retry-delay';
import type { FeedId } from '@/features/catalog/domain/models';

export const POLL_INTERVAL_MS = 30 * SECOND_MS;

const RETRY_DELAYS_MS = [30 * SECOND_MS, 60 * SECOND_MS, 120 * SECOND_MS];

/**
 * The latest request for a visit or a feed. Intervals use the phone's
 * uncorrected clock, so that a correction never triggers or delays a request.
 */
export interface Attempt {
  /** When a success was sent, or when a failure was received. */
  readonly deviceTimeMs: number;
  /** The number of consecutive failures; 0 after a success. */
  readonly failureCount: number;
  /** True if the next request need not wait. */
  readonly isDelayWaived?: boolean;
}

/** Returns 0 once `intervalMs` has passed, or if the clock was set back. */
export function getRemainingDelayMs(
  startMs: number,
  intervalMs: number,
  deviceNowMs: number
): number {
  const elapsedMs = deviceNowMs - startMs;
  return elapsedMs < 0 ? 0 : Math.max(0, intervalMs - elapsedMs);
}

/** Returns the time until the request that follows `attempt` is due. */
export function getAttemptDelayMs(
  attempt: Attempt | undefined,
  deviceNowMs: number
): number {
  if (attempt === undefined || attempt.isDelayWaived) return 0;
  const intervalMs =
    attempt.failureCount === 0
      ? POLL_INTERVAL_MS
      : getRetryDelayMs(RETRY_DELAYS_MS, attempt.failureCount);
  return getRemainingDelayMs(attempt.deviceTimeMs, intervalMs, deviceNowMs);
}

export function addFailure(
  previous: Attempt | undefined,
  deviceNowMs: number
): Attempt {
  const previousCount = previous?.isDelayWaived ? 0 : previous?.failureCount;
  return { deviceTimeMs: deviceNowMs, failureCount: (previousCount ?? 0) + 1 };
}

/** Returns a failed attempt to the first retry delay, or waives the delay. */
export function resetAttempt<T extends Attempt>(
  attempt: T,
  isDelayWaived: boolean
): T {
  if (attempt.failureCount === 0 || attempt.isDelayWaived) return attempt;
  return { ...attempt, failureCount: 1, isDelayWaived };
}

export interface FeedFailure {
  readonly feedId: FeedId;
  readonly errorKind: HttpError['kind'];
  /** Whether the previous request for the same visits failed too. */
  readonly isRepeated: boolean;
}

/** Suspends all the requests of a failing feed. */
export interface FeedBackoff {
  readonly isFailing: (feedId: FeedId) => boolean;
  readonly getDelayMs: (feedId: FeedId, deviceNowMs: number) => number;
  readonly recordSuccess: (feedId: FeedId, deviceNowMs: number) => void;
  readonly recordFailure: (failure: FeedFailure, deviceNowMs: number) => void;
  readonly reset: (isDelayWaived: boolean) => void;
}

export function createFeedBackoff(): FeedBackoff {
  const failures = new Map<FeedId, Attempt & { readonly isRefusal: boolean }>();

  const getDelayMs: FeedBackoff['getDelayMs'] = (feedId, deviceNowMs) =>
    getAttemptDelayMs(failures.get(feedId), deviceNowMs);

  return {
    isFailing: (feedId) => failures.has(feedId),
    getDelayMs,

    recordSuccess: (feedId, deviceNowMs) => {
      // A throttling host answers part of a burst and refuses the rest.
      const isThrottled =
        failures.get(feedId)?.isRefusal && getDelayMs(feedId, deviceNowMs) > 0;
      if (!isThrottled) failures.delete(feedId);
    },

    recordFailure: ({ feedId, errorKind, isRepeated }, deviceNowMs) => {
      const previous = failures.get(feedId);
      const isRefusal = errorKind === 'refused';
      // One URL that keeps failing must not suspend a feed that answers others.
      if (isRepeated && previous === undefined && !isRefusal) return;
      // The concurrent requests of one poll count as one failure.
      if (previous !== undefined && getDelayMs(feedId, deviceNowMs) > 0) {
        if (isRefusal) failures.set(feedId, { ...previous, isRefusal });
        return;
      }
      failures.set(feedId, { ...addFailure(previous, deviceNowMs), isRefusal });
    },

    reset: (isDelayWaived) => {
      for (const [feedId, failure] of failures) {
        failures.set(feedId, resetAttempt(failure, isDelayWaived));
      }
    },
  };
}
