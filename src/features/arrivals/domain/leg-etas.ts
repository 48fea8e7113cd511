import type { Catalog } from '@/features/catalog/domain/catalog';
import { listEquivalentRouteIds } from '@/features/catalog/domain/route-visits';

import type { ArrivalTarget, VisitEtas } from './models';

/** Omits the buses of a known variant that lacks the alight stop of `target`. */
export function selectLegEtas(
  catalog: Catalog,
  target: ArrivalTarget,
  visitEtas: VisitEtas | undefined
): VisitEtas | undefined {
  if (!visitEtas || target.alightStopIndex === undefined) return visitEtas;
  const routeIds = listEquivalentRouteIds(
    catalog,
    target,
    target.alightStopIndex
  );
  const etas = visitEtas.etas.filter(
    ({ variantRouteId }) =>
      variantRouteId === undefined || routeIds.includes(variantRouteId)
  );
  return { ...visitEtas, etas };
}
