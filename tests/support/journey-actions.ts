import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { createSampleJourneys } from '../../dev/sample-journeys';
import { advanceTime, NOW_MS, renderApp } from './render-app';

/** Long enough for a list to lay out and for its first request. */
const SETTLE_MS = 500;

let tapCount = 0;

beforeEach(() => {
  tapCount = 0;
});

/** Returns the taps and long presses of the current test. Typing is not counted. */
export function getTapCount() {
  return tapCount;
}

/** Presses the first control that has `name`. */
export async function tapButton(name: string | RegExp, role = 'button') {
  tapCount += 1;
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await advanceTime(SETTLE_MS);
}

export async function longPressStop(stopIndex: number) {
  tapCount += 1;
  act(() =>
    fireGestureHandler(getByGestureTestId(`stop-long-press-${stopIndex}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END },
    ])
  );
  await advanceTime(SETTLE_MS);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(SETTLE_MS);
}

/** Opens the stop picker with `control`, and picks the stop named `stopName`. */
export async function pickStop(control: string | RegExp, stopName: string) {
  await tapButton(control);
  await typeText('Stop name or route number', stopName);
  await tapButton(new RegExp(`^${stopName}`));
}

/** From Home, builds 1A from Kowloon Bay to Nelson Street, towards The Landmark. */
export async function buildFirstWorkLeg() {
  await tapButton('New journey');
  await pickStop(/^From,/, 'Kowloon Bay Station');
  await pickStop(/^To,/, 'The Landmark');
  await tapButton(/1A to Star Ferry/);
  await tapButton('Change where to get off');
  await scrollList(640);
  await tapButton(/^Nelson Street/, 'radio');
}

export async function scrollList(offset: number) {
  fireEvent.scroll(screen.getAllByRole('radio')[0], {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 10_000 },
      layoutMeasurement: { width: 390, height: 640 },
    },
  });
  await advanceTime(SETTLE_MS);
}

export async function saveAs(name: string) {
  await tapButton('Save journey');
  await typeText('Name', name);
  await tapButton(/^Save/);
}

/** Fixes the buses of a route, in minutes from `NOW_MS`. */
export function fixBusMinutes(
  dependencies,
  routeId: string,
  minutes: number[]
) {
  dependencies.etaFeeds.fixEtas(
    { etas: minutes.map((minute) => NOW_MS + minute * 60_000) },
    { routeId }
  );
}

/** 1A comes at 8:06 and 8:14, and 104 at 8:20 and 8:32. */
export function fixWorkBuses({ dependencies }) {
  fixBusMinutes(dependencies, 'kmb-1A-out-1', [4.5, 12]);
  fixBusMinutes(dependencies, 'kmb-104-in-1', [18, 30]);
  fixBusMinutes(dependencies, 'ctb-104-in', []);
}

/** Renders the app with "Work" (1A, then 104) and "Mum’s" saved. */
export async function renderWithJourneys({
  prepare = undefined,
  ...options
} = {}) {
  const app = await renderApp({
    ...options,
    prepare: async (context) => {
      const { catalogStore, journeysStore } = context.stores;
      for (const journey of createSampleJourneys(
        catalogStore.getState().catalog
      )) {
        await journeysStore.getState().saveJourney(journey);
      }
      fixWorkBuses(context);
      await prepare?.(context);
    },
  });
  await advanceTime(SETTLE_MS);
  return app;
}

export function listJourneyNames({ journeysStore }) {
  return journeysStore.getState().journeys.map(({ name }) => name);
}
