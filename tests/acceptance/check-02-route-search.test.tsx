import { fireEvent, screen, within } from 'expo-router/testing-library';

import { getChipTexts } from '../support/countdown-chips';
import { advanceTime, renderApp } from '../support/render-app';

async function searchFor1A() {
  const app = await renderApp({ initialUrl: '/search' });
  fireEvent.press(screen.getByRole('button', { name: '1' }));
  await advanceTime(0);
  fireEvent.press(screen.getByRole('button', { name: 'A' }));
  await advanceTime(0);
  return app;
}

async function open1AToStarFerry() {
  const app = await searchFor1A();
  fireEvent.press(screen.getByRole('button', { name: /^KMB 1A to Star/ }));
  await advanceTime(0);
  await advanceTime(1_000);
  return app;
}

it('lists both directions of 1A with an operator badge', async () => {
  await searchFor1A();

  for (const name of [/^KMB 1A to Star Ferry/, /^KMB 1A to Sau Mau Ping/]) {
    const row = screen.getByRole('button', { name });
    expect(within(row).getByText('KMB')).toBeOnTheScreen();
  }
});

it('opens the stops in the order of the route', async () => {
  const { stores } = await open1AToStarFerry();

  const { catalog } = stores.catalogStore.getState();
  const { stopIds } = catalog.getRoute('kmb-1A-out-1');
  for (const stopIndex of [18, 19, 20, 21]) {
    const { name } = catalog.getStop(stopIds[stopIndex]);
    const label = `Stop ${stopIndex + 1}, ${name.en}`;
    expect(screen.getByLabelText(label, { exact: false })).toBeOnTheScreen();
  }
});

it('shows three ETAs at a stop', async () => {
  await open1AToStarFerry();

  const selectedRow = screen.getByRole('button', { expanded: true });
  expect(getChipTexts(within(selectedRow))).toHaveLength(3);
});
