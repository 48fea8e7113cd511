import { createSampleJourneys } from '../../dev/sample-journeys';
import { advanceTime } from '../support/render-app';
import { renderWithEtas } from '../support/render-with-etas';

/** No bus arrives, and no minute changes, in the first 45 s. */
export const ARRIVAL_SECONDS = [350, 650, 950];

export const ARRIVAL_SCREENS = [
  { name: 'Home with journeys', initialUrl: '/' },
  { name: 'Nearby', initialUrl: '/nearby' },
  { name: 'Route Detail', initialUrl: '/route/kmb-1A-out-1?stopIndex=2' },
];

export async function saveSampleJourneys({ stores }) {
  const { catalog } = stores.catalogStore.getState();
  for (const journey of createSampleJourneys(catalog)) {
    await stores.journeysStore.getState().saveJourney(journey);
  }
}

/** Renders a screen at rest, with its first poll answered. */
export async function renderArrivalScreen(initialUrl: string) {
  const onRender = jest.fn();
  const app = await renderWithEtas(ARRIVAL_SECONDS, {
    initialUrl,
    onRender,
    prepare: saveSampleJourneys,
  });
  await advanceTime(2_000);
  onRender.mockClear();
  return { ...app, onRender, etaFeeds: app.dependencies.etaFeeds };
}
