import type { Score } from './score-leg';

const MAX_FAULT_RATE = 0.001;
const MAX_FAULT_RATE_WITHOUT_SHAPES = 0.025;

export interface BudgetResult {
  /** Early prompts, missed prompts and missed arrivals for each leg. */
  readonly faultRate: number;
  readonly maxFaultRate: number;
  readonly isMet: boolean;
}

export function checkBudget(
  score: Score,
  areShapesHidden: boolean
): BudgetResult {
  const faultRate =
    (score.earlyPromptCount +
      score.missedPromptCount +
      score.missedArrivalCount) /
    score.legCount;
  const maxFaultRate = areShapesHidden
    ? MAX_FAULT_RATE_WITHOUT_SHAPES
    : MAX_FAULT_RATE;
  return {
    faultRate,
    maxFaultRate,
    isMet: faultRate < maxFaultRate && score.duplicatePromptCount === 0,
  };
}
