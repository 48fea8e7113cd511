import { groupByKey } from './collections';
import type { HeadwayBand } from './models';
import type { TimetableSource } from './timetable';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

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

/** Returns one schedule for each day type; a day without service has none. */
export function createSchedule(
  allBands: readonly HeadwayBand[]
): DaySchedule[] {
  const getDayBands = (weekday: number): ScheduleBand[] =>
    mergeBands(allBands.filter((band) => band.weekdays.includes(weekday)));
  const weekdaysByBands = groupByKey(WEEKDAYS_FROM_MONDAY, (weekday) =>
    JSON.stringify(getDayBands(weekday))
  );

  return [...weekdaysByBands.values()].flatMap((weekdays) => {
    const bands = getDayBands(weekdays[0] ?? 0);
    if (bands.length === 0) return [];
    return {
      weekdays,
      firstMinute: Math.min(...bands.map((band) => band.startMinute)),
      lastMinute: Math.max(...bands.map((band) => band.endMinute)),
      bands,
    };
  });
}

/** Returns the combined schedule of the routes. */
export function getSchedule(
  source: Pick<TimetableSource, 'getTimetable'>,
  routeIds: readonly string[]
): DaySchedule[] {
  return createSchedule(
    routeIds.flatMap((id) => source.getTimetable(id) ?? [])
  );
}
