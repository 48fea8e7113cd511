import { getChipTexts } from '../support/countdown-chips';
import { advanceTime } from '../support/render-app';
import { renderWithEtas } from '../support/render-with-etas';

it('decreases the countdown every second', async () => {
  await renderWithEtas([300], { initialUrl: '/nearby' });
  const texts = [getChipTexts()[0]];

  for (let second = 0; second < 10; second += 1) {
    await advanceTime(1_000);
    texts.push(getChipTexts()[0]);
  }

  expect(texts).toEqual([
    '5m 00s',
    ...[59, 58, 57, 56, 55, 54, 53, 52, 51, 50].map(
      (second) => `4m ${second}s`
    ),
  ]);
});

it('sends no request while it counts down for 10 s', async () => {
  const { dependencies } = await renderWithEtas([300], {
    initialUrl: '/nearby',
  });
  const requestCount = dependencies.etaFeeds.requests.length;

  await advanceTime(10_000);

  expect(requestCount).toBeGreaterThan(0);
  expect(dependencies.etaFeeds.requests).toHaveLength(requestCount);
});
