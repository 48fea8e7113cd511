import type { Language } from '@/core/i18n/language';

import type { OperatorId, RouteGroup, Stop } from '../domain/models';
import { catalogMessages } from './i18n';

export function formatOperators(
  operatorIds: readonly OperatorId[],
  language: Language
): string {
  const t = catalogMessages[language];
  return operatorIds.map((id) => t.operators[id]).join(t.listSeparator);
}

/** Returns a spoken label such as "KMB 1A to Star Ferry". */
export function describeRouteGroup(
  { operatorIds, primaryRoute }: RouteGroup,
  language: Language
): string {
  return catalogMessages[language].describeRoute(
    formatOperators(operatorIds, language),
    primaryRoute.number,
    primaryRoute.destName[language]
  );
}

/** @param stop - Undefined if a route lists a stop that has no record. */
export function getStopName(
  stop: Stop | undefined,
  language: Language
): string {
  return stop?.name[language] ?? catalogMessages[language].unknownStop;
}

/** Fares are in Hong Kong dollars, in steps of ten cents. */
export function formatFare(fare: number): string {
  return `$${fare.toFixed(1)}`;
}
