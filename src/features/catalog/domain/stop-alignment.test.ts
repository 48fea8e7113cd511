import { getTestPosition } from '../../../../tests/support/create-test-catalog';
import { alignStops } from './stop-alignment';

const createStops = (...northMeters: number[]) =>
  northMeters.map((meters) => getTestPosition(meters));

describe('alignStops', () => {
  it('skips a stop that the other list lacks', () => {
    const { targetIndexes } = alignStops(
      createStops(0, 500, 1000),
      createStops(10, 990),
      200
    );

    expect(targetIndexes).toEqual([0, undefined, 1]);
  });

  it('pairs a stop with the nearer of two candidates', () => {
    const { targetIndexes } = alignStops(
      createStops(100),
      createStops(0, 110),
      200
    );

    expect(targetIndexes).toEqual([1]);
  });

  it('tells two calls at one stop apart by their order', () => {
    const loop = createStops(0, 500, 1000, 500, 0);

    expect(alignStops(createStops(1000, 500), loop, 200).targetIndexes).toEqual(
      [2, 3]
    );
  });

  it('pairs only one stop of opposite directions', () => {
    const { score } = alignStops(
      createStops(0, 500, 1000),
      createStops(1000, 500, 0),
      200
    );

    expect(score).toBe(1);
  });

  it('leaves a stop without a position unpaired', () => {
    const source = [getTestPosition(0), undefined, getTestPosition(1000)];

    expect(
      alignStops(source, createStops(0, 500, 1000), 200).targetIndexes
    ).toEqual([0, undefined, 2]);
  });
});
