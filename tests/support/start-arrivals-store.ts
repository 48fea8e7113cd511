import { createStore } from 'zustand/vanilla';

import { createDeviceStore } from '@/core/device/device-store';
import type { Language } from '@/core/i18n/language';
import {
  createStoredValue,
  type StorageError,
} from '@/core/storage/stored-value';
import { createClockStore } from '@/core/time/clock-store';
import type { EtaFeeds } from '@/features/arrivals/domain/eta-feed';
import type { ArrivalTarget } from '@/features/arrivals/domain/models';
import { createArrivalsStore } from '@/features/arrivals/presentation/arrivals-store';
import type { Catalog } from '@/features/catalog/domain/catalog';

import { createFakeDeviceMonitor } from '../../dev/device-monitor.fake';
import { createFakeStorage, type FakeStorage } from '../../dev/storage.fake';

interface ArrivalsStoreTestOptions {
  readonly catalog: Catalog;
  readonly etaFeeds: EtaFeeds;
  readonly storage?: FakeStorage;
  readonly language?: Language;
}

export function createTarget(
  catalog: Catalog,
  routeId: string,
  stopIndex: number
): ArrivalTarget {
  const stopId = catalog.getRoute(routeId)?.stopIds[stopIndex];
  if (stopId === undefined) {
    throw new Error(`routeId ${routeId} has no stopIndex ${stopIndex}`);
  }
  return { routeId, stopId, stopIndex };
}

/** Loads and starts an arrivals store on a fake device. */
export async function startArrivalsStore({
  catalog,
  etaFeeds,
  storage = createFakeStorage(),
  language = 'en',
}: ArrivalsStoreTestOptions) {
  const device = createFakeDeviceMonitor();
  const deviceStore = createDeviceStore(device);
  const clockStore = createClockStore(deviceStore);
  const catalogStore = createStore(() => ({ catalog }));
  const storageErrors: StorageError[] = [];
  const arrivalsStore = createArrivalsStore({
    etaFeeds,
    catalogStore,
    settingsStore: createStore(() => ({ language })),
    clockStore,
    deviceStore,
    openStoredValue: (options) =>
      createStoredValue(storage, options, (error) => storageErrors.push(error)),
  });
  deviceStore.getState().start();
  await arrivalsStore.getState().load();

  return {
    ...arrivalsStore.getState(),
    stop: arrivalsStore.getState().start(),
    getNowMs: clockStore.getState().getNowMs,
    arrivalsStore,
    catalogStore,
    device,
    storage,
    storageErrors,
  };
}

export type StartedArrivalsStore = Awaited<
  ReturnType<typeof startArrivalsStore>
>;
