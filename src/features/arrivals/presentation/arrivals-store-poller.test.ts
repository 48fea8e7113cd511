import { createFakeEtaFeeds } from '../../../../dev/eta-feeds.fake';
import {
  ARRIVALS_NETWORK,
  arrivalsCatalog,
  getTarget,
} from '../../../../tests/support/arrivals-network';
import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import { startArrivalsStore } from '../../../../tests/support/start-arrivals-store';
import type { EtaScope } from '../domain/eta-feed';
import type { ArrivalTarget } from '../domain/models';
import { MIN_VISIBLE_DURATION_MS } from './arrivals-store-poller';

const KMB_TARGET = getTarget('kmb-1A-out-1', 2);
const CITYBUS_TARGET = getTarget('ctb-5B-out', 2);

const advanceSeconds = (seconds: number) =>
  jest.advanceTimersByTimeAsync(seconds * 1_000);

async function startPolling() {
  const etaFeeds = createFakeEtaFeeds();
  const store = await startArrivalsStore({
    catalog: arrivalsCatalog,
    etaFeeds,
  });
  return {
    ...store,
    etaFeeds,
    showRows: async (targets: ArrivalTarget[], scope: EtaScope = 'stop') => {
      const hideRows = store.watchTargets(targets, scope);
      await jest.advanceTimersByTimeAsync(MIN_VISIBLE_DURATION_MS + 1);
      return hideRows;
    },
    getRequestKeys: () => etaFeeds.requests.map(({ key }) => key),
    /** Returns each request's time in seconds after the first request. */
    getRequestSeconds: (feedId = 'kmb') =>
      etaFeeds.requests
        .filter((request) => request.feedId === feedId)
        .map(({ sentAtMs }) =>
          Math.round((sentAtMs - etaFeeds.requests[0].sentAtMs) / 1_000)
        ),
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-04T11:00:00+08:00') });
});

