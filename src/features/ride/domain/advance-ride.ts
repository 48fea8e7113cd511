import { HOUR_MS } from '@/core/time/durations';

import { completeLeg, findLegOutcome } from './arrival';
import type { LegPath } from './leg-path';
import { applyFix } from './location-progress';
import {
  countRemainingStops,
  moveByStops,
  moveToRouteStop,
} from './manual-progress';
import type {
  RideEnvironment,
  RideEvent,
  RideSession,
  RideUpdate,
} from './models';
import { announceDuePrompt } from './prompts';
import { createUpdate, isRideActive } from './ride-session';
import { synchronizeSession } from './synchronize-session';

const MAX_RIDE_DURATION_MS = 3 * HOUR_MS;

/** Returns the session after `event`, with the prompt that it makes due. */
export function advanceRide(
  previousSession: RideSession,
  event: RideEvent,
  context: RideEnvironment
): RideUpdate {
  if (!isRideActive(previousSession)) return createUpdate(previousSession);

  const { session, path } = synchronizeSession(previousSession, context);
  if (event.type === 'stop') {
    return createUpdate({ ...session, state: 'cancelled' });
  }
  if (session.elapsedMs >= MAX_RIDE_DURATION_MS) {
    return createUpdate(
      { ...session, state: 'cancelled' },
      { kind: 'expired' }
    );
  }
  if (event.type === 'nextStop' && countRemainingStops(session, path) === 1) {
    return completeLeg(moveByStops(session, path, 1), 'arrived');
  }

  const movedSession = applyEvent(session, event, path);
  const outcome = findLegOutcome(movedSession, path);
  const update = announceDuePrompt(movedSession, path, context.thresholds);
  // The call to get off precedes "arrived", which then waits for the next event.
  const isArrivalDeferred =
    outcome === 'arrived' && update.prompt?.kind === 'distance';
  return outcome && !isArrivalDeferred
    ? completeLeg(movedSession, outcome)
    : update;
}

function applyEvent(
  session: RideSession,
  event: Exclude<RideEvent, { type: 'stop' }>,
  path: LegPath
): RideSession {
  switch (event.type) {
    case 'fix':
      return applyFix(session, path, event.fix);
    case 'board':
      return moveToRouteStop(session, path, event.stopIndex);
    case 'nextStop':
      return moveByStops(session, path, 1);
    case 'previousStop':
      return moveByStops(session, path, -1);
    case 'tick':
      return session;
  }
}
