import type { Catalog } from './catalog';
import { groupByKey } from './collections';
import { memoizeByKey } from './memoize';
import type { HeadwayBand } from './models';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const MINUTES_PER_DAY = 24 * 60;
/** A band that starts before 3:00 can belong to the evening before it. */
const LATEST_NIGHT_START_MINUTE = 3 * 60;

export type ScheduleBand = Omit<HeadwayBand, 'weekdays'>;

/** The departures from the terminus on the days that share a timetable. */
export interface DaySchedule {
  /** Monday first, with 0 for Sunday and public holidays. */
  readonly weekdays: readonly number[];
  /** Minutes after the service day's midnight; can exceed 1,440. */
  readonly firstMinute: number;
  readonly lastMinute: number;
  /** In time order. */
  readonly bands: readonly ScheduleBand[];
}

/** Sorts the bands, and joins those that touch and have the same headway. */
function mergeBands(bands: readonly ScheduleBand[]): ScheduleBand[] {
  const sortedBands = [...bands].sort(
    (first, second) =>
      first.startMinute - second.startMinute ||
      first.endMinute - second.endMinute
  );
  const mergedBands: ScheduleBand[] = [];
  for (const band of sortedBands) {
    const { startMinute, endMinute, headwayMinutes, maxHeadwayMinutes } = band;
    const index = mergedBands.findIndex(
      (merged) =>
        merged.endMinute >= startMinute &&
        merged.headwayMinutes === headwayMinutes &&
        merged.maxHeadwayMinutes === maxHeadwayMinutes
    );
    const merged = mergedBands[index];
    if (merged) {
      mergedBands[index] = {
        ...merged,
        endMinute: Math.max(merged.endMinute, endMinute),
      };
    } else {
      mergedBands.push({
        startMinute,
        endMinute,
        headwayMinutes,
        maxHeadwayMinutes,
      });
    }
  }
  return mergedBands;
}

interface DayBands {
  readonly weekdays: readonly number[];
  readonly bands: readonly ScheduleBand[];
}

/** Groups the weekdays that have equal bands; a day without any is omitted. */
function groupByDayType(allBands: readonly HeadwayBand[]): DayBands[] {
  const getDayBands = memoizeByKey((weekday: number) =>
    mergeBands(allBands.filter((band) => band.weekdays.includes(weekday)))
  );
  const weekdaysByBands = groupByKey(WEEKDAYS_FROM_MONDAY, (weekday) =>
    JSON.stringify(getDayBands(weekday))
  );
  return [...weekdaysByBands.values()]
    .map((weekdays) => ({ weekdays, bands: getDayBands(weekdays[0] ?? 0) }))
    .filter(({ bands }) => bands.length > 0);
}

/** Returns an equivalent timetable without duplicate or divided bands. */
export function mergeTimetable(bands: readonly HeadwayBand[]): HeadwayBand[] {
  return groupByDayType(bands).flatMap((day) =>
    day.bands.map((band) => ({ ...band, weekdays: day.weekdays }))
  );
}

/** Returns the unbroken periods of a timetable, as bands without a headway. */
export function mergeServiceHours(
  bands: readonly HeadwayBand[]
): HeadwayBand[] {
  return mergeTimetable(
    bands.map((band) => ({
      ...band,
      headwayMinutes: null,
      maxHeadwayMinutes: null,
    }))
  );
}

function getLastMinute(bands: readonly ScheduleBand[]): number {
  return Math.max(...bands.map((band) => band.endMinute));
}

/**
 * Some timetables list the trips after midnight at the start of the day. They
 * move to its end, so that the day starts after the longest break in service.
 */
function rotateToLongestBreak(
  sortedBands: readonly ScheduleBand[]
): ScheduleBand[] {
  const firstMinute = sortedBands[0]?.startMinute ?? 0;
  let longestBreak = firstMinute + MINUTES_PER_DAY - getLastMinute(sortedBands);
  let startIndex = 0;
  sortedBands.forEach((band, index) => {
    if (index === 0 || firstMinute >= LATEST_NIGHT_START_MINUTE) return;
    const breakMinutes =
      band.startMinute - getLastMinute(sortedBands.slice(0, index));
    if (breakMinutes > Math.max(longestBreak, 0)) {
      longestBreak = breakMinutes;
      startIndex = index;
    }
  });
  return mergeBands([
    ...sortedBands.slice(startIndex),
    ...sortedBands.slice(0, startIndex).map((band) => ({
      ...band,
      startMinute: band.startMinute + MINUTES_PER_DAY,
      endMinute: band.endMinute + MINUTES_PER_DAY,
    })),
  ]);
}

/** Returns the routes' combined schedule for each day type that has service. */
export function getSchedule(
  source: Pick<Catalog, 'getTimetable'>,
  routeIds: readonly string[]
): DaySchedule[] {
  const allBands = routeIds.flatMap((id) => source.getTimetable(id) ?? []);
  return groupByDayType(allBands).map((day) => {
    const bands = rotateToLongestBreak(day.bands);
    return {
      weekdays: day.weekdays,
      firstMinute: bands[0]?.startMinute ?? 0,
      lastMinute: getLastMinute(bands),
      bands,
    };
  });
}