describe('polling', () => {
  it('requests a visible row every 30 s', async () => {
    const { showRows, getRequestSeconds } = await startPolling();
    await showRows([KMB_TARGET]);
    await advanceSeconds(100);
    expect(getRequestSeconds()).toEqual([0, 30, 60, 90]);
  });

  it('shares one request among the rows of a stop', async () => {
    const { showRows, getRequestKeys } = await startPolling();
    await showRows([KMB_TARGET, getTarget('kmb-2-out-1', 2)]);
    expect(getRequestKeys()).toEqual(['kmb/stop/C']);
  });

  it('sends one request per 30 s for a whole MTR Bus route', async () => {
    const { showRows, getRequestKeys } = await startPolling();
    const stopIndexes = [0, 1, 2, 3, 4, 5];
    await showRows(
      stopIndexes.map((index) => getTarget('mtrbus-K52-out', index)),
      'route'
    );
    await advanceSeconds(299);
    expect(getRequestKeys()).toEqual(Array(10).fill('mtrbus/route/K52'));
  });

  it('requests the first rows of a screen without delay', async () => {
    const { watchTargets, getRequestKeys } = await startPolling();
    watchTargets([KMB_TARGET], 'stop');
    await advanceSeconds(0.005);
    watchTargets([CITYBUS_TARGET], 'stop');
    await advanceSeconds(0.005);
    expect(getRequestKeys()).toHaveLength(2);
  });

  it('requests the first rows of the next screen without delay', async () => {
    const { showRows, watchTargets, getRequestKeys } = await startPolling();
    const hideRows = await showRows([KMB_TARGET]);
    hideRows();
    watchTargets([CITYBUS_TARGET], 'stop');
    await advanceSeconds(0.005);
    expect(getRequestKeys()).toHaveLength(2);
  });

  it('sends nothing for rows that pass in a fling', async () => {
    const { showRows, watchTargets, getRequestKeys } = await startPolling();
    let hideRows = await showRows([KMB_TARGET]);
    for (const stopIndex of [0, 1, 2, 3, 4]) {
      const hideEnteringRow = watchTargets(
        [getTarget('ctb-5B-out', stopIndex)],
        'stop'
      );
      hideRows();
      hideRows = hideEnteringRow;
      await advanceSeconds(0.2);
    }
    hideRows();
    await advanceSeconds(60);
    expect(getRequestKeys()).toEqual(['kmb/stop/C']);
  });

  it('stops requesting a row that has left the viewport', async () => {
    const { showRows, getRequestSeconds } = await startPolling();
    await showRows([CITYBUS_TARGET]);
    const hideRows = await showRows([KMB_TARGET]);
    hideRows();
    await advanceSeconds(100);
    expect(getRequestSeconds()).toHaveLength(1);
  });

  it('sends nothing for a row that returns within 30 s', async () => {
    const { showRows, getRequestSeconds } = await startPolling();
    (await showRows([KMB_TARGET]))();
    await advanceSeconds(10);
    await showRows([KMB_TARGET]);
    await advanceSeconds(25);
    expect(getRequestSeconds()).toEqual([0, 30]);
  });

  it('answers a leg from the reply for its route', async () => {
    const { showRows, fetchArrivals, getRequestKeys } = await startPolling();
    await showRows([KMB_TARGET], 'route');
    const { etas } = await fetchArrivals(getTarget('kmb-1A-in-1', 4));
    expect(etas).toHaveLength(3);
    expect(getRequestKeys()).toEqual(['kmb/route/1A/1']);
  });

  it('pauses in the background and requests at once on return', async () => {
    const { showRows, device, getRequestSeconds } = await startPolling();
    await showRows([KMB_TARGET]);
    device.setForeground(false);
    await advanceSeconds(600);
    device.setForeground(true);
    await advanceSeconds(1);
    expect(getRequestSeconds()).toEqual([0, 600]);
  });

  it('sends nothing while offline', async () => {
    const { showRows, device, getRequestKeys } = await startPolling();
    device.setOnline(false);
    await showRows([KMB_TARGET]);
    await advanceSeconds(300);
    expect(getRequestKeys()).toEqual([]);
  });

  it('requests a row once a catalog refresh adds its route', async () => {
    const { showRows, catalogStore, getRequestKeys } = await startPolling();
    catalogStore.setState({
      catalog: createTestCatalog({ stops: ARRIVALS_NETWORK.stops, routes: [] }),
    });
    await showRows([KMB_TARGET]);
    catalogStore.setState({ catalog: arrivalsCatalog });
    await advanceSeconds(1);
    expect(getRequestKeys()).toEqual(['kmb/stop/C']);
  });

  it('keeps the interval after the clock is set back', async () => {
    const { showRows, getRequestKeys } = await startPolling();
    await showRows([KMB_TARGET]);
    jest.setSystemTime(Date.now() - 7_200_000);
    await advanceSeconds(61);
    expect(getRequestKeys()).toHaveLength(3);
  });

  it('leaves no timer after it stops', async () => {
    const { showRows, stop } = await startPolling();
    await showRows([KMB_TARGET]);
    stop();
    await advanceSeconds(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('backoff', () => {
  it('retries after 30, 60, then every 120 s', async () => {
    const { showRows, etaFeeds, getRequestSeconds } = await startPolling();
    etaFeeds.setMode('unreachable');
    await showRows([KMB_TARGET]);
    await advanceSeconds(340);
    expect(getRequestSeconds()).toEqual([0, 30, 90, 210, 330]);
  });

  it('counts the delay from the end of an 8 s timeout', async () => {
    const { showRows, etaFeeds, getRequestSeconds } = await startPolling();
    etaFeeds.setMode('slow');
    await showRows([KMB_TARGET]);
    await advanceSeconds(110);
    expect(getRequestSeconds()).toEqual([0, 38, 106]);
  });

  it('counts the concurrent failures of one poll once', async () => {
    const { showRows, etaFeeds, getRequestSeconds } = await startPolling();
    etaFeeds.setMode('refusing');
    await showRows([KMB_TARGET, getTarget('kmb-1A-out-1', 3)]);
    await advanceSeconds(100);
    expect(getRequestSeconds()).toEqual([0, 0, 30, 30, 90, 90]);
  });

  it('keeps polling the other feeds', async () => {
    const { showRows, etaFeeds, getRequestSeconds } = await startPolling();
    etaFeeds.setMode('unreachable', 'ctb');
    await showRows([KMB_TARGET, CITYBUS_TARGET]);
    await advanceSeconds(100);
    expect(getRequestSeconds('kmb')).toEqual([0, 30, 60, 90]);
  });

  it('holds back a new row of the failing feed', async () => {
    const { showRows, etaFeeds, getRequestKeys, getArrivals } =
      await startPolling();
    const newTarget = getTarget('kmb-1A-out-1', 4);
    etaFeeds.setMode('refusing');
    await showRows([KMB_TARGET]);
    await showRows([newTarget]);
    expect(getRequestKeys()).toEqual(['kmb/stop/C']);
    expect(getArrivals(newTarget).status).toBe('unavailable');
  });

  it('drops the queued minibus requests after a refusal', async () => {
    const { showRows, etaFeeds, getRequestKeys } = await startPolling();
    etaFeeds.setMode('refusing');
    await showRows(
      [0, 1, 2, 3, 4].map((index) => getTarget('gmb-2001-1', index))
    );
    expect(getRequestKeys()).toEqual(['gmb/stop/1', 'gmb/stop/2']);
  });

  it('returns to the 30 s interval after a success', async () => {
    const { showRows, etaFeeds, getRequestSeconds } = await startPolling();
    etaFeeds.setMode('unreachable');
    await showRows([KMB_TARGET]);
    await advanceSeconds(40);
    etaFeeds.setMode('normal');
    await advanceSeconds(115);
    expect(getRequestSeconds()).toEqual([0, 30, 90, 120, 150]);
  });

  it.each(['setOnline', 'setForeground'] as const)(
    'retries at once and restarts at 30 s after %s(true)',
    async (method) => {
      const { showRows, etaFeeds, device, getRequestSeconds } =
        await startPolling();
      etaFeeds.setMode('unreachable');
      await showRows([KMB_TARGET]);
      await advanceSeconds(100);
      device[method](false);
      device[method](true);
      await advanceSeconds(35);
      expect(getRequestSeconds()).toEqual([0, 30, 90, 100, 130]);
    }
  );

  it('limits the retries on a network that flaps every second', async () => {
    const { showRows, etaFeeds, device, getRequestKeys } = await startPolling();
    etaFeeds.setMode('unreachable');
    await showRows([KMB_TARGET]);
    for (let second = 1; second <= 120; second += 1) {
      device.setOnline(second % 2 === 0);
      await advanceSeconds(1);
    }
    expect(getRequestKeys().length).toBeLessThanOrEqual(5);
  });
});

describe('refreshVisible', () => {
  it('retries during the backoff', async () => {
    const { showRows, etaFeeds, refreshVisible, getArrivals } =
      await startPolling();
    etaFeeds.setMode('refusing');
    await showRows([KMB_TARGET]);
    etaFeeds.setMode('normal');
    await refreshVisible();
    expect(getArrivals(KMB_TARGET).status).toBe('loaded');
  });

  it('sends one request for a double tap', async () => {
    const { showRows, refreshVisible, getRequestKeys } = await startPolling();
    await showRows([KMB_TARGET]);
    await refreshVisible();
    await refreshVisible();
    expect(getRequestKeys()).toHaveLength(2);
  });
});

describe('fetchArrivals', () => {
  it('requests once per 30 s in the background', async () => {
    const { device, fetchArrivals, getRequestSeconds } = await startPolling();
    device.setForeground(false);
    for (let callCount = 0; callCount < 14; callCount += 1) {
      await fetchArrivals(KMB_TARGET);
      await advanceSeconds(5);
    }
    expect(getRequestSeconds()).toEqual([0, 30, 60]);
  });

  it('honours the backoff', async () => {
    const { etaFeeds, fetchArrivals, getRequestSeconds } = await startPolling();
    etaFeeds.setMode('unreachable');
    for (let callCount = 0; callCount < 20; callCount += 1) {
      await fetchArrivals(KMB_TARGET);
      await advanceSeconds(5);
    }
    expect(getRequestSeconds()).toEqual([0, 30, 90]);
  });
});
