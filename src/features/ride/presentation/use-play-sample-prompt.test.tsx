import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../tests/support/render-app';
import { pressButton } from '../../../../tests/support/render-ride';

it('plays the first prompt with the current settings', async () => {
  const { dependencies } = await renderApp({
    initialUrl: '/settings',
    prepare: ({ stores }) =>
      stores.settingsStore
        .getState()
        .updateSettings({ speechLang: 'mandarin', promptStopsBefore: 3 }),
  });

  await pressButton('Play a sample');

  expect(dependencies.speechSynthesizer.utterances).toEqual([
    { text: '请准备下车。还有 3 站到尖沙咀码头。', language: 'mandarin' },
  ]);
});

it('explains a missing voice', async () => {
  const { dependencies } = await renderApp({ initialUrl: '/settings' });
  dependencies.speechSynthesizer.error = 'voiceMissing';

  await pressButton('Play a sample');

  expect(screen.getByText(/no voice for that language/)).toBeOnTheScreen();
});
