import {
  createFeedHost,
  editData,
  findRoute,
} from '../../../../../tests/support/feed-host';
import {
  createFeedRoute,
  FEED_ROUTES,
  mergeFeedRoutes,
} from '../../../../../tests/support/feed-network';

it('maps a service variant', async () => {
  const host = createFeedHost([
    createFeedRoute('kmb:1A:I:2', ['A1', 'A2'], {
      origin: { en: 'STAR FERRY', zh: '尖沙咀碼頭' },
    }),
  ]);
  expect((await host.fetchSnapshot('kmb')).network.routes).toEqual([
    {
      id: 'kmb-1A-in-2',
      operatorId: 'kmb',
      number: '1A',
      direction: 'in',
      serviceType: '2',
      feedRouteId: '1A',
      region: null,
      isCircular: false,
      originName: {
        en: 'Star Ferry',
        'zh-Hant': '尖沙咀碼頭',
        'zh-Hans': '尖沙咀碼頭',
      },
      destName: { en: 'Mong Kok', 'zh-Hant': '旺角', 'zh-Hans': '旺角' },
      stopIds: ['kmb-A1', 'kmb-A2'],
    },
  ]);
});

it('orders stops by sequence as a number, whatever the row order', async () => {
  const stopIds = Array.from({ length: 12 }, (_, index) => String(index + 1));
  const host = createFeedHost([createFeedRoute('kmb:1:O:1', stopIds)]);
  host.editors.set(
    'kmb/route-stop',
    editData((rows) => rows.reverse())
  );
  const { network } = await host.fetchSnapshot('kmb');
  expect(network.routes[0].stopIds).toEqual(stopIds.map((id) => 'kmb-' + id));
});

it('keeps both visits of a route that ends at its first stop', async () => {
  const host = createFeedHost([createFeedRoute('kmb:1:O:1', ['1', '2', '1'])]);
  expect((await host.fetchSnapshot('kmb')).network.routes[0]).toMatchObject({
    isCircular: true,
    stopIds: ['kmb-1', 'kmb-2', 'kmb-1'],
  });
});

it('keeps a stop at 0, 0 in its route but gives it no record', async () => {
  const host = createFeedHost([createFeedRoute('kmb:1:O:1', ['1', '2', '3'])]);
  host.editors.set(
    'kmb/stop',
    editData(([first, second, third]) => [
      first,
      { ...second, lat: '0', long: '0' },
      third,
    ])
  );
  const { network } = await host.fetchSnapshot('kmb');
  expect(network.routes[0].stopIds).toEqual(['kmb-1', 'kmb-2', 'kmb-3']);
  expect(network.stops.map(({ id }) => id)).toEqual(['kmb-1', 'kmb-3']);
});

it('shifts no index when a route-stop row is malformed', async () => {
  const host = createFeedHost([createFeedRoute('kmb:1:O:1', ['1', '2', '3'])]);
  host.editors.set(
    'kmb/route-stop',
    editData(([first, , third]) => [first, null, third])
  );
  const { network } = await host.fetchSnapshot('kmb');
  expect(network.routes[0].stopIds).toEqual(['kmb-1', 'kmb-unknown', 'kmb-3']);
});

it('omits stop rows of a variant that the route list lacks', async () => {
  const host = createFeedHost();
  host.editors.set(
    'kmb/route/',
    editData((rows) => rows.slice(1))
  );
  const snapshot = await host.fetchSnapshot('kmb');
  expect(findRoute(snapshot, 'kmb-1-out-1')).toBeUndefined();
  expect(findRoute(snapshot, 'kmb-2-out-1')).toBeDefined();
});

it.each(['kmb/route/', 'kmb/stop', 'kmb/route-stop'])(
  'keeps the previous data of rows that only %s lacks',
  async (url) => {
    const host = createFeedHost();
    const previous = await host.fetchSnapshot('kmb');
    const rowCount = url === 'kmb/route/' ? 1 : 3;
    host.editors.set(
      url,
      editData((rows) => rows.slice(0, -rowCount))
    );
    expect(await host.fetchSnapshot('kmb', { previous })).toEqual(previous);
  }
);

it('removes a variant that both lists have dropped', async () => {
  const host = createFeedHost(
    mergeFeedRoutes(createFeedRoute('kmb:1:O:2', ['11', '12']))
  );
  const previous = await host.fetchSnapshot('kmb');
  host.serveRoutes(FEED_ROUTES);
  const snapshot = await host.fetchSnapshot('kmb', { previous });
  expect(findRoute(snapshot, 'kmb-1-out-2')).toBeUndefined();
});

it('fails when the stop sequences cover half of the routes', async () => {
  const host = createFeedHost();
  host.editors.set(
    'kmb/route-stop',
    editData((rows) => rows.slice(0, 30))
  );
  expect((await host.requestSnapshot('kmb'))._unsafeUnwrapErr().message).toBe(
    'Only 10 of 21 routes have both a listing and stops'
  );
});
