import {
  createTestBand,
  createTestBundledCatalog,
  createTestCatalog,
  createTestNetworks,
  TEST_ORIGIN,
  type TestNetwork,
  type TestRoute,
} from '../../../../tests/support/create-test-catalog';
import type { Catalog } from '../domain/catalog';
import type { RouteGroup } from '../domain/models';
import { createCatalog } from './create-catalog';
import { packFeed } from './packed-feed';

/** Each feed has the stops A to E, 500 m apart; Citybus's are 65 m further. */
const STOPS = ['kmb', 'ctb', 'gmb'].flatMap((feedId) =>
  [...'ABCDE'].map((letter, index) => ({
    id: `${feedId}-${letter}`,
    northMeters: index * 500 + (feedId === 'ctb' ? 65 : 0),
  }))
);

function createRoute(
  id: string,
  stopLetters = 'AB',
  overrides: Partial<TestRoute> = {}
): TestRoute {
  const stopIds = [...stopLetters].map(
    (letter) => `${id.slice(0, 3)}-${letter}`
  );
  return { id, stopIds, ...overrides };
}

function createNetworkCatalog(
  routes: TestRoute[],
  facts: Partial<TestNetwork> = {}
): Catalog {
  return createTestCatalog({ stops: STOPS, routes, ...facts });
}

function getVisit(catalog: Catalog, routeId: string, stopIndex: number) {
  return {
    routeId,
    stopIndex,
    stopId: catalog.getRoute(routeId)!.stopIds[stopIndex],
  };
}

const getRouteIds = (group?: RouteGroup) => group?.routes.map(({ id }) => id);

describe('stops', () => {
  it('are found within a radius, nearest first, across feeds', () => {
    const stops = createNetworkCatalog([]).findStops(TEST_ORIGIN, 510);

    expect(stops.map(({ stop }) => stop.id)).toEqual([
      'kmb-A',
      'gmb-A',
      'ctb-A',
      'kmb-B',
      'gmb-B',
    ]);
  });

  it('have a visit for each call of a route', () => {
    const catalog = createNetworkCatalog([createRoute('kmb-1-out-1', 'ABCBD')]);

    expect(
      catalog.getVisits('kmb-B').map(({ stopIndex }) => stopIndex)
    ).toEqual([1, 3]);
  });
});

describe('a stop without a record', () => {
  const catalog = createNetworkCatalog([createRoute('kmb-1-out-1', 'AXB')]);

  it('does not shift the later indexes', () => {
    expect(catalog.getVisits('kmb-B')).toMatchObject([{ stopIndex: 2 }]);
  });

  it('has no position', () => {
    expect(catalog.getStop('kmb-X')).toBeUndefined();
    expect(catalog.listStopPositions()).toHaveLength(STOPS.length);
  });
});

