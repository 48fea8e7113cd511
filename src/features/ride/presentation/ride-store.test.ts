import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time/durations';

import { getTestPosition } from '../../../../tests/support/create-test-catalog';
import {
  createRideDependencies,
  FIRST_LEG,
  SECOND_LEG,
} from '../../../../tests/support/ride-network';
import {
  launchApp,
  startRide,
} from '../../../../tests/support/start-ride-stores';

const OTHER_REQUEST = { journeyId: 'gym', legs: [{ ...SECOND_LEG, index: 0 }] };

async function rideBothLegs(app) {
  await app.rider.travelTo(2_000);
  await app.rider.travelTo(2_000, 140);
  await app.rider.standStill(2 * MINUTE_MS);
  await app.rider.travelTo(2_000, 1_340);
}

describe('a ride with no view mounted', () => {
  it('prompts twice on each leg, at the transfer and at the arrival', async () => {
    const app = await startRide({ legs: [FIRST_LEG, SECOND_LEG] });
    app.deviceMonitor.setForeground(false);

    await rideBothLegs(app);

    expect(app.listSpokenTexts()).toEqual([
      'Get ready to get off. 2 stops to Nelson Street.',
      expect.stringMatching(/^Get off in \d+ metres. Your stop is Nelson/),
      expect.stringMatching(/^Get off here to change.* Walk 140 metres to/),
      'Get ready to get off. 2 stops to The Landmark.',
      expect.stringMatching(/^Get off in \d+ metres. Your stop is The Land/),
      'Get off here. You’ve arrived at The Landmark.',
    ]);
  });

  it('says at a transfer when the next bus comes', async () => {
    const app = await startRide({ legs: [FIRST_LEG, SECOND_LEG] });
    app.deviceMonitor.setForeground(false);

    await app.rider.travelTo(2_000);

    expect(app.listSpokenTexts().at(-1)).toMatch(
      /The next one is in about \d+ minutes\.$/
    );
  });

  it('announces a transfer without the next bus when the feed fails', async () => {
    const app = await startRide({ legs: [FIRST_LEG, SECOND_LEG] });
    app.etaFeeds.setMode('unreachable');

    await app.rider.travelTo(2_000);

    expect(app.listSpokenTexts().at(-1)).toMatch(/for route 1-0-4\.$/);
  });

  it('records the ride time of each leg', async () => {
    const app = await startRide({ legs: [FIRST_LEG, SECOND_LEG] });

    await rideBothLegs(app);

    const { history } = app.rideHistoryStore.getState();
    expect(history.map(({ rideMinutes }) => rideMinutes)).toEqual([
      [expect.closeTo(3.2, 0)],
      [expect.closeTo(1.9, 0)],
    ]);
  });

  it('announces only the last prompt of a batch of fixes', async () => {
    const app = await startRide();
    await app.rider.travelTo(1_000);

    await app.rideLocationProvider.pushFixes(
      Array.from({ length: 8 }, (_, index) => ({
        ...getTestPosition(1_100 + index * 100),
        accuracyMeters: 10,
        timestampMs: Date.now() + (index + 1) * 10 * SECOND_MS,
      }))
    );

    expect(app.listNotificationTitles()).toEqual([
      expect.stringMatching(/^Get off in/),
    ]);
  });
});

describe('the channels of a prompt', () => {
  it('vibrates and notifies with the voice off', async () => {
    const app = await startRide();
    const playAlert = jest.spyOn(app.haptics, 'playAlert');
    await app.settingsStore.getState().updateSettings({ voiceOn: false });

    await app.rider.travelTo(1_300);

    expect(app.listSpokenTexts()).toEqual([]);
    expect(playAlert).toHaveBeenCalledTimes(1);
    expect(app.listNotificationTitles()).toEqual(['Get ready to get off']);
  });

  it('speaks without notification permission', async () => {
    const dependencies = createRideDependencies();
    dependencies.notifier.isAllowed = false;
    const app = await startRide({ dependencies });

    await app.rider.travelTo(1_300);

    expect(app.listSpokenTexts()).toHaveLength(1);
  });

  it('notifies when the speech fails', async () => {
    const app = await startRide();
    app.speechSynthesizer.error = 'speechFailed';

    await app.rider.travelTo(1_300);

    expect(app.listNotificationTitles()).toEqual(['Get ready to get off']);
  });

  it('notifies while the speech is still playing', async () => {
    const app = await startRide();
    await app.rider.travelTo(1_100);
    jest
      .spyOn(app.speechSynthesizer, 'speak')
      .mockReturnValue(new Promise(() => {}));

    void app.getRideState().correctProgress({ type: 'nextStop' });
    await jest.advanceTimersByTimeAsync(0);

    expect(app.listNotificationTitles()).toEqual(['Get ready to get off']);
  });

  it('speaks the speech language and notifies in the interface language', async () => {
    const app = await startRide();
    await app.settingsStore
      .getState()
      .updateSettings({ speechLang: 'cantonese' });

    await app.rider.travelTo(1_300);

    expect(app.speechSynthesizer.utterances).toEqual([
      { text: '準備落車。仲有兩個站就到奶路臣街。', language: 'cantonese' },
    ]);
    expect(app.listNotificationTitles()).toEqual(['Get ready to get off']);
  });

  it('interrupts the speech when the voice is turned off', async () => {
    const app = await startRide();

    await app.settingsStore.getState().updateSettings({ voiceOn: false });

    expect(app.speechSynthesizer.stopCount).toBe(1);
  });
});

