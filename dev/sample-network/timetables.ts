import type { HeadwayBand } from '@/features/catalog/domain/models';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

type Period = readonly [
  startHour: number,
  endHour: number,
  headwayMinutes: number | null,
  maxHeadwayMinutes?: number,
];

function createBands(
  weekdays: readonly number[],
  periods: readonly Period[]
): HeadwayBand[] {
  return periods.map(([startHour, endHour, headwayMinutes, maxMinutes]) => ({
    weekdays,
    startMinute: startHour * 60,
    endMinute: endHour * 60,
    headwayMinutes,
    maxHeadwayMinutes: maxMinutes ?? null,
  }));
}

/** Runs from 5:30 to 0:30, most often at the weekday peaks. */
export function createDayTimetable(peakHeadwayMinutes: number): HeadwayBand[] {
  return [
    ...createBands(MONDAY_TO_FRIDAY, [
      [5.5, 7, 15],
      [7, 9.5, peakHeadwayMinutes],
      [9.5, 17, peakHeadwayMinutes + 3],
      [17, 20, peakHeadwayMinutes],
      [20, 24.5, 15],
    ]),
    ...createBands(
      [6],
      [
        [5.5, 8, 15],
        [8, 20, peakHeadwayMinutes + 2],
        [20, 24.5, 15],
      ]
    ),
    ...createBands(
      [0],
      [
        [6, 9, 20],
        [9, 24, peakHeadwayMinutes + 4],
      ]
    ),
  ];
}

export const NIGHT_TIMETABLE = createBands(EVERY_DAY, [[24.25, 29, 20]]);

export const MINIBUS_TIMETABLE = createBands(EVERY_DAY, [
  [6, 20, 7, 10],
  [20, 23.5, 12, 15],
]);

export const MORNING_PEAK_TIMETABLE = createBands(MONDAY_TO_FRIDAY, [
  [7.25, 7.25, null],
  [7.75, 7.75, null],
]);
