import fc from 'fast-check';

import { createAxiosHttpClient } from '@/core/http/axios-http-client';
import type { HttpClient } from '@/core/http/http-client';
import { HOUR_MS } from '@/core/time/durations';
import { createEtaFeeds } from '@/features/arrivals/data/create-eta-feeds';
import { MAX_ETA_RESPONSE_LENGTH } from '@/features/arrivals/data/eta-rows';
import {
  getRemainingSeconds,
  isStale,
} from '@/features/arrivals/domain/countdown';
import type { Arrivals } from '@/features/arrivals/domain/models';
import { MIN_VISIBLE_DURATION_MS } from '@/features/arrivals/presentation/arrivals-store-poller';

import { createEtaFixtures } from '../../../dev/eta-fixtures.fake';
import {
  arrivalsCatalog,
  getTarget,
} from '../../../tests/support/arrivals-network';
import { freezeDate } from '../../../tests/support/freeze-date';
import { startArrivalsStore } from '../../../tests/support/start-arrivals-store';
import { waitUntil } from '../../../tests/support/wait-until';
import type { Fault } from '../fault';
import { startLoopbackServer } from '../loopback-server';
import { createEtaRoutes } from './create-eta-routes';

const START_MS = Date.parse('2027-01-04T11:00:00+08:00');
const ARRIVAL_MS = START_MS + 600_000;

const TARGETS = {
  kmb: getTarget('kmb-1A-out-1', 2),
  citybus: getTarget('ctb-5B-out', 2),
  minibus: getTarget('gmb-2001-1', 2),
  mtrBusSchedule: getTarget('mtrbus-K52-out', 2),
};
const SERVICES = Object.keys(TARGETS) as (keyof typeof TARGETS)[];

const createBodyFault = (rows: unknown, padding = ''): Fault => ({
  kind: 'body',
  body: JSON.stringify({ data: rows, busStop: rows, padding }),
});

const FAULTS: Record<string, Fault> = {
  'a reset': { kind: 'reset' },
  'a connection that closes mid-body': { kind: 'abort' },
  'status 403': { kind: 'status', status: 403 },
  'status 429': { kind: 'status', status: 429 },
  'status 500': { kind: 'status', status: 500 },
  'an HTML body': { kind: 'html' },
  'an empty body': { kind: 'body', body: '' },
  'a truncated body': { kind: 'truncate' },
  'an oversized body': createBodyFault([], 'x'.repeat(MAX_ETA_RESPONSE_LENGTH)),
  'a list of the wrong type': createBodyFault('none'),
  'rows of the wrong type': createBodyFault([1, 'two', null]),
  'rows with missing fields': createBodyFault([{ route: '1A' }]),
  'a missing list': createBodyFault(undefined),
};

let stopFunctions: (() => unknown)[] = [];

/** Connects a store to a loopback server through axios and the real adapters. */
async function startSystem() {
  const phone = { clockErrorMs: 0, timeoutMs: 60_000, hasMtrDateHeader: true };
  const fixtures = createEtaFixtures();
  fixtures.fixEtas({ etas: [ARRIVAL_MS] });
  const server = await startLoopbackServer({
    routes: createEtaRoutes({ catalog: arrivalsCatalog, fixtures }),
    getNowMs: () => Date.now() - phone.clockErrorMs,
  });
  const axiosClient = createAxiosHttpClient();
  const httpClient: HttpClient = {
    send: async (request) => {
      const result = await axiosClient.send({
        ...request,
        timeoutMs: phone.timeoutMs,
      });
      const hasDateHeader =
        phone.hasMtrDateHeader || !request.url.includes('mtrBus');
      return result.map((response) =>
        hasDateHeader ? response : { ...response, serverTimeMs: null }
      );
    },
  };
  const store = await startArrivalsStore({
    catalog: arrivalsCatalog,
    etaFeeds: createEtaFeeds({ httpClient, endpoints: server.endpoints }),
  });
  stopFunctions.push(store.stop, server.close);

  return {
    ...store,
    phone,
    fixtures,
    server,
    setClockError: (clockErrorMs: number) => {
      jest.setSystemTime(Date.now() - phone.clockErrorMs + clockErrorMs);
      phone.clockErrorMs = clockErrorMs;
    },
    getFirstCountdown: ({ etas }: Arrivals) =>
      getRemainingSeconds(etas[0].arrivalAt, store.getNowMs()),
  };
}

