import type { MapOverlay } from '../map-renderer';
import type { BasemapOptions } from './basemap-style';
import { DISTRICTS } from './districts';
import { createCollection, createPointFeature } from './features';
import { TILE_PLACES_MIN_ZOOM } from './label-layers';
import { createLabelText } from './label-text';
import { getMapPalette } from './map-palette';

/** District names are an overlay, so that lines and stops pass under them. */
export function createDistrictOverlay({
  tilesUrl,
  glyphsUrl,
  isDark,
  language,
  fontScale,
}: BasemapOptions): MapOverlay {
  const palette = getMapPalette(isDark);
  const features = DISTRICTS.map(
    ([english, traditional, simplified, lat, lng], rank) => {
      const names = {
        en: english,
        'zh-Hant': traditional,
        'zh-Hans': simplified,
      };
      return createPointFeature({ lat, lng }, { name: names[language], rank });
    }
  );
  return {
    id: 'districts',
    data: createCollection(glyphsUrl === null ? [] : features),
    layers: [
      {
        id: 'district-labels',
        ...(tilesUrl !== null && { maxzoom: TILE_PLACES_MIN_ZOOM }),
        ...createLabelText({
          palette,
          fontScale,
          color: palette.placeLabel,
          size: 13,
          layout: {
            'text-field': ['get', 'name'],
            'symbol-sort-key': ['get', 'rank'],
          },
        }),
      },
    ],
  };
}
