import type { FeedId } from '@/features/catalog/domain/models';

import type { ReferenceNetwork } from '../reference-network';
import type { ServerRoute } from '../server-route';
import { createCitybusRoutes } from './citybus-routes';
import { createKmbRoutes } from './kmb-routes';
import { createMinibusRoutes } from './minibus-routes';
import { createMtrBusRoutes } from './mtr-bus-routes';

/** Serves `network` through the four operators' catalog endpoints. */
export function createCatalogRoutes(network: ReferenceNetwork): ServerRoute[] {
  const selectFeed = (feedId: FeedId): ReferenceNetwork => ({
    ...network,
    stops: network.stops.filter((stop) => stop.feed === feedId),
    routes: network.routes.filter((route) => route.feed === feedId),
  });
  return [
    ...createKmbRoutes(selectFeed('kmb')),
    ...createCitybusRoutes(selectFeed('ctb')),
    ...createMtrBusRoutes(selectFeed('mtrbus')),
    ...createMinibusRoutes(selectFeed('gmb')),
  ];
}
