import { createCatalog } from '@/features/catalog/data/create-catalog';

import { createSampleCatalog } from '../../dev/sample-network';
import { createTestCatalog } from '../../tests/support/create-test-catalog';
import {
  createRouteNetwork,
  STRAIGHT_STOPS,
} from '../../tests/support/ride-driver';
import { checkBudget } from './budget';
import { runSimulation } from './run-simulation';

describe('runSimulation', () => {
  it.each([false, true])(
    'meets the budget on the sample network with areShapesHidden %s',
    (areShapesHidden) => {
      const catalog = createCatalog(createSampleCatalog());

      const score = runSimulation(catalog, {
        seed: 1,
        legCount: 300,
        areShapesHidden,
      });

      expect(score.legCount).toBe(300);
      expect(checkBudget(score, areShapesHidden).isMet).toBe(true);
    }
  );

  it('refuses a catalog without shapes', () => {
    const catalog = createTestCatalog(createRouteNetwork(STRAIGHT_STOPS, null));

    expect(() =>
      runSimulation(catalog, { seed: 1, legCount: 1, areShapesHidden: false })
    ).toThrow('catalog has no route with a shape');
  });
});
