import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import { type Flavor, layers, LIGHT } from '@protomaps/basemaps';

import type { MapPalette } from './map-palette';

export const TILE_SOURCE_ID = 'tiles';

/** Protomaps layers that a rider does not need, or that hide the coastline. */
const OMITTED_LAYER_PATTERN = /^(background|landcover|boundaries|roads_rail)/;

/** The first pattern that matches the name of a Protomaps colour replaces it. */
const PALETTE_KEYS_BY_PATTERN: readonly [RegExp, keyof MapPalette][] = [
  [/casing/, 'casing'],
  [/^tunnel|^runway|^pier|^buildings/, 'building'],
  [/major|highway|link/, 'majorRoad'],
  [/minor|other/, 'minorRoad'],
  [/^(park|wood|scrub)/, 'park'],
  [/^water/, 'water'],
];

function createFlavor(palette: MapPalette): Flavor {
  const colorEntries = Object.entries(LIGHT)
    .filter(([, value]) => typeof value === 'string')
    .map(([name]) => {
      const [, paletteKey = 'land'] =
        PALETTE_KEYS_BY_PATTERN.find(([pattern]) => pattern.test(name)) ?? [];
      return [name, palette[paletteKey]];
    });
  return { ...LIGHT, ...Object.fromEntries(colorEntries) };
}

/** Returns the tiles' land, water, roads and buildings, without labels. */
export function createTerrainLayers(palette: MapPalette): LayerSpecification[] {
  return layers(TILE_SOURCE_ID, createFlavor(palette)).filter(
    ({ id }) => !OMITTED_LAYER_PATTERN.test(id)
  );
}
