import { DAY_MS, HOUR_MS } from '@/core/time/durations';

import {
  buildGeneratedFiles,
  createInstallation,
  refreshDueFeeds,
} from '../../../../../tests/support/catalog-installation';
import {
  BUILD_TIME_MS,
  createFeedHost,
  editData,
  type ReplyEditor,
} from '../../../../../tests/support/feed-host';
import {
  createFeedRoute,
  mergeFeedRoutes,
} from '../../../../../tests/support/feed-network';
import type { CatalogRepository } from '../../domain/catalog-repository';
import { FEED_IDS } from '../../domain/models';

const NEXT_DAY_MS = BUILD_TIME_MS + DAY_MS;
const OLD_STOP_COUNT = 3;
const NEW_STOP_COUNT = 2;

/** The next day's network, in which these routes have lost their last stop. */
const CHANGED_ROUTES = mergeFeedRoutes(
  ...['kmb:1:O:1', 'ctb:1:O:1', 'mtrbus:1:O:1', 'gmb:1:1'].map((id) =>
    createFeedRoute(id, ['11', '12'])
  ),
  createFeedRoute('ctb:20:O:1', ['201', '202'])
);

async function installApp() {
  const host = createFeedHost();
  const files = await buildGeneratedFiles(host, BUILD_TIME_MS, {
    jointRouteIds: [['kmb-20-out-1', 'ctb-20-out']],
  });
  host.serveRoutes(CHANGED_ROUTES);
  const installation = createInstallation(host, files);
  return {
    host,
    ...installation,
    repository: await installation.launchRepository(),
  };
}

function getStopCount(repository: CatalogRepository, routeId: string) {
  return repository.getCatalog().getRoute(routeId)?.stopIds.length;
}

/** Returns the stop count of route 1 in each feed. */
function getStopCounts(repository: CatalogRepository) {
  return ['kmb-1-out-1', 'ctb-1-out', 'mtrbus-1-out', 'gmb-1-1'].map((id) =>
    getStopCount(repository, id)
  );
}

describe('the daily refresh', () => {
  it('is due from 06:00 Hong Kong time on the next day', async () => {
    const { repository } = await installApp();
    const dueTimeMs = Date.parse('2027-01-05T06:00:00+08:00');
    expect(repository.getDueFeedIds(dueTimeMs - 1)).toEqual([]);
    expect(repository.getDueFeedIds(dueTimeMs)).toEqual(FEED_IDS);
  });

  it('updates every feed', async () => {
    const { repository } = await installApp();
    await refreshDueFeeds(repository, NEXT_DAY_MS);
    expect(getStopCounts(repository)).toEqual(Array(4).fill(NEW_STOP_COUNT));
  });

  it('survives a restart', async () => {
    const { repository, launchRepository } = await installApp();
    await refreshDueFeeds(repository, NEXT_DAY_MS);
    const relaunched = await launchRepository();
    expect(getStopCounts(relaunched)).toEqual(Array(4).fill(NEW_STOP_COUNT));
    expect(relaunched.getDueFeedIds(NEXT_DAY_MS)).toEqual([]);
  });

  it('fetches the Citybus half of a saved joint route', async () => {
    const { repository } = await installApp();
    await refreshDueFeeds(repository, NEXT_DAY_MS, ['kmb-20-out-1']);
    expect(getStopCount(repository, 'ctb-20-out')).toBe(NEW_STOP_COUNT);
  });

  it('updates the other feeds when one fails', async () => {
    const { host, repository } = await installApp();
    host.editors.set(/^ctb/, () => ({ kind: 'status' }));
    await refreshDueFeeds(repository, NEXT_DAY_MS);
    expect(repository.getDueFeedIds(NEXT_DAY_MS)).toEqual(['ctb']);
  });

  it('resumes a failed crawl without repeating its records', async () => {
    const { host, repository } = await installApp();
    host.editors.set('ctb/route-stop/CTB/3/inbound', () => ({
      kind: 'network',
    }));
    await refreshDueFeeds(repository, NEXT_DAY_MS);
    host.editors.clear();
    host.urls.length = 0;
    await refreshDueFeeds(repository, NEXT_DAY_MS);
    expect(host.urls).toEqual([
      'ctb/route/CTB',
      'ctb/route-stop/CTB/3/inbound',
    ]);
  });

  const faults: [string, ReplyEditor][] = [
    ['time out', () => ({ kind: 'timeout' })],
    ['are refused', () => ({ kind: 'refused' })],
    ['are blank', () => ''],
    ['are HTML', () => '<html>\n<p>Sign in</p>\n</html>'],
    ['have no rows', () => '{"data":[]}'],
    ['are truncated', (text) => text.slice(0, text.length / 2)],
    [
      'have half of their rows',
      (text, url) =>
        url.endsWith('.csv')
          ? text.split('\n').slice(0, 10).join('\n')
          : editData((rows) => rows.slice(0, rows.length / 2))(text, url),
    ],
  ];

  it.each(faults)('changes nothing when the lists %s', async (_, editor) => {
    const { host, repository, storage } = await installApp();
    const catalog = repository.getCatalog();
    host.editors.set(/^(kmb|mtrbus|ctb\/route\/|gmb\/last-update)/, editor);
    const results = await refreshDueFeeds(repository, NEXT_DAY_MS);
    expect(results.map((result) => result.isErr())).toEqual(
      Array(4).fill(true)
    );
    expect(repository.getCatalog()).toBe(catalog);
    expect(storage.items.size).toBe(0);
  });

  it.each([0, 1, 2, 3])(
    'leaves each feed old or new after a restart that follows %i writes',
    async (writeCount) => {
      const { repository, storage, launchRepository } = await installApp();
      const { setItem } = storage;
      jest.spyOn(storage, 'setItem').mockImplementation((key, value) => {
        storage.isFull = storage.items.size >= writeCount;
        return setItem(key, value);
      });
      await refreshDueFeeds(repository, NEXT_DAY_MS);
      expect(getStopCounts(await launchRepository()).sort()).toEqual([
        ...Array(writeCount).fill(NEW_STOP_COUNT),
        ...Array(4 - writeCount).fill(OLD_STOP_COUNT),
      ]);
    }
  );
});

