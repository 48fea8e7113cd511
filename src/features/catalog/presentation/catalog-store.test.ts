import { createDeviceStore } from '@/core/device/device-store';
import { createClockStore } from '@/core/time/clock-store';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time/durations';

import { createFakeDeviceMonitor } from '../../../../dev/device-monitor.fake';
import {
  buildGeneratedFiles,
  createInstallation,
} from '../../../../tests/support/catalog-installation';
import {
  BUILD_TIME_MS,
  createFeedHost,
} from '../../../../tests/support/feed-host';
import {
  createFeedRoute,
  mergeFeedRoutes,
} from '../../../../tests/support/feed-network';
import { createCatalogStore } from './catalog-store';

const LAUNCH_TIME_MS = BUILD_TIME_MS + 8 * DAY_MS;
const REFRESH_DURATION_MS = 4 * SECOND_MS;

beforeEach(() => jest.useFakeTimers({ now: LAUNCH_TIME_MS }));
afterEach(() => jest.useRealTimers());

/** Launches the app with an 8-day-old bundled catalog, or with none. */
async function launchStore({ isBundled = true } = {}) {
  const host = createFeedHost();
  const files = isBundled ? await buildGeneratedFiles(host) : {};
  const device = createFakeDeviceMonitor();
  const deviceStore = createDeviceStore(device);
  const { getState } = createCatalogStore({
    catalogRepository: createInstallation(host, files).createRepository(),
    clockStore: createClockStore(deviceStore),
    deviceStore,
  });
  deviceStore.getState().start();
  await getState().load();
  const stop = getState().start();
  const getKmbAttemptCount = () =>
    host.urls.filter((url) => url === 'kmb/route/').length;
  return { host, device, getState, stop, getKmbAttemptCount };
}

it('sends nothing while the first screen loads', async () => {
  const { host } = await launchStore();
  await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
  expect(host.urls).toEqual([]);
});

it('publishes the refreshed catalog', async () => {
  const { host, getState } = await launchStore();
  host.serveRoutes(
    mergeFeedRoutes(createFeedRoute('kmb:N1:O:1', ['11', '12']))
  );
  await jest.advanceTimersByTimeAsync(REFRESH_DURATION_MS);
  expect(getState().catalog.getRoute('kmb-N1-out-1')).toBeDefined();
  expect(getState().refreshStatus).toBe('idle');
});

it('refreshes once a day', async () => {
  const { getKmbAttemptCount } = await launchStore();
  await jest.advanceTimersByTimeAsync(DAY_MS);
  expect(getKmbAttemptCount()).toBe(2);
});

it('keeps the old catalog and its date while a refresh stalls', async () => {
  const { host, getState } = await launchStore();
  const { catalog } = getState();
  host.editors.set(/./, () => new Promise(() => {}));
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(getState().catalog).toBe(catalog);
  expect(catalog.fetchedAtByFeed.kmb).toBe('2027-01-04T04:00:00.000Z');
  expect(host.urls).toHaveLength(4);
});

it('names the feeds that a phone cannot fetch when nothing is bundled', async () => {
  const { getState } = await launchStore({ isBundled: false });
  expect(getState().missingFeedIds).toEqual(['kmb', 'ctb', 'mtrbus', 'gmb']);
  await jest.advanceTimersByTimeAsync(REFRESH_DURATION_MS);
  expect(getState().missingFeedIds).toEqual(['ctb', 'gmb']);
});

it('waits for the network before it refreshes', async () => {
  const { device, getKmbAttemptCount } = await launchStore();
  device.setOnline(false);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(getKmbAttemptCount()).toBe(0);
  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(REFRESH_DURATION_MS);
  expect(getKmbAttemptCount()).toBe(1);
});

it('pauses a refresh in the background and continues it on return', async () => {
  const { host, device, getState } = await launchStore();
  host.editors.set('kmb/route/', (text) => {
    device.setForeground(false);
    return text;
  });
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(host.urls).not.toContain('kmb/stop');
  device.setForeground(true);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(host.urls).toContain('kmb/stop');
  expect(getState().refreshStatus).toBe('idle');
});

it('backs off from a failing feed, however often the network returns', async () => {
  const { host, device, getKmbAttemptCount } = await launchStore();
  host.editors.set(/^kmb/, () => ({ kind: 'network' }));
  for (let elapsedMs = 0; elapsedMs < HOUR_MS; elapsedMs += 10 * SECOND_MS) {
    device.setOnline(false);
    device.setOnline(true);
    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
  }
  expect(getKmbAttemptCount()).toBe(4);
});

it('reports a failure until a manual retry succeeds', async () => {
  const { host, getState } = await launchStore();
  host.editors.set(/^kmb/, () => ({ kind: 'status' }));
  await jest.advanceTimersByTimeAsync(REFRESH_DURATION_MS);
  expect(getState().refreshStatus).toBe('failed');
  host.editors.clear();
  void getState().retryRefresh();
  expect(getState().refreshStatus).toBe('refreshing');
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(getState().refreshStatus).toBe('idle');
});

it('runs one refresh for a double tap on retry', async () => {
  const { host, getState, getKmbAttemptCount } = await launchStore();
  host.editors.set(/^kmb/, () => ({ kind: 'status' }));
  void getState().retryRefresh();
  void getState().retryRefresh();
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(getKmbAttemptCount()).toBe(1);
});

it('includes the saved routes in a refresh', async () => {
  const { host, getState } = await launchStore();
  getState().setSavedRouteIds(['ctb-20-out']);
  await jest.advanceTimersByTimeAsync(REFRESH_DURATION_MS);
  expect(host.urls).toContain('ctb/route-stop/CTB/20/outbound');
});

it('publishes a route that was refreshed on opening', async () => {
  const { host, getState } = await launchStore();
  host.serveRoutes(
    mergeFeedRoutes(createFeedRoute('ctb:20:O:1', ['201', '202']))
  );
  void getState().refreshRoute('ctb-20-out');
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(getState().catalog.getRoute('ctb-20-out')?.stopIds).toHaveLength(2);
});

it('leaves no timer after it is stopped', async () => {
  const { stop } = await launchStore();
  await jest.advanceTimersByTimeAsync(REFRESH_DURATION_MS);
  stop();
  expect(jest.getTimerCount()).toBe(0);
});
