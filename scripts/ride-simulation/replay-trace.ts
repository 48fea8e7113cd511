import type { Catalog } from '@/features/catalog/domain/catalog';
import type { JourneyLeg } from '@/features/journeys/domain/models';
import { advanceRide } from '@/features/ride/domain/advance-ride';
import type { RideEvent, RidePrompt } from '@/features/ride/domain/models';
import { createRideSession } from '@/features/ride/domain/ride-session';
import { createDefaultSettings } from '@/features/settings/domain/settings';

import type { TracePoint } from './gps-trace';

export const SIMULATED_SETTINGS = createDefaultSettings('en');

export interface ObservedPrompt {
  readonly kind: RidePrompt['kind'];
  /** The bus's true offset when the engine announced the prompt. */
  readonly offsetMeters: number;
}

/** Rides `leg` through the reducer, which sees only the fixes and the time. */
export function replayTrace(
  catalog: Catalog,
  leg: JourneyLeg,
  trace: readonly TracePoint[]
): ObservedPrompt[] {
  let session = createRideSession({
    id: 'simulation',
    journeyId: null,
    legs: [leg],
    nowMs: 0,
  });
  const prompts: ObservedPrompt[] = [];
  for (const { fix, timeMs, offsetMeters } of trace) {
    const event: RideEvent = fix ? { type: 'fix', fix } : { type: 'tick' };
    const update = advanceRide(session, event, {
      catalog,
      thresholds: SIMULATED_SETTINGS,
      nowMs: timeMs,
    });
    session = update.session;
    if (update.prompt) prompts.push({ kind: update.prompt.kind, offsetMeters });
  }
  return prompts;
}
