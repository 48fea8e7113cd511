import { screen } from 'expo-router/testing-library';

import {
  buildFirstWorkLeg,
  fixWorkBuses,
  getTapCount,
  saveAs,
  tapButton,
} from '../support/journey-actions';
import { renderApp } from '../support/render-app';

async function buildWorkJourney() {
  const app = await renderApp({ prepare: fixWorkBuses });
  await buildFirstWorkLeg();
  await tapButton(/104 to Kennedy Town/);
  return app;
}

it('estimates the transfer and the arrival in the builder', async () => {
  await buildWorkJourney();

  expect(screen.getByText('Arrive about 8:26')).toBeOnTheScreen();
  expect(screen.getByText('Walk 150 m')).toBeOnTheScreen();
  expect(screen.getByText(/^Arrive about 8:5\d$/)).toBeOnTheScreen();
});

it('shows the saved journey on Home with its transfer estimate', async () => {
  const { getPathname } = await buildWorkJourney();

  await saveAs('Work');

  expect(getPathname()).toBe('/');
  expect(
    screen.getByRole('button', { name: /^Work, 1A, 104/ })
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Change at Nelson Street, Mong Kok, about 8:26')
  ).toBeOnTheScreen();
});

it('gives no distance warning for stops 150 m apart', async () => {
  await buildWorkJourney();

  await tapButton('Save journey');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(screen.queryByText(/apart/)).toBeNull();
});

it('takes at most 12 taps from Home', async () => {
  const { stores } = await buildWorkJourney();

  await saveAs('Work');

  expect(stores.journeysStore.getState().journeys[0].legs).toHaveLength(2);
  expect(getTapCount()).toBeLessThanOrEqual(12);
});
