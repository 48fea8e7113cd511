import { array, mixed, object } from 'yup';

import type { HttpClient } from '@/core/http/http-client';

import { downloadJson } from './download';

const DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;

/** `dtstart` is the date followed by its iCalendar parameters. */
const eventSchema = object({
  dtstart: array(mixed())
    .required()
    .test('date', '${path}[0] must be a date as YYYYMMDD', (values) =>
      DATE_PATTERN.test(String(values?.[0]))
    ),
});

const calendarSchema = object({
  vcalendar: array(object({ vevent: array(eventSchema).min(1).required() }))
    .min(1)
    .required(),
});

/** Returns the public holidays as `YYYY-MM-DD`. */
export async function fetchHolidays(
  httpClient: HttpClient,
  url: string
): Promise<string[]> {
  const { vcalendar } = await downloadJson(httpClient, url, calendarSchema);
  return vcalendar
    .flatMap(({ vevent }) => vevent)
    .map(({ dtstart }) => String(dtstart[0]).replace(DATE_PATTERN, '$1-$2-$3'));
}
