import { ok } from 'neverthrow';

import type { HttpRequest } from '@/core/http/http-client';
import { createEtaFeeds } from '@/features/arrivals/data/create-eta-feeds';
import {
  findBusPositions,
  getStopsAway,
} from '@/features/arrivals/domain/bus-positions';
import type { EtaScope } from '@/features/arrivals/domain/eta-feed';
import type { Catalog } from '@/features/catalog/domain/catalog';
import { getVisitDestName } from '@/features/catalog/domain/route-visits';

import { readReferenceText } from '../../scripts/reference-server/reference-network';
import { loadCatalog } from '../../scripts/support/load-catalog';
import {
  createTestCatalog,
  type TestRoute,
} from '../support/create-test-catalog';
import {
  createStubHttpClient,
  formatTime,
  readEtaReply,
  STUB_ENDPOINTS,
} from '../support/read-eta-reply';
import {
  createTarget,
  startArrivalsStore,
} from '../support/start-arrivals-store';

const { catalog: builtCatalog } = loadCatalog();

const readRecording = (path: string) =>
  JSON.parse(readReferenceText(`feeds/recorded/${path}`));

/** For a recording that is older than the built catalog. */
const createRouteCatalog = (...routes: TestRoute[]): Catalog =>
  createTestCatalog({ stops: [], routes });

function createReader(path: string, scope: EtaScope, catalog = builtCatalog) {
  const reply = readRecording(path);
  return (routeId: string, stopIndex: number, receivedAtMs?: number) =>
    readEtaReply({
      catalog,
      target: createTarget(catalog, routeId, stopIndex),
      scope,
      reply,
      receivedAtMs,
    });
}

function startStore(
  selectBody: (request: HttpRequest) => unknown,
  nowIso: string
) {
  jest.useFakeTimers({ now: Date.parse(nowIso) });
  const httpClient = createStubHttpClient((request) => ok(selectBody(request)));
  return startArrivalsStore({
    catalog: builtCatalog,
    etaFeeds: createEtaFeeds({ httpClient, endpoints: STUB_ENDPOINTS }),
  });
}

afterEach(() => jest.useRealTimers());

describe.each([
  ['kmb/eta-1A-terminus.json', 'leg'],
  ['kmb/stop-eta-1A-terminus.json', 'stop'],
] as const)('%s', (path, scope) => {
  const readVisit = createReader(path, scope);

  it('gives the departure no time and the final-bus remark', async () => {
    expect(await readVisit('kmb-1A-out-1', 0)).toMatchObject({
      times: [],
      remark: {
        en: 'The final bus has departed from this stop',
        'zh-Hant': '最後班次已過',
        'zh-Hans': '最后班次已过',
      },
    });
  });

  it('gives the buses that end there to the inbound route', async () => {
    expect((await readVisit('kmb-1A-in-1', 33)).times).toEqual([
      '23:57:46',
      '00:16:44',
      '00:30:15',
    ]);
  });
});

describe('kmb/route-eta-1A.json', () => {
  const readVisit = createReader('kmb/route-eta-1A.json', 'route');

  async function readOutboundArrivals() {
    const reply = readRecording('kmb/route-eta-1A.json');
    const store = await startStore(() => reply, reply.generated_timestamp);
    const targets = Array.from({ length: 35 }, (_, index) =>
      createTarget(builtCatalog, 'kmb-1A-out-1', index)
    );
    store.watchTargets(targets, 'route');
    await jest.advanceTimersByTimeAsync(500);
    return targets.map(store.getArrivals);
  }

  it.each([
    ['kmb-1A-out-1', 8, ['18:48:41', '19:02:31', '19:12:49']],
    ['kmb-1A-in-1', 8, ['18:56:10', '19:02:35', '19:12:07']],
    ['kmb-1A-out-1', 34, ['18:47:23', '19:03:52', '19:04:24']],
  ])('gives %s at index %i its times', async (routeId, stopIndex, times) => {
    expect((await readVisit(routeId, stopIndex)).times).toEqual(times);
  });

  it('tells live buses from scheduled ones', async () => {
    const { predictions } = await readVisit('kmb-1A-out-1', 8);
    expect(predictions?.map(({ isScheduled }) => isScheduled)).toEqual([
      false,
      true,
      true,
    ]);
  });

  it('locates the buses on the road', async () => {
    expect(findBusPositions(await readOutboundArrivals(), Date.now())).toEqual([
      8, 13, 22, 26, 28, 34,
    ]);
  });

  it('counts the stops to the first bus', async () => {
    expect(getStopsAway(await readOutboundArrivals(), 11, Date.now())).toBe(4);
  });
});

