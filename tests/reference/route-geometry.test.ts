import { decode } from '@googlemaps/polyline-codec';

import type { LngLat } from '@/core/geo/coordinates';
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
