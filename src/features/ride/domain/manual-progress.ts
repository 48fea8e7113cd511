import { getRemainingStops, type LegPath, type LegStop } from './leg-path';
import type { RideSession } from './models';
import { updateLegState } from './ride-session';
import { estimateOffsetMeters } from './time-estimate';
import { INITIAL_TRACKING } from './tracking/track-fix';

/** Puts the bus at `stopIndex` of the route, or else at the board stop. */
export function moveToRouteStop(
  session: RideSession,
  path: LegPath,
  stopIndex: number | undefined
): RideSession {
  const stop = path.stops
    .slice(0, -1)
    .find((legStop) => legStop.stopIndex === stopIndex);
  return moveToStop(session, stop);
}

/** Moves the bus by `stopCount` stops from the last one that it reached. */
export function moveByStops(
  session: RideSession,
  path: LegPath,
  stopCount: number
): RideSession {
  const reachedIndex =
    path.stops.length - 1 - countRemainingStops(session, path);
  return moveToStop(session, path.stops[reachedIndex + stopCount]);
}

export function countRemainingStops(
  session: RideSession,
  path: LegPath
): number {
  return getRemainingStops(path, estimateOffsetMeters(session, path)).length;
}

function moveToStop(
  session: RideSession,
  stop: LegStop | undefined
): RideSession {
  const { elapsedMs, state } = session;
  const offsetMeters = stop
    ? Math.max(stop.offsetMeters, stop.reachedOffsetMeters)
    : 0;
  return updateLegState(
    { ...session, state: state === 'idle' ? 'riding' : state },
    {
      progress: { offsetMeters, source: 'manual', elapsedMs },
      // A rider who waits at the board stop keeps the samples taken there.
      tracking: state === 'idle' ? session.legState.tracking : INITIAL_TRACKING,
    }
  );
}
