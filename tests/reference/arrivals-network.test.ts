import { createAxiosHttpClient } from '@/core/http/axios-http-client';
import { createEtaFeeds } from '@/features/arrivals/data/create-eta-feeds';
import type { EtaScope } from '@/features/arrivals/domain/eta-feed';
import type {
  Arrivals,
  ArrivalTarget,
} from '@/features/arrivals/domain/models';
import { findNearby } from '@/features/nearby/domain/find-nearby';

import { createFakeEtaFeeds } from '../../dev/eta-feeds.fake';
import { createEtaFixtures } from '../../dev/eta-fixtures.fake';
import { createEtaRoutes } from '../../scripts/reference-server/eta/create-eta-routes';
import {
  type LoopbackServer,
  startLoopbackServer,
} from '../../scripts/reference-server/loopback-server';
import { loadCatalog } from '../../scripts/support/load-catalog';
import { freezeDate } from '../support/freeze-date';
import {
  createTarget,
  startArrivalsStore,
  type StartedArrivalsStore,
} from '../support/start-arrivals-store';
import { waitUntil } from '../support/wait-until';

const NOW_MS = Date.parse('2027-01-04T11:00:00+08:00');
const MONG_KOK = { lat: 22.3193, lng: 114.1694 };
const VISIBLE_ROW_COUNT = 9;

const { catalog } = loadCatalog();

const getTarget = (routeId: string, stopIndex: number) =>
  createTarget(catalog, routeId, stopIndex);

const toEtas = (...minutes: number[]) => ({
  etas: minutes.map((value) => NOW_MS + value * 60_000),
});

const getMinutes = ({ etas }: Arrivals): number[] =>
  etas.map(({ arrivalAt }) => (Date.parse(arrivalAt) - NOW_MS) / 60_000);

