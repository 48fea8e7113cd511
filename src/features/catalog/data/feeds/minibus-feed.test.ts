import {
  createFeedHost,
  editData,
  findRoute,
} from '../../../../../tests/support/feed-host';
import {
  createFeedNetwork,
  createFeedRoute,
  FEED_ROUTES,
  mergeFeedRoutes,
} from '../../../../../tests/support/feed-network';

const INDEX_REQUEST_COUNT = 3;

/** Crawls the feed, then serves `routes` for an update. */
async function createUpdate(routes = FEED_ROUTES) {
  const host = createFeedHost();
  const previous = await host.fetchSnapshot('gmb');
  host.serveRoutes(routes);
  const getRecordUrls = () => host.urls.slice(INDEX_REQUEST_COUNT);
  return { host, previous, getRecordUrls };
}

async function crawlVariants(serviceTypes: readonly number[]) {
  const variants = serviceTypes.map((serviceType, index) =>
    createFeedRoute(`gmb:${2002355 + index}:1`, ['11', '12'], {
      number: '1A',
      serviceType,
    })
  );
  const host = createFeedHost(mergeFeedRoutes(...variants));
  const { network } = await host.fetchSnapshot('gmb');
  return network.routes.filter(({ number }) => number === '1A');
}

describe('a full crawl', () => {
  it('gives each variant of a code its own id and service type', async () => {
    expect(await crawlVariants([2, 1])).toMatchObject([
      { id: 'gmb-2002355-1', feedRouteId: '2002355', serviceType: '2' },
      { id: 'gmb-2002356-1', feedRouteId: '2002356', serviceType: '1' },
    ]);
  });

  it('makes the lowest id regular where every variant is special', async () => {
    const routes = await crawlVariants([2, 2]);
    expect(routes.map((route) => route.serviceType)).toEqual(['1', '2']);
  });

  it('maps route sequence 2 to the inbound direction', async () => {
    const host = createFeedHost(
      mergeFeedRoutes(createFeedRoute('gmb:1:2', ['13', '11']))
    );
    expect(findRoute(await host.fetchSnapshot('gmb'), 'gmb-1-2')).toMatchObject(
      { direction: 'in', region: 'KLN' }
    );
  });

  it('takes the name of a stop from its route and the position from its record', async () => {
    const { network } = await createFeedHost().fetchSnapshot('gmb');
    expect(network.stops.find(({ id }) => id === 'gmb-11')).toMatchObject({
      name: { en: 'Stop 11' },
      lat: expect.closeTo(22.30011, 6),
      lng: 114.17,
    });
  });

  it('omits a direction without stops', async () => {
    const host = createFeedHost(
      mergeFeedRoutes(createFeedRoute('gmb:1:2', []))
    );
    expect(
      findRoute(await host.fetchSnapshot('gmb'), 'gmb-1-2')
    ).toBeUndefined();
  });
});

describe('a daily update', () => {
  it('sends three requests and changes nothing when no record has changed', async () => {
    const { host, previous } = await createUpdate();
    expect(await host.fetchSnapshot('gmb', { previous })).toEqual(previous);
    expect(host.urls).toHaveLength(INDEX_REQUEST_COUNT);
  });

  it('fetches only a changed route and its new stop', async () => {
    const { host, previous, getRecordUrls } = await createUpdate(
      mergeFeedRoutes(createFeedRoute('gmb:1:1', ['11', '900', '13']))
    );
    const snapshot = await host.fetchSnapshot('gmb', { previous });
    expect(findRoute(snapshot, 'gmb-1-1')?.stopIds).toEqual([
      'gmb-11',
      'gmb-900',
      'gmb-13',
    ]);
    expect(getRecordUrls()).toEqual([
      'gmb/route/1',
      'gmb/route-stop/1/1',
      'gmb/stop/900',
    ]);
  });

  it('takes the new timetable of a changed route', async () => {
    const headways = [
      { serviceId: 'daily', start: '06:00', end: '25:00', headwaySeconds: 300 },
    ];
    const { host, previous } = await createUpdate(
      mergeFeedRoutes(
        createFeedRoute('gmb:1:1', ['11', '12', '13'], { headways })
      )
    );
    const { network } = await host.fetchSnapshot('gmb', { previous });
    expect(network.timetablesByRouteId?.['gmb-1-1']).toMatchObject([
      { startMinute: 360, endMinute: 1_500, headwayMinutes: 5 },
    ]);
  });

  it('moves a changed stop and keeps its name', async () => {
    const { host, previous } = await createUpdate();
    const network = createFeedNetwork(FEED_ROUTES);
    host.serveNetwork({
      ...network,
      stops: network.stops.map((stop) =>
        stop.stopId === '11' ? { ...stop, lng: 114.18 } : stop
      ),
    });
    const { stops } = (await host.fetchSnapshot('gmb', { previous })).network;
    expect(stops.find(({ id }) => id === 'gmb-11')).toMatchObject({
      name: { en: 'Stop 11' },
      lng: 114.18,
    });
  });

  it('treats an earlier update date as a change', async () => {
    const { host, previous, getRecordUrls } = await createUpdate();
    host.editors.set(
      'gmb/last-update/route',
      editData(([first, ...rows]) => [
        { ...first, last_update_date: '2020-01-01T00:00:00+00:00' },
        ...rows,
      ])
    );
    await host.fetchSnapshot('gmb', { previous });
    expect(getRecordUrls()).toContain('gmb/route/1');
  });

  it('removes a route id that the feed no longer lists', async () => {
    const { host, previous } = await createUpdate(
      FEED_ROUTES.filter(({ id }) => id !== 'gmb:1:1')
    );
    const snapshot = await host.fetchSnapshot('gmb', { previous });
    expect(findRoute(snapshot, 'gmb-1-1')).toBeUndefined();
  });

  it('keeps a route whose stop list comes back empty', async () => {
    const { host, previous } = await createUpdate(
      mergeFeedRoutes(createFeedRoute('gmb:1:1', []))
    );
    const snapshot = await host.fetchSnapshot('gmb', { previous });
    expect(findRoute(snapshot, 'gmb-1-1')).toEqual(
      findRoute(previous, 'gmb-1-1')
    );
  });

  it('applies a route only once its new stop has been fetched', async () => {
    const { host, previous } = await createUpdate(
      mergeFeedRoutes(createFeedRoute('gmb:1:1', ['11', '900']))
    );
    host.editors.set('gmb/stop/900', () => ({ kind: 'status' }));
    const first = await host.fetchSnapshot('gmb', { previous });
    host.editors.clear();
    const second = await host.fetchSnapshot('gmb', { previous: first });
    expect(findRoute(first, 'gmb-1-1')?.stopIds).toHaveLength(3);
    expect(findRoute(second, 'gmb-1-1')?.stopIds).toEqual([
      'gmb-11',
      'gmb-900',
    ]);
  });

  it('spreads many changes over several updates', async () => {
    const newRoutes = Array.from({ length: 40 }, (_, index) =>
      createFeedRoute(`gmb:${100 + index}:1`, ['11', '12'])
    );
    const { host, previous } = await createUpdate(
      mergeFeedRoutes(...newRoutes)
    );
    const first = await host.fetchSnapshot('gmb', { previous });
    const second = await host.fetchSnapshot('gmb', { previous: first });
    const previousCount = previous.network.routes.length;
    expect(first.network.routes).toHaveLength(previousCount + 30);
    expect(second.network.routes).toHaveLength(previousCount + 40);
  });
});
