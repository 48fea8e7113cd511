import { act, renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';
import { createStore, useStore } from 'zustand';

import { AppProviders } from '@/composition/app-providers';
import { createStores } from '@/composition/create-stores';
import { startStores } from '@/composition/store-lifecycle';

import { createFakeDependencies } from '../../dev/create-fake-dependencies';

/** A Wednesday morning in Hong Kong. */
export const NOW_MS = Date.parse('2027-01-13T08:02:00+08:00');

let stopRunningApp;

afterEach(() => {
  stopRunningApp?.();
  stopRunningApp = undefined;
});

/** Advances fake time and lets every resulting render finish. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Starts the stores and renders every route on fake timers. A second call with
 * the same `dependencies` is a restart of the app: storage remains.
 *
 * `prepare({ stores, dependencies })` runs before the first screen shows.
 * `onRender` is the callback of a React profiler around the whole app.
 */
export async function renderApp({
  initialUrl = '/',
  dependencies = createFakeDependencies(),
  nowMs = stopRunningApp ? Date.now() : NOW_MS,
  fontScale = 1,
  isOnboarded = true,
  prepare = undefined,
  onRender = () => undefined,
} = {}) {
  await act(async () => stopRunningApp?.());
  jest.useFakeTimers({ now: nowMs });
  const window = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });

  const stores = createStores(dependencies);
  const readyStore = createStore(() => false);
  function Wrapper({ children }) {
    return (
      <AppProviders dependencies={dependencies} stores={stores}>
        <Profiler id="app" onRender={onRender}>
          {useStore(readyStore) && children}
        </Profiler>
      </AppProviders>
    );
  }
  // renderRouter discards pending timers, so the stores start after it.
  const view = renderRouter('./src/app', { initialUrl, wrapper: Wrapper });
  await act(async () => {
    const stopStores = await startStores(stores);
    stopRunningApp = () => {
      view.unmount();
      stopStores();
    };
    if (isOnboarded) {
      await stores.settingsStore
        .getState()
        .updateSettings({ locationAsked: true });
    }
    await prepare?.({ stores, dependencies });
    readyStore.setState(true);
  });
  await advanceTime(0);
  return { stores, dependencies, getPathname: view.getPathname.bind(view) };
}
