import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { createFakeDependencies } from '../../dev/create-fake-dependencies';
import { getChipTexts, getRouteNumbers } from '../support/countdown-chips';
import {
  createTestBand,
  createTestBundledCatalog,
  getTestPosition,
} from '../support/create-test-catalog';
import { advanceTime, NOW_MS, renderApp } from '../support/render-app';
import { renderWithEtas } from '../support/render-with-etas';

const SUNDAYS_ONLY = [createTestBand({ weekdays: [0], startMinute: 425 })];

const NETWORK = {
  stops: [
    { id: 'kmb-A', name: 'Alpha Road', northMeters: 20 },
    { id: 'ctb-B', name: 'Beta Road', northMeters: 120 },
    { id: 'kmb-C', name: 'Gamma Road', northMeters: 300 },
    { id: 'kmb-D', name: 'Delta Road', northMeters: 1_000 },
    { id: 'kmb-Z', name: 'Terminus', northMeters: 5_000 },
    { id: 'ctb-Z', name: 'Pier', northMeters: 6_000 },
  ],
  routes: [
    { id: 'kmb-1-out-1', stopIds: ['kmb-A', 'kmb-C', 'kmb-D', 'kmb-Z'] },
    { id: 'kmb-2-out-1', stopIds: ['kmb-A', 'kmb-Z'], timetable: SUNDAYS_ONLY },
    { id: 'ctb-3-out', stopIds: ['ctb-B', 'ctb-Z'] },
  ],
};

function createOptions(prepare?) {
  return {
    initialUrl: '/nearby',
    dependencies: createFakeDependencies(createTestBundledCatalog(NETWORK)),
    prepare,
  };
}

const getRow = (name) => within(screen.getByRole('button', { name }));

describe('rows', () => {
  it('opens Route Detail at the stop of a row', async () => {
    await renderWithEtas([300], createOptions());
    fireEvent.press(screen.getByRole('button', { name: /^KMB 1 to/ }));
    await advanceTime(0);
    expect(
      screen.getByRole('button', { name: /Alpha Road/, expanded: true })
    ).toBeOnTheScreen();
  });

  it('names the origin on the return half of a loop', async () => {
    const loop = {
      id: 'ctb-8-out',
      stopIds: ['ctb-Z', 'ctb-B', 'ctb-Z'],
      destName: { en: 'Beta Road', 'zh-Hant': '乙', 'zh-Hans': '乙' },
      returnStartIndex: 1,
    };
    await renderWithEtas([300], {
      initialUrl: '/nearby',
      dependencies: createFakeDependencies(
        createTestBundledCatalog({ ...NETWORK, routes: [loop] })
      ),
    });
    expect(getRow(/^Citybus 8 to Pier/).getByText('Pier')).toBeOnTheScreen();
  });

  it('collapses the routes that do not run now', async () => {
    await renderWithEtas([300], createOptions());
    expect(getRouteNumbers()).toEqual(['1', '3']);
  });

  it('says when a collapsed route next runs', async () => {
    await renderWithEtas([], createOptions());
    fireEvent.press(screen.getByText('Show 1 more route'));
    await advanceTime(1_000);
    expect(
      getRow(/^KMB 2 to/).getByText(
        /No scheduled departures\s+Starts Sun at 7:05/
      )
    ).toBeOnTheScreen();
  });

  it('reads Arriving for a bus that is due', async () => {
    await renderWithEtas([-20, 300], createOptions());
    expect(getChipTexts()[0]).toBe('Arriving');
  });

  it('moves to the next bus once one is over a minute past', async () => {
    await renderWithEtas([-50, 300], createOptions());
    await advanceTime(11_000);
    expect(getChipTexts()[0]).toBe('4m 49s');
  });

  it('shows the remark of the operator in place of a countdown', async () => {
    const remark = { en: 'Typhoon', 'zh-Hant': '颱風', 'zh-Hans': '台风' };
    await renderWithEtas(
      [],
      createOptions(({ dependencies }) =>
        dependencies.etaFeeds.fixEtas({ etas: [], remark })
      )
    );
    expect(getRow(/^KMB 1 to/).getByText('Typhoon')).toBeOnTheScreen();
  });

  it('says that a time is scheduled', async () => {
    const eta = {
      arrivalAtMs: NOW_MS + 600_000,
      isScheduled: true,
      remark: null,
    };
    await renderWithEtas(
      [],
      createOptions(({ dependencies }) =>
        dependencies.etaFeeds.fixEtas({ etas: [eta] })
      )
    );
    expect(
      screen.getByRole('button', { name: /^KMB 1 to.*scheduled time/ })
    ).toBeOnTheScreen();
  });
});

