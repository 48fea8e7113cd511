import { screen } from '@testing-library/react-native';

import { renderRide } from '../support/render-ride';

// The route has a stop every 400 m, and the alight stop is at 2,000 m.

it('gives no prompt until two stops before the alight stop', async () => {
  const { dependencies, rider } = await renderRide();

  await rider.travelTo(1_100);

  expect(screen.getByTestId('remaining-stop-count')).toHaveTextContent('3');
  expect(dependencies.speechSynthesizer.utterances).toEqual([]);
  expect(dependencies.notifier.notifications).toEqual([]);
});

it('speaks once and notifies at two stops before the alight stop', async () => {
  const { dependencies, rider } = await renderRide();

  await rider.travelTo(1_200);
  await rider.standStill(30_000);
  await rider.travelTo(1_500);

  expect(dependencies.speechSynthesizer.utterances).toEqual([
    {
      text: 'Get ready to get off. 2 stops to Nelson Street.',
      language: 'english',
    },
  ]);
  expect(dependencies.notifier.notifications).toEqual([
    { title: 'Get ready to get off', body: '2 stops to Nelson Street.' },
  ]);
  expect(screen.getByText('Get ready to get off')).toBeOnTheScreen();
});
