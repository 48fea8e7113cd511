import type { ScheduleBand } from '@/features/catalog/domain/schedule';

/** A range such as 10 to 15 min still tells a rider how long to wait. */
const MAX_RANGE_RATIO = 1.5;

function joinBands(
  first: ScheduleBand,
  second: ScheduleBand
): ScheduleBand | null {
  if (first.headwayMinutes === null || second.headwayMinutes === null) {
    return null;
  }
  const minutes = Math.min(first.headwayMinutes, second.headwayMinutes);
  const maxMinutes = Math.max(
    first.maxHeadwayMinutes ?? first.headwayMinutes,
    second.maxHeadwayMinutes ?? second.headwayMinutes
  );
  const isContinuous = first.endMinute === second.startMinute;
  if (!isContinuous || maxMinutes > minutes * MAX_RANGE_RATIO) return null;
  return {
    startMinute: first.startMinute,
    endMinute: second.endMinute,
    headwayMinutes: minutes,
    maxHeadwayMinutes: maxMinutes > minutes ? maxMinutes : null,
  };
}

/**
 * Joins consecutive bands with similar headways into ranges, because the
 * published timetable of a busy route has over thirty bands a day.
 */
export function summarizeBands(bands: readonly ScheduleBand[]): ScheduleBand[] {
  const summary: ScheduleBand[] = [];
  for (const band of bands) {
    const previous = summary.at(-1);
    const joined = previous && joinBands(previous, band);
    if (joined) summary[summary.length - 1] = joined;
    else summary.push(band);
  }
  return summary;
}