describe('route groups', () => {
  it('hold the variants, the regular service first', () => {
    const catalog = createNetworkCatalog([
      createRoute('gmb-1-1', 'AB', { number: '43M', serviceType: '2' }),
      createRoute('gmb-2-1', 'ABC', { number: '43M' }),
    ]);

    expect(getRouteIds(catalog.getRouteGroup('gmb-1-1'))).toEqual([
      'gmb-2-1',
      'gmb-1-1',
    ]);
  });

  it('put a variant in the direction that it travels, whatever its code', () => {
    const catalog = createNetworkCatalog([
      createRoute('gmb-1-1', 'ABC', { number: '55K' }),
      createRoute('gmb-1-2', 'CBA', { number: '55K' }),
      createRoute('gmb-2-1', 'CA', { number: '55K', serviceType: '2' }),
    ]);

    expect(getRouteIds(catalog.getRouteGroup('gmb-2-1'))).toEqual([
      'gmb-1-2',
      'gmb-2-1',
    ]);
  });

  it('separate a return trip that is coded outbound too', () => {
    const catalog = createNetworkCatalog([
      createRoute('kmb-84M-out-1', 'ABC'),
      createRoute('kmb-84M-out-3', 'CDA'),
    ]);

    expect(getRouteIds(catalog.getOppositeRouteGroup('kmb-84M-out-1'))).toEqual(
      ['kmb-84M-out-3']
    );
  });

  it('put a return trip that shares no segment in the inbound direction', () => {
    const catalog = createNetworkCatalog([
      createRoute('kmb-17-out-1', 'ABC'),
      createRoute('kmb-17-in-1', 'CBA'),
      createRoute('kmb-17-out-2', 'CDA'),
    ]);

    expect(getRouteIds(catalog.getRouteGroup('kmb-17-out-2'))).toEqual([
      'kmb-17-in-1',
      'kmb-17-out-2',
    ]);
  });

  it('keep the variants of a circular route together', () => {
    const catalog = createNetworkCatalog([
      createRoute('kmb-2-out-1', 'ABCA'),
      createRoute('kmb-2-out-2', 'ADCA'),
    ]);

    expect(catalog.getRouteGroup('kmb-2-out-2')?.routes).toHaveLength(2);
  });

  it('keep operators and regions that share a number apart', () => {
    const catalog = createNetworkCatalog([
      createRoute('kmb-1-out-1'),
      createRoute('ctb-1-in'),
      createRoute('gmb-7-1', 'AB', { number: '1', region: 'HKI' }),
      createRoute('gmb-8-2', 'BA', { number: '1', region: 'NT' }),
    ]);

    const oppositeGroups = catalog
      .searchRoutes('1')
      .routeGroups.map(({ primaryRoute }) =>
        catalog.getOppositeRouteGroup(primaryRoute.id)
      );

    expect(oppositeGroups).toEqual([
      undefined,
      undefined,
      undefined,
      undefined,
    ]);
  });

  it('name Long Win as the operator of its numbers', () => {
    const catalog = createNetworkCatalog([createRoute('kmb-A41-out-1')], {
      lwbNumbers: ['A41'],
    });

    expect(catalog.getRouteGroup('kmb-A41-out-1')?.operatorIds).toEqual([
      'lwb',
    ]);
  });
});

describe('a joint route', () => {
  const jointRouteIds = [
    ['kmb-101-out-1', 'ctb-101-in'],
    ['kmb-101-in-1', 'ctb-101-out'],
  ] as const;
  const kmbRoutes = [
    createRoute('kmb-101-out-1', 'ABCD'),
    createRoute('kmb-101-in-1', 'DCBA'),
  ];
  const catalog = createNetworkCatalog(
    [
      ...kmbRoutes,
      createRoute('ctb-101-in', 'ACD'),
      createRoute('ctb-101-out', 'DCBA'),
    ],
    { jointRouteIds }
  );

  it('is one group for each direction', () => {
    expect(catalog.searchRoutes('101').routeGroups.map(getRouteIds)).toEqual(
      jointRouteIds
    );
  });

  it('has the other joint group as its opposite', () => {
    expect(catalog.getOppositeRouteGroup('ctb-101-in')).toBe(
      catalog.getRouteGroup('ctb-101-out')
    );
  });

  it("finds the partner's call although the stop lists differ", () => {
    const visits = catalog.getEquivalentVisits(
      getVisit(catalog, 'kmb-101-out-1', 2)
    );

    expect(visits[1]).toEqual(getVisit(catalog, 'ctb-101-in', 1));
  });

  it('has no partner at a stop that only one operator serves', () => {
    expect(
      catalog.getEquivalentVisits(getVisit(catalog, 'kmb-101-out-1', 1))
    ).toHaveLength(1);
  });

  it('stays usable when a refresh removes the partner', () => {
    const group = createNetworkCatalog(kmbRoutes, {
      jointRouteIds,
    }).getRouteGroup('kmb-101-out-1');

    expect(group?.operatorIds).toEqual(['kmb']);
  });
});

