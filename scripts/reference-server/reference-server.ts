import { createCatalogRoutes } from './catalog';
import {
  type LoopbackServer,
  type LoopbackServerOptions,
  startLoopbackServer,
} from './loopback-server';
import {
  readReferenceNetwork,
  type ReferenceNetwork,
} from './reference-network';

export interface ReferenceServerOptions extends Partial<LoopbackServerOptions> {
  /** Defaults to the whole reference network. */
  readonly network?: ReferenceNetwork;
}

/** Serves `routes`, and then the operators' catalog endpoints for `network`. */
export function startReferenceServer({
  network = readReferenceNetwork(),
  routes = [],
  getNowMs,
}: ReferenceServerOptions = {}): Promise<LoopbackServer> {
  return startLoopbackServer({
    routes: [...routes, ...createCatalogRoutes(network)],
    getNowMs,
  });
}
