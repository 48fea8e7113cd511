import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import type { Language } from '@/core/i18n/language';

import {
  createLabelText,
  type LabelText,
  type SymbolLayout,
} from './label-text';
import type { MapPalette } from './map-palette';
import { TILE_SOURCE_ID } from './terrain-layers';

/** Below this zoom the tiles rank villages above urban districts. */
export const TILE_PLACES_MIN_ZOOM = 13;

/** `name` is usually Chinese, and `name2` its English counterpart. */
const NAME_FIELDS: Readonly<Record<Language, SymbolLayout['text-field']>> = {
  en: ['coalesce', ['get', 'name:en'], ['get', 'name2'], ['get', 'name']],
  'zh-Hant': ['coalesce', ['get', 'name:zh-Hant'], ['get', 'name']],
  'zh-Hans': [
    'coalesce',
    ['get', 'name:zh-Hans'],
    ['get', 'name:zh-Hant'],
    ['get', 'name'],
  ],
};

interface LabelOptions {
  readonly palette: MapPalette;
  readonly language: Language;
  readonly fontScale: number;
}

/** Returns the tiles' labels. A later layer wins a collision. */
export function createLabelLayers({
  palette,
  language,
  fontScale,
}: LabelOptions): SymbolLayerSpecification[] {
  const createText = (
    color: string,
    size: number,
    layout?: SymbolLayout
  ): LabelText =>
    createLabelText({
      palette,
      fontScale,
      color,
      size,
      layout: { 'text-field': NAME_FIELDS[language], ...layout },
    });
  const roadText = createText(palette.roadLabel, 12, {
    'symbol-placement': 'line',
    'symbol-spacing': 320,
  });
  const tileLayers: Omit<SymbolLayerSpecification, 'source'>[] = [
    {
      id: 'park-labels',
      'source-layer': 'pois',
      minzoom: 14,
      filter: [
        'all',
        ['==', ['get', 'kind'], 'park'],
        ['>=', ['zoom'], ['+', ['get', 'min_zoom'], 1]],
      ],
      ...createText(palette.parkLabel, 12),
    },
    {
      id: 'minor-road-labels',
      'source-layer': 'roads',
      minzoom: 15,
      filter: ['==', ['get', 'kind'], 'minor_road'],
      ...roadText,
    },
    {
      id: 'major-road-labels',
      'source-layer': 'roads',
      minzoom: 13,
      filter: [
        'match',
        ['get', 'kind'],
        ['highway', 'major_road'],
        true,
        false,
      ],
      ...roadText,
    },
    {
      id: 'station-labels',
      'source-layer': 'pois',
      minzoom: 14,
      filter: [
        'match',
        ['get', 'kind'],
        ['station', 'ferry_terminal'],
        true,
        false,
      ],
      ...createText(palette.stationLabel, 12),
    },
    {
      id: 'place-labels',
      'source-layer': 'places',
      minzoom: TILE_PLACES_MIN_ZOOM,
      filter: [
        'match',
        ['get', 'kind_detail'],
        ['town', 'suburb'],
        true,
        false,
      ],
      ...createText(palette.placeLabel, 14),
    },
  ];
  return tileLayers.map((layer) => ({ ...layer, source: TILE_SOURCE_ID }));
}
