import { screen } from 'expo-router/testing-library';

import {
  listJourneyNames,
  renderWithJourneys,
  tapButton,
} from '../support/journey-actions';
import { advanceTime, renderApp } from '../support/render-app';

async function answerDeleteDialog(answer) {
  const app = await renderWithJourneys();
  await tapButton(/^Work,/);
  await tapButton('Delete journey');
  await tapButton(answer);
  return app;
}

it('removes a deleted journey from Home', async () => {
  const { getPathname } = await answerDeleteDialog('Delete');

  expect(getPathname()).toBe('/');
  expect(screen.getByText('Mum’s')).toBeOnTheScreen();
  expect(screen.queryByText('Work')).toBeNull();
});

it('does not bring it back after a restart', async () => {
  const { dependencies } = await answerDeleteDialog('Delete');

  await renderApp({ dependencies });
  await advanceTime(1_000);

  expect(screen.getByText('Mum’s')).toBeOnTheScreen();
  expect(screen.queryByText('Work')).toBeNull();
});

it('keeps the journey if the rider cancels', async () => {
  const { stores } = await answerDeleteDialog('Cancel');

  expect(listJourneyNames(stores)).toContain('Work');
});
