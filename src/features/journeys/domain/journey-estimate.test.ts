import fc from 'fast-check';

import type { Arrivals } from '@/features/arrivals/domain/models';
import type { HeadwayBand } from '@/features/catalog/domain/models';

import {
  createTestBand,
  createTestCatalog,
} from '../../../../tests/support/create-test-catalog';
import {
  changeRoute,
  createArrivals,
  createLegs,
  JOURNEY_NETWORK,
  type LegTuple,
  START_MS,
} from '../../../../tests/support/journey-network';
import {
  estimateJourney,
  getTotalFare,
  getTotalMinutes,
  type LegEstimate,
} from './journey-estimate';

const catalog = createTestCatalog(JOURNEY_NETWORK);
const FIRST_LEG: LegTuple = ['kmb-1-out-1', 0, 2];
const NEAR_LEG: LegTuple = ['ctb-2-out', 0, 2];
const FAR_LEG: LegTuple = ['kmb-3-out-1', 0, 1];

/** The first bus comes at minute 5, and reaches the transfer at minute 8. */
function estimateTransfer(
  arrivals: Arrivals,
  {
    leg = NEAR_LEG,
    timetable = [createTestBand()],
  }: { leg?: LegTuple; timetable?: readonly HeadwayBand[] } = {}
): LegEstimate[] {
  const testCatalog = createTestCatalog(
    changeRoute('ctb-2-out', { timetable })
  );
  const firstArrivals = createArrivals([5]);
  return estimateJourney({
    catalog: testCatalog,
    legs: createLegs(testCatalog, FIRST_LEG, leg),
    legArrivals: [firstArrivals, arrivals],
    firstEta: firstArrivals.etas[0],
  });
}

function getTimeMs(minute: number): number {
  return START_MS + minute * 60_000;
}

describe('live ETAs', () => {
  it('adds the ride to the first ETA', () => {
    const [first] = estimateTransfer(createArrivals([]));

    expect(first).toMatchObject({ alightAtMs: getTimeMs(8) });
  });

  it('takes the first bus that is at least 2 min after the arrival', () => {
    const [, second] = estimateTransfer(createArrivals([9.9, 10, 20]));

    expect(second).toMatchObject({
      boardAtMs: getTimeMs(10),
      alightAtMs: getTimeMs(13),
    });
  });

  it('reports the minutes left after the buffer', () => {
    const [, second] = estimateTransfer(createArrivals([14]));

    expect(second).toMatchObject({ spareMinutes: 4 });
  });

  it('allows 12 min for a walk of 900 m', () => {
    const [, second] = estimateTransfer(createArrivals([19, 21]), {
      leg: FAR_LEG,
    });

    expect(second).toMatchObject({ boardAtMs: getTimeMs(21) });
  });

  it('finds no bus over 60 min after the arrival', () => {
    expect(estimateTransfer(createArrivals([69]))[1]).toEqual({
      kind: 'noBus',
    });
  });
});

describe('after the last live ETA', () => {
  it('repeats the headway as a scheduled ETA', () => {
    const [, second] = estimateTransfer(createArrivals([1, 3, 7]));

    expect(second).toMatchObject({
      boardAtMs: getTimeMs(17),
      eta: { isScheduled: true },
    });
  });

  it('uses the upper end of a headway range', () => {
    const timetable = [
      createTestBand({ headwayMinutes: 7, maxHeadwayMinutes: 12 }),
    ];

    const [, second] = estimateTransfer(createArrivals([7]), { timetable });

    expect(second).toMatchObject({ boardAtMs: getTimeMs(19) });
  });

  it('uses a single listed departure', () => {
    const timetable = [
      createTestBand({
        startMinute: 510,
        endMinute: 510,
        headwayMinutes: null,
      }),
    ];

    const [, second] = estimateTransfer(createArrivals([7]), { timetable });

    expect(second).toMatchObject({ boardAtMs: getTimeMs(30) });
  });

  it('finds no bus after the service ends', () => {
    const timetable = [createTestBand({ endMinute: 488 })];

    expect(estimateTransfer(createArrivals([7]), { timetable })[1]).toEqual({
      kind: 'noBus',
    });
  });

  it('finds no bus after the one that the feed marks as final', () => {
    const etas = createArrivals([7]).etas.map((eta) => ({
      ...eta,
      isFinalBus: true,
    }));

    expect(estimateTransfer(createArrivals([], { etas }))[1]).toEqual({
      kind: 'noBus',
    });
  });

  it('finds no bus without a timetable', () => {
    expect(estimateTransfer(createArrivals([7]), { leg: FAR_LEG })[1]).toEqual({
      kind: 'noBus',
    });
  });
});

