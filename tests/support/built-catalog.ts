import type { Catalog } from '@/features/catalog/domain/catalog';

import type { ReferenceRoute } from '../../scripts/reference-server/reference-network';
import { loadCatalog } from '../../scripts/support/load-catalog';

export function loadBuiltCatalog(): Catalog {
  const { catalog, source } = loadCatalog();
  if (source !== 'built') {
    throw new Error(
      'assets/generated/ has no catalog: run npm run build:reference'
    );
  }
  return catalog;
}

/** Returns the id of the catalog's route for a record with `isFeedRoute`. */
export function getCatalogRouteId(
  catalog: Catalog,
  { feed, number, bound, serviceType, gmb }: ReferenceRoute
): string {
  if (gmb) return `gmb-${gmb.routeId}-${gmb.routeSeq}`;
  const direction = bound === 'I' ? 'in' : 'out';
  if (feed === 'kmb') return `kmb-${number}-${direction}-${serviceType}`;
  if (feed === 'mtrbus') {
    const variant = serviceType === 1 ? '' : `-${serviceType - 1}`;
    return `mtrbus-${number}${variant}-${direction}`;
  }
  // The inbound half of a Citybus loop is part of its outbound route.
  const loopId = `ctb-${number}-out`;
  const routeId = `ctb-${number}-${direction}`;
  return catalog.getRoute(routeId) ? routeId : loopId;
}
