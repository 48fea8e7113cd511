import {
  createTestBand,
  createTestCatalog,
  TEST_ORIGIN,
} from '../../../../tests/support/create-test-catalog';
import { findNearby } from './find-nearby';

const WEDNESDAY_NOON_MS = Date.parse('2027-01-13T12:00:00+08:00');
const DAILY = [createTestBand()];
const SUNDAYS = [createTestBand({ weekdays: [0] })];

const STOPS = [
  { id: 'kmb-A', northMeters: 50 },
  { id: 'kmb-B', northMeters: 200 },
  { id: 'kmb-C', northMeters: 350 },
  { id: 'kmb-D', northMeters: 700 },
  { id: 'kmb-Z', northMeters: 5_000 },
];

/** Returns the route ids of each nearby stop, by stop id. */
function listRouteIds(routes, stops = STOPS) {
  const catalog = createTestCatalog({ stops, routes });
  return findNearby(catalog, TEST_ORIGIN, WEDNESDAY_NOON_MS).stops.map(
    ({ stopGroup, stopRoutes }) => [
      stopGroup.id,
      ...stopRoutes.map(({ route }) => route.id),
    ]
  );
}

it('lists a route direction at its nearest stop only', () => {
  expect(
    listRouteIds([{ id: 'kmb-1-out-1', stopIds: ['kmb-B', 'kmb-A', 'kmb-Z'] }])
  ).toEqual([['kmb-A', 'kmb-1-out-1']]);
});

it('does not list a route at its last stop', () => {
  expect(
    listRouteIds([{ id: 'kmb-1-out-1', stopIds: ['kmb-B', 'kmb-A'] }])
  ).toEqual([['kmb-B', 'kmb-1-out-1']]);
});

it('omits a stop beyond 400 m when three are closer', () => {
  expect(
    listRouteIds([{ id: 'kmb-1-out-1', stopIds: ['kmb-D', 'kmb-Z'] }])
  ).toEqual([]);
});

it('widens to 800 m when under three stops are within 400 m', () => {
  expect(
    listRouteIds(
      [{ id: 'kmb-1-out-1', stopIds: ['kmb-D', 'kmb-Z'] }],
      STOPS.slice(1)
    )
  ).toEqual([['kmb-D', 'kmb-1-out-1']]);
});

it('orders running routes, routes without a timetable, then the rest', () => {
  const stopIds = ['kmb-A', 'kmb-Z'];
  expect(
    listRouteIds([
      { id: 'kmb-1-out-1', stopIds, timetable: SUNDAYS },
      { id: 'kmb-2-out-1', stopIds },
      { id: 'kmb-11-out-1', stopIds, timetable: DAILY },
      { id: 'kmb-3-out-1', stopIds, timetable: DAILY },
    ])
  ).toEqual([
    ['kmb-A', 'kmb-3-out-1', 'kmb-11-out-1', 'kmb-2-out-1', 'kmb-1-out-1'],
  ]);
});

it('prefers a stop where the route runs to a nearer special stop', () => {
  expect(
    listRouteIds([
      { id: 'kmb-1-out-1', stopIds: ['kmb-B', 'kmb-Z'], timetable: DAILY },
      {
        id: 'kmb-1-out-2',
        stopIds: ['kmb-A', 'kmb-B', 'kmb-Z'],
        timetable: SUNDAYS,
      },
    ])
  ).toEqual([['kmb-B', 'kmb-1-out-1']]);
});

it.each([
  [0, 'notRunning'],
  [30, 'running'],
])(
  'gives stop index %d the state %s 90 min after the last departure',
  (stopIndex, serviceState) => {
    const earlierStopIds = Array.from(
      { length: stopIndex },
      (_, index) => `kmb-${index}`
    );
    const route = {
      id: 'kmb-1-out-1',
      stopIds: [...earlierStopIds, 'kmb-A', 'kmb-Z'],
      timetable: [createTestBand({ endMinute: 10 * 60 + 30 })],
    };
    const catalog = createTestCatalog({ stops: STOPS, routes: [route] });

    expect(
      findNearby(catalog, TEST_ORIGIN, WEDNESDAY_NOON_MS).stops
    ).toMatchObject([{ stopRoutes: [{ serviceState }] }]);
  }
);

it('lists the earlier of two visits to the poles of one physical stop', () => {
  const catalog = createTestCatalog({
    stops: [
      ...STOPS,
      { id: 'kmb-A2', northMeters: 60 },
      { id: 'kmb-S', northMeters: -900 },
    ],
    routes: [
      {
        id: 'kmb-1-out-1',
        stopIds: ['kmb-S', 'kmb-A2', 'kmb-D', 'kmb-S', 'kmb-A', 'kmb-Z'],
      },
    ],
  });

  expect(
    findNearby(catalog, TEST_ORIGIN, WEDNESDAY_NOON_MS).stops
  ).toMatchObject([{ stopRoutes: [{ visit: { stopIndex: 1 } }] }]);
});
