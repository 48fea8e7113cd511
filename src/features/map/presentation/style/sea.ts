import type { FeatureCollection, Polygon } from 'geojson';

import coastalSea from '../../../../../assets/map/sea.json';

/**
 * Continues the sea west, south and east of the coastline data, whose edge would
 * otherwise show at the lowest zooms. It overlaps the data to leave no seam.
 */
const OPEN_SEA: Polygon = {
  type: 'Polygon',
  coordinates: [
    [
      [110, 21.2],
      [110, 17],
      [119, 17],
      [119, 23],
      [114.79, 22.59],
      [114.79, 21.91],
      [113.51, 21.91],
      [113.51, 22.06],
      [110, 21.2],
    ],
  ],
};

export const SEA_FEATURES: FeatureCollection = {
  type: 'FeatureCollection',
  features: [coastalSea as Polygon, OPEN_SEA].map((geometry) => ({
    type: 'Feature',
    geometry,
    properties: {},
  })),
};
