import { renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  REVISIONS_FILE_NAME,
  type RevisionsFile,
} from '@/features/catalog/data/cache/bundled-revisions';

import { writeBundledCatalog } from '../support/write-bundled-catalog';
import { fetchSnapshots, type FetchSnapshotsOptions } from './fetch-snapshots';
import { buildRouteDetails } from './transport-department/build-route-details';
import { formatCoverage } from './transport-department/coverage';
import type { TransportDepartmentEndpoints } from './transport-department/endpoints';

export interface BuildCatalogOptions extends FetchSnapshotsOptions {
  readonly transportDepartmentEndpoints: TransportDepartmentEndpoints;
  readonly outputDirectory: string;
}

/** Writes the bundled catalog. If any source fails, it writes nothing. */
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
    log,
  });

  writeBundledCatalog({ outputDirectory, networks, details });
  // Last, because revisions that are newer than their data would hide changes.
  const revisionsFile: RevisionsFile = Object.fromEntries(
    snapshots.map(({ network, revisions }) => [network.feedId, revisions])
  );
  const revisionsPath = path.join(outputDirectory, REVISIONS_FILE_NAME);
  writeFileSync(`${revisionsPath}.tmp`, JSON.stringify(revisionsFile));
  renameSync(`${revisionsPath}.tmp`, revisionsPath);

  log(formatCoverage(networks, details));
  log(`Wrote the catalog to ${outputDirectory}`);
}
