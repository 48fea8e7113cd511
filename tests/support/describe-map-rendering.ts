import { act } from 'expo-router/testing-library';

import type { BundledCatalog } from '@/features/catalog/data/route-details';

import { createFakeDependencies } from '../../dev/create-fake-dependencies';
import { MONG_KOK } from '../../dev/location-provider.fake';
import { getMapProps, panMap, pressMapMarker, showSheetRows } from './map';
import { advanceTime, renderApp } from './render-app';

const JORDAN = { lat: 22.305, lng: 114.1716 };

/** Declares the tests of what the Map tab rebuilds and re-renders. */
export function describeMapRendering(loadNetwork: () => BundledCatalog): void {
  const openMap = () =>
    renderApp({
      initialUrl: '/map',
      dependencies: createFakeDependencies(loadNetwork()),
    });

  function listRebuiltOverlayIds(previousProps) {
    return getMapProps()
      .overlays.filter((overlay) => !previousProps.overlays.includes(overlay))
      .map(({ id }) => id);
  }

  it('rebuilds neither GeoJSON nor the style on a pan', async () => {
    await openMap();
    const previousProps = getMapProps();

    await panMap(JORDAN);

    expect(listRebuiltOverlayIds(previousProps)).toEqual([]);
    expect(getMapProps().mapStyle === previousProps.mapStyle).toBe(true);
  });

  it('rebuilds only the position when the rider moves', async () => {
    const { dependencies } = await openMap();
    const previousProps = getMapProps();

    act(() => dependencies.locationProvider.moveTo(JORDAN));

    expect(listRebuiltOverlayIds(previousProps)).toEqual(['position']);
  });

  it('does not rebuild the stops when one is selected', async () => {
    await openMap();
    const previousProps = getMapProps();

    await pressMapMarker(MONG_KOK);

    expect(listRebuiltOverlayIds(previousProps)).toEqual([
      'lines',
      'line-stops',
      'selected-stop',
    ]);
  });

  it('does not re-render the map while countdowns tick and poll', async () => {
    const { dependencies } = await openMap();
    await pressMapMarker(MONG_KOK);
    await showSheetRows([0]);
    const previousProps = getMapProps();

    await advanceTime(35_000);

    expect(dependencies.etaFeeds.requests.length).toBeGreaterThan(1);
    // Each render creates a new props object.
    expect(getMapProps() === previousProps).toBe(true);
  });
}
