import { DAY_MS, MINUTE_MS } from '@/core/time/durations';
import {
  getHongKongDate,
  getHongKongWeekday,
  getStartOfHongKongDayMs,
} from '@/core/time/hong-kong-time';

import type { Catalog } from './catalog';
import type { HeadwayBand } from './models';

/** A route is in service from this long before a departure from the terminus. */
const LEAD_MINUTES = 15;
/** The last bus is still on the road for about this long. */
const TRIP_MINUTES = 60;
/** Covers a weekly service whose next day is a public holiday. */
const NEXT_START_SEARCH_MS = 15 * DAY_MS;

export type TimetableSource = Pick<Catalog, 'getTimetable' | 'isHoliday'>;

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

/** Returns the periods that overlap `window`, in no particular order. */
function findServicePeriods(
  source: TimetableSource,
  routeIds: readonly string[],
  window: TimeWindow
): ServicePeriod[] {
  const periods: ServicePeriod[] = [];
  // The previous service day can run past midnight.
  const firstDayMs = getStartOfHongKongDayMs(window.startMs) - DAY_MS;
  for (let dayMs = firstDayMs; dayMs <= window.endMs; dayMs += DAY_MS) {
    const weekday = source.isHoliday(getHongKongDate(dayMs))
      ? 0
      : getHongKongWeekday(dayMs);
    const fromMinute = (window.startMs - dayMs) / MINUTE_MS;
    const toMinute = (window.endMs - dayMs) / MINUTE_MS;
    for (const routeId of routeIds) {
      for (const band of source.getTimetable(routeId) ?? []) {
        if (
          band.endMinute >= fromMinute &&
          band.startMinute <= toMinute &&
          band.weekdays.includes(weekday)
        ) {
          periods.push({
            band,
            startMs: dayMs + band.startMinute * MINUTE_MS,
            endMs: dayMs + band.endMinute * MINUTE_MS,
          });
        }
      }
    }
  }
  return periods;
}

/**
 * Returns whether a bus of any of the routes is on the road or about to leave,
 * or null if none of them has a timetable.
 */
export function isInService(
  source: TimetableSource,
  routeIds: readonly string[],
  nowMs: number
): boolean | null {
  if (!routeIds.some(source.getTimetable)) return null;
  const periods = findServicePeriods(source, routeIds, {
    startMs: nowMs - TRIP_MINUTES * MINUTE_MS,
    endMs: nowMs + LEAD_MINUTES * MINUTE_MS,
  });
  return periods.length > 0;
}

export function getServiceStatus(
  source: TimetableSource,
  routeIds: readonly string[],
  nowMs: number
): ServiceStatus {
  const isRunning = isInService(source, routeIds, nowMs);
  if (isRunning === null) return { kind: 'unknown' };
  if (isRunning) return { kind: 'running' };

  const startTimes = findServicePeriods(source, routeIds, {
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
  const periods = findServicePeriods(source, routeIds, {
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
  const departures = findServicePeriods(source, routeIds, window)
    .flatMap(listDepartures)
    .filter((timeMs) => timeMs >= window.startMs && timeMs <= window.endMs);
  return [...new Set(departures)].sort((first, second) => first - second);
}
