import { MINUTE_MS } from '@/core/time/durations';

import { getRemainingStops, type LegPath } from './leg-path';
import type {
  PromptContent,
  PromptThresholds,
  RideSession,
  RideUpdate,
} from './models';
import { createUpdate, hasPromptFired } from './ride-session';
import { estimateOffsetMeters, getPositionSource } from './time-estimate';
import { getDepartureOffsetMeters } from './tracking/departure';

/** Beyond this distance, the stop-count prompt is only an advance notice. */
export const ADVANCE_NOTICE_METERS = 3_000;

/** A shorter loss of signal usually ends before an estimate would help. */
export const LONG_SIGNAL_LOSS_MS = 2 * MINUTE_MS;

/** Announces the most urgent get-off prompt that is due, if there is one. */
export function announceDuePrompt(
  session: RideSession,
  path: LegPath,
  thresholds: PromptThresholds
): RideUpdate {
  const prompt = findDuePrompt(session, path, thresholds);
  return prompt
    ? createUpdate({ ...session, state: 'approaching' }, prompt)
    : createUpdate(session);
}

function findDuePrompt(
  session: RideSession,
  path: LegPath,
  { promptMeters, promptStopsBefore }: PromptThresholds
): PromptContent | null {
  const source = getPositionSource(session);
  const isSignalLossLong =
    session.legState.signalLossDurationMs >= LONG_SIGNAL_LOSS_MS;
  if (source === null || hasPromptFired(session, 'distance')) return null;
  if (source === 'signalLost' && !isSignalLossLong) return null;

  const offsetMeters = estimateOffsetMeters(session, path);
  const distanceMeters = Math.max(0, path.lengthMeters - offsetMeters);
  const remainingStopCount = getRemainingStops(path, offsetMeters).length;
  if (distanceMeters <= promptMeters && source === 'location') {
    return { kind: 'distance', distanceMeters, remainingStopCount };
  }
  if (hasPromptFired(session, 'estimatedApproach')) return null;
  if (distanceMeters <= promptMeters && source === 'signalLost') {
    return { kind: 'estimatedApproach' };
  }

  const isFar = distanceMeters > ADVANCE_NOTICE_METERS;
  // On a leg of so few stops, the notice would come at boarding.
  const isDeferred = isFar && path.stops.length - 1 <= promptStopsBefore;
  const isStopCountDue =
    remainingStopCount <= promptStopsBefore &&
    offsetMeters >= getDepartureOffsetMeters(path) &&
    !isDeferred &&
    !hasPromptFired(session, 'stopCount');
  if (!isStopCountDue) return null;
  return {
    kind: 'stopCount',
    remainingStopCount,
    distanceMeters: isFar ? distanceMeters : null,
    isEstimated: source !== 'location',
  };
}
