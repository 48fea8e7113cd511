import { createStores } from '@/composition/create-stores';
import { startStores } from '@/composition/store-lifecycle';

import { createRideDependencies, createRider, FIRST_LEG } from './ride-network';

let stopStores;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-13T08:02:00+08:00') });
});

afterEach(() => killApp());

/** Ends the process: storage and running location updates remain. */
export function killApp() {
  stopStores?.();
  stopStores = undefined;
}

/** Starts every store with no view. With earlier `dependencies`, a restart. */
export async function launchApp(dependencies = createRideDependencies()) {
  killApp();
  const stores = createStores(dependencies);
  stopStores = await startStores(stores);
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...dependencies,
    ...stores,
    dependencies,
    stores,
    getRideState: stores.rideStore.getState,
    getStatus: () => stores.rideStore.getState().ride?.status,
    listNotificationTitles: () =>
      dependencies.notifier.notifications.map(({ title }) => title),
    listSpokenTexts: () =>
      dependencies.speechSynthesizer.utterances.map(({ text }) => text),
  };
}

/** Launches the app and starts a ride, with the rider at the board stop. */
export async function startRide({
  legs = [FIRST_LEG],
  dependencies = createRideDependencies(),
} = {}) {
  const app = await launchApp(dependencies);
  app.getRideState().requestRide({ journeyId: 'work', legs });
  await jest.advanceTimersByTimeAsync(0);
  return { ...app, rider: createRider(dependencies.rideLocationProvider) };
}
