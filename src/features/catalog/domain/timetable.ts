import { DAY_MS, MINUTE_MS } from '@/core/time/durations';
import {
  getHongKongDate,
  getHongKongWeekday,
  getStartOfHongKongDayMs,
} from '@/core/time/hong-kong-time';

import type { Catalog } from './catalog';
import { concatMapped } from './collections';
import { memoizeByKey } from './memoize';
import type { HeadwayBand } from './models';

/** A route is in service from this long before a departure from the terminus. */
const LEAD_MINUTES = 15;
/**
 * A bus reaches a stop within the base time, which covers an express section,
 * plus a time for each earlier stop.
 */
const BASE_TRIP_MINUTES = 60;
const TRIP_MINUTES_PER_STOP = 1.5;
/** Covers a weekly service whose next day is a public holiday. */
const NEXT_START_SEARCH_MS = 15 * DAY_MS;

type TimetableSource = Pick<
  Catalog,
  'getTimetable' | 'getServiceHours' | 'isHoliday'
>;

export type ServiceStatus =
  | { readonly kind: 'running' }
  | { readonly kind: 'notRunning'; readonly nextStartMs: number | null }
  | { readonly kind: 'unknown' };

export interface Headway {
  readonly minutes: number;
  /** The upper end of a published range, else null. */
  readonly maxMinutes: number | null;
}

/** Both ends are inclusive. */
export interface TimeWindow {
  readonly startMs: number;
  readonly endMs: number;
}

/** A band on one particular service day. */
interface ServicePeriod extends TimeWindow {
  readonly band: HeadwayBand;
}

/** The part of a time window, in minutes from one service day's midnight. */
interface ServiceDay {
  readonly dayMs: number;
  readonly weekday: number;
  readonly fromMinute: number;
  readonly toMinute: number;
}

/** Nearby asks about the same days for hundreds of routes. */
const getCalendarDay = memoizeByKey((dayMs: number) => ({
  date: getHongKongDate(dayMs),
  weekday: getHongKongWeekday(dayMs),
}));

/** Includes the day before `window`, whose service can run past midnight. */
function listServiceDays(
  source: TimetableSource,
  window: TimeWindow
): ServiceDay[] {
  const days: ServiceDay[] = [];
  const firstDayMs = getStartOfHongKongDayMs(window.startMs) - DAY_MS;
  for (let dayMs = firstDayMs; dayMs <= window.endMs; dayMs += DAY_MS) {
    const { date, weekday } = getCalendarDay(dayMs);
    days.push({
      dayMs,
      weekday: source.isHoliday(date) ? 0 : weekday,
      fromMinute: (window.startMs - dayMs) / MINUTE_MS,
      toMinute: (window.endMs - dayMs) / MINUTE_MS,
    });
  }
  return days;
}

function overlapsDay(band: HeadwayBand, day: ServiceDay): boolean {
  return (
    band.endMinute >= day.fromMinute &&
    band.startMinute <= day.toMinute &&
    band.weekdays.includes(day.weekday)
  );
}

/** Returns the periods of `bands` that overlap `window`. */
function findServicePeriods(
  source: TimetableSource,
  bands: readonly HeadwayBand[],
  window: TimeWindow
): ServicePeriod[] {
  return listServiceDays(source, window).flatMap((day) =>
    bands
      .filter((band) => overlapsDay(band, day))
      .map((band) => ({
        band,
        startMs: day.dayMs + band.startMinute * MINUTE_MS,
        endMs: day.dayMs + band.endMinute * MINUTE_MS,
      }))
  );
}

function collectBands(
  routeIds: readonly string[],
  getBands: Catalog['getTimetable']
): HeadwayBand[] {
  return concatMapped(routeIds, (routeId) => getBands(routeId) ?? []);
}

/**
 * Returns whether a bus of any of the routes is about to leave or can still be
 * on its way to `stopIndex`, or null if none of them has a timetable.
 */
export function isInService(
  source: TimetableSource,
  routeIds: readonly string[],
  nowMs: number,
  stopIndex = 0
): boolean | null {
  const bands = collectBands(routeIds, source.getServiceHours);
  if (bands.length === 0) return null;
  const tripMinutes = BASE_TRIP_MINUTES + stopIndex * TRIP_MINUTES_PER_STOP;
  const days = listServiceDays(source, {
    startMs: nowMs - tripMinutes * MINUTE_MS,
    endMs: nowMs + LEAD_MINUTES * MINUTE_MS,
  });
  return days.some((day) => bands.some((band) => overlapsDay(band, day)));
}

export function getServiceStatus(
  source: TimetableSource,
  routeIds: readonly string[],
  nowMs: number,
  stopIndex = 0
): ServiceStatus {
  const isRunning = isInService(source, routeIds, nowMs, stopIndex);
  if (isRunning === null) return { kind: 'unknown' };
  if (isRunning) return { kind: 'running' };

  const bands = collectBands(routeIds, source.getServiceHours);
  const startTimes = findServicePeriods(source, bands, {
    startMs: nowMs,
    endMs: nowMs + NEXT_START_SEARCH_MS,
  }).map(({ startMs }) => startMs);
  return {
    kind: 'notRunning',
    nextStartMs: startTimes.length > 0 ? Math.min(...startTimes) : null,
  };
}

/** Returns the shortest headway at the terminus at `timeMs`, if one applies. */
export function getHeadway(
  source: TimetableSource,
  routeIds: readonly string[],
  timeMs: number
): Headway | undefined {
  const bands = collectBands(routeIds, source.getTimetable);
  const periods = findServicePeriods(source, bands, {
    startMs: timeMs,
    endMs: timeMs,
  });
  let shortest: Headway | undefined;
  for (const { band, endMs } of periods) {
    if (band.headwayMinutes === null || endMs === timeMs) continue;
    if (!shortest || band.headwayMinutes < shortest.minutes) {
      shortest = {
        minutes: band.headwayMinutes,
        maxMinutes: band.maxHeadwayMinutes,
      };
    }
  }
  return shortest;
}

/** A range of headways counts at its upper end, so no bus is promised early. */
function listDepartures({ band, startMs, endMs }: ServicePeriod): number[] {
  const headwayMinutes = band.maxHeadwayMinutes ?? band.headwayMinutes;
  const departures = [];
  const stepMs = headwayMinutes ? headwayMinutes * MINUTE_MS : Infinity;
  for (let timeMs = startMs; timeMs < endMs; timeMs += stepMs) {
    departures.push(timeMs);
  }
  return [...departures, endMs];
}

/** Returns the departure times from the terminus within `window`, ascending. */
export function getScheduledDepartures(
  source: TimetableSource,
  routeIds: readonly string[],
  window: TimeWindow
): number[] {
  const bands = collectBands(routeIds, source.getTimetable);
  const departures = findServicePeriods(source, bands, window)
    .flatMap(listDepartures)
    .filter((timeMs) => timeMs >= window.startMs && timeMs <= window.endMs);
  return [...new Set(departures)].sort((first, second) => first - second);
}
