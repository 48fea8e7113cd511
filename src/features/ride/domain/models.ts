import type { Coordinates } from '@/core/geo/coordinates';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type { JourneyLeg } from '@/features/journeys/domain/models';
import type { Settings } from '@/features/settings/domain/settings';

export const RIDE_STATES = [
  'idle',
  'riding',
  'approaching',
  'arrived',
  'cancelled',
] as const;

/** `idle` lasts until the bus of the current leg departs. */
export type RideState = (typeof RIDE_STATES)[number];

export const PROGRESS_SOURCES = ['location', 'manual'] as const;

export interface LocationFix extends Coordinates {
  /** Null if the device reports no accuracy. */
  readonly accuracyMeters: number | null;
  /** Compared only with other fixes, so its clock can differ from `nowMs`. */
  readonly timestampMs: number;
}

/** A fix and its matched offset, at a time on the clock of `Tracking.timeMs`. */
export interface PositionSample extends Coordinates {
  readonly offsetMeters: number;
  readonly timeMs: number;
}

/** One hypothesis of the bus's position, with the last fix that it matched. */
export interface PositionCandidate extends PositionSample {
  /** An index of `LegPath.segments`. */
  readonly segmentIndex: number;
  /** The accumulated mismatch, relative to the best candidate. */
  readonly cost: number;
}

/** The state of the map matcher on one leg. */
export interface Tracking {
  /** Monotonic time, accumulated from the intervals between fixes. */
  readonly timeMs: number;
  readonly lastFixTimestampMs: number | null;
  readonly candidates: readonly PositionCandidate[];
  /** The recently matched positions, oldest first. */
  readonly samples: readonly PositionSample[];
  /** For how long usable fixes have not matched the path. */
  readonly unmatchedDurationMs: number;
  /** For how long fixes have stayed beside the alight stop. */
  readonly dwellDurationMs: number;
}

/** The last position that a fix or the rider established. */
export interface LegProgress {
  /** The distance along the route from the board stop. */
  readonly offsetMeters: number;
  readonly source: (typeof PROGRESS_SOURCES)[number];
  /** `RideSession.elapsedMs` when the position was established. */
  readonly elapsedMs: number;
}

/** The part of a session that starts again with each leg. */
export interface LegState {
  /** Null until the bus departs. */
  readonly progress: LegProgress | null;
  readonly tracking: Tracking;
  /** The length of the path that the offsets refer to; null before any. */
  readonly pathLengthMeters: number | null;
  /** `RideSession.elapsedMs` when the leg began. */
  readonly startElapsedMs: number;
  /** Null unless fixes showed the departure from the board stop. */
  readonly departureElapsedMs: number | null;
  /** For how long the running app has received no usable fix. */
  readonly signalLossDurationMs: number;
}

export interface RideSession {
  readonly id: string;
  /** Null for a ride without a saved journey. */
  readonly journeyId: string | null;
  readonly legs: readonly JourneyLeg[];
  readonly legIndex: number;
  readonly state: RideState;
  readonly startedAt: string;
  /** `{legIndex}:{kind}` of each prompt announced. */
  readonly promptsFired: readonly string[];
  /** `nowMs` of the latest event. */
  readonly updatedAtMs: number;
  /** The time since the start. A clock that is set back does not reduce it. */
  readonly elapsedMs: number;
  readonly legState: LegState;
}

export type RideEvent =
  | { readonly type: 'fix'; readonly fix: LocationFix }
  | { readonly type: 'tick' }
  /** The rider is on board at `stopIndex` of the route (default: board stop). */
  | { readonly type: 'board'; readonly stopIndex?: number }
  | { readonly type: 'nextStop' }
  | { readonly type: 'previousStop' }
  | { readonly type: 'stop' };

export type PromptThresholds = Pick<
  Settings,
  'promptStopsBefore' | 'promptMeters'
>;

export interface RideEnvironment {
  readonly catalog: Catalog;
  readonly thresholds: PromptThresholds;
  readonly nowMs: number;
}

export type PromptContent =
  | {
      readonly kind: 'stopCount';
      readonly remainingStopCount: number;
      /** Null unless over 3 km remain, which makes it an advance notice. */
      readonly distanceMeters: number | null;
      readonly isEstimated: boolean;
    }
  | {
      readonly kind: 'distance';
      /** Can be 0, if the first fix in range is at the stop. */
      readonly distanceMeters: number;
      /** Above 1 when the bus serves another stop first. */
      readonly remainingStopCount: number;
    }
  /** The signal is lost, and the time estimate puts the bus near the stop. */
  | { readonly kind: 'estimatedApproach' }
  | { readonly kind: 'arrived' }
  | { readonly kind: 'transfer'; readonly nextLeg: JourneyLeg }
  | { readonly kind: 'passed'; readonly nextLeg: JourneyLeg | null }
  | { readonly kind: 'expired' };

export type RidePrompt = PromptContent & { readonly leg: JourneyLeg };

/** A leg that fixes followed from its board stop to its alight stop. */
export interface CompletedLeg {
  readonly leg: JourneyLeg;
  readonly rideMinutes: number;
}

export interface RideUpdate {
  readonly session: RideSession;
  /** To be announced after `session` is persisted. */
  readonly prompt: RidePrompt | null;
  readonly completedLeg: CompletedLeg | null;
}
