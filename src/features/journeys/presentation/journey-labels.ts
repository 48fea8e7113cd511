import { commonMessages } from '@/core/i18n/common-messages';
import type { Language } from '@/core/i18n/language';

import type { LegEstimate } from '../domain/journey-estimate';
import { getStopCount } from '../domain/journey-leg';
import type { JourneyLeg, LegSelection } from '../domain/models';
import { isSameStop } from '../domain/transfer';
import { journeyMessages } from './i18n';

/** Joins short facts, and keeps each number on one line with its unit. */
export function joinFacts(facts: readonly string[]): string {
  return facts.map((fact) => fact.replace(/(\d) /g, '$1\u00A0')).join(' · ');
}

/** Returns "Same stop", or a label such as "Walk 140 m". */
export function describeWalk(walkMeters: number, language: Language): string {
  const t = journeyMessages[language];
  return isSameStop(walkMeters)
    ? t.sameStop
    : t.walk(commonMessages[language].distance(walkMeters));
}

/** Returns a label such as "13 stops · 20 min". */
export function describeLegLength(
  leg: LegSelection & Pick<JourneyLeg, 'rideMinutesEstimate'>,
  language: Language
): string {
  const common = commonMessages[language];
  const minutes = Math.max(1, Math.round(leg.rideMinutesEstimate));
  return joinFacts([common.stops(getStopCount(leg)), common.minutes(minutes)]);
}

export function describeBrokenLeg(leg: JourneyLeg, language: Language): string {
  return journeyMessages[language].brokenLeg(
    leg.routeNumber,
    leg.boardStop.name[language],
    leg.alightStop.name[language]
  );
}

/** Returns why a leg after a transfer has no time, or null if it needs no note. */
export function describeMissingConnection(
  leg: JourneyLeg,
  estimate: LegEstimate,
  language: Language
): string | null {
  const t = journeyMessages[language];
  if (leg.index === 0) return null;
  if (estimate.kind === 'noBus') return t.noConnection;
  return estimate.kind === 'unavailable'
    ? t.timesUnavailable(leg.routeNumber)
    : null;
}
