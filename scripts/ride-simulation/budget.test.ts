import { checkBudget } from './budget';
import { EMPTY_SCORE } from './score-leg';

describe('checkBudget', () => {
  it.each([
    [
      { earlyPromptCount: 3, missedPromptCount: 3, missedArrivalCount: 3 },
      false,
      true,
    ],
    [
      { earlyPromptCount: 4, missedPromptCount: 3, missedArrivalCount: 3 },
      false,
      false,
    ],
    [{ earlyPromptCount: 249 }, true, true],
    [{ earlyPromptCount: 250 }, true, false],
    [{ duplicatePromptCount: 1 }, true, false],
  ])(
    'judges %j in 10,000 legs, with areShapesHidden %s, as isMet %s',
    (counts, areShapesHidden, isMet) => {
      const score = { ...EMPTY_SCORE, legCount: 10_000, ...counts };

      expect(checkBudget(score, areShapesHidden).isMet).toBe(isMet);
    }
  );
});
