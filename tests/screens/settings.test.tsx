import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createSampleJourneys } from '../../dev/sample-journeys';
import { advanceTime, renderApp } from '../support/render-app';

const openSettings = (options = {}) =>
  renderApp({ initialUrl: '/settings', ...options });

async function pressControl(role, name, pressCount = 1) {
  for (let index = 0; index < pressCount; index += 1) {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime(0);
  }
}

it('keeps a changed threshold after a restart', async () => {
  const { dependencies } = await openSettings();
  await pressControl('button', 'Increase Second prompt');
  await openSettings({ dependencies });
  expect(screen.getByText('350 m')).toBeOnTheScreen();
});

it('keeps the imminent threshold below the tight one', async () => {
  const { stores } = await openSettings();
  await pressControl('button', 'Increase Arriving', 9);
  expect(stores.settingsStore.getState().settings.imminentMin).toBe(6);
  expect(screen.getByLabelText('Decrease Tight')).toBeDisabled();
});

it('turns the voice off', async () => {
  await openSettings();
  await pressControl('switch', 'Voice');
  expect(screen.getByRole('switch', { name: 'Voice' })).not.toBeChecked();
});

it('plays a sample in the chosen speech language', async () => {
  const { dependencies } = await openSettings();
  await pressControl('radio', '廣東話');
  await pressControl('button', 'Play a sample');
  expect(dependencies.speechSynthesizer.utterances).toEqual([
    expect.objectContaining({ language: 'cantonese' }),
  ]);
});

it('changes the interface language at once', async () => {
  await openSettings();
  await pressControl('button', /^Language/);
  await pressControl('radio', '简体中文');
  expect(screen.getByText('下车提醒')).toBeOnTheScreen();
});

it('reports a failed write and keeps the change on screen', async () => {
  const { dependencies } = await openSettings();
  dependencies.storage.isFull = true;
  await pressControl('button', 'Increase First prompt');
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('3 stops')).toBeOnTheScreen();
});

it('reports unreadable settings at launch', async () => {
  const { dependencies } = await openSettings();
  dependencies.storage.items.set('settings', '{"version":1,"value":{}}');
  await openSettings({ dependencies });
  expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
});

it('shows the date of the data in About', async () => {
  await openSettings();
  await pressControl('button', 'About and data sources');
  expect(screen.getAllByText(/^\d{4}-\d\d-\d\d$/)).toHaveLength(5);
});

describe('Clear all saved data', () => {
  async function useEveryFeature() {
    const app = await renderApp({ initialUrl: '/route/kmb-1A-out-1' });
    const { catalogStore, journeysStore, locationStore, rideStore } =
      app.stores;
    const [journey] = createSampleJourneys(catalogStore.getState().catalog);
    await act(async () => {
      await journeysStore.getState().saveJourney(journey);
      await locationStore.getState().setPickedPoint({ lat: 22.3, lng: 114.2 });
      rideStore
        .getState()
        .requestRide({ journeyId: journey.id, legs: journey.legs });
    });
    await advanceTime(90_000);
    act(() => router.navigate('/settings'));
    await pressControl('button', 'Clear all saved data');
    return app;
  }

  it('removes nothing until it is confirmed', async () => {
    const { stores } = await useEveryFeature();
    await pressControl('button', 'Cancel');
    expect(stores.journeysStore.getState().journeys).toHaveLength(1);
  });

  it('leaves only the settings in storage', async () => {
    const { dependencies } = await useEveryFeature();
    await pressControl('button', 'Clear all');
    await advanceTime(120_000);
    expect([...dependencies.storage.items.keys()]).toEqual(['settings']);
  });

  it('stops the ride and its location updates', async () => {
    const { dependencies } = await useEveryFeature();
    expect(dependencies.rideLocationProvider.isRunning).toBe(true);
    await pressControl('button', 'Clear all');
    expect(dependencies.rideLocationProvider.isRunning).toBe(false);
  });
});
