import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getRouteNumbers } from '../support/countdown-chips';
import { advanceTime, renderApp } from '../support/render-app';

async function typeQuery(query) {
  fireEvent.changeText(screen.getByTestId('route-search-input'), query);
  await advanceTime(0);
}

async function searchFor(query) {
  await renderApp({ initialUrl: '/search' });
  await typeQuery(query);
}

const getQuery = () => screen.getByTestId('route-search-input').props.value;

it.each(['N21', 'n21', ' n 21 ', 'Ｎ２１', 'ｎ２１\u3000'])(
  'finds N21 from "%s"',
  async (query) => {
    await searchFor(query);
    expect(new Set(getRouteNumbers())).toEqual(new Set(['N21']));
  }
);

it('says that no route matches', async () => {
  await searchFor('999');
  expect(screen.getByText('No route matches')).toBeOnTheScreen();
});

it('names the cause when the query is not a route number', async () => {
  await searchFor('旺角');
  expect(screen.getByText(/only letters and digits/)).toBeOnTheScreen();
});

it('keeps an oversized query and says that it is too long', async () => {
  const query = '1'.repeat(5_000);
  await searchFor(query);
  expect(screen.getByText(/too long/)).toBeOnTheScreen();
  expect(getQuery()).toBe(query);
});

it('offers only the letters that can follow', async () => {
  await searchFor('252');
  const letterKeys = screen.getAllByRole('button', { name: /^[A-Z]$/ });
  expect(letterKeys).toHaveLength(1);
  expect(letterKeys[0]).toHaveTextContent('B');
});

it('deletes the last character', async () => {
  await searchFor('1A');
  fireEvent.press(screen.getByLabelText('Delete last character'));
  await advanceTime(0);
  expect(getQuery()).toBe('1');
});

it('shows the region of a minibus route', async () => {
  await searchFor('5M');
  expect(screen.getByText(/Circular · Kowloon/)).toBeOnTheScreen();
});

it('shows recent routes for an empty query, after a restart', async () => {
  const { dependencies } = await renderApp();
  act(() => router.navigate('/route/ctb-N21-out'));
  await advanceTime(0);

  await renderApp({ dependencies, initialUrl: '/search' });

  expect(screen.getByText('Recent routes')).toBeOnTheScreen();
  expect(getRouteNumbers()).toEqual(['N21']);
});
