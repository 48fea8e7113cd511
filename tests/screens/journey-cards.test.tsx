import { act, screen, within } from 'expo-router/testing-library';

import { LIGHT_COLORS } from '@/core/theme/colors';

import { countTextRenders } from '../support/count-text-renders';
import { getChipFills, getChipTexts } from '../support/countdown-chips';
import {
  fixBusMinutes,
  listJourneyNames,
  renderWithJourneys,
  tapButton,
} from '../support/journey-actions';
import { advanceTime, renderApp } from '../support/render-app';

function getWorkCard() {
  return within(screen.getByRole('button', { name: /^Work,/ }));
}

it('shows the next two buses and the arrival time', async () => {
  await renderWithJourneys();

  expect(getChipTexts(getWorkCard())).toEqual(['4m 30s', '12m 00s']);
  expect(getWorkCard().getByText(/^Arrive about 8:5\d$/)).toBeOnTheScreen();
});

it('moves on to the next bus once the first has gone', async () => {
  await renderWithJourneys();

  await advanceTime(6 * 60_000);

  expect(screen.getByText(/^Change at .* about 8:33$/)).toBeOnTheScreen();
});

it('uses the rider’s own ride time', async () => {
  const { stores } = await renderWithJourneys();
  const [firstLeg] = stores.journeysStore.getState().journeys[0].legs;

  await act(() =>
    stores.rideHistoryStore.getState().recordRideTime(firstLeg, 10)
  );

  expect(screen.getByText(/^Change at .* about 8:16$/)).toBeOnTheScreen();
});

it('says when there is no connection', async () => {
  await renderWithJourneys({
    prepare: ({ dependencies }) =>
      fixBusMinutes(dependencies, 'kmb-104-in-1', []),
  });

  expect(
    screen.getByText('No connection found in the next 60 min')
  ).toBeOnTheScreen();
  expect(getWorkCard().queryByText(/^Arrive about/)).toBeNull();
});

it('says that times are unavailable when a transfer’s feed fails', async () => {
  await renderWithJourneys({
    prepare: ({ dependencies }) => {
      fixBusMinutes(dependencies, 'kmb-104-in-1', []);
      dependencies.etaFeeds.setMode('refusing', 'ctb');
    },
  });

  expect(screen.getByText('Times for 104 are unavailable')).toBeOnTheScreen();
  expect(screen.queryByText(/^No connection/)).toBeNull();
});

it('greys the countdowns and hides the estimates once they are stale', async () => {
  const { dependencies } = await renderWithJourneys();

  act(() => dependencies.deviceMonitor.setOnline(false));
  await advanceTime(3.5 * 60_000);

  expect(getChipFills(getWorkCard())).toEqual([
    LIGHT_COLORS.stale.fill,
    LIGHT_COLORS.stale.fill,
  ]);
  expect(screen.queryByText(/about \d/)).toBeNull();
});

it('shows cached countdowns at once on a launch without network', async () => {
  const { dependencies } = await renderWithJourneys();
  await advanceTime(20_000);
  act(() => dependencies.deviceMonitor.setOnline(false));

  await renderApp({ dependencies });

  expect(getChipTexts(getWorkCard())).toHaveLength(2);
});

it('re-renders only the countdowns on a tick', async () => {
  await renderWithJourneys();
  await advanceTime(2_000);

  const renderCounts = await countTextRenders(() => advanceTime(1_000));

  expect(renderCounts.chipTextCount).toBeGreaterThan(0);
  expect(renderCounts.otherTextCount).toBe(0);
});

it('starts a ride', async () => {
  const { getPathname } = await renderWithJourneys();

  await tapButton('Start ride: Work');

  expect(getPathname()).toBe('/ride');
});

it('keeps a new order after a restart', async () => {
  const { dependencies } = await renderWithJourneys();

  await tapButton('Reorder journeys');
  await tapButton('Move Work down');
  const { stores } = await renderApp({ dependencies });

  expect(listJourneyNames(stores)).toEqual(['Mum’s', 'Work']);
});
