import { getRoutePath } from '@/features/catalog/domain/route-geometry';
import { createJourneyLeg } from '@/features/journeys/domain/journey-leg';

import {
  createTestCatalog,
  TEST_ORIGIN,
} from '../../tests/support/create-test-catalog';
import {
  createRouteNetwork,
  selectLeg,
  STRAIGHT_STOPS,
} from '../../tests/support/ride-driver';
import type { TracePoint } from './gps-trace';
import { createRoadTruth, createStopLineTruth } from './ground-truth';
import type { ObservedPrompt } from './replay-trace';
import { scoreLeg } from './score-leg';

const catalog = createTestCatalog(createRouteNetwork(STRAIGHT_STOPS));
const leg = createJourneyLeg(catalog, selectLeg(0, 6))._unsafeUnwrap();
const truth = createRoadTruth(getRoutePath(catalog, leg.routeId)!, leg);

function createPoint(
  offsetMeters: number,
  overrides?: Partial<TracePoint>
): TracePoint {
  const fix = { ...TEST_ORIGIN, accuracyMeters: 15, timestampMs: 0 };
  return { timeMs: 0, offsetMeters, fix, isOutlier: false, ...overrides };
}

describe('scoreLeg, on a leg of 3,000 m', () => {
  it.each([
    ['stopCount', 1_490, 1_510],
    ['distance', 2_540, 2_560],
    ['estimatedApproach', 2_540, 2_560],
    ['arrived', 2_790, 2_810],
  ] as const)(
    'counts %s as early at %d m but not at %d m',
    (kind, earlyMeters, timelyMeters) => {
      const countEarly = (offsetMeters: number) =>
        scoreLeg([{ kind, offsetMeters }], [], truth).earlyPromptCount;

      expect([countEarly(earlyMeters), countEarly(timelyMeters)]).toEqual([
        1, 0,
      ]);
    }
  );

  it.each([
    [2_990, 0],
    [3_010, 1],
  ])(
    'counts a distance prompt at %d m as %d missed after two good fixes',
    (offsetMeters, expectedCount) => {
      const trace = [createPoint(2_800), createPoint(2_900)];

      expect(
        scoreLeg([{ kind: 'distance', offsetMeters }], trace, truth)
          .missedPromptCount
      ).toBe(expectedCount);
    }
  );

  it('counts no missed prompt with only one good fix in range', () => {
    const trace = [
      createPoint(2_600),
      createPoint(2_750, { isOutlier: true }),
      createPoint(2_800, { fix: null }),
      createPoint(2_900),
    ];

    expect(scoreLeg([], trace, truth).missedPromptCount).toBe(0);
  });

  it('counts a second arrival of either kind as a duplicate', () => {
    const prompts: ObservedPrompt[] = [
      { kind: 'arrived', offsetMeters: 3_000 },
      { kind: 'passed', offsetMeters: 3_200 },
    ];

    expect(scoreLeg(prompts, [], truth).duplicatePromptCount).toBe(1);
  });

  it('counts a leg without an arrival', () => {
    expect(scoreLeg([], [], truth).missedArrivalCount).toBe(1);
  });
});

describe('createStopLineTruth', () => {
  it('measures straight to the true next stop, then stop to stop', () => {
    const bend = createTestCatalog(
      createRouteNetwork(
        [[0], [400, 400], [900, 400]],
        [[0], [400], [400, 400], [900, 400]]
      )
    );
    const bendLeg = createJourneyLeg(bend, selectLeg(0, 2))._unsafeUnwrap();
    const path = getRoutePath(bend, bendLeg.routeId)!;

    expect(
      createStopLineTruth(bend, path, bendLeg).getRemainingMeters(100)
    ).toBeCloseTo(500 + 500, -1);
  });
});
