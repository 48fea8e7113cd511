import { createStores } from '@/composition/create-stores';

import { createFakeDependencies } from '../../../../dev/create-fake-dependencies';
import { getTestPosition } from '../../../../tests/support/create-test-catalog';
import { selectNearbyCenter } from './location-store';

beforeEach(() => jest.useFakeTimers());

async function startLocationStore(dependencies = createFakeDependencies()) {
  const { deviceStore, locationStore } = createStores(dependencies);
  await locationStore.getState().load();
  deviceStore.getState().start();
  locationStore.getState().start();
  const getCenter = () => selectNearbyCenter(locationStore.getState());
  return { ...dependencies, dependencies, locationStore, getCenter };
}

it('keeps the centre after a move of 140 m', async () => {
  const { locationProvider, getCenter } = await startLocationStore();
  locationProvider.moveTo(getTestPosition(140));
  expect(getCenter()).toEqual(getTestPosition(0));
});

it('moves the centre after a move of 160 m', async () => {
  const { locationProvider, getCenter } = await startLocationStore();
  locationProvider.moveTo(getTestPosition(160));
  expect(getCenter()).toEqual(getTestPosition(160));
});

it('stops watching in the background', async () => {
  const { locationProvider, deviceMonitor, getCenter } =
    await startLocationStore();
  deviceMonitor.setForeground(false);
  locationProvider.moveTo(getTestPosition(900));
  expect(getCenter()).toEqual(getTestPosition(0));
});

it('clears the position when permission is revoked in the background', async () => {
  const { locationProvider, deviceMonitor, getCenter } =
    await startLocationStore();
  deviceMonitor.setForeground(false);
  locationProvider.permission = 'blocked';
  deviceMonitor.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(getCenter()).toBeNull();
});

it('remembers a picked point after a restart', async () => {
  const { locationStore, dependencies } = await startLocationStore();
  await locationStore.getState().setPickedPoint(getTestPosition(2_000));
  const { getCenter } = await startLocationStore(dependencies);
  expect(getCenter()).toEqual(getTestPosition(2_000));
});
