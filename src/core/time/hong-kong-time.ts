import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

/** Hong Kong has no daylight saving time. */
const UTC_OFFSET_MS = 8 * HOUR_MS;

/** Returns the instant of the last midnight in Hong Kong. */
export function getStartOfHongKongDayMs(timeMs: number): number {
  return timeMs - ((timeMs + UTC_OFFSET_MS) % DAY_MS);
}

/** Returns the date in Hong Kong as `YYYY-MM-DD`. */
export function getHongKongDate(timeMs: number): string {
  return new Date(timeMs + UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the weekday in Hong Kong, with 0 for Sunday. */
export function getHongKongWeekday(timeMs: number): number {
  return new Date(timeMs + UTC_OFFSET_MS).getUTCDay();
}

/** Formats minutes after midnight as `8:05`; 1,470 is `0:30`. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const hours = Math.floor(minuteOfDay / 60) % 24;
  const minutes = Math.floor(minuteOfDay % 60);
  return `${hours}:${String(minutes).padStart(2, '0')}`;
}

/** Formats an instant as 24-hour Hong Kong time, whatever the phone's zone. */
export function formatClockTime(timeMs: number): string {
  return formatMinuteOfDay(
    (timeMs - getStartOfHongKongDayMs(timeMs)) / MINUTE_MS
  );
}