function advanceSeconds(seconds: number): void {
  jest.setSystemTime(Date.now() + seconds * 1_000);
}

beforeEach(() => freezeDate(START_MS));

afterEach(async () => {
  await Promise.all(stopFunctions.map((stop) => stop()));
  stopFunctions = [];
});

describe.each(SERVICES)('the %s feed', (service) => {
  const target = TARGETS[service];

  it.each(Object.keys(FAULTS))(
    'is unavailable with its cached times after %s',
    async (name) => {
      const { server, fetchArrivals } = await startSystem();
      const { etas, fetchedAt } = await fetchArrivals(target);
      server.setFault(service, FAULTS[name]);
      advanceSeconds(30);
      expect(etas).toHaveLength(1);
      expect(await fetchArrivals(target)).toMatchObject({
        status: 'unavailable',
        etas,
        fetchedAt,
      });
    }
  );

  it('is unavailable after a timeout', async () => {
    const { server, phone, fetchArrivals } = await startSystem();
    server.setFault(service, { kind: 'stall' });
    phone.timeoutMs = 50;
    expect(await fetchArrivals(target)).toMatchObject({
      status: 'unavailable',
      remark: null,
    });
  });

  it('is loaded and empty when no bus is expected', async () => {
    const { fixtures, fetchArrivals } = await startSystem();
    fixtures.fixEtas({ etas: [] });
    expect(await fetchArrivals(target)).toMatchObject({
      status: 'loaded',
      etas: [],
      remark: null,
    });
  });

  it("is loaded with the operator's reason when there is one", async () => {
    const { fixtures, fetchArrivals } = await startSystem();
    const remark = { en: 'Typhoon', 'zh-Hant': '颱風', 'zh-Hans': '台风' };
    fixtures.fixEtas({ etas: [], remark });
    expect(await fetchArrivals(target)).toMatchObject({
      status: 'loaded',
      etas: [],
      remark: { en: 'Typhoon' },
    });
  });

  it.each([0, -2 * HOUR_MS, 2 * HOUR_MS])(
    'counts down correctly on a phone clock that is %i ms wrong',
    async (clockErrorMs) => {
      const { setClockError, fetchArrivals, getFirstCountdown } =
        await startSystem();
      setClockError(clockErrorMs);
      expect(getFirstCountdown(await fetchArrivals(target))).toBe(600);
    }
  );

  it.each([-2 * HOUR_MS, 2 * HOUR_MS])(
    'recovers in one request after the clock jumps by %i ms',
    async (jumpMs) => {
      const { setClockError, fetchArrivals, getFirstCountdown } =
        await startSystem();
      await fetchArrivals(target);
      setClockError(jumpMs);
      expect(getFirstCountdown(await fetchArrivals(target))).toBe(600);
    }
  );
});

it('leaves KMB unaffected while Citybus answers 500', async () => {
  const { server, fetchArrivals } = await startSystem();
  server.setFault('citybus', FAULTS['status 500']);
  expect((await fetchArrivals(TARGETS.citybus)).failedOperatorIds).toEqual([
    'ctb',
  ]);
  expect((await fetchArrivals(TARGETS.kmb)).status).toBe('loaded');
});

it('backs off further when a 403 is followed by an HTML body', async () => {
  const { server, fetchArrivals } = await startSystem();
  for (const faultName of ['status 403', 'an HTML body', 'an HTML body']) {
    server.setFault('kmb', FAULTS[faultName]);
    await fetchArrivals(TARGETS.kmb);
    advanceSeconds(30);
  }
  expect(server.requests).toHaveLength(2);
});

it.each([-2 * HOUR_MS, 2 * HOUR_MS])(
  'shows cached times as stale after a jump of %i ms offline',
  async (jumpMs) => {
    const { device, setClockError, fetchArrivals, getNowMs } =
      await startSystem();
    await fetchArrivals(TARGETS.kmb);
    device.setOnline(false);
    setClockError(jumpMs);
    const { fetchedAt } = await fetchArrivals(TARGETS.kmb);
    expect(isStale(fetchedAt, getNowMs())).toBe(true);
  }
);

