import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { Polygon } from 'geojson';

import type { Language } from '@/core/i18n/language';

import seaPolygon from '../../../../../assets/map/sea.json';
import type { BasemapFiles } from '../../domain/basemap-files';
import { createDistrictFeatures } from './districts';
import { createLabelLayers, DISTRICT_SOURCE_ID } from './label-layers';
import { getMapPalette } from './map-palette';
import { createTerrainLayers, TILE_SOURCE_ID } from './terrain-layers';

/** Larger labels would displace each other and hide the streets. */
const MAX_LABEL_SCALE = 1.4;

interface BasemapStyleOptions extends BasemapFiles {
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
}: BasemapStyleOptions): StyleSpecification {
  const palette = getMapPalette(isDark);
  const hasTiles = tilesUrl !== null;
  const hasGlyphs = glyphsUrl !== null;
  const textScale = Math.min(fontScale, MAX_LABEL_SCALE);
  return {
    version: 8,
    ...(hasGlyphs && { glyphs: glyphsUrl }),
    sources: {
      sea: { type: 'geojson', data: seaPolygon as Polygon },
      [DISTRICT_SOURCE_ID]: {
        type: 'geojson',
        data: createDistrictFeatures(language),
      },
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
      ...(hasTiles ? createTerrainLayers(palette) : []),
      ...(hasGlyphs
        ? createLabelLayers({ palette, language, textScale, hasTiles })
        : []),
    ],
  };
}