describe('with full storage', () => {
  it('reports the failure and uses the new data', async () => {
    const { repository, storage } = await installApp();
    storage.isFull = true;
    const [result] = await refreshDueFeeds(repository, NEXT_DAY_MS);
    expect(result._unsafeUnwrapErr().kind).toBe('writeFailed');
    expect(getStopCount(repository, 'kmb-1-out-1')).toBe(NEW_STOP_COUNT);
  });

  it('retries the write without a request', async () => {
    const { host, repository, storage } = await installApp();
    storage.isFull = true;
    await refreshDueFeeds(repository, NEXT_DAY_MS);
    storage.isFull = false;
    host.urls.length = 0;
    await refreshDueFeeds(repository, NEXT_DAY_MS);
    expect(storage.items.size).toBe(FEED_IDS.length);
    expect(host.urls).toEqual([]);
  });
});

describe('opening a route', () => {
  const STALE_TIME_MS = NEXT_DAY_MS + HOUR_MS;

  it('fetches a Citybus route that is over a day old, once', async () => {
    const { host, repository } = await installApp();
    await Promise.all([
      repository.refreshRoute('ctb-20-out', STALE_TIME_MS),
      repository.refreshRoute('ctb-20-out', STALE_TIME_MS),
    ]);
    expect(getStopCount(repository, 'ctb-20-out')).toBe(NEW_STOP_COUNT);
    expect(host.urls).toHaveLength(2);
  });

  it('keeps the fetched route after a restart', async () => {
    const { repository, launchRepository } = await installApp();
    await repository.refreshRoute('kmb-20-out-1', STALE_TIME_MS);
    expect(getStopCount(await launchRepository(), 'ctb-20-out')).toBe(
      NEW_STOP_COUNT
    );
  });

  it('keeps the same catalog when the route is unchanged', async () => {
    const { repository } = await installApp();
    const catalog = repository.getCatalog();
    await repository.refreshRoute('ctb-5-out', STALE_TIME_MS);
    expect(repository.getCatalog()).toBe(catalog);
  });

  it('sends nothing for a Citybus route that is under a day old', async () => {
    const { host, repository } = await installApp();
    await repository.refreshRoute('ctb-20-out', NEXT_DAY_MS - HOUR_MS);
    expect(host.urls).toEqual([]);
  });

  it.each(['kmb-1-out-1', 'gmb-1-1', 'ctb-999-out'])(
    'sends nothing for %s',
    async (routeId) => {
      const { host, repository } = await installApp();
      await repository.refreshRoute(routeId, STALE_TIME_MS);
      expect(host.urls).toEqual([]);
    }
  );
});

describe('start-up', () => {
  it('drops cached data that is older than an app update', async () => {
    const { repository, storage, launchRepository } = await installApp();
    await refreshDueFeeds(repository, NEXT_DAY_MS);
    const files = await buildGeneratedFiles(
      createFeedHost(),
      NEXT_DAY_MS + DAY_MS
    );
    expect(getStopCounts(await launchRepository(files))).toEqual(
      Array(4).fill(OLD_STOP_COUNT)
    );
    expect(storage.items.size).toBe(0);
  });

  it('uses the bundled data of a feed whose cache is corrupt', async () => {
    const { repository, storage, launchRepository } = await installApp();
    await refreshDueFeeds(repository, NEXT_DAY_MS);
    storage.items.set('catalog.kmb', '{"version":1,"feed":');
    expect(getStopCounts(await launchRepository())).toEqual([
      OLD_STOP_COUNT,
      ...Array(3).fill(NEW_STOP_COUNT),
    ]);
  });

  it('fetches the two bulk feeds in five requests when nothing is bundled', async () => {
    const host = createFeedHost();
    const repository = await createInstallation(host, {}).launchRepository();
    await refreshDueFeeds(repository, NEXT_DAY_MS);
    expect(Object.keys(repository.getCatalog().fetchedAtByFeed)).toEqual([
      'kmb',
      'mtrbus',
    ]);
    expect(host.urls).toHaveLength(5);
  });
});

describe('clearing', () => {
  it('returns to the bundled catalog', async () => {
    const { repository, storage } = await installApp();
    await refreshDueFeeds(repository, NEXT_DAY_MS);
    await repository.clear();
    expect(getStopCounts(repository)).toEqual(Array(4).fill(OLD_STOP_COUNT));
    expect(storage.items.size).toBe(0);
  });

  it('discards a refresh that is in progress', async () => {
    const { host, repository, storage } = await installApp();
    host.editors.set('kmb/route-stop', async (text) => {
      await repository.clear();
      return text;
    });
    await repository.refreshFeed('kmb', {
      nowMs: NEXT_DAY_MS,
      savedRouteIds: [],
    });
    expect(getStopCount(repository, 'kmb-1-out-1')).toBe(OLD_STOP_COUNT);
    expect(storage.items.size).toBe(0);
  });
});
