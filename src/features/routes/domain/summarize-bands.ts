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
    // A special service's band can lie between two regular ones.
    const joinedBands = summary.map((previous) => joinBands(previous, band));
    const index = joinedBands.findIndex(Boolean);
    summary[index === -1 ? summary.length : index] = joinedBands[index] ?? band;
  }
  return summary;
}
