import { screen, within } from 'expo-router/testing-library';

import { LIGHT_COLORS } from '@/core/theme/colors';

import { getChipFills } from '../support/countdown-chips';
import { renderWithEtas } from '../support/render-with-etas';

async function renderFirstStop() {
  await renderWithEtas([60, 5 * 60, 12 * 60], {
    initialUrl: '/route/kmb-1A-out-1?stopIndex=0',
  });
  return screen.getByRole('button', { name: /^Stop 1,/ });
}

it('shows ETAs at 1, 5 and 12 min in red, amber and green', async () => {
  const row = await renderFirstStop();

  expect(getChipFills(within(row))).toEqual([
    LIGHT_COLORS.imminent.fill,
    LIGHT_COLORS.tight.fill,
    LIGHT_COLORS.plenty.fill,
  ]);
});

it('says each urgency in words', async () => {
  const row = await renderFirstStop();

  expect(row.props.accessibilityLabel).toContain(
    'in 1 minute, arriving soon; in 5 minutes, tight; in 12 minutes, plenty of time'
  );
});