it('keeps an MTR Bus countdown right when another feed corrects the clock', async () => {
  const {
    phone,
    setClockError,
    fetchArrivals,
    getArrivals,
    getFirstCountdown,
  } = await startSystem();
  phone.hasMtrDateHeader = false;
  setClockError(2 * HOUR_MS);
  const uncorrectedSeconds = getFirstCountdown(
    await fetchArrivals(TARGETS.mtrBusSchedule)
  );
  await fetchArrivals(TARGETS.kmb);
  const correctedSeconds = getFirstCountdown(
    getArrivals(TARGETS.mtrBusSchedule)
  );
  expect([uncorrectedSeconds, correctedSeconds]).toEqual([600, 600]);
});

it('keeps the newer times when an older reply arrives last', async () => {
  const system = await startSystem();
  const { server, fixtures, watchTargets, fetchArrivals, getFirstCountdown } =
    system;
  server.setFault('kmb', ({ path }) =>
    path.startsWith('/eta/')
      ? { kind: 'delay', delayMs: 4 * MIN_VISIBLE_DURATION_MS }
      : undefined
  );
  const delayedArrivals = fetchArrivals(TARGETS.kmb);
  await waitUntil(() => server.requests.length === 1);
  fixtures.fixEtas({ etas: [START_MS + 420_000] });
  watchTargets([TARGETS.kmb], 'stop');
  await waitUntil(() => server.requests.length === 2);
  await delayedArrivals;
  await waitUntil(
    () => getFirstCountdown(system.getArrivals(TARGETS.kmb)) === 420
  );
  expect(server.requests).toHaveLength(2);
});

it('discards the reply to a request that was sent before clear', async () => {
  const { server, fetchArrivals, clear } = await startSystem();
  server.setFault('kmb', { kind: 'delay', delayMs: 500 });
  const delayedArrivals = fetchArrivals(TARGETS.kmb);
  await waitUntil(() => server.requests.length === 1);
  await clear();
  expect((await delayedArrivals).etas).toEqual([]);
});

describe('under a seeded sequence of faults and connectivity changes', () => {
  const stepsArbitrary = fc.array(
    fc.record({
      fault: fc.option(fc.constantFrom(...Object.values(FAULTS)), {
        freq: 3,
        nil: undefined,
      }),
      isOnline: fc.boolean(),
      durationSeconds: fc.integer({ min: 1, max: 10 }),
    }),
    { minLength: 60, maxLength: 60 }
  );

  async function runSteps(seed: number) {
    const { server, device, fetchArrivals } = await startSystem();
    const [steps] = fc.sample(stepsArbitrary, {
      seed,
      numRuns: 1,
      unbiased: true,
    });
    const observations = [];
    let lastSuccessMs = Date.now();
    await fetchArrivals(TARGETS.kmb);
    for (const { fault, isOnline, durationSeconds } of steps) {
      advanceSeconds(durationSeconds);
      server.setFault('kmb', () => {
        if (fault === undefined) lastSuccessMs = Date.now();
        return fault;
      });
      device.setOnline(isOnline);
      const arrivals = await fetchArrivals(TARGETS.kmb);
      observations.push({ arrivals, lastSuccessMs });
    }
    return { observations, requestCount: server.requests.length };
  }

  it.each([1, 2, 3])(
    'always dates the kept times by the last success (seed %i)',
    async (seed) => {
      const { observations } = await runSteps(seed);
      for (const { arrivals, lastSuccessMs } of observations) {
        expect(arrivals.etas).toMatchObject([
          { fetchedAt: new Date(lastSuccessMs).toISOString() },
        ]);
      }
    }
  );

  it.each([1, 2, 3])(
    'sends at most twice the normal rate (seed %i)',
    async (seed) => {
      const { requestCount } = await runSteps(seed);
      expect(requestCount).toBeLessThanOrEqual(
        (Date.now() - START_MS) / 15_000
      );
    }
  );
});
