import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { createFakeDependencies } from '../../dev/create-fake-dependencies';
import {
  createTestBand,
  createTestBundledCatalog,
} from '../support/create-test-catalog';
import { advanceTime, NOW_MS, renderApp } from '../support/render-app';

const STOP_IDS = ['kmb-A', 'kmb-B', 'kmb-C', 'kmb-D', 'kmb-E'];

const NETWORK = {
  stops: STOP_IDS.map((id, index) => ({ id, northMeters: (index - 2) * 400 })),
  routes: [
    {
      id: 'kmb-1-out-1',
      stopIds: STOP_IDS,
      fares: [9.5, 9.5, 5.8, 5.8],
      timetable: [
        createTestBand({
          weekdays: [1, 2, 3, 4, 5],
          headwayMinutes: 7,
          maxHeadwayMinutes: 10,
        }),
        createTestBand({ weekdays: [6, 0], endMinute: 24 * 60 + 30 }),
      ],
    },
    { id: 'kmb-1-out-2', stopIds: STOP_IDS.slice(1) },
    {
      id: 'kmb-1-out-3',
      stopIds: ['kmb-A', 'kmb-C', 'kmb-E'],
      timetable: [
        createTestBand({
          weekdays: [1, 2, 3, 4, 5],
          startMinute: 23 * 60,
          endMinute: 24 * 60 + 45,
        }),
      ],
    },
    { id: 'kmb-1-in-1', stopIds: [...STOP_IDS].reverse() },
    {
      id: 'kmb-8-out-1',
      stopIds: ['kmb-A', 'kmb-B', 'kmb-A'],
      destName: { en: 'Pier', 'zh-Hant': '碼頭', 'zh-Hans': '码头' },
      returnStartIndex: 1,
    },
    { id: 'kmb-84M-out-1', stopIds: ['kmb-A', 'kmb-E'] },
    { id: 'kmb-84M-out-3', stopIds: ['kmb-E', 'kmb-A'] },
    { id: 'kmb-15B-in-1', stopIds: ['kmb-A', 'kmb-missing', 'kmb-C'] },
  ],
};

async function openRoute(path, prepare?) {
  const app = await renderApp({
    initialUrl: `/route/${path}`,
    dependencies: createFakeDependencies(createTestBundledCatalog(NETWORK)),
    prepare,
  });
  await advanceTime(1_000);
  return app;
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

const getSelectedLabel = () =>
  screen.getByRole('button', { expanded: true }).props.accessibilityLabel;

/** Gives each stop one bus, the given minutes away. */
const fixMinutesByStop =
  (minutesByStop) =>
  ({ dependencies }) =>
    minutesByStop.forEach((minutes, stopIndex) =>
      dependencies.etaFeeds.fixEtas(
        { etas: [NOW_MS + minutes * 60_000] },
        { stopId: STOP_IDS[stopIndex] }
      )
    );

describe('selected stop', () => {
  it('is the given stop', async () => {
    await openRoute('kmb-1-out-1?stopIndex=1');
    expect(getSelectedLabel()).toMatch(/^Stop 2,/);
  });

  it.each(['', '?stopIndex=99', '?stopIndex=-1', '?stopIndex=x'])(
    'is the nearest stop for the query "%s"',
    async (query) => {
      await openRoute(`kmb-1-out-1${query}`);
      expect(getSelectedLabel()).toMatch(/^Stop 3,/);
    }
  );

  it('shows its own fare and a headway range after a tap', async () => {
    await openRoute('kmb-1-out-1');
    await pressControl('button', /^Stop 1,/);
    expect(screen.getByText('$9.5 · every 7–10 min')).toBeOnTheScreen();
  });

  it('says how many stops away the bus is', async () => {
    await openRoute('kmb-1-out-1', fixMinutesByStop([9, 1, 3, 5, 7]));
    expect(getSelectedLabel()).toContain('≈ 2 stops away');
    expect(screen.getAllByText('Bus is about here')).toHaveLength(1);
  });

  it('hides the bus position when no fall in the ETAs locates it', async () => {
    await openRoute('kmb-1-out-1', fixMinutesByStop([1, 3, 5, 7, 9]));
    expect(getSelectedLabel()).not.toContain('away');
  });
});

it('switches direction', async () => {
  const { getPathname } = await openRoute('kmb-1-out-1');
  await pressControl('radio', 'To kmb-A');
  expect(getPathname()).toBe('/route/kmb-1-in-1');
});

it('has no direction toggle on a one-way route', async () => {
  await openRoute('kmb-15B-in-1');
  expect(screen.getByText('To kmb-C')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('switches to a special service', async () => {
  const { getPathname } = await openRoute('kmb-1-out-1');
  await pressControl('button', 'Services on this route');
  await pressControl('radio', /^kmb-B/);
  expect(getPathname()).toBe('/route/kmb-1-out-2');
});

it('says that a route without a timetable has no departures', async () => {
  await openRoute('kmb-15B-in-1?stopIndex=0', ({ dependencies }) =>
    dependencies.etaFeeds.fixEtas({ etas: [] })
  );
  expect(getSelectedLabel()).toMatch(/No scheduled departures$/);
});

it('keeps the numbering after a stop that has no record', async () => {
  await openRoute('kmb-15B-in-1');
  expect(screen.getByLabelText(/^Stop 2, Unnamed stop/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Stop 3, kmb-C/)).toBeOnTheScreen();
});

it('offers to board at a stop after a long press', async () => {
  await openRoute('kmb-1-out-1');
  act(() =>
    fireGestureHandler(getByGestureTestId('stop-long-press-1'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END },
    ])
  );
  expect(
    screen.getByRole('button', { name: /Board|Get on/ })
  ).toBeOnTheScreen();
});

describe('schedule', () => {
  it('has a section for each day type', async () => {
    await openRoute('kmb-1-out-1');
    await pressControl('button', 'Schedule');
    expect(screen.getByText('Mon to Fri')).toBeOnTheScreen();
    expect(screen.getByText('Sat, Sun and public holidays')).toBeOnTheScreen();
  });

  it('shows a last bus after midnight as a clock time', async () => {
    await openRoute('kmb-1-out-1');
    await pressControl('button', 'Schedule');
    expect(screen.getByText('0:30')).toBeOnTheScreen();
  });

  it('counts a variant between the same termini for the last bus', async () => {
    await openRoute('kmb-1-out-1');
    await pressControl('button', 'Schedule');
    expect(screen.getByText('0:45')).toBeOnTheScreen();
  });

  it('says when no timetable is published', async () => {
    await openRoute('kmb-15B-in-1');
    await pressControl('button', 'Schedule');
    expect(screen.getByText(/No timetable is published/)).toBeOnTheScreen();
  });
});

it('heads a joined loop as circular', async () => {
  await openRoute('kmb-8-out-1');
  expect(screen.getByText('To Pier (Circular)')).toBeOnTheScreen();
});

it.each(['kmb-84M-out-1', 'kmb-84M-out-3'])(
  'keeps the order of two directions with one code on %s',
  async (routeId) => {
    await openRoute(routeId);
    const labels = screen.getAllByText(/^To kmb-/);
    expect(labels.map(({ props }) => props.children)).toEqual([
      'To kmb-E',
      'To kmb-A',
    ]);
  }
);
