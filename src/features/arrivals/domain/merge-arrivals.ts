import type { OperatorId, StopVisit } from '@/features/catalog/domain/models';

import { getUpcomingEtas } from './countdown';
import type { VisitPredictions } from './eta-feed';
import type { Arrivals, Eta, VisitEtas } from './models';

/** A row takes the first of these that any of its sources has. */
const STATUS_PRIORITY = [
  'offline',
  'unavailable',
  'loading',
  'loaded',
] as const;

/** The state of one operator's visit within a row. */
export interface ArrivalSource {
  readonly operatorId: OperatorId;
  readonly status: Arrivals['status'];
  readonly visitEtas: VisitEtas | undefined;
}

/** Times are UTC ISO strings of one length, so they sort as text. */
function rankEtas(etas: readonly Omit<Eta, 'seq'>[]): Eta[] {
  const arrivalTimes = [...new Set(etas.map((eta) => eta.arrivalAt))].sort();
  return arrivalTimes.flatMap((arrivalAt, index) => {
    const eta = etas.find((candidate) => candidate.arrivalAt === arrivalAt);
    return eta === undefined ? [] : [{ ...eta, seq: index + 1 }];
  });
}

export function createVisitEtas(
  { routeId, stopId, stopIndex }: StopVisit,
  { predictions, remark }: VisitPredictions,
  fetchedAt: string
): VisitEtas {
  const etas = predictions.map((prediction) => ({
    routeId,
    stopId,
    stopIndex,
    arrivalAt: new Date(prediction.arrivalAtMs).toISOString(),
    isScheduled: prediction.isScheduled,
    isFinalBus: prediction.isFinalBus,
    variantRouteId: prediction.variantRouteId,
    remark: prediction.remark,
    fetchedAt,
  }));
  return { etas: rankEtas(etas), remark, fetchedAt };
}

/**
 * Combines a row's operators and variants. The row is `loaded`, and can show a
 * remark or "no departures", only when every source has answered.
 */
export function mergeArrivals(
  sources: readonly ArrivalSource[],
  nowMs: number
): Arrivals {
  const status =
    STATUS_PRIORITY.find((candidate) =>
      sources.some((source) => source.status === candidate)
    ) ?? 'unavailable';
  const failedOperatorIds = sources
    .filter((source) => source.status === 'unavailable')
    .map((source) => source.operatorId);
  const answers = sources.flatMap((source) => source.visitEtas ?? []);
  const etas = rankEtas(answers.flatMap((answer) => answer.etas));
  const upcomingEtas = getUpcomingEtas(etas, nowMs);
  const fetchTimes = (upcomingEtas.length > 0 ? upcomingEtas : answers).map(
    ({ fetchedAt }) => fetchedAt
  );
  const hasReason = status === 'loaded' && upcomingEtas.length === 0;

  return {
    status,
    failedOperatorIds: [...new Set(failedOperatorIds)],
    etas,
    remark: hasReason
      ? (answers.find(({ remark }) => remark !== null)?.remark ?? null)
      : null,
    fetchedAt: fetchTimes.sort()[0] ?? null,
  };
}