describe('kmb/spec-example-stop-eta.json', () => {
  const stopIds = ['kmb-first', 'kmb-second', 'kmb-third', 'kmb-last'];
  const readVisit = createReader(
    'kmb/spec-example-stop-eta.json',
    'stop',
    createRouteCatalog(
      { id: 'kmb-40-out-1', stopIds },
      { id: 'kmb-N48-in-1', stopIds }
    )
  );

  it('gives two service types the same two buses', async () => {
    const { times } = await readVisit('kmb-40-out-1', 2);
    expect(new Set(times)).toEqual(new Set(['12:33:19', '12:53:19']));
  });

  it('gives the Sundays-only remark', async () => {
    const { remark } = await readVisit('kmb-N48-in-1', 1);
    expect(remark?.['zh-Hant']).toBe('服務只限於星期日及公眾假期');
  });
});

describe('Citybus', () => {
  it.each([
    [0, ['13:30:00', '13:45:00', '14:00:00']],
    [49, ['13:44:17', '13:51:20', '14:10:13']],
  ])(
    "separates the visits of route 11's terminus: index %i",
    async (stopIndex, times) => {
      const readVisit = createReader(
        'ctb/eta-11-circular-terminus.json',
        'leg'
      );
      expect((await readVisit('ctb-11-out', stopIndex)).times).toEqual(times);
    }
  );

  it('reads an empty reply as no departures', async () => {
    const readVisit = createReader('ctb/eta-empty.json', 'leg');
    expect(await readVisit('ctb-11-out', 3)).toMatchObject({
      times: [],
      remark: null,
    });
  });

  it('reads an envelope whose timestamp key ends in a space', async () => {
    const readVisit = createReader('ctb/eta-930X-v1.json', 'leg');
    expect((await readVisit('ctb-930X-out', 0)).times).toEqual([
      '10:40:00',
      '11:00:00',
      '11:20:00',
    ]);
  });

  it("reads the batch service's example", async () => {
    const readVisit = createReader(
      'ctb/spec-example-batch-stop-eta.json',
      'stop'
    );
    expect((await readVisit('ctb-13-out', 5)).times).toEqual(['15:34:06']);
  });

  it('falls back from batch rows that have no direction', async () => {
    const readVisit = createReader('ctb/batch-stop-eta-nlb.json', 'stop');
    const { requests } = await readVisit('ctb-13-out', 5);
    expect(requests.at(-1)?.url).toMatch(/^citybus\/eta\/CTB\/\d{6}\/13$/);
  });

  describe('on the N8P loop', () => {
    const checks = readRecording(
      'ctb/bundle-N8P-circular.json'
    ).directions.flatMap((direction) => direction.checks);

    async function readTimes(stopIndex: number) {
      const target = createTarget(builtCatalog, 'ctb-N8P-out', stopIndex);
      const { response } = checks.find(
        ({ stop }) => `ctb-${stop}` === target.stopId
      );
      const { times } = await readEtaReply({
        catalog: builtCatalog,
        target,
        scope: 'leg',
        reply: response,
      });
      return { times, rows: response.data };
    }

    it('names the recorded destination at every boarding stop', () => {
      const route = builtCatalog.getRoute('ctb-N8P-out')!;
      route.stopIds.slice(0, -1).forEach((stopId, stopIndex) => {
        const row = checks
          .flatMap(({ response }) => response.data)
          .find(
            ({ stop, seq }) => `ctb-${stop}` === stopId && seq === stopIndex + 1
          );
        expect(getVisitDestName(route, stopIndex).en).toBe(row.dest_en);
      });
    });

    it('keeps every bus between the termini, whatever its direction code', async () => {
      for (let stopIndex = 1; stopIndex < 28; stopIndex += 1) {
        const { times, rows } = await readTimes(stopIndex);
        expect(times).toEqual(rows.map(({ eta }) => eta.slice(11, 19)));
      }
    });

    it.each([
      [0, ['03:40:10', '04:00:00', '04:20:00']],
      [28, ['03:35:24', '03:48:59', '04:04:53']],
    ])(
      'separates the visits of the terminus: index %i',
      async (stopIndex, times) => {
        expect((await readTimes(stopIndex)).times).toEqual(times);
      }
    );
  });
});

