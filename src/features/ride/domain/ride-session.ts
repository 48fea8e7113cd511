import type { JourneyLeg } from '@/features/journeys/domain/models';

import type {
  LegState,
  PromptContent,
  RideSession,
  RideUpdate,
} from './models';
import { INITIAL_TRACKING } from './tracking/track-fix';

interface RideSessionOptions {
  readonly id: string;
  readonly journeyId: string | null;
  readonly legs: readonly JourneyLeg[];
  readonly nowMs: number;
}

export function createLegState(startElapsedMs: number): LegState {
  return {
    progress: null,
    tracking: INITIAL_TRACKING,
    pathLengthMeters: null,
    startElapsedMs,
    departureElapsedMs: null,
    signalLossDurationMs: 0,
  };
}

export function createRideSession({
  id,
  journeyId,
  legs,
  nowMs,
}: RideSessionOptions): RideSession {
  return {
    id,
    journeyId,
    legs,
    legIndex: 0,
    state: 'idle',
    startedAt: new Date(nowMs).toISOString(),
    promptsFired: [],
    updatedAtMs: nowMs,
    elapsedMs: 0,
    legState: createLegState(0),
  };
}

export function isRideActive({ state }: RideSession): boolean {
  return state !== 'arrived' && state !== 'cancelled';
}

export function getCurrentLeg({ legs, legIndex }: RideSession): JourneyLeg {
  const leg = legs[legIndex];
  if (!leg) {
    throw new RangeError(
      `legIndex ${legIndex} must be less than the leg count ${legs.length}`
    );
  }
  return leg;
}

export function updateLegState(
  session: RideSession,
  changes: Partial<LegState>
): RideSession {
  return { ...session, legState: { ...session.legState, ...changes } };
}

export function hasPromptFired(
  session: RideSession,
  kind: PromptContent['kind'],
  legIndex: number = session.legIndex
): boolean {
  return session.promptsFired.includes(createPromptKey(legIndex, kind));
}

/** Returns the update that announces `content`, if any, for the current leg. */
export function createUpdate(
  session: RideSession,
  content: PromptContent | null = null
): RideUpdate {
  if (!content) return { session, prompt: null, completedLeg: null };
  const promptKey = createPromptKey(session.legIndex, content.kind);
  return {
    session: { ...session, promptsFired: [...session.promptsFired, promptKey] },
    prompt: { ...content, leg: getCurrentLeg(session) },
    completedLeg: null,
  };
}

function createPromptKey(legIndex: number, kind: string): string {
  return `${legIndex}:${kind}`;
}
