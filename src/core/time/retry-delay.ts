/**
 * Returns the delay after `failureCount` consecutive failures, counted from 1.
 * The last of `delaysMs` repeats.
 */
export function getRetryDelayMs(
  delaysMs: readonly number[],
  failureCount: number
): number {
  return delaysMs[Math.min(failureCount, delaysMs.length) - 1] ?? 0;
}
