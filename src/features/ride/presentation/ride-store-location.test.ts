import { clearSavedData } from '@/composition/store-lifecycle';
import { HOUR_MS, MINUTE_MS } from '@/core/time/durations';

import { createRideDependencies } from '../../../../tests/support/ride-network';
import {
  killApp,
  launchApp,
  startRide,
} from '../../../../tests/support/start-ride-stores';

function startRideWithoutLocation() {
  const dependencies = createRideDependencies();
  dependencies.locationProvider.permission = 'denied';
  return startRide({ dependencies });
}

describe('location updates', () => {
  it('start with a service notification in the interface language', async () => {
    const dependencies = { ...createRideDependencies(), localeTag: 'zh-HK' };

    const app = await startRide({ dependencies });

    expect(app.rideLocationProvider).toMatchObject({
      isRunning: true,
      serviceNotification: { title: '行程進行中' },
    });
  });

  it('go on in the background', async () => {
    const app = await startRide();

    app.deviceMonitor.setForeground(false);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(app.rideLocationProvider.isRunning).toBe(true);
  });

  it.each([
    ['the arrival', (app) => app.rider.travelTo(2_000)],
    ['Stop ride', (app) => app.getRideState().stopRide()],
    ['Clear all saved data', (app) => clearSavedData(app.stores)],
    ['the 3 h limit', () => jest.advanceTimersByTimeAsync(3 * HOUR_MS)],
  ])('stop on %s', async (_, endRide) => {
    const app = await startRide();

    await endRide(app);

    expect(app.rideLocationProvider.isRunning).toBe(false);
  });

  it('stop when the ride is stopped while they are starting', async () => {
    const dependencies = createRideDependencies();
    const provider = dependencies.rideLocationProvider;
    const { startUpdates } = provider;
    jest.spyOn(provider, 'startUpdates').mockImplementation(async (content) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      return startUpdates(content);
    });
    const app = await startRide({ dependencies });

    void app.getRideState().stopRide();
    await jest.advanceTimersByTimeAsync(500);

    expect(provider.isRunning).toBe(false);
  });

  it('stop at a background launch that finds no ride', async () => {
    const dependencies = createRideDependencies();
    dependencies.rideLocationProvider.isRunning = true;
    dependencies.deviceMonitor.setForeground(false);

    await launchApp(dependencies);

    expect(dependencies.rideLocationProvider.isRunning).toBe(false);
  });

  it('drive the stored ride after a background launch', async () => {
    const { dependencies, rider } = await startRide();
    await rider.travelTo(600);
    killApp();
    dependencies.deviceMonitor.setForeground(false);
    dependencies.rideLocationProvider.startError = 'unavailable';

    const app = await launchApp(dependencies);
    await rider.travelTo(1_300);

    expect(app.listNotificationTitles()).toEqual(['Get ready to get off']);
  });

  it('start when the permission is granted mid-ride', async () => {
    const app = await startRideWithoutLocation();

    app.locationProvider.permission = 'granted';
    await app.locationStore.getState().requestPermission();
    await jest.advanceTimersByTimeAsync(0);

    expect(app.rideLocationProvider.isRunning).toBe(true);
  });

  it('are tried again when the rider returns to the app', async () => {
    const dependencies = createRideDependencies();
    dependencies.rideLocationProvider.startError = 'imprecise';
    const app = await startRide({ dependencies });
    expect(app.getRideState().locationError).toBe('imprecise');

    app.deviceMonitor.setForeground(false);
    app.rideLocationProvider.startError = null;
    app.deviceMonitor.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getRideState().locationError).toBeNull();
  });
});

describe('a permission revoked mid-ride', () => {
  it('is noticed when the rider returns to the app', async () => {
    const app = await startRide();

    app.deviceMonitor.setForeground(false);
    app.locationProvider.permission = 'blocked';
    app.deviceMonitor.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getRideState().locationError).toBe('unavailable');
    expect(app.rideLocationProvider.isRunning).toBe(false);
  });

  it('leaves the estimate to give the stop-count prompt', async () => {
    const app = await startRide();
    await app.rider.travelTo(600);

    await app.rideLocationProvider.revokePermission();
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

    expect(app.listSpokenTexts()).toEqual([
      'Get ready to get off. About 2 stops to Nelson Street.',
    ]);
  });
});

describe('the screen', () => {
  it('can turn off during a ride with location', async () => {
    const app = await startRide();

    expect(app.wakeLock.isHeld).toBe(false);
  });

  it('stays on during a ride without location', async () => {
    const app = await startRideWithoutLocation();

    expect(app.wakeLock.isHeld).toBe(true);
  });

  it('can turn off after a ride without location', async () => {
    const app = await startRideWithoutLocation();

    await app.getRideState().stopRide();

    expect(app.wakeLock.isHeld).toBe(false);
  });
});
