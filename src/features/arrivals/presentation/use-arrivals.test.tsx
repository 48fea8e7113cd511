import { act } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { createFakeEtaFeeds } from '../../../../dev/eta-feeds.fake';
import {
  arrivalsCatalog,
  getTarget,
} from '../../../../tests/support/arrivals-network';
import { startArrivalsStore } from '../../../../tests/support/start-arrivals-store';
import { isStale } from '../domain/countdown';
import { ArrivalsContext } from './arrivals-context';
import { useArrivals, useArrivalsList } from './use-arrivals';

const START_MS = Date.parse('2027-01-04T11:00:00+08:00');
const FIRST_TARGET = getTarget('kmb-1A-out-1', 2);
const SECOND_TARGET = getTarget('kmb-2-out-1', 2);

const advanceSeconds = (seconds: number) =>
  act(() => jest.advanceTimersByTimeAsync(seconds * 1_000));

/** Renders `useValue` on a screen, and records the value of each render. */
async function renderScreen<T>(useValue: () => T) {
  jest.useFakeTimers({ now: START_MS });
  const etaFeeds = createFakeEtaFeeds();
  etaFeeds.fixEtas({ etas: [START_MS + 1_800_000] });
  const { arrivalsStore } = await startArrivalsStore({
    catalog: arrivalsCatalog,
    etaFeeds,
  });
  const values: T[] = [];
  function Screen() {
    values.push(useValue());
    return null;
  }
  renderRouter(
    { _layout: () => <Stack />, index: Screen, other: () => null },
    {
      wrapper: ({ children }: PropsWithChildren) => (
        <ArrivalsContext value={{ arrivalsStore }}>{children}</ArrivalsContext>
      ),
    }
  );
  await advanceSeconds(1);
  return { etaFeeds, values };
}

const useFirstRow = () => useArrivals({ ...FIRST_TARGET }, { scope: 'stop' });

it('loads a visible row', async () => {
  const { values } = await renderScreen(useFirstRow);
  expect(values.map(({ status }) => status)).toEqual(['loading', 'loaded']);
});

it('does not re-render for a poll that confirms the same times', async () => {
  const { etaFeeds, values } = await renderScreen(useFirstRow);
  const renderCount = values.length;
  await advanceSeconds(30);
  expect(etaFeeds.requests).toHaveLength(2);
  expect(values).toHaveLength(renderCount);
});

it('never lets a row with unchanging times turn stale', async () => {
  const { values } = await renderScreen(useFirstRow);
  for (let stepCount = 0; stepCount < 40; stepCount += 1) {
    await advanceSeconds(10);
    expect(isStale(values.at(-1)!.fetchedAt, Date.now())).toBe(false);
  }
});

it('gives the time of the last success once a poll fails', async () => {
  const { etaFeeds, values } = await renderScreen(useFirstRow);
  await advanceSeconds(60);
  etaFeeds.setMode('unreachable');
  await advanceSeconds(30);
  expect(values.at(-1)?.fetchedAt).toMatch(/^2027-01-04T03:01:00/);
});

it('replaces only the item of a list whose times changed', async () => {
  const { etaFeeds, values } = await renderScreen(() =>
    useArrivalsList([FIRST_TARGET, SECOND_TARGET], { scope: 'stop' })
  );
  const previous = values.at(-1)!;
  etaFeeds.fixEtas({ etas: [START_MS + 600_000] }, SECOND_TARGET);
  await advanceSeconds(30);
  expect(values.at(-1)!.map((item, index) => item === previous[index])).toEqual(
    [true, false]
  );
});

it('sends nothing for a row outside the viewport', async () => {
  const { etaFeeds } = await renderScreen(() =>
    useArrivals(FIRST_TARGET, { scope: 'stop', isVisible: false })
  );
  expect(etaFeeds.requests).toEqual([]);
});

it("gives a row outside the viewport the times of a visible row's reply", async () => {
  const { values } = await renderScreen(() => {
    useFirstRow();
    return useArrivals(SECOND_TARGET, { scope: 'stop', isVisible: false });
  });
  expect(values.at(-1)?.etas).toHaveLength(1);
});

it('stops polling while another screen covers the row', async () => {
  const { etaFeeds } = await renderScreen(useFirstRow);
  act(() => router.push('/other'));
  await advanceSeconds(120);
  expect(etaFeeds.requests).toHaveLength(1);
});
