import { getDistanceMeters } from '@/core/geo/coordinates';
import { SECOND_MS } from '@/core/time/durations';

import type { LegPath } from '../leg-path';
import type { LocationFix, OffsetSample, Tracking } from '../models';
import { advanceCandidates, selectCandidate } from './candidates';

const MAX_ACCURACY_METERS = 100;

/** A fix that is older than the last by more than this shows a clock change. */
const MAX_REORDERING_MS = 30 * SECOND_MS;

/** The interval assumed where the timestamps give none. */
const DEFAULT_FIX_INTERVAL_MS = 10 * SECOND_MS;

const SAMPLE_WINDOW_MS = 60 * SECOND_MS;
const MIN_SAMPLE_INTERVAL_MS = 4 * SECOND_MS;
const DWELL_RADIUS_METERS = 60;

export const INITIAL_TRACKING: Tracking = {
  timeMs: 0,
  lastFixTimestampMs: null,
  candidates: [],
  samples: [],
  unmatchedDurationMs: 0,
  dwellDurationMs: 0,
};

interface TrackingStep {
  readonly path: LegPath;
  readonly fix: LocationFix;
  readonly isSearching: boolean;
}

/** Rejects a fix that is malformed, inaccurate, repeated or out of order. */
export function isFixUsable(tracking: Tracking, fix: LocationFix): boolean {
  const { lat, lng, accuracyMeters, timestampMs } = fix;
  if (![lat, lng, timestampMs].every(Number.isFinite)) return false;
  if (!((accuracyMeters ?? 0) <= MAX_ACCURACY_METERS)) return false;
  const intervalMs = timestampMs - (tracking.lastFixTimestampMs ?? -Infinity);
  return intervalMs > 0 || intervalMs < -MAX_REORDERING_MS;
}

/** Adds a usable fix to the map matcher's state. */
export function trackFix(
  tracking: Tracking,
  { path, fix, isSearching }: TrackingStep
): Tracking {
  const intervalMs = getFixIntervalMs(tracking, fix);
  const timeMs = tracking.timeMs + intervalMs;
  const candidates = advanceCandidates(tracking.candidates, {
    path,
    fix,
    timeMs,
    isSearching,
  });

  // A gap in the signal is evidence of neither a detour nor a dwell.
  const observedMs = Math.min(intervalMs, DEFAULT_FIX_INTERVAL_MS);
  const isMatched = candidates[0]?.timeMs === timeMs;
  const isBesideStop =
    getDistanceMeters(fix, path.alightPosition) <= DWELL_RADIUS_METERS;
  return {
    timeMs,
    lastFixTimestampMs: fix.timestampMs,
    candidates,
    samples: addSample(tracking.samples, selectCandidate(candidates)),
    unmatchedDurationMs: isMatched
      ? 0
      : tracking.unmatchedDurationMs + observedMs,
    dwellDurationMs: isBesideStop ? tracking.dwellDurationMs + observedMs : 0,
  };
}

/** Returns the mean speed over the recent samples, or 0 without two of them. */
export function getSpeedMetersPerMs({ samples }: Tracking): number {
  const first = samples[0];
  const last = samples.at(-1);
  if (!first || !last || first === last) return 0;
  return (
    (last.offsetMeters - first.offsetMeters) / (last.timeMs - first.timeMs)
  );
}

function getFixIntervalMs(tracking: Tracking, fix: LocationFix): number {
  const intervalMs =
    fix.timestampMs - (tracking.lastFixTimestampMs ?? Infinity);
  return intervalMs > 0 ? intervalMs : DEFAULT_FIX_INTERVAL_MS;
}

function addSample(
  samples: readonly OffsetSample[],
  sample: OffsetSample | undefined
): readonly OffsetSample[] {
  const lastTimeMs = samples.at(-1)?.timeMs ?? -Infinity;
  if (!sample || sample.timeMs - lastTimeMs < MIN_SAMPLE_INTERVAL_MS) {
    return samples;
  }
  const { offsetMeters, timeMs } = sample;
  const recentSamples = samples.filter(
    (other) =>
      timeMs - other.timeMs <= SAMPLE_WINDOW_MS || other.timeMs === lastTimeMs
  );
  return [...recentSamples, { offsetMeters, timeMs }];
}
