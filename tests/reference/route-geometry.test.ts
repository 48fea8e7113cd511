import { decode } from '@googlemaps/polyline-codec';

import { getDistanceMeters, type LngLat } from '@/core/geo/coordinates';
import { getPositionAtOffset } from '@/features/catalog/domain/polyline';
import {
  createRoutePath,
  getRoutePath,
} from '@/features/catalog/domain/route-geometry';

import {
  readReferenceNetwork,
  readReferenceShapes,
} from '../../scripts/reference-server/reference-network';
import { loadBuiltCatalog } from '../support/built-catalog';

const catalog = loadBuiltCatalog();

function getRoadMeters(routeId: string, fromIndex: number, toIndex: number) {
  const { stopOffsetsMeters } = getRoutePath(catalog, routeId)!;
  return stopOffsetsMeters[toIndex] - stopOffsetsMeters[fromIndex];
}

describe('route paths on the real network', () => {
  it('put 99.5% of the stops within 25 m and 0.5% of the reference offset', () => {
    const { stops, routes } = readReferenceNetwork();
    const shapes = readReferenceShapes();
    const stopsById = new Map(stops.map((stop) => [stop.stopId, stop]));

    const agreements = routes.flatMap(
      ({ stopIds, shapeKey, stopOffsetsMeters }) => {
        if (!shapeKey || !stopOffsetsMeters) return [];
        const path = createRoutePath(
          stopIds.map((stopId) => stopsById.get(stopId)),
          decode(shapes[shapeKey]).map(([lat, lng]): LngLat => [lng, lat])
        )!;
        return stopOffsetsMeters.map((offsetMeters, index) => {
          const expectedMeters = offsetMeters - stopOffsetsMeters[0];
          return (
            Math.abs(path.stopOffsetsMeters[index] - expectedMeters) <=
            25 + expectedMeters * 0.005
          );
        });
      }
    );

    expect(
      agreements.filter(Boolean).length / agreements.length
    ).toBeGreaterThanOrEqual(0.995);
  });

  it('separate two calls at one stop by the road between them', () => {
    expect(getRoadMeters('kmb-273A-out-1', 4, 27) / 1000).toBeCloseTo(9.7, 0);
  });

  it('serve a stop on the late pass although the first is 13 m from it', () => {
    expect(getRoadMeters('kmb-85M-out-1', 0, 28)).toBeGreaterThan(28_000);
  });

  it('follow the loop between the airport terminals', () => {
    expect(getRoadMeters('kmb-A41-out-1', 19, 20) / 1000).toBeCloseTo(2.9, 0);
  });

  it('keep the shape for a terminus 179 m from it', () => {
    expect(getRoutePath(catalog, 'kmb-87B-out-1')?.isApproximate).toBe(false);
  });

  it('run from stop to stop without a shape', () => {
    expect(getRoutePath(catalog, 'mtrbus-K52-out')?.isApproximate).toBe(true);
  });
});

/** Returns the unit vector of the road at each stop where it runs straight. */
function measureRoadDirections(): Map<string, [number, number]> {
  const directions = new Map<string, [number, number]>();
  const routes = catalog
    .searchRoutes('')
    .routeGroups.map((group) => group.primaryRoute);
  for (const { id, stopIds } of routes) {
    const path = getRoutePath(catalog, id);
    if (!path || path.isApproximate) continue;
    stopIds.slice(1, -1).forEach((stopId, index) => {
      const offsetMeters = path.stopOffsetsMeters[index + 1];
      const from = getPositionAtOffset(path, offsetMeters - 15);
      const to = getPositionAtOffset(path, offsetMeters + 15);
      if (getDistanceMeters(from, to) < 28) return;
      const length = Math.hypot(to.lng - from.lng, to.lat - from.lat);
      directions.set(stopId, [
        (to.lng - from.lng) / length,
        (to.lat - from.lat) / length,
      ]);
    });
  }
  return directions;
}

describe('stop groups, judged by the direction of the road', () => {
  const directions = measureRoadDirections();
  const pairs = [...directions].flatMap(([stopId, direction]) =>
    catalog.findStops(catalog.getStop(stopId)!, 30).flatMap(({ stop }) => {
      const otherDirection = directions.get(stop.id);
      if (!otherDirection || stop.id <= stopId) return [];
      return {
        cosine:
          direction[0] * otherDirection[0] + direction[1] * otherDirection[1],
        isGrouped:
          catalog.getStopGroup(stopId) === catalog.getStopGroup(stop.id),
      };
    })
  );
  const getGroupedShare = (selectedPairs: typeof pairs) =>
    selectedPairs.filter(({ isGrouped }) => isGrouped).length /
    selectedPairs.length;

  it('join under 3% of the close pairs on opposite kerbs', () => {
    expect(
      getGroupedShare(pairs.filter(({ cosine }) => cosine < -0.7))
    ).toBeLessThan(0.03);
  });

  it('join over 85% of the close pairs on one kerb', () => {
    expect(
      getGroupedShare(pairs.filter(({ cosine }) => cosine > 0.87))
    ).toBeGreaterThan(0.85);
  });
});
