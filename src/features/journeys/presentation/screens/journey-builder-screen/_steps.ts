import type { JourneyLeg, LegSelection } from '../../../domain/models';

export type StopTarget = 'origin' | 'destination' | 'gapStart';

export type StopSource =
  | { readonly kind: 'search' }
  | { readonly kind: 'map' }
  | { readonly kind: 'route'; readonly routeId: string };

export interface StopStep {
  readonly kind: 'stop';
  readonly target: StopTarget;
  readonly source: StopSource;
}

export interface AlightStep extends Pick<
  LegSelection,
  'routeId' | 'boardStopIndex'
> {
  readonly kind: 'alight';
  /** The leg to change. Without it, the choice adds a leg. */
  readonly leg?: JourneyLeg;
  /** Whether the choice completes the journey, so that naming comes next. */
  readonly isFinal?: boolean;
}

/** The builder shows one full-screen step at a time. */
export type BuilderStep =
  { readonly kind: 'legs' } | { readonly kind: 'name' } | StopStep | AlightStep;

export const LEGS_STEP: BuilderStep = { kind: 'legs' };
export const NAME_STEP: BuilderStep = { kind: 'name' };

export function createStopStep(target: StopTarget): StopStep {
  return { kind: 'stop', target, source: { kind: 'search' } };
}

export function createAlightStep(leg: JourneyLeg): AlightStep {
  const { routeId, boardStopIndex } = leg;
  return { kind: 'alight', routeId, boardStopIndex, leg };
}

/** Returns the step that "back" leads to, or null if it leaves the builder. */
export function getPreviousStep(step: BuilderStep): BuilderStep | null {
  if (step.kind === 'legs') return null;
  return step.kind === 'stop' && step.source.kind !== 'search'
    ? createStopStep(step.target)
    : LEGS_STEP;
}
