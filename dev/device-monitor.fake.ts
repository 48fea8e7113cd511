import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceMonitor } from '@/core/device/device-store';

export interface FakeDeviceMonitor extends DeviceMonitor {
  readonly setForeground: (isForeground: boolean) => void;
  readonly setOnline: (isOnline: boolean) => void;
}

function watchValue(
  store: StoreApi<boolean>,
  listener: (value: boolean) => void
): () => void {
  listener(store.getState());
  return store.subscribe((value) => listener(value));
}

export function createFakeDeviceMonitor(): FakeDeviceMonitor {
  const foregroundStore = createStore<boolean>()(() => true);
  const onlineStore = createStore<boolean>()(() => true);
  return {
    watchForeground: (listener) => watchValue(foregroundStore, listener),
    watchConnectivity: (listener) => watchValue(onlineStore, listener),
    setForeground: (isForeground) => foregroundStore.setState(isForeground),
    setOnline: (isOnline) => onlineStore.setState(isOnline),
  };
}
