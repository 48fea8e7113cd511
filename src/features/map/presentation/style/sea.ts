import type { MultiPolygon } from 'geojson';

import seaPolygon from '../../../../../assets/map/sea.json';

/**
 * Continues the sea west, south and east of the coastline data, whose edge would
 * otherwise show at the lowest zooms. It overlaps the data to leave no seam.
 */
const OPEN_SEA_RING = [
  [110, 21.2],
  [110, 17],
  [119, 17],
  [119, 23],
  [114.79, 22.59],
  [114.79, 21.91],
  [113.51, 21.91],
  [113.51, 22.06],
  [110, 21.2],
];

// Drawn as holes, the islands leave slivers of sea across the land at low zoom.
const [coastRing = [], ...islandRings] = seaPolygon.coordinates;

export const SEA: MultiPolygon = {
  type: 'MultiPolygon',
  coordinates: [[coastRing], [OPEN_SEA_RING]],
};

export const ISLANDS: MultiPolygon = {
  type: 'MultiPolygon',
  coordinates: islandRings.map((ring) => [ring]),
};
