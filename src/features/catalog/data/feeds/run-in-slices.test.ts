import { mapInSteps } from '../../domain/steps';
import { runInSlices } from './run-in-slices';

const ITEMS = Array.from({ length: 1_000 }, (_, index) => index);

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

it('finishes short work without waiting for a timer', async () => {
  const values = await runInSlices(mapInSteps([1, 2], (item) => item * 2));
  expect(values).toEqual([2, 4]);
});

it('pauses long work at the first step after 8 ms', () => {
  const mapItem = jest.fn(() => jest.advanceTimersByTime(0.05));
  void runInSlices(mapInSteps(ITEMS, mapItem));
  expect(mapItem).toHaveBeenCalledTimes(200);
});

it('resumes paused work in order', async () => {
  const values = runInSlices(
    mapInSteps(ITEMS, (item) => {
      jest.advanceTimersByTime(0.05);
      return item;
    })
  );
  await jest.runAllTimersAsync();
  expect(await values).toEqual(ITEMS);
});
