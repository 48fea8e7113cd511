import { type Coordinates, getDistanceMeters } from '@/core/geo/coordinates';

/** A route's stops in travel order; undefined where a stop has no record. */
export type StopPositions = readonly (Coordinates | undefined)[];

export interface StopAlignment {
  /** For each source stop, the index of its target stop, if it has one. */
  readonly targetIndexes: readonly (number | undefined)[];
  /** The sum over the pairs, each from 1 at 0 m to 0 at the maximum distance. */
  readonly score: number;
}

/**
 * Pairs the stops of two lists that lie within `maxDistanceMeters`, keeping
 * travel order: a longest common subsequence weighted by proximity.
 */
export function alignStops(
  source: StopPositions,
  target: StopPositions,
  maxDistanceMeters: number
): StopAlignment {
  // The cell (row, column) holds the best score of the two lists' suffixes.
  const rowLength = target.length + 1;
  const scores = new Float64Array((source.length + 1) * rowLength);
  for (let row = source.length - 1; row >= 0; row--) {
    const sourceStop = source[row];
    for (let column = target.length - 1; column >= 0; column--) {
      const targetStop = target[column];
      const cell = row * rowLength + column;
      const pairScore =
        sourceStop && targetStop
          ? 1 - getDistanceMeters(sourceStop, targetStop) / maxDistanceMeters
          : 0;
      scores[cell] = Math.max(
        scores[cell + 1] ?? 0,
        scores[cell + rowLength] ?? 0,
        (scores[cell + rowLength + 1] ?? 0) + pairScore
      );
    }
  }

  let column = 0;
  const targetIndexes = source.map((_, row) => {
    const rowStart = row * rowLength;
    while (column < target.length) {
      const cell = rowStart + column;
      if (scores[cell] === scores[cell + rowLength]) return undefined;
      column++;
      if (scores[cell] !== scores[cell + 1]) return column - 1;
    }
    return undefined;
  });
  return { targetIndexes, score: scores[0] ?? 0 };
}
