import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time/durations';
import { POLL_INTERVAL_MS } from '@/features/arrivals/domain/backoff';
import { getPositionAtOffset } from '@/features/catalog/domain/polyline';
import { getRoutePath } from '@/features/catalog/domain/route-geometry';
import { listRouteVisits } from '@/features/catalog/domain/route-visits';

import { advanceTime, renderApp } from '../support/render-app';
import { saveSampleJourneys } from './arrival-screens';

/** The same routes run from 11:00 to 14:00, so Nearby keeps its rows. */
const START_MS = Date.parse('2027-01-13T11:00:00+08:00');
const CYCLE_MS = 30 * MINUTE_MS;
const CYCLE_COUNT = (3 * HOUR_MS) / CYCLE_MS;
const REST_MS = 2 * SECOND_MS;
const FIX_INTERVAL_MS = 20 * SECOND_MS;
const FIX_SPACING_METERS = 250;

/** Wraps each store's `subscribe`, and keeps the open ones in `subscriptions`. */
function trackSubscriptions(stores, subscriptions: Set<unknown>) {
  for (const store of Object.values(stores)) {
    const { subscribe } = store;
    store.subscribe = (listener) => {
      const unsubscribe = subscribe(listener);
      subscriptions.add(unsubscribe);
      return () => {
        subscriptions.delete(unsubscribe);
        unsubscribe();
      };
    };
  }
}

async function navigateAndRest(navigate: () => void) {
  await act(async () => navigate());
  await advanceTime(REST_MS);
}

/** The same buses in every cycle, so that every cycle ends on the same screen. */
function scheduleBuses({ etaFeeds }) {
  etaFeeds.fixEtas({
    etas: [5, 10, 15].map((minutes) => Date.now() + minutes * MINUTE_MS),
  });
}

/** Rides to the alight stop with the screen locked. */
async function rideJourney({ stores, dependencies }) {
  const { catalog } = stores.catalogStore.getState();
  const [leg] = stores.journeysStore
    .getState()
    .journeys.find(({ id }) => id === 'sample-mum').legs;
  const path = getRoutePath(catalog, leg.routeId);
  const endMeters = path.stopOffsetsMeters[leg.alightStopIndex];
  let offsetMeters = path.stopOffsetsMeters[leg.boardStopIndex];

  fireEvent.press(screen.getByLabelText(/^Start ride.*Mum/));
  await advanceTime(SECOND_MS);
  await act(async () => {
    dependencies.deviceMonitor.setForeground(false);
    while (offsetMeters < endMeters + 3 * FIX_SPACING_METERS) {
      const position = getPositionAtOffset(
        path,
        Math.min(offsetMeters, endMeters)
      );
      await dependencies.rideLocationProvider.pushFixes([
        { ...position, accuracyMeters: 10, timestampMs: Date.now() },
      ]);
      await jest.advanceTimersByTimeAsync(FIX_INTERVAL_MS);
      offsetMeters += FIX_SPACING_METERS;
    }
    dependencies.deviceMonitor.setForeground(true);
  });
  expect(stores.rideStore.getState().ride.session.state).toBe('arrived');
  fireEvent.press(screen.getByText('Done'));
}

/** Half an hour: a route, a ride, the background, Nearby, and a poll on Home. */
async function runCycle(app, routeId: string) {
  const resumeAtMs = Date.now() + CYCLE_MS - POLL_INTERVAL_MS - 3 * REST_MS;
  const { deviceMonitor } = app.dependencies;
  scheduleBuses(app.dependencies);
  await navigateAndRest(() => router.push(`/route/${routeId}`));
  await navigateAndRest(() => router.back());
  await rideJourney(app);

  await act(async () => deviceMonitor.setForeground(false));
  await advanceTime(resumeAtMs - Date.now());
  scheduleBuses(app.dependencies);
  await navigateAndRest(() => deviceMonitor.setForeground(true));
  await navigateAndRest(() => router.navigate('/nearby'));
  await navigateAndRest(() => router.navigate('/'));
  await advanceTime(POLL_INTERVAL_MS);
}

describe('three hours of browsing and rides', () => {
  const cycleEnds = [];

  beforeAll(async () => {
    const subscriptions = new Set();
    const app = await renderApp({
      nowMs: START_MS,
      prepare: (context) => {
        trackSubscriptions(context.stores, subscriptions);
        return saveSampleJourneys(context);
      },
    });
    const routes = app.stores.catalogStore
      .getState()
      .catalog.searchRoutes('')
      .routeGroups.flatMap((group) => group.routes);
    const openedRoutes = routes
      .filter(
        ({ operatorId, direction }) =>
          operatorId === 'kmb' && direction === 'out'
      )
      .slice(0, CYCLE_COUNT);
    expect(openedRoutes).toHaveLength(CYCLE_COUNT);

    for (const { id } of openedRoutes) {
      await runCycle(app, id);
      const { getArrivals } = app.stores.arrivalsStore.getState();
      cycleEnds.push({
        timerCount: jest.getTimerCount(),
        subscriptionCount: subscriptions.size,
        cachedVisitCount: routes
          .flatMap(listRouteVisits)
          .filter((visit) => getArrivals(visit).fetchedAt !== null).length,
      });
    }
  });

  it.each(['timerCount', 'subscriptionCount', 'cachedVisitCount'])(
    'end each half hour with the same %s',
    (name) => {
      const counts = cycleEnds.map((cycleEnd) => cycleEnd[name]);
      expect(counts[0]).toBeGreaterThan(0);
      expect(counts).toEqual(Array(CYCLE_COUNT).fill(counts[0]));
    }
  );
});
