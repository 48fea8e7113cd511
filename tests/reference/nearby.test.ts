import { listStopRoutes } from '@/features/arrivals/domain/stop-routes';
import { findNearby } from '@/features/nearby/domain/find-nearby';

import { MONG_KOK } from '../../dev/location-provider.fake';
import { loadBuiltCatalog } from '../support/built-catalog';

const SUNDAY_MS = Date.parse('2027-01-10T11:15:00+08:00');

const catalog = loadBuiltCatalog();

const listRoutesAt = (stopId) =>
  listStopRoutes(catalog, catalog.getStopGroup(stopId), SUNDAY_MS);

function expectRunningRoutesFirst(stopRoutes) {
  const flags = stopRoutes.map(
    ({ serviceState }) => serviceState === 'running'
  );
  expect(flags).toEqual([...flags].sort().reverse());
}

describe('in Mong Kok', () => {
  const { stops } = findNearby(catalog, MONG_KOK, SUNDAY_MS);
  const stopRoutes = stops.flatMap((stop) => stop.stopRoutes);

  it('groups the 142 stops into under half as many', () => {
    expect(catalog.findStops(MONG_KOK, 400)).toHaveLength(142);
    expect(stops.length).toBeLessThan(71);
  });

  it('lists each route direction once', () => {
    const routeGroups = new Set(stopRoutes.map(({ routeGroup }) => routeGroup));
    expect(routeGroups.size).toBeGreaterThan(200);
    expect(stopRoutes).toHaveLength(routeGroups.size);
  });

  it('sorts the stops by distance', () => {
    const distances = stops.map(({ distanceMeters }) => distanceMeters);
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
  });

  it.each(['242X', '252B', '259B'])(
    'marks %s as not running on a Sunday',
    (routeNumber) => {
      const states = stopRoutes
        .filter(({ route }) => route.number === routeNumber)
        .map(({ serviceState }) => serviceState);
      expect(new Set(states)).toEqual(new Set(['notRunning']));
    }
  );

  it('puts running routes first at every stop', () => {
    stops.forEach((stop) => expectRunningRoutesFirst(stop.stopRoutes));
  });
});

it('puts running routes first at the Western Harbour Crossing', () => {
  const stopRoutes = listRoutesAt('ctb-001629');
  expect(stopRoutes.length).toBeGreaterThan(50);
  expectRunningRoutesFirst(stopRoutes);
});

it('shows the four service types of A34 as one row', () => {
  const rows = listRoutesAt('kmb-C70342BF7C6A4732').filter(
    ({ route }) => route.number === 'A34'
  );
  expect(rows).toHaveLength(1);
});

it('widens to 800 m at Shing Mun and gives the distance', () => {
  const center = { lat: 22.39, lng: 114.148 };
  const { radiusMeters, stops } = findNearby(catalog, center, SUNDAY_MS);
  expect(radiusMeters).toBe(800);
  expect(stops.map(({ stopGroup }) => stopGroup.id)).toEqual(['gmb-20011991']);
  expect(stops[0].distanceMeters).toBeCloseTo(738, -1);
});

it('finds nothing in Tai O', () => {
  const center = { lat: 22.2536, lng: 113.8628 };
  expect(findNearby(catalog, center, SUNDAY_MS).stops).toEqual([]);
});
