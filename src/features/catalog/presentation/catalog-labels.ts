import type { Language } from '@/core/i18n/language';

import type { OperatorId, Route, RouteGroup, Stop } from '../domain/models';
import { catalogMessages } from './i18n';

export function formatOperators(
  operatorIds: readonly OperatorId[],
  language: Language
): string {
  const t = catalogMessages[language];
  return operatorIds.map((id) => t.operators[id]).join(t.listSeparator);
}

/** Returns the destination of a whole route, marking a joined loop as such. */
export function formatRouteDestination(
  route: Route,
  language: Language
): string {
  const destination = route.destName[language];
  return route.returnStartIndex === undefined
    ? destination
    : catalogMessages[language].circularDestination(destination);
}

/** Returns a spoken label such as "KMB 1A to Star Ferry". */
export function describeRouteGroup(
  { operatorIds, primaryRoute }: RouteGroup,
  language: Language,
  destination = formatRouteDestination(primaryRoute, language)
): string {
  return catalogMessages[language].describeRoute(
    formatOperators(operatorIds, language),
    primaryRoute.number,
    destination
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
