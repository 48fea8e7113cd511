import type { HeadwayBand } from '../domain/models';

type BandTuple = [
  weekdayMask: number,
  startMinute: number,
  endMinute: number,
  headwayMinutes: number,
  maxHeadwayMinutes: number,
];

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const WEEKDAYS_BY_MASK = Array.from(
  { length: 1 << WEEKDAYS.length },
  (_, mask) => WEEKDAYS.filter((weekday) => mask & (1 << weekday))
);

/** A timetable stays one string until its route is shown. Zero encodes null. */
export function encodeTimetable(bands: readonly HeadwayBand[]): string {
  return JSON.stringify(
    bands.map((band): BandTuple => [
      band.weekdays.reduce((mask, weekday) => mask | (1 << weekday), 0),
      band.startMinute,
      band.endMinute,
      band.headwayMinutes ?? 0,
      band.maxHeadwayMinutes ?? 0,
    ])
  );
}

export function decodeTimetable(encodedTimetable: string): HeadwayBand[] {
  return (JSON.parse(encodedTimetable) as BandTuple[]).map((tuple) => ({
    weekdays: WEEKDAYS_BY_MASK[tuple[0]] ?? [],
    startMinute: tuple[1],
    endMinute: tuple[2],
    headwayMinutes: tuple[3] || null,
    maxHeadwayMinutes: tuple[4] || null,
  }));
}