describe('without ETAs', () => {
  it('uses the first bus of a service that has not started', () => {
    const timetable = [createTestBand({ startMinute: 520 })];

    const [, second] = estimateTransfer(createArrivals([]), { timetable });

    expect(second).toMatchObject({ boardAtMs: getTimeMs(40) });
  });

  it('prefers the feed to the timetable during service hours', () => {
    expect(estimateTransfer(createArrivals([]))[1]).toEqual({ kind: 'noBus' });
  });

  it('prefers the operator’s remark to the timetable', () => {
    const remark = { en: 'Typhoon', 'zh-Hant': '颱風', 'zh-Hans': '台风' };
    const timetable = [createTestBand({ startMinute: 520 })];

    expect(
      estimateTransfer(createArrivals([], { remark }), { timetable })[1]
    ).toEqual({ kind: 'noBus' });
  });

  it.each([
    ['unavailable', 'unavailable'],
    ['offline', 'unavailable'],
    ['loading', 'loading'],
  ] as const)(
    'maps the status %s to %s, with no timetable ETA',
    (status, kind) => {
      expect(estimateTransfer(createArrivals([7], { status }))[1]).toEqual({
        kind,
      });
    }
  );

  it('gives no time to a leg after one that has none', () => {
    const estimates = estimateJourney({
      catalog,
      legs: createLegs(catalog, FIRST_LEG, NEAR_LEG),
      legArrivals: [createArrivals([]), createArrivals([30])],
      firstEta: undefined,
    });

    expect(estimates).toEqual([{ kind: 'noBus' }, { kind: 'blocked' }]);
  });
});

describe('totals', () => {
  const legs = createLegs(catalog, FIRST_LEG, NEAR_LEG);

  it('includes the wait at a transfer', () => {
    expect(getTotalMinutes(legs, estimateTransfer(createArrivals([14])))).toBe(
      12
    );
  });

  it('sums the rides and buffers while a leg has no time', () => {
    expect(getTotalMinutes(legs, estimateTransfer(createArrivals([])))).toBe(8);
  });

  it('sums the fares at the board stops', () => {
    expect(getTotalFare(catalog, legs)).toBe(15.5);
  });

  it('gives no fare if a leg has none', () => {
    expect(
      getTotalFare(catalog, createLegs(catalog, FIRST_LEG, FAR_LEG))
    ).toBeNull();
  });
});

it('never estimates a time before an earlier one of the journey', () => {
  const legArbitrary = fc.record({
    tuple: fc.constantFrom<LegTuple>(
      FIRST_LEG,
      NEAR_LEG,
      FAR_LEG,
      ['ctb-2-out', 2, 3],
      ['kmb-1-in-1', 1, 4]
    ),
    rideMinutes: fc.double({ min: 0.1, max: 40, noNaN: true }),
    etaMinutes: fc.array(fc.integer({ min: -1, max: 120 }), { maxLength: 4 }),
  });
  let timedTransferCount = 0;

  fc.assert(
    fc.property(
      fc.array(legArbitrary, { minLength: 1, maxLength: 4 }),
      fc.integer({ min: 0, max: 7 * 24 * 60 }),
      (inputs, startMinute) => {
        const legs = createLegs(
          catalog,
          ...inputs.map(({ tuple }) => tuple)
        ).map((leg, index) => ({
          ...leg,
          rideMinutesEstimate: inputs[index]!.rideMinutes,
        }));
        const legArrivals = inputs.map(({ etaMinutes }) =>
          createArrivals(
            [...etaMinutes].sort((first, second) => first - second),
            {},
            getTimeMs(startMinute)
          )
        );

        const times = estimateJourney({
          catalog,
          legs,
          legArrivals,
          firstEta: legArrivals[0]?.etas[0],
        }).flatMap((estimate) =>
          estimate.kind === 'timed'
            ? [estimate.boardAtMs, estimate.alightAtMs]
            : []
        );

        if (times.length > 2) timedTransferCount += 1;
        expect(times).toEqual(
          [...times].sort((first, second) => first - second)
        );
      }
    ),
    { seed: 20_270_113, numRuns: 2_000 }
  );
  expect(timedTransferCount).toBeGreaterThan(200);
});
