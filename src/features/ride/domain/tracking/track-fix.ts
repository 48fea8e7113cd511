import { getDistanceMeters } from '@/core/geo/coordinates';
import { SECOND_MS } from '@/core/time/durations';

import type { LegPath } from '../leg-path';
import type { LocationFix, PositionSample, Tracking } from '../models';
import { advanceCandidates } from './candidates';

const MAX_ACCURACY_METERS = 100;

/** Over a shorter interval, GPS error exceeds the bus's movement. */
const MIN_FIX_INTERVAL_MS = 3 * SECOND_MS;

/** A fix that is older than the last by more than this shows a clock change. */
const MAX_REORDERING_MS = 30 * SECOND_MS;

/** The interval assumed where the timestamps give none. */
const DEFAULT_FIX_INTERVAL_MS = 10 * SECOND_MS;

const MAX_SAMPLE_COUNT = 10;
const DWELL_RADIUS_METERS = 50;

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

/** Rejects a fix that is malformed, inaccurate, too soon or out of order. */
export function isFixUsable(tracking: Tracking, fix: LocationFix): boolean {
  const { lat, lng, accuracyMeters, timestampMs } = fix;
  if (![lat, lng, timestampMs].every(Number.isFinite)) return false;
  if (!((accuracyMeters ?? 0) <= MAX_ACCURACY_METERS)) return false;
  const intervalMs = timestampMs - (tracking.lastFixTimestampMs ?? -Infinity);
  return intervalMs >= MIN_FIX_INTERVAL_MS || intervalMs < -MAX_REORDERING_MS;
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
  const [best] = candidates;
  const isMatched = best?.timeMs === timeMs;
  const isBesideStop =
    getDistanceMeters(fix, path.alightPosition) <= DWELL_RADIUS_METERS;
  return {
    timeMs,
    lastFixTimestampMs: fix.timestampMs,
    candidates,
    samples: isMatched ? addSample(tracking.samples, best) : tracking.samples,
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
  samples: readonly PositionSample[],
  { lat, lng, offsetMeters, timeMs }: PositionSample
): PositionSample[] {
  return [...samples, { lat, lng, offsetMeters, timeMs }].slice(
    -MAX_SAMPLE_COUNT
  );
}
