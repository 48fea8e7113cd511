import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import { POLL_INTERVAL_MS } from '@/features/arrivals/domain/backoff';
import { CountdownChip } from '@/features/arrivals/presentation/components/countdown-chip';

import { getChipTexts } from '../support/countdown-chips';
import { advanceTime, NOW_MS } from '../support/render-app';
import { ARRIVAL_SCREENS, renderArrivalScreen } from './arrival-screens';
import { findAncestor, findRenderedElements } from './find-rendered-elements';

const findChip = (element) =>
  findAncestor(element, ({ type }) => type === CountdownChip);

/** Returns the elements outside chips that render within `durationMs`. */
async function findElementsOutsideChips(durationMs: number) {
  const elements = await findRenderedElements(() => advanceTime(durationMs));
  return elements.filter((element) => !findChip(element));
}

describe.each(ARRIVAL_SCREENS)('$name', ({ initialUrl }) => {
  it('commits once in a tick', async () => {
    const { onRender } = await renderArrivalScreen(initialUrl);
    await advanceTime(1_000);
    expect(onRender).toHaveBeenCalledTimes(1);
  });

  it('re-renders every countdown and nothing else in a tick', async () => {
    await renderArrivalScreen(initialUrl);
    const elements = await findRenderedElements(() => advanceTime(1_000));
    const chips = new Set(elements.map(findChip));
    expect(chips.has(null)).toBe(false);
    expect(chips.size).toBe(getChipTexts().length);
    expect(chips.size).toBeGreaterThan(3);
  });

  it('re-renders no row in a poll that confirms the times', async () => {
    const { etaFeeds } = await renderArrivalScreen(initialUrl);
    const requestCount = etaFeeds.requests.length;
    const elements = await findElementsOutsideChips(POLL_INTERVAL_MS);
    expect(etaFeeds.requests).toHaveLength(2 * requestCount);
    expect(elements.length).toBe(0);
  });

  it('neither renders nor polls while another screen covers it', async () => {
    const { etaFeeds, onRender } = await renderArrivalScreen(initialUrl);
    await act(async () => router.push('/settings'));
    await advanceTime(2_000);
    onRender.mockClear();
    etaFeeds.requests.length = 0;

    await advanceTime(4 * POLL_INTERVAL_MS);

    expect(onRender).not.toHaveBeenCalled();
    expect(etaFeeds.requests).toEqual([]);
  });

  it('runs no timer in the background', async () => {
    const { dependencies, etaFeeds, onRender } =
      await renderArrivalScreen(initialUrl);
    await act(async () => dependencies.deviceMonitor.setForeground(false));
    await advanceTime(0);
    onRender.mockClear();
    etaFeeds.requests.length = 0;

    expect(jest.getTimerCount()).toBe(0);
    await advanceTime(4 * POLL_INTERVAL_MS);
    expect(onRender).not.toHaveBeenCalled();
    expect(etaFeeds.requests).toEqual([]);
  });
});

it.each(['/', '/nearby'])(
  'neither renders nor polls the tab %s while another tab shows',
  async (initialUrl) => {
    const { etaFeeds, onRender } = await renderArrivalScreen(initialUrl);
    await act(async () => router.navigate('/search'));
    await advanceTime(2_000);
    onRender.mockClear();
    etaFeeds.requests.length = 0;

    await advanceTime(4 * POLL_INTERVAL_MS);

    expect(onRender).not.toHaveBeenCalled();
    expect(etaFeeds.requests).toEqual([]);
  }
);

describe('a poll that changes the times of one visit', () => {
  /** Returns the row of each element that rendered, or null outside a row. */
  async function findRenderedRows(initialUrl, visitFilter, getRowName) {
    const { etaFeeds } = await renderArrivalScreen(initialUrl);
    etaFeeds.fixEtas({ etas: [NOW_MS + 340_000] }, visitFilter);
    const elements = await findElementsOutsideChips(POLL_INTERVAL_MS);
    const rowNames = elements.map((element) => {
      const row = findAncestor(element, ({ props }) => getRowName(props));
      return row && getRowName(row.props);
    });
    return [...new Set(rowNames)];
  }

  it('re-renders only that journey on Home', async () => {
    const rows = await findRenderedRows(
      '/',
      { routeId: 'kmb-104-in-1' },
      ({ journey }) => journey?.name
    );
    expect(rows).toEqual(['Work']);
  });

  it('re-renders only that route on Nearby', async () => {
    const rows = await findRenderedRows(
      '/nearby',
      { routeId: 'kmb-1A-out-1' },
      ({ stopRoute }) => stopRoute?.route.id
    );
    expect(rows).toEqual(['kmb-1A-out-1']);
  });

  it('re-renders only that stop on Route Detail', async () => {
    const rows = await findRenderedRows(
      '/route/kmb-1A-out-1?stopIndex=2',
      { stopIndex: 4 },
      ({ visit }) => visit && `stop ${visit.stopIndex}`
    );
    expect(rows).toEqual(['stop 4']);
  });
});
