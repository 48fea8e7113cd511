import { getDistanceMeters } from '@/core/geo/coordinates';
import { SECOND_MS } from '@/core/time/durations';

import type { LegPath } from './leg-path';
import type { LocationFix, RideSession, Tracking } from './models';
import { updateLegState } from './ride-session';
import { selectCandidate } from './tracking/candidates';
import { getDepartureOffsetMeters, hasDeparted } from './tracking/departure';
import { isFixUsable, trackFix } from './tracking/track-fix';

/** After an arrival, the rider is still on the previous bus for a moment. */
const ALIGHTING_DURATION_MS = 60 * SECOND_MS;

/** A bus that leaves the path this near the end is heading for a moved stop. */
const MAX_FINAL_DETOUR_METERS = 1_000;
const MIN_DETOUR_DURATION_MS = 20 * SECOND_MS;

/** An advance above this speed counts only once the next fix confirms it. */
const MAX_UNCONFIRMED_METERS_PER_SECOND = 16;

/** Moves the progress forward to the position that `fix` shows, if any. */
export function applyFix(
  session: RideSession,
  path: LegPath,
  fix: LocationFix
): RideSession {
  const { legState } = session;
  if (!isFixUsable(legState.tracking, fix) || isAlighting(session)) {
    return session;
  }

  const { progress } = legState;
  const isLocated = progress?.source === 'location';
  const tracking = trackFix(legState.tracking, {
    path,
    fix,
    isSearching: !isLocated || legState.tracking.candidates.length === 0,
  });
  const tracked = updateLegState(session, {
    tracking,
    signalLossDurationMs: 0,
  });
  if (!isLocated) return detectDeparture(tracked, path);

  if (tracking.unmatchedDurationMs > 0) {
    return followFinalDetour(tracked, path, fix);
  }
  const offsetMeters = Math.min(
    getTrackedOffsetMeters(path, tracking),
    getOffsetLimitMeters(legState.tracking, tracking.timeMs)
  );
  return setLocatedOffset(
    tracked,
    Math.max(progress.offsetMeters, offsetMeters)
  );
}

/** Measures straight to the stop once the bus has left the path near its end. */
function followFinalDetour(
  session: RideSession,
  path: LegPath,
  fix: LocationFix
): RideSession {
  const { progress, tracking } = session.legState;
  const remainingMeters = path.lengthMeters - (progress?.offsetMeters ?? 0);
  const directMeters = getDistanceMeters(fix, path.alightPosition);
  const isApproaching =
    tracking.unmatchedDurationMs > MIN_DETOUR_DURATION_MS &&
    remainingMeters <= MAX_FINAL_DETOUR_METERS &&
    directMeters < remainingMeters;
  return isApproaching
    ? setLocatedOffset(session, path.lengthMeters - directMeters)
    : session;
}

/** Limits the effect of one fix, since an outlier can lie ahead on the road. */
function getOffsetLimitMeters(previous: Tracking, timeMs: number): number {
  const [best] = previous.candidates;
  if (!best) return Infinity;
  const durationSeconds = (timeMs - best.timeMs) / SECOND_MS;
  return (
    best.offsetMeters + MAX_UNCONFIRMED_METERS_PER_SECOND * durationSeconds
  );
}

function isAlighting({ legIndex, elapsedMs, legState }: RideSession): boolean {
  return (
    legIndex > 0 && elapsedMs - legState.startElapsedMs < ALIGHTING_DURATION_MS
  );
}

function detectDeparture(session: RideSession, path: LegPath): RideSession {
  const { tracking, progress } = session.legState;
  if (!hasDeparted(path, tracking.samples)) return session;

  const lastSampleAtStop = tracking.samples.findLast(
    ({ offsetMeters }) => offsetMeters <= getDepartureOffsetMeters(path)
  );
  const departed = updateLegState(session, {
    departureElapsedMs: lastSampleAtStop
      ? session.elapsedMs - (tracking.timeMs - lastSampleAtStop.timeMs)
      : null,
  });
  return setLocatedOffset(
    progress ? departed : { ...departed, state: 'riding' },
    getTrackedOffsetMeters(path, tracking)
  );
}

function getTrackedOffsetMeters(
  path: LegPath,
  { candidates }: Tracking
): number {
  return selectCandidate(path, candidates)?.offsetMeters ?? 0;
}

function setLocatedOffset(
  session: RideSession,
  offsetMeters: number
): RideSession {
  const { elapsedMs } = session;
  return updateLegState(session, {
    progress: { offsetMeters, source: 'location', elapsedMs },
  });
}
