import {
  getHeadway,
  getServiceStatus,
  isInService,
} from '@/features/catalog/domain/timetable';

import { loadBuiltCatalog } from '../support/built-catalog';

const catalog = loadBuiltCatalog();

/** 2027-01-04 is a Monday. */
const parseTime = (time: string) => Date.parse(`${time}+08:00`);

const findGroups = (routeNumber: string) =>
  catalog
    .searchRoutes(routeNumber)
    .routeGroups.filter(
      ({ primaryRoute }) => primaryRoute.number === routeNumber
    );

function getVisit(routeId: string, stopIndex: number) {
  return {
    routeId,
    stopIndex,
    stopId: catalog.getRoute(routeId)!.stopIds[stopIndex],
  };
}

describe('route search', () => {
  it('lists five directions for the three unrelated routes 1A', () => {
    const rows = findGroups('1A').map(({ primaryRoute }) => [
      primaryRoute.operatorId,
      primaryRoute.region,
    ]);

    expect(rows).toEqual([
      ['kmb', null],
      ['kmb', null],
      ['gmb', 'HKI'],
      ['gmb', 'NT'],
      ['gmb', 'NT'],
    ]);
  });

  it('lists exact matches first, then 11 before 101', () => {
    const numbers = catalog
      .searchRoutes('1')
      .routeGroups.map(({ primaryRoute }) => primaryRoute.number);

    expect(new Set(numbers.slice(0, findGroups('1').length))).toEqual(
      new Set(['1'])
    );
    expect(numbers.lastIndexOf('11')).toBeLessThan(numbers.indexOf('101'));
  });

  it.each([
    ['n21', 'ctb-N21-out'],
    ['44a1', 'gmb-2004036-1'],
  ])('finds %s in lower case', (query, routeId) => {
    expect(catalog.searchRoutes(query).routeGroups).toContain(
      catalog.getRouteGroup(routeId)
    );
  });

  it('offers a digit after a letter', () => {
    expect(catalog.searchRoutes('44A').nextCharacters).toContain('1');
  });
});

describe('route groups', () => {
  it('join the operators of 101 despite opposite direction codes', () => {
    expect(
      catalog.getEquivalentVisits(getVisit('kmb-101-in-1', 1))
    ).toContainEqual({
      routeId: 'ctb-101-out',
      stopId: 'ctb-001163',
      stopIndex: 1,
    });
  });

  it('have one row with both operators for each direction of 170', () => {
    expect(findGroups('170').map(({ operatorIds }) => operatorIds)).toEqual([
      ['kmb', 'ctb'],
      ['kmb', 'ctb'],
    ]);
  });

  it('have no opposite for an inbound-only route', () => {
    expect(catalog.getRouteGroup('ctb-15B-in')?.routes).toHaveLength(1);
    expect(catalog.getOppositeRouteGroup('ctb-15B-in')).toBeUndefined();
  });

  it('hold the eight outbound route ids of minibus 43M', () => {
    expect(catalog.getRouteGroup('gmb-2000976-1')?.routes).toHaveLength(8);
  });

  it('merge only the variants of 43M that serve both stops of a leg', () => {
    const { primaryRoute, routes } = catalog.getRouteGroup('gmb-2000976-1')!;
    const [boardStopId, alightStopId] = primaryRoute.stopIds;
    const servingRoutes = routes.filter(
      ({ stopIds }) =>
        stopIds.includes(boardStopId) &&
        stopIds.includes(alightStopId, stopIds.indexOf(boardStopId))
    );

    const visits = catalog.getEquivalentVisits(getVisit(primaryRoute.id, 0), 1);

    expect(servingRoutes.length).toBeLessThan(routes.length);
    expect(visits.map(({ routeId }) => routeId)).toEqual(
      servingRoutes.map(({ id }) => id)
    );
  });

  it("keep each minibus variant's own feed id", () => {
    const feedRouteIds = catalog
      .getRouteGroup('gmb-2002355-1')
      ?.routes.map(({ feedRouteId }) => feedRouteId);

    expect(feedRouteIds).toEqual(
      expect.arrayContaining(['2002355', '2002359'])
    );
  });
});

describe('timetables', () => {
  it('give a race-day route the status unknown', () => {
    expect(catalog.getRoute('kmb-848-out-1')).toBeDefined();
    expect(
      getServiceStatus(
        catalog,
        ['kmb-848-out-1'],
        parseTime('2027-01-04T12:00')
      )
    ).toEqual({ kind: 'unknown' });
  });

  it('give the next start of a night route at noon', () => {
    expect(
      getServiceStatus(catalog, ['ctb-N21-out'], parseTime('2027-01-04T12:00'))
    ).toEqual({
      kind: 'notRunning',
      nextStartMs: parseTime('2027-01-05T01:30'),
    });
  });

  it.each(['242X', '252B', '259B'])(
    'do not run %s on a Sunday',
    (routeNumber) => {
      const routeIds = catalog
        .getRoutesByNumber(routeNumber)
        .map(({ id }) => id);

      expect(
        isInService(catalog, routeIds, parseTime('2027-01-10T11:15'))
      ).toBe(false);
    }
  );

  it('give the Saturday headway while it is still Friday in London', () => {
    expect(
      getHeadway(catalog, ['kmb-1-out-1'], Date.parse('2027-01-08T23:11Z'))
        ?.minutes
    ).toBe(11);
  });
});

describe('stops', () => {
  const southboundId = 'kmb-6AB438AD3AE100DD';
  const northboundId = 'kmb-221A18C37331E6FD';

  it.each(['nelson street', '奶路臣街'])(
    'are found as groups by "%s"',
    (query) => {
      const groupIds = catalog.searchStops(query, 20).map(({ id }) => id);

      expect(groupIds).toContain(catalog.getStopGroup(southboundId)?.id);
      expect(groupIds).toContain(catalog.getStopGroup(northboundId)?.id);
      expect(new Set(groupIds).size).toBe(groupIds.length);
    }
  );

  it('on opposite kerbs of Nathan Road stay apart', () => {
    expect(catalog.getStopGroup(southboundId)).not.toBe(
      catalog.getStopGroup(northboundId)
    );
  });

  it('have the same groups in any order of lookup', () => {
    const stopIds = catalog.listStopPositions().map(({ id }) => id);
    const findLeaderIds = (ids: string[]) => {
      const freshCatalog = loadBuiltCatalog();
      return ids.map((id) => freshCatalog.getStopGroup(id)?.id);
    };

    expect(findLeaderIds([...stopIds].reverse()).reverse()).toEqual(
      findLeaderIds(stopIds)
    );
  });

  it('each belong to their own group', () => {
    const strayStops = catalog
      .listStopPositions()
      .filter(
        ({ id }) =>
          !catalog.getStopGroup(id)?.stops.some((stop) => stop.id === id)
      );

    expect(strayStops).toEqual([]);
  });
});
