import {
  arrivalsCatalog,
  getTarget,
} from '../../../../tests/support/arrivals-network';
import {
  createMtrBus,
  createMtrStop,
  toFeedTime,
} from '../../../../tests/support/eta-wire-rows';
import { readEtaReply } from '../../../../tests/support/read-eta-reply';

const QUERY = {
  catalog: arrivalsCatalog,
  target: getTarget('mtrbus-K52-out', 2),
  scope: 'stop',
  receivedAtMs: Date.parse(toFeedTime('11:00:00')),
} as const;

const readStops = (...busStop: unknown[]) =>
  readEtaReply({ ...QUERY, reply: { busStop } });

const readBus = (overrides: object) =>
  readStops(createMtrStop({ bus: [createMtrBus(overrides)] }));

it.each([
  ['en', 'en'],
  ['zh-Hans', 'zh'],
] as const)(
  'posts the route number for a rider who reads %s',
  async (language, parameter) => {
    const { requests } = await readEtaReply({
      ...QUERY,
      language,
      reply: { busStop: [] },
    });
    expect(requests).toMatchObject([
      {
        url: 'mtr/getSchedule',
        body: { language: parameter, routeName: 'K52' },
      },
    ]);
  }
);

it.each([
  ['a bus on its way', '300', '320', '11:05:00'],
  ['a first stop', '108000', '600', '11:10:00'],
  ['a last stop', '1200', '0', '11:20:00'],
  ['a bus that has just left', '0', '-13', '10:59:47'],
])('counts from receipt for %s', async (_, arrival, departure, time) => {
  const { times } = await readBus({
    arrivalTimeInSecond: arrival,
    departureTimeInSecond: departure,
  });
  expect(times).toEqual([time]);
});

it('matches the stop id with its case', async () => {
  expect(
    (await readStops(createMtrStop({ busStopId: 'K52-NC' }))).times
  ).toEqual([]);
});

it('reads the scheduled flag', async () => {
  expect((await readBus({ isScheduled: '1' })).predictions).toMatchObject([
    { isScheduled: true },
  ]);
});

it('marks a delayed bus', async () => {
  expect((await readBus({ isDelayed: '1' })).predictions).toMatchObject([
    { remark: { en: 'Delayed' } },
  ]);
});

it.each([
  ['Stop relocated', 'Stop relocated'],
  ['', 'This stop is suspended'],
])(
  'gives a suspended stop with remark %j no countdown',
  async (busStopRemark, en) => {
    const result = await readStops(
      createMtrStop({ isSuspended: '1', busStopRemark })
    );
    expect(result).toMatchObject({ predictions: [], remark: { en } });
  }
);

it("gives the route's status outside service hours", async () => {
  const reply = { busStop: [], routeStatusRemarkTitle: 'Non-service hours' };
  expect((await readEtaReply({ ...QUERY, reply })).remark?.en).toBe(
    'Non-service hours'
  );
});

it('keeps a valid bus beside an invalid one', async () => {
  const bus = [createMtrBus({ arrivalTimeInSecond: '' }), createMtrBus()];
  expect((await readStops(createMtrStop({ bus }))).times).toEqual(['11:05:00']);
});

it('fails when busStop is missing', async () => {
  expect(
    (await readEtaReply({ ...QUERY, reply: { status: '0' } })).errorKind
  ).toBe('malformed');
});