describe('the recorded bundles of joint route 118', () => {
  const EVENING = 'joint/bundle-118-8P-evening.json';
  const NIGHT = 'joint/bundle-118-8P-night.json';
  const STOP_NIGHT = 'joint/bundle-stop-001226-night.json';

  /** Answers with the recording of the same path, or else with no rows. */
  function selectBody(path: string, { url }: HttpRequest): unknown {
    const { responses } = readRecording(path);
    const recordedUrl = Object.keys(responses).find((candidate) =>
      candidate.endsWith(url.split('?')[0])
    );
    return recordedUrl ? responses[recordedUrl].json : { data: [] };
  }

  it.each([
    [EVENING, 'ctb-8P-out', 0, ['17:54:00', '18:00:00', '18:06:00']],
    [EVENING, 'ctb-8P-in', 0, ['17:55:00', '18:00:00', '18:05:00']],
    [EVENING, 'ctb-118-out', 0, ['18:00:00', '18:08:00']],
    [EVENING, 'ctb-118-in', 30, ['17:53:27', '17:54:41', '18:01:49']],
    [EVENING, 'ctb-118-in', 0, []],
    [EVENING, 'ctb-118-in', 1, []],
    [EVENING, 'ctb-118-in', 2, []],
    [EVENING, 'kmb-118-out-1', 0, ['17:53:00', '18:00:00', '18:07:00']],
    [EVENING, 'kmb-118-in-1', 0, []],
    [NIGHT, 'ctb-8P-out', 0, ['23:40:00', '23:55:00', '00:15:00']],
    [NIGHT, 'ctb-8P-out', 13, ['23:34:12', '23:43:57', '23:56:46']],
    [NIGHT, 'ctb-118-out', 0, []],
    [NIGHT, 'ctb-118-in', 0, ['23:34:00', '23:40:00', '23:46:00']],
    [NIGHT, 'ctb-118-in', 1, ['23:35:51', '23:41:51']],
    [NIGHT, 'ctb-118-in', 2, ['23:31:56', '23:38:07', '23:44:07']],
    [NIGHT, 'kmb-118-in-1', 29, ['23:32:17', '23:35:35', '23:48:37']],
    [NIGHT, 'kmb-118-in-1', 0, ['23:43:00', '00:00:00']],
    [STOP_NIGHT, 'ctb-8P-out', 4, ['23:30:45', '23:46:10', '00:01:10']],
    [STOP_NIGHT, 'ctb-8X-out', 4, ['23:46:03', '00:05:44']],
    [STOP_NIGHT, 'ctb-82-out', 4, ['23:46:34', '00:09:01']],
    [STOP_NIGHT, 'ctb-789-out', 4, ['23:41:04', '00:05:33']],
    [STOP_NIGHT, 'ctb-118-out', 3, []],
  ])(
    '%s gives %s at index %i its times',
    async (path, routeId, stopIndex, times) => {
      const result = await readEtaReply({
        catalog: builtCatalog,
        target: createTarget(builtCatalog, routeId, stopIndex),
        scope: 'leg',
        reply: (request: HttpRequest) => ok(selectBody(path, request)),
      });
      expect(result).toMatchObject({ times, remark: null });
    }
  );

  it("fills Citybus's placeholder slots with KMB's buses", async () => {
    const store = await startStore(
      (request) => selectBody(STOP_NIGHT, request),
      '2026-12-05T23:30:17+08:00'
    );
    const { etas } = await store.fetchArrivals(
      createTarget(builtCatalog, 'ctb-118-out', 3)
    );
    expect(
      etas.map((eta) => [eta.routeId, formatTime(eta.arrivalAt), eta.remark])
    ).toEqual([
      ['kmb-118-in-1', '23:30:33', null],
      ['kmb-118-in-1', '23:46:47', null],
      ['kmb-118-in-1', '00:03:35', null],
    ]);
  });
});

describe('minibuses', () => {
  it("reads the provider's example for a stop", async () => {
    const readVisit = createReader('gmb/spec-example-eta-stop.json', 'stop');
    expect((await readVisit('gmb-2000410-1', 41)).predictions).toEqual([
      {
        arrivalAtMs: Date.parse('2020-12-28T16:11:47.783+08:00'),
        isScheduled: false,
        remark: null,
      },
    ]);
  });

  it('gives the typhoon notice of a disabled route in each language', async () => {
    const readVisit = createReader(
      'gmb/eta-route-stop-disabled.json',
      'leg',
      createRouteCatalog({ id: 'gmb-2002355-1', stopIds: ['gmb-1', 'gmb-2'] })
    );
    expect(await readVisit('gmb-2002355-1', 0)).toMatchObject({
      times: [],
      remark: {
        en: expect.stringMatching(/^No. 8 Gale or Storm Signal is in force/),
        'zh-Hant': expect.stringMatching(/^八號烈風或暴風信號/),
        'zh-Hans': expect.stringMatching(/^八号烈风或暴风信号/),
      },
    });
  });
});

describe('mtrbus/get-schedule-K18-en.json', () => {
  const receivedAtMs = Date.parse('2026-07-14T14:53:00+08:00');
  const stopIds = ['D010', 'D020', 'D030', 'U020'].map(
    (code) => `mtrbus-K18-${code}`
  );
  const readVisit = createReader(
    'mtrbus/get-schedule-K18-en.json',
    'route',
    createRouteCatalog({ id: 'mtrbus-K18-out', stopIds })
  );

  it.each([
    ['first', 0, ['15:09:48', '15:29:48']],
    ['middle', 1, ['14:52:47', '15:13:42', '15:33:42']],
    ['last', 2, ['14:52:47', '15:14:16', '15:34:16']],
  ])('counts from receipt at the %s stop', async (_, stopIndex, times) => {
    expect(
      (await readVisit('mtrbus-K18-out', stopIndex, receivedAtMs)).times
    ).toEqual(times);
  });

  it('gives a suspended stop its remark and no countdown', async () => {
    expect(await readVisit('mtrbus-K18-out', 3)).toMatchObject({
      times: [],
      remark: {
        en: expect.stringMatching(
          /^Service from this stop temporarily suspended/
        ),
      },
    });
  });
});
