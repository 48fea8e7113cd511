import { number } from 'yup';

import { mapRows } from './map-rows';

const schema = number().required();

afterEach(() => jest.useRealTimers());

it('keeps the valid rows that follow many invalid ones', async () => {
  const rows = [...Array(500).fill('invalid'), 1, 2];
  const result = await mapRows(rows, schema, (row) => row * 2);
  expect(result._unsafeUnwrap()).toEqual([2, 4]);
});

it('fails when every row is invalid', async () => {
  const result = await mapRows(['a', 'b'], schema, String);
  expect(result._unsafeUnwrapErr().kind).toBe('malformed');
});

it('yields to the event loop within a frame of work', async () => {
  jest.useFakeTimers();
  const mapRow = jest.fn(() => jest.advanceTimersByTime(0.25));
  const result = mapRows(Array(1_000).fill(1), schema, mapRow);
  await Promise.resolve();
  expect(mapRow.mock.calls.length * 0.25).toBeLessThan(16);

  await jest.runAllTimersAsync();
  expect((await result)._unsafeUnwrap()).toHaveLength(1_000);
});
