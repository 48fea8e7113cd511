import type { LocalizedText } from '@/core/i18n/language';
import type {
  RouteVisit,
  VisitPredictions,
} from '@/features/arrivals/domain/eta-feed';
import {
  listVisitsByRouteNumber,
  resolveVisits,
} from '@/features/arrivals/domain/request-plan';
import type { Catalog } from '@/features/catalog/domain/catalog';
import { createStopId, getFeedId } from '@/features/catalog/domain/identifiers';
import type { FeedId } from '@/features/catalog/domain/models';

import type { EtaFixtures } from '../../../dev/eta-fixtures.fake';

export type PredictedVisit = RouteVisit & VisitPredictions;

/** One feed's buses, in no wire format. */
export interface EtaSource {
  readonly predictStop: (feedStopId: string, nowMs: number) => PredictedVisit[];
  readonly predictRoute: (
    routeNumber: string,
    nowMs: number
  ) => PredictedVisit[];
}

export function createEtaSource(
  feedId: FeedId,
  catalog: Catalog,
  fixtures: EtaFixtures
): EtaSource {
  const predictVisits = (
    visits: readonly RouteVisit[],
    nowMs: number
  ): PredictedVisit[] =>
    visits
      .filter(({ route }) => getFeedId(route.operatorId) === feedId)
      .map((visit) => ({
        ...visit,
        ...fixtures.predictVisit(catalog, visit, nowMs),
      }));

  return {
    predictStop: (feedStopId, nowMs) => {
      const visits = catalog.getVisits(createStopId(feedId, feedStopId));
      return predictVisits(resolveVisits(catalog, visits), nowMs);
    },
    predictRoute: (routeNumber, nowMs) =>
      predictVisits(listVisitsByRouteNumber(catalog, routeNumber), nowMs),
  };
}

/** Spreads `text` over fields such as `rmk_en`, `rmk_tc` and `rmk_sc`. */
export function formatTextFields(
  prefix: string,
  text: LocalizedText | null,
  emptyValue: '' | null = ''
): Record<string, string | null> {
  return {
    [`${prefix}_en`]: text?.en ?? emptyValue,
    [`${prefix}_tc`]: text?.['zh-Hant'] ?? emptyValue,
    [`${prefix}_sc`]: text?.['zh-Hans'] ?? emptyValue,
  };
}