describe('through the real adapters', () => {
  const fixtures = createEtaFixtures();
  let server: LoopbackServer;
  let store: StartedArrivalsStore;

  beforeEach(async () => {
    freezeDate(NOW_MS);
    fixtures.resetEtas();
    server = await startLoopbackServer({
      routes: createEtaRoutes({ catalog, fixtures }),
    });
    store = await startArrivalsStore({
      catalog,
      etaFeeds: createEtaFeeds({
        httpClient: createAxiosHttpClient(),
        endpoints: server.endpoints,
      }),
    });
  });

  afterEach(async () => {
    store.stop();
    await server.close();
  });

  async function showRows(
    targets: readonly ArrivalTarget[],
    scope: EtaScope
  ): Promise<Arrivals[]> {
    store.watchTargets(targets, scope);
    await waitUntil(() =>
      targets.every((target) => store.getArrivals(target).status !== 'loading')
    );
    return targets.map(store.getArrivals);
  }

  const getRequestPaths = () => server.requests.map(({ path }) => path);

  it('answers every Citybus route at the Western Harbour Crossing with one request', async () => {
    const rows = await showRows(catalog.getVisits('ctb-001629'), 'stop');
    const citybusRequests = server.requests.filter(
      ({ service }) => service !== 'kmb'
    );
    expect(rows.length).toBeGreaterThanOrEqual(66);
    expect(rows.filter(({ etas }) => etas.length < 3)).toEqual([]);
    expect(citybusRequests).toMatchObject([{ path: '/stop-eta/CTB/001629' }]);
  });

  describe.each(['stop', 'route', 'leg'] as const)('in %s scope', (scope) => {
    it('lists each bus of the four service types of A34 once', async () => {
      fixtures.fixEtas(toEtas(3, 13, 23));
      const [row] = await showRows([getTarget('kmb-A34-out-1', 28)], scope);
      expect(getMinutes(row)).toEqual([3, 13, 23]);
      expect(server.requests).toHaveLength(1);
    });

    it('merges both operators of route 101, whose direction codes differ', async () => {
      fixtures.fixEtas(toEtas(2, 12), { stopId: 'kmb-76BE3FDBD820CCB7' });
      fixtures.fixEtas(toEtas(7), { stopId: 'ctb-001163' });
      const [row] = await showRows([getTarget('kmb-101-in-1', 1)], scope);
      expect(getMinutes(row)).toEqual([2, 7, 12]);
    });

    it('keeps the two visits of one stop on 273A apart', async () => {
      fixtures.fixEtas(toEtas(30));
      fixtures.fixEtas(toEtas(4), { stopIndex: 4 });
      fixtures.fixEtas(toEtas(9), { routeId: 'kmb-273A-out-1', stopIndex: 27 });
      const rows = await showRows(
        [getTarget('kmb-273A-out-1', 4), getTarget('kmb-273A-out-1', 27)],
        scope
      );
      expect(rows.map((row) => getMinutes(row)[0])).toEqual([4, 9]);
    });

    it('keeps the two visits of one stop on the 110 loop apart', async () => {
      const [firstVisit, secondVisit] = catalog
        .getVisits('ctb-001379')
        .filter(({ routeId }) => routeId === 'ctb-110-out');
      fixtures.fixEtas(toEtas());
      fixtures.fixEtas(toEtas(4), firstVisit);
      fixtures.fixEtas(toEtas(9), secondVisit);
      const rows = await showRows([firstVisit, secondVisit], scope);
      expect(rows.map(getMinutes)).toEqual([[4], [9]]);
    });
  });

  it('gives times at both ends of a leg across the halves of route 11', async () => {
    const rows = await showRows(
      [getTarget('ctb-11-out', 5), getTarget('ctb-11-out', 45)],
      'leg'
    );
    expect(rows.map(({ etas }) => etas.length)).toEqual([3, 3]);
  });

  it('merges only the variants of minibus 43M that serve both stops', async () => {
    const target = { ...getTarget('gmb-2000976-1', 4), alightStopIndex: 9 };
    const variants = catalog.getRouteGroup(target.routeId)?.routes ?? [];
    variants.forEach(({ id }, index) =>
      fixtures.fixEtas(toEtas(index + 1), { routeId: id })
    );
    const alightStopId = getTarget(
      target.routeId,
      target.alightStopIndex
    ).stopId;
    const servingVariants = variants.filter(
      ({ stopIds }) =>
        stopIds.includes(target.stopId) && stopIds.includes(alightStopId)
    );
    const [{ etas }] = await showRows([target], 'leg');
    expect([servingVariants.length, variants.length]).toEqual([5, 8]);
    expect(etas.map(({ routeId }) => routeId)).toEqual(
      servingVariants.map(({ id }) => id)
    );
  });

  it('gives each variant of minibus 1A the buses of its own route id', async () => {
    fixtures.fixEtas(toEtas());
    fixtures.fixEtas(toEtas(3), { routeId: 'gmb-2002355-1' });
    fixtures.fixEtas(toEtas(8), { routeId: 'gmb-2002359-1' });
    const [{ etas }] = await showRows([getTarget('gmb-2002355-1', 5)], 'leg');
    expect(etas.map(({ routeId }) => routeId)).toEqual([
      'gmb-2002355-1',
      'gmb-2002359-1',
    ]);
  });

  it('answers every stop of K52 with one request', async () => {
    const targets = Array.from({ length: 30 }, (_, index) =>
      getTarget('mtrbus-K52-out', index)
    );
    const rows = await showRows(targets, 'route');
    expect(rows.filter(({ etas }) => etas.length !== 3)).toEqual([]);
    expect(getRequestPaths()).toEqual(['/getSchedule']);
  });
});

it('sends at most 20 requests a minute wherever the Mong Kok list rests', async () => {
  jest.useFakeTimers({ now: NOW_MS });
  const visits = findNearby(catalog, MONG_KOK, NOW_MS).stops.flatMap(
    ({ stopRoutes }) =>
      stopRoutes
        .filter(({ serviceState }) => serviceState !== 'notRunning')
        .map(({ visit }) => visit)
  );
  const requestCounts: number[] = [];
  for (let index = 0; index < visits.length; index += 1) {
    const etaFeeds = createFakeEtaFeeds();
    const { watchTargets, stop } = await startArrivalsStore({
      catalog,
      etaFeeds,
    });
    watchTargets(visits.slice(index, index + VISIBLE_ROW_COUNT), 'stop');
    await jest.advanceTimersByTimeAsync(60_000);
    stop();
    requestCounts.push(etaFeeds.requests.length);
  }
  expect(Math.min(...requestCounts)).toBeGreaterThan(0);
  expect(requestCounts.length).toBeGreaterThan(100);
  expect(Math.max(...requestCounts)).toBeLessThanOrEqual(20);
});
