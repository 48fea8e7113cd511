import { parseOptions } from './options';

describe('parseOptions', () => {
  it('defaults to 100,000 legs with shapes', () => {
    expect(parseOptions([])).toEqual({
      seed: 1,
      legCount: 100_000,
      areShapesHidden: false,
      isJson: false,
    });
  });

  it('reads every flag', () => {
    expect(
      parseOptions(['--seed', '7', '--legs', '50', '--hide-shapes', '--json'])
    ).toEqual({ seed: 7, legCount: 50, areShapesHidden: true, isJson: true });
  });

  it.each([
    [['--legs', '0'], '--legs "0" must be an integer of at least 1'],
    [['--seed', '1.5'], '--seed "1.5" must be an integer of at least 0'],
    [['--seed', ''], '--seed "" must be an integer of at least 0'],
    [['--seed'], '--seed'],
    [['--speed'], '--speed'],
  ])('rejects %j', (args, expectedMessage) => {
    expect(() => parseOptions(args)).toThrow(expectedMessage);
  });
});
