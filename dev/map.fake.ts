import type { BasemapFiles } from '@/features/map/domain/basemap-files';
import type { MapServices } from '@/features/map/presentation/map-context';

const FILES: BasemapFiles = {
  tilesUrl: 'pmtiles://file:///hong-kong.pmtiles',
  glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf',
};

/** Draws nothing. Tests read its props and call its listeners. */
export function FakeMapRenderer(): null {
  return null;
}

export function createFakeMap(files: BasemapFiles = FILES): MapServices {
  return { MapRenderer: FakeMapRenderer, loadBasemapFiles: async () => files };
}
