import { DAY_MS } from '@/core/time/durations';

import {
  BUILD_TIME_MS,
  createFeedHost,
  editData,
  findRoute,
} from '../../../../../tests/support/feed-host';
import {
  createFeedRoute,
  FEED_ROUTES,
  mergeFeedRoutes,
  ROUTE_COUNT_PER_FEED,
} from '../../../../../tests/support/feed-network';
import type { SnapshotRequest } from './catalog-feed';

/** Crawls the feed, then serves `routes` for the next day's update. */
async function createUpdate(routes = FEED_ROUTES) {
  const host = createFeedHost();
  const previous = await host.fetchSnapshot('ctb');
  host.serveRoutes(routes);
  const request: Partial<SnapshotRequest> = {
    previous,
    nowMs: BUILD_TIME_MS + DAY_MS,
  };
  const getFetchedNumbers = () =>
    host.urls.flatMap((url) => /(\w+)\/outbound$/.exec(url)?.[1] ?? []);
  return { host, previous, request, getFetchedNumbers };
}

describe('a full crawl', () => {
  it('keeps the index of a stop whose record is empty', async () => {
    const host = createFeedHost();
    host.editors.set(
      'ctb/stop/12',
      editData(() => ({}))
    );
    const snapshot = await host.fetchSnapshot('ctb');
    expect(findRoute(snapshot, 'ctb-1-out')?.stopIds).toEqual([
      'ctb-11',
      'ctb-12',
      'ctb-13',
    ]);
    expect(snapshot.network.stops.map(({ id }) => id)).not.toContain('ctb-12');
  });

  it('keeps the leading zeros of a stop id', async () => {
    const host = createFeedHost([createFeedRoute('ctb:1:O:1', ['001027'])]);
    const { network } = await host.fetchSnapshot('ctb');
    expect(network.stops[0].id).toBe('ctb-001027');
  });

  it('accepts a route row without Simplified names', async () => {
    const host = createFeedHost();
    host.editors.set(
      'ctb/route/CTB',
      editData((rows) => rows.map(({ orig_sc, dest_sc, ...row }) => row))
    );
    const snapshot = await host.fetchSnapshot('ctb');
    expect(findRoute(snapshot, 'ctb-1-out')?.destName['zh-Hans']).toBe('旺角');
  });

  it('fails when one route cannot be fetched', async () => {
    const host = createFeedHost();
    host.editors.set(/CTB\/7\//, () => ({ kind: 'status' }));
    expect((await host.requestSnapshot('ctb')).isErr()).toBe(true);
  });
});

describe('a daily update', () => {
  it('fetches every route once in seven days', async () => {
    const { host, previous, getFetchedNumbers } = await createUpdate();
    let snapshot = previous;
    for (let day = 1; day <= 7; day++) {
      snapshot = await host.fetchSnapshot('ctb', {
        previous: snapshot,
        nowMs: BUILD_TIME_MS + day * DAY_MS,
      });
    }
    expect(getFetchedNumbers()).toHaveLength(ROUTE_COUNT_PER_FEED);
    expect(new Set(getFetchedNumbers()).size).toBe(ROUTE_COUNT_PER_FEED);
  });

  it('fetches a saved route ahead of the rotation', async () => {
    const { host, request, getFetchedNumbers } = await createUpdate();
    await host.fetchSnapshot('ctb', {
      ...request,
      savedRouteIds: ['ctb-20-out'],
    });
    expect(getFetchedNumbers()).toEqual(['20', '1', '2', '3']);
  });

  it('fetches a new route, and only its new stops', async () => {
    const { host, request } = await createUpdate(
      mergeFeedRoutes(createFeedRoute('ctb:N8:O:1', ['11', '900']))
    );
    const snapshot = await host.fetchSnapshot('ctb', request);
    expect(findRoute(snapshot, 'ctb-N8-out')?.stopIds).toEqual([
      'ctb-11',
      'ctb-900',
    ]);
    expect(host.urls.filter((url) => url.startsWith('ctb/stop/'))).toEqual([
      'ctb/stop/900',
    ]);
  });

  it('fetches a route whose destination has changed', async () => {
    const { host, request } = await createUpdate(
      mergeFeedRoutes(
        createFeedRoute('ctb:20:O:1', ['201', '202'], {
          destination: { en: 'Kai Tak', zh: '啟德' },
        })
      )
    );
    const snapshot = await host.fetchSnapshot('ctb', request);
    expect(findRoute(snapshot, 'ctb-20-out')).toMatchObject({
      destName: { en: 'Kai Tak' },
      stopIds: ['ctb-201', 'ctb-202'],
    });
  });

  it('removes a route that has left the list, with its stops', async () => {
    const { host, request } = await createUpdate(
      FEED_ROUTES.filter(({ id }) => id !== 'ctb:20:O:1')
    );
    const snapshot = await host.fetchSnapshot('ctb', request);
    expect(findRoute(snapshot, 'ctb-20-out')).toBeUndefined();
    expect(snapshot.network.stops.map(({ id }) => id)).not.toContain('ctb-201');
  });

  it('keeps a route with an error status and fetches it the next day', async () => {
    const { host, previous, request, getFetchedNumbers } = await createUpdate();
    host.editors.set(/CTB\/1\//, () => ({ kind: 'status' }));
    const snapshot = await host.fetchSnapshot('ctb', request);
    expect(snapshot.network.routes).toEqual(previous.network.routes);

    host.urls.length = 0;
    await host.fetchSnapshot('ctb', {
      previous: snapshot,
      nowMs: BUILD_TIME_MS + 2 * DAY_MS,
    });
    expect(getFetchedNumbers()[0]).toBe('1');
  });

  it.each(['refused', 'timeout', 'network'] as const)(
    'starts no further route after a failure of kind %s',
    async (kind) => {
      const { host, request, getFetchedNumbers } = await createUpdate();
      host.editors.set(/route-stop/, () => ({ kind }));
      const savedRouteIds = request.previous!.network.routes.map(
        ({ id }) => id
      );
      const result = await host.requestSnapshot('ctb', {
        ...request,
        savedRouteIds,
      });
      expect(result._unsafeUnwrapErr().kind).toBe(kind);
      expect(getFetchedNumbers()).toHaveLength(4);
    }
  );
});
