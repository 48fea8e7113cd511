import {
  arrivalsCatalog,
  getTarget,
} from '../../../../tests/support/arrivals-network';
import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import {
  createKmbRow,
  toFeedTime,
} from '../../../../tests/support/eta-wire-rows';
import { readEtaReply } from '../../../../tests/support/read-eta-reply';
import type { EtaScope } from '../domain/eta-feed';

const OTHER_TIME = toFeedTime('11:20:00');

const readRows = (
  data: unknown[],
  scope: EtaScope = 'stop',
  target = getTarget('kmb-1A-out-1', 2)
) => readEtaReply({ catalog: arrivalsCatalog, target, scope, reply: { data } });

it.each([
  ['stop', /^kmb\/stop-eta\/C\?t=\d+$/],
  ['route', /^kmb\/route-eta\/1A\/1\?t=\d+$/],
  ['leg', /^kmb\/eta\/C\/1A\/1\?t=\d+$/],
] as const)('requests an uncacheable URL for a %s', async (scope, pattern) => {
  const { requests } = await readRows([], scope);
  expect(requests.map(({ url }) => url)).toEqual([
    expect.stringMatching(pattern),
  ]);
});

it('omits other routes and the other direction', async () => {
  const { times } = await readRows([
    createKmbRow(),
    createKmbRow({ route: '2', eta: OTHER_TIME }),
    createKmbRow({ dir: 'I', eta: OTHER_TIME }),
  ]);
  expect(times).toEqual(['11:05:00']);
});

it('maps the rows of a whole route to stop indexes by seq', async () => {
  const rows = [createKmbRow({ seq: 2, eta: OTHER_TIME }), createKmbRow()];
  expect((await readRows(rows, 'route')).times).toEqual(['11:05:00']);
});

it("ignores another service type's numbering in a whole route", async () => {
  const rows = [
    createKmbRow({ service_type: 2, eta: OTHER_TIME }),
    createKmbRow(),
  ];
  expect((await readRows(rows, 'route')).times).toEqual(['11:05:00']);
});

it('includes a bus that only a variant lists at the stop', async () => {
  const rows = [
    createKmbRow(),
    createKmbRow({ service_type: 2, seq: 2, eta: OTHER_TIME }),
  ];
  expect((await readRows(rows)).times).toEqual(['11:05:00', '11:20:00']);
});

it('omits a bus whose variant ends at the stop', async () => {
  const catalog = createTestCatalog({
    stops: [],
    routes: [
      { id: 'kmb-1A-out-1', stopIds: ['kmb-A', 'kmb-B', 'kmb-C', 'kmb-D'] },
      { id: 'kmb-1A-out-4', stopIds: ['kmb-B', 'kmb-C'] },
    ],
  });
  const data = [
    createKmbRow(),
    createKmbRow({ service_type: 4, seq: 2, eta: OTHER_TIME }),
  ];
  const { times } = await readEtaReply({
    catalog,
    target: getTarget('kmb-1A-out-1', 2),
    scope: 'stop',
    reply: { data },
  });
  expect(times).toEqual(['11:05:00']);
});

it("omits a circular variant's later visit of the stop", async () => {
  const { times } = await readRows([
    createKmbRow({ service_type: 2, seq: 2 }),
    createKmbRow({ service_type: 2, seq: 30, eta: OTHER_TIME }),
  ]);
  expect(times).toEqual(['11:05:00']);
});

it("does not give one visit of a stop the other visit's bus", async () => {
  const rows = [createKmbRow({ route: '273A', seq: 2 })];
  const { times } = await readRows(rows, 'leg', getTarget('kmb-273A-out-1', 4));
  expect(times).toEqual([]);
});

it('turns the "Scheduled Bus" remark into a flag', async () => {
  const { predictions } = await readRows([
    createKmbRow({ rmk_en: 'Scheduled Bus' }),
  ]);
  expect(predictions).toMatchObject([{ isScheduled: true, remark: null }]);
});

it('passes an unknown remark on, with Traditional for missing Simplified', async () => {
  const row = createKmbRow({ rmk_en: 'Moving slowly', rmk_tc: '行車緩慢' });
  expect((await readRows([row])).predictions?.[0].remark).toEqual({
    en: 'Moving slowly',
    'zh-Hant': '行車緩慢',
    'zh-Hans': '行車緩慢',
  });
});

it('gives the remark of a null eta as the reason for no times', async () => {
  const row = createKmbRow({ eta: null, rmk_en: 'ETA service suspended' });
  expect(await readRows([row])).toMatchObject({
    predictions: [],
    remark: { en: 'ETA service suspended' },
  });
});

it("ignores a variant's reason for having no times", async () => {
  const row = createKmbRow({
    service_type: 2,
    eta: null,
    rmk_en: 'Sundays only',
  });
  expect((await readRows([row])).remark).toBeNull();
});

it('flags the final bus and keeps its remark', async () => {
  const { predictions } = await readRows([
    createKmbRow({ rmk_en: 'Final Bus' }),
  ]);
  expect(predictions).toMatchObject([
    { isFinalBus: true, remark: { en: 'Final Bus' } },
  ]);
});

it('omits "Final Bus" on a joint route', async () => {
  const row = createKmbRow({ route: '101', dir: 'I', rmk_en: 'Final Bus' });
  const result = await readRows([row], 'leg', getTarget('kmb-101-in-1', 2));
  expect(result.predictions).toMatchObject([
    { isFinalBus: false, remark: null },
  ]);
});

it.each([
  null,
  createKmbRow({ eta: 'soon' }),
  createKmbRow({ eta: '2027-01-04T11:20:00' }),
  createKmbRow({ eta: undefined }),
  createKmbRow({ seq: 'third' }),
])('keeps the valid row beside %j', async (invalidRow) => {
  expect((await readRows([invalidRow, createKmbRow()])).times).toEqual([
    '11:05:00',
  ]);
});

it('fails when no row is valid', async () => {
  expect((await readRows([{ route: '1A' }])).errorKind).toBe('malformed');
});
