import { MINUTE_MS, SECOND_MS } from '@/core/time/durations';

import type { LegPath } from './leg-path';
import type {
  CompletedLeg,
  PromptContent,
  RideSession,
  RideUpdate,
} from './models';
import { LONG_SIGNAL_LOSS_MS } from './prompts';
import { createLegState, createUpdate, getCurrentLeg } from './ride-session';

const ARRIVAL_METERS = 50;

/** First seen this far beyond the stop, the bus has passed it. */
const PASSED_METERS = 100;

/** Within this distance, a dwell or a lasting loss of signal is an arrival. */
const FINAL_APPROACH_METERS = 300;
const ARRIVAL_DWELL_MS = 45 * SECOND_MS;

export type LegOutcome = 'arrived' | 'passed';

/** Returns how the leg ends, or null unless the fixes show that it does. */
export function findLegOutcome(
  { legState }: RideSession,
  path: LegPath
): LegOutcome | null {
  const { progress, tracking, signalLossDurationMs } = legState;
  if (progress?.source !== 'location') return null;

  const remainingMeters = path.lengthMeters - progress.offsetMeters;
  if (remainingMeters < -PASSED_METERS) return 'passed';
  if (remainingMeters <= ARRIVAL_METERS) return 'arrived';

  // A shape can loop inside a terminus, and many termini have a roof.
  const isAtTerminus =
    tracking.dwellDurationMs >= ARRIVAL_DWELL_MS ||
    signalLossDurationMs >= LONG_SIGNAL_LOSS_MS;
  return isAtTerminus && remainingMeters <= FINAL_APPROACH_METERS
    ? 'arrived'
    : null;
}

/** Announces the end of the current leg, and begins the next one if any. */
export function completeLeg(
  session: RideSession,
  outcome: LegOutcome
): RideUpdate {
  const nextLeg = session.legs[session.legIndex + 1] ?? null;
  const arrival: PromptContent = nextLeg
    ? { kind: 'transfer', nextLeg }
    : { kind: 'arrived' };
  const update = createUpdate(
    session,
    outcome === 'passed' ? { kind: 'passed', nextLeg } : arrival
  );
  return {
    prompt: update.prompt,
    completedLeg: outcome === 'arrived' ? measureLeg(session) : null,
    session: nextLeg
      ? {
          ...update.session,
          state: 'idle',
          legIndex: session.legIndex + 1,
          legState: createLegState(session.elapsedMs),
        }
      : { ...update.session, state: 'arrived' },
  };
}

function measureLeg(session: RideSession): CompletedLeg | null {
  const { departureElapsedMs, progress } = session.legState;
  if (departureElapsedMs === null || progress?.source !== 'location') {
    return null;
  }
  const rideMinutes = (progress.elapsedMs - departureElapsedMs) / MINUTE_MS;
  return rideMinutes > 0 ? { leg: getCurrentLeg(session), rideMinutes } : null;
}
