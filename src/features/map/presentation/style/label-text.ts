import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import { MAP_FONT_STACK } from '../../domain/basemap-files';
import type { MapPalette } from './map-palette';

/** Larger labels would displace each other and hide the streets. */
const MAX_LABEL_SCALE = 1.4;

export type SymbolLayout = NonNullable<SymbolLayerSpecification['layout']>;

export type LabelText = Pick<
  SymbolLayerSpecification,
  'type' | 'layout' | 'paint'
>;

interface LabelTextOptions {
  readonly palette: MapPalette;
  readonly fontScale: number;
  readonly color: string;
  readonly size: number;
  readonly layout: SymbolLayout;
}

/** Returns the part of a label layer that sets its font, colour and halo. */
export function createLabelText({
  palette,
  fontScale,
  color,
  size,
  layout,
}: LabelTextOptions): LabelText {
  return {
    type: 'symbol',
    layout: {
      'text-font': [MAP_FONT_STACK],
      'text-size': size * Math.min(fontScale, MAX_LABEL_SCALE),
      'text-max-width': 8,
      'text-padding': 6,
      ...layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': palette.land,
      'text-halo-width': 1.5,
    },
  };
}
