import { findBusPositions, getStopsAway } from './bus-positions';
import type { Arrivals, Eta } from './models';

const NOW_MS = Date.parse('2027-01-04T03:00:00Z');

const toIsoTime = (minutes: number): string =>
  new Date(NOW_MS + minutes * 60_000).toISOString();

function createStop(minutes: number[], isScheduled = false): Arrivals {
  return {
    status: 'loaded',
    failedOperatorIds: [],
    etas: minutes.map(
      (value) => ({ arrivalAt: toIsoTime(value), isScheduled }) as Eta
    ),
    remark: null,
    fetchedAt: toIsoTime(0),
  };
}

const createRoute = (...firstMinutes: number[]): Arrivals[] =>
  firstMinutes.map((minutes) => createStop([minutes]));

it('finds a bus wherever the first ETA falls', () => {
  expect(findBusPositions(createRoute(8, 10, 1, 3, 5, 0, 2), NOW_MS)).toEqual([
    2, 5,
  ]);
});

it.each([
  [2, 1],
  [4, 3],
])('puts the bus for stop index %i at %i stops away', (stopIndex, expected) => {
  expect(getStopsAway(createRoute(8, 10, 1, 3, 5), stopIndex, NOW_MS)).toBe(
    expected
  );
});

it('finds a live bus ahead of a scheduled one', () => {
  expect(
    getStopsAway([createStop([9], true), createStop([1])], 1, NOW_MS)
  ).toBe(1);
});

it('finds the last bus after a stop with no departures', () => {
  expect(getStopsAway([createStop([]), createStop([1])], 1, NOW_MS)).toBe(1);
});

it('moves a bus on when its arrival expires', () => {
  const route = [createStop([8]), createStop([-2, 10]), createStop([1, 12])];
  expect(findBusPositions(route, NOW_MS)).toEqual([2]);
});

it.each([
  ['the bus is scheduled', [createStop([9]), createStop([1], true)]],
  ['the times never fall', createRoute(1, 3)],
  ['the fall is within the noise', createRoute(3.2, 3)],
  [
    'the previous stop is loading',
    [{ ...createStop([]), status: 'loading' as const }, createStop([1])],
  ],
  [
    'the previous stop is stale',
    [{ ...createStop([9]), fetchedAt: toIsoTime(-4) }, createStop([1])],
  ],
])('gives no position when %s', (_, route) => {
  expect(getStopsAway(route, 1, NOW_MS)).toBeNull();
});
