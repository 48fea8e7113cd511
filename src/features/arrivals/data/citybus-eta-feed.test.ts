import { err, ok } from 'neverthrow';

import type { HttpError, HttpRequest } from '@/core/http/http-client';

import {
  arrivalsCatalog,
  getTarget,
} from '../../../../tests/support/arrivals-network';
import {
  createCitybusRow,
  toFeedTime,
} from '../../../../tests/support/eta-wire-rows';
import { readEtaReply } from '../../../../tests/support/read-eta-reply';

const OTHER_TIME = toFeedTime('11:20:00');
const STOP_QUERY = {
  catalog: arrivalsCatalog,
  target: getTarget('ctb-5B-out', 2),
  scope: 'stop',
} as const;

const readRows = (data: unknown[], target = STOP_QUERY.target) =>
  readEtaReply({ ...STOP_QUERY, scope: 'leg', target, reply: { data } });

const failWith = (kind: HttpError['kind']) => err({ kind, message: kind });

it('requests the stop and route for a leg', async () => {
  expect((await readRows([])).requests).toMatchObject([
    { url: 'citybus/eta/CTB/C/5B' },
  ]);
});

it.each([
  ['en', 'en'],
  ['zh-Hant', 'zh-hant'],
  ['zh-Hans', 'zh-hant'],
] as const)(
  'requests a whole stop once for a rider who reads %s',
  async (language, parameter) => {
    const reply = { data: [createCitybusRow()] };
    const { requests } = await readEtaReply({ ...STOP_QUERY, language, reply });
    expect(requests).toMatchObject([
      { url: `batch/stop-eta/CTB/C?lang=${parameter}` },
    ]);
  }
);

it("reads the batch service's one-language remark", async () => {
  const reply = { data: [createCitybusRow({ eta: '', rmk: '暫停服務' })] };
  const { remark } = await readEtaReply({
    ...STOP_QUERY,
    language: 'zh-Hant',
    reply,
  });
  expect(remark?.['zh-Hant']).toBe('暫停服務');
});

it('accepts a seq that differs from the stop list', async () => {
  const rows = [
    createCitybusRow({ seq: 1 }),
    createCitybusRow({ seq: 14, eta: OTHER_TIME }),
  ];
  expect((await readRows(rows)).times).toEqual(['11:05:00', '11:20:00']);
});

it('omits the other direction of a two-way route', async () => {
  expect((await readRows([createCitybusRow({ dir: 'I' })])).times).toEqual([]);
});

it.each([
  [1, '11:05:00'],
  [4, '11:20:00'],
])(
  'gives visit %i of a loop its own bus, in either direction',
  async (stopIndex, time) => {
    const rows = [
      createCitybusRow({ route: '110', dir: 'O', seq: 2 }),
      createCitybusRow({ route: '110', dir: 'I', seq: 5, eta: OTHER_TIME }),
    ];
    expect(
      (await readRows(rows, getTarget('ctb-110-out', stopIndex))).times
    ).toEqual([time]);
  }
);

it.each([{ rmk_en: 'KMB Cycle', rmk_tc: '九巴時段' }, { rmk: '九巴時段' }])(
  'drops the placeholder row %j',
  async (remark) => {
    const result = await readRows([createCitybusRow({ eta: '', ...remark })]);
    expect(result).toMatchObject({ predictions: [], remark: null });
  }
);

it.each([
  ['an error status', failWith('status')],
  ['a malformed reply', ok({ data: 'none' })],
  ['an empty reply', ok({ data: [] })],
])(
  "falls back to the route's endpoint after %s from the batch service",
  async (_, batchReply) => {
    const selectReply = ({ url }: HttpRequest) =>
      url.startsWith('batch') ? batchReply : ok({ data: [createCitybusRow()] });
    expect(
      (await readEtaReply({ ...STOP_QUERY, reply: selectReply })).times
    ).toEqual(['11:05:00']);
  }
);

it.each(['refused', 'timeout', 'network'] as const)(
  'sends no fallback request after a %s error',
  async (kind) => {
    const result = await readEtaReply({
      ...STOP_QUERY,
      reply: () => failWith(kind),
    });
    expect(result).toMatchObject({ errorKind: kind, requests: { length: 1 } });
  }
);
