import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BasemapFiles } from '@/features/map/domain/basemap-files';
import type { MapServices } from '@/features/map/presentation/map-context';

const FILES: BasemapFiles = {
  tilesUrl: 'pmtiles://file:///hong-kong.pmtiles',
  glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf',
};

/** Draws nothing. Tests read its props and call its listeners. */
export function FakeMapRenderer(): ReactNode {
  return <View testID="map" />;
}

export function createFakeMap(files: BasemapFiles = FILES): MapServices {
  return { MapRenderer: FakeMapRenderer, loadBasemapFiles: async () => files };
}
