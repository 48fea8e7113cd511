import { encodeCacheEntry } from '@/features/catalog/data/cache/cache-entry';
import { MAX_BYTE_COUNT_BY_FEED } from '@/features/catalog/data/cache/feed-cache';
import type { FeedSnapshot } from '@/features/catalog/data/feeds/catalog-feed';
import { packFeed } from '@/features/catalog/data/packed-feed';
import { groupByKey } from '@/features/catalog/domain/collections';

import { readReferenceText } from '../../scripts/reference-server/reference-network';
import { createFeedHost, type FeedHost, findRoute } from '../support/feed-host';

const readRecording = (name: string) =>
  readReferenceText(`feeds/recorded/${name}`);
const readRecordedJson = (name: string) => JSON.parse(readRecording(name));
const createEnvelope = (data: unknown) => JSON.stringify({ data });
const getLastSegment = (url: string) => url.split('/').at(-1);

/** Serves each recording, byte for byte, at its URL. */
function createRecordedHost(namesByUrl: Record<string, string>): FeedHost {
  const host = createFeedHost();
  for (const [url, name] of Object.entries(namesByUrl)) {
    host.editors.set(url, () => readRecording(name));
  }
  return host;
}

function findStop({ network }: FeedSnapshot, stopId: string) {
  return network.stops.find(({ id }) => id === stopId);
}

function getUsedStorageRatio({ network, revisions }: FeedSnapshot): number {
  const text = encodeCacheEntry({ feed: packFeed(network), revisions });
  return Buffer.byteLength(text) / MAX_BYTE_COUNT_BY_FEED[network.feedId];
}

describe('the recorded KMB lists', () => {
  let snapshot: FeedSnapshot;

  beforeAll(async () => {
    snapshot = await createRecordedHost({
      'kmb/route/': 'kmb/route-list.json.gz',
      'kmb/stop': 'kmb/stop-list.json.gz',
      'kmb/route-stop': 'kmb/route-stop-list.json.gz',
    }).fetchSnapshot('kmb');
  });

  it('lose no row', () => {
    const { routes, stops } = snapshot.network;
    expect(routes).toHaveLength(1_611);
    expect(stops).toHaveLength(6_775);
    expect(routes.flatMap((route) => route.stopIds)).toHaveLength(36_377);
  });

  it('give a route the stops that its own endpoint lists', () => {
    const { data } = readRecordedJson('kmb/route-stop-1A-outbound-1.json');
    expect(findRoute(snapshot, 'kmb-1A-out-1')).toMatchObject({
      destName: {
        en: 'Star Ferry',
        'zh-Hant': '尖沙咀碼頭',
        'zh-Hans': '尖沙咀码头',
      },
      stopIds: data.map(({ stop }) => `kmb-${stop}`),
    });
  });

  it('give a stop the position that its own endpoint lists', () => {
    const { data } = readRecordedJson('kmb/stop.json');
    expect(findStop(snapshot, `kmb-${data.stop}`)).toMatchObject({
      lat: Number(data.lat),
      lng: Number(data.long),
    });
  });

  it('leave no pole code in any language', () => {
    const names = snapshot.network.stops.flatMap(({ name }) =>
      Object.values(name)
    );
    expect(names.filter((name) => /[A-Z]{2}\d{3}/.test(name))).toEqual([]);
  });

  it('leave no English name in upper case but acronyms', () => {
    const names = snapshot.network.stops.map(({ name }) => name.en);
    expect(
      names.filter((name) => /[A-Z]{3,} [A-Z]{4,} [A-Z]{3,}/.test(name))
    ).toEqual([]);
    expect(names).toContain('HK Museum of History');
  });

  it('fit in storage with room to grow', () => {
    expect(getUsedStorageRatio(snapshot)).toBeLessThan(0.9);
  });
});

