import { parseArgs } from 'node:util';

export interface SimulationOptions {
  readonly seed: number;
  readonly legCount: number;
  readonly areShapesHidden: boolean;
  readonly isJson: boolean;
}

export const USAGE =
  'Usage: npm run simulate:rides -- [--seed N] [--legs N] [--hide-shapes] [--json]';

/** @throws On an unknown flag or a value that is out of range. */
export function parseOptions(args: string[]): SimulationOptions {
  const { values } = parseArgs({
    args,
    options: {
      seed: { type: 'string', default: '1' },
      legs: { type: 'string', default: '100000' },
      'hide-shapes': { type: 'boolean', default: false },
      json: { type: 'boolean', default: false },
    },
  });
  return {
    seed: parseInteger('--seed', values.seed, 0),
    legCount: parseInteger('--legs', values.legs, 1),
    areShapesHidden: values['hide-shapes'],
    isJson: values.json,
  };
}

function parseInteger(flag: string, text: string, minValue: number): number {
  const value = Number(text);
  if (!/^\d+$/.test(text) || !Number.isSafeInteger(value) || value < minValue) {
    throw new RangeError(
      `${flag} "${text}" must be an integer of at least ${minValue}`
    );
  }
  return value;
}
