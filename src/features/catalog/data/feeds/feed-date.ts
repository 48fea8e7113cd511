import { HOUR_MS } from '@/core/time/durations';
import { getHongKongDate } from '@/core/time/hong-kong-time';

/** The operators publish at 05:00 Hong Kong time; one hour is a margin. */
const PUBLICATION_OFFSET_MS = 6 * HOUR_MS;

/** Returns the date of the data that the feeds serve at `timeMs`. */
export function getFeedDate(timeMs: number): string {
  return getHongKongDate(timeMs - PUBLICATION_OFFSET_MS);
}