describe('the recorded MTR Bus files', () => {
  const fetchLayout = (prefix: string) =>
    createRecordedHost({
      'mtrbus/mtr_bus_routes.csv': `mtrbus/${prefix}mtr_bus_routes.csv`,
      'mtrbus/mtr_bus_stops.csv': `mtrbus/${prefix}mtr_bus_stops.csv`,
    }).fetchSnapshot('mtrbus');

  it('lose no row', async () => {
    const { routes, stops } = (await fetchLayout('')).network;
    expect(new Set(routes.map((route) => route.number)).size).toBe(26);
    expect(stops).toHaveLength(676);
    expect(routes.flatMap((route) => route.stopIds)).toHaveLength(856);
  });

  it('map a variant whose name has a comma', async () => {
    expect(findRoute(await fetchLayout(''), 'mtrbus-K66-1-out')).toMatchObject({
      number: 'K66',
      serviceType: '2',
      destName: {
        en: 'Yuet Ping House, Long Ping Estate',
        'zh-Hans': '朗屏邨悅屏樓',
      },
    });
  });

  it.each(['', 'old-layout-'])(
    'map the layout with the prefix "%s"',
    async (prefix) => {
      const snapshot = await fetchLayout(prefix);
      expect(findRoute(snapshot, 'mtrbus-K12-out')).toMatchObject({
        originName: { en: 'Tai Po Market Station' },
        stopIds: ['mtrbus-K12-U010', 'mtrbus-K12-U020', 'mtrbus-K12-U030'],
      });
      expect(findStop(snapshot, 'mtrbus-K12-U020')).toMatchObject({
        name: { en: 'Tai Po Mega Mall', 'zh-Hant': '大埔超級城' },
        lat: 22.450971,
        lng: 114.169957,
      });
    }
  );
});

