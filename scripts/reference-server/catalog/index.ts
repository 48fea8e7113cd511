import type { FeedId } from '@/features/catalog/domain/models';

import type { ReferenceNetwork } from '../reference-network';
import type { ServerRoute } from '../server-route';
import { createCitybusCatalogRoutes } from './citybus-routes';
import { createKmbCatalogRoutes } from './kmb-routes';
import { createMinibusCatalogRoutes } from './minibus-routes';
import { createMtrBusCatalogRoutes } from './mtr-bus-routes';

/** Serves `network` through the four operators' catalog endpoints. */
export function createCatalogRoutes(network: ReferenceNetwork): ServerRoute[] {
  const selectFeed = (feedId: FeedId): ReferenceNetwork => ({
    ...network,
    stops: network.stops.filter((stop) => stop.feed === feedId),
    routes: network.routes.filter((route) => route.feed === feedId),
  });
  return [
    ...createKmbCatalogRoutes(selectFeed('kmb')),
    ...createCitybusCatalogRoutes(selectFeed('ctb')),
    ...createMtrBusCatalogRoutes(selectFeed('mtrbus')),
    ...createMinibusCatalogRoutes(selectFeed('gmb')),
  ];
}
