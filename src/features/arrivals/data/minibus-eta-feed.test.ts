import {
  arrivalsCatalog,
  getTarget,
} from '../../../../tests/support/arrivals-network';
import {
  createMinibusEta,
  createMinibusStatus,
} from '../../../../tests/support/eta-wire-rows';
import { readEtaReply } from '../../../../tests/support/read-eta-reply';
import type { EtaScope } from '../domain/eta-feed';

const readStatuses = (data: unknown[], scope: EtaScope = 'stop') =>
  readEtaReply({
    catalog: arrivalsCatalog,
    target: getTarget('gmb-2001-1', 2),
    scope,
    reply: { data },
  });

it.each([
  ['stop', 'minibus/eta/stop/3'],
  ['route', 'minibus/eta/route-stop/2001/3'],
  ['leg', 'minibus/eta/route-stop/2001/3'],
] as const)('requests the endpoint for a %s', async (scope, url) => {
  expect((await readStatuses([], scope)).requests).toMatchObject([{ url }]);
});

it('reads the timestamp, not the whole minutes', async () => {
  expect((await readStatuses([createMinibusStatus()])).times).toEqual([
    '11:05:00',
  ]);
});

it("reads a route's reply, which has no route id", async () => {
  const status = createMinibusStatus({ route_id: undefined });
  expect((await readStatuses([status], 'leg')).times).toEqual(['11:05:00']);
});

it.each([{ route_id: 2002 }, { route_seq: 2 }])(
  'omits the status with %j',
  async (overrides) => {
    expect(
      (await readStatuses([createMinibusStatus(overrides)])).times
    ).toEqual([]);
  }
);

it('turns the "Scheduled" remark into a flag', async () => {
  const eta = [
    createMinibusEta({ remarks_en: 'Scheduled', remarks_tc: '未開出' }),
  ];
  const { predictions } = await readStatuses([createMinibusStatus({ eta })]);
  expect(predictions).toMatchObject([{ isScheduled: true, remark: null }]);
});

it('gives the description of a disabled route in each language', async () => {
  const status = createMinibusStatus({
    enabled: false,
    eta: undefined,
    description_en: 'Typhoon',
    description_tc: '颱風',
    description_sc: '台风',
  });
  expect((await readStatuses([status])).remark).toEqual({
    en: 'Typhoon',
    'zh-Hant': '颱風',
    'zh-Hans': '台风',
  });
});

it('gives a reason for a disabled route with no description', async () => {
  expect(
    await readStatuses([createMinibusStatus({ enabled: false })])
  ).toMatchObject({
    predictions: [],
    remark: { en: 'Arrival times are suspended' },
  });
});

it.each([[null], [[]]])('reads eta %j as no departures', async (eta) => {
  expect(await readStatuses([createMinibusStatus({ eta })])).toMatchObject({
    predictions: [],
    remark: null,
  });
});

it('keeps a valid time beside an invalid one', async () => {
  const eta = [createMinibusEta({ timestamp: 5 }), createMinibusEta()];
  expect((await readStatuses([createMinibusStatus({ eta })])).times).toEqual([
    '11:05:00',
  ]);
});

it('fails when no time is valid', async () => {
  const status = createMinibusStatus({ eta: [{ diff: 5 }] });
  expect((await readStatuses([status])).errorKind).toBe('malformed');
});
