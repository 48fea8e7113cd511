import { rmSync } from 'node:fs';
import path from 'node:path';

import { getErrorMessage } from '@/core/errors/get-error-message';
import { createAxiosHttpClient } from '@/core/http/axios-http-client';
import { OPEN_DATA_ENDPOINTS } from '@/features/catalog/data/feed-endpoints';

import { buildCatalog } from './catalog/build-catalog';
import { createDiskResponseCache } from './catalog/disk-response-cache';
import { createRetryingHttpClient } from './catalog/retrying-http-client';
import { TRANSPORT_DEPARTMENT_ENDPOINTS } from './catalog/transport-department/endpoints';
import { GENERATED_DIRECTORY } from './support/load-catalog';

const CACHE_DIRECTORY = path.join(__dirname, '../.cache/catalog');
const RETRY_DELAYS_MS = [2_000, 8_000, 30_000, 120_000];

async function main(): Promise<void> {
  await buildCatalog({
    httpClient: createRetryingHttpClient(
      createAxiosHttpClient(),
      RETRY_DELAYS_MS
    ),
    retryDelaysMs: RETRY_DELAYS_MS,
    endpoints: OPEN_DATA_ENDPOINTS,
    transportDepartmentEndpoints: TRANSPORT_DEPARTMENT_ENDPOINTS,
    responseCache: createDiskResponseCache(CACHE_DIRECTORY),
    outputDirectory: GENERATED_DIRECTORY,
    nowMs: Date.now(),
    log: console.log,
  });
  rmSync(CACHE_DIRECTORY, { recursive: true });
}

main().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  console.error(
    `Run again to resume, or delete ${CACHE_DIRECTORY} to restart.`
  );
  process.exitCode = 1;
});
