import {
  createTestBand,
  createTestCatalog,
  getTestPosition,
  type TestRoute,
} from '../../../../../tests/support/create-test-catalog';
import { JOURNEY_NETWORK } from '../../../../../tests/support/journey-network';
import { type LegRankingOptions, rankLegOptions } from './rank-leg-options';

/** Ranks the routes from stop B to stop I, which route 2 serves. */
function rankRoutes(
  addedRoutes: readonly TestRoute[] = [],
  overrides: Partial<LegRankingOptions> = {}
) {
  const catalog = createTestCatalog({
    ...JOURNEY_NETWORK,
    routes: [...JOURNEY_NETWORK.routes, ...addedRoutes],
  });
  return rankLegOptions(catalog, {
    from: catalog.getStop('kmb-B')!,
    to: catalog.getStop('ctb-I')!,
    ...overrides,
  });
}

function listRouteIds(...parameters: Parameters<typeof rankRoutes>): string[] {
  return rankRoutes(...parameters).map(({ routeId }) => routeId);
}

const STOP_Y = getTestPosition(1_500, 900);
const DIRECT_ROUTE = {
  id: 'kmb-7-out-1',
  stopIds: ['kmb-A', 'kmb-B', 'kmb-Y'],
};

it('lists direct routes, then connecting routes, then the rest', () => {
  const routes = [
    DIRECT_ROUTE,
    { id: 'kmb-8-out-1', stopIds: ['kmb-E', 'kmb-Y'] },
  ];

  expect(listRouteIds(routes, { to: STOP_Y })).toEqual([
    'kmb-7-out-1',
    'kmb-1-out-1',
    'kmb-1-in-1',
  ]);
});

it('preselects the destination on a direct route', () => {
  expect(rankRoutes([DIRECT_ROUTE], { to: STOP_Y })[0]).toMatchObject({
    boardStopIndex: 1,
    alightStopIndex: 2,
    nextRoute: null,
  });
});

it('preselects the transfer stop on a connecting route', () => {
  expect(rankRoutes()[0]).toMatchObject({
    routeId: 'kmb-1-out-1',
    alightStopIndex: 2,
    nextRoute: { id: 'ctb-2-out' },
  });
});

it('preselects no alight stop on a route that leads elsewhere', () => {
  expect(rankRoutes()[1]).toMatchObject({
    routeId: 'kmb-1-in-1',
    alightStopIndex: null,
  });
});

it('ranks a frequent route above a night route', () => {
  const nightBand = createTestBand({
    startMinute: 60,
    endMinute: 300,
    headwayMinutes: 30,
  });
  const routes = [
    { ...DIRECT_ROUTE, id: 'kmb-N7-out-1', timetable: [nightBand] },
    { ...DIRECT_ROUTE, id: 'kmb-X7-out-1', timetable: [createTestBand()] },
  ];

  expect(listRouteIds(routes, { to: STOP_Y }).slice(0, 2)).toEqual([
    'kmb-X7-out-1',
    'kmb-N7-out-1',
  ]);
});

it('lists the variants of a route once', () => {
  const routes = [DIRECT_ROUTE, { ...DIRECT_ROUTE, id: 'kmb-7-out-2' }];

  expect(
    listRouteIds(routes).filter((id) => id.startsWith('kmb-7'))
  ).toHaveLength(1);
});

it('omits a route that ends at the origin', () => {
  expect(
    listRouteIds([{ id: 'kmb-7-out-1', stopIds: ['kmb-A', 'kmb-B'] }])
  ).not.toContain('kmb-7-out-1');
});

it('omits the route that the rider has just left', () => {
  expect(listRouteIds([], { previousRouteId: 'kmb-1-out-1' })).toEqual([
    'kmb-1-in-1',
  ]);
});

it('orders by distance and number without a destination', () => {
  const routes = [{ ...DIRECT_ROUTE, id: 'kmb-11-out-1' }, DIRECT_ROUTE];

  expect(listRouteIds(routes, { to: null })).toEqual([
    'kmb-1-out-1',
    'kmb-7-out-1',
    'kmb-11-out-1',
    'kmb-1-in-1',
  ]);
});

it('returns nothing where no stop is within 300 m', () => {
  expect(rankRoutes([], { from: getTestPosition(-301) })).toEqual([]);
});
