import seedrandom from 'seedrandom';

export interface Random {
  readonly drawUniform: (min: number, max: number) => number;
  /** Draws from 0 to `count` − 1. */
  readonly drawIndex: (count: number) => number;
  readonly drawBoolean: (probability: number) => boolean;
  /** Draws from a normal distribution with a mean of 0. */
  readonly drawNormal: (standardDeviation: number) => number;
}

export function createRandom(seed: string): Random {
  const drawUnit = seedrandom.alea(seed);
  return {
    drawUniform: (min, max) => min + drawUnit() * (max - min),
    drawIndex: (count) => Math.floor(drawUnit() * count),
    drawBoolean: (probability) => drawUnit() < probability,
    // The Box-Muller transform.
    drawNormal: (standardDeviation) =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - drawUnit())) *
      Math.cos(2 * Math.PI * drawUnit()),
  };
}
