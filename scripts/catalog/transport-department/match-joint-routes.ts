import { groupByKey } from '@/features/catalog/domain/collections';
import { getFeedId } from '@/features/catalog/domain/identifiers';
import type { JointRouteIds } from '@/features/catalog/domain/route-groups';

import { getSimilarity, type LocatedRoute } from './located-route';
import type { PublishedRoute } from './published-route';

const MIN_SIMILARITY = 0.4;

/**
 * Pairs the two operators' routes of each number that the Transport Department
 * lists as joint, by their stops: their direction codes are often opposite.
 *
 * @returns The most similar pairs first, since a route group joins only one.
 */
export function matchJointRoutes(
  routes: readonly LocatedRoute[],
  publishedRoutes: readonly PublishedRoute[]
): JointRouteIds[] {
  const jointNumbers = new Set(
    publishedRoutes
      .filter(({ companyCodes }) => companyCodes.length > 1)
      .map(({ number }) => number)
  );
  const citybusRoutesByNumber = groupByKey(
    routes.filter(({ operatorId }) => operatorId === 'ctb'),
    ({ number }) => number
  );

  return routes
    .filter(
      ({ operatorId, number }) =>
        getFeedId(operatorId) === 'kmb' && jointNumbers.has(number)
    )
    .flatMap((route) =>
      (citybusRoutesByNumber.get(route.number) ?? []).map((partner) => ({
        routeIds: [route.id, partner.id] as const,
        similarity: getSimilarity(route.stops, partner.stops),
      }))
    )
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)
    .map(({ routeIds }) => routeIds);
}
