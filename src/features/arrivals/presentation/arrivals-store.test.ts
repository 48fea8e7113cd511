import { createFakeEtaFeeds } from '../../../../dev/eta-feeds.fake';
import {
  arrivalsCatalog,
  getTarget,
} from '../../../../tests/support/arrivals-network';
import { startArrivalsStore } from '../../../../tests/support/start-arrivals-store';
import { isStale } from '../domain/countdown';
import type { Arrivals } from '../domain/models';

const START_MS = Date.parse('2027-01-04T11:00:00+08:00');
const TARGET = getTarget('kmb-1A-out-1', 2);
const JOINT_TARGET = getTarget('kmb-101-in-1', 1);
const REMARK = {
  en: 'Last bus gone',
  'zh-Hant': '尾班車已過',
  'zh-Hans': '末班车已过',
};

const toEtas = (...minutes: number[]) => ({
  etas: minutes.map((value) => START_MS + value * 60_000),
});

const getMinutes = ({ etas }: Arrivals): number[] =>
  etas.map(({ arrivalAt }) => (Date.parse(arrivalAt) - START_MS) / 60_000);

const advanceMinutes = (minutes: number) =>
  jest.advanceTimersByTimeAsync(minutes * 60_000);

async function startStore() {
  const etaFeeds = createFakeEtaFeeds();
  etaFeeds.fixEtas(toEtas(5, 15));
  etaFeeds.fixEtas(toEtas(10), { routeId: 'ctb-101-out' });
  const store = await startArrivalsStore({
    catalog: arrivalsCatalog,
    etaFeeds,
  });
  return { ...store, etaFeeds };
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
});

describe('a row', () => {
  it('is loading before its first reply', async () => {
    const { getArrivals } = await startStore();
    expect(getArrivals(TARGET)).toMatchObject({
      status: 'loading',
      fetchedAt: null,
    });
  });

  it('ranks its buses by time and lists each once', async () => {
    const { etaFeeds, fetchArrivals } = await startStore();
    etaFeeds.fixEtas(toEtas(9, 4, 9));
    expect((await fetchArrivals(TARGET)).etas).toMatchObject([
      { ...TARGET, seq: 1, arrivalAt: '2027-01-04T03:04:00.000Z' },
      { ...TARGET, seq: 2, arrivalAt: '2027-01-04T03:09:00.000Z' },
    ]);
  });

  it('keeps its ETAs and last success time through failures', async () => {
    const { etaFeeds, fetchArrivals } = await startStore();
    const previous = await fetchArrivals(TARGET);
    etaFeeds.setMode('refusing');
    await advanceMinutes(4);
    expect(await fetchArrivals(TARGET)).toEqual({
      ...previous,
      status: 'unavailable',
      failedOperatorIds: ['kmb'],
    });
  });

  it('keeps its ETAs offline', async () => {
    const { device, fetchArrivals, getArrivals } = await startStore();
    const previous = await fetchArrivals(TARGET);
    device.setOnline(false);
    expect(getArrivals(TARGET)).toEqual({ ...previous, status: 'offline' });
  });

  it('is loading, not empty, after an hour in the background', async () => {
    const { fetchArrivals, getArrivals } = await startStore();
    await fetchArrivals(TARGET);
    await advanceMinutes(60);
    expect(getArrivals(TARGET).status).toBe('loading');
  });

  it('is unavailable for a route that the catalog lacks', async () => {
    const { fetchArrivals } = await startStore();
    const arrivals = await fetchArrivals({
      ...TARGET,
      routeId: 'kmb-999-out-1',
    });
    expect(arrivals.status).toBe('unavailable');
  });

  it('ignores a failure that arrived while the app was suspended', async () => {
    const { etaFeeds, fetchArrivals } = await startStore();
    etaFeeds.setMode('slow');
    const pendingArrivals = fetchArrivals(TARGET);
    await advanceMinutes(0);
    jest.setSystemTime(START_MS + 600_000);
    await advanceMinutes(1);
    expect((await pendingArrivals).status).toBe('loading');
  });
});

describe('a joint row', () => {
  it("merges both operators' buses in time order", async () => {
    const { fetchArrivals } = await startStore();
    expect(getMinutes(await fetchArrivals(JOINT_TARGET))).toEqual([5, 10, 15]);
  });

  it("shows one operator's buses and names the other as failed", async () => {
    const { etaFeeds, fetchArrivals } = await startStore();
    etaFeeds.setMode('unreachable', 'ctb');
    const arrivals = await fetchArrivals(JOINT_TARGET);
    expect(getMinutes(arrivals)).toEqual([5, 15]);
    expect(arrivals.failedOperatorIds).toEqual(['ctb']);
  });

  it("marks the failed operator's old times as stale", async () => {
    const { etaFeeds, fetchArrivals } = await startStore();
    await fetchArrivals(JOINT_TARGET);
    etaFeeds.setMode('unreachable', 'ctb');
    await advanceMinutes(4);
    const { etas, fetchedAt } = await fetchArrivals(JOINT_TARGET);
    expect(etas.map((eta) => isStale(eta.fetchedAt, Date.now()))).toEqual([
      false,
      true,
      false,
    ]);
    expect(isStale(fetchedAt, Date.now())).toBe(true);
  });

  it("is current again once the failed operator's times have passed", async () => {
    const { etaFeeds, fetchArrivals } = await startStore();
    await fetchArrivals(JOINT_TARGET);
    etaFeeds.setMode('unreachable', 'ctb');
    await advanceMinutes(12);
    const { fetchedAt } = await fetchArrivals(JOINT_TARGET);
    expect(isStale(fetchedAt, Date.now())).toBe(false);
  });

  it('gives no reason for being empty while one operator fails', async () => {
    const { etaFeeds, fetchArrivals } = await startStore();
    etaFeeds.fixEtas({ etas: [], remark: REMARK });
    etaFeeds.setMode('refusing', 'ctb');
    expect(await fetchArrivals(JOINT_TARGET)).toMatchObject({
      status: 'unavailable',
      remark: null,
    });
  });

  it("hides one operator's remark while the other has a bus", async () => {
    const { etaFeeds, fetchArrivals } = await startStore();
    etaFeeds.fixEtas({ etas: [], remark: REMARK }, { routeId: 'kmb-101-in-1' });
    expect((await fetchArrivals(JOINT_TARGET)).remark).toBeNull();
  });
});

describe('three hours of browsing', () => {
  async function browseRoute(
    { watchTargets }: Awaited<ReturnType<typeof startStore>>,
    routeId: string
  ): Promise<void> {
    const hideRows = watchTargets(
      [getTarget(routeId, 1), JOINT_TARGET],
      'route'
    );
    await advanceMinutes(10);
    hideRows();
  }

  async function browseForThreeHours() {
    const store = await startStore();
    store.etaFeeds.resetEtas();
    await browseRoute(store, 'kmb-1A-out-1');
    for (let index = 0; index < 17; index += 1) {
      await browseRoute(store, index % 2 ? 'mtrbus-K52-out' : 'ctb-5B-out');
    }
    await advanceMinutes(1);
    return store;
  }

  it('leaves no timer', async () => {
    await browseForThreeHours();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('leaves no ETAs of the routes seen first', async () => {
    const { getArrivals } = await browseForThreeHours();
    expect(getArrivals(TARGET).fetchedAt).toBeNull();
  });
});
