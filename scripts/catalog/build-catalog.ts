import path from 'node:path';

import {
  REVISIONS_FILE_NAME,
  type RevisionsFile,
} from '@/features/catalog/data/cache/bundled-revisions';

import { writeBundledCatalog } from '../support/write-bundled-catalog';
import { writeFileAtomically } from '../support/write-file-atomically';
import { fetchSnapshots, type FetchSnapshotsOptions } from './fetch-snapshots';
import { buildRouteDetails } from './transport-department/build-route-details';
import { formatCoverage } from './transport-department/coverage';
import type { TransportDepartmentEndpoints } from './transport-department/endpoints';

export interface BuildCatalogOptions extends FetchSnapshotsOptions {
  readonly transportDepartmentEndpoints: TransportDepartmentEndpoints;
  readonly retryDelaysMs?: readonly number[];
  readonly outputDirectory: string;
}

/** Writes the bundled catalog. If a required source fails, it writes nothing. */
export async function buildCatalog({
  transportDepartmentEndpoints,
  outputDirectory,
  ...options
}: BuildCatalogOptions): Promise<void> {
  const { httpClient, log } = options;
  const snapshots = await fetchSnapshots(options);
  const networks = snapshots.map((snapshot) => snapshot.network);
  const details = await buildRouteDetails({
    networks,
    endpoints: transportDepartmentEndpoints,
    httpClient,
    retryDelaysMs: options.retryDelaysMs,
    log,
  });

  writeBundledCatalog({ outputDirectory, networks, details });
  // Last, because revisions that are newer than their data would hide changes.
  const revisionsFile: RevisionsFile = Object.fromEntries(
    snapshots.map(({ network, revisions }) => [network.feedId, revisions])
  );
  writeFileAtomically(
    path.join(outputDirectory, REVISIONS_FILE_NAME),
    JSON.stringify(revisionsFile)
  );

  log(formatCoverage(networks, details));
  log(`Wrote the catalog to ${outputDirectory}`);
}