describe('starting a ride', () => {
  it('asks for notification permission then, and not at launch', async () => {
    const app = await launchApp();
    expect(app.notifier.requestCount).toBe(0);

    app.getRideState().requestRide(OTHER_REQUEST);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.notifier.requestCount).toBe(1);
  });

  it('reports a missing voice before the first prompt', async () => {
    const dependencies = createRideDependencies();
    dependencies.speechSynthesizer.error = 'voiceMissing';

    const app = await startRide({ dependencies });

    expect(app.getRideState().speechError).toBe('voiceMissing');
  });

  it('keeps the running ride when it is requested again', async () => {
    const app = await startRide();
    const { id } = app.getRideState().ride.session;

    app.getRideState().requestRide({ journeyId: 'work', legs: [FIRST_LEG] });

    expect(app.getRideState()).toMatchObject({
      ride: { session: { id } },
      pendingRequest: null,
    });
  });

  it('leaves the running ride alone until another one is confirmed', async () => {
    const app = await startRide();

    const hasStarted = app.getRideState().requestRide(OTHER_REQUEST);

    expect(hasStarted).toBe(false);
    expect(app.getStatus().leg.routeNumber).toBe('1A');
  });

  it('starts one ride for a double tap on the confirmation', async () => {
    const app = await startRide();
    app.getRideState().requestRide(OTHER_REQUEST);

    app.getRideState().confirmRequest();
    const { session } = app.getRideState().ride;
    app.getRideState().confirmRequest();

    expect(session.journeyId).toBe('gym');
    expect(app.getRideState().ride.session).toBe(session);
  });
});

describe('correcting the count', () => {
  it('moves one stop for a double tap', async () => {
    const app = await startRide();
    await app.getRideState().correctProgress({ type: 'board' });
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    await app.getRideState().correctProgress({ type: 'nextStop' });
    await jest.advanceTimersByTimeAsync(200);
    await app.getRideState().correctProgress({ type: 'nextStop' });

    expect(app.getStatus().remainingStopCount).toBe(4);
  });
});

describe('the 3 h limit', () => {
  it('notifies the rider without speaking', async () => {
    const app = await startRide();

    await jest.advanceTimersByTimeAsync(3 * HOUR_MS);

    expect(app.listNotificationTitles()).toEqual(['Your ride has ended']);
    expect(app.listSpokenTexts()).toEqual([]);
  });

  it('is reached through a fix when no timer runs', async () => {
    const app = await startRide();

    jest.setSystemTime(Date.now() + 3 * HOUR_MS);
    await app.rideLocationProvider.pushFixes([
      { ...getTestPosition(0), accuracyMeters: 10, timestampMs: Date.now() },
    ]);

    expect(app.getStatus().phase).toBe('expired');
  });

  it('leaves no timer behind', async () => {
    const app = await launchApp();
    app.deviceMonitor.setForeground(false);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    const idleTimerCount = jest.getTimerCount();

    app.getRideState().requestRide(OTHER_REQUEST);
    await jest.advanceTimersByTimeAsync(3 * HOUR_MS + MINUTE_MS);

    expect(jest.getTimerCount()).toBe(idleTimerCount);
  });
});

it('still prompts after the clock is set back mid-ride', async () => {
  const app = await startRide();
  await app.rider.travelTo(600);

  jest.setSystemTime(Date.now() - HOUR_MS);
  await app.rider.travelTo(1_300);

  expect(app.listNotificationTitles()).toEqual(['Get ready to get off']);
});
