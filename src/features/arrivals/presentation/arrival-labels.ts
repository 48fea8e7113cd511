import { commonMessages } from '@/core/i18n/common-messages';
import type { Language } from '@/core/i18n/language';
import { DAY_MS } from '@/core/time/durations';
import {
  formatClockTime,
  getHongKongDate,
  getHongKongWeekday,
  getStartOfHongKongDayMs,
} from '@/core/time/hong-kong-time';
import { formatOperators } from '@/features/catalog/presentation/catalog-labels';
import type { Settings } from '@/features/settings/domain/settings';

import {
  getAgeMinutes,
  getRemainingSeconds,
  getUpcomingEtas,
  getUrgency,
  isStale,
  splitRemainingSeconds,
} from '../domain/countdown';
import type { Arrivals, Eta } from '../domain/models';
import { arrivalsMessages } from './i18n';

interface LabelOptions {
  readonly nowMs: number;
  readonly language: Language;
}

/**
 * Returns what a chip's number and colour say, in words. It counts whole
 * minutes, so a screen reader is not interrupted each second.
 */
export function describeEta(
  eta: Eta,
  { nowMs, language, settings }: LabelOptions & { readonly settings: Settings }
): string {
  const t = arrivalsMessages[language];
  const remainingSeconds = getRemainingSeconds(eta.arrivalAt, nowMs);
  const parts =
    remainingSeconds <= 0
      ? [t.arriving]
      : [
          t.spokenMinutes(splitRemainingSeconds(remainingSeconds).minutes),
          t.urgency[getUrgency(remainingSeconds, settings)],
        ];
  if (eta.isScheduled) parts.push(t.scheduled);
  if (isStale(eta.fetchedAt, nowMs)) parts.push(t.outOfDate);
  return parts.join(', ');
}

/** Returns whether the operator has recently answered that no bus is coming. */
export function hasNoDepartures(arrivals: Arrivals, nowMs: number): boolean {
  return (
    arrivals.status === 'loaded' &&
    !isStale(arrivals.fetchedAt, nowMs) &&
    getUpcomingEtas(arrivals.etas, nowMs).length === 0
  );
}

/** Returns why times are missing, old or special, or null for current times. */
export function describeArrivalsStatus(
  arrivals: Arrivals,
  { nowMs, language }: LabelOptions
): string | null {
  const t = arrivalsMessages[language];
  const [nextEta] = getUpcomingEtas(arrivals.etas, nowMs);
  const { fetchedAt, status } = arrivals;
  const lines: string[] = [];

  if (status === 'unavailable') {
    lines.push(
      t.unavailable(formatOperators(arrivals.failedOperatorIds, language))
    );
  }
  if (nextEta?.remark) lines.push(nextEta.remark[language]);
  if (nextEta && fetchedAt !== null && isStale(fetchedAt, nowMs)) {
    lines.push(t.lastUpdated(getAgeMinutes(fetchedAt, nowMs)));
  }
  if (!nextEta && status === 'offline') lines.push(t.offline);
  if (hasNoDepartures(arrivals, nowMs)) {
    lines.push(arrivals.remark?.[language] ?? t.noDepartures);
  }
  return lines.length > 0 ? lines.join('\n') : null;
}

/** Returns a label such as "Starts tomorrow at 7:05". */
export function describeNextStart(
  startMs: number,
  { nowMs, language }: LabelOptions
): string {
  const t = arrivalsMessages[language];
  const dayCount = Math.floor(
    (startMs - getStartOfHongKongDayMs(nowMs)) / DAY_MS
  );
  const weekday =
    dayCount < 7
      ? commonMessages[language].weekdays[getHongKongWeekday(startMs)]
      : null;
  const day =
    [t.today, t.tomorrow][dayCount] ?? weekday ?? getHongKongDate(startMs);
  return t.nextStart(day, formatClockTime(startMs));
}
