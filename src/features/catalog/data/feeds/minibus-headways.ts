import { array, boolean, type InferType, number, object, string } from 'yup';

import { parseRows } from '@/core/http/parse-response';

import type { HeadwayBand } from '../../domain/models';

const DAY_MINUTES = 1_440;

const timeSchema = string().matches(/^[0-2]\d:[0-5]\d(:\d\d)?$/);

const headwayRowSchema = object({
  /** Monday first. */
  weekdays: array(boolean().required()).length(7).required(),
  start_time: timeSchema.required(),
  end_time: timeSchema.nullable(),
  frequency: number().min(0).max(DAY_MINUTES).nullable(),
  frequency_upper: number().min(0).max(DAY_MINUTES).nullable(),
});

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

function mapHeadwayRow(row: InferType<typeof headwayRowSchema>): HeadwayBand {
  const startMinute = parseMinuteOfDay(row.start_time);
  const endMinute = parseMinuteOfDay(row.end_time ?? row.start_time);
  const headwayMinutes = (endMinute !== startMinute && row.frequency) || null;
  const upperMinutes = row.frequency_upper ?? 0;
  return {
    weekdays: [0, 1, 2, 3, 4, 5, 6].filter(
      (weekday) => row.weekdays[(weekday + 6) % 7]
    ),
    startMinute,
    endMinute: endMinute < startMinute ? endMinute + DAY_MINUTES : endMinute,
    headwayMinutes,
    maxHeadwayMinutes:
      headwayMinutes !== null && upperMinutes > headwayMinutes
        ? upperMinutes
        : null,
  };
}

/** Maps the valid rows of a direction's `headways`. */
export function mapMinibusHeadways(rows: readonly unknown[]): HeadwayBand[] {
  return parseRows(rows, headwayRowSchema).unwrapOr([]).map(mapHeadwayRow);
}
