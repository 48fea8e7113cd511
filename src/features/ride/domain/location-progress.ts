import { getDistanceMeters } from '@/core/geo/coordinates';
import { SECOND_MS } from '@/core/time/durations';

import type { LegPath } from './leg-path';
import type { LocationFix, RideSession, Tracking } from './models';
import { updateLegState } from './ride-session';
import { selectCandidate } from './tracking/candidates';
import { DEPARTURE_OFFSET_METERS, hasDeparted } from './tracking/departure';
import { isFixUsable, trackFix } from './tracking/track-fix';

/** After an arrival, the rider is still on the previous bus for a moment. */
const ALIGHTING_DURATION_MS = 60 * SECOND_MS;

/** A bus that leaves the path this near the end is heading for a moved stop. */
const MAX_FINAL_DETOUR_METERS = 1_000;
const MIN_DETOUR_DURATION_MS = 20 * SECOND_MS;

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

  const locatedOffsetMeters =
    legState.progress?.source === 'location'
      ? legState.progress.offsetMeters
      : null;
  const tracking = trackFix(legState.tracking, {
    path,
    fix,
    isSearching:
      locatedOffsetMeters === null || legState.tracking.candidates.length === 0,
  });
  const tracked = updateLegState(session, {
    tracking,
    signalLossDurationMs: 0,
  });
  if (locatedOffsetMeters === null) return detectDeparture(tracked, path);

  const isFinalDetour =
    tracking.unmatchedDurationMs > MIN_DETOUR_DURATION_MS &&
    path.lengthMeters - locatedOffsetMeters <= MAX_FINAL_DETOUR_METERS;
  const directOffsetMeters =
    path.lengthMeters - getDistanceMeters(fix, path.alightPosition);
  if (isFinalDetour && directOffsetMeters > locatedOffsetMeters) {
    return setLocatedOffset(tracked, directOffsetMeters);
  }
  if (tracking.unmatchedDurationMs > 0) return tracked;
  return setLocatedOffset(
    tracked,
    Math.max(locatedOffsetMeters, getTrackedOffsetMeters(tracking))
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
    ({ offsetMeters }) => offsetMeters <= DEPARTURE_OFFSET_METERS
  );
  const departed = updateLegState(session, {
    departureElapsedMs: lastSampleAtStop
      ? session.elapsedMs - (tracking.timeMs - lastSampleAtStop.timeMs)
      : null,
  });
  return setLocatedOffset(
    progress ? departed : { ...departed, state: 'riding' },
    getTrackedOffsetMeters(tracking)
  );
}

function getTrackedOffsetMeters({ candidates }: Tracking): number {
  return selectCandidate(candidates)?.offsetMeters ?? 0;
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
