import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { createFakeDependencies } from '../../../../../../dev/create-fake-dependencies';
import { createFakeMap } from '../../../../../../dev/map.fake';
import { createSampleCatalog } from '../../../../../../dev/sample-network';
import {
  createTestBand,
  createTestBundledCatalog,
  getTestPosition,
  TEST_ORIGIN,
} from '../../../../../../tests/support/create-test-catalog';
import { describeMapRendering } from '../../../../../../tests/support/describe-map-rendering';
import {
  getMapFeatures,
  getMapProps,
  panMap,
  pressMapMarker,
  showSheetRows,
} from '../../../../../../tests/support/map';
import {
  advanceTime,
  renderApp,
} from '../../../../../../tests/support/render-app';

const MARKET = getTestPosition(300);
const PIER = getTestPosition(2_300);
const NIGHT_BAND = createTestBand({ startMinute: 60, endMinute: 300 });

function createDependencies() {
  const stopIds = ['mtrbus-market', 'mtrbus-pier'];
  return createFakeDependencies(
    createTestBundledCatalog({
      stops: [
        { id: 'mtrbus-market', name: 'Market', ...MARKET },
        { id: 'mtrbus-pier', name: 'Pier', ...PIER },
      ],
      // This feed needs one request for each route.
      routes: [
        { id: 'mtrbus-K1-out', stopIds, timetable: [NIGHT_BAND] },
        { id: 'mtrbus-K2-out', stopIds, timetable: [createTestBand()] },
        { id: 'mtrbus-K3-out', stopIds, timetable: [createTestBand()] },
      ],
    })
  );
}

function openMap(dependencies = createDependencies()) {
  return renderApp({ initialUrl: '/map', dependencies });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

describe('map', () => {
  it('opens at street level on the rider’s position', async () => {
    await openMap();

    expect(getMapProps().camera).toMatchObject({
      center: [TEST_ORIGIN.lng, TEST_ORIGIN.lat],
      zoom: 16,
    });
    expect(getMapFeatures('position')).toHaveLength(1);
  });

  it('moves to the first position when it arrives late', async () => {
    const dependencies = createDependencies();
    dependencies.locationProvider.moveTo(null);
    await openMap(dependencies);

    act(() => dependencies.locationProvider.moveTo(PIER));

    expect(getMapProps().camera).toMatchObject({
      center: [PIER.lng, PIER.lat],
    });
  });

  it('does not follow the rider after that', async () => {
    const { dependencies } = await openMap();
    const { camera } = getMapProps();

    act(() => dependencies.locationProvider.moveTo(PIER));

    expect(getMapProps().camera).toBe(camera);
  });

  it('credits OpenStreetMap', async () => {
    await openMap();

    expect(
      screen.getByRole('link', { name: '© OpenStreetMap' })
    ).toBeOnTheScreen();
  });

  it('opens Search from the route number field', async () => {
    const { getPathname } = await openMap();

    await pressButton('Route number');

    expect(getPathname()).toBe('/search');
  });

  it('draws stops, routes and districts without tiles', async () => {
    const map = createFakeMap({
      tilesUrl: null,
      glyphsUrl: 'file:///{fontstack}/{range}',
    });
    await openMap({ ...createDependencies(), map });

    expect(getMapFeatures('stop-markers')).toHaveLength(2);
    expect(getMapFeatures('corridors')).toHaveLength(3);
    expect(
      getMapFeatures('districts').map(({ properties }) => properties?.name)
    ).toContain('Mong Kok');
  });

  it('forms a valid style together with its overlays', async () => {
    await openMap();
    const { mapStyle, overlays } = getMapProps();

    const style = structuredClone(mapStyle);
    for (const { id, data, layers, sourceOptions } of overlays) {
      style.sources[id] = { type: 'geojson', data, ...sourceOptions };
      style.layers.push(...layers.map((layer) => ({ ...layer, source: id })));
    }

    expect(validateStyleMin(style)).toEqual([]);
  });
});

describe('locate button', () => {
  it('returns to the rider after a pan', async () => {
    await openMap();
    await panMap(PIER);
    expect(getMapProps().camera).toBeNull();

    await pressButton('Show my location');

    expect(getMapProps().camera).toMatchObject({
      center: [TEST_ORIGIN.lng, TEST_ORIGIN.lat],
    });
  });

  it('asks for permission and then moves to the rider', async () => {
    const dependencies = createDependencies();
    dependencies.locationProvider.permission = 'denied';
    await openMap(dependencies);
    dependencies.locationProvider.permission = 'granted';

    await pressButton('Show my location');

    expect(getMapProps().camera).toMatchObject({
      center: [TEST_ORIGIN.lng, TEST_ORIGIN.lat],
    });
  });

  it.each([
    ['there is no position', null, /isn’t available yet/],
    ['the rider is abroad', { lat: 51.5, lng: -0.1 }, /outside Hong Kong/],
  ])('says so when %s', async (_name, position, expectedText) => {
    const dependencies = createDependencies();
    dependencies.locationProvider.moveTo(position);
    await openMap(dependencies);

    await pressButton('Show my location');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('stop sheet', () => {
  it('names the tapped stop and the walk to it', async () => {
    await openMap();

    await pressMapMarker(MARKET);

    expect(screen.getByRole('heading', { name: 'Market' })).toBeOnTheScreen();
    expect(screen.getByText('300 m · about 4 min on foot')).toBeOnTheScreen();
  });

  it('lists the routes that run now first', async () => {
    await openMap();

    await pressMapMarker(MARKET);

    expect(
      screen.getAllByTestId('route-number').map(({ props }) => props.children)
    ).toEqual(['K2', 'K3', 'K1']);
  });

  it('draws where the running routes go', async () => {
    await openMap();

    await pressMapMarker(MARKET);

    expect(getMapFeatures('lines')).toHaveLength(2);
  });

  it('polls only the visible rows', async () => {
    const { dependencies } = await openMap();
    await pressMapMarker(MARKET);

    await showSheetRows([0]);

    expect(dependencies.etaFeeds.requests.map(({ key }) => key)).toEqual([
      'mtrbus/route/K2',
    ]);
    expect(screen.getAllByTestId('countdown-chip')).toHaveLength(1);
  });

  it('stops polling once it is closed', async () => {
    const { dependencies } = await openMap();
    await pressMapMarker(MARKET);
    await showSheetRows([0]);

    await pressButton('Close');
    await advanceTime(60_000);

    expect(dependencies.etaFeeds.requests).toHaveLength(1);
  });

  it('opens Route Detail from a row', async () => {
    const { getPathname } = await openMap();
    await pressMapMarker(MARKET);

    await pressButton(/K2 to Pier/);

    expect(getPathname()).toBe('/route/mtrbus-K2-out');
  });

  it('explains a stop where every route ends', async () => {
    await openMap();

    await pressMapMarker(PIER);

    expect(screen.getByText('Drop-off only')).toBeOnTheScreen();
  });

  it('closes on a tap beside every marker', async () => {
    await openMap();
    await pressMapMarker(MARKET);

    act(() => getMapProps().onPress(TEST_ORIGIN, []));

    expect(screen.queryByRole('heading', { name: 'Market' })).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('closes on the back button', async () => {
      await openMap();
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await pressMapMarker(MARKET);
      const [, pressBack] = addListener.mock.lastCall!;

      act(() => expect(pressBack()).toBe(true));

      expect(screen.queryByRole('heading', { name: 'Market' })).toBeNull();
    });
  }
});

describe('rendering', () => describeMapRendering(createSampleCatalog));
