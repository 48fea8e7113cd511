import { createStore, type StoreApi } from 'zustand/vanilla';

/** Each method reports the current value, then every change. */
export interface DeviceMonitor {
  readonly watchForeground: (
    listener: (isForeground: boolean) => void
  ) => () => void;
  readonly watchConnectivity: (
    listener: (isOnline: boolean) => void
  ) => () => void;
}

export interface DeviceState {
  readonly isForeground: boolean;
  readonly isOnline: boolean;
  /** Follows the device. Returns the stop function. */
  readonly start: () => () => void;
}

export type DeviceStore = StoreApi<DeviceState>;

/** Subscribers are notified only when a value changes. */
export function createDeviceStore(monitor: DeviceMonitor): DeviceStore {
  return createStore<DeviceState>()((set, get) => ({
    isForeground: true,
    isOnline: true,
    start: () => {
      const stopForeground = monitor.watchForeground((isForeground) => {
        if (isForeground !== get().isForeground) set({ isForeground });
      });
      const stopConnectivity = monitor.watchConnectivity((isOnline) => {
        if (isOnline !== get().isOnline) set({ isOnline });
      });
      return () => {
        stopForeground();
        stopConnectivity();
      };
    },
  }));
}
