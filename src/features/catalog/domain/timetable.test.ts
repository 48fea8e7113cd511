import { formatClockTime } from '@/core/time/hong-kong-time';

import {
  createTestBand,
  createTestCatalog,
} from '../../../../tests/support/create-test-catalog';
import type { HeadwayBand } from './models';
import {
  getHeadway,
  getScheduledDepartures,
  getServiceStatus,
} from './timetable';

const ROUTE_IDS = ['kmb-1-out-1'];
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** 2027-01-04 is a Monday. */
const parseTime = (time: string) => Date.parse(`${time}+08:00`);

function createSource(timetable?: Partial<HeadwayBand>[], holidays?: string[]) {
  return createTestCatalog({
    stops: [],
    routes: [
      {
        id: 'kmb-1-out-1',
        stopIds: [],
        timetable: timetable?.map(createTestBand),
      },
    ],
    holidays,
  });
}

describe('getServiceStatus', () => {
  const getStatus = (source: ReturnType<typeof createSource>, time: string) =>
    getServiceStatus(source, ROUTE_IDS, parseTime(time));

  it.each([
    ['within a band', '12:00'],
    ['shortly before the first bus', '05:50'],
    ['while the last bus is on the road', '23:45'],
  ])('is running %s', (_, time) => {
    expect(getStatus(createSource([{}]), `2027-01-04T${time}`)).toEqual({
      kind: 'running',
    });
  });

  it('gives the next start at night', () => {
    expect(getStatus(createSource([{}]), '2027-01-04T03:00')).toEqual({
      kind: 'notRunning',
      nextStartMs: parseTime('2027-01-04T06:00'),
    });
  });

  it("is running after midnight on the previous day's service", () => {
    const source = createSource([
      { weekdays: [5], startMinute: 23 * 60, endMinute: 29 * 60 },
    ]);

    expect(getStatus(source, '2027-01-09T03:00').kind).toBe('running');
  });

  it('skips a weekend and a holiday to the next start', () => {
    const source = createSource(
      [{ weekdays: MONDAY_TO_FRIDAY }],
      ['2027-01-11']
    );

    expect(getStatus(source, '2027-01-09T12:00')).toEqual({
      kind: 'notRunning',
      nextStartMs: parseTime('2027-01-12T06:00'),
    });
  });

  it('runs the Sunday service on a holiday', () => {
    const source = createSource([{ weekdays: [0] }], ['2027-01-01']);

    expect(getStatus(source, '2027-01-01T12:00').kind).toBe('running');
  });

  it('is unknown without a timetable', () => {
    expect(getStatus(createSource(), '2027-01-04T12:00')).toEqual({
      kind: 'unknown',
    });
  });
});

describe('getHeadway', () => {
  const source = createSource([
    { weekdays: [5], headwayMinutes: 4 },
    { weekdays: [6], startMinute: 360, endMinute: 420, headwayMinutes: 20 },
    { weekdays: [6], startMinute: 420, endMinute: 480, headwayMinutes: 30 },
    { weekdays: [0], headwayMinutes: 7, maxHeadwayMinutes: 10 },
  ]);

  it('uses the Hong Kong day and time while it is still Friday in London', () => {
    const timeMs = Date.parse('2027-01-08T23:11Z');

    expect(getHeadway(source, ROUTE_IDS, timeMs)?.minutes).toBe(30);
  });

  it('uses the later band at a boundary', () => {
    expect(
      getHeadway(source, ROUTE_IDS, parseTime('2027-01-09T07:00'))?.minutes
    ).toBe(30);
  });

  it('keeps a published range', () => {
    expect(
      getHeadway(source, ROUTE_IDS, parseTime('2027-01-10T12:00'))
    ).toEqual({ minutes: 7, maxMinutes: 10 });
  });

  it('is undefined outside the bands', () => {
    expect(
      getHeadway(source, ROUTE_IDS, parseTime('2027-01-09T12:00'))
    ).toBeUndefined();
  });
});

describe('getScheduledDepartures', () => {
  const listTimes = (...timetable: Partial<HeadwayBand>[]) =>
    getScheduledDepartures(createSource(timetable), ROUTE_IDS, {
      startMs: parseTime('2027-01-04T06:05'),
      endMs: parseTime('2027-01-04T07:00'),
    }).map(formatClockTime);

  it('steps by each headway and lists a boundary once', () => {
    expect(
      listTimes({ endMinute: 380 }, { startMinute: 380, headwayMinutes: 20 })
    ).toEqual(['6:10', '6:20', '6:40', '7:00']);
  });

  it('steps by the upper end of a range', () => {
    expect(listTimes({ headwayMinutes: 20, maxHeadwayMinutes: 30 })).toEqual([
      '6:30',
      '7:00',
    ]);
  });

  it('lists a single departure', () => {
    expect(
      listTimes({ startMinute: 405, endMinute: 405, headwayMinutes: null })
    ).toEqual(['6:45']);
  });
});
