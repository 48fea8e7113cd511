import type { TracePoint } from './gps-trace';
import type { GroundTruth } from './ground-truth';
import { type ObservedPrompt, SIMULATED_SETTINGS } from './replay-trace';

const DISTANCE_TOLERANCE_METERS = 150;
const STOP_COUNT_TOLERANCE = 1;
const ARRIVAL_TOLERANCE_METERS = 200;
const BOARDING_METERS = 50;
const REQUIRED_FIX_COUNT = 2;

const { promptMeters, promptStopsBefore } = SIMULATED_SETTINGS;

export interface Score {
  readonly legCount: number;
  readonly earlyPromptCount: number;
  readonly missedPromptCount: number;
  readonly duplicatePromptCount: number;
  readonly missedArrivalCount: number;
}

export const EMPTY_SCORE: Score = {
  legCount: 0,
  earlyPromptCount: 0,
  missedPromptCount: 0,
  duplicatePromptCount: 0,
  missedArrivalCount: 0,
};

export function scoreLeg(
  prompts: readonly ObservedPrompt[],
  trace: readonly TracePoint[],
  truth: GroundTruth
): Score {
  const distinctKinds = new Set(
    prompts.map((prompt) => (isArrival(prompt) ? 'arrived' : prompt.kind))
  );
  return {
    legCount: 1,
    earlyPromptCount: prompts.filter((prompt) => isEarly(prompt, truth)).length,
    missedPromptCount: isPromptMissed(prompts, trace, truth) ? 1 : 0,
    duplicatePromptCount: prompts.length - distinctKinds.size,
    missedArrivalCount: prompts.some(isArrival) ? 0 : 1,
  };
}

export function addScores(first: Score, second: Score): Score {
  const sumCounts = (name: keyof Score) => first[name] + second[name];
  return {
    legCount: sumCounts('legCount'),
    earlyPromptCount: sumCounts('earlyPromptCount'),
    missedPromptCount: sumCounts('missedPromptCount'),
    duplicatePromptCount: sumCounts('duplicatePromptCount'),
    missedArrivalCount: sumCounts('missedArrivalCount'),
  };
}

function isArrival({ kind }: ObservedPrompt): boolean {
  return kind === 'arrived' || kind === 'passed';
}

function isEarly(
  { kind, offsetMeters }: ObservedPrompt,
  truth: GroundTruth
): boolean {
  const remainingMeters = truth.getRemainingMeters(offsetMeters);
  switch (kind) {
    case 'stopCount':
      return (
        truth.countRemainingStops(offsetMeters) >
        promptStopsBefore + STOP_COUNT_TOLERANCE
      );
    case 'distance':
    case 'estimatedApproach':
      return remainingMeters > promptMeters + DISTANCE_TOLERANCE_METERS;
    case 'arrived':
    case 'passed':
    case 'transfer':
      return remainingMeters > ARRIVAL_TOLERANCE_METERS;
    case 'expired':
      return false;
  }
}

function isPromptMissed(
  prompts: readonly ObservedPrompt[],
  trace: readonly TracePoint[],
  { boardOffsetMeters, alightOffsetMeters }: GroundTruth
): boolean {
  const goodFixesInRange = trace.filter(
    ({ fix, isOutlier, offsetMeters }) =>
      fix !== null &&
      !isOutlier &&
      offsetMeters > boardOffsetMeters + BOARDING_METERS &&
      offsetMeters >= alightOffsetMeters - promptMeters &&
      offsetMeters < alightOffsetMeters
  );
  const isPromptedInTime = prompts.some(
    ({ kind, offsetMeters }) =>
      kind === 'distance' && offsetMeters < alightOffsetMeters
  );
  return goodFixesInRange.length >= REQUIRED_FIX_COUNT && !isPromptedInTime;
}
