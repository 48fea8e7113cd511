import { createAxiosHttpClient } from '@/core/http/axios-http-client';
import { DAY_MS } from '@/core/time/durations';
import { createCatalogRepository } from '@/features/catalog/data/cache/create-catalog-repository';
import { createCatalogFiles } from '@/features/catalog/data/catalog-files';
import { createCatalog } from '@/features/catalog/data/create-catalog';
import { createCatalogFeeds } from '@/features/catalog/data/feeds/create-catalog-feeds';
import { readBundledCatalog } from '@/features/catalog/data/read-bundled-catalog';
import type { BundledCatalog } from '@/features/catalog/data/route-details';
import type { Catalog } from '@/features/catalog/domain/catalog';

import { createFakeStorage } from '../../dev/storage.fake';
import { fetchSnapshots } from '../../scripts/catalog/fetch-snapshots';
import type { LoopbackServer } from '../../scripts/reference-server/loopback-server';
import {
  readReferenceNetwork,
  type ReferenceRoute,
} from '../../scripts/reference-server/reference-network';
import { startReferenceServer } from '../../scripts/reference-server/reference-server';
import { refreshDueFeeds } from '../support/catalog-installation';
import { BUILD_TIME_MS } from '../support/feed-host';

const network = readReferenceNetwork();
const listedRecords = network.routes.filter((record) => record.isFeedRoute);

let server: LoopbackServer;
let bundledCatalog: BundledCatalog;
let revisionsFile: object;
let catalog: Catalog;

function getFeedsOptions() {
  return {
    httpClient: createAxiosHttpClient(),
    endpoints: server.endpoints,
    minibusRequestIntervalMs: 0,
  };
}

function getStopIds({ feed, stopIds }: ReferenceRoute): string[] {
  return stopIds.map((stopId) => `${feed}-${stopId}`);
}

function isSubsequence(
  items: readonly string[],
  sequence: readonly string[]
): boolean {
  let index = 0;
  return items.every((item) => (index = sequence.indexOf(item, index) + 1) > 0);
}

beforeAll(async () => {
  server = await startReferenceServer({ network });
  const snapshots = await fetchSnapshots({
    ...getFeedsOptions(),
    responseCache: new Map(),
    nowMs: BUILD_TIME_MS,
    log: () => {},
  });
  const files = createCatalogFiles(
    snapshots.map((snapshot) => snapshot.network)
  );
  revisionsFile = Object.fromEntries(
    snapshots.map((snapshot) => [snapshot.network.feedId, snapshot.revisions])
  );
  bundledCatalog = readBundledCatalog((name) => files[name]);
  catalog = createCatalog(bundledCatalog);
});

afterAll(() => server.close());

describe('the crawled catalog', () => {
  it('holds every stop that the server lists, at its position', () => {
    const listedIds = new Set(listedRecords.flatMap(getStopIds));
    const wrongStops = network.stops.filter(({ feed, stopId, lat, lng }) => {
      const id = `${feed}-${stopId}`;
      const stop = catalog.getStop(id);
      const isListed = feed === 'kmb' || listedIds.has(id);
      return isListed && (stop?.lat !== lat || stop.lng !== lng);
    });
    expect(wrongStops).toEqual([]);
    expect(catalog.listStopPositions().length).toBeGreaterThan(14_850);
  });

  it('holds every route that the server lists, with its stops in order', () => {
    const missingRecords = listedRecords.filter((record) => {
      const stopIds = getStopIds(record);
      return !catalog
        .getRoutesByNumber(record.number)
        .some((route) =>
          record.feed === 'ctb' && route.isCircular
            ? isSubsequence(stopIds, route.stopIds)
            : route.stopIds.join() === stopIds.join()
        );
    });
    expect(missingRecords.map(({ id }) => id)).toEqual([]);
  });

  it('lets a rider board one half of a Citybus loop and alight in the other', () => {
    const wholeTrip = network.routes.find(({ id }) => id === 'ctb:11:OI:1')!;
    const loop = catalog.getRoute('ctb-11-out')!;
    expect(loop.isCircular).toBe(true);
    expect(isSubsequence(getStopIds(wholeTrip), loop.stopIds)).toBe(true);
    expect(catalog.getOppositeRouteGroup(loop.id)).toBeUndefined();
  });

  it('keeps all 74 stops of the longest route', () => {
    expect(catalog.getRoute('kmb-53-out-1')?.stopIds).toHaveLength(74);
  });

  it('does not shorten the longest names', () => {
    expect(catalog.getStop('gmb-20006016')?.name.en).toHaveLength(192);
    expect(catalog.getStop('gmb-20016924')?.name['zh-Hant']).toHaveLength(62);
  });

  it('keeps a surrogate pair whole', () => {
    expect(catalog.getStop('gmb-20018484')?.name['zh-Hant']).toBe('柏𣾷');
  });

  it('removes a tab and Chinese text from an English name', () => {
    expect(catalog.getStop('gmb-20012905')?.name.en).toBe(
      'Sai Sha Road, outside Sunshine City'
    );
  });
});

describe('a daily refresh of the whole network', () => {
  function createRepository(storage = createFakeStorage()) {
    server.requests.length = 0;
    return createCatalogRepository({
      bundledCatalog,
      catalogFeeds: createCatalogFeeds(getFeedsOptions()),
      storage,
      loadGeneratedFile: () => revisionsFile,
    });
  }

  it('sends at most 150 requests with ten saved Citybus routes', async () => {
    const savedRouteIds = [
      '969',
      '970',
      '971',
      '973',
      'A10',
      'A11',
      'A21',
      'E11',
      'E21',
      'E22',
    ].map((number) => `ctb-${number}-out`);
    const repository = createRepository();
    await refreshDueFeeds(repository, BUILD_TIME_MS + DAY_MS, savedRouteIds);
    expect(repository.getDueFeedIds(BUILD_TIME_MS + DAY_MS)).toEqual([]);
    expect(server.requests.length).toBeLessThanOrEqual(150);
  });

  it('stores data that the next launch reads as the same network', async () => {
    const storage = createFakeStorage();
    await refreshDueFeeds(createRepository(storage), BUILD_TIME_MS + DAY_MS);
    const relaunched = createRepository(storage);
    await relaunched.load();
    expect(relaunched.getDueFeedIds(BUILD_TIME_MS + DAY_MS)).toEqual([]);
    expect(relaunched.getCatalog().listStopPositions()).toEqual(
      catalog.listStopPositions()
    );
    expect(relaunched.getCatalog().searchRoutes('1')).toEqual(
      catalog.searchRoutes('1')
    );
  });

  it('fetches every Citybus route within seven days', async () => {
    const repository = createRepository();
    for (let day = 1; day <= 7; day++) {
      await repository.refreshFeed('ctb', {
        nowMs: BUILD_TIME_MS + day * DAY_MS,
        savedRouteIds: [],
      });
    }
    const paths = server.requests
      .map(({ path }) => path)
      .filter((path) => path.endsWith('/outbound'));
    expect(new Set(paths).size).toBe(398);
  });
});
