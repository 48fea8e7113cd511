import { act, screen } from 'expo-router/testing-library';

import { LIGHT_COLORS } from '@/core/theme/colors';

import { getChipFills, getChipTexts } from '../support/countdown-chips';
import { advanceTime } from '../support/render-app';
import { renderWithEtas } from '../support/render-with-etas';

async function loadEtasThenDisconnect() {
  const { dependencies } = await renderWithEtas([15 * 60], {
    initialUrl: '/nearby',
  });
  dependencies.etaFeeds.setMode('unreachable');
  act(() => dependencies.deviceMonitor.setOnline(false));
}

it('keeps counting down in colour for the first minutes offline', async () => {
  await loadEtasThenDisconnect();

  await advanceTime(2 * 60_000);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(getChipTexts()[0]).toBe('13m 00s');
  expect(getChipFills()[0]).toBe(LIGHT_COLORS.plenty.fill);
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

it('greys the countdown and says its age after 4 min offline', async () => {
  await loadEtasThenDisconnect();

  await advanceTime(4 * 60_000);

  expect(getChipTexts()[0]).toBe('11m 00s');
  expect(getChipFills()[0]).toBe(LIGHT_COLORS.stale.fill);
  expect(screen.getAllByText('Last updated 4 min ago')).not.toHaveLength(0);
});
