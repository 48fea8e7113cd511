import type { LocalizedText } from '@/core/i18n/language';
import type {
  Prediction,
  RouteVisit,
  VisitPredictions,
} from '@/features/arrivals/domain/eta-feed';
import type { Catalog } from '@/features/catalog/domain/catalog';
import type { StopVisit } from '@/features/catalog/domain/models';

import { simulatePredictions } from './eta-simulation.fake';

export interface FixedEtas {
  /** A number is the arrival time in epoch milliseconds of a live bus. */
  readonly etas: readonly (number | Prediction)[];
  /** The operator's reason for having no times. */
  readonly remark?: LocalizedText;
}

/** Simulated buses, except where a test has fixed the ETAs. */
export interface EtaFixtures {
  /**
   * Fixes the ETAs of the visits that have every field of `filter`; by default
   * all visits. The latest matching call wins.
   */
  readonly fixEtas: (fixedEtas: FixedEtas, filter?: Partial<StopVisit>) => void;
  /** Returns every visit to the simulation. */
  readonly resetEtas: () => void;
  readonly predictVisit: (
    catalog: Catalog,
    visit: RouteVisit,
    nowMs: number
  ) => VisitPredictions;
}

function isMatch(filter: Partial<StopVisit>, visit: StopVisit): boolean {
  return (['routeId', 'stopId', 'stopIndex'] as const).every(
    (field) => filter[field] === undefined || filter[field] === visit[field]
  );
}

export function createEtaFixtures(): EtaFixtures {
  let fixtures: (VisitPredictions & { filter: Partial<StopVisit> })[] = [];

  return {
    fixEtas: ({ etas, remark = null }, filter = {}) => {
      const predictions = etas.map((eta) =>
        typeof eta === 'number'
          ? { arrivalAtMs: eta, isScheduled: false, remark: null }
          : eta
      );
      fixtures = [{ predictions, remark, filter }, ...fixtures];
    },
    resetEtas: () => {
      fixtures = [];
    },
    predictVisit: (catalog, visit, nowMs) =>
      fixtures.find(({ filter }) => isMatch(filter, visit)) ?? {
        predictions: simulatePredictions(catalog, visit, nowMs),
        remark: null,
      },
  };
}
