import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeDependencies } from '../../dev/create-fake-dependencies';
import { getRouteNumbers } from '../support/countdown-chips';
import { advanceTime, renderApp } from '../support/render-app';

it('opens a search for a link with a route number', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/route/n21' });
  await advanceTime(0);
  expect(getPathname()).toBe('/search');
  expect(new Set(getRouteNumbers())).toEqual(new Set(['N21']));
});

it('goes back to Home from a linked route', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/route/ctb-N21-out' });
  fireEvent.press(screen.getByLabelText('Back'));
  await advanceTime(0);
  expect(getPathname()).toBe('/');
});

it.each([
  '/route/kmb-0-out-1',
  '/route/__proto__',
  '/route/%E0%A4%A',
  '/route/kmb-0-out-1/map',
  `/route/${'9'.repeat(2_000)}`,
])('says that the route of link %# is not available', async (initialUrl) => {
  await renderApp({ initialUrl });
  expect(screen.getByText('This route isn’t available')).toBeOnTheScreen();
});

it('takes the first value of a repeated parameter', async () => {
  await renderApp({ initialUrl: '/search?query=N21&query=1A' });
  expect(screen.getByTestId('route-search-input').props.value).toBe('N21');
});

it('leads from an unknown path to Home', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/no/such/page' });
  fireEvent.press(screen.getByText('Go to Home'));
  await advanceTime(0);
  expect(getPathname()).toBe('/');
});

it('offers a retry after a screen fails to render', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  const dependencies = createFakeDependencies();
  function MapRenderer() {
    if (isBroken) throw new Error('MapRenderer failed');
    return null;
  }
  await renderApp({
    initialUrl: '/map',
    dependencies: {
      ...dependencies,
      map: { ...dependencies.map, MapRenderer },
    },
  });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isBroken = false;
  fireEvent.press(screen.getByText('Try again'));
  await advanceTime(0);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
