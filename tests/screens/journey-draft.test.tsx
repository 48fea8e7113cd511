import { screen } from 'expo-router/testing-library';

import { createFakeDependencies } from '../../dev/create-fake-dependencies';
import { createTestBundledCatalog } from '../support/create-test-catalog';
import {
  getTapCount,
  longPressStop,
  tapButton,
} from '../support/journey-actions';
import { JOURNEY_NETWORK } from '../support/journey-network';
import { advanceTime, renderApp } from '../support/render-app';

const STOP_B_TO_D = [
  { legs: [{ boardStopId: 'kmb-B', alightStopId: 'kmb-D' }] },
];

async function openRouteDetail() {
  const app = await renderApp({
    initialUrl: '/route/kmb-1-out-1',
    dependencies: createFakeDependencies(
      createTestBundledCatalog(JOURNEY_NETWORK)
    ),
  });
  await advanceTime(500);
  return app;
}

async function chooseAtStop(stopIndex, action) {
  await longPressStop(stopIndex);
  await tapButton(action);
}

it('saves a one-leg journey in at most 6 taps with long presses', async () => {
  const { stores, getPathname } = await openRouteDetail();

  await chooseAtStop(1, 'Board here');
  await chooseAtStop(3, 'Get off here');
  await tapButton('Save');

  expect(stores.journeysStore.getState().journeys).toMatchObject(STOP_B_TO_D);
  expect(getPathname()).toBe('/');
  expect(getTapCount()).toBeLessThanOrEqual(6);
});

it('saves a one-leg journey in at most 6 taps with visible buttons', async () => {
  const { stores } = await openRouteDetail();

  await tapButton(/^Stop 2, kmb-B/);
  await tapButton('Add to journey');
  await tapButton('Board here');
  await tapButton('Choose where to get off');
  await tapButton(/^kmb-D/, 'radio');
  await tapButton('Save');

  expect(stores.journeysStore.getState().journeys).toMatchObject(STOP_B_TO_D);
  expect(getTapCount()).toBeLessThanOrEqual(6);
});

it('offers the routes nearby after a transfer', async () => {
  await openRouteDetail();

  await chooseAtStop(0, 'Board here');
  await chooseAtStop(2, 'Transfer here');

  expect(screen.getByText('Next bus from kmb-C')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Citybus 2 to ctb-I, Walk 140 m' })
  ).toBeOnTheScreen();
});

it('refuses an alight stop before the board stop and keeps the draft', async () => {
  await openRouteDetail();

  await chooseAtStop(2, 'Board here');
  await chooseAtStop(1, 'Get off here');

  expect(screen.getByRole('alert')).toHaveTextContent(/Choose a later stop/);
  expect(screen.getByText('Boarding at kmb-C')).toBeOnTheScreen();
});

it('refuses an alight stop of the opposite direction', async () => {
  await openRouteDetail();
  await chooseAtStop(0, 'Board here');

  await tapButton(/kmb-A2/, 'radio');
  await chooseAtStop(3, 'Get off here');

  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t on the route/);
});

it('removes the bar when the draft is discarded', async () => {
  await openRouteDetail();
  await chooseAtStop(0, 'Board here');

  await tapButton('Discard this journey');

  expect(screen.queryByText(/^Boarding at/)).toBeNull();
});
