import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { loadGeneratedFile } from '@/composition/generated-files';
import { registerApp } from '@/composition/register-app';
import { nativeDeviceMonitor } from '@/core/device/native-device-monitor';
import { readBundledCatalog } from '@/features/catalog/data/read-bundled-catalog';
import type { BundledCatalog } from '@/features/catalog/data/route-details';
import { TILE_ARCHIVE_FILE_NAME } from '@/features/map/data/tile-archive';

import { configureFakes, configureStores } from './apply-scenario';
import { createFakeDependencies } from './create-fake-dependencies';
import { createSampleCatalog } from './sample-network';
import type { Scenario } from './scenario';

// require, not import, so that each module evaluates on its own platform only.
/* eslint-disable @typescript-eslint/no-require-imports */
const host =
  Platform.OS === 'web'
    ? (require('./browser-host') as typeof import('./browser-host')).browserHost
    : (require('./phone-host') as typeof import('./phone-host')).phoneHost;
/* eslint-enable @typescript-eslint/no-require-imports */

function chooseCatalog({ network }: Scenario): BundledCatalog {
  const builtCatalog = readBundledCatalog(loadGeneratedFile);
  const isSample = network === 'sample' || builtCatalog.feeds.length === 0;
  return isSample ? createSampleCatalog() : builtCatalog;
}

async function startDevApp(): Promise<void> {
  const scenario = { rideSpeedMultiplier: 1, ...host.prepareScenario() };
  const fakes = createFakeDependencies(chooseCatalog(scenario));
  configureFakes(scenario, fakes);
  const stores = await registerApp({
    ...fakes,
    localeTag: scenario.locale ?? getLocales()[0].languageTag,
    createId: randomUUID,
    storage: AsyncStorage,
    deviceMonitor: nativeDeviceMonitor,
    map: host.createMap(
      scenario.tiles ? undefined : loadGeneratedFile(TILE_ARCHIVE_FILE_NAME)
    ),
  });
  await configureStores(scenario, fakes, stores);
  host.watchScenarios?.((nextScenario) => {
    configureFakes(nextScenario, fakes);
    void configureStores(nextScenario, fakes, stores);
  });
}

void startDevApp();
