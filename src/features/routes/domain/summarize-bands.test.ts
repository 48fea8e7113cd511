import { summarizeBands } from './summarize-bands';

const createBand = (
  startMinute,
  endMinute,
  headwayMinutes,
  maxHeadwayMinutes = null
) => ({ startMinute, endMinute, headwayMinutes, maxHeadwayMinutes });

it('joins similar headways into a range', () => {
  const bands = [
    createBand(360, 420, 12),
    createBand(420, 480, 10),
    createBand(480, 540, 15),
  ];
  expect(summarizeBands(bands)).toEqual([createBand(360, 540, 10, 15)]);
});

it('keeps a much longer headway apart', () => {
  const bands = [createBand(360, 420, 10), createBand(420, 480, 20)];
  expect(summarizeBands(bands)).toEqual(bands);
});

it('does not bridge a break in service', () => {
  const bands = [createBand(360, 540, 10), createBand(1_020, 1_200, 10)];
  expect(summarizeBands(bands)).toEqual(bands);
});

it('keeps a single departure apart', () => {
  const bands = [createBand(360, 360, null), createBand(360, 480, 10)];
  expect(summarizeBands(bands)).toEqual(bands);
});
