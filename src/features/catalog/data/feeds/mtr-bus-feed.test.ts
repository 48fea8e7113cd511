import {
  createFeedHost,
  findRoute,
} from '../../../../../tests/support/feed-host';

const ROUTES_CSV = [
  '\ufeffREFERENCE_ID,ROUTE_ID,ROUTE_NAME_CHI,ROUTE_NAME_ENG,IS_CIRCULAR,LINE_UP,LINE_DOWN',
  'K1,K1,富泰至大欖,"Fu Tai to Tai Lam, East ",0,K1_TL,K1_FT',
  'K1-1,K1,富泰至兆康,Fu Tai to Siu Hong,1,K1_FT_SHS,',
].join('\r\n');

const STOPS_CSV = [
  '\ufeffROUTE_ID,DIRECTION,STATION_SEQNO,STATION_ID,STATION_LATITUDE,STATION_LONGITUDE,STATION_NAME_CHI,STATION_NAME_ENG,REFERENCE_ID',
  'K1,O,4.00,K1-nU030,22.43,114.03,大欖,Tai Lam,K1',
  'K1,O,1.00,K1-nU010,22.41,114.01,富泰,Fu Tai,K1',
  'K1,O,2.00,K1-nU020,,,兆康,Siu Hong,K1',
  'K1,I,1.00,K1-D010,22.43,114.03,大欖,Tai Lam,K1',
  'K1,O,1.00,K1-nU010,22.41,114.01,富泰,Fu Tai,K1-1',
].join('\r\n');

function createHost(stopsCsv = STOPS_CSV) {
  const host = createFeedHost([]);
  host.editors.set('mtrbus/mtr_bus_routes.csv', () => ROUTES_CSV);
  host.editors.set('mtrbus/mtr_bus_stops.csv', () => stopsCsv);
  return host;
}

it('orders stops by sequence and keeps the case of their ids', async () => {
  const snapshot = await createHost().fetchSnapshot('mtrbus');
  expect(findRoute(snapshot, 'mtrbus-K1-out')?.stopIds).toEqual([
    'mtrbus-K1-nU010',
    'mtrbus-K1-nU020',
    'mtrbus-K1-nU030',
  ]);
});

it('gives no record to a stop without coordinates', async () => {
  const { network } = await createHost().fetchSnapshot('mtrbus');
  expect(network.stops.map(({ id }) => id).sort()).toEqual([
    'mtrbus-K1-D010',
    'mtrbus-K1-nU010',
    'mtrbus-K1-nU030',
  ]);
});

it('swaps the two parts of the name for the inbound direction', async () => {
  const snapshot = await createHost().fetchSnapshot('mtrbus');
  expect(findRoute(snapshot, 'mtrbus-K1-in')).toMatchObject({
    originName: { en: 'Tai Lam, East', 'zh-Hant': '大欖' },
    destName: { en: 'Fu Tai', 'zh-Hant': '富泰' },
  });
});

it('maps a reference id with a suffix to a special service of its number', async () => {
  const snapshot = await createHost().fetchSnapshot('mtrbus');
  expect(findRoute(snapshot, 'mtrbus-K1-1-out')).toMatchObject({
    number: 'K1',
    feedRouteId: 'K1',
    serviceType: '2',
    isCircular: true,
  });
});

it.each([
  ['mtrbus-K1-out', 'K1_TL'],
  ['mtrbus-K1-in', 'K1_FT'],
  ['mtrbus-K1-1-out', 'K1_FT_SHS'],
])('gives %s the line id of its direction', async (routeId, feedLineId) => {
  const snapshot = await createHost().fetchSnapshot('mtrbus');
  expect(findRoute(snapshot, routeId)).toMatchObject({ feedLineId });
});

it('fails on a file that ends within a row', async () => {
  const host = createHost(STOPS_CSV.slice(0, -12));
  const result = await host.requestSnapshot('mtrbus');
  expect(result._unsafeUnwrapErr().message).toBe(
    '/mtr_bus_stops.csv is incomplete after 5 rows'
  );
});

it('keeps the previous route when only the route file lacks it', async () => {
  const host = createFeedHost();
  const previous = await host.fetchSnapshot('mtrbus');
  host.editors.set('mtrbus/mtr_bus_routes.csv', (text) =>
    text.replace(/\n21,.*/, '')
  );
  expect(await host.fetchSnapshot('mtrbus', { previous })).toEqual(previous);
});
