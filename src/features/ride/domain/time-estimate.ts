import { MINUTE_MS, SECOND_MS } from '@/core/time/durations';

import type { LegPath } from './leg-path';
import type { RideSession } from './models';
import { getCurrentLeg } from './ride-session';
import { getSpeedMetersPerMs } from './tracking/track-fix';

/** A segment takes time in proportion to its length, but at least this one's. */
const MIN_SEGMENT_WEIGHT_METERS = 1_000;

/** A stop this near the last fix stands at the entrance of the tunnel. */
const PORTAL_STOP_METERS = 100;

const SIGNAL_TIMEOUT_MS = 30 * SECOND_MS;
const OFF_ROUTE_TIMEOUT_MS = 60 * SECOND_MS;

/** All but `location` make the position an estimate or out of date. */
export type PositionSource = 'location' | 'signalLost' | 'offRoute' | 'manual';

interface Stretch {
  readonly lengthMeters: number;
  readonly durationMs: number;
}

/** Returns null before the departure. */
export function getPositionSource({
  elapsedMs,
  legState: { progress, tracking, signalLossDurationMs },
}: RideSession): PositionSource | null {
  if (!progress) return null;
  if (progress.source === 'manual') return 'manual';
  if (elapsedMs - progress.elapsedMs < SIGNAL_TIMEOUT_MS) return 'location';
  if (tracking.unmatchedDurationMs >= OFF_ROUTE_TIMEOUT_MS) return 'offRoute';
  const isReceiving =
    tracking.unmatchedDurationMs > 0 &&
    signalLossDurationMs < SIGNAL_TIMEOUT_MS;
  return isReceiving ? 'location' : 'signalLost';
}

/** Returns the progress, extrapolated by time where no fix gives it. */
export function estimateOffsetMeters(
  session: RideSession,
  path: LegPath
): number {
  const { progress, tracking } = session.legState;
  if (!progress) return 0;
  const source = getPositionSource(session);
  if (source === 'location' || source === 'offRoute') {
    return progress.offsetMeters;
  }

  let { offsetMeters } = progress;
  let remainingMs = session.elapsedMs - progress.elapsedMs;
  // A bus that enters a tunnel keeps its speed as far as the next stop.
  let minSpeed = source === 'signalLost' ? getSpeedMetersPerMs(tracking) : 0;
  for (const stretch of getStretches(session, path, offsetMeters)) {
    const speed = Math.max(stretch.lengthMeters / stretch.durationMs, minSpeed);
    if (speed * remainingMs < stretch.lengthMeters) {
      return offsetMeters + speed * remainingMs;
    }
    offsetMeters += stretch.lengthMeters;
    remainingMs -= stretch.lengthMeters / speed;
    if (stretch.lengthMeters > PORTAL_STOP_METERS) minSpeed = 0;
  }
  return offsetMeters;
}

/** Returns the share of the leg's ride estimate after `offsetMeters`. */
export function estimateRemainingMinutes(
  session: RideSession,
  path: LegPath,
  offsetMeters: number
): number {
  return getStretches(session, path, offsetMeters).reduce(
    (minutes, { durationMs }) => minutes + durationMs / MINUTE_MS,
    0
  );
}

/** Splits the leg after `offsetMeters` at each stop. */
function getStretches(
  session: RideSession,
  { stops }: LegPath,
  offsetMeters: number
): Stretch[] {
  const segments = stops.slice(1).map((stop, index) => {
    const lengthMeters = stop.offsetMeters - (stops[index]?.offsetMeters ?? 0);
    return {
      lengthMeters,
      aheadMeters: Math.min(lengthMeters, stop.offsetMeters - offsetMeters),
      weight: Math.max(lengthMeters, MIN_SEGMENT_WEIGHT_METERS),
    };
  });
  const msPerWeight =
    (getCurrentLeg(session).rideMinutesEstimate * MINUTE_MS) /
    segments.reduce((total, { weight }) => total + weight, 0);
  return segments
    .filter(({ aheadMeters }) => aheadMeters > 0)
    .map(({ lengthMeters, aheadMeters, weight }) => ({
      lengthMeters: aheadMeters,
      durationMs: (msPerWeight * weight * aheadMeters) / lengthMeters,
    }));
}
