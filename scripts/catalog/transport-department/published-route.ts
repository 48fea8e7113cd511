import { groupByKey } from '@/features/catalog/domain/collections';
import type { Route } from '@/features/catalog/domain/models';

/** How the Transport Department identifies a route in each of its datasets. */
export interface PublishedRoute {
  /** For a minibus, also the route id of the operator's feed. */
  readonly routeId: string;
  /** The operators, such as `KMB` and `CTB` for a joint route. */
  readonly companyCodes: readonly string[];
  readonly number: string;
}

/** Some MTR Bus routes are listed under KMB, which holds their franchise. */
const COMPANY_CODES_BY_OPERATOR = {
  kmb: ['KMB', 'LWB'],
  lwb: ['KMB', 'LWB'],
  ctb: ['CTB'],
  mtrbus: ['LRTFeeder', 'KMB'],
} as const;

/** Creates the lookup of the published routes that could be `route`. */
export function createCandidateFinder<Published extends PublishedRoute>(
  publishedRoutes: readonly Published[]
): (route: Route) => Published[] {
  const byRouteId = groupByKey(publishedRoutes, ({ routeId }) => routeId);
  const byNumber = groupByKey(publishedRoutes, ({ number }) => number);
  return ({ operatorId, feedRouteId, number }) =>
    operatorId === 'gmb'
      ? (byRouteId.get(feedRouteId) ?? [])
      : (byNumber.get(number) ?? []).filter(({ companyCodes }) =>
          COMPANY_CODES_BY_OPERATOR[operatorId].some((code) =>
            companyCodes.includes(code)
          )
        );
}
