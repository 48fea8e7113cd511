import { screen } from 'expo-router/testing-library';

import {
  buildFirstWorkLeg,
  listJourneyNames,
  pickStop,
  tapButton,
  typeText,
} from '../support/journey-actions';
import { renderApp } from '../support/render-app';

async function startSavingFarTransfer() {
  const app = await renderApp();
  await buildFirstWorkLeg();
  await pickStop('Board at another stop', 'Poplar Street');
  await tapButton(/281A to Kwong Yuen/);
  await tapButton('Save journey');
  return app;
}

it('warns about stops 900 m apart before it saves', async () => {
  const { stores } = await startSavingFarTransfer();

  expect(screen.getByText(/^The stops are 9\d0 m apart$/)).toBeOnTheScreen();
  expect(listJourneyNames(stores)).toEqual([]);
});

it('saves the journey if the rider accepts the walk', async () => {
  const { stores } = await startSavingFarTransfer();

  await typeText('Name', 'School');
  await tapButton('Save anyway');

  expect(listJourneyNames(stores)).toEqual(['School']);
});
