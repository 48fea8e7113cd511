import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';

import { nativeDeviceMonitor } from '@/core/device/native-device-monitor';
import { nativeHaptics } from '@/core/device/native-haptics';
import { inactiveEntitlements } from '@/core/entitlements/entitlements';
import { createAxiosHttpClient } from '@/core/http/axios-http-client';
import { createEtaFeeds } from '@/features/arrivals/data/create-eta-feeds';
import { OPEN_DATA_ENDPOINTS } from '@/features/catalog/data/feed-endpoints';
import { createCatalogFeeds } from '@/features/catalog/data/feeds/create-catalog-feeds';
import { readBundledCatalog } from '@/features/catalog/data/read-bundled-catalog';
import { nativeLocationProvider } from '@/features/location/data/native-location-provider';
import { createNativeBasemapLoader } from '@/features/map/data/native-basemap-loader';
import { TILE_ARCHIVE_FILE_NAME } from '@/features/map/data/tile-archive';
import { NativeMapRenderer } from '@/features/map/presentation/native-map-renderer';
import { nativeNotifier } from '@/features/ride/data/native-notifier';
import { nativeRideLocationProvider } from '@/features/ride/data/native-ride-location-provider';
import { nativeSpeechSynthesizer } from '@/features/ride/data/native-speech-synthesizer';
import { nativeWakeLock } from '@/features/ride/data/native-wake-lock';

import type { Dependencies } from './dependencies';
import { loadGeneratedFile } from './generated-files';

export function createNativeDependencies(): Dependencies {
  const feedOptions = {
    httpClient: createAxiosHttpClient(),
    endpoints: OPEN_DATA_ENDPOINTS,
  };
  return {
    localeTag: getLocales()[0].languageTag,
    createId: randomUUID,
    openSystemSettings: () => void openSettings(),
    storage: AsyncStorage,
    deviceMonitor: nativeDeviceMonitor,
    haptics: nativeHaptics,
    entitlements: inactiveEntitlements,
    loadGeneratedFile,
    bundledCatalog: readBundledCatalog(loadGeneratedFile),
    catalogFeeds: createCatalogFeeds(feedOptions),
    etaFeeds: createEtaFeeds(feedOptions),
    map: {
      MapRenderer: NativeMapRenderer,
      loadBasemapFiles: createNativeBasemapLoader(
        loadGeneratedFile(TILE_ARCHIVE_FILE_NAME)
      ),
    },
    locationProvider: nativeLocationProvider,
    rideLocationProvider: nativeRideLocationProvider,
    speechSynthesizer: nativeSpeechSynthesizer,
    notifier: nativeNotifier,
    wakeLock: nativeWakeLock,
  };
}
