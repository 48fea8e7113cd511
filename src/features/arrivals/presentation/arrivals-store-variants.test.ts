import { ok } from 'neverthrow';

import { ARRIVALS_NETWORK } from '../../../../tests/support/arrivals-network';
import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import {
  createMtrBus,
  createMtrStop,
} from '../../../../tests/support/eta-wire-rows';
import {
  createStubHttpClient,
  STUB_ENDPOINTS,
} from '../../../../tests/support/read-eta-reply';
import {
  createTarget,
  startArrivalsStore,
} from '../../../../tests/support/start-arrivals-store';
import { createEtaFeeds } from '../data/create-eta-feeds';

const listStopIds = (letters: string): string[] =>
  [...letters].map((letter) => `mtrbus-K52-n${letter}`);

const catalog = createTestCatalog({
  stops: ARRIVALS_NETWORK.stops,
  routes: [
    {
      id: 'mtrbus-K52-out',
      feedLineId: 'FULL',
      stopIds: listStopIds('ABCDEF'),
    },
    {
      id: 'mtrbus-K52-1-out',
      feedLineId: 'SHORT',
      serviceType: '2',
      stopIds: listStopIds('ABCD'),
    },
  ],
});

beforeEach(() => {
  jest.useFakeTimers();
});

/** Counts the ETAs at stop index 2, whose reply has one bus of `lineRef`. */
async function countEtas(
  lineRef: string,
  alightStopIndex?: number
): Promise<number> {
  const busStop = [createMtrStop({ bus: [createMtrBus({ lineRef })] })];
  const httpClient = createStubHttpClient(() => ok({ busStop }));
  const store = await startArrivalsStore({
    catalog,
    etaFeeds: createEtaFeeds({ httpClient, endpoints: STUB_ENDPOINTS }),
  });
  const target = {
    ...createTarget(catalog, 'mtrbus-K52-out', 2),
    alightStopIndex,
  };
  store.watchTargets([target], 'leg');
  await jest.advanceTimersByTimeAsync(1_000);
  store.stop();
  return store.getArrivals(target).etas.length;
}

describe('an MTR Bus leg', () => {
  it('omits a bus whose variant ends before the alight stop', async () => {
    expect(await countEtas('SHORT', 5)).toBe(0);
  });

  it.each([
    ['its own variant', 'FULL', 5],
    ['another variant that reaches the alight stop', 'SHORT', 3],
    ['an unknown variant', 'NEW', 5],
  ])('keeps a bus of %s', async (_, lineRef, alightStopIndex) => {
    expect(await countEtas(lineRef, alightStopIndex)).toBe(1);
  });
});

it('keeps the bus of a short variant for a row without an alight stop', async () => {
  expect(await countEtas('SHORT')).toBe(1);
});