describe('equivalent visits of variants', () => {
  const catalog = createNetworkCatalog([
    createRoute('kmb-1-out-1', 'ABCDE'),
    createRoute('kmb-1-out-2', 'BCE'),
    createRoute('kmb-1-out-3', 'AB'),
    createRoute('kmb-2-out-1', 'ABCBA'),
    createRoute('kmb-2-out-2', 'CBA'),
  ]);
  const findRouteIds = (
    routeId: string,
    stopIndex: number,
    alightStopIndex?: number
  ) =>
    catalog
      .getEquivalentVisits(
        getVisit(catalog, routeId, stopIndex),
        alightStopIndex
      )
      .map((visit) => visit.routeId);

  it('omit a variant that ends at the stop', () => {
    expect(findRouteIds('kmb-1-out-1', 1)).toEqual([
      'kmb-1-out-1',
      'kmb-1-out-2',
    ]);
  });

  it('omit a variant that skips the alight stop', () => {
    expect(findRouteIds('kmb-1-out-1', 1, 3)).toEqual(['kmb-1-out-1']);
  });

  it('apply to one of two calls at a stop', () => {
    expect(findRouteIds('kmb-2-out-1', 1)).toEqual(['kmb-2-out-1']);
    expect(findRouteIds('kmb-2-out-1', 3)).toEqual([
      'kmb-2-out-1',
      'kmb-2-out-2',
    ]);
  });
});

describe('route search', () => {
  const catalog = createNetworkCatalog(
    ['101', '11', '1A', '1', '2', 'N21'].map((number) =>
      createRoute(`kmb-${number}-out-1`)
    )
  );
  const searchNumbers = (query: string) =>
    catalog
      .searchRoutes(query)
      .routeGroups.map(({ primaryRoute }) => primaryRoute.number);

  it('lists the exact match, then natural order', () => {
    expect(searchNumbers('1')).toEqual(['1', '1A', '11', '101']);
  });

  it.each(['n21', ' N 21 ', 'Ｎ２１'])('accepts "%s"', (query) => {
    expect(searchNumbers(query)).toEqual(['N21']);
  });

  it.each([
    ['', ['1', '2', 'N']],
    ['1', ['0', '1', 'A']],
    ['9', []],
  ])(
    'offers the characters that can follow "%s"',
    (query, expectedCharacters) => {
      expect(catalog.searchRoutes(query).nextCharacters).toEqual(
        expectedCharacters
      );
    }
  );
});

describe('fares after a refresh', () => {
  const { details } = createTestBundledCatalog({
    stops: STOPS,
    routes: [createRoute('kmb-1-out-1', 'ACDE', { fares: [9, 7, 5] })],
  });
  const listFares = (stopLetters: string) => {
    const networks = createTestNetworks({
      stops: STOPS,
      routes: [createRoute('kmb-1-out-1', stopLetters)],
    });
    const catalog = createCatalog({ feeds: networks.map(packFeed), details });
    return [...stopLetters].map((_, index) =>
      catalog.getFare(getVisit(catalog, 'kmb-1-out-1', index))
    );
  };

  it('give an inserted stop the fare of its section', () => {
    expect(listFares('ABCDE')).toEqual([9, 9, 7, 5, undefined]);
  });

  it('stay with their stops when one is removed', () => {
    expect(listFares('ADE')).toEqual([9, 5, undefined]);
  });
});

describe('timetables', () => {
  it("prefer the feed's own to the bundled one", () => {
    const feedTimetable = [
      createTestBand({ headwayMinutes: 7, maxHeadwayMinutes: 10 }),
    ];
    const network = {
      stops: [],
      routes: [createRoute('gmb-1-1', 'AB', { timetable: [createTestBand()] })],
    };
    const feeds = createTestNetworks(network).map((feed) =>
      packFeed({ ...feed, timetablesByRouteId: { 'gmb-1-1': feedTimetable } })
    );

    const catalog = createCatalog({
      ...createTestBundledCatalog(network),
      feeds,
    });

    expect(catalog.getTimetable('gmb-1-1')).toEqual(feedTimetable);
  });
});
