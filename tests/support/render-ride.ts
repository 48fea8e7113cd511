import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from './render-app';
import { createRideDependencies, createRider, FIRST_LEG } from './ride-network';

/** Presses a button, and lets a second pass so that the next press counts. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1_000);
}

/** Renders the app with a saved journey, and the rider at its board stop. */
export async function renderJourney({
  legs = [FIRST_LEG],
  initialUrl = '/',
  dependencies = createRideDependencies(),
} = {}) {
  const app = await renderApp({
    initialUrl,
    dependencies,
    prepare: ({ stores }) =>
      stores.journeysStore
        .getState()
        .saveJourney({ id: 'work', name: 'Work', legs }),
  });
  return { ...app, rider: createRider(dependencies.rideLocationProvider, act) };
}

/** Starts the journey's ride from Home, which opens Active Ride. */
export async function renderRide(options = {}) {
  const app = await renderJourney(options);
  await pressButton(/^Start ride/);
  return app;
}
