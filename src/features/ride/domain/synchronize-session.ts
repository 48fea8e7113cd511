import { MINUTE_MS } from '@/core/time/durations';

import { getLegPath, type LegPath } from './leg-path';
import type { RideEnvironment, RideSession } from './models';
import { getCurrentLeg, isRideActive, updateLegState } from './ride-session';
import { INITIAL_TRACKING } from './tracking/track-fix';

/** A longer interval between events is a restart or a change of the clock. */
const MAX_EVENT_INTERVAL_MS = MINUTE_MS;

/** Brings `session` up to date with the clock and the catalog. */
export function synchronizeSession(
  session: RideSession,
  { catalog, nowMs }: Pick<RideEnvironment, 'catalog' | 'nowMs'>
): { readonly session: RideSession; readonly path: LegPath } {
  const path = getLegPath(catalog, getCurrentLeg(session));
  const timedSession = isRideActive(session)
    ? advanceClock(session, nowMs)
    : session;
  return { session: rebaseOffsets(timedSession, path), path };
}

function advanceClock(session: RideSession, nowMs: number): RideSession {
  const intervalMs = Math.max(0, nowMs - session.updatedAtMs);
  const { legState } = session;
  return {
    ...session,
    updatedAtMs: nowMs,
    elapsedMs: session.elapsedMs + intervalMs,
    legState: {
      ...legState,
      signalLossDurationMs:
        legState.signalLossDurationMs +
        Math.min(intervalMs, MAX_EVENT_INTERVAL_MS),
    },
  };
}

/** On a changed path, keeps the remaining distance and restarts the matcher. */
function rebaseOffsets(session: RideSession, path: LegPath): RideSession {
  const { pathLengthMeters, progress } = session.legState;
  if (pathLengthMeters === path.lengthMeters) return session;

  const shiftMeters = path.lengthMeters - (pathLengthMeters ?? 0);
  return updateLegState(session, {
    pathLengthMeters: path.lengthMeters,
    tracking: INITIAL_TRACKING,
    progress: progress && {
      ...progress,
      offsetMeters: Math.max(0, progress.offsetMeters + shiftMeters),
    },
  });
}
