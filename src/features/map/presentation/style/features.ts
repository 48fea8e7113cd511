import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import type { Coordinates, LngLat } from '@/core/geo/coordinates';

export function createPointFeature(
  { lat, lng }: Coordinates,
  properties: GeoJsonProperties = {}
): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties,
  };
}

export function createLineFeature(
  coords: readonly LngLat[],
  properties: GeoJsonProperties = {}
): Feature {
  return {
    type: 'Feature',
    geometry: {
      type: 'LineString',
      coordinates: coords.map(([lng, lat]) => [lng, lat]),
    },
    properties,
  };
}

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
