import { act, screen } from 'expo-router/testing-library';

import { createFakeDependencies } from '../../dev/create-fake-dependencies';
import { countTextRenders } from '../support/count-text-renders';
import { getChipTexts } from '../support/countdown-chips';
import {
  createTestBundledCatalog,
  createTestCatalog,
} from '../support/create-test-catalog';
import {
  listJourneyNames,
  renderWithJourneys,
  saveAs,
  tapButton,
} from '../support/journey-actions';
import {
  changeRoute,
  createLegs,
  JOURNEY_NETWORK,
} from '../support/journey-network';
import { getMapFeatures } from '../support/map';
import { advanceTime, renderApp } from '../support/render-app';

async function openWork() {
  const app = await renderWithJourneys();
  await tapButton(/^Work,/);
  return app;
}

/** Opens a journey on routes 1 and 2, saved before the catalog became `network`. */
async function openOnNetwork(network) {
  const legs = createLegs(
    createTestCatalog(JOURNEY_NETWORK),
    ['kmb-1-out-1', 0, 2],
    ['ctb-2-out', 0, 3]
  );
  const app = await renderApp({
    initialUrl: '/journey/work',
    dependencies: createFakeDependencies(createTestBundledCatalog(network)),
    prepare: ({ stores }) =>
      stores.journeysStore
        .getState()
        .saveJourney({ id: 'work', name: 'Work', legs }),
  });
  await advanceTime(500);
  return app;
}

function getJourneys({ journeysStore }) {
  return journeysStore.getState().journeys;
}

describe('timeline', () => {
  it('shows the time at each stop', async () => {
    await openWork();

    expect(
      screen.getByLabelText('Kowloon Bay Station, 8:06')
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Nelson Street, Mong Kok, about 8:26')
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Shantung Street, Mong Kok, 8:32')
    ).toBeOnTheScreen();
  });

  it('counts down to the bus that the rider can catch on each leg', async () => {
    await openWork();

    expect(getChipTexts()).toEqual(['4m 29s', '29m 59s']);
  });

  it('shows the walk, the spare minutes, the total time and the fare', async () => {
    await openWork();

    expect(screen.getByText('Walk 150 m · 4 min to spare')).toBeOnTheScreen();
    expect(screen.getByText(/^4\d min · \$\d\d\.\d$/)).toBeOnTheScreen();
  });

  it('hides the clock times once the ETAs are stale', async () => {
    const { dependencies } = await openWork();

    act(() => dependencies.deviceMonitor.setOnline(false));
    await advanceTime(3.5 * 60_000);

    expect(screen.getAllByText('Last updated 3 min ago')).toHaveLength(2);
    expect(screen.queryByText(/\d:\d\d|to spare/)).toBeNull();
  });

  it('re-renders only the countdowns on a tick', async () => {
    await openWork();
    await advanceTime(2_000);

    const renderCounts = await countTextRenders(() => advanceTime(1_000));

    expect(renderCounts.chipTextCount).toBeGreaterThan(0);
    expect(renderCounts.otherTextCount).toBe(0);
  });
});

it('draws both legs and the walk on the map', async () => {
  await openWork();

  expect(getMapFeatures('lines')).toHaveLength(2);
  expect(getMapFeatures('walks')).toHaveLength(1);
});

it('starts a ride', async () => {
  const { getPathname } = await openWork();

  await tapButton('Start ride');

  expect(getPathname()).toBe('/ride');
});

it('stays open and reports a deletion that fails', async () => {
  const { dependencies, getPathname } = await openWork();
  dependencies.storage.isFull = true;

  await tapButton('Delete journey');
  await tapButton('Delete');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(getPathname()).toBe('/journey/sample-work');
});

describe('editing', () => {
  it('keeps the journey’s own name and returns to it', async () => {
    const { stores, getPathname } = await openWork();

    await tapButton('Edit journey');
    await tapButton('Remove 104');
    await saveAs('Work');

    expect(getJourneys(stores)[0]).toMatchObject({
      name: 'Work',
      destStopId: 'kmb-nelsonStreet1',
    });
    expect(getPathname()).toBe('/journey/sample-work');
  });

  it('leaves the journey as it was when the changes are discarded', async () => {
    const { stores } = await openWork();

    await tapButton('Edit journey');
    await tapButton('Remove 104');
    await tapButton('Back');
    await tapButton('Discard');

    expect(getJourneys(stores)[0].legs).toHaveLength(2);
  });
});

it('duplicates the journey with another alight stop', async () => {
  const { stores } = await openWork();

  await tapButton('Duplicate');
  await tapButton(/^Luard Road/, 'radio');
  await tapButton('Save journey');
  await tapButton('Save');

  expect(listJourneyNames(stores)).toEqual(['Work', 'Mum’s', 'Work (2)']);
  expect(getJourneys(stores)[2].destStopId).toBe('kmb-luardRoad1');
});

describe('reversing', () => {
  it('saves the way back as a new journey', async () => {
    const { stores } = await openWork();

    await tapButton('Reverse');
    await tapButton('Save journey');
    await tapButton('Save');

    expect(getJourneys(stores)[2]).toMatchObject({
      name: 'Work (return)',
      legs: [{ routeNumber: '104' }, { routeId: 'kmb-1A-in-1' }],
    });
  });

  it('names the route that has no return trip', async () => {
    await openOnNetwork(JOURNEY_NETWORK);

    await tapButton('Reverse');

    expect(screen.getByText(/^Route 2 has no return trip/)).toBeOnTheScreen();
  });
});

describe('after a route has gone', () => {
  const network = changeRoute('ctb-2-out', { id: 'ctb-22-out' });

  it('offers a repair in place of the ride', async () => {
    await openOnNetwork(network);

    expect(
      screen.getByText('Route 2 no longer runs from ctb-F to ctb-I.')
    ).toBeOnTheScreen();
    expect(screen.queryByText('Start ride')).toBeNull();
  });

  it('marks the journey on Home', async () => {
    await openOnNetwork(network);

    await tapButton('Back');

    expect(
      screen.getByRole('button', { name: /^Work,.*Needs repair/ })
    ).toBeOnTheScreen();
  });

  it('opens the builder at that leg, and saves its replacement', async () => {
    const { stores } = await openOnNetwork(network);

    await tapButton('Repair journey');
    await tapButton(/^Citybus 22 .*Stops at ctb-I/);
    await saveAs('Work');

    expect(getJourneys(stores)).toMatchObject([
      { legs: [{ routeNumber: '1' }, { routeNumber: '22' }] },
    ]);
    expect(screen.queryByText('Needs repair')).toBeNull();
  });
});

it('names a missing operator instead of asking for a repair', async () => {
  await openOnNetwork({
    stops: JOURNEY_NETWORK.stops.filter(({ id }) => id.startsWith('kmb')),
    routes: JOURNEY_NETWORK.routes.filter(({ id }) => id.startsWith('kmb')),
  });

  expect(screen.getByText(/Not on this phone yet: Citybus/)).toBeOnTheScreen();
  expect(screen.queryByText('Needs repair')).toBeNull();
  expect(screen.queryByText(/^No connection/)).toBeNull();
});

it.each(['/journey/unknown', '/journey/__proto__/edit?mode=reverse'])(
  'offers the way Home from %s',
  async (initialUrl) => {
    const { getPathname } = await renderApp({ initialUrl });

    expect(screen.getByText('Journey not found')).toBeOnTheScreen();
    await tapButton('Go to Home');

    expect(getPathname()).toBe('/');
  }
);
