import { registerDevMenuItems } from 'expo-dev-client';

import { createNativeBasemapLoader } from '@/features/map/data/native-basemap-loader';
import { NativeMapRenderer } from '@/features/map/presentation/native-map-renderer';

import type { Host } from './host';
import { parseScenario } from './scenario';

const MENU_QUERIES = [
  'journeys=sample',
  'feed=normal',
  'feed=slow',
  'feed=unreachable',
  'feed=refusing',
  'location=granted',
  'location=denied',
  'lat=22.3193&lng=114.1694',
  'lat=22.28&lng=114.185',
  'locale=en',
  'locale=zh-Hant',
  'locale=zh-Hans',
  'rideSpeedMultiplier=1',
  'rideSpeedMultiplier=10',
];

/** Takes scenarios from the dev menu, and draws the release's own map. */
export const phoneHost: Host = {
  prepareScenario: () => ({}),
  watchScenarios: (listener) =>
    void registerDevMenuItems(
      MENU_QUERIES.map((query) => ({
        name: query,
        shouldCollapse: true,
        callback: () => listener(parseScenario(query)),
      }))
    ),
  createMap: (archiveAsset) => ({
    MapRenderer: NativeMapRenderer,
    loadBasemapFiles: createNativeBasemapLoader(archiveAsset),
  }),
};
