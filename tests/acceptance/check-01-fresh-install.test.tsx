import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, renderApp } from '../support/render-app';

async function allowLocationOnFirstLaunch() {
  const app = await renderApp({ isOnboarded: false });
  fireEvent.press(screen.getByRole('button', { name: 'Allow' }));
  await advanceTime(0);
  await advanceTime(1_000);
  return app;
}

it('shows the empty state on Home after location is allowed', async () => {
  await allowLocationOnFirstLaunch();

  expect(screen.getByText('Save your daily trip')).toBeOnTheScreen();
  expect(screen.getByText('Search a route')).toBeOnTheScreen();
  expect(screen.getByText('Find nearby')).toBeOnTheScreen();
});

it('lists a stop with countdowns on Nearby', async () => {
  const { getPathname } = await allowLocationOnFirstLaunch();

  fireEvent.press(screen.getByText('Find nearby'));
  await advanceTime(1_000);

  expect(getPathname()).toBe('/nearby');
  expect(screen.getByText('Within 400 m of you')).toBeOnTheScreen();
  expect(screen.getAllByText(/Nelson Street/)).not.toHaveLength(0);
  expect(screen.getAllByTestId('countdown-chip')).not.toHaveLength(0);
});

it('does not show onboarding again after a restart', async () => {
  const { dependencies } = await allowLocationOnFirstLaunch();

  await renderApp({ dependencies, isOnboarded: false });

  expect(screen.getByText('Save your daily trip')).toBeOnTheScreen();
});
