import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeDependencies } from '../../dev/create-fake-dependencies';
import { panMap } from '../support/map';
import { advanceTime, renderApp } from '../support/render-app';

const STAR_FERRY_PIER = { lat: 22.294, lng: 114.169 };

function openNearbyWithoutLocation() {
  const dependencies = createFakeDependencies();
  dependencies.locationProvider.permission = 'denied';
  return renderApp({ initialUrl: '/nearby', dependencies });
}

async function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
  await advanceTime(0);
}

async function pickStarFerryPier() {
  await pressText('Pick on map');
  await panMap(STAR_FERRY_PIER);
  await pressText('Use this point');
  await advanceTime(1_000);
}

it('explains on Nearby that location is off', async () => {
  await openNearbyWithoutLocation();

  expect(screen.getByText('Location is off')).toBeOnTheScreen();
  expect(screen.queryByTestId('countdown-chip')).toBeNull();
});

it('lists the stops near a point chosen on the map', async () => {
  const { getPathname } = await openNearbyWithoutLocation();

  await pickStarFerryPier();

  expect(getPathname()).toBe('/nearby');
  expect(screen.getByText(/of the point you picked/)).toBeOnTheScreen();
  expect(
    screen.getAllByRole('heading', { name: /Star Ferry/ })
  ).not.toHaveLength(0);
  expect(screen.getAllByTestId('countdown-chip')).not.toHaveLength(0);
});

it('remembers the point after a restart', async () => {
  const { dependencies } = await openNearbyWithoutLocation();
  await pickStarFerryPier();

  await renderApp({ initialUrl: '/nearby', dependencies });

  expect(screen.getByText(/of the point you picked/)).toBeOnTheScreen();
});

it('picks nothing when the rider goes back', async () => {
  await openNearbyWithoutLocation();
  await pressText('Pick on map');
  await panMap(STAR_FERRY_PIER);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime(0);

  expect(screen.getByText('Location is off')).toBeOnTheScreen();
});
