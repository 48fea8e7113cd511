import type { Dependencies } from '@/composition/dependencies';
import type { BundledCatalog } from '@/features/catalog/data/route-details';

import {
  createFakeDeviceMonitor,
  type FakeDeviceMonitor,
} from './device-monitor.fake';
import { fakeEntitlements } from './entitlements.fake';
import { createFakeEtaFeeds, type FakeEtaFeeds } from './eta-feeds.fake';
import {
  createFakeLocationProvider,
  type FakeLocationProvider,
} from './location-provider.fake';
import { createFakeMap } from './map.fake';
import { createFakeNotifier, type FakeNotifier } from './notifier.fake';
import {
  createFakeRideLocationProvider,
  type FakeRideLocationProvider,
} from './ride-location-provider.fake';
import { createSampleCatalog } from './sample-network';
import {
  createFakeSpeechSynthesizer,
  type FakeSpeechSynthesizer,
} from './speech-synthesizer.fake';
import { createFakeStorage, type FakeStorage } from './storage.fake';
import { createFakeWakeLock, type FakeWakeLock } from './wake-lock.fake';

export interface FakeDependencies extends Dependencies {
  readonly storage: FakeStorage;
  readonly deviceMonitor: FakeDeviceMonitor;
  readonly etaFeeds: FakeEtaFeeds;
  readonly locationProvider: FakeLocationProvider;
  readonly rideLocationProvider: FakeRideLocationProvider;
  readonly speechSynthesizer: FakeSpeechSynthesizer;
  readonly notifier: FakeNotifier;
  readonly wakeLock: FakeWakeLock;
}

/** An English phone in Mong Kok, with no network access and no native module. */
export function createFakeDependencies(
  bundledCatalog: BundledCatalog = createSampleCatalog()
): FakeDependencies {
  let idCount = 0;
  return {
    localeTag: 'en-HK',
    createId: () => `id-${(idCount += 1)}`,
    openSystemSettings: () => undefined,
    storage: createFakeStorage(),
    deviceMonitor: createFakeDeviceMonitor(),
    haptics: {
      playSelection: async () => undefined,
      playAlert: async () => undefined,
    },
    entitlements: fakeEntitlements,
    bundledCatalog,
    catalogFeeds: [],
    etaFeeds: createFakeEtaFeeds(),
    map: createFakeMap(),
    locationProvider: createFakeLocationProvider(),
    rideLocationProvider: createFakeRideLocationProvider(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    notifier: createFakeNotifier(),
    wakeLock: createFakeWakeLock(),
  };
}
