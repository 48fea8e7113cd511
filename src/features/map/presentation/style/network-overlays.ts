import type { FeatureCollection } from 'geojson';

import type { Coordinates } from '@/core/geo/coordinates';
import type { Colors } from '@/core/theme/colors';

import { MAX_ZOOM } from '../../domain/map-camera';
import type { MapOverlay } from '../map-renderer';
import { createCollection, createPointFeature } from './features';

interface NetworkStyle {
  readonly colors: Colors;
  readonly hasTiles: boolean;
}

/** Returns the zoom at which dots give way to markers. */
function getMarkerMinZoom(hasTiles: boolean): number {
  return hasTiles ? 15 : 12;
}

/** From afar every stop is a dot, and together they trace the main roads. */
function createStopDotOverlay(
  data: FeatureCollection,
  { colors, hasTiles }: NetworkStyle
): MapOverlay {
  return {
    id: 'stop-dots',
    data,
    isPressable: true,
    layers: [
      {
        id: 'stop-dots',
        type: 'circle',
        maxzoom: getMarkerMinZoom(hasTiles),
        paint: {
          'circle-color': colors.accent,
          'circle-radius': [
            'interpolate',
            ['linear'],
            ['zoom'],
            9,
            0.7,
            12,
            1.3,
            15,
            3.5,
          ],
          'circle-opacity': [
            'interpolate',
            ['linear'],
            ['zoom'],
            12,
            0.35,
            15,
            0.8,
          ],
        },
      },
    ],
  };
}

/** Closer in, the map library merges the markers that would overlap. */
function createStopMarkerOverlay(
  data: FeatureCollection,
  { colors, hasTiles }: NetworkStyle
): MapOverlay {
  return {
    id: 'stop-markers',
    data,
    sourceOptions: {
      cluster: true,
      clusterRadius: 16,
      clusterMaxZoom: MAX_ZOOM - 1,
    },
    isPressable: true,
    layers: [
      {
        id: 'stop-markers',
        type: 'circle',
        minzoom: getMarkerMinZoom(hasTiles),
        paint: {
          'circle-color': colors.card,
          'circle-radius': [
            'interpolate',
            ['linear'],
            ['zoom'],
            12,
            3,
            15,
            4,
            17,
            6,
          ],
          'circle-stroke-color': colors.accent,
          'circle-stroke-width': [
            'interpolate',
            ['linear'],
            ['zoom'],
            12,
            1.5,
            17,
            3,
          ],
        },
      },
    ],
  };
}

/** Both overlays hold every stop, so their data never depends on the camera. */
export function createNetworkOverlays(
  stops: readonly Coordinates[],
  style: NetworkStyle
): MapOverlay[] {
  const data = createCollection(stops.map((stop) => createPointFeature(stop)));
  return [
    createStopDotOverlay(data, style),
    createStopMarkerOverlay(data, style),
  ];
}
