import { clearSavedData } from '@/composition/store-lifecycle';
import { UNREADABLE_DATA_NOTICE } from '@/core/notices/storage-notices';
import { HOUR_MS, MINUTE_MS } from '@/core/time/durations';

import {
  createRideDependencies,
  FIRST_LEG,
  SECOND_LEG,
} from '../../../../tests/support/ride-network';
import {
  killApp,
  launchApp,
  startRide,
} from '../../../../tests/support/start-ride-stores';

const STORAGE_KEY = 'ride-session';

describe('a restart mid-ride', () => {
  it('resumes the ride and repeats no prompt', async () => {
    const { dependencies, rider } = await startRide();
    await rider.travelTo(1_220);

    const app = await launchApp(dependencies);
    await rider.travelTo(2_000);

    expect(app.listNotificationTitles()).toEqual([
      'Get ready to get off',
      expect.stringMatching(/^Get off in/),
      'Get off here',
    ]);
  });

  it('gives each prompt once with a restart every 100 m', async () => {
    const { dependencies, rider, listNotificationTitles } = await startRide();
    await rider.travelTo(200);

    for (let northMeters = 300; northMeters <= 2_000; northMeters += 100) {
      await launchApp(dependencies);
      await rider.travelTo(northMeters);
    }

    expect(listNotificationTitles()).toEqual([
      'Get ready to get off',
      expect.stringMatching(/^Get off in/),
      'Get off here',
    ]);
  });

  it('resumes on the second leg after a transfer', async () => {
    const { dependencies, rider } = await startRide({
      legs: [FIRST_LEG, SECOND_LEG],
    });
    await rider.travelTo(2_000);

    const app = await launchApp(dependencies);

    expect(app.getStatus()).toMatchObject({
      phase: 'transfer',
      leg: { routeNumber: '104' },
    });
  });

  it('keeps a correction of the count', async () => {
    const { dependencies, getRideState } = await startRide();
    await getRideState().correctProgress({ type: 'board', stopIndex: 1 });
    await jest.advanceTimersByTimeAsync(1_000);
    await getRideState().correctProgress({ type: 'nextStop' });

    const app = await launchApp(dependencies);

    expect(app.getStatus().remainingStopCount).toBe(3);
  });

  it('ends a ride that is over 3 h old', async () => {
    const { dependencies } = await startRide();
    killApp();
    jest.setSystemTime(Date.now() + 4 * HOUR_MS);

    const app = await launchApp(dependencies);

    expect(app.getStatus().phase).toBe('expired');
    expect(app.rideLocationProvider.isRunning).toBe(false);
  });
});

it('stores a prompt before announcing it', async () => {
  const app = await startRide();
  const storedTexts: string[] = [];
  jest.spyOn(app.haptics, 'playAlert').mockImplementation(async () => {
    storedTexts.push(app.storage.items.get(STORAGE_KEY));
  });

  await app.rider.travelTo(1_300);

  expect(storedTexts).toEqual([expect.stringContaining('0:stopCount')]);
});

it('writes plain progress at most every 15 s', async () => {
  const app = await startRide();
  await app.rider.travelTo(400);
  const setItem = jest.spyOn(app.storage, 'setItem');

  await app.rider.travelTo(1_000);

  expect(setItem.mock.calls.length).toBeLessThanOrEqual(MINUTE_MS / 15_000);
});

describe('full storage', () => {
  it('silences no prompt', async () => {
    const app = await startRide();
    app.storage.isFull = true;

    await app.rider.travelTo(2_000);

    expect(app.listSpokenTexts()).toHaveLength(3);
  });

  it('is reported once in a ride', async () => {
    const app = await startRide();
    const listener = jest.fn();
    app.noticeStore.subscribe(({ notice }) => listener(notice.text));
    app.storage.isFull = true;

    await app.rider.travelTo(1_300);

    expect(listener.mock.calls).toEqual([
      [expect.stringMatching(/^Couldn’t save this ride/)],
    ]);
  });
});

it('reports a corrupt stored ride and starts with none', async () => {
  const dependencies = createRideDependencies();
  dependencies.storage.items.set(STORAGE_KEY, '{"version":1,"value":{"id":');

  const app = await launchApp(dependencies);

  expect(app.getRideState().ride).toBeNull();
  expect(app.noticeStore.getState().notice).toEqual(UNREADABLE_DATA_NOTICE);
});

describe('an ended ride', () => {
  it('does not resume after a restart', async () => {
    const { dependencies, getRideState } = await startRide();
    await getRideState().stopRide();

    const app = await launchApp(dependencies);

    expect(app.getStatus().phase).toBe('cancelled');
    expect(app.rideLocationProvider.isRunning).toBe(false);
  });

  it('is removed from storage when its outcome is dismissed', async () => {
    const app = await startRide();
    await app.rider.travelTo(2_000);

    await app.getRideState().dismissOutcome();

    expect(app.storage.items.has(STORAGE_KEY)).toBe(false);
  });

  it('is dropped when the rider returns an hour later', async () => {
    const app = await startRide();
    app.deviceMonitor.setForeground(false);
    await app.rider.travelTo(2_000);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    app.deviceMonitor.setForeground(true);

    expect(app.getRideState().ride).toBeNull();
  });
});

it('stores nothing more after Clear all saved data', async () => {
  const app = await startRide();
  await app.rider.travelTo(600);

  await clearSavedData(app.stores);
  await app.rider.travelTo(2_000);

  expect(app.storage.items.has(STORAGE_KEY)).toBe(false);
});
