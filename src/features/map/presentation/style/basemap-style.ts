import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import type { Language } from '@/core/i18n/language';

import type { BasemapFiles } from '../../domain/basemap-files';
import { createLabelLayers } from './label-layers';
import { getMapPalette } from './map-palette';
import { ISLANDS, SEA } from './sea';
import { createTerrainLayers, TILE_SOURCE_ID } from './terrain-layers';

export interface BasemapOptions extends BasemapFiles {
  readonly isDark: boolean;
  readonly language: Language;
  readonly fontScale: number;
}

/**
 * Creates the basemap. Land and sea lie under the tiles, so they remain where a
 * tile is missing or fails to load.
 */
export function createBasemapStyle({
  tilesUrl,
  glyphsUrl,
  isDark,
  language,
  fontScale,
}: BasemapOptions): StyleSpecification {
  const palette = getMapPalette(isDark);
  const hasTiles = tilesUrl !== null;
  const hasGlyphs = glyphsUrl !== null;
  return {
    version: 8,
    ...(hasGlyphs && { glyphs: glyphsUrl }),
    sources: {
      sea: { type: 'geojson', data: SEA },
      islands: { type: 'geojson', data: ISLANDS },
      ...(hasTiles && { [TILE_SOURCE_ID]: { type: 'vector', url: tilesUrl } }),
    },
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: { 'background-color': palette.land },
      },
      {
        id: 'sea',
        type: 'fill',
        source: 'sea',
        paint: { 'fill-color': palette.water },
      },
      {
        id: 'islands',
        type: 'fill',
        source: 'islands',
        paint: { 'fill-color': palette.land },
      },
      ...(hasTiles ? createTerrainLayers(palette) : []),
      ...(hasTiles && hasGlyphs
        ? createLabelLayers({ palette, language, fontScale })
        : []),
    ],
  };
}
