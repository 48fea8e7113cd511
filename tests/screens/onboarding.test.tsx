import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeDependencies } from '../../dev/create-fake-dependencies';
import { advanceTime, renderApp } from '../support/render-app';

async function answerOnboarding(buttonName, options = {}) {
  const dependencies = createFakeDependencies();
  dependencies.locationProvider.permission = 'denied';
  const requestPermission = jest.spyOn(
    dependencies.locationProvider,
    'requestPermission'
  );
  const app = await renderApp({ dependencies, isOnboarded: false, ...options });
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await advanceTime(0);
  return { ...app, requestPermission };
}

it('asks the system for location after Allow', async () => {
  const { requestPermission } = await answerOnboarding('Allow');
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('does not ask the system after Not now', async () => {
  const { requestPermission } = await answerOnboarding('Not now');
  expect(requestPermission).not.toHaveBeenCalled();
});

it('leads to Home, which explains that location is off', async () => {
  await answerOnboarding('Not now');
  expect(screen.getByText('Location is off')).toBeOnTheScreen();
});

it('continues to a deep link that opened the first launch', async () => {
  const { getPathname } = await answerOnboarding('Not now', {
    initialUrl: '/route/kmb-1A-out-1',
  });
  expect(getPathname()).toBe('/route/kmb-1A-out-1');
});

it.each([
  ['zh-Hant-HK', '允許'],
  ['zh-Hans-CN', '允许'],
  ['fr-FR', 'Allow'],
])('uses the language of a phone set to %s', async (localeTag, label) => {
  await renderApp({
    dependencies: { ...createFakeDependencies(), localeTag },
    isOnboarded: false,
  });
  expect(screen.getByRole('button', { name: label })).toBeOnTheScreen();
});