describe('the recorded Citybus replies', () => {
  /** Serves the recorded route list, with stops only where a test adds them. */
  function createCitybusHost(namesByUrl: Record<string, string> = {}) {
    const host = createRecordedHost({
      'ctb/route/CTB': 'ctb/route-list.json',
      ...namesByUrl,
    });
    host.serveRoutes([]);
    return host;
  }

  it('map both directions of a route, and a stop', async () => {
    const snapshot = await createCitybusHost({
      'ctb/route-stop/CTB/1/outbound': 'ctb/route-stop-1-outbound.json',
      'ctb/route-stop/CTB/1/inbound': 'ctb/route-stop-1-inbound.json',
      'ctb/stop/001027': 'ctb/stop-001027.json',
    }).fetchSnapshot('ctb');
    const [outbound, inbound] = snapshot.network.routes;
    expect(Object.keys(snapshot.revisions)).toHaveLength(408);
    expect(outbound.originName.en).toBe('Central (Macao Ferry)');
    expect(inbound.destName.en).toBe('Central (Macao Ferry)');
    expect([outbound.stopIds[0], inbound.stopIds[0]]).toEqual([
      'ctb-001027',
      'ctb-002403',
    ]);
    expect(findStop(snapshot, 'ctb-001027')).toMatchObject({
      name: { 'zh-Hant': '中環 (港澳碼頭)', 'zh-Hans': '中环 (港澳码头)' },
      lat: 22.288274152091,
    });
  });

  it('join the halves of N8P in the order of its ETA sequence', async () => {
    const host = createCitybusHost();
    const { directions } = readRecordedJson('ctb/bundle-N8P-circular.json');
    for (const { direction, stops } of directions) {
      host.editors.set(`ctb/route-stop/CTB/N8P/${direction}`, () =>
        JSON.stringify(stops)
      );
    }
    const { routes } = (await host.fetchSnapshot('ctb')).network;
    expect(routes).toMatchObject([{ id: 'ctb-N8P-out', isCircular: true }]);
    expect(routes[0].stopIds).toHaveLength(29);
    for (const { stop, etaSequences } of directions.flatMap(
      ({ checks }) => checks
    )) {
      for (const sequence of etaSequences) {
        expect(routes[0].stopIds[sequence - 1]).toBe(`ctb-${stop}`);
      }
    }
  });

  it.each([
    'bundle-118-8P-evening.json',
    'bundle-118-8P-night.json',
    'bundle-stop-001226-night.json',
  ])('map every stop list and stop of %s', async (name) => {
    const host = createCitybusHost();
    const replies = Object.entries<any>(
      readRecordedJson(`joint/${name}`).responses
    ).map(
      ([url, { json }]) => [url.replace(/.*\/citybus/, 'ctb'), json] as const
    );
    for (const [url, json] of replies)
      host.editors.set(url, () => JSON.stringify(json));
    const snapshot = await host.fetchSnapshot('ctb');
    const selectData = (prefix: string) =>
      replies
        .filter(([url]) => url.startsWith(prefix))
        .map(([, json]) => json.data);

    expect(snapshot.network.routes).toHaveLength(
      selectData('ctb/route-stop').length
    );
    for (const rows of selectData('ctb/route-stop')) {
      const routeId = `ctb-${rows[0].route}-${rows[0].dir === 'O' ? 'out' : 'in'}`;
      expect(findRoute(snapshot, routeId)?.stopIds).toEqual(
        rows.map(({ stop }) => `ctb-${stop}`)
      );
    }
    for (const row of selectData('ctb/stop/')) {
      expect(findStop(snapshot, `ctb-${row.stop}`)?.lng).toBe(Number(row.long));
    }
  });

  describe('of the whole network', () => {
    let snapshot: FeedSnapshot;

    beforeAll(async () => {
      const rowsByUrl = groupByKey<any, string>(
        readRecordedJson('ctb/reshaped-route-stops.json.gz'),
        ({ route, direction }) =>
          `ctb/route-stop/CTB/${route}/${direction === 'O' ? 'outbound' : 'inbound'}`
      );
      const stopsById = groupByKey<any, unknown>(
        readRecordedJson('ctb/reshaped-stops.json.gz'),
        ({ stop }) => stop
      );
      const host = createCitybusHost();
      host.editors.set(/route-stop/, (_, url) =>
        createEnvelope(rowsByUrl.get(url) ?? [])
      );
      host.editors.set(/\/stop\//, (_, url) =>
        createEnvelope(stopsById.get(getLastSegment(url))?.[0] ?? {})
      );
      snapshot = await host.fetchSnapshot('ctb');
    });

    it('join the halves of the known circular routes only', () => {
      const expectedNumbers = `
        11 110 12 14 1M 22D 22M 25 25A 26 27 48 4X
        595 701 701A 701S 702B 720 720P 722 76 78 796S 797 82S
        82X 85 85A 94A 95C H2K N796 N8 N8P NA21
      `;
      const joinedNumbers = snapshot.network.routes
        .filter((route) => route.returnStartIndex !== undefined)
        .map((route) => route.number);
      expect(joinedNumbers.sort()).toEqual(expectedNumbers.trim().split(/\s+/));
    });

    it.each(['4', '6', '7', '15', '63', '73', '260', '307', '702A', 'E11B'])(
      'keep two directions of route %s, whose lists share stops',
      (number) => {
        expect(
          snapshot.network.routes.filter((route) => route.number === number)
        ).toHaveLength(2);
      }
    );

    it('keep the stop without a record in its route', () => {
      expect(findStop(snapshot, 'ctb-003759')).toBeUndefined();
      expect(
        snapshot.network.routes.flatMap((route) => route.stopIds)
      ).toContain('ctb-003759');
    });

    it('fit in storage with room to grow', () => {
      expect(getUsedStorageRatio(snapshot)).toBeLessThan(0.9);
    });
  });
});

