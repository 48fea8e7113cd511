import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceStore } from '../device/device-store';
import { MINUTE_MS, SECOND_MS } from './durations';

const MAX_IGNORED_SKEW_MS = MINUTE_MS;

export interface ClockState {
  /** The corrected time at the last tick. */
  readonly nowMs: number;
  /** Returns the corrected time now. Valid in the background too. */
  readonly getNowMs: () => number;
  /** Corrects a phone clock that differs from `serverTimeMs` by over 60 s. */
  readonly synchronize: (serverTimeMs: number) => void;
  /** Ticks each second while in the foreground. Returns the stop function. */
  readonly start: () => () => void;
}

export type ClockStore = StoreApi<ClockState>;

export function createClockStore(deviceStore: DeviceStore): ClockStore {
  let offsetMs = 0;
  let interval: ReturnType<typeof setInterval> | undefined;

  return createStore<ClockState>()((set) => {
    const getNowMs = (): number => Date.now() + offsetMs;
    const publishTime = (): void => set({ nowMs: getNowMs() });

    function updateInterval(): void {
      clearInterval(interval);
      if (!deviceStore.getState().isForeground) return;
      publishTime();
      interval = setInterval(publishTime, SECOND_MS);
    }

    return {
      nowMs: getNowMs(),
      getNowMs,
      synchronize: (serverTimeMs) => {
        const skewMs = serverTimeMs - Date.now();
        if (Math.abs(skewMs) <= MAX_IGNORED_SKEW_MS) {
          offsetMs = 0;
        } else if (Math.abs(skewMs - offsetMs) > MAX_IGNORED_SKEW_MS) {
          // Small changes are latency; following them makes countdowns jitter.
          offsetMs = skewMs;
        }
      },
      start: () => {
        updateInterval();
        const unsubscribe = deviceStore.subscribe(updateInterval);
        return () => {
          unsubscribe();
          clearInterval(interval);
        };
      },
    };
  });
}
