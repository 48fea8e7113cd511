import { toLngLat } from '@/core/geo/coordinates';

import { createTestCatalog } from '../../../../tests/support/create-test-catalog';
import { createRouteLine } from './route-line';

const routeId = 'kmb-1-out-1';
const catalog = createTestCatalog({
  stops: [
    { id: 'kmb-A', northMeters: 0 },
    { id: 'kmb-B', northMeters: 500 },
    { id: 'kmb-C', northMeters: 1_000 },
    { id: 'kmb-D', northMeters: 1_500 },
  ],
  routes: [
    {
      id: routeId,
      stopIds: ['kmb-A', 'kmb-B', 'kmb-unlisted', 'kmb-C', 'kmb-D'],
    },
  ],
});

it('keeps the route index of each stop that has a position', () => {
  const line = createRouteLine(catalog, { routeId });

  expect(line?.stops.map(({ stopIndex }) => stopIndex)).toEqual([0, 1, 3, 4]);
});

it('draws only the part between two stops', () => {
  const line = createRouteLine(catalog, {
    routeId,
    fromStopIndex: 1,
    toStopIndex: 3,
  });

  expect(line?.stops.map(({ stopIndex }) => stopIndex)).toEqual([1, 3]);
  expect(line?.coords[0]).toEqual(toLngLat(catalog.getStop('kmb-B')!));
  expect(line?.coords.at(-1)).toEqual(toLngLat(catalog.getStop('kmb-C')!));
});

it('returns no line for a route that no longer exists', () => {
  expect(createRouteLine(catalog, { routeId: 'kmb-2-out-1' })).toBeUndefined();
});

it('returns no line for a stop index past the end', () => {
  expect(createRouteLine(catalog, { routeId, toStopIndex: 9 })).toBeUndefined();
});
