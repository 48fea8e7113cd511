import fc from 'fast-check';

import { toLngLat } from '@/core/geo/coordinates';

import {
  createTestCatalog,
  getTestPosition,
} from '../../../../tests/support/create-test-catalog';
import { getCoordOffsets, getPositionAtOffset } from './polyline';
import {
  createRoutePath,
  getRoutePath,
  sliceRoutePath,
} from './route-geometry';

type Point = [northMeters: number, eastMeters: number];

function createPath(stops: (Point | undefined)[], shape?: Point[]) {
  return createRoutePath(
    stops.map((point) => point && getTestPosition(...point)),
    shape?.map((point) => toLngLat(getTestPosition(...point)))
  )!;
}

const getStopOffsets = (...parameters: Parameters<typeof createPath>) =>
  createPath(...parameters).stopOffsetsMeters.map(Math.round);

// prettier-ignore
const SHAPES = {
  straight: [[0, 0], [2000, 0]],
  corner: [[0, 0], [1000, 0], [1000, 1000]],
  outAndBack: [[0, 0], [2000, 0], [0, 0]],
  loop: [[0, 0], [1000, 0], [1000, 1000], [0, 1000], [0, 0]],
} satisfies Record<string, Point[]>;

// prettier-ignore
describe('createRoutePath', () => {
  it('measures along the shape, not in a straight line', () => {
    expect(getStopOffsets([[0, 0], [1000, 1000]], SHAPES.corner)).toEqual([0, 2000]);
  });

  it('trims a shape that extends past the end stops', () => {
    const path = createPath([[500, 0], [1500, 0]], SHAPES.straight);

    expect(path.coordOffsetsMeters.map(Math.round)).toEqual([0, 1000]);
  });

  it('puts the terminus of a loop at both ends', () => {
    expect(getStopOffsets([[0, 0], [1000, 1000], [0, 0]], SHAPES.loop)).toEqual([0, 2000, 4000]);
  });

  it('puts a stop on the later pass when an earlier stop lies beyond it', () => {
    const stops: Point[] = [[0, 0], [1500, 0], [500, 0], [0, 0]];

    expect(getStopOffsets(stops, SHAPES.outAndBack)).toEqual([0, 1500, 3500, 4000]);
  });

  it.each([
    ['west', -6, 1000],
    ['east', 6, 3000],
  ])('puts a stop on the %s kerb on the pass that has it on the left', (_, eastMeters, expectedMeters) => {
    const stops: Point[] = [[0, 0], [1000, eastMeters], [0, 0]];

    expect(getStopOffsets(stops, SHAPES.outAndBack)[1]).toBe(expectedMeters);
  });

  it('keeps the shape when a stop has moved 400 m off it', () => {
    expect(getStopOffsets([[0, 0], [1000, 400], [2000, 0]], SHAPES.straight)).toEqual([0, 1000, 2000]);
  });

  it('runs from stop to stop when a stop is too far from the shape', () => {
    const path = createPath([[0, 0], [2000, 0], [3000, 0]], SHAPES.straight);

    expect(path.isApproximate).toBe(true);
    expect(path.stopOffsetsMeters.map(Math.round)).toEqual([0, 2000, 3000]);
  });

  it('rejects the shape of the opposite direction', () => {
    expect(createPath([[2000, 0], [1000, 0], [0, 0]], SHAPES.straight).isApproximate).toBe(true);
  });

  it('puts a stop without a record midway between its neighbors', () => {
    expect(getStopOffsets([[0, 0], undefined, [800, 0]])).toEqual([0, 400, 800]);
  });

  it('has no path with fewer than two positions', () => {
    expect(createPath([[0, 0], undefined])).toBeUndefined();
  });

  it('gives every stop an offset that never decreases', () => {
    const meters = fc.integer({ min: 0, max: 900 });
    const points = fc.array(fc.tuple(meters, meters), { minLength: 2 });

    fc.assert(fc.property(points, points, (stops, shape) => {
      const offsets = createPath(stops, shape).stopOffsetsMeters;

      expect(offsets).toHaveLength(stops.length);
      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    }), { seed: 1 });
  });
});

// prettier-ignore
describe('a route path', () => {
  const path = createPath([[0, 0], [600, 0], [1000, 500]], SHAPES.corner);

  it('is sliced between two stops with its bends', () => {
    expect(getCoordOffsets(sliceRoutePath(path, 1, 2)).map(Math.round)).toEqual([0, 400, 900]);
  });

  it('has an empty slice for an index out of range', () => {
    expect(sliceRoutePath(path, 1, 3)).toEqual([]);
  });

  it('clamps an offset past its end', () => {
    expect(toLngLat(getPositionAtOffset(path, 9000))).toEqual(path.coords.at(-1));
  });
});

describe('getRoutePath', () => {
  it('computes a path once for each catalog', () => {
    const catalog = createTestCatalog({
      stops: [{ id: 'kmb-A' }, { id: 'kmb-B', northMeters: 500 }],
      routes: [{ id: 'kmb-1-out-1', stopIds: ['kmb-A', 'kmb-B'] }],
    });
    const path = getRoutePath(catalog, 'kmb-1-out-1');

    expect(path?.coords).toHaveLength(2);
    expect(getRoutePath(catalog, 'kmb-1-out-1')).toBe(path);
  });
});
