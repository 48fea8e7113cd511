import { fireEvent, screen } from 'expo-router/testing-library';

import { toCoordinates } from '@/core/geo/coordinates';

import {
  getMapFeatures,
  getMapProps,
  pressMapMarker,
} from '../../../../../../tests/support/map';
import {
  advanceTime,
  renderApp,
} from '../../../../../../tests/support/render-app';

const ROUTE_ID = 'kmb-1A-out-1';

async function openRouteMap(stopIndex: number | string, routeId = ROUTE_ID) {
  const app = await renderApp({
    initialUrl: `/route/${routeId}/map?stopIndex=${stopIndex}`,
  });
  await advanceTime(1_000);
  return app;
}

function getStopGeometry(stopIndex: number) {
  return getMapFeatures('line-stops')[stopIndex].geometry;
}

it('draws the line with every stop of the route', async () => {
  const { stores } = await openRouteMap(3);
  const { stopIds } = stores.catalogStore.getState().catalog.getRoute(ROUTE_ID);

  expect(getMapFeatures('lines')).toHaveLength(1);
  expect(getMapFeatures('line-stops')).toHaveLength(stopIds.length);
});

it('fits the whole line', async () => {
  await openRouteMap(3);
  const { coordinates } = getMapFeatures('lines')[0].geometry;
  const lngs = coordinates.map(([lng]) => lng);
  const lats = coordinates.map(([, lat]) => lat);

  expect(getMapProps().camera.bounds).toEqual([
    Math.min(...lngs),
    Math.min(...lats),
    Math.max(...lngs),
    Math.max(...lats),
  ]);
});

it('marks the given stop and shows its arrivals', async () => {
  await openRouteMap(3);

  expect(getMapFeatures('selected-stop')[0].geometry).toEqual(
    getStopGeometry(3)
  );
  expect(screen.getByText(/^Stop 4 of/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('countdown-chip')).not.toHaveLength(0);
});

it('shows buses and says that their positions are estimates', async () => {
  await openRouteMap(20);

  expect(getMapFeatures('buses')).not.toHaveLength(0);
  expect(screen.getByText(/positions are estimated/)).toBeOnTheScreen();
});

it('selects a tapped stop', async () => {
  await openRouteMap(3);

  await pressMapMarker(toCoordinates(getStopGeometry(9).coordinates));

  expect(screen.getByText(/^Stop 10 of/)).toBeOnTheScreen();
});

it('moves to the next stop with a button', async () => {
  await openRouteMap(3);

  fireEvent.press(screen.getByRole('button', { name: 'Next stop' }));
  await advanceTime(0);

  expect(getMapProps().camera.center).toEqual(getStopGeometry(4).coordinates);
});

it('polls at most seven stops of a feed that needs a request for each', async () => {
  const { dependencies } = await openRouteMap(12, 'ctb-N21-out');
  await advanceTime(10_000);

  expect(dependencies.etaFeeds.requests).toHaveLength(7);
});

it.each([-1, 1.5, 999, 'abc'])(
  'selects the first stop for index %s',
  async (stopIndex) => {
    await openRouteMap(stopIndex);

    expect(screen.getByText(/^Stop 1 of/)).toBeOnTheScreen();
  }
);

it('explains a route that does not exist', async () => {
  await openRouteMap(0, 'kmb-0-out-1');

  expect(screen.getByText('This route isn’t available')).toBeOnTheScreen();
});