describe('when one operator fails', () => {
  async function failCitybus() {
    const { dependencies } = await renderWithEtas([300], createOptions());
    dependencies.etaFeeds.setMode('refusing', 'ctb');
    await advanceTime(40_000);
  }

  it('keeps its cached time and says that it is unavailable', async () => {
    await failCitybus();
    const row = getRow(/^Citybus 3 to/);
    expect(getChipTexts(row)).toEqual(['4m 20s']);
    expect(row.getByText('Citybus times unavailable')).toBeOnTheScreen();
  });

  it('leaves the other operator unaffected', async () => {
    await failCitybus();
    expect(getRow(/^KMB 1 to/).queryByText(/unavailable/)).toBeNull();
  });
});

describe('when every operator fails', () => {
  const renderOutage = () =>
    renderWithEtas(
      [300],
      createOptions(({ dependencies }) =>
        dependencies.etaFeeds.setMode('unreachable')
      )
    );

  it('says that there are no live times', async () => {
    await renderOutage();
    expect(
      screen.getByText('Can’t get live times right now')
    ).toBeOnTheScreen();
  });

  it('recovers at once on Try again', async () => {
    const { dependencies } = await renderOutage();
    dependencies.etaFeeds.setMode('normal');
    fireEvent.press(screen.getByText('Try again'));
    await advanceTime(0);
    expect(getChipTexts()).toEqual(['5m 00s', '5m 00s']);
    expect(screen.queryByText('Try again')).toBeNull();
  });
});

it('does not call a timeout "No scheduled departures"', async () => {
  await renderWithEtas(
    [300],
    createOptions(({ dependencies }) => dependencies.etaFeeds.setMode('slow'))
  );
  await advanceTime(8_000);
  expect(screen.getByText('KMB times unavailable')).toBeOnTheScreen();
  expect(screen.queryByText(/No scheduled departures/)).toBeNull();
});

describe('location', () => {
  it('updates on return after a move of 900 m in the background', async () => {
    const { dependencies } = await renderWithEtas([300], createOptions());
    act(() => dependencies.deviceMonitor.setForeground(false));
    dependencies.locationProvider.moveTo(getTestPosition(900));
    act(() => dependencies.deviceMonitor.setForeground(true));
    await advanceTime(0);
    await advanceTime(1_000);
    expect(screen.getByText('Delta Road')).toBeOnTheScreen();
    expect(getChipTexts()[0]).toBe('4m 59s');
  });

  it('names the covered operators outside Hong Kong', async () => {
    const options = createOptions();
    options.dependencies.locationProvider.moveTo({ lat: 51.5, lng: -0.12 });
    await renderApp(options);
    expect(screen.getByText('No stops within 800 m')).toBeOnTheScreen();
    expect(screen.getByText(/covers KMB, LWB, Citybus/)).toBeOnTheScreen();
  });

  it('offers the map when no position arrives', async () => {
    const options = createOptions();
    options.dependencies.locationProvider.moveTo(null);
    await renderApp(options);
    await advanceTime(15_000);
    expect(screen.getByText('Can’t find your location')).toBeOnTheScreen();
  });

  it('leads to system settings after a permanent denial', async () => {
    const options = createOptions();
    const openSystemSettings = jest.fn();
    options.dependencies.locationProvider.permission = 'blocked';
    await renderApp({
      ...options,
      dependencies: { ...options.dependencies, openSystemSettings },
    });
    fireEvent.press(screen.getByText('Open settings'));
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

it('names the operators that the catalog lacks', async () => {
  await renderApp(createOptions());
  expect(
    screen.getByText('Not on this phone yet: MTR Bus, Minibus.')
  ).toBeOnTheScreen();
});
