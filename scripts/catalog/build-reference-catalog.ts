import { createAxiosHttpClient } from '@/core/http/axios-http-client';

import { readReferenceNetwork } from '../reference-server/reference-network';
import { startReferenceServer } from '../reference-server/reference-server';
import {
  createTransportDepartmentRoutes,
  getTransportDepartmentEndpoints,
} from '../reference-server/transport-department';
import { buildCatalog, type BuildCatalogOptions } from './build-catalog';

/** Builds the catalog from the reference data, through the loopback server. */
export async function buildReferenceCatalog(
  options: Pick<BuildCatalogOptions, 'outputDirectory' | 'log'>
): Promise<void> {
  const network = readReferenceNetwork();
  const server = await startReferenceServer({
    network,
    routes: createTransportDepartmentRoutes(network),
  });
  await buildCatalog({
    ...options,
    httpClient: createAxiosHttpClient(),
    endpoints: server.endpoints,
    transportDepartmentEndpoints: getTransportDepartmentEndpoints(
      server.getBaseUrl('transportDepartment')
    ),
    minibusRequestIntervalMs: 0,
    nowMs: Date.now(),
    responseCache: new Map(),
  }).finally(server.close);
}