describe('the recorded minibus data', () => {
  const routeRows = ['HKI.json', 'KLN.json', 'NT.json.gz'].flatMap((name) =>
    readRecordedJson(`gmb/reshaped-routes-${name}`)
  );
  const routeStopRows = readRecordedJson('gmb/reshaped-route-stops.json.gz');
  const stopRows = readRecordedJson('gmb/reshaped-stops.json.gz');

  /** Serves the reshaped rows in the wire format, after the exact recordings. */
  function createMinibusHost(namesByUrl: Record<string, string> = {}) {
    const rowsByUrl = groupByKey<any, string>(
      [...routeRows, ...routeStopRows],
      (row) =>
        row.region
          ? `gmb/route/${row.region}/${row.route_code}`
          : `gmb/route-stop/${row.route_id}/${row.route_seq}`
    );
    const stopsById = groupByKey<any, unknown>(stopRows, (row) =>
      String(row.stop_id)
    );
    const listCodes = (region: string) => [
      ...new Set(
        routeRows
          .filter((row) => row.region === region)
          .map((row) => row.route_code)
      ),
    ];
    const updateRowsByList = {
      route: routeRows,
      'route-stop': routeStopRows,
      stop: stopRows,
    };

    const host = createRecordedHost(namesByUrl);
    host.editors.set(/^gmb\/route$/, () =>
      createEnvelope({
        routes: {
          HKI: listCodes('HKI'),
          KLN: listCodes('KLN'),
          NT: listCodes('NT'),
        },
      })
    );
    host.editors.set(/last-update/, (_, url) =>
      createEnvelope(
        updateRowsByList[getLastSegment(url)].map((row) => ({
          ...row,
          last_update_date: row.data_timestamp,
        }))
      )
    );
    host.editors.set(/\/route\//, (_, url) =>
      createEnvelope(rowsByUrl.get(url) ?? [])
    );
    host.editors.set(/\/route-stop\//, (_, url) =>
      createEnvelope({ route_stops: rowsByUrl.get(url) ?? [] })
    );
    host.editors.set(/\/stop\//, (_, url) =>
      createEnvelope({
        coordinates: { wgs84: stopsById.get(getLastSegment(url))?.[0] },
      })
    );
    return host;
  }

  it('maps the examples of the specification', async () => {
    const snapshot = await createMinibusHost({
      'gmb/route': 'gmb/spec-example-routes-all.json',
      'gmb/route-stop/2000410/1': 'gmb/spec-example-route-stop.json',
    }).fetchSnapshot('gmb');
    const codes = snapshot.network.routes.map(
      ({ region, number }) => `${region} ${number}`
    );
    expect([...new Set(codes)]).toEqual([
      'HKI 1',
      'HKI 69',
      'KLN 12',
      'NT 101M',
    ]);
    expect(findRoute(snapshot, 'gmb-2000410-1')).toMatchObject({
      isCircular: true,
      stopIds: ['gmb-20003337'],
    });
    expect(findStop(snapshot, 'gmb-20003337')?.name['zh-Hans']).toBe(
      '数码港公共运输交汇处'
    );
  });

  describe('of the whole network', () => {
    let snapshot: FeedSnapshot;

    beforeAll(async () => {
      snapshot = await createMinibusHost().fetchSnapshot('gmb');
    });

    it('loses no row', () => {
      const { routes, stops, timetablesByRouteId } = snapshot.network;
      expect(routes).toHaveLength(1_161);
      expect(stops).toHaveLength(4_760);
      expect(Object.values(timetablesByRouteId!).flat()).toHaveLength(4_888);
    });

    it('tells the regular service of Sai Kung 1A from its variant', () => {
      expect(findRoute(snapshot, 'gmb-2002355-1')?.serviceType).toBe('1');
      expect(findRoute(snapshot, 'gmb-2002359-1')?.serviceType).toBe('2');
    });

    it('keeps headway ranges', () => {
      expect(
        Object.values(snapshot.network.timetablesByRouteId!).flat()
      ).toContainEqual(
        expect.objectContaining({ headwayMinutes: 7, maxHeadwayMinutes: 10 })
      );
    });

    it('fits in storage with room to grow', () => {
      expect(getUsedStorageRatio(snapshot)).toBeLessThan(0.9);
    });
  });
});
