import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createAxiosHttpClient } from '@/core/http/axios-http-client';
import { DAY_MS } from '@/core/time/durations';

import {
  createFeedNetwork,
  FEED_ROUTES,
} from '../../tests/support/feed-network';
import type { LoopbackServer } from '../reference-server/loopback-server';
import { startReferenceServer } from '../reference-server/reference-server';
import { getTransportDepartmentEndpoints } from '../reference-server/transport-department';
import { buildCatalog } from './build-catalog';
import { createDiskResponseCache } from './disk-response-cache';
import { fetchSnapshots } from './fetch-snapshots';
import { createRetryingHttpClient } from './retrying-http-client';

const NOW_MS = Date.parse('2027-01-04T04:00:00Z');

let server: LoopbackServer;
let directory: string;

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'catalog-build-'));
  server = await startReferenceServer({
    network: createFeedNetwork(FEED_ROUTES.slice(0, 12)),
  });
});

afterEach(async () => {
  await server.close();
  rmSync(directory, { recursive: true });
});

function createOptions(retryDelaysMs: number[] = []) {
  return {
    httpClient: createRetryingHttpClient(
      createAxiosHttpClient(),
      retryDelaysMs
    ),
    endpoints: server.endpoints,
    transportDepartmentEndpoints: getTransportDepartmentEndpoints(
      server.getBaseUrl('transportDepartment')
    ),
    minibusRequestIntervalMs: 0,
    responseCache: createDiskResponseCache(path.join(directory, 'cache')),
    outputDirectory: path.join(directory, 'output'),
    nowMs: NOW_MS,
    log: () => {},
  };
}

/** Runs a crawl in which only the last minibus stop gets an invalid reply. */
async function interruptCrawl() {
  server.setFault('minibus', (request) =>
    request.path === '/stop/23' ? { kind: 'html' } : undefined
  );
  await expect(fetchSnapshots(createOptions())).rejects.toThrow('/stop/23');
  server.clearFaults();
  server.requests.length = 0;
}

function getStopPaths() {
  return server.requests
    .map((request) => request.path)
    .filter((requestPath) => requestPath.startsWith('/stop/'));
}

it('writes nothing when an operator is unavailable', async () => {
  server.setFault('citybus', { kind: 'status', status: 500 });
  await expect(buildCatalog(createOptions())).rejects.toThrow(
    'Feed ctb failed'
  );
  expect(readdirSync(directory)).toEqual(['cache']);
});

it('writes nothing when an operator lists no stops', async () => {
  server.setFault('citybus', (request) =>
    request.path.startsWith('/route-stop')
      ? { kind: 'body', body: '{"data":[]}' }
      : undefined
  );
  await expect(buildCatalog(createOptions())).rejects.toThrow(
    'Feed ctb has 0 routes'
  );
  expect(readdirSync(directory)).toEqual(['cache']);
});

it('writes nothing when the Transport Department is unavailable', async () => {
  await expect(buildCatalog(createOptions())).rejects.toThrow('404');
  expect(readdirSync(directory)).toEqual(['cache']);
});

it('retries a refused request', async () => {
  let remainingRefusalCount = 2;
  server.setFault('minibus', () =>
    remainingRefusalCount-- > 0 ? { kind: 'status', status: 403 } : undefined
  );
  expect(await fetchSnapshots(createOptions([1, 1]))).toHaveLength(4);
});

it('resumes an interrupted crawl at the record that failed', async () => {
  await interruptCrawl();
  await fetchSnapshots(createOptions());
  expect(getStopPaths()).toEqual(['/stop/23']);
});

it('uses no cached reply on a later day', async () => {
  await interruptCrawl();
  await fetchSnapshots({ ...createOptions(), nowMs: NOW_MS + DAY_MS });
  expect(getStopPaths()).toHaveLength(18);
});
